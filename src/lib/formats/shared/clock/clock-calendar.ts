import { getWeekday, toEpochDay, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { getWeekdayHours } from '../../../calendar/working-time';
import { createCalendar } from '../../../model/records';
import type { Calendar } from '../../../model/types';

export const MINUTES_PER_DAY = 1440;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A working period, in minutes since midnight. */
export interface ClockInterval {
  start: number;
  end: number;
}

/** A calendar as desktop tools store it: with times of day. Each list is ascending, and empty for a non-working day. */
export interface ClockCalendar {
  /** Indexed by weekday; 0 is Sunday. */
  weekdayIntervals: ClockInterval[][];
  dateIntervals: Map<EpochDay, ClockInterval[]>;
}

const WORK_START = 8 * 60;
const LUNCH_START = 12 * 60;
const LUNCH_END = 13 * 60;

/** Returns the periods written for a day of `hours`: from 08:00 with an hour's lunch, or unbroken if that cannot fit. */
export function createDayIntervals(hours: number): ClockInterval[] {
  const minutes = Math.round(hours * 60);
  if (minutes === 0) return [];
  if (WORK_START + minutes <= LUNCH_START) return [{ start: WORK_START, end: WORK_START + minutes }];
  const end = WORK_START + minutes + LUNCH_END - LUNCH_START;
  if (end >= MINUTES_PER_DAY) return [{ start: 0, end: minutes }];
  return [
    { start: WORK_START, end: LUNCH_START },
    { start: LUNCH_END, end },
  ];
}

/** Sorts a file's periods and removes their overlaps. One that ends at or before its start runs to midnight. */
export function normalizeIntervals(intervals: readonly ClockInterval[]): ClockInterval[] {
  const normalized: ClockInterval[] = [];
  let previousEnd = 0;
  for (const interval of [...intervals].sort((first, second) => first.start - second.start)) {
    const start = Math.max(interval.start, previousEnd);
    const end = interval.end > interval.start ? Math.min(interval.end, MINUTES_PER_DAY) : MINUTES_PER_DAY;
    if (end <= start) continue;
    normalized.push({ start, end });
    previousEnd = end;
  }
  return normalized;
}

/** Returns the working minutes of `intervals` that lie before `minuteOfDay`; by default, all of them. */
export function countWorkedMinutes(intervals: readonly ClockInterval[], minuteOfDay = MINUTES_PER_DAY): number {
  let minutes = 0;
  for (const { start, end } of intervals) minutes += Math.max(0, Math.min(end, minuteOfDay) - start);
  return minutes;
}

export function getDayIntervals({ weekdayIntervals, dateIntervals }: ClockCalendar, day: EpochDay): ClockInterval[] {
  return dateIntervals.get(day) ?? weekdayIntervals[getWeekday(day)];
}

export function toClockCalendar(calendar: Calendar): ClockCalendar {
  const dateIntervals = new Map<EpochDay, ClockInterval[]>();
  for (const date of calendar.holidays) dateIntervals.set(toEpochDay(date), []);
  for (const { date, hours } of calendar.exceptions) dateIntervals.set(toEpochDay(date), createDayIntervals(hours));
  const weekdayIntervals = WEEKDAYS.map((weekday) => createDayIntervals(getWeekdayHours(calendar, weekday)));
  return { weekdayIntervals, dateIntervals };
}

/** `hoursPerDay` is the length that the file gives a day of duration. */
export function fromClockCalendar({ weekdayIntervals, dateIntervals }: ClockCalendar, hoursPerDay: number): Calendar {
  const week = weekdayIntervals
    .map((intervals, weekday) => ({ weekday, hours: countWorkedMinutes(intervals) / 60 }))
    .filter(({ hours }) => hours > 0);
  const dates = [...dateIntervals]
    .sort(([firstDay], [secondDay]) => firstDay - secondDay)
    .map(([day, intervals]) => ({ date: toIsoDate(day), hours: countWorkedMinutes(intervals) / 60 }));
  return createCalendar({
    hoursPerDay,
    workingDays: week.map(({ weekday }) => weekday),
    weekdayHours: week.filter(({ hours }) => Math.round(hours * 60) !== Math.round(hoursPerDay * 60)),
    holidays: dates.filter(({ hours }) => hours === 0).map(({ date }) => date),
    exceptions: dates.filter(({ hours }) => hours > 0),
  });
}
