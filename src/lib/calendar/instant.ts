import { memoizeByValue } from '../memoize';
import { MINUTES_PER_DAY } from '../model/calendars';
import type { StoredDate } from '../model/types';
import { hasTime, toEpochDay, toIsoDate, type EpochDay } from './epoch-day';

/** A wall-clock time, as whole minutes since the start of 1970-01-01. It has no time zone. */
export type Instant = number;

// Hermes looks `Math` up on every use, and the passes call these functions for each task.
const { floor } = Math;

export function getMidnight(day: EpochDay): Instant {
  return day * MINUTES_PER_DAY;
}

export function isMidnight(instant: Instant): boolean {
  return instant % MINUTES_PER_DAY === 0;
}

/** Returns the day shown for a start at `instant`. */
export function getStartDay(instant: Instant): EpochDay {
  return floor(instant / MINUTES_PER_DAY);
}

/** Returns the day shown for a finish at `instant`: midnight is the end of the day before. */
export function getFinishDay(instant: Instant): EpochDay {
  return floor((instant - 1) / MINUTES_PER_DAY);
}

/** Returns the time of `date` or, when it has none, the midnight that starts it. */
export const toStartInstant = memoizeByValue((date: StoredDate): Instant => {
  const midnight = getMidnight(toEpochDay(date));
  return hasTime(date) ? midnight + Number(date.slice(11, 13)) * 60 + Number(date.slice(14, 16)) : midnight;
});

/** Returns the time of `date` or, when it has none, the midnight that ends it. */
export function toFinishInstant(date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : getMidnight(toEpochDay(date) + 1);
}

/** Returns `HH:MM`, from `00:00` to `24:00`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const padField = (value: number): string => String(value).padStart(2, '0');
  return `${padField(Math.floor(minuteOfDay / 60))}:${padField(minuteOfDay % 60)}`;
}

/**
 * Writes `instant` with its time. For a finish, pass `getFinishDay(instant)` as `day`. An `instant` after `day`, as a
 * summary's finish can be, gives the end of `day`.
 */
export function toStoredDate(instant: Instant, day: EpochDay = getStartDay(instant)): StoredDate {
  return `${toIsoDate(day)}T${formatMinuteOfDay(Math.min(instant - getMidnight(day), MINUTES_PER_DAY))}`;
}
