import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWorkingDayDifference } from '@/lib/analysis/baseline-variance';
import { countOverloadedDays, getOverloads } from '@/lib/analysis/resource-load';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { LevelingResult } from '@/lib/leveling/level-project';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { MetricRow } from '../common/MetricRow';

/** The new finish and the overloaded days before and after leveling. */
export function LevelingSummary({ result }: { result: LevelingResult }): ReactNode {
  const project = useProject();
  const today = useToday();
  const { formatDay, formatNumber } = useDisplayFormat();
  const { workingTime, finishDay } = getSchedule(result.project);
  const changeDays = getWorkingDayDifference(workingTime, getSchedule(project).finishDay, finishDay);
  const changeText = `${formatDays(Math.abs(changeDays))} ${changeDays > 0 ? 'later' : 'earlier'}`;
  const remainingCount = countOverloadedDays(result.remainingOverloads);
  const removedCount = Math.max(0, countOverloadedDays(getOverloads(project, today)) - remainingCount);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.finish}>
        <View>
          <AppText variant="caption" color="textSecondary">
            Project finish
          </AppText>
          <AppText variant="heading">{formatDay(finishDay)}</AppText>
        </View>
        <Badge
          label={changeDays === 0 ? 'Unchanged' : changeText}
          tone={changeDays > 0 ? 'amber' : 'green'}
          icon={changeDays > 0 ? 'time' : 'checkmark-circle'}
        />
      </View>
      <MetricRow
        metrics={[
          { label: 'Overloaded days fixed', value: formatNumber(removedCount), color: 'green' },
          {
            label: 'Still overloaded',
            value: formatNumber(remainingCount),
            color: remainingCount > 0 ? 'red' : undefined,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginTop: spacing.md },
  finish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
