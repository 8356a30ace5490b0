import {
  getWeekday,
  MAX_DAY,
  MIN_DAY,
  MS_PER_DAY,
  toEpochDay,
  toIsoDate,
  type EpochDay,
} from '../../calendar/epoch-day';
import { clamp } from '../../clamp';
import { getDateValidity } from '../shared/date-validity';
import { getChild, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

const TYPE = { yearlyByDate: 2, yearlyByPosition: 3, monthlyByDate: 4, monthlyByPosition: 5, weekly: 6, weekdays: 8 };
const MONTH_ITEM = { day: 0, weekday: 1, weekendDay: 2, sunday: 3 };

function getBoundDay(timePeriod: XmlElement | undefined, name: string): EpochDay | undefined {
  const date = getText(timePeriod, name)?.trim().slice(0, 10) ?? '';
  if (getDateValidity(date) === 'invalid') return undefined;
  return clamp(toEpochDay(date), MIN_DAY - 1, MAX_DAY + 1);
}

function listDays(firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  const days: EpochDay[] = [];
  for (let day = firstDay; day <= lastDay; day++) days.push(day);
  return days;
}

/** Returns the days of the `TimePeriod` of `element`, both ends included. */
export function listPeriodDays(element: XmlElement): EpochDay[] {
  const timePeriod = getChild(element, 'TimePeriod');
  const firstDay = getBoundDay(timePeriod, 'FromDate');
  return firstDay === undefined ? [] : listDays(firstDay, getBoundDay(timePeriod, 'ToDate') ?? firstDay);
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

function getDayInMonth(exception: XmlElement, monthNumber: number, isByPosition: boolean): EpochDay {
  const monthDays = listDays(getMonthStartDay(monthNumber), getMonthStartDay(monthNumber + 1) - 1);
  const monthItem = getNumber(exception, 'MonthItem') ?? MONTH_ITEM.day;
  const candidates = isByPosition ? monthDays.filter((day) => isMonthItem(day, monthItem)) : monthDays;
  const position = getNumber(exception, 'MonthPosition') ?? 0;
  // Position 4 is "last", and a date that a month lacks falls on its last day.
  const positionIndex = position === 4 ? Infinity : position;
  const index = isByPosition ? positionIndex : (getNumber(exception, 'MonthDay') ?? 1) - 1;
  return candidates[Math.min(index, candidates.length - 1)];
}

function listMonthlyDays(exception: XmlElement, type: number, period: number, periodDays: EpochDay[]): EpochDay[] {
  const [firstDay, lastDay] = [periodDays[0], periodDays[periodDays.length - 1]];
  const isYearly = type === TYPE.yearlyByDate || type === TYPE.yearlyByPosition;
  const isByPosition = type === TYPE.yearlyByPosition || type === TYPE.monthlyByPosition;
  const firstMonth = getMonthNumber(firstDay);
  const days: EpochDay[] = [];
  for (let month = firstMonth; month <= getMonthNumber(lastDay); month++) {
    const isIncluded = isYearly
      ? month % 12 === (getNumber(exception, 'Month') ?? 0)
      : (month - firstMonth) % period === 0;
    if (isIncluded) days.push(getDayInMonth(exception, month, isByPosition));
  }
  return days.filter((day) => day >= firstDay && day <= lastDay);
}

/** Returns the days among `periodDays`, those of its `TimePeriod`, on which a calendar `Exception` occurs. */
export function listOccurrenceDays(exception: XmlElement, periodDays: EpochDay[]): EpochDay[] {
  if (periodDays.length === 0) return [];
  const type = getNumber(exception, 'Type') ?? 1;
  const period = getNumber(exception, 'Period') || 1;
  if (type >= TYPE.yearlyByDate && type <= TYPE.monthlyByPosition) {
    return listMonthlyDays(exception, type, period, periodDays);
  }
  if (type === TYPE.weekdays) return periodDays.filter((day) => !isWeekend(day));
  if (type !== TYPE.weekly) return periodDays.filter((_, index) => index % period === 0);

  const weekdayBits = getNumber(exception, 'DaysOfWeek') ?? 0;
  const firstSunday = periodDays[0] - getWeekday(periodDays[0]);
  return periodDays.filter(
    (day) => (weekdayBits & (1 << getWeekday(day))) !== 0 && Math.floor((day - firstSunday) / 7) % period === 0,
  );
}
