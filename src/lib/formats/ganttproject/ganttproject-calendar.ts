import { toEpochDay, toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import type { WorkPattern } from '../../calendar/work-pattern';
import {
  createCalendar,
  createRulesFromDayLengths,
  listInheritedCalendars,
  getCalendar,
  WEEKDAYS,
} from '../../model/calendars';
import type { Calendar, IsoDate, Project } from '../../model/types';
import { isValidDate } from '../shared/date-validity';
import type { XmlFields } from '../shared/xml/build-xml';
import { WEEKDAY_ATTRIBUTES } from '../shared/xml/nested-tasks';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { FULL_DAY } from './ganttproject-keywords';

const HOLIDAY = 'HOLIDAY';
const WORKING_DAY = 'WORKING_DAY';

interface CalendarEvent {
  name: string;
  isWorking: boolean;
}

/** Returns undefined for the standard week. */
function readWorkingDays(dayTypes: XmlElement | undefined): number[] | undefined {
  // In older files, the week is one level deeper.
  const settings = getChild(dayTypes, 'calendar') ?? dayTypes;
  if (getBoolean(getChild(settings, 'only-show-weekends'), '@value')) return [...WEEKDAYS];
  const week = getChild(settings, 'default-week');
  return week && WEEKDAYS.filter((weekday) => !getBoolean(week, WEEKDAY_ATTRIBUTES[weekday]));
}

/** An event with no year falls in each of `years`, unless a dated event overrides it. */
function readEvents(calendars: XmlElement | undefined, years: number[]): Map<IsoDate, CalendarEvent> {
  const events = new Map<IsoDate, CalendarEvent>();
  for (const event of getChildren(calendars, 'date')) {
    const type = getText(event, '@type') ?? HOLIDAY;
    if (type !== HOLIDAY && type !== WORKING_DAY) continue;
    const ownYear = getNumber(event, '@year');
    const [month, day] = ['@month', '@date'].map((name) => String(getNumber(event, name)).padStart(2, '0'));
    for (const year of ownYear === undefined ? years : [ownYear]) {
      const date = `${year}-${month}-${day}`;
      if (!isValidDate(date) || (ownYear === undefined && events.has(date))) continue;
      events.set(date, { name: getText(event)?.trim() ?? '', isWorking: type === WORKING_DAY });
    }
  }
  return events;
}

/** `years` are those in which the yearly holidays are listed. Consecutive events with one name become one exception. */
export function readGanttProjectCalendar(root: XmlElement, years: number[]): Calendar {
  const calendars = getChild(root, 'calendars');
  const calendar = createCalendar(
    createRulesFromDayLengths({ workingDays: readWorkingDays(getChild(calendars, 'day-types')) }),
  );
  const events = readEvents(calendars, years);
  for (const date of [...events.keys()].sort()) {
    const { name, isWorking } = events.get(date)!;
    const previous = events.get(toIsoDate(toEpochDay(date) - 1));
    if (previous?.name === name && previous.isWorking === isWorking) {
      calendar.exceptions[calendar.exceptions.length - 1].finish = date;
    } else {
      calendar.exceptions.push({ name, start: date, finish: date, intervals: isWorking ? FULL_DAY : [] });
    }
  }
  return calendar;
}

/** Returns the name of each day that a named exception of the project's calendar covers. */
function getEventNames(project: Project): Map<EpochDay, string> {
  const names = new Map<EpochDay, string>();
  const calendars = listInheritedCalendars(project.calendars, getCalendar(project, project.calendarId))!;
  for (const { name, start, finish } of calendars.reverse().flatMap(({ exceptions }) => exceptions)) {
    for (let day = toEpochDay(start); name !== '' && day <= toEpochDay(finish); day++) names.set(day, name);
  }
  return names;
}

export function buildGanttProjectCalendars(project: Project, { week, dates }: WorkPattern): XmlFields {
  const names = getEventNames(project);
  const weekendFlags = WEEKDAY_ATTRIBUTES.map((attribute, weekday) => [attribute, week[weekday].length > 0 ? 0 : 1]);
  return {
    'day-types': {
      'day-type': [{ '@id': 0 }, { '@id': 1 }],
      'default-week': { '@id': 1, '@name': 'default', ...Object.fromEntries(weekendFlags) },
      'only-show-weekends': { '@value': 'false' },
    },
    date: [...dates].map(([epochDay, intervals]) => {
      const [year, month, day] = toIsoDate(epochDay).split('-').map(Number);
      const type = intervals.length > 0 ? WORKING_DAY : HOLIDAY;
      return { '@year': year, '@month': month, '@date': day, '@type': type, '#text': names.get(epochDay) };
    }),
  };
}
