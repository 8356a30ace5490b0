import { normalizeCharacters } from '../../../text/term-index';
import type { DraftReadOptions } from '../format-types';
import { isEmptyValue } from '../terms/keywords';
import type { ParsedDate } from '../terms/parse-date';
import { parseDateCell, type CellStyle } from './cell-parsers';
import { getCell, getCellText, getColumnLetters, type Cell, type Row, type Table } from './sheet';
import { GUESS_WARNING_CODES, type TableGuess } from './table-guesses';
import type { TableWarningCode, TableWarnings } from './table-warnings';

export interface ReadContext {
  style: CellStyle;
  warnings: TableWarnings;
  options: DraftReadOptions;
  /** Grows with each ambiguous reading. */
  guesses: TableGuess[];
}

/** Receives a number, or trimmed text that is not empty. Returns null or undefined for a cell that it cannot read. */
export type CellParser<Value> = (cell: Cell, style: CellStyle) => Value | null | undefined;

/** Reads typed values from one table. An empty cell gives undefined, and so does a bad one, after a warning. */
export interface CellReader<Field extends string> {
  readValue<Value>(row: Row, field: Field, parseCell: CellParser<Value>): Value | undefined;
  readDate(row: Row, field: Field): ParsedDate | undefined;
  /** Warns about `text`, with the row and column of its cell. */
  reportCell(code: TableWarningCode, row: Row, field: Field, text: string): void;
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCellText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Offers `guess` in the preview, and warns about it unless the user chose its value. */
export function recordGuess({ guesses, warnings, options }: Omit<ReadContext, 'style'>, guess: TableGuess): void {
  guesses.push(guess);
  if (options[guess.name] === undefined) warnings.add(GUESS_WARNING_CODES[guess.name], guess.example);
}

export function createCellReader<Field extends string>(
  table: Table<Field>,
  { style, warnings }: ReadContext,
): CellReader<Field> {
  const { sheet, headers, columnIndexes } = table;
  const datesByCell = new Map<Cell, ParsedDate | null>();

  function reportCell(code: TableWarningCode, row: Row, field: Field, text: string): void {
    const columnIndex = columnIndexes[field]!;
    const rowLabel = sheet.name === undefined ? `Row ${row.number}` : `${sheet.name}, row ${row.number}`;
    const headerLabel = headers[columnIndex] ? ` (${headers[columnIndex]})` : '';
    warnings.add(code, `${rowLabel}, column ${getColumnLetters(columnIndex)}${headerLabel}: ${quoteCellText(text)}`);
  }

  function readValue<Value>(row: Row, field: Field, parseCell: CellParser<Value>): Value | undefined {
    const cell = getCell(table, row, field);
    const text = getCellText(cell);
    if (text === '') return undefined;
    const value = parseCell(typeof cell === 'number' ? cell : normalizeCharacters(text), style) ?? undefined;
    if (value === undefined && !isEmptyValue(text)) reportCell('invalid-cell', row, field, text);
    return value;
  }

  function parseCachedDate(cell: Cell): ParsedDate | null | undefined {
    if (!datesByCell.has(cell)) datesByCell.set(cell, parseDateCell(cell, style, sheet.serialEpochDay));
    return datesByCell.get(cell);
  }

  return {
    readValue,
    // A formula that refers to an empty cell gives 0.
    readDate: (row, field) => (getCell(table, row, field) === 0 ? undefined : readValue(row, field, parseCachedDate)),
    reportCell,
  };
}
