import type { TimeInterval } from '../../model/types';
import type { CalendarRecord, ExceptionRecord, PeriodRecord, WeekRecord } from '../shared/microsoft-project/records';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { parseTimeOfDay } from './mspdi-values';

const EXCEPTION_DAY_TYPE = 0;

/** Returns undefined when `element` leaves the day as it is inherited. */
function readIntervals(element: XmlElement): TimeInterval[] | 'default' | undefined {
  const isWorking = getBoolean(element, 'DayWorking');
  if (isWorking === false) return [];
  const intervals = getChildren(getChild(element, 'WorkingTimes'), 'WorkingTime').flatMap((workingTime) => {
    const start = parseTimeOfDay(getText(workingTime, 'FromTime'));
    const end = parseTimeOfDay(getText(workingTime, 'ToTime'));
    return start === undefined || end === undefined ? [] : [{ start, end }];
  });
  if (intervals.length > 0) return intervals;
  return isWorking ? 'default' : undefined;
}

function listWeekDays(element: XmlElement): XmlElement[] {
  return getChildren(getChild(element, 'WeekDays') ?? element, 'WeekDay');
}

function readWeek(element: XmlElement): WeekRecord['week'] {
  const week: WeekRecord['week'] = [];
  for (const weekDay of listWeekDays(element)) {
    const dayType = getNumber(weekDay, 'DayType') ?? EXCEPTION_DAY_TYPE;
    if (dayType >= 1 && dayType <= 7) week[dayType - 1] = readIntervals(weekDay);
  }
  return week;
}

function readPeriod(element: XmlElement): PeriodRecord {
  const timePeriod = getChild(element, 'TimePeriod');
  const readDay = (name: string): string | undefined => getText(timePeriod, name)?.trim().slice(0, 10);
  return { name: getText(element, 'Name'), fromDate: readDay('FromDate'), toDate: readDay('ToDate') };
}

function readException(element: XmlElement): ExceptionRecord {
  return {
    ...readPeriod(element),
    intervals: readIntervals(element) ?? [],
    recurrence: {
      type: getNumber(element, 'Type'),
      period: getNumber(element, 'Period'),
      weekdayBits: getNumber(element, 'DaysOfWeek'),
      month: getNumber(element, 'Month'),
      monthDay: getNumber(element, 'MonthDay'),
      monthItem: getNumber(element, 'MonthItem'),
      monthPosition: getNumber(element, 'MonthPosition'),
    },
  };
}

function listExceptions(calendar: XmlElement): XmlElement[] {
  const exceptions = getChildren(getChild(calendar, 'Exceptions'), 'Exception');
  // The older form repeats the newer one where a file has both.
  if (exceptions.length > 0) return exceptions;
  return listWeekDays(calendar).filter((weekDay) => getNumber(weekDay, 'DayType') === EXCEPTION_DAY_TYPE);
}

export function readCalendar(element: XmlElement): CalendarRecord {
  const workWeeks = getChildren(getChild(element, 'WorkWeeks'), 'WorkWeek');
  return {
    uid: getNumber(element, 'UID') ?? 0,
    name: getText(element, 'Name'),
    baseUid: getBoolean(element, 'IsBaseCalendar') ? undefined : getNumber(element, 'BaseCalendarUID'),
    week: readWeek(element),
    exceptions: listExceptions(element).map(readException),
    workWeeks: workWeeks.map((workWeek) => ({ ...readPeriod(workWeek), week: readWeek(workWeek) })),
  };
}
