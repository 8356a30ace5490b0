import { toEpochDay } from '../../../calendar/epoch-day';
import { TASK_LIMIT_MESSAGE } from '../../../model/project-limits';
import { UnreadableFileError } from '../unreadable-file-error';

/** A workbook's plain numbers stay numbers. Its dates, times and percentages become text, as they are in CSV. */
export type Cell = string | number;

/** A row with at least one filled cell. */
export interface Row {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  number: number;
  /** By column index. */
  cells: (Cell | undefined)[];
  /** The indentation that a workbook's cell styles give, by column index. */
  indents?: number[];
  /** The depth of a workbook's row grouping; 0 outside any group. */
  groupDepth?: number;
  /** The heading above the nearest header, in a sheet that repeats its header for each group of rows. */
  sectionName?: string;
}

/** A merged cell that covers several rows. */
export interface MergedCell {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

export interface Sheet {
  /** Omitted for CSV. */
  name?: string;
  rows: Row[];
  /** The epoch day of serial date 0. */
  serialEpochDay: number;
  mergedCells?: MergedCell[];
  /** The currency symbol or code of a workbook's number formats, by column index. */
  currencySymbols?: string[];
}

/** The rows under one header, and the index of the column that holds each field. */
export interface Table<Field extends string> {
  sheet: Sheet;
  headers: string[];
  rows: Row[];
  columnIndexes: Partial<Record<Field, number>>;
  /** The further columns of a field whose values are lists. */
  extraColumnIndexes?: Partial<Record<Field, number[]>>;
}

export const SERIAL_EPOCH_DAY = toEpochDay('1899-12-30');
/** Columns past this one are ignored. In real files they hold a chart drawn in cells. */
export const MAX_COLUMN_COUNT = 256;
// Far above the task limit, to allow for a sheet of assignments.
const MAX_ROW_COUNT = 200_000;

export function createOversizedSheetError(): UnreadableFileError {
  return new UnreadableFileError(`${TASK_LIMIT_MESSAGE}.`);
}

/** Throws `UnreadableFileError` for more filled rows than the sheet of any project within the limits has. */
export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw createOversizedSheetError();
}

/** Returns the trimmed text of `cell`. */
export function getCellText(cell: Cell | undefined): string {
  if (cell === undefined) return '';
  return typeof cell === 'string' ? cell.trim() : String(cell);
}

export function isFilled(cell: Cell | undefined): boolean {
  return getCellText(cell) !== '';
}

export function getCell<Field extends string>(table: Table<Field>, row: Row, field: Field): Cell | undefined {
  const columnIndex = table.columnIndexes[field];
  if (columnIndex === undefined) return undefined;
  const extraIndexes = table.extraColumnIndexes?.[field];
  if (extraIndexes === undefined) return row.cells[columnIndex];
  const cells = [columnIndex, ...extraIndexes].map((index) => row.cells[index]).filter(isFilled);
  return cells.length > 1 ? cells.join(';') : cells[0];
}

export function getFieldText<Field extends string>(table: Table<Field>, row: Row, field: Field): string {
  return getCellText(getCell(table, row, field));
}

export function getHeader<Field extends string>(table: Table<Field>, field: Field): string {
  return table.headers[table.columnIndexes[field] ?? -1] ?? '';
}

/** Returns the field of the column at `columnIndex`, or null when it has none. */
export function findColumnField<Field extends string>(table: Table<Field>, columnIndex: number): Field | null {
  const { columnIndexes, extraColumnIndexes } = table;
  const fields = Object.keys(columnIndexes) as Field[];
  const hasColumn = (field: Field): boolean =>
    columnIndexes[field] === columnIndex || !!extraColumnIndexes?.[field]?.includes(columnIndex);
  return fields.find(hasColumn) ?? null;
}

/** Returns "A" for index 0 and "AA" for 26. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Returns the first `maxCount` filled cells of a column, as text. */
export function sampleColumn(rows: Row[], columnIndex: number, maxCount: number): string[] {
  const samples: string[] = [];
  for (let index = 0; index < rows.length && samples.length < maxCount; index++) {
    const cell = rows[index].cells[columnIndex];
    if (cell !== undefined && isFilled(cell)) samples.push(getCellText(cell));
  }
  return samples;
}
