import type { EpochDay } from '../../calendar/epoch-day';
import { getWeekdayHours } from '../../calendar/working-time';
import type { Calendar } from '../../model/types';
import {
  countWorkedMinutes,
  createDayIntervals,
  normalizeIntervals,
  type ClockInterval,
} from '../shared/clock/clock-calendar';
import { getClockDay } from '../shared/clock/clock-time';
import { createFileClock, type FileClock } from '../shared/clock/file-clock';
import type { ReaderWarnings } from '../shared/reader-warnings';
import type { XmlFields } from '../shared/xml/build-xml';
import { WEEKDAY_ATTRIBUTES } from '../shared/xml/nested-tasks';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { parsePlannerTime } from './planner-time';

export const PROJECT_CALENDAR_ID = 1;

// The IDs of the built-in day types. A file's own types follow them.
const WORKING = 0;
const NON_WORKING = 1;
const INHERITED = 2;
const DEFAULT_HOURS = 8;

/** Returns the calendar `id` preceded by the calendars that it derives from, or an empty list. */
function findLineage(parent: XmlElement | undefined, id: number | undefined): XmlElement[] {
  for (const calendar of getChildren(parent, 'calendar')) {
    if (getNumber(calendar, '@id') === id) return [calendar];
    const lineage = findLineage(calendar, id);
    if (lineage.length > 0) return [calendar, ...lineage];
  }
  return [];
}

function readIntervals(dayType: XmlElement): ClockInterval[] {
  const convertToMinutes = (digits: number) => Math.floor(digits / 100) * 60 + Math.floor(digits % 100);
  const intervals = getChildren(dayType, 'interval').flatMap((interval) => {
    const start = getNumber(interval, '@start');
    const end = getNumber(interval, '@end');
    if (start === undefined || end === undefined || (start === end && start > 0)) return [];
    return { start: convertToMinutes(start), end: convertToMinutes(end) };
  });
  return normalizeIntervals(intervals);
}

export function readPlannerCalendar(root: XmlElement, warnings: ReaderWarnings): FileClock {
  const calendars = getChild(root, 'calendars');
  const calendarId = getNumber(root, '@calendar') ?? getNumber(getChild(calendars, 'calendar'), '@id');
  const intervalsByType = new Map<number | undefined, ClockInterval[]>([[WORKING, createDayIntervals(DEFAULT_HOURS)]]);
  const weekdayTypes = [NON_WORKING, WORKING, WORKING, WORKING, WORKING, WORKING, NON_WORKING];
  const typesByDay = new Map<EpochDay, number>();

  for (const calendar of findLineage(calendars, calendarId)) {
    for (const dayType of getChildren(getChild(calendar, 'overridden-day-types'), 'overridden-day-type')) {
      intervalsByType.set(getNumber(dayType, '@id'), readIntervals(dayType));
    }
    WEEKDAY_ATTRIBUTES.forEach((attribute, weekday) => {
      const type = getNumber(getChild(calendar, 'default-week'), attribute) ?? INHERITED;
      if (type !== INHERITED) weekdayTypes[weekday] = type;
    });
    for (const day of getChildren(getChild(calendar, 'days'), 'day')) {
      const time = parsePlannerTime(getText(day, '@date'));
      const type = getNumber(day, '@id') ?? INHERITED;
      if (time !== undefined && type !== INHERITED) typesByDay.set(getClockDay(time), type);
    }
  }

  const getIntervals = (type: number) => intervalsByType.get(type) ?? [];
  const clockCalendar = {
    weekdayIntervals: weekdayTypes.map(getIntervals),
    dateIntervals: new Map([...typesByDay].map(([day, type]) => [day, getIntervals(type)])),
  };
  // Planner shows durations in days of the built-in working type.
  return createFileClock(clockCalendar, countWorkedMinutes(getIntervals(WORKING)) / 60 || DEFAULT_HOURS, warnings);
}

function formatMinuteOfDay(minutes: number): string {
  return String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
}

function buildOverriddenDayType(hours: number, id: number): XmlFields {
  const intervals = createDayIntervals(hours);
  return {
    '@id': id,
    interval: intervals.map(({ start, end }) => ({
      '@start': formatMinuteOfDay(start),
      '@end': formatMinuteOfDay(end),
    })),
  };
}

/** Returns the `calendars` element, with one day type for each length of day. */
export function buildPlannerCalendars(calendar: Calendar): XmlFields {
  const typesByHours = new Map([[calendar.hoursPerDay, WORKING]]);
  function getDayType(hours: number): number {
    if (hours === 0) return NON_WORKING;
    if (!typesByHours.has(hours)) typesByHours.set(hours, INHERITED + typesByHours.size);
    return typesByHours.get(hours)!;
  }

  const week = WEEKDAY_ATTRIBUTES.map((attribute, weekday) => [
    attribute,
    getDayType(getWeekdayHours(calendar, weekday)),
  ]);
  const hoursByDate = new Map(calendar.holidays.map((date) => [date, 0]));
  for (const { date, hours } of calendar.exceptions) hoursByDate.set(date, hours);
  const days = [...hoursByDate].map(([date, hours]) => ({
    '@date': date.replace(/-/g, ''),
    '@type': 'day-type',
    '@id': getDayType(hours),
  }));
  const dayTypeNames: [number, string][] = [
    [WORKING, 'Working'],
    [NON_WORKING, 'Nonworking'],
    [INHERITED, 'Use base'],
    ...[...typesByHours].slice(1).map(([hours, id]): [number, string] => [id, `${hours} hours`]),
  ];

  return {
    'day-types': { 'day-type': dayTypeNames.map(([id, name]) => ({ '@id': id, '@name': name, '@description': name })) },
    calendar: {
      '@id': PROJECT_CALENDAR_ID,
      '@name': 'Default',
      'default-week': Object.fromEntries(week),
      'overridden-day-types': {
        'overridden-day-type': [...typesByHours].map(([hours, id]) => buildOverriddenDayType(hours, id)),
      },
      days: { day: days },
    },
  };
}
