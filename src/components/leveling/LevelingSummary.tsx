import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWorkingDayDifference } from '@/lib/analysis/baseline-variance';
import { countOverloadedDays, getOverloads, type Overload } from '@/lib/analysis/resource-load';
import { formatUnits } from '@/lib/analysis/resource-text';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { LevelingResult } from '@/lib/leveling/level-project';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { MetricRow, type MetricValue } from '../common/MetricRow';

/** Returns the most units by which any resource exceeds its max on one day. */
function getPeakExcess(overloads: Overload[]): number {
  return overloads.reduce((peak, { peakUnits, resource }) => Math.max(peak, peakUnits - resource.maxUnits), 0);
}

/** Green is for a figure that leveling takes to zero, and red for one that it raises. */
function describeChange(label: string, [before, after]: number[], formatValue: (value: number) => string): MetricValue {
  const color = after > before ? 'red' : after === 0 ? 'green' : undefined;
  return { label, value: `${formatValue(before)} → ${formatValue(after)}`, color };
}

/** The new finish, and the overloaded days and peak before and after leveling. */
export function LevelingSummary({ result }: { result: LevelingResult }): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const { workingTime, finishDay } = getSchedule(result.project);
  const changeDays = getWorkingDayDifference(workingTime, getSchedule(project).finishDay, finishDay);
  const changeText = `${formatDays(Math.abs(changeDays))} ${changeDays > 0 ? 'later' : 'earlier'}`;
  const overloadLists = [getOverloads(project, today), result.remainingOverloads];
  const formatExcess = (units: number): string =>
    units === 0 ? format.formatNumber(0) : `+${formatUnits(units, format)}`;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.finish}>
        <View style={styles.date}>
          <AppText variant="caption" color="textSecondary">
            Project finish
          </AppText>
          <AppText variant="heading">{format.formatDay(finishDay)}</AppText>
        </View>
        <Badge
          label={changeDays === 0 ? 'Unchanged' : changeText}
          tone={changeDays > 0 ? 'amber' : 'green'}
          icon={changeDays > 0 ? 'time' : 'checkmark-circle'}
        />
      </View>
      <MetricRow
        metrics={[
          describeChange('Overloaded days', overloadLists.map(countOverloadedDays), format.formatNumber),
          describeChange('Peak overload', overloadLists.map(getPeakExcess), formatExcess),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginTop: spacing.md },
  date: { flexShrink: 1 },
  finish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
