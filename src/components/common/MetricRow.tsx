import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';

export interface MetricValue {
  label: string;
  value: string;
  color?: ColorName;
}

/** Large figures over their captions, side by side. */
export function MetricRow({ metrics }: { metrics: MetricValue[] }): ReactNode {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.metric}>
          <AppText variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  metric: { flex: 1 },
});
