import { getWeekday, toEpochDay, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import type { IsoDate } from '../../../model/types';
import { resolveDateInYear, type DateFieldOrder, type DateFields } from '../terms/parse-date';

// Wide enough to hold each weekday of a date, and a leap year.
const YEAR_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const MAX_DISTANCE_DAYS = 366;

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns what `fields`, which have no year, mean in each year around `referenceDate`, in ascending order. */
function listDates(fields: DateFields, order: DateFieldOrder, referenceDate: IsoDate): IsoDate[] {
  return YEAR_OFFSETS.flatMap((offset) => resolveDateInYear(fields, order, getYear(referenceDate) + offset) ?? []);
}

/** Returns the date nearest to `referenceDate`, among those that fall on the weekday that `fields` name, if any does. */
export function selectNearestDate(fields: DateFields, order: DateFieldOrder, referenceDate: IsoDate): IsoDate | null {
  const getDistance = (date: IsoDate): number => Math.abs(toEpochDay(date) - toEpochDay(referenceDate));
  const dates = listDates(fields, order, referenceDate).sort((a, b) => getDistance(a) - getDistance(b));
  return dates.find((date) => getWeekday(toEpochDay(date)) === fields.weekday) ?? dates[0] ?? null;
}

/** Returns the first date on or after `minDay`. */
export function selectNextDate(fields: DateFields, order: DateFieldOrder, minDay: EpochDay): IsoDate | null {
  const dates = listDates(fields, order, toIsoDate(minDay));
  return dates.find((date) => toEpochDay(date) >= minDay && toEpochDay(date) <= minDay + MAX_DISTANCE_DAYS) ?? null;
}

/** Returns the last date on or before `maxDate`. */
export function selectPreviousDate(fields: DateFields, order: DateFieldOrder, maxDate: IsoDate): IsoDate | null {
  return (
    listDates(fields, order, maxDate)
      .filter((date) => date <= maxDate)
      .pop() ?? null
  );
}
