import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme';

import { createThemedStyles } from './theme-context';

interface CardProps extends ViewProps {
  /** `muted` sits on a surface, `bordered` on the canvas, and `floating` over content. */
  variant?: 'muted' | 'bordered' | 'floating';
}

export function Card({ variant = 'muted', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { padding: 14, gap: spacing.sm, borderRadius: radii.md },
    muted: { backgroundColor: colors.surfaceMuted },
    bordered: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.separator },
    floating: {
      backgroundColor: colors.surfaceRaised,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.separator,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
  }),
);
