import { buildChartGeometry, type ChartGeometry } from '../gantt/chart-geometry';
import type { RowQuery } from '../gantt/row-query';
import { buildRows } from '../gantt/rows';
import { DAY_WIDTHS, type TimeWindow } from '../gantt/time-scale';
import type { ZoomLevel } from '../model/settings';
import type { IsoDate, Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { selectRowsInRange, type DayRange } from './rows-in-range';
import { layOutColumns, type TableColumn } from './table-columns';

/** Landscape, in points. */
export const PAPER_SIZES = {
  A4: { width: 842, height: 595 },
  A3: { width: 1191, height: 842 },
  Letter: { width: 792, height: 612 },
} as const;

export type PaperName = keyof typeof PAPER_SIZES;

export const PAGE_MARGIN = 28;
export const ROW_HEIGHT = 17;
export const HEADER_TOP = PAGE_MARGIN + 38;
export const ROWS_TOP = HEADER_TOP + 28;
const FOOTER_HEIGHT = 46;
/** A drawing as tall as the paper can spill onto a blank page. */
const PAPER_SLACK = 6;
/** Paper is read at a smaller scale than a phone. */
const PRINT_ZOOM_SCALE = 0.6;
/** The share of the range added at each end, so that a milestone on its first or last day shows whole. */
const RANGE_PADDING_SHARE = 0.012;

export interface PrintOptions {
  /** `image` is one page that grows to hold everything. */
  paper: PaperName | 'image';
  /** `fit` scales the range to one page width. */
  zoom: ZoomLevel | 'fit';
  range: DayRange;
  isLimitedToRange: boolean;
  query: RowQuery;
  collapsedTaskIds: readonly string[];
  today: IsoDate;
  weekStart: number;
  format: DisplayFormat;
}

export interface PrintLayout {
  project: Project;
  options: PrintOptions;
  pageWidth: number;
  pageHeight: number;
  columns: TableColumn[];
  chartLeft: number;
  geometry: ChartGeometry;
  rowsPerPage: number;
  /** One for each page across. */
  timeWindows: TimeWindow[];
  pageCount: number;
}

/** The part of the chart on one page. Pages run across, then down. */
export interface PageContent {
  timeWindow: TimeWindow;
  rowIndexes: number[];
  rowsBottom: number;
}

function splitRange({ range, zoom, paper }: PrintOptions, chartWidth: number): TimeWindow[] {
  const paddingDayCount = Math.ceil((range.lastDay - range.firstDay + 1) * RANGE_PADDING_SHARE);
  const firstDay = range.firstDay - paddingDayCount;
  const dayCount = range.lastDay + paddingDayCount + 1 - firstDay;
  const zoomedWidth =
    zoom === 'fit' ? chartWidth : Math.max(chartWidth, dayCount * DAY_WIDTHS[zoom] * PRINT_ZOOM_SCALE);
  if (paper === 'image') return [{ startDay: firstDay, endDay: firstDay + dayCount, dayWidth: zoomedWidth / dayCount }];

  const daysPerPage = Math.ceil(dayCount / Math.ceil(zoomedWidth / chartWidth));
  return Array.from({ length: Math.ceil(dayCount / daysPerPage) }, (_value, index) => ({
    startDay: firstDay + index * daysPerPage,
    endDay: firstDay + (index + 1) * daysPerPage,
    dayWidth: chartWidth / daysPerPage,
  }));
}

export function buildPrintLayout(project: Project, options: PrintOptions): PrintLayout {
  const isImage = options.paper === 'image';
  const paper = PAPER_SIZES[options.paper === 'image' ? 'A4' : options.paper];
  const allRows = buildRows(project, options);
  const rowList = options.isLimitedToRange ? selectRowsInRange(allRows, options.range) : allRows;
  const rowCount = rowList.rows.length;

  const columns = layOutColumns(project, rowList.rows, paper.width, options.format);
  const chartLeft = columns.reduce((x, column) => x + column.width, PAGE_MARGIN);
  const timeWindows = splitRange(options, paper.width - PAGE_MARGIN - chartLeft);
  const { startDay, endDay, dayWidth } = timeWindows[0];
  const pageHeight = isImage ? ROWS_TOP + rowCount * ROW_HEIGHT + FOOTER_HEIGHT : paper.height - PAPER_SLACK;
  const rowsPerPage = Math.max(1, Math.floor((pageHeight - ROWS_TOP - FOOTER_HEIGHT) / ROW_HEIGHT));
  return {
    project,
    options,
    pageWidth: Math.round(chartLeft + (endDay - startDay) * dayWidth + PAGE_MARGIN),
    pageHeight,
    columns,
    chartLeft,
    geometry: buildChartGeometry(project, rowList, { dayWidth, rowHeight: ROW_HEIGHT }),
    rowsPerPage,
    timeWindows,
    pageCount: Math.ceil(rowCount / rowsPerPage) * timeWindows.length,
  };
}

export function getPageContent({ timeWindows, rowsPerPage, geometry }: PrintLayout, pageIndex: number): PageContent {
  const firstRowIndex = Math.floor(pageIndex / timeWindows.length) * rowsPerPage;
  const rowCount = Math.min(rowsPerPage, geometry.rows.length - firstRowIndex);
  return {
    timeWindow: timeWindows[pageIndex % timeWindows.length],
    rowIndexes: Array.from({ length: rowCount }, (_value, index) => firstRowIndex + index),
    rowsBottom: ROWS_TOP + rowCount * ROW_HEIGHT,
  };
}

/** Returns the top of the page's row number `position`, counted from 0. */
export function getRowTop(position: number): number {
  return ROWS_TOP + position * ROW_HEIGHT;
}
