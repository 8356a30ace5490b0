import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, typography } from '@/theme';

import { useAppColorScheme, useColors } from './theme-context';

interface SegmentsProps<Value> {
  /** Names the control for screen readers and tests. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value>({ label, options, value, onChange, style }: SegmentsProps<Value>): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const labels = options.map((option) => option.label);
  const { fontSize } = typography.caption;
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
      tintColor={colorScheme === 'dark' ? colors.separator : colors.surfaceRaised}
      fontStyle={{ fontSize, fontWeight: '500', color: colors.text }}
      activeFontStyle={{ fontSize, fontWeight: '600', color: colors.text }}
      style={[styles.control, style]}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: sizes.touchTarget },
});
