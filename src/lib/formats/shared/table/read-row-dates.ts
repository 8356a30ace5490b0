import { toEpochDay } from '../../../calendar/epoch-day';
import { mapInBatches, type Job } from '../../../jobs/job';
import type { IsoDate } from '../../../model/types';
import { normalizeCharacters } from '../../../text/term-index';
import { isEmptyValue } from '../terms/keywords';
import { hasYear, resolveDateInYear, splitDate, type DateFields, type ParsedDate } from '../terms/parse-date';
import { splitDateRange } from '../terms/split-date-range';
import { parseDateCell } from './cell-parsers';
import { recordGuess, type ReadContext } from './cell-reader';
import { getYear, selectNearestDate, selectNextDate, selectPreviousDate } from './select-year';
import { getFieldText, type Row, type Table } from './sheet';
import { DATE_FIELDS, type DateField, type TableField } from './table-fields';

export interface RowDates extends Partial<Record<DateField, ParsedDate>> {
  /** True when the start or finish cell could not be read, or its year is a guess. */
  isUncertain: boolean;
  /** The fields whose cells could not be read. */
  invalidFields: DateField[];
}

/** One date of a cell. It has `fields` in place of `date` when nothing in the cell gives its year. */
interface CellDate {
  date?: ParsedDate;
  fields?: DateFields;
}

// Primavera P6 writes "04-Jan-27 A" for an actual date.
const ACTUAL_MARK = /\d\s?A$/;
const LEADING_YEAR = /^\d{4}/;
const ACTUAL_FIELDS: Partial<Record<DateField, DateField>> = { start: 'actualStart', finish: 'actualFinish' };
const YEAR_CHOICE_OFFSETS = [-3, -2, -1, 0, 1, 2];
// A row can start this long before the row above it, or before every row above it, and still be in the same year.
const MAX_STEP_BACK_DAYS = 183;
const MAX_LEAD_DAYS = 62;

function toCellDate(date: IsoDate | null, { minuteOfDay }: DateFields): CellDate | null {
  return date === null ? null : { date: { date, minuteOfDay } };
}

/** Returns the date of `text`, or the two of its range. Returns null when it holds neither. */
function parseCellDates(text: string, serialEpochDay: number, { style }: ReadContext): CellDate[] | null {
  const [first, last] = (splitDateRange(text) ?? [text]).map((dateText): CellDate | null => {
    const date = parseDateCell(dateText, style, serialEpochDay);
    if (date !== null) return { date };
    const fields = splitDate(dateText);
    return fields === null || hasYear(fields) ? null : { fields };
  });
  if (first === null || last === null) return null;
  if (last === undefined) return [first];
  // One year serves both ends of a range.
  const dateOrder = LEADING_YEAR.test(text) ? 'ymd' : style.dateOrder;
  const dates = [
    first.fields && last.date
      ? toCellDate(selectPreviousDate(first.fields, dateOrder, last.date.date), first.fields)
      : first,
    last.fields && first.date
      ? toCellDate(selectNextDate(last.fields, dateOrder, toEpochDay(first.date.date)), last.fields)
      : last,
  ];
  return dates.every((date) => date !== null) ? dates : null;
}

/** Gives a year to each date that has none, from the dates of the rows above. */
function createYearResolver(context: ReadContext) {
  const { dateOrder } = context.style;
  const { today, firstYear } = context.options;
  let previousDate: IsoDate | undefined;
  let earliestDate: IsoDate | undefined;
  let hasGuessed = false;

  function selectDate(fields: DateFields, field: DateField, rowDates: RowDates): IsoDate | null {
    if (!hasGuessed && firstYear !== undefined) return resolveDateInYear(fields, dateOrder, firstYear);
    const rowDate = (rowDates.start ?? rowDates.finish)?.date;
    if (rowDate !== undefined && field === 'finish') return selectNextDate(fields, dateOrder, toEpochDay(rowDate));
    if (rowDate !== undefined) return selectNearestDate(fields, dateOrder, rowDate);
    if (previousDate === undefined) return selectNearestDate(fields, dateOrder, today);
    const minDay = Math.max(toEpochDay(previousDate) - MAX_STEP_BACK_DAYS, toEpochDay(earliestDate!) - MAX_LEAD_DAYS);
    return selectNextDate(fields, dateOrder, minDay);
  }

  return {
    resolveYear(fields: DateFields, field: DateField, rowDates: RowDates, example: string): ParsedDate | undefined {
      const date = selectDate(fields, field, rowDates);
      if (date === null) return undefined;
      if (!hasGuessed) {
        const value = getYear(date);
        const choices = YEAR_CHOICE_OFFSETS.map((offset) => value + offset);
        recordGuess(context, { name: 'firstYear', value, choices, example });
        hasGuessed = true;
      }
      return { date, minuteOfDay: fields.minuteOfDay };
    },
    addRow({ start, finish }: RowDates): void {
      previousDate = (start ?? finish)?.date ?? previousDate;
      if (earliestDate === undefined || previousDate! < earliestDate) earliestDate = previousDate;
    },
  };
}

/** Reads every date column of `rows`. A range in the start or finish column gives both dates. */
export function* readRowDates(table: Table<TableField>, rows: Row[], context: ReadContext): Job<RowDates[]> {
  const { resolveYear, addRow } = createYearResolver(context);
  const mappedFields = DATE_FIELDS.filter((field) => field in table.columnIndexes);
  const cellDatesByText = new Map<string, CellDate[] | null>();

  /** Adds the dates of one cell to `rowDates`, and returns whether they are certain. */
  function readCell(row: Row, field: DateField, rowDates: RowDates): boolean {
    const text = getFieldText(table, row, field);
    // A formula that refers to an empty cell gives 0.
    if (text === '0' || isEmptyValue(text)) return true;
    if (!cellDatesByText.has(text)) {
      cellDatesByText.set(text, parseCellDates(normalizeCharacters(text), table.sheet.serialEpochDay, context));
    }
    const cellDates = cellDatesByText.get(text) ?? [];
    const actualField = ACTUAL_FIELDS[field];
    const targetFields: DateField[] = cellDates.length === 2 && actualField ? ['start', 'finish'] : [field];
    let isRead = cellDates.length === targetFields.length;
    for (let index = 0; isRead && index < cellDates.length; index++) {
      const { date, fields } = cellDates[index];
      const resolvedDate = date ?? resolveYear(fields!, targetFields[index], rowDates, text);
      isRead = resolvedDate !== undefined;
      if (isRead) rowDates[targetFields[index]] = resolvedDate;
    }
    if (!isRead) rowDates.invalidFields.push(field);
    else if (actualField && ACTUAL_MARK.test(text)) rowDates[actualField] = rowDates[field];
    return isRead && (context.options.firstYear !== undefined || cellDates.every(({ date }) => date));
  }

  return yield* mapInBatches(rows, (row) => {
    const rowDates: RowDates = { isUncertain: false, invalidFields: [] };
    for (const field of mappedFields) {
      if (!readCell(row, field, rowDates) && field in ACTUAL_FIELDS) rowDates.isUncertain = true;
    }
    addRow(rowDates);
    return rowDates;
  });
}
