import { mapInBatches, type Job } from '../../../jobs/job';
import { countIntervalMinutes, createCalendar, createDayIntervals, createDerivedRules } from '../../../model/calendars';
import type { Calendar, CalendarRules, TimeInterval } from '../../../model/types';
import { parseWeekdayName } from '../terms/calendar-names';
import { parseNumberCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import type { CalendarField } from './header-matchers';
import { getFieldText, type Row, type Table } from './sheet';
import { parseIntervals, type FileCalendars } from './working-time-text';

const MAX_HOURS = 24;

/** Reads the Calendar sheet of an exported workbook. A row that names no calendar or resource is the project's. */
export function* readCalendarTable(table: Table<CalendarField> | null, context: ReadContext): Job<FileCalendars> {
  const calendarsByName = new Map<string, Calendar>();
  const rulesByResource = new Map<string, CalendarRules>();
  if (table === null) return { calendars: [], rulesByResource };
  const { readValue, readDate } = createCellReader(table, context);
  const getText = (row: Row, field: CalendarField): string => getFieldText(table, row, field);

  function getRules(row: Row): CalendarRules {
    const resourceId = getText(row, 'resourceId');
    if (resourceId !== '') {
      if (!rulesByResource.has(resourceId)) rulesByResource.set(resourceId, createDerivedRules());
      return rulesByResource.get(resourceId)!;
    }
    const name = getText(row, 'calendar') || (calendarsByName.keys().next().value ?? createCalendar().name);
    if (!calendarsByName.has(name)) calendarsByName.set(name, { ...createDerivedRules(), id: name, name });
    return calendarsByName.get(name)!;
  }

  /** The hours take precedence over times that do not add up to them, because they are what people edit. */
  function readIntervals(row: Row): TimeInterval[] | undefined {
    const hours = readValue(row, 'hours', parseNumberCell);
    const intervals = readValue(row, 'times', (cell) => parseIntervals(String(cell)));
    if (hours === undefined || (intervals && countIntervalMinutes(intervals) === Math.round(hours * 60)))
      return intervals;
    return createDayIntervals(Math.min(Math.max(hours, 0), MAX_HOURS));
  }

  yield* mapInBatches(table.rows, (row) => {
    const rules = getRules(row);
    rules.baseId ??= getText(row, 'base') || null;
    const intervals = readIntervals(row);
    const weekday = parseWeekdayName(getText(row, 'day'));
    const start = weekday === undefined ? readDate(row, 'day')?.date : undefined;
    if (weekday !== undefined) rules.week[weekday] = intervals ?? null;
    if (start === undefined) return;
    const finish = readDate(row, 'lastDay')?.date ?? start;
    rules.exceptions.push({ name: getText(row, 'name'), start, finish, intervals: intervals ?? [] });
  });
  return { calendars: [...calendarsByName.values()], rulesByResource };
}
