import { toEpochDay, toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import { getCalendarTime } from '../../calendar/project-calendars';
import { sortLongestFirst } from '../../calendar/work-pattern';
import { mapJobs, type Job } from '../../jobs/job';
import { listInheritedCalendars } from '../../model/calendars';
import type { CalendarException, CalendarRules, TimeInterval } from '../../model/types';
import type { XmlFields } from '../shared/xml/build-xml';
import { encodeElement, encodeRecords, type XmlChunks } from '../shared/xml/encode-xml';
import { formatFlag, formatTimeOfDay } from './mspdi-values';
import type { WriteContext } from './write-context';

const DAILY_EXCEPTION_TYPE = 1;
const NO_BASE_UID = -1;

interface CalendarRow {
  uid: number;
  name: string;
  baseUid: number;
  week: readonly (readonly TimeInterval[] | null)[];
  /** The rules whose exceptions it lists, each overriding those before it. */
  layers: CalendarRules[];
}

function getWorkingTimeFields(intervals: readonly TimeInterval[]): XmlFields {
  const workingTimes = intervals.map(({ start, end }) => ({
    FromTime: formatTimeOfDay(start),
    ToTime: formatTimeOfDay(end),
  }));
  return {
    DayWorking: formatFlag(intervals.length > 0),
    WorkingTimes: intervals.length > 0 ? { WorkingTime: workingTimes } : undefined,
  };
}

/** Returns the exceptions of `layers` in date order, split so that none overlaps another, which Project requires. */
function listDisjointExceptions(layers: CalendarRules[]): CalendarException[] {
  const exceptionByDay = new Map<EpochDay, CalendarException>();
  for (const exception of layers.flatMap(({ exceptions }) => sortLongestFirst(exceptions))) {
    const finishDay = toEpochDay(exception.finish);
    for (let day = toEpochDay(exception.start); day <= finishDay; day++) exceptionByDay.set(day, exception);
  }
  const ranges: CalendarException[] = [];
  let startDay = 0;
  for (const day of [...exceptionByDay.keys()].sort((first, second) => first - second)) {
    const exception = exceptionByDay.get(day)!;
    if (exceptionByDay.get(day - 1) !== exception) startDay = day;
    if (exceptionByDay.get(day + 1) === exception) continue;
    ranges.push({ ...exception, start: toIsoDate(startDay), finish: toIsoDate(day) });
  }
  return ranges;
}

function getExceptionFields({ name, start, finish, intervals }: CalendarException): XmlFields {
  return {
    EnteredByOccurrences: 0,
    TimePeriod: { FromDate: `${start}T00:00:00`, ToDate: `${finish}T23:59:00` },
    Occurrences: toEpochDay(finish) - toEpochDay(start) + 1,
    Name: name || undefined,
    Type: DAILY_EXCEPTION_TYPE,
    ...getWorkingTimeFields(intervals),
  };
}

function* encodeCalendar({ uid, name, baseUid, week, layers }: CalendarRow): Job<XmlChunks> {
  const weekDays = week.flatMap((intervals, weekday) =>
    intervals === null ? [] : [{ DayType: weekday + 1, ...getWorkingTimeFields(intervals) }],
  );
  const fields = {
    UID: uid,
    Name: name,
    IsBaseCalendar: formatFlag(baseUid === NO_BASE_UID),
    BaseCalendarUID: baseUid,
    WeekDays: weekDays.length > 0 ? { WeekDay: weekDays } : undefined,
  };
  const exceptions = yield* encodeRecords('Exception', listDisjointExceptions(layers), getExceptionFields);
  return encodeElement('Calendar', fields, exceptions.length > 0 ? encodeElement('Exceptions', {}, exceptions) : []);
}

/** Project derives only the calendars of resources, so any other calendar is written with all that it inherits. */
function listCalendarRows({ project, calendarUids, resourceCalendarUids }: WriteContext): CalendarRow[] {
  const baseRows = project.calendars.map((calendar) => ({
    uid: calendarUids.get(calendar.id)!,
    name: calendar.name,
    baseUid: NO_BASE_UID,
    week: getCalendarTime(project, calendar.id).pattern.week,
    layers: listInheritedCalendars(project.calendars, calendar)!.reverse(),
  }));
  const resourceRows = project.resources.flatMap(({ id, name, calendar }) => {
    if (calendar === null) return [];
    const baseUid = calendarUids.get(calendar.baseId ?? project.calendarId)!;
    return [{ uid: resourceCalendarUids.get(id)!, name, baseUid, week: calendar.week, layers: [calendar] }];
  });
  return [...baseRows, ...resourceRows];
}

export function* encodeCalendars(context: WriteContext): Job<XmlChunks> {
  const chunkLists = yield* mapJobs(listCalendarRows(context), (row) => encodeCalendar(row));
  return chunkLists.flat();
}
