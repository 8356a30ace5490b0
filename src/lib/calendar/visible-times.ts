import { MINUTES_PER_DAY } from '../model/calendars';
import type { EpochDay } from './epoch-day';
import type { Instant } from './instant';
import type { WorkingTime } from './working-time';

/** Returns whether the week has night or split shifts, for which a date alone does not say when work is done. */
export function hasShifts({ pattern }: WorkingTime): boolean {
  return pattern.week.some(
    (intervals) => intervals.length > 2 || intervals.some(({ start, end }) => start === 0 || end === MINUTES_PER_DAY),
  );
}

/** Returns whether `day` has working time both before and after `instant`. */
export function isMidDay(workingTime: WorkingTime, instant: Instant, day: EpochDay): boolean {
  return instant > workingTime.getDayStartInstant(day) && instant < workingTime.getDayEndInstant(day);
}
