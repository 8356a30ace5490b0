import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Column } from '@/lib/gantt/pane-layout';
import { COLUMN_TITLES } from '@/lib/gantt/row-text';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';

/** Screen readers skip the titles, because each row reads its values with their names. */
export function ColumnTitles({ columns }: { columns: readonly Column[] }): ReactNode {
  return (
    <View aria-hidden style={styles.titles}>
      <AppText variant="micro" color="textSecondary" numberOfLines={1} isCompact style={[styles.title, styles.name]}>
        Task
      </AppText>
      {columns.map(({ key, width }) => (
        <AppText
          key={key}
          variant="micro"
          color="textSecondary"
          numberOfLines={1}
          isCompact
          style={[styles.title, styles.column, { width }]}
        >
          {COLUMN_TITLES[key]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  name: { flex: 1, paddingLeft: spacing.md },
  column: { paddingRight: spacing.sm, textAlign: 'right' },
});
