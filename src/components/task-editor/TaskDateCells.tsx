import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDays } from '@/lib/calendar/durations';
import { getMidnight } from '@/lib/calendar/instant';
import { hasShifts, isMidDay } from '@/lib/calendar/visible-times';
import { countDaysUntil, getMoveChanges } from '@/lib/edits/task-dates';
import type { IsoDate } from '@/lib/model/types';
import { getCutoffInstant } from '@/lib/schedule/reference-date';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { spacing } from '@/theme';

import { useToast } from '../feedback/ToastProvider';
import { DateCell } from './DateCell';
import type { ScheduleForm } from './use-schedule-form';

function areTimesShown({
  timing: { workingTime },
  startInstant,
  startDay,
  finishInstant,
  finishDay,
}: ScheduledTask): boolean {
  return (
    hasShifts(workingTime) ||
    isMidDay(workingTime, startInstant, startDay) ||
    isMidDay(workingTime, finishInstant, finishDay)
  );
}

/** The start and finish. Picking one changes the field that sets it: a constraint, pin, duration or actual date. */
export function TaskDateCells({ form }: { form: ScheduleForm }): ReactNode {
  const { project, node } = form.preview;
  const { task, startDay, finishDay, startInstant, finishInstant } = node;
  const { formatTime } = useDisplayFormat();
  const today = useToday();
  const showToast = useToast();
  const hasTimes = areTimesShown(node);
  const isSpanning = task.spanKind !== null && task.pinnedDates === null;

  function changeStart(date: IsoDate): void {
    if (task.actualStart === null) form.changeSchedule(getMoveChanges(project, task, date));
    else form.changeProgress({ kind: 'actual-start', date });
  }

  function changeDuration(date: IsoDate): void {
    const days = countDaysUntil(project, node, startInstant, date);
    // The duration of a task with stored remaining work changes by as much as that work does.
    const doneDays =
      task.remainingWork === null ? 0 : task.durationDays - toDays(project, node.remainingMinutes, task.isElapsed);
    if (days > 0) form.changeSchedule({ durationDays: days + doneDays });
    else showToast({ message: 'Choose a finish after the start', detail: 'Or move the start first.', isError: true });
  }

  function changeDaysLeft(date: IsoDate): void {
    const daysLeft = countDaysUntil(
      project,
      node,
      Math.max(getCutoffInstant(project, today), node.resumeInstant),
      date,
    );
    if (daysLeft > 0) form.changeProgress({ kind: 'days-left', daysLeft });
    else
      showToast({
        message: 'No working time is left by then',
        detail: 'If it is done, set its actual finish.',
        isError: true,
      });
  }

  function changeFinish(date: IsoDate): void {
    if (task.actualFinish !== null) form.changeProgress({ kind: 'actual-finish', date });
    else if (task.actualStart === null) changeDuration(date);
    else changeDaysLeft(date);
  }

  const isMilestone = task.type === 'milestone';
  return (
    <View style={styles.cells}>
      <DateCell
        title={isMilestone ? 'Date' : 'Start'}
        day={startDay}
        timeText={hasTimes ? formatTime(startInstant - getMidnight(startDay)) : undefined}
        onChange={isSpanning ? undefined : changeStart}
      />
      {!isMilestone && (
        <DateCell
          title="Finish"
          day={finishDay}
          timeText={hasTimes ? formatTime(finishInstant - getMidnight(finishDay)) : undefined}
          onChange={isSpanning || node.isSummary ? undefined : changeFinish}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.xs },
});
