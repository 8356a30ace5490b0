import { MINUTES_PER_DAY } from '../model/calendars';

/** A `Project` or a `Schedule`. */
interface DayLength {
  hoursPerDay: number;
}

export function getMinutesPerDay({ hoursPerDay }: DayLength, isElapsed = false): number {
  return isElapsed ? MINUTES_PER_DAY : Math.round(hoursPerDay * 60);
}

/** Converts a duration or lag to whole minutes. */
export function toMinutes(dayLength: DayLength, days: number, isElapsed = false): number {
  return Math.round(days * getMinutesPerDay(dayLength, isElapsed));
}

export function toDays(dayLength: DayLength, minutes: number, isElapsed = false): number {
  return minutes / getMinutesPerDay(dayLength, isElapsed);
}
