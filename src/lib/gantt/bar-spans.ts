import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { clamp } from '../clamp';
import { memoizeByReference } from '../memoize';
import type { Schedule, ScheduledTask } from '../schedule/types';
import type { DaySpan } from './time-scale';

/** Returns how much of `day` has passed at `offset`, from 0 to 1; null for a non-working day. */
function getDayFraction(workingTime: WorkingTime, day: EpochDay, offset: WorkingOffset): number | null {
  const dayStartOffset = workingTime.getDayStartOffset(day);
  const dayMinutes = workingTime.getDayEndOffset(day) - dayStartOffset;
  return dayMinutes === 0 ? null : clamp((offset - dayStartOffset) / dayMinutes, 0, 1);
}

/** Returns the time that a task's bar covers. A milestone's span is empty. */
export function getBarSpan(workingTime: WorkingTime, node: ScheduledTask): DaySpan {
  const startFraction = getDayFraction(workingTime, node.startDay, workingTime.toOffset(node.startInstant));
  if (node.task.type === 'milestone') {
    const day = node.startDay + (startFraction ?? 0.5);
    return { startDay: day, endDay: day };
  }
  const startDay = node.startDay + (startFraction ?? 0);
  const endDay =
    node.finishDay + (getDayFraction(workingTime, node.finishDay, workingTime.toOffset(node.finishInstant)) ?? 1);
  return { startDay, endDay: Math.max(startDay, endDay) };
}

/** `getBarSpan` of every task, by task index. */
export const getBarSpans = memoizeByReference(({ tasks, workingTime }: Schedule): DaySpan[] =>
  tasks.map((node) => getBarSpan(workingTime, node)),
);
