import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from '../common/Chip';
import type { ColumnUnit } from './column-scale';

export interface LoadViewOptions {
  unit: ColumnUnit;
  /** Hides the resources that have no load on the days in view. */
  hidesIdle: boolean;
}

interface LoadToolbarProps {
  options: LoadViewOptions;
  canHideIdle: boolean;
  onChange(options: LoadViewOptions): void;
}

export function LoadToolbar({ options, canHideIdle, onChange }: LoadToolbarProps): ReactNode {
  const { unit, hidesIdle } = options;
  return (
    <View style={styles.toolbar}>
      <Chip label="Days" isSelected={unit === 'day'} onPress={() => onChange({ ...options, unit: 'day' })} />
      <Chip label="Weeks" isSelected={unit === 'week'} onPress={() => onChange({ ...options, unit: 'week' })} />
      <View style={styles.spacer} />
      {(canHideIdle || hidesIdle) && (
        <Chip
          label="Hide idle"
          accessibilityLabel="Hide idle resources"
          icon={hidesIdle ? 'checkmark' : 'eye-off-outline'}
          isSelected={hidesIdle}
          onPress={() => onChange({ ...options, hidesIdle: !hidesIdle })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  spacer: { flex: 1 },
});
