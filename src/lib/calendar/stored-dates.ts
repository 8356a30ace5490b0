import type { StoredDate } from '../model/types';
import { hasTime, toEpochDay } from './epoch-day';
import { toStartInstant, type Instant } from './instant';
import type { WorkingTime } from './working-time';

/** A `date` with no time is the start of that day's work. */
export function resolveStartInstant(workingTime: WorkingTime, date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : workingTime.getDayStartInstant(toEpochDay(date));
}

/** A `date` with no time is the end of that day's work. */
export function resolveFinishInstant(workingTime: WorkingTime, date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : workingTime.getDayEndInstant(toEpochDay(date));
}
