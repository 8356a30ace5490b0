import { formatMinuteOfDay } from '../../../calendar/instant';
import { createDerivedRules } from '../../../model/calendars';
import type { CalendarRules, TimeInterval } from '../../../model/types';
import { parseWeekdayName } from '../terms/calendar-names';
import { parseTimeOfDay } from '../terms/parse-date';
import { formatResourceList, parseResourceList } from './resource-list';

export const WEEKDAY_LABELS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DAY_OFF = 'Off';
const EXCEPTION = /^(\d{4}-\d\d-\d\d)(?:\.\.(\d{4}-\d\d-\d\d))?(?: ([^]*))?$/;

/** Returns "08:00-12:00 13:00-17:00", or "Off". */
export function formatIntervals(intervals: readonly TimeInterval[]): string {
  return (
    intervals.map(({ start, end }) => `${formatMinuteOfDay(start)}-${formatMinuteOfDay(end)}`).join(' ') || DAY_OFF
  );
}

/** Reverses `formatIntervals`. Returns null for other text. */
export function parseIntervals(text: string): TimeInterval[] | null {
  if (text.toLowerCase() === DAY_OFF.toLowerCase()) return [];
  const intervals = text.split(/[\s,]+/).map((range) => {
    const [start, end = null] = range.split('-').map(parseTimeOfDay);
    return start === null || end === null ? null : { start, end };
  });
  return intervals.every((interval) => interval !== null) ? intervals : null;
}

/** Writes `rules`, which have no base, in one cell: `Monday[08:00-17:00]; …; 2027-12-24..2027-12-26 Christmas[Off]`. */
export function formatWorkingTime({ week, exceptions }: CalendarRules): string {
  return formatResourceList([
    ...WEEKDAYS_FROM_MONDAY.map((weekday) => ({
      name: WEEKDAY_LABELS[weekday],
      amount: formatIntervals(week[weekday] ?? []),
    })),
    ...exceptions.map(({ name, start, finish, intervals }) => ({
      name: `${start === finish ? start : `${start}..${finish}`} ${name}`.trim(),
      amount: formatIntervals(intervals),
    })),
  ]);
}

/** Reverses `formatWorkingTime`. Returns null for other text. */
export function parseWorkingTime(text: string): CalendarRules | null {
  const rules = createDerivedRules();
  for (const { name, amount = '' } of parseResourceList(text, { splitsAtCommas: false, splitsAtConjunctions: false })) {
    const intervals = parseIntervals(amount);
    const weekday = parseWeekdayName(name);
    const [, start, finish = start, exceptionName = ''] = EXCEPTION.exec(name) ?? [];
    if (intervals === null || (weekday ?? start) === undefined) return null;
    if (weekday === undefined) rules.exceptions.push({ name: exceptionName, start, finish, intervals });
    else rules.week[weekday] = intervals;
  }
  return rules;
}
