import { createCalendar } from '../../../model/records';
import type { Calendar } from '../../../model/types';
import type { ProjectDraft } from '../draft';
import { parseWeekdayName } from '../terms/calendar-names';
import { normalizeTerm } from '../../../text/term-index';
import { parseNumberCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import type { FileTables } from './select-tables';
import { getFieldText, type Row } from './sheet';

export const SETTING_LABELS = {
  name: 'Name',
  start: 'Start',
  statusDate: 'Status date',
  currency: 'Currency',
  hoursPerDay: 'Hours per day',
};

type ProjectFields = Pick<ProjectDraft, 'name' | 'start' | 'statusDate' | 'currency' | 'calendar'>;

function readCalendar(table: FileTables['calendar'], hoursPerDay: number, context: ReadContext): Calendar | undefined {
  if (table === null) return undefined;
  const { readValue, readDate } = createCellReader(table, context);
  const calendar = createCalendar({ workingDays: [], hoursPerDay });
  for (const row of table.rows) {
    const hours = readValue(row, 'hours', parseNumberCell) ?? 0;
    const weekday = parseWeekdayName(getFieldText(table, row, 'day'));
    const date = weekday === undefined ? readDate(row, 'day')?.date : undefined;
    if (date !== undefined && hours <= 0) calendar.holidays.push(date);
    if (hours <= 0) continue;
    if (date !== undefined) calendar.exceptions.push({ date, hours });
    if (weekday === undefined) continue;
    calendar.workingDays.push(weekday);
    if (hours !== hoursPerDay) calendar.weekdayHours.push({ weekday, hours });
  }
  return calendar;
}

/** Reads the Project and Calendar sheets of an exported workbook. */
export function readProjectTables({ settings, calendar }: FileTables, context: ReadContext): ProjectFields {
  const defaultHours = createCalendar().hoursPerDay;
  if (settings === null) return { calendar: readCalendar(calendar, defaultHours, context) };
  const { readValue, readDate } = createCellReader(settings, context);
  const findRow = (label: string): Row =>
    settings.rows.find((row) => normalizeTerm(getFieldText(settings, row, 'setting')) === normalizeTerm(label)) ?? {
      number: 0,
      cells: [],
    };
  const hoursPerDay = readValue(findRow(SETTING_LABELS.hoursPerDay), 'value', (cell, style) => {
    const hours = parseNumberCell(cell, style);
    return hours !== null && hours > 0 ? hours : null;
  });
  return {
    name: getFieldText(settings, findRow(SETTING_LABELS.name), 'value') || undefined,
    start: readDate(findRow(SETTING_LABELS.start), 'value')?.date,
    statusDate: readDate(findRow(SETTING_LABELS.statusDate), 'value')?.date,
    currency: getFieldText(settings, findRow(SETTING_LABELS.currency), 'value') || undefined,
    calendar: readCalendar(calendar, hoursPerDay ?? defaultHours, context),
  };
}
