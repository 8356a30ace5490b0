import { toEpochDay } from '../../calendar/epoch-day';
import type { Instant } from '../../calendar/instant';
import { resolveFinishInstant, resolveStartInstant } from '../../calendar/stored-dates';
import type { StoredDate } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';

/** The dates that a task should show. Null accepts any date. */
export interface TargetDates {
  start: StoredDate | null;
  finish: StoredDate | null;
}

export const NO_TARGET_DATES: TargetDates = { start: null, finish: null };

/**
 * Returns whether `node` is a summary with no working time between two instants, such as Friday 17:00 and Monday 08:00.
 * It takes its days from its children, and any of those that differs is reported itself.
 */
function isSameSummaryTime({ isSummary, timing }: ScheduledTask, target: Instant, shown: Instant): boolean {
  return isSummary && timing.workingTime.countMinutes(target, shown) === 0;
}

export function showsTargetStart(node: ScheduledTask, { start }: TargetDates): boolean {
  if (start === null || toEpochDay(start) === node.startDay) return true;
  return isSameSummaryTime(node, resolveStartInstant(node.timing.workingTime, start), node.startInstant);
}

export function showsTargetFinish(node: ScheduledTask, { finish }: TargetDates): boolean {
  if (finish === null || toEpochDay(finish) === node.finishDay) return true;
  return isSameSummaryTime(node, resolveFinishInstant(node.timing.workingTime, finish), node.finishInstant);
}

export function showsTargetDates(node: ScheduledTask, target: TargetDates): boolean {
  return showsTargetStart(node, target) && showsTargetFinish(node, target);
}
