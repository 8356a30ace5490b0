import { createCalendar } from '../../model/records';
import type { Calendar, IsoDate } from '../../model/types';
import { WEEKDAYS } from '../shared/clock/clock-calendar';
import { isValidDate } from '../shared/date-validity';
import type { ReaderWarnings } from '../shared/reader-warnings';
import type { XmlFields } from '../shared/xml/build-xml';
import { WEEKDAY_ATTRIBUTES } from '../shared/xml/nested-tasks';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

const HOLIDAY = 'HOLIDAY';
const WORKING_DAY = 'WORKING_DAY';

function readWorkingDays(dayTypes: XmlElement | undefined, warnings: ReaderWarnings): number[] {
  // In older files, the week is one level deeper.
  const settings = getChild(dayTypes, 'calendar') ?? dayTypes;
  if (getBoolean(getChild(settings, 'only-show-weekends'), '@value')) return [...WEEKDAYS];
  const week = getChild(settings, 'default-week');
  if (week === undefined) return createCalendar().workingDays;
  const workingDays = WEEKDAYS.filter((weekday) => !getBoolean(week, WEEKDAY_ATTRIBUTES[weekday]));
  if (workingDays.length > 0) return workingDays;
  warnings.add('no-working-days');
  return createCalendar().workingDays;
}

/** Returns the type of each date. An event with no year falls in each of `years`, unless a dated event overrides it. */
function readEventTypes(calendars: XmlElement | undefined, years: number[]): Map<IsoDate, string> {
  const typesByDate = new Map<IsoDate, string>();
  for (const event of getChildren(calendars, 'date')) {
    const type = getText(event, '@type') ?? HOLIDAY;
    if (type !== HOLIDAY && type !== WORKING_DAY) continue;
    const ownYear = getNumber(event, '@year');
    const [month, day] = ['@month', '@date'].map((name) => String(getNumber(event, name)).padStart(2, '0'));
    for (const year of ownYear === undefined ? years : [ownYear]) {
      const date = `${year}-${month}-${day}`;
      if (isValidDate(date) && (ownYear !== undefined || !typesByDate.has(date))) typesByDate.set(date, type);
    }
  }
  return typesByDate;
}

/** `years` are those in which the yearly holidays are listed. */
export function readGanttProjectCalendar(root: XmlElement, years: number[], warnings: ReaderWarnings): Calendar {
  const calendars = getChild(root, 'calendars');
  const calendar = createCalendar({ workingDays: readWorkingDays(getChild(calendars, 'day-types'), warnings) });
  const typesByDate = readEventTypes(calendars, years);
  for (const date of [...typesByDate.keys()].sort()) {
    if (typesByDate.get(date) === HOLIDAY) calendar.holidays.push(date);
    else calendar.exceptions.push({ date, hours: calendar.hoursPerDay });
  }
  return calendar;
}

export function buildGanttProjectCalendars({ workingDays, holidays, exceptions }: Calendar): XmlFields {
  const typesByDate = new Map(holidays.map((date) => [date, HOLIDAY]));
  for (const { date } of exceptions) typesByDate.set(date, WORKING_DAY);
  const weekendFlags = WEEKDAY_ATTRIBUTES.map((attribute, weekday) => [
    attribute,
    workingDays.includes(weekday) ? 0 : 1,
  ]);
  return {
    'day-types': {
      'day-type': [{ '@id': 0 }, { '@id': 1 }],
      'default-week': { '@id': 1, '@name': 'default', ...Object.fromEntries(weekendFlags) },
      'only-show-weekends': { '@value': 'false' },
    },
    date: [...typesByDate].map(([date, type]) => {
      const [year, month, day] = date.split('-').map(Number);
      return { '@year': year, '@month': month, '@date': day, '@type': type };
    }),
  };
}
