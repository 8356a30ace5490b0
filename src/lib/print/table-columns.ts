import { COLUMN_TITLES, getCellText, type ColumnKey } from '../gantt/row-text';
import type { GanttRow } from '../gantt/rows';
import { estimateTextWidth } from '../gantt/text-width';
import { getWbsCodes } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';

export const TABLE_FONT_SIZE = 7.5;
export const CELL_PADDING = 4;

const INDENT_WIDTH = 7;
const MAX_INDENT_DEPTH = 8;
const MIN_NAME_WIDTH = 110;
const MAX_WBS_WIDTH = 64;
const MAX_NAME_SHARE = 0.27;

export interface TableColumn {
  key: ColumnKey | 'name';
  title: string;
  /** From the left edge of the table. */
  x: number;
  width: number;
  isNumeric: boolean;
}

export function getIndentWidth(row: GanttRow): number {
  return row.kind === 'task' ? Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH : 0;
}

export function getRowName(row: GanttRow): string {
  return row.kind === 'task' ? row.node.task.name : row.title;
}

/** A printed date always has its year, because the page outlives the year in which it is made. */
export function getPrintedCellText(
  project: Project,
  node: ScheduledTask,
  key: ColumnKey,
  format: DisplayFormat,
): string {
  if (key === 'start') return format.formatDayWithYear(node.startDay);
  if (key === 'finish') return format.formatDayWithYear(node.finishDay);
  return getCellText(project, node, key, format);
}

function getCellWidth(text: string): number {
  return estimateTextWidth(text, TABLE_FONT_SIZE) + 2 * CELL_PADDING;
}

function getDateWidth(project: Project, format: DisplayFormat): number {
  // Three-week steps sample every month name, and both one- and two-digit days.
  const { startDay } = getSchedule(project);
  const sampleDays = Array.from({ length: 18 }, (_value, index) => startDay + index * 21);
  return Math.max(...sampleDays.map((day) => getCellWidth(format.formatDayWithYear(day))));
}

/** Sizes the columns to their content. They are the same on every page. */
export function layOutColumns(
  project: Project,
  rows: readonly GanttRow[],
  pageWidth: number,
  format: DisplayFormat,
): TableColumn[] {
  const wbsCodes = getWbsCodes(project.tasks);
  let wbsWidth = getCellWidth(COLUMN_TITLES.wbs);
  let nameWidth = MIN_NAME_WIDTH;
  for (const row of rows) {
    nameWidth = Math.max(nameWidth, getIndentWidth(row) + getCellWidth(getRowName(row)));
    if (row.kind === 'task') wbsWidth = Math.max(wbsWidth, getCellWidth(wbsCodes[row.node.index]));
  }

  const dateWidth = getDateWidth(project, format);
  const widths: [TableColumn['key'], number][] = [
    ['wbs', Math.min(wbsWidth, MAX_WBS_WIDTH)],
    ['name', Math.min(nameWidth, pageWidth * MAX_NAME_SHARE)],
    ['duration', getCellWidth('999.99d')],
    ['start', dateWidth],
    ['finish', dateWidth],
    ['progress', getCellWidth('100% ')],
  ];
  const columns: TableColumn[] = [];
  let x = 0;
  for (const [key, width] of widths) {
    const title = key === 'name' ? 'Task' : COLUMN_TITLES[key];
    columns.push({ key, title, x, width: Math.ceil(width), isNumeric: key !== 'name' && key !== 'wbs' });
    x += Math.ceil(width);
  }
  return columns;
}
