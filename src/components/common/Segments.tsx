import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, typography } from '@/theme';

import { useAppColorScheme, useColors } from './theme-context';

interface SegmentsProps<Value> {
  /** Names the control for screen readers and tests. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** The library has no `maxFontSizeMultiplier`: its iOS control ignores `fontScale`, and its Android one applies all of it. */
function getFontSize(fontScale: number): number {
  const scaledSize = typography.caption.fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return Platform.OS === 'ios' ? Math.round(scaledSize) : scaledSize / fontScale;
}

export function Segments<Value>({ label, options, value, onChange, style }: SegmentsProps<Value>): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const labels = options.map((option) => option.label);
  const fontSize = getFontSize(useWindowDimensions().fontScale);
  // On Android the library reads a segment's test ID aloud as its label.
  const androidProps = { testIDS: labels };
  return (
    <SegmentedControl
      {...androidProps}
      testID={label}
      values={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      appearance={colorScheme}
      backgroundColor={colors.surfaceMuted}
      tintColor={colors.selectedSegment}
      fontStyle={{ fontSize, fontWeight: '500', color: colors.text }}
      activeFontStyle={{ fontSize, fontWeight: '600', color: colors.text }}
      style={[styles.control, style]}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: sizes.touchTarget },
});
