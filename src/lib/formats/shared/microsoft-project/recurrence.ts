import {
  getWeekday,
  MAX_DAY,
  MIN_DAY,
  removeTime,
  toEpochDay,
  toIsoDate,
  type EpochDay,
} from '../../../calendar/epoch-day';
import { clamp } from '../../../clamp';
import { MS_PER_DAY } from '../../../model/calendars';
import type { StoredDate } from '../../../model/types';
import { getDateValidity } from '../date-validity';
import type { PeriodRecord, RecurrenceRecord } from './records';

const TYPE = { yearlyByDate: 2, yearlyByPosition: 3, monthlyByDate: 4, monthlyByPosition: 5, weekly: 6, weekdays: 8 };
const MONTH_ITEM = { day: 0, weekday: 1, weekendDay: 2, sunday: 3 };

function getBoundDay(date: StoredDate | undefined): EpochDay | undefined {
  if (date === undefined || getDateValidity(removeTime(date)) === 'invalid') return undefined;
  return clamp(toEpochDay(date), MIN_DAY - 1, MAX_DAY + 1);
}

function listDays(firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  const days: EpochDay[] = [];
  for (let day = firstDay; day <= lastDay; day++) days.push(day);
  return days;
}

/** Returns the days of a period, both ends included. */
export function listPeriodDays({ fromDate, toDate }: PeriodRecord): EpochDay[] {
  const firstDay = getBoundDay(fromDate);
  return firstDay === undefined ? [] : listDays(firstDay, getBoundDay(toDate) ?? firstDay);
}

function isWeekend(day: EpochDay): boolean {
  return getWeekday(day) % 6 === 0;
}

function isMonthItem(day: EpochDay, monthItem: number): boolean {
  if (monthItem >= MONTH_ITEM.sunday) return getWeekday(day) === monthItem - MONTH_ITEM.sunday;
  return monthItem === MONTH_ITEM.day || isWeekend(day) === (monthItem === MONTH_ITEM.weekendDay);
}

/** Counts months from January of year 0. */
function getMonthNumber(day: EpochDay): number {
  const [year, month] = toIsoDate(day).split('-');
  return Number(year) * 12 + Number(month) - 1;
}

function getMonthStartDay(monthNumber: number): EpochDay {
  return Date.UTC(Math.floor(monthNumber / 12), monthNumber % 12) / MS_PER_DAY;
}

function getDayInMonth(recurrence: RecurrenceRecord, monthNumber: number, isByPosition: boolean): EpochDay {
  const monthDays = listDays(getMonthStartDay(monthNumber), getMonthStartDay(monthNumber + 1) - 1);
  const monthItem = recurrence.monthItem ?? MONTH_ITEM.day;
  const candidates = isByPosition ? monthDays.filter((day) => isMonthItem(day, monthItem)) : monthDays;
  const position = recurrence.monthPosition ?? 0;
  // Position 4 is "last", and a date that a month lacks falls on its last day.
  const positionIndex = position === 4 ? Infinity : position;
  const index = isByPosition ? positionIndex : (recurrence.monthDay ?? 1) - 1;
  return candidates[Math.min(index, candidates.length - 1)];
}

function listMonthlyDays(
  recurrence: RecurrenceRecord,
  type: number,
  period: number,
  periodDays: EpochDay[],
): EpochDay[] {
  const [firstDay, lastDay] = [periodDays[0], periodDays[periodDays.length - 1]];
  const isYearly = type === TYPE.yearlyByDate || type === TYPE.yearlyByPosition;
  const isByPosition = type === TYPE.yearlyByPosition || type === TYPE.monthlyByPosition;
  const firstMonth = getMonthNumber(firstDay);
  const days: EpochDay[] = [];
  for (let month = firstMonth; month <= getMonthNumber(lastDay); month++) {
    const isIncluded = isYearly ? month % 12 === (recurrence.month ?? 0) : (month - firstMonth) % period === 0;
    if (isIncluded) days.push(getDayInMonth(recurrence, month, isByPosition));
  }
  return days.filter((day) => day >= firstDay && day <= lastDay);
}

/** Returns the days among `periodDays` on which a calendar exception with `recurrence` occurs. */
export function listOccurrenceDays(recurrence: RecurrenceRecord, periodDays: EpochDay[]): EpochDay[] {
  if (periodDays.length === 0) return [];
  const type = recurrence.type ?? 1;
  const period = recurrence.period || 1;
  if (type >= TYPE.yearlyByDate && type <= TYPE.monthlyByPosition) {
    return listMonthlyDays(recurrence, type, period, periodDays);
  }
  if (type === TYPE.weekdays) return periodDays.filter((day) => !isWeekend(day));
  if (type !== TYPE.weekly) return periodDays.filter((_, index) => index % period === 0);

  const weekdayBits = recurrence.weekdayBits ?? 0;
  const firstSunday = periodDays[0] - getWeekday(periodDays[0]);
  return periodDays.filter(
    (day) => (weekdayBits & (1 << getWeekday(day))) !== 0 && Math.floor((day - firstSunday) / 7) % period === 0,
  );
}
