import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MAX_HEADING_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/theme';

import { useColors } from './theme-context';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  hasTabularDigits?: boolean;
  /** Limits text scaling, for a label in a control of a fixed size. */
  isCompact?: boolean;
}

/** Returns the limit on text scaling for `variant`; undefined for none. */
export function getMaxFontScale(variant: TextVariant): number | undefined {
  return variant === 'title' || variant === 'heading' ? MAX_HEADING_FONT_SCALE : undefined;
}

export function AppText({
  variant = 'body',
  color = 'text',
  hasTabularDigits,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : getMaxFontScale(variant)}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, hasTabularDigits && styles.tabularDigits, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
