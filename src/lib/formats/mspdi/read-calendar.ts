import { getWeekday, type EpochDay } from '../../calendar/epoch-day';
import type { Job } from '../../jobs/job';
import { createCalendar } from '../../model/records';
import {
  countWorkedMinutes,
  createDayIntervals,
  normalizeIntervals,
  toClockCalendar,
  type ClockCalendar,
  type ClockInterval,
} from '../shared/clock/clock-calendar';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { parseTimeOfDay } from './mspdi-values';
import { listOccurrenceDays, listPeriodDays } from './recurrence';

export type CalendarElements = Map<number | undefined, XmlElement>;

const EXCEPTION_DAY_TYPE = 0;
/** Project itself derives a calendar only once. */
const MAX_INHERITANCE_DEPTH = 10;
/** Bounds the work for a calendar of very many long exceptions: about 50 that run from 1984 to 2149. */
const MAX_PERIOD_DAY_COUNT = 3_000_000;

/** Returns undefined when `element` leaves the day as it is inherited. */
function readIntervals(element: XmlElement, defaultIntervals: ClockInterval[]): ClockInterval[] | undefined {
  const isWorking = getBoolean(element, 'DayWorking');
  if (isWorking === false) return [];
  const intervals = getChildren(getChild(element, 'WorkingTimes'), 'WorkingTime').flatMap((workingTime) => {
    const start = parseTimeOfDay(getText(workingTime, 'FromTime'));
    const end = parseTimeOfDay(getText(workingTime, 'ToTime'));
    return start === undefined || end === undefined ? [] : [{ start, end }];
  });
  if (intervals.length > 0) return normalizeIntervals(intervals);
  return isWorking ? defaultIntervals : undefined;
}

function listWeekDays(element: XmlElement): XmlElement[] {
  return getChildren(getChild(element, 'WeekDays') ?? element, 'WeekDay');
}

function listExceptions(calendar: XmlElement): XmlElement[] {
  const exceptions = getChildren(getChild(calendar, 'Exceptions'), 'Exception');
  // The older form repeats the newer one where a file has both.
  if (exceptions.length > 0) return exceptions;
  return listWeekDays(calendar).filter((weekDay) => getNumber(weekDay, 'DayType') === EXCEPTION_DAY_TYPE);
}

function listWorkWeeks(calendar: XmlElement): XmlElement[] {
  return getChildren(getChild(calendar, 'WorkWeeks'), 'WorkWeek');
}

/** Returns the intervals of each weekday that a calendar or work week defines; 0 is Sunday. */
function readWeek(element: XmlElement, defaultIntervals: ClockInterval[]): (ClockInterval[] | undefined)[] {
  const week: (ClockInterval[] | undefined)[] = [];
  for (const weekDay of listWeekDays(element)) {
    const dayType = getNumber(weekDay, 'DayType') ?? EXCEPTION_DAY_TYPE;
    if (dayType >= 1 && dayType <= 7) week[dayType - 1] = readIntervals(weekDay, defaultIntervals);
  }
  return week;
}

/** Returns the calendar `uid` and those that it derives from, the base first. */
function listInheritedCalendars(calendars: CalendarElements, uid: number | undefined): XmlElement[] {
  const chain: XmlElement[] = [];
  let calendar = calendars.get(uid);
  while (calendar !== undefined && chain.length < MAX_INHERITANCE_DEPTH && !chain.includes(calendar)) {
    chain.push(calendar);
    const baseUid = getBoolean(calendar, 'IsBaseCalendar') ? undefined : getNumber(calendar, 'BaseCalendarUID');
    calendar = baseUid === undefined ? undefined : calendars.get(baseUid);
  }
  return chain.reverse();
}

/** Returns the calendar that defines the working time of `uid`: itself, or the base to which it adds nothing. */
export function findDefiningCalendar(calendars: CalendarElements, uid: number | undefined): XmlElement | undefined {
  return listInheritedCalendars(calendars, uid)
    .filter(
      (calendar, index) =>
        index === 0 || [listWeekDays, listExceptions, listWorkWeeks].some((list) => list(calendar).length > 0),
    )
    .pop();
}

/** Resolves the calendar `uid` with its bases, work weeks and exceptions. What it omits is Project's standard week. */
export function* readClockCalendar(
  calendars: CalendarElements,
  uid: number | undefined,
  hoursPerDay: number,
): Job<ClockCalendar> {
  const chain = listInheritedCalendars(calendars, uid);
  const defaultIntervals = createDayIntervals(hoursPerDay);
  const { weekdayIntervals, dateIntervals } = toClockCalendar(createCalendar({ hoursPerDay }));
  let periodDayCount = 0;

  function readPeriodDays(element: XmlElement): EpochDay[] {
    const days = listPeriodDays(element);
    periodDayCount += days.length;
    if (periodDayCount > MAX_PERIOD_DAY_COUNT) throw new UnreadableFileError('Its calendar has too many exceptions.');
    return days;
  }

  function overrideDays(days: EpochDay[], intervals: ClockInterval[]): void {
    const minutes = countWorkedMinutes(intervals);
    // A range would otherwise list every ordinary day that it spans.
    const isOrdinary = weekdayIntervals.map((weekday) => days.length > 1 && countWorkedMinutes(weekday) === minutes);
    for (const day of days) {
      if (isOrdinary[getWeekday(day)]) dateIntervals.delete(day);
      else dateIntervals.set(day, intervals);
    }
  }

  for (const calendar of chain) {
    readWeek(calendar, defaultIntervals).forEach((intervals, weekday) => {
      weekdayIntervals[weekday] = intervals ?? weekdayIntervals[weekday];
    });
  }
  for (const workWeek of chain.flatMap(listWorkWeeks)) {
    const days = readPeriodDays(workWeek);
    readWeek(workWeek, defaultIntervals).forEach((intervals, weekday) => {
      const weekdayDays = days.filter((day) => getWeekday(day) === weekday);
      if (intervals !== undefined) overrideDays(weekdayDays, intervals);
    });
    yield 0;
  }
  for (const calendar of chain) {
    const exceptions: { days: EpochDay[]; intervals: ClockInterval[] }[] = [];
    for (const exception of listExceptions(calendar)) {
      const days = listOccurrenceDays(exception, readPeriodDays(exception));
      exceptions.push({ days, intervals: readIntervals(exception, defaultIntervals) ?? [] });
      yield 0;
    }
    // Where exceptions overlap, the more specific one wins.
    exceptions.sort((first, second) => second.days.length - first.days.length);
    for (const { days, intervals } of exceptions) overrideDays(days, intervals);
  }
  return { weekdayIntervals, dateIntervals };
}
