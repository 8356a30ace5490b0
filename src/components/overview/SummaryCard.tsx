import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getEarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex } from '@/lib/analysis/health';
import { getProjectProgress } from '@/lib/analysis/planned-progress';
import { listOverloadedResources } from '@/lib/analysis/resource-load';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { getIndexColor } from '../baseline/report-figures';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow, type MetricValue } from '../common/MetricRow';
import { ProgressBar } from '../common/ProgressBar';
import { openProjectScreen, useShowProjectTab } from '../navigation/routes';
import { CauseLinks } from './CauseLinks';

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
      {/* The button's label includes the metrics, which would otherwise each take screen-reader focus. */}
      <View aria-hidden>
        <MetricRow metrics={metrics} />
      </View>
    </Pressable>
  );
}

/** The project's progress and indicators, and the causes of its variance and health. */
export function SummaryCard(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const showProjectTab = useShowProjectTab();
  const { percentComplete } = getSchedule(project);
  const report = getEarnedValue(project, today);
  const { spi = null, cpi = null } = report?.project ?? {};
  const plannedPercent =
    report === null || percentComplete === 100 ? null : getProjectProgress(project, today).plannedPercent;
  const overloadedCount = listOverloadedResources(project, today).length;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar label="Project progress" percent={percentComplete} markerPercent={plannedPercent} />
        </View>
        <AppText variant="caption" color="textSecondary" hasTabularDigits isCompact>
          <AppText variant="captionStrong" isCompact>{`${percentComplete}%`}</AppText>
          {plannedPercent === null ? ' done' : ` done · ${plannedPercent}% planned`}
        </AppText>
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
      <CauseLinks />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  link: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
