import { hasTime, toEpochDay } from '../calendar/epoch-day';
import { getMidnight, toFinishInstant, toStartInstant, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { isFinishConstraint } from '../model/records';
import type { DatedConstraint, Task } from '../model/types';
import { getStartOffset } from './timing';
import type { ScheduledTask } from './types';

/**
 * Returns where `constraint` puts the start of `node` or, for a finish constraint, its finish. A date on a non-working
 * day rounds in the direction in which the constraint holds.
 */
export function getConstraintInstant(node: ScheduledTask, { type, date }: DatedConstraint): Instant {
  if (hasTime(date)) return toStartInstant(date);
  const { workingTime, assignmentTimes } = node.timing;
  const isForward = type === 'SNET' || type === 'FNET' || type === 'MSO';
  const isFinish = isFinishConstraint(type);
  let day = toEpochDay(date);
  // Each assignment finds its own next working time.
  if (isForward && !isFinish && assignmentTimes !== null) return getMidnight(day);
  if (!node.task.isElapsed) day = isForward ? workingTime.roundDayUp(day) : workingTime.roundDayDown(day);
  return isFinish ? workingTime.getDayEndInstant(day) : workingTime.getDayStartInstant(day);
}

/** Returns the start that puts work lasting `minutes` exactly on `constraint`. */
export function getConstraintStartOffset(
  node: ScheduledTask,
  constraint: DatedConstraint,
  minutes: number,
): WorkingOffset {
  const { assignmentTimes } = node.timing;
  if (assignmentTimes !== null && constraint.type === 'FNET' && !hasTime(constraint.date)) {
    // The date rounds on each calendar, or the task would end before it when its last assignment has that day off.
    const day = toEpochDay(constraint.date);
    const starts = assignmentTimes.map((time) =>
      time.getStartInstant(time.toOffset(time.getDayEndInstant(time.roundDayUp(day))) - minutes),
    );
    return Math.min(...starts);
  }
  const offset = node.timing.axis.toOffset(getConstraintInstant(node, constraint));
  return isFinishConstraint(constraint.type) ? getStartOffset(node.timing, offset, minutes) : offset;
}

/** Returns the latest instant that meets the task's deadline, or Infinity when it has none. */
export function getDeadlineInstant({ deadline }: Task): Instant {
  return deadline === null ? Infinity : toFinishInstant(deadline);
}
