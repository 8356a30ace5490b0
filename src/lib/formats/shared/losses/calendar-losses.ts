import { getCalendarTime } from '../../../calendar/project-calendars';
import {
  countIntervalMinutes,
  createDayIntervals,
  listInheritedCalendars,
  getCalendar,
} from '../../../model/calendars';
import type { CalendarException, CalendarRules, Project, TimeInterval } from '../../../model/types';
import { formatCount } from '../../../text/quantities';
import { getIntervalsKey } from '../day-runs';
import { describeOmission, describePartOmission, describeSetting, type FeatureLoss } from './describe-loss';

type DayIntervals = readonly TimeInterval[];

function listWorkingWeekdays(project: Project): DayIntervals[] {
  return getCalendarTime(project).pattern.week.filter((intervals) => intervals.length > 0);
}

function isFullDay({ hoursPerDay }: Project, intervals: DayIntervals): boolean {
  return countIntervalMinutes(intervals) === Math.round(hoursPerDay * 60);
}

function hasCustomTimes(intervals: DayIntervals): boolean {
  return getIntervalsKey(intervals) !== getIntervalsKey(createDayIntervals(countIntervalMinutes(intervals) / 60));
}

/** Names the affected exceptions of the project's calendar, with those that it inherits. */
function findExceptions(
  isAffected: (exception: CalendarException, project: Project) => boolean,
): FeatureLoss['findSubjects'] {
  return (project) =>
    listInheritedCalendars(project.calendars, getCalendar(project, project.calendarId))!
      .flatMap(({ exceptions }) => exceptions)
      .filter((exception) => isAffected(exception, project))
      .map(({ name, start, finish }) => name || (start === finish ? start : `${start} to ${finish}`));
}

export function listExceptionNames(calendars: (CalendarRules | null)[]): string[] {
  return calendars.flatMap((rules) => rules?.exceptions.map(({ name }) => name) ?? []).filter((name) => name !== '');
}

/** The checks of the fields of `Calendar`. Those of the week, the hours and the dates concern the project's calendar. */
export const CALENDAR_LOSSES = {
  'other-calendars': describeOmission('calendar', 'Only the project calendar is kept', ({ calendars, calendarId }) =>
    calendars.filter(({ id }) => id !== calendarId).map(({ name }) => name),
  ),
  'calendar-bases': {
    getMessage: (count) => `Makes ${formatCount(count, 'calendar')} independent`,
    detail: 'Each keeps its working time, but no longer follows the calendar that it was based on',
    findSubjects: ({ calendars }) => calendars.filter(({ baseId }) => baseId !== null).map(({ name }) => name),
  },
  'working-days': describeSetting(
    'Leaves out the working week',
    'Durations can be counted on other days when the file is opened',
    (project) => getCalendarTime(project).pattern.week.some((day, weekday) => day.length > 0 === (weekday % 6 === 0)),
  ),
  'hours-per-day': describeSetting(
    'Leaves out the length of the working day',
    'Work and cost can be counted at 8 hours a day',
    ({ hoursPerDay }) => hoursPerDay !== 8,
  ),
  'weekday-hours': describeSetting(
    'Leaves out the hours of individual weekdays',
    'Every working day gets the same length',
    (project) => listWorkingWeekdays(project).some((intervals) => !isFullDay(project, intervals)),
  ),
  shifts: describeSetting('Leaves out the times of the shifts', 'Work starts at 08:00 each day', (project) =>
    [...listWorkingWeekdays(project), ...getCalendarTime(project).pattern.dates.values()].some(hasCustomTimes),
  ),
  holidays: describeOmission(
    'holiday',
    'Each counts as a working day',
    findExceptions(({ intervals }) => intervals.length === 0),
  ),
  'calendar-exceptions': describeOmission(
    'special working day',
    'The normal week applies instead',
    findExceptions(({ intervals }) => intervals.length > 0),
  ),
  'exception-hours': describePartOmission(
    'the hours',
    'special working day',
    'Each becomes a full working day',
    findExceptions(({ intervals }, project) => intervals.length > 0 && !isFullDay(project, intervals)),
  ),
  'exception-names': describePartOmission('the name', 'holiday', 'The dates are kept', ({ calendars, resources }) =>
    listExceptionNames([...calendars, ...resources.map(({ calendar }) => calendar)]),
  ),
} satisfies Record<string, FeatureLoss>;
