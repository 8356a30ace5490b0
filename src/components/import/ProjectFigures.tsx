import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow } from '../common/MetricRow';

export function ProjectFigures({ project }: { project: Project }): ReactNode {
  const { formatNumber, formatDayRange } = useDisplayFormat();
  const { startDay, finishDay, percentComplete } = getSchedule(project);
  const phrases = [
    formatDayRange(startDay, finishDay),
    percentComplete > 0 && `${percentComplete}%\u00a0complete`,
    project.baselines.length > 0 && 'baseline\u00a0included',
  ];
  return (
    <Card style={styles.card}>
      <MetricRow
        metrics={[
          { label: 'Tasks', value: formatNumber(project.tasks.length) },
          { label: 'Links', value: formatNumber(project.dependencies.length) },
          { label: 'Resources', value: formatNumber(project.resources.length) },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {phrases.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
