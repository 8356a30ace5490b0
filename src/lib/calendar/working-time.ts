import { memoizeByReference } from '../memoize';
import type { Calendar } from '../model/types';
import { getWeekday, toEpochDay, type EpochDay } from './epoch-day';

/** An instant, as whole working minutes since the start of 1970-01-01 on one calendar. */
export type WorkingOffset = number;

/** Converts between days and working offsets on one calendar. */
export interface WorkingTime {
  minutesPerDay: number;
  /** Converts a duration or lag to whole working minutes. */
  toMinutes(days: number): number;
  toDays(minutes: number): number;
  /** Returns 0 for a non-working day. */
  getDayMinutes(day: EpochDay): number;
  getDayStartOffset(day: EpochDay): WorkingOffset;
  getDayEndOffset(day: EpochDay): WorkingOffset;
  /** Returns the day shown for a start at `offset`: on a day boundary, the next working day. */
  getStartDay(offset: WorkingOffset): EpochDay;
  /** Returns the day shown for a finish at `offset`: on a day boundary, the previous working day. */
  getFinishDay(offset: WorkingOffset): EpochDay;
}

/** The weekly pattern alone. Its weeks start at epoch days that are multiples of 7. */
interface WeekTable {
  weekMinutes: number;
  /** Working minutes from the start of the week to the start of each of its days, then to its end. */
  dayOffsets: number[];
}

/** The dates that override the weekly pattern, in ascending order. */
interface OverrideTable {
  days: EpochDay[];
  startOffsets: WorkingOffset[];
  endOffsets: WorkingOffset[];
  /** `shifts[count]` is the working time that the first `count` overrides add to the weekly pattern. */
  shifts: number[];
}

function convertHoursToMinutes(hours: number): number {
  return Math.round(hours * 60);
}

/** Returns the working hours of `weekday` in an ordinary week; 0 for a non-working weekday. */
export function getWeekdayHours(calendar: Calendar, weekday: number): number {
  if (!calendar.workingDays.includes(weekday)) return 0;
  return calendar.weekdayHours.find((entry) => entry.weekday === weekday)?.hours ?? calendar.hoursPerDay;
}

function buildWeekTable(calendar: Calendar): WeekTable {
  const dayOffsets = [0];
  for (let day = 0; day < 7; day++) {
    dayOffsets.push(dayOffsets[day] + convertHoursToMinutes(getWeekdayHours(calendar, getWeekday(day))));
  }
  return { weekMinutes: dayOffsets[7], dayOffsets };
}

function getWeeklyOffset({ weekMinutes, dayOffsets }: WeekTable, day: EpochDay): number {
  const weekIndex = Math.floor(day / 7);
  return weekIndex * weekMinutes + dayOffsets[day - weekIndex * 7];
}

function getWeeklyDay({ weekMinutes, dayOffsets }: WeekTable, weeklyOffset: number): EpochDay {
  const weekIndex = Math.floor(weeklyOffset / weekMinutes);
  const offsetInWeek = weeklyOffset - weekIndex * weekMinutes;
  let dayInWeek = 0;
  while (dayOffsets[dayInWeek + 1] <= offsetInWeek) dayInWeek++;
  return weekIndex * 7 + dayInWeek;
}

function buildOverrideTable(calendar: Calendar, week: WeekTable): OverrideTable {
  const minutesByDay = new Map<EpochDay, number>();
  for (const date of calendar.holidays) minutesByDay.set(toEpochDay(date), 0);
  for (const { date, hours } of calendar.exceptions) minutesByDay.set(toEpochDay(date), convertHoursToMinutes(hours));

  const table: OverrideTable = { days: [], startOffsets: [], endOffsets: [], shifts: [0] };
  for (const [day, minutes] of [...minutesByDay].sort(([first], [second]) => first - second)) {
    const startOffset = getWeeklyOffset(week, day) + table.shifts[table.days.length];
    table.days.push(day);
    table.startOffsets.push(startOffset);
    table.endOffsets.push(startOffset + minutes);
    table.shifts.push(startOffset + minutes - getWeeklyOffset(week, day + 1));
  }
  return table;
}

/** Returns how many of the ascending `values` are at most `limit`. */
export function countAtMost(values: number[], limit: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const getWorkingTime = memoizeByReference((calendar: Calendar): WorkingTime => {
  const week = buildWeekTable(calendar);
  const { days, startOffsets, endOffsets, shifts } = buildOverrideTable(calendar, week);
  const minutesPerDay = convertHoursToMinutes(calendar.hoursPerDay);

  function getDayStartOffset(day: EpochDay): WorkingOffset {
    return getWeeklyOffset(week, day) + shifts[countAtMost(days, day - 1)];
  }

  function getStartDay(offset: WorkingOffset): EpochDay {
    const overrideCount = countAtMost(startOffsets, offset);
    const isInOverride = overrideCount > 0 && offset < endOffsets[overrideCount - 1];
    return isInOverride ? days[overrideCount - 1] : getWeeklyDay(week, offset - shifts[overrideCount]);
  }

  return {
    minutesPerDay,
    toMinutes: (dayCount) => Math.round(dayCount * minutesPerDay),
    toDays: (minutes) => minutes / minutesPerDay,
    getDayMinutes: (day) => getDayStartOffset(day + 1) - getDayStartOffset(day),
    getDayStartOffset,
    getDayEndOffset: (day) => getDayStartOffset(day + 1),
    getStartDay,
    getFinishDay: (offset) => getStartDay(offset - 1),
  };
});
