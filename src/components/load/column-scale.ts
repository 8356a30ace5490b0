import type { ResourceLoad } from '@/lib/analysis/resource-load';
import { getWeekday, type EpochDay } from '@/lib/calendar/epoch-day';
import { getCalendarTime } from '@/lib/calendar/project-calendars';
import { getWorkingDays } from '@/lib/calendar/working-days';
import { getWorkingTime } from '@/lib/calendar/working-time';
import { WEEKDAYS } from '@/lib/model/calendars';
import type { Project } from '@/lib/model/types';

import type { DayRange } from './grid-layout';

export type ColumnUnit = 'day' | 'week';

/** Numbers the columns of the grid consecutively. */
export interface ColumnScale {
  /** Returns the index of the column that holds `day` or, when none does, of the next. */
  getIndex(day: EpochDay): number;
  getRange(index: number): DayRange;
}

/** Has a column for each day on which any calendar in use could work, so a holiday has one and an unused weekend none. */
export function createDayScale(project: Project, loads: readonly ResourceLoad[]): ColumnScale {
  const workingTimes = new Set([getCalendarTime(project)]);
  for (const { spans } of loads) for (const { workingTime } of spans) workingTimes.add(workingTime);
  const patterns = [...workingTimes].map(({ pattern }) => pattern);
  const week = WEEKDAYS.map(
    (weekday) => patterns.map((pattern) => pattern.week[weekday]).find((intervals) => intervals.length > 0) ?? [],
  );
  const dates = new Map(patterns.flatMap((pattern) => [...pattern.dates].filter(([, { length }]) => length > 0)));
  const { getIndex, getDay } = getWorkingDays(getWorkingTime({ week, dates }));
  return { getIndex, getRange: (index) => ({ startDay: getDay(index), finishDay: getDay(index) }) };
}

/** `weekStart` is a weekday; 0 is Sunday. */
export function createWeekScale(weekStart: number): ColumnScale {
  const originDay = weekStart - getWeekday(0);
  return {
    getIndex: (day) => Math.floor((day - originDay) / 7),
    getRange: (index) => ({ startDay: originDay + 7 * index, finishDay: originDay + 7 * index + 6 }),
  };
}
