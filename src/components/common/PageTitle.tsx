import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  caption?: string;
  /** Content at the right, such as buttons or a badge. */
  children?: ReactNode;
}

/** The large title over a muted caption. */
export function PageTitle({ title, caption, children }: PageTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCompact>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  texts: { flex: 1 },
});
