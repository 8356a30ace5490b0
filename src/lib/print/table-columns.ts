import { getCellText, selectColumns, type ColumnDefinition, type ColumnKey } from '../gantt/columns';
import { wrapText } from '../gantt/fit-text';
import { getRowName, type GanttRow } from '../gantt/rows';
import { BOLD_WIDTH_SCALE, estimateTextWidth } from '../gantt/text-width';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';

export const TABLE_FONT_SIZE = 7.5;
export const CELL_PADDING = 4;

const INDENT_WIDTH = 7;
const MAX_INDENT_DEPTH = 8;
const MIN_NAME_WIDTH = 110;
const MIN_COLUMN_WIDTH = 24;
const MAX_TEXT_COLUMN_WIDTH = 132;
/** Fractions of the page width. */
const MAX_NAME_FRACTION = 0.29;
const MAX_TABLE_FRACTION = 0.7;
/** Enough for a name of the maximum length in the narrowest name column. */
const MAX_LINE_COUNT = 12;

export interface TableColumn {
  key: ColumnKey | 'name';
  title: string;
  /** From the left edge of the table. */
  x: number;
  width: number;
  isNumeric: boolean;
}

export interface TableOptions {
  columnKeys: readonly ColumnKey[];
  format: DisplayFormat;
}

export function getIndentWidth(row: GanttRow): number {
  return row.kind === 'task' ? Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH : 0;
}

export function isBoldRow(row: GanttRow): boolean {
  return row.kind === 'group' || row.node.isSummary;
}

function getNameFontSize(row: GanttRow): number {
  return TABLE_FONT_SIZE * (isBoldRow(row) ? BOLD_WIDTH_SCALE : 1);
}

/** A printed date always has its year, because the page can be read in a later year. */
function getPrintedCellText(project: Project, node: ScheduledTask, key: ColumnKey, format: DisplayFormat): string {
  if (key === 'start') return format.formatDayWithYear(node.startDay);
  if (key === 'finish') return format.formatDayWithYear(node.finishDay);
  return getCellText(project, node, key, format);
}

/** Returns the lines of one cell. Text wraps, and a number has one line. */
export function getCellLines(project: Project, row: GanttRow, column: TableColumn, format: DisplayFormat): string[] {
  const textWidth = column.width - 2 * CELL_PADDING;
  if (column.key === 'name') {
    return wrapText(getRowName(row), getNameFontSize(row), textWidth - getIndentWidth(row), MAX_LINE_COUNT);
  }
  if (row.kind === 'group') return [];
  const text = getPrintedCellText(project, row.node, column.key, format);
  return column.isNumeric ? [text] : wrapText(text, TABLE_FONT_SIZE, textWidth, MAX_LINE_COUNT);
}

function getCellWidth(text: string, fontSize = TABLE_FONT_SIZE): number {
  return estimateTextWidth(text, fontSize) + 2 * CELL_PADDING;
}

function getDateWidth(project: Project, format: DisplayFormat): number {
  // Three-week steps sample every month name, and both one- and two-digit days.
  const { startDay } = getSchedule(project);
  const sampleDays = Array.from({ length: 18 }, (_value, index) => startDay + index * 21);
  return Math.max(...sampleDays.map((day) => getCellWidth(format.formatDayWithYear(day))));
}

function getContentWidth(
  project: Project,
  rows: readonly GanttRow[],
  { key, title, isNumeric }: ColumnDefinition,
  format: DisplayFormat,
): number {
  if (key === 'start' || key === 'finish') return getDateWidth(project, format);
  let width = getCellWidth(title, TABLE_FONT_SIZE * BOLD_WIDTH_SCALE);
  for (const row of rows) {
    if (row.kind === 'task') width = Math.max(width, getCellWidth(getCellText(project, row.node, key, format)));
  }
  return isNumeric ? width : Math.min(width, MAX_TEXT_COLUMN_WIDTH);
}

/** Sizes the columns to their content, and narrows the text columns to reserve width for the chart. */
export function layOutColumns(
  project: Project,
  rows: readonly GanttRow[],
  pageWidth: number,
  { columnKeys, format }: TableOptions,
): TableColumn[] {
  const longestNameWidth = rows.reduce(
    (width, row) => Math.max(width, getIndentWidth(row) + getCellWidth(getRowName(row), getNameFontSize(row))),
    MIN_NAME_WIDTH,
  );
  const nameWidth = Math.min(longestNameWidth, pageWidth * MAX_NAME_FRACTION);
  const columns: Omit<TableColumn, 'x'>[] = selectColumns(project.customFields, columnKeys).map((column) => ({
    ...column,
    width: getContentWidth(project, rows, column, format),
  }));
  columns.splice(columnKeys.filter((key) => key === 'wbs' || key === 'code').length, 0, {
    key: 'name',
    title: 'Task',
    width: nameWidth,
    isNumeric: false,
  });

  const sumWidths = (isNumeric: boolean): number =>
    columns.reduce((sum, column) => sum + (column.isNumeric === isNumeric ? column.width : 0), 0);
  const textScale = Math.min(1, (pageWidth * MAX_TABLE_FRACTION - sumWidths(true)) / sumWidths(false));
  let x = 0;
  return columns.map((column) => {
    const minWidth = column.key === 'name' ? MIN_NAME_WIDTH : MIN_COLUMN_WIDTH;
    const width = Math.ceil(column.isNumeric ? column.width : Math.max(minWidth, column.width * textScale));
    x += width;
    return { ...column, x: x - width, width };
  });
}
