import { toEpochDay, type EpochDay } from '../../../calendar/epoch-day';
import { isMidnight, toStartInstant } from '../../../calendar/instant';
import { mapInBatches, type Job } from '../../../jobs/job';
import { toMajorUnits } from '../../../model/money';
import type { StoredDate } from '../../../model/types';
import { formatFileDecimal } from '../file-values';

/** A date's value is an epoch day, a time's an instant, a percentage's a fraction, and money's whole currency units. */
export type OutputCell = string | number | { kind: 'date' | 'time' | 'percent' | 'money'; value: number } | null;

export interface OutputColumn<Item> {
  header: string;
  /** In characters. */
  width: number;
  /** Leaves the column out when no row has a value in it. */
  isOptional?: boolean;
  /** Shows the outline in a workbook. */
  isIndented?: boolean;
  getCell(item: Item, index: number): OutputCell;
}

export interface OutputTable {
  name: string;
  columns: Omit<OutputColumn<never>, 'getCell'>[];
  rows: OutputCell[][];
  /** By row: 1 for a top-level task. Omitted for a flat table. */
  outlineLevels?: number[];
}

export const DATE_WIDTH = 18;

/** Six decimals keep every duration exact to the minute. */
export function roundCellNumber(value: number): number {
  return Number.isInteger(value) ? value : Number(formatFileDecimal(value));
}

export function toDateCell(date: StoredDate | EpochDay | null | undefined): OutputCell {
  if (date === null || date === undefined) return null;
  if (typeof date === 'number') return { kind: 'date', value: date };
  // A spreadsheet would show this time as the start of the next day.
  if (date.endsWith('T24:00')) return date.replace('T', ' ');
  const instant = toStartInstant(date);
  return isMidnight(instant) ? { kind: 'date', value: toEpochDay(date) } : { kind: 'time', value: instant };
}

/** Leaves the cell empty for false, so that a column which no row sets can be left out. */
export function toFlagCell(isSet: boolean): OutputCell {
  return isSet ? 'Yes' : null;
}

export function toMoneyCell(minorUnits: number | null | undefined, currency: string): OutputCell {
  return minorUnits === null || minorUnits === undefined
    ? null
    : { kind: 'money', value: toMajorUnits(minorUnits, currency) };
}

export function formatPercent(fraction: number): string {
  return `${formatFileDecimal(fraction * 100)}%`;
}

export function* buildOutputTable<Item>(
  name: string,
  columns: OutputColumn<Item>[],
  items: readonly Item[],
): Job<OutputTable> {
  const isUsed = columns.map(({ isOptional }) => !isOptional);
  const buildRow = (item: Item, index: number): OutputCell[] =>
    columns.map((column, columnIndex) => {
      const cell = column.getCell(item, index);
      if (cell !== null) isUsed[columnIndex] = true;
      return cell;
    });
  const filterUsedColumns = <Value>(values: Value[]): Value[] => values.filter((_, columnIndex) => isUsed[columnIndex]);
  const fullRows = yield* mapInBatches(items, buildRow);
  const rows = yield* mapInBatches(fullRows, filterUsedColumns);
  return { name, columns: filterUsedColumns(columns), rows };
}
