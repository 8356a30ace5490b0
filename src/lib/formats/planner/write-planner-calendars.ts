import { getMinutesPerDay } from '../../calendar/durations';
import { toIsoDate } from '../../calendar/epoch-day';
import { formatMinuteOfDay } from '../../calendar/instant';
import { getCalendarTime } from '../../calendar/project-calendars';
import { countIntervalMinutes, createDayIntervals } from '../../model/calendars';
import type { Calendar, Project, TimeInterval } from '../../model/types';
import { formatShifts } from '../../text/labels';
import { getIntervalsKey, getOwnDates } from '../shared/day-runs';
import type { XmlFields } from '../shared/xml/build-xml';
import { WEEKDAY_ATTRIBUTES } from '../shared/xml/nested-tasks';
import { DAY_TYPE } from './planner-values';

type DayIntervals = readonly TimeInterval[];

export interface PlannerCalendars {
  /** The `calendars` element. */
  fields: XmlFields;
  projectCalendarId: number;
  /** The file's ID of each resource's calendar, by resource ID. */
  resourceCalendarIds: Map<string, number>;
}

/** The built-in working day gives the length of a day of duration, so it must be `hoursPerDay` long. */
function getWorkingDayIntervals(project: Project): DayIntervals {
  const { week } = getCalendarTime(project).pattern;
  const fullDay = week.find((intervals) => countIntervalMinutes(intervals) === getMinutesPerDay(project));
  return fullDay ?? createDayIntervals(project.hoursPerDay);
}

function buildOverriddenDayType(id: number, intervals: DayIntervals): XmlFields {
  const formatTime = (minuteOfDay: number): string => formatMinuteOfDay(minuteOfDay).replace(':', '');
  return {
    '@id': id,
    interval: intervals.map(({ start, end }) => ({ '@start': formatTime(start), '@end': formatTime(end) })),
  };
}

/** Returns each resource's own rules as a derived calendar with the resource's name. */
function listResourceCalendars({ resources, calendarId }: Project): Map<string, Calendar> {
  return new Map(
    resources.flatMap(({ id, name, calendar }) =>
      calendar === null ? [] : [[id, { ...calendar, id: '', name, baseId: calendar.baseId ?? calendarId }] as const],
    ),
  );
}

/** Writes one day type for each set of working hours. */
export function buildPlannerCalendars(project: Project): PlannerCalendars {
  const resourceCalendars = listResourceCalendars(project);
  const calendars = [...project.calendars, ...resourceCalendars.values()];
  const fileIds = new Map(calendars.map((calendar, index) => [calendar, index + 1]));
  const workingDay = getWorkingDayIntervals(project);
  const dayTypeNames = ['Working', 'Nonworking', 'Use base'];
  const typesByKey = new Map<string, number>([
    [getIntervalsKey(workingDay), DAY_TYPE.working],
    [getIntervalsKey([]), DAY_TYPE.nonWorking],
  ]);

  function buildCalendar(calendar: Calendar): XmlFields {
    const usedTypes = new Map<number, DayIntervals>([[DAY_TYPE.working, workingDay]]);
    function getDayType(intervals: DayIntervals): number {
      const key = getIntervalsKey(intervals);
      if (!typesByKey.has(key)) typesByKey.set(key, dayTypeNames.push(formatShifts(intervals)) - 1);
      if (intervals.length > 0) usedTypes.set(typesByKey.get(key)!, intervals);
      return typesByKey.get(key)!;
    }
    const week = calendar.week.map((intervals, weekday) => [
      WEEKDAY_ATTRIBUTES[weekday],
      intervals === null && calendar.baseId !== null ? DAY_TYPE.inherited : getDayType(intervals ?? []),
    ]);
    const days = [...getOwnDates(calendar)].map(([day, intervals]) => ({
      '@date': toIsoDate(day).replace(/-/g, ''),
      '@type': 'day-type',
      '@id': getDayType(intervals),
    }));
    return {
      '@id': fileIds.get(calendar),
      '@name': calendar.name,
      'default-week': Object.fromEntries(week),
      'overridden-day-types': {
        'overridden-day-type': [...usedTypes].map(([id, intervals]) => buildOverriddenDayType(id, intervals)),
      },
      days: { day: days },
      calendar: calendars.filter(({ baseId }) => baseId === calendar.id).map(buildCalendar),
    };
  }

  const rootCalendars = calendars.filter(({ baseId }) => baseId === null).map(buildCalendar);
  const dayTypes = dayTypeNames.map((name, id) => ({ '@id': id, '@name': name, '@description': name }));
  return {
    fields: { 'day-types': { 'day-type': dayTypes }, calendar: rootCalendars },
    projectCalendarId: project.calendars.findIndex(({ id }) => id === project.calendarId) + 1,
    resourceCalendarIds: new Map([...resourceCalendars].map(([id, calendar]) => [id, fileIds.get(calendar)!])),
  };
}
