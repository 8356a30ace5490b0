import type { Calendar, CalendarRules, IsoDate, Project, TimeInterval } from './types';

export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = 86_400_000;
export const START_OF_DAY = 0;
export const END_OF_DAY = 24 * 60;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const WORK_START = 8 * 60;
const LUNCH_START = 12 * 60;
const LUNCH_END = 13 * 60;

/** Returns the intervals of a day of `hours`: from 08:00 with an hour's lunch, or unbroken if that cannot fit. */
export function createDayIntervals(hours: number): TimeInterval[] {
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

/** Sorts a day's intervals and removes their overlaps. One that ends at or before its start runs to midnight. */
export function normalizeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const normalized: TimeInterval[] = [];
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

export function countIntervalMinutes(intervals: readonly TimeInterval[]): number {
  return intervals.reduce((minutes, { start, end }) => minutes + end - start, 0);
}

/** A calendar described by the length of its days, with no times of day. */
export interface DayLengths {
  /** Weekday numbers; 0 is Sunday. */
  workingDays: number[];
  /** The length of each working day not listed in `weekdayHours`. */
  hoursPerDay: number;
  weekdayHours: { weekday: number; hours: number }[];
  holidays: IsoDate[];
  /** Dates with their own working hours. An exception overrides a holiday on the same date. */
  exceptions: { date: IsoDate; hours: number }[];
}

/** Gives each day the times of `createDayIntervals`. The default is Monday to Friday, 8 hours a day. */
export function createRulesFromDayLengths({
  workingDays = [1, 2, 3, 4, 5],
  hoursPerDay = 8,
  weekdayHours = [],
  holidays = [],
  exceptions = [],
}: Partial<DayLengths> = {}): CalendarRules {
  const week = WEEKDAYS.map((weekday) => {
    const hours = weekdayHours.find((entry) => entry.weekday === weekday)?.hours ?? hoursPerDay;
    return workingDays.includes(weekday) ? createDayIntervals(hours) : [];
  });
  const dates = [...holidays.map((date) => ({ date, hours: 0 })), ...exceptions];
  return {
    baseId: null,
    week,
    exceptions: dates.map(({ date, hours }) => ({
      name: '',
      start: date,
      finish: date,
      intervals: createDayIntervals(hours),
    })),
    externalId: null,
  };
}

/** Returns rules that inherit everything but `fields`. */
export function createDerivedRules(fields: Partial<CalendarRules> = {}): CalendarRules {
  return { baseId: null, week: WEEKDAYS.map(() => null), exceptions: [], externalId: null, ...fields };
}

export function createCalendar(fields: Partial<Calendar> = {}): Calendar {
  return { id: 'standard', name: 'Standard', ...createRulesFromDayLengths(), ...fields };
}

export function getCalendar({ calendars }: Pick<Project, 'calendars'>, calendarId: string): Calendar {
  const calendar = calendars.find(({ id }) => id === calendarId);
  if (calendar === undefined) throw new RangeError(`calendarId ${calendarId} is not in the project`);
  return calendar;
}

/** Returns `calendar` and the calendars that it inherits from, nearest first; null for a missing base or a loop. */
export function listInheritedCalendars(calendars: readonly Calendar[], calendar: Calendar): Calendar[] | null {
  const inherited = [calendar];
  for (let { baseId } = calendar; baseId !== null;) {
    const base = calendars.find(({ id }) => id === baseId);
    if (base === undefined || inherited.includes(base)) return null;
    inherited.push(base);
    baseId = base.baseId;
  }
  return inherited;
}
