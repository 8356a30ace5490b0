import { hasTime, toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import { toFinishInstant, toStartInstant, type Instant } from '../../calendar/instant';
import type { StoredDate } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';

/** The dates that a task should show. Null accepts any date. */
export interface TargetDates {
  start: StoredDate | null;
  finish: StoredDate | null;
}

export const NO_TARGET_DATES: TargetDates = { start: null, finish: null };

/** A `date` with no time is the start of that day's work on the calendar of `node`. */
export function getTargetStartInstant({ timing }: ScheduledTask, date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : timing.workingTime.getDayStartInstant(toEpochDay(date));
}

/** A `date` with no time is the end of that day's work on the calendar of `node`. */
export function getTargetFinishInstant({ timing }: ScheduledTask, date: StoredDate): Instant {
  return hasTime(date) ? toFinishInstant(date) : timing.workingTime.getDayEndInstant(toEpochDay(date));
}

/** Returns whether `date` names the shown end of `node` from the other side of a break, as Friday 17:00 does Monday. */
function isSameWorkingTime(node: ScheduledTask, date: StoredDate, target: Instant, shown: Instant): boolean {
  const { workingTime } = node.timing;
  if (node.task.isElapsed || workingTime.countMinutes(target, shown) !== 0) return false;
  // A summary takes its days from its children, and any of those that differs is reported itself.
  if (node.isSummary) return true;
  const isMilestoneAtOrAfterTarget = node.durationMinutes === 0 && target <= shown;
  return isMilestoneAtOrAfterTarget && workingTime.getDayMinutes(toEpochDay(date)) > 0;
}

function isOnDay(date: StoredDate, day: EpochDay): boolean {
  return toEpochDay(date) === day;
}

export function showsTargetStart(node: ScheduledTask, { start }: TargetDates): boolean {
  if (start === null || isOnDay(start, node.startDay)) return true;
  return isSameWorkingTime(node, start, getTargetStartInstant(node, start), node.startInstant);
}

export function showsTargetFinish(node: ScheduledTask, { start, finish }: TargetDates): boolean {
  if (finish === null || isOnDay(finish, node.finishDay)) return true;
  if (node.durationMinutes === 0 && start === finish) return showsTargetStart(node, { start, finish });
  return isSameWorkingTime(node, finish, getTargetFinishInstant(node, finish), node.finishInstant);
}

export function showsTargetDates(node: ScheduledTask, target: TargetDates): boolean {
  return showsTargetStart(node, target) && showsTargetFinish(node, target);
}
