import { getWeekday, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { mapInBatches, type Job } from '../../../jobs/job';
import { createDerivedRules, createDayIntervals, createRulesFromDayLengths, WEEKDAYS } from '../../../model/calendars';
import type { Calendar, CalendarException, CalendarRules, TimeInterval } from '../../../model/types';
import { getIntervalsKey } from '../day-runs';
import { UnreadableFileError } from '../unreadable-file-error';
import type { CalendarRecord, PeriodRecord, ProjectRecords, WeekRecord } from './records';
import { listOccurrenceDays, listPeriodDays } from './recurrence';

export interface DraftCalendars {
  /** The calendars that belong to no single resource. Each `id` is a UID. */
  calendars: Calendar[];
  calendarId: string | undefined;
  /** Returns the `id` of the calendar `uid`, or undefined when the file has none. */
  findCalendarId(uid: number | undefined): string | undefined;
  findResourceRules(uid: number | undefined): CalendarRules | undefined;
}

interface CalendarContext {
  recordByUid: Map<number | undefined, CalendarRecord>;
  defaultIntervals: TimeInterval[];
  standardWeek: CalendarRules['week'];
  readPeriodDays(period: PeriodRecord): EpochDay[];
}

/** Bounds the work for calendars of very many long exceptions: about 50 that run from 1984 to 2149. */
const MAX_PERIOD_DAY_COUNT = 3_000_000;

function getWeek({ week }: WeekRecord, { defaultIntervals }: CalendarContext): CalendarRules['week'] {
  return WEEKDAYS.map((weekday) => (week[weekday] === 'default' ? defaultIntervals : (week[weekday] ?? null)));
}

function findBase(record: CalendarRecord, { recordByUid }: CalendarContext): CalendarRecord | undefined {
  return record.baseUid === record.uid ? undefined : recordByUid.get(record.baseUid);
}

/** Returns one exception for each run of consecutive `days`, which are ascending. */
function buildRanges(name: string | undefined, days: EpochDay[], intervals: TimeInterval[]): CalendarException[] {
  const ranges: CalendarException[] = [];
  let start = '';
  days.forEach((day, index) => {
    if (days[index - 1] !== day - 1) start = toIsoDate(day);
    if (days[index + 1] !== day + 1) ranges.push({ name: name ?? '', start, finish: toIsoDate(day), intervals });
  });
  return ranges;
}

function isUnbroken(days: EpochDay[]): boolean {
  return days[days.length - 1] - days[0] === days.length - 1;
}

function listExceptionDays(record: CalendarRecord, context: CalendarContext): EpochDay[][] {
  return record.exceptions.map((exception) =>
    listOccurrenceDays(exception.recurrence ?? {}, context.readPeriodDays(exception)),
  );
}

/** A recurring exception becomes its occurrences, apart from those that a plain range overrides. */
function buildExceptions(
  record: CalendarRecord,
  dayLists: EpochDay[][],
  context: CalendarContext,
): CalendarException[] {
  const rangeDays = new Set(dayLists.every(isUnbroken) ? [] : dayLists.filter(isUnbroken).flat());
  return record.exceptions.flatMap(({ name, intervals }, index) => {
    const days = isUnbroken(dayLists[index]) ? dayLists[index] : dayLists[index].filter((day) => !rangeDays.has(day));
    return buildRanges(name, days, intervals === 'default' ? context.defaultIntervals : intervals);
  });
}

/** A work week becomes exceptions on the days in which it differs from `ownWeek` and that have no exception. */
function buildWorkWeeks(
  record: CalendarRecord,
  ownWeek: CalendarRules['week'],
  exceptionDays: Set<EpochDay>,
  context: CalendarContext,
): CalendarException[] {
  return record.workWeeks.flatMap((workWeek) => {
    const week = getWeek(workWeek, context);
    const ownKeys = ownWeek.map((intervals) => intervals && getIntervalsKey(intervals));
    const timeKeys = week
      .map((intervals) => intervals && getIntervalsKey(intervals))
      .map((timeKey, weekday) => (timeKey === ownKeys[weekday] ? null : timeKey));
    const days = context.readPeriodDays(workWeek).filter((day) => !exceptionDays.has(day));
    return timeKeys.flatMap((timeKey, weekday) => {
      if (timeKey === null || timeKeys.indexOf(timeKey) < weekday) return [];
      const sameTimeDays = days.filter((day) => timeKeys[getWeekday(day)] === timeKey);
      return buildRanges(workWeek.name, sameTimeDays, week[weekday]!);
    });
  });
}

function buildRules(record: CalendarRecord, context: CalendarContext): CalendarRules {
  const base = findBase(record, context);
  const week = getWeek(record, context).map(
    (intervals, weekday) => intervals ?? (base === undefined ? context.standardWeek[weekday] : null),
  );
  const dayLists = listExceptionDays(record, context);
  let exceptions = buildExceptions(record, dayLists, context);
  if (record.workWeeks.length > 0) {
    const baseDayLists = base === undefined ? [] : listExceptionDays(base, context);
    const exceptionDays = new Set([...dayLists, ...baseDayLists].flat());
    exceptions = exceptions.concat(buildWorkWeeks(record, week, exceptionDays, context));
  }
  return { baseId: base === undefined ? null : String(base.uid), week, exceptions, externalId: String(record.uid) };
}

function createContext({ calendars }: ProjectRecords, hoursPerDay: number): CalendarContext {
  let periodDayCount = 0;
  return {
    recordByUid: new Map(calendars.map((record) => [record.uid, record])),
    defaultIntervals: createDayIntervals(hoursPerDay),
    standardWeek: createRulesFromDayLengths({ hoursPerDay }).week,
    readPeriodDays(period) {
      const days = listPeriodDays(period);
      periodDayCount += days.length;
      if (periodDayCount > MAX_PERIOD_DAY_COUNT) throw new UnreadableFileError('Its calendar has too many exceptions.');
      return days;
    },
  };
}

/** Project gives each resource a derived calendar. One that anything else uses is a calendar of the project. */
function listSharedUids(
  records: ProjectRecords,
  projectUid: number | undefined,
  context: CalendarContext,
): Set<number> {
  const usedUids = new Set([
    projectUid,
    ...records.tasks.map(({ calendarUid }) => calendarUid),
    ...records.calendars.map(({ baseUid }) => baseUid),
  ]);
  const sharedRecords = records.calendars.filter(
    (record) => findBase(record, context) === undefined || usedUids.has(record.uid),
  );
  return new Set(sharedRecords.map(({ uid }) => uid));
}

export function* buildCalendars(records: ProjectRecords, hoursPerDay: number): Job<DraftCalendars> {
  const context = createContext(records, hoursPerDay);
  const projectUid = (context.recordByUid.get(records.calendarUid) ?? records.calendars[0])?.uid;
  const calendarId = projectUid === undefined ? undefined : String(projectUid);
  const sharedUids = listSharedUids(records, projectUid, context);
  const rulesByUid = new Map<number | undefined, CalendarRules>(
    yield* mapInBatches(records.calendars, (record) => [record.uid, buildRules(record, context)] as const),
  );
  const calendars = [...sharedUids].map((uid) => ({
    id: String(uid),
    name: context.recordByUid.get(uid)!.name ?? '',
    ...rulesByUid.get(uid)!,
  }));
  if (calendars.length === 0)
    calendars.push({ id: '', name: 'Standard', ...createRulesFromDayLengths({ hoursPerDay }) });

  const findCalendarId = (uid: number | undefined): string | undefined =>
    uid !== undefined && sharedUids.has(uid) ? String(uid) : undefined;
  return {
    calendars,
    calendarId,
    findCalendarId,
    findResourceRules(uid) {
      const sharedId = findCalendarId(uid);
      const rules = sharedId === undefined ? rulesByUid.get(uid) : createDerivedRules({ baseId: sharedId });
      return rules !== undefined && rules.baseId === calendarId ? { ...rules, baseId: null } : rules;
    },
  };
}
