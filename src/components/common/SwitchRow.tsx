import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { lightColors, spacing } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from './theme-context';

// Some implementations of Switch colour the thumb of the on state separately.
const THUMB_COLORS = { thumbColor: lightColors.surface, activeThumbColor: lightColors.surface };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      isTitleOnControl
      trailingControl={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.baseline, true: colors.accent }}
          ios_backgroundColor={colors.baseline}
          hitSlop={spacing.sm}
          {...THUMB_COLORS}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: spacing.xs },
});
