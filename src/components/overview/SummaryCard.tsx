import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeFinishVariance, getProjectFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import { getEarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex } from '@/lib/analysis/health';
import { getProgressReport } from '@/lib/analysis/planned-progress';
import { listOverloadedResources } from '@/lib/analysis/resource-load';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing, type ColorName } from '@/theme';

import { getIndexColor } from '../baseline/report-figures';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow, type MetricValue } from '../common/MetricRow';
import { ProgressBar } from '../common/ProgressBar';
import { openProjectScreen, useShowProjectTab } from '../navigation/project-routes';
import { HealthReasonLink } from './HealthReasonLink';

interface MetricLinkProps {
  metrics: MetricValue[];
  /** The screen that the link opens, for screen readers. */
  destination: string;
  onPress(): void;
}

function MetricLink({ metrics, destination, onPress }: MetricLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${metrics.map(({ label, value }) => `${label} ${value}`).join(', ')}. Open ${destination}`}
      onPress={onPress}
      style={({ pressed }) => [styles.link, { flex: metrics.length }, pressed && styles.pressed]}
    >
      {/* The button speaks for the metrics, which would otherwise each take screen-reader focus. */}
      <View aria-hidden>
        <MetricRow metrics={metrics} />
      </View>
    </Pressable>
  );
}

function getVarianceColor(varianceDays: number | null): ColorName {
  if (varianceDays === null) return 'textSecondary';
  return varianceDays > 0 ? 'amber' : 'green';
}

/** The project's finish, progress and indicators, and the reason for its health. */
export function SummaryCard(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const showProjectTab = useShowProjectTab();
  const { finishDay, percentComplete } = getSchedule(project);
  const varianceDays = getProjectFinishVarianceDays(project);
  const report = getEarnedValue(project, today);
  const { spi = null, cpi = null } = report?.project ?? {};
  const plannedPercent =
    report === null || percentComplete === 100 ? null : getProgressReport(project, today).project.plannedPercent;
  const overloadedCount = listOverloadedResources(project, today).length;

  return (
    <Card style={styles.card}>
      <View style={styles.finish}>
        <AppText variant="label">{`${percentComplete === 100 ? 'Finished' : 'Finishes'} ${format.formatDay(finishDay)}`}</AppText>
        <AppText variant="captionStrong" color={getVarianceColor(varianceDays)}>
          {varianceDays === null ? 'No baseline' : describeFinishVariance(varianceDays)}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar label="Project progress" percent={percentComplete} />
        </View>
        <AppText variant="captionStrong" color="textSecondary" hasTabularDigits>{`${percentComplete}%`}</AppText>
        {plannedPercent !== null && (
          <AppText
            variant="caption"
            color="textSecondary"
            hasTabularDigits
            isCompact
          >{`(plan: ${plannedPercent}%)`}</AppText>
        )}
      </View>
      <View style={styles.row}>
        <MetricLink
          metrics={[
            { label: 'SPI', value: formatIndex(spi, format), color: getIndexColor(report?.ratedSpi ?? null) },
            { label: 'CPI', value: formatIndex(cpi, format), color: getIndexColor(cpi) },
          ]}
          destination="earned value"
          onPress={() => openProjectScreen(project.id, 'baseline')}
        />
        <MetricLink
          metrics={[
            {
              label: 'Overloaded',
              value: format.formatNumber(overloadedCount),
              color: overloadedCount > 0 ? 'amber' : 'text',
            },
          ]}
          destination="resource load"
          onPress={() => showProjectTab(project.id, 'resources', { view: 'load' })}
        />
      </View>
      <HealthReasonLink />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm, paddingBottom: 0 },
  finish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  link: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
