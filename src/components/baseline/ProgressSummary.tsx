import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlannedProgress } from '@/lib/analysis/planned-progress';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { MetricRow } from '../common/MetricRow';
import { ProgressBar } from '../common/ProgressBar';
import { getProgressColor } from './report-figures';

/** Done against planned percent, which replaces earned value when the baseline has no cost. */
export function ProgressSummary({ progress }: { progress: PlannedProgress }): ReactNode {
  const metrics = [
    { label: 'Done', percent: progress.donePercent, color: getProgressColor(progress) },
    { label: 'Planned by now', percent: progress.plannedPercent },
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.metrics}>
        {metrics.map(({ label, percent, color }) => (
          <View key={label} style={styles.metric}>
            <MetricRow metrics={[{ label, value: `${percent}%`, color }]} />
            <View aria-hidden>
              <ProgressBar label={label} percent={percent} />
            </View>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        This baseline has no costs. For SPI and CPI, add rates or prices and save it again.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  metrics: { flexDirection: 'row', gap: spacing.lg },
  metric: { flex: 1, gap: spacing.sm },
});
