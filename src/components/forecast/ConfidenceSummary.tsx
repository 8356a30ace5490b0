import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import { getCalendarTime } from '@/lib/calendar/project-calendars';
import type { MilestoneIndex } from '@/lib/forecast/driving-tasks';
import type { Simulation } from '@/lib/forecast/simulate-finish';
import {
  buildHistogram,
  formatProbability,
  getFinishProbability,
  getQuantileDay,
  LIKELY_PROBABILITY,
} from '@/lib/forecast/simulation-summary';
import { getFinishDay, listTargetDates } from '@/lib/forecast/target-dates';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { MetricRow, type MetricValue } from '../common/MetricRow';
import { FinishHistogram } from './FinishHistogram';

interface ConfidenceSummaryProps {
  simulation: Simulation;
  milestoneIndex: MilestoneIndex;
}

export function ConfidenceSummary({ simulation, milestoneIndex }: ConfidenceSummaryProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const likelyDay = getQuantileDay(simulation, LIKELY_PROBABILITY);
  const plannedDay = getFinishDay(project, milestoneIndex);
  const dueDay = listTargetDates(project, milestoneIndex).find(({ kind }) => kind === 'due')?.day;
  const createMetric = (label: string, day: EpochDay): MetricValue => ({
    label: `${label} · ${formatProbability(getFinishProbability(simulation, day))}`,
    value: format.formatShortDay(day),
  });

  const metrics = [
    createMetric('Planned', plannedDay),
    { label: 'Even chance', value: format.formatShortDay(getQuantileDay(simulation, 0.5)) },
  ];
  if (dueDay !== undefined)
    metrics.push({ ...createMetric('Due', dueDay), color: dueDay < likelyDay ? 'amber' : 'green' });

  return (
    <View style={styles.summary}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {`8 in 10 chance of ${milestoneIndex === null ? 'finishing' : 'reaching it'} by`}
        </AppText>
        <AppText variant="title">{format.formatLongDay(likelyDay)}</AppText>
      </View>
      <MetricRow metrics={metrics} />
      <FinishHistogram
        bins={buildHistogram(simulation, getCalendarTime(project))}
        likelyDay={likelyDay}
        marker={dueDay === undefined ? { label: 'Planned', day: plannedDay } : { label: 'Due', day: dueDay }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
