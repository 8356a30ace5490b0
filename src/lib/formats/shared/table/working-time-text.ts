import { formatMinuteOfDay } from '../../../calendar/instant';
import { createDerivedRules } from '../../../model/calendars';
import type { Calendar, CalendarRules, TimeInterval } from '../../../model/types';
import { parseWeekdayName } from '../terms/calendar-names';
import { parseTimeOfDay } from '../terms/parse-date';
import { formatResourceList, parseResourceList, type ResourceListItem } from './resource-list';

/** Calendars as a table holds them: each `id` and `baseId` is a calendar's name. */
export interface FileCalendars {
  calendars: Calendar[];
  /** By the resource's ID in a workbook, and by its name in CSV. */
  rulesByResource: Map<string, CalendarRules>;
}

export const WEEKDAY_LABELS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const CALENDAR_MARK = 'Calendar';
const RESOURCE_MARK = 'Resource';
const BASE_MARK = 'Base';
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

function listRuleItems({ baseId, week, exceptions }: CalendarRules): ResourceListItem[] {
  return [
    ...(baseId === null ? [] : [{ name: baseId, amount: BASE_MARK }]),
    ...WEEKDAYS_FROM_MONDAY.flatMap((weekday) => {
      const intervals = week[weekday];
      return intervals === null ? [] : { name: WEEKDAY_LABELS[weekday], amount: formatIntervals(intervals) };
    }),
    ...exceptions.map(({ name, start, finish, intervals }) => ({
      name: `${start === finish ? start : `${start}..${finish}`} ${name}`.trim(),
      amount: formatIntervals(intervals),
    })),
  ];
}

/**
 * Writes every calendar in one cell, each as its name and then its rules:
 * `Standard[Calendar]; Monday[08:00-17:00]; …; Ann[Resource]; 2027-08-02..2027-08-06 Leave[Off]`.
 */
export function formatWorkingTime({ calendars, rulesByResource }: FileCalendars): string {
  return formatResourceList([
    ...calendars.flatMap((calendar) => [{ name: calendar.name, amount: CALENDAR_MARK }, ...listRuleItems(calendar)]),
    ...[...rulesByResource].flatMap(([name, rules]) => [{ name, amount: RESOURCE_MARK }, ...listRuleItems(rules)]),
  ]);
}

/** Adds a base, a weekday or an exception to `rules`. Returns false when `item` is none of them. */
function addRule(rules: CalendarRules, { name, amount = '' }: ResourceListItem): boolean {
  if (amount === BASE_MARK) {
    rules.baseId = name;
    return true;
  }
  const intervals = parseIntervals(amount);
  const weekday = parseWeekdayName(name);
  const [, start, finish = start, exceptionName = ''] = EXCEPTION.exec(name) ?? [];
  if (intervals === null || (weekday ?? start) === undefined) return false;
  if (weekday === undefined) rules.exceptions.push({ name: exceptionName, start, finish, intervals });
  else rules.week[weekday] = intervals;
  return true;
}

/** Reverses `formatWorkingTime`. Returns null for other text. */
export function parseWorkingTime(text: string): FileCalendars | null {
  const file: FileCalendars = { calendars: [], rulesByResource: new Map() };
  let rules: CalendarRules | undefined;
  for (const item of parseResourceList(text, { splitsAtCommas: false, splitsAtConjunctions: false })) {
    if (item.amount === CALENDAR_MARK) {
      const calendar = { ...createDerivedRules(), id: item.name, name: item.name };
      file.calendars.push(calendar);
      rules = calendar;
    } else if (item.amount === RESOURCE_MARK) {
      rules = createDerivedRules();
      file.rulesByResource.set(item.name, rules);
    } else if (rules === undefined || !addRule(rules, item)) {
      return null;
    }
  }
  return file;
}
