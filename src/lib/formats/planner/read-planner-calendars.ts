import { toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import { getStartDay } from '../../calendar/instant';
import { countIntervalMinutes, createCalendar, createDayIntervals, normalizeIntervals } from '../../model/calendars';
import type { Calendar, TimeInterval } from '../../model/types';
import { isValidDate } from '../shared/date-validity';
import { getIntervalsKey, listDayRuns } from '../shared/day-runs';
import { getKey, WEEKDAY_ATTRIBUTES } from '../shared/xml/nested-tasks';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { DAY_TYPE, parsePlannerTime } from './planner-values';

/** What a calendar passes to those derived from it. Each can give an inherited day type other hours. */
interface DayTypes {
  intervalsByType: Map<number | undefined, TimeInterval[]>;
  weekdayTypes: number[];
  typesByDay: Map<EpochDay, number>;
}

export interface PlannerCalendar {
  calendar: Calendar;
  /** The length of the built-in working day, which Planner shows durations in. */
  hoursPerDay: number;
}

const DEFAULT_HOURS = 8;

const DEFAULT_DAY_TYPES: DayTypes = {
  intervalsByType: new Map([[DAY_TYPE.working, createDayIntervals(DEFAULT_HOURS)]]),
  weekdayTypes: createCalendar().week.map((day) => (day!.length > 0 ? DAY_TYPE.working : DAY_TYPE.nonWorking)),
  typesByDay: new Map(),
};

function readIntervals(dayType: XmlElement): TimeInterval[] {
  const convertToMinutes = (digits: number): number => Math.floor(digits / 100) * 60 + Math.floor(digits % 100);
  const intervals = getChildren(dayType, 'interval').flatMap((interval) => {
    const start = getNumber(interval, '@start');
    const end = getNumber(interval, '@end');
    if (start === undefined || end === undefined || (start === end && start > 0)) return [];
    return { start: convertToMinutes(start), end: convertToMinutes(end) };
  });
  return normalizeIntervals(intervals);
}

function readOwnDays(element: XmlElement): Map<EpochDay, number> {
  const typesByDay = new Map<EpochDay, number>();
  for (const day of getChildren(getChild(element, 'days'), 'day')) {
    const time = parsePlannerTime(getText(day, '@date'));
    const type = getNumber(day, '@id') ?? DAY_TYPE.inherited;
    if (time === undefined || type === DAY_TYPE.inherited) continue;
    if (isValidDate(toIsoDate(getStartDay(time)))) typesByDay.set(getStartDay(time), type);
  }
  return typesByDay;
}

/** Returns the calendar `element`, followed by those derived from it. */
function readCalendarTree(element: XmlElement, baseId: string | null, base: DayTypes): PlannerCalendar[] {
  const intervalsByType = new Map(base.intervalsByType);
  for (const dayType of getChildren(getChild(element, 'overridden-day-types'), 'overridden-day-type')) {
    intervalsByType.set(getNumber(dayType, '@id'), readIntervals(dayType));
  }
  const getIntervals = (type: number): TimeInterval[] => intervalsByType.get(type) ?? [];
  const isUnchanged = (type: number): boolean =>
    baseId !== null && getIntervalsKey(getIntervals(type)) === getIntervalsKey(base.intervalsByType.get(type) ?? []);

  const defaultWeek = getChild(element, 'default-week');
  const ownTypes = WEEKDAY_ATTRIBUTES.map((attribute) => getNumber(defaultWeek, attribute) ?? DAY_TYPE.inherited);
  const weekdayTypes = ownTypes.map((type, weekday) =>
    type === DAY_TYPE.inherited ? base.weekdayTypes[weekday] : type,
  );
  const ownDays = readOwnDays(element);
  const typesByDay = new Map([...base.typesByDay, ...ownDays]);
  const changedDays = [...typesByDay].filter(([day, type]) => ownDays.has(day) || !isUnchanged(type));

  const calendar = createCalendar({
    id: getKey(element),
    name: getText(element, '@name') ?? '',
    baseId,
    week: weekdayTypes.map((type, weekday) =>
      ownTypes[weekday] === DAY_TYPE.inherited && isUnchanged(type) ? null : getIntervals(type),
    ),
    exceptions: listDayRuns(new Map(changedDays.map(([day, type]) => [day, getIntervals(type)]))),
  });
  return [
    { calendar, hoursPerDay: countIntervalMinutes(getIntervals(DAY_TYPE.working)) / 60 || DEFAULT_HOURS },
    ...getChildren(element, 'calendar').flatMap((child) =>
      readCalendarTree(child, calendar.id, { intervalsByType, weekdayTypes, typesByDay }),
    ),
  ];
}

/** Returns the calendars of the file, with the project's first. */
export function readPlannerCalendars(root: XmlElement): PlannerCalendar[] {
  const calendars = getChildren(getChild(root, 'calendars'), 'calendar').flatMap((element) =>
    readCalendarTree(element, null, DEFAULT_DAY_TYPES),
  );
  const projectId = getKey(root, '@calendar');
  const projectCalendar = calendars.find(({ calendar }) => calendar.id === projectId) ??
    calendars[0] ?? { calendar: createCalendar(), hoursPerDay: DEFAULT_HOURS };
  return [projectCalendar, ...calendars.filter((calendar) => calendar !== projectCalendar)];
}
