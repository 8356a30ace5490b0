import { getCalendarTime } from '../../calendar/project-calendars';
import type { WorkPattern } from '../../calendar/work-pattern';
import { memoizeByReference } from '../../memoize';
import { countIntervalMinutes, createDerivedRules } from '../../model/calendars';
import type { Calendar, CalendarRules, Project, TimeInterval } from '../../model/types';
import { getOwnDates, listDayRuns } from '../shared/day-runs';
import { assignDistinctNames } from '../shared/file-ids';
import { formatDate, formatText, formatTimeOfDay, type MpxRow } from './format-mpx-values';
import { DAY_FLAG, MAX_INTERVAL_COUNT, RECORD } from './mpx-fields';

type DayIntervals = readonly TimeInterval[];

/** Returns a distinct name for each calendar, by ID, because records refer to a calendar by its name. */
export const getCalendarNames = memoizeByReference((calendars: readonly Calendar[]): Map<string, string> =>
  assignDistinctNames(calendars.map(({ id, name }) => ({ id, name: formatText(name) }))),
);

function getDayFlag(intervals: DayIntervals | null): string {
  if (intervals === null) return DAY_FLAG.inherited;
  return intervals.length > 0 ? DAY_FLAG.working : DAY_FLAG.nonWorking;
}

/** The last period that fits in a record takes the hours of those after it. */
function formatIntervals(intervals: DayIntervals): string[] {
  return intervals.slice(0, MAX_INTERVAL_COUNT).flatMap(({ start, end }, index) => {
    const addedMinutes = index === MAX_INTERVAL_COUNT - 1 ? countIntervalMinutes(intervals.slice(index + 1)) : 0;
    return [formatTimeOfDay(start), formatTimeOfDay(end + addedMinutes)];
  });
}

function buildRows(
  [calendarNumber, hoursNumber, exceptionNumber]: number[],
  name: string | undefined,
  week: readonly (DayIntervals | null)[],
  dates: WorkPattern['dates'],
): MpxRow[] {
  return [
    [calendarNumber, name, ...week.map(getDayFlag)],
    ...week.flatMap((intervals, weekday) =>
      intervals === null ? [] : [[hoursNumber, weekday + 1, ...formatIntervals(intervals)]],
    ),
    ...listDayRuns(dates).map(({ start, finish, intervals }) => [
      exceptionNumber,
      formatDate(start),
      formatDate(finish),
      getDayFlag(intervals),
      ...formatIntervals(intervals),
    ]),
  ];
}

/** MPX calendars have no base, so each is written with what it inherits. */
export function buildCalendarRows(project: Project): MpxRow[] {
  return [...getCalendarNames(project.calendars)].flatMap(([id, name]) => {
    const { week, dates } = getCalendarTime(project, id).pattern;
    return buildRows([RECORD.calendar, RECORD.calendarHours, RECORD.calendarException], name, week, dates);
  });
}

/** A resource with no calendar names the project's, or other programs would give it their standard one. */
export function buildResourceCalendarRows(project: Project, calendar: CalendarRules | null): MpxRow[] {
  const rules = calendar ?? createDerivedRules();
  const baseName = getCalendarNames(project.calendars).get(rules.baseId ?? project.calendarId);
  const numbers = [RECORD.resourceCalendar, RECORD.resourceHours, RECORD.resourceException];
  return buildRows(numbers, baseName, rules.week, getOwnDates(rules));
}
