import type { EpochDay } from '../../calendar/epoch-day';
import type { Job } from '../../jobs/job';
import { MINUTES_PER_DAY, type ClockCalendar, type ClockInterval } from '../shared/clock/clock-calendar';
import { buildRecords, type XmlFields } from '../shared/xml/build-xml';
import { formatDateTime, formatFlag, formatTimeOfDay } from './mspdi-values';
import { PROJECT_CALENDAR_UID } from './write-context';

const DAILY_EXCEPTION_TYPE = 1;

function getWorkingTimeFields(intervals: ClockInterval[]): XmlFields {
  const workingTimes = intervals.map(({ start, end }) => ({
    FromTime: formatTimeOfDay(start),
    ToTime: formatTimeOfDay(end),
  }));
  return {
    DayWorking: formatFlag(intervals.length > 0),
    WorkingTimes: intervals.length > 0 ? { WorkingTime: workingTimes } : undefined,
  };
}

function getExceptionFields([day, intervals]: [EpochDay, ClockInterval[]]): XmlFields {
  return {
    EnteredByOccurrences: 0,
    TimePeriod: {
      FromDate: formatDateTime(day * MINUTES_PER_DAY),
      ToDate: formatDateTime((day + 1) * MINUTES_PER_DAY - 1),
    },
    Occurrences: 1,
    Name: intervals.length > 0 ? 'Working day' : 'Holiday',
    Type: DAILY_EXCEPTION_TYPE,
    ...getWorkingTimeFields(intervals),
  };
}

/** The value of `Exceptions` is markup. */
export function* buildCalendarFields({ weekdayIntervals, dateIntervals }: ClockCalendar): Job<XmlFields> {
  const dates = [...dateIntervals].sort(([firstDay], [secondDay]) => firstDay - secondDay);
  const weekDays = weekdayIntervals.map((intervals, weekday) => ({
    DayType: weekday + 1,
    ...getWorkingTimeFields(intervals),
  }));
  return {
    UID: PROJECT_CALENDAR_UID,
    Name: 'Standard',
    IsBaseCalendar: 1,
    BaseCalendarUID: -1,
    WeekDays: { WeekDay: weekDays },
    Exceptions: (yield* buildRecords('Exception', dates, getExceptionFields)) || undefined,
  };
}
