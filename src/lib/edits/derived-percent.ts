import type { Instant } from '../calendar/instant';
import { MAX_UNFINISHED_PERCENT } from '../model/limits';
import { countTaskMinutes } from '../schedule/days-left';
import type { ScheduledTask } from '../schedule/types';

const ROUNDING_PERCENT = 1;

/** Returns `worked` as a whole percent of `worked + remaining`, up to 99. Both are in the same unit. */
export function getWorkedPercent(worked: number, remaining: number): number {
  return worked === 0 ? 0 : Math.min(MAX_UNFINISHED_PERCENT, Math.round((100 * worked) / (worked + remaining)));
}

/**
 * Returns whether the percent of `node` is below the share of its time that had passed at `instant`, when it had
 * `remainingMinutes` left. Part of that time was then idle, so it does not measure the work done.
 */
export function hasIdleTime(node: ScheduledTask, instant: Instant, remainingMinutes: number): boolean {
  const timePercent = getWorkedPercent(countTaskMinutes(node, node.startInstant, instant), remainingMinutes);
  return node.task.percentComplete < timePercent - ROUNDING_PERCENT;
}

/** Returns `savedPercent` after the work left falls from `savedRemaining` to `remaining`, in the same unit. */
export function advancePercent(savedPercent: number, savedRemaining: number, remaining: number): number {
  if (remaining >= savedRemaining) return savedPercent;
  return Math.min(MAX_UNFINISHED_PERCENT, Math.round(100 - ((100 - savedPercent) * remaining) / savedRemaining));
}
