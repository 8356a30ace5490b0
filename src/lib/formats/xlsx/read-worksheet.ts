import type { EpochDay } from '../../calendar/epoch-day';
import type { Job } from '../../jobs/job';
import { MINUTES_PER_DAY } from '../../model/calendars';
import { convertSerialDate } from '../shared/table/cell-parsers';
import {
  checkRowCount,
  isFilled,
  MAX_COLUMN_COUNT,
  type Cell,
  type MergedCell,
  type Row,
  type Sheet,
} from '../shared/table/sheet';
import { splitRecords } from '../shared/xml/split-records';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { unescapeCellText } from './cell-text';
import { mapRows } from './parse-rows';
import type { CellFormat } from './read-styles';

/** What the cells of every sheet refer to. */
export interface WorkbookContext {
  sharedStrings: string[];
  cellFormats: CellFormat[];
  serialEpochDay: EpochDay;
}

const CELL_CONTENT = /<(?:\w+:)?(?:v|is|f)[\s>]/;
// A chart that is drawn by colouring cells leaves hundreds of these in each row.
const EMPTY_CELLS = /<c r="\w+" s="\d+"\/>/g;
const CELL_RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;
const COLUMN_LETTERS = /^[A-Z]+/;

/** Reads a shared or inline string, which is plain text or a list of formatted runs. */
export function readRichText(element: XmlElement | undefined): string {
  const runs = getChildren(element, 'r').map((run) => getText(run, 't') ?? '');
  return unescapeCellText((getText(element, 't') ?? '') + runs.join(''));
}

function getColumnIndex(reference: string | undefined): number | undefined {
  const letters = COLUMN_LETTERS.exec(reference ?? '')?.[0];
  if (letters === undefined) return undefined;
  let columnNumber = 0;
  for (let index = 0; index < letters.length; index++)
    columnNumber = columnNumber * 26 + letters.charCodeAt(index) - 64;
  return columnNumber - 1;
}

function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Drops the floating-point error of a stored number: 1.1000000000000001 is 1.1. */
function roundNumber(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

function formatNumberCell(value: number, format: CellFormat | undefined, serialEpochDay: EpochDay): Cell {
  if (format?.kind === 'percent') return `${roundNumber(value * 100)}%`;
  const isDate = format?.kind === 'date' || format?.kind === 'time';
  const parsedDate = isDate ? convertSerialDate(value, serialEpochDay) : null;
  if (parsedDate)
    return parsedDate.minuteOfDay ? `${parsedDate.date} ${formatMinutes(parsedDate.minuteOfDay)}` : parsedDate.date;
  // A difference of two dates inherits their format, and stays a number of days.
  return format?.kind === 'time' && value > 0 ? formatMinutes(Math.round(value * MINUTES_PER_DAY)) : roundNumber(value);
}

function readCell(cell: XmlElement, format: CellFormat | undefined, context: WorkbookContext): Cell | undefined {
  const type = getText(cell, '@t');
  if (type === 'inlineStr') return readRichText(getChild(cell, 'is'));
  const text = getText(cell, 'v');
  if (text === undefined) {
    // A formula that was never calculated is passed on as text, so that it is reported as a bad cell.
    return type !== 'str' && cell.f !== undefined ? `=${getText(cell, 'f') ?? ''}` : undefined;
  }
  if (type === 's') return context.sharedStrings[Number(text)];
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  const isNumber = (type === undefined || type === 'n') && Number.isFinite(Number(text));
  return isNumber ? formatNumberCell(Number(text), format, context.serialEpochDay) : unescapeCellText(text);
}

/** Also records the first currency format of each column in `currencySymbols`. */
function readRow(element: XmlElement, defaultNumber: number, context: WorkbookContext, currencySymbols: string[]): Row {
  const row: Row = {
    number: getNumber(element, '@r') ?? defaultNumber,
    cells: [],
    groupDepth: getNumber(element, '@outlineLevel'),
  };
  let columnIndex = -1;
  for (const cellElement of getChildren(element, 'c')) {
    columnIndex = getColumnIndex(getText(cellElement, '@r')) ?? columnIndex + 1;
    const format = context.cellFormats[Number(getText(cellElement, '@s') ?? 0)];
    const cell = columnIndex < MAX_COLUMN_COUNT ? readCell(cellElement, format, context) : undefined;
    if (cell === undefined) continue;
    row.cells[columnIndex] = cell;
    if (format?.indent) (row.indents ??= [])[columnIndex] = format.indent;
    if (format?.currencySymbol) currencySymbols[columnIndex] ??= format.currencySymbol;
  }
  return row;
}

function readMergedCells(worksheet: XmlElement): MergedCell[] {
  return getChildren(getChild(worksheet, 'mergeCells'), 'mergeCell').flatMap((element) => {
    const [, letters, firstRow, lastRow] = CELL_RANGE.exec(getText(element, '@ref') ?? '') ?? [];
    const columnIndex = getColumnIndex(letters) ?? MAX_COLUMN_COUNT;
    if (columnIndex >= MAX_COLUMN_COUNT || firstRow === lastRow) return [];
    return { columnIndex, firstRowNumber: Number(firstRow), lastRowNumber: Number(lastRow) };
  });
}

/** Returns the filled rows of a worksheet part, and the properties that its formats imply. */
export function* readWorksheet(xml: string, context: WorkbookContext): Job<Sheet> {
  const { root, records } = yield* splitRecords(xml, ['row']);
  // Formatting a whole column leaves up to a million rows without content.
  const filledIndexes: number[] = [];
  const filledRecords: string[] = [];
  for (let index = 0; index < records.row.length; index++) {
    if (index % 20 === 0) yield;
    if (!CELL_CONTENT.test(records.row[index])) continue;
    filledIndexes.push(index);
    checkRowCount(filledIndexes.length);
    filledRecords.push(records.row[index].replace(EMPTY_CELLS, ''));
  }
  const currencySymbols: string[] = [];
  const rows = (yield* mapRows(filledRecords, (element, index) =>
    readRow(element, filledIndexes[index] + 1, context, currencySymbols),
  )).filter(({ cells }) => cells.some(isFilled));
  return { rows, serialEpochDay: context.serialEpochDay, mergedCells: readMergedCells(root), currencySymbols };
}
