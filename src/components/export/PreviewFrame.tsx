import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme';

import { createThemedStyles } from '../common/theme-context';

/** The border around a previewed page. */
export function PreviewFrame({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View accessible role="img" {...viewProps} style={[styles.frame, style]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      marginHorizontal: spacing.lg,
      marginTop: spacing.xs,
      overflow: 'hidden',
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.separator,
    },
  }),
);
