import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColumnDefinition } from '@/lib/gantt/columns';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';

interface ColumnTitlesProps {
  columns: readonly ColumnDefinition[];
  /** Replaces the title of the names. */
  children?: ReactNode;
}

/** Screen readers skip the titles, because each row reads its values with their names. */
export function ColumnTitles({ columns, children }: ColumnTitlesProps): ReactNode {
  return (
    <View style={styles.titles}>
      {children || (
        <AppText
          aria-hidden
          variant="micro"
          color="textSecondary"
          numberOfLines={1}
          isCompact
          style={[styles.title, styles.name]}
        >
          Task
        </AppText>
      )}
      {columns.map(({ key, title, width, isNumeric }) => (
        <AppText
          key={key}
          aria-hidden
          variant="micro"
          color="textSecondary"
          numberOfLines={1}
          isCompact
          style={[styles.title, isNumeric ? styles.number : styles.text, { width }]}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  name: { flex: 1, paddingLeft: spacing.md },
  text: { paddingLeft: spacing.sm },
  number: { paddingRight: spacing.sm, textAlign: 'right' },
});
