import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoizeByValue } from '../memoize';
import { MS_PER_DAY } from '../model/calendars';
import { LIMITS } from '../model/limits';
import type { IsoDate, StoredDate } from '../model/types';

dayjs.extend(utc);

/** Whole days since 1970-01-01. */
export type EpochDay = number;

const EPOCH_WEEKDAY = 4;

export function toDayjs(day: EpochDay): Dayjs {
  return dayjs.utc(day * MS_PER_DAY);
}

export function fromDayjs(date: Dayjs): EpochDay {
  return Math.floor(date.valueOf() / MS_PER_DAY);
}

const ISO_DATE_LENGTH = 10;

export function hasTime(date: StoredDate): boolean {
  return date.length > ISO_DATE_LENGTH;
}

export function removeTime(date: StoredDate): IsoDate {
  return date.length > ISO_DATE_LENGTH ? date.slice(0, ISO_DATE_LENGTH) : date;
}

const parseIsoDate = memoizeByValue((date: IsoDate): EpochDay => fromDayjs(dayjs.utc(date)));

export const toEpochDay = memoizeByValue((date: StoredDate): EpochDay => parseIsoDate(removeTime(date)));

export const toIsoDate = memoizeByValue((day: EpochDay): IsoDate => toDayjs(day).toISOString().slice(0, 10));

export const MIN_DAY = toEpochDay(LIMITS.minDate);
export const MAX_DAY = toEpochDay(LIMITS.maxDate);

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: EpochDay): number {
  return (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toEpochDay(date) + dayCount);
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}
