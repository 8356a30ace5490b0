import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { getBarColors } from '../gantt/bar-colors';
import type { ColorMode } from '../gantt/chart-display';
import { buildChartGeometry, type ChartGeometry } from '../gantt/chart-geometry';
import type { DayRange } from '../gantt/date-window';
import type { RowQuery } from '../gantt/row-query';
import { buildRows, type GanttRow } from '../gantt/rows';
import { DAY_WIDTHS, type TimeWindow } from '../gantt/time-scale';
import type { ZoomLevel } from '../model/settings';
import type { IsoDate, Project } from '../model/types';
import { getReferenceDate } from '../schedule/reference-date';
import type { DisplayFormat } from '../text/display-format';
import { selectRowsInRange } from './rows-in-range';
import { getCellLines, layOutColumns, type TableColumn, type TableOptions } from './table-columns';

/** Landscape, in points. */
export const PAPER_SIZES = {
  A4: { width: 842, height: 595 },
  A3: { width: 1191, height: 842 },
  Letter: { width: 792, height: 612 },
} as const;

export type PaperName = keyof typeof PAPER_SIZES;

export const PAGE_MARGIN = 28;
/** Of a row with one line of text. */
export const ROW_HEIGHT = 17;
export const LINE_HEIGHT = 9;
const ROW_FRAME = { rowHeight: ROW_HEIGHT, centerY: ROW_HEIGHT / 2, barHeight: 7.5 };
export const HEADER_TOP = PAGE_MARGIN + 38;
export const ROWS_TOP = HEADER_TOP + 28;
const FOOTER_HEIGHT = 46;
/** The legend of "Colour by" has up to two lines above the footer's own. */
export const COLOR_LEGEND_LINE_COUNT = 2;
export const LEGEND_LINE_HEIGHT = 12;
/** With more columns than leave this much, the page is wider than the paper and is scaled down to it. */
const MIN_CHART_WIDTH = 160;
/** A drawing as tall as the paper can overflow onto a blank page. */
export const PAPER_SLACK = 6;
/** Paper is read at a smaller scale than a phone. */
const PRINT_ZOOM_SCALE = 0.6;
/** The fraction of the range added at each end, so that a milestone on its first or last day shows whole. */
const RANGE_PADDING_FRACTION = 0.012;

export interface PrintOptions extends TableOptions {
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
  colorMode: ColorMode;
}

/** A row's position on its page. */
export interface PageRow {
  rowIndex: number;
  top: number;
  height: number;
}

export interface PrintLayout {
  project: Project;
  options: PrintOptions;
  pageWidth: number;
  pageHeight: number;
  columns: TableColumn[];
  chartLeft: number;
  geometry: ChartGeometry;
  referenceDay: EpochDay;
  /** One for each page down. */
  rowPages: PageRow[][];
  /** One for each page across. */
  timeWindows: TimeWindow[];
  pageCount: number;
}

/** The part of the chart on one page. Pages run across, then down. */
export interface PageContent {
  timeWindow: TimeWindow;
  pageRows: PageRow[];
  rowsBottom: number;
}

function splitRange({ range, zoom, paper }: PrintOptions, chartWidth: number): TimeWindow[] {
  const paddingDayCount = Math.ceil((range.lastDay - range.firstDay + 1) * RANGE_PADDING_FRACTION);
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

function getRowHeight(project: Project, row: GanttRow, columns: readonly TableColumn[], format: DisplayFormat): number {
  let lineCount = 1;
  for (const column of columns) {
    if (!column.isNumeric) lineCount = Math.max(lineCount, getCellLines(project, row, column, format).length);
  }
  return ROW_HEIGHT + (lineCount - 1) * LINE_HEIGHT;
}

function paginateRows(rowHeights: readonly number[], maxBottom: number): PageRow[][] {
  const pages: PageRow[][] = [];
  let top = ROWS_TOP;
  rowHeights.forEach((height, rowIndex) => {
    if (rowIndex === 0 || top + height > maxBottom) {
      pages.push([]);
      top = ROWS_TOP;
    }
    pages[pages.length - 1].push({ rowIndex, top, height });
    top += height;
  });
  return pages;
}

function getRowsBottom(pageRows: readonly PageRow[] = []): number {
  return pageRows.reduce((bottom, { height }) => bottom + height, ROWS_TOP);
}

export function buildPrintLayout(project: Project, options: PrintOptions): PrintLayout {
  const isImage = options.paper === 'image';
  const paper = PAPER_SIZES[options.paper === 'image' ? 'A4' : options.paper];
  const referenceDay = toEpochDay(getReferenceDate(project, options.today));
  const allRows = buildRows(project, options);
  const rowList = options.isLimitedToRange ? selectRowsInRange(allRows, options.range, referenceDay) : allRows;

  const columns = layOutColumns(project, rowList.rows, paper.width, options);
  const chartLeft = columns.reduce((x, column) => x + column.width, PAGE_MARGIN);
  const timeWindows = splitRange(options, Math.max(MIN_CHART_WIDTH, paper.width - PAGE_MARGIN - chartLeft));
  const { startDay, endDay, dayWidth } = timeWindows[0];
  const rowHeights = rowList.rows.map((row) => getRowHeight(project, row, columns, options.format));
  const barColors = getBarColors(project, options.colorMode, options.today);
  const footerHeight = FOOTER_HEIGHT + (barColors === null ? 0 : COLOR_LEGEND_LINE_COUNT * LEGEND_LINE_HEIGHT);
  const rowPages = paginateRows(rowHeights, isImage ? Infinity : paper.height - PAPER_SLACK - footerHeight);
  return {
    project,
    options,
    pageWidth: Math.round(chartLeft + (endDay - startDay) * dayWidth + PAGE_MARGIN),
    pageHeight: isImage ? getRowsBottom(rowPages[0]) + footerHeight : paper.height - PAPER_SLACK,
    columns,
    chartLeft,
    geometry: buildChartGeometry(project, rowList, { dayWidth, rowFrame: ROW_FRAME, today: options.today, barColors }),
    referenceDay,
    rowPages,
    timeWindows,
    pageCount: rowPages.length * timeWindows.length,
  };
}

export function getPageContent({ timeWindows, rowPages }: PrintLayout, pageIndex: number): PageContent {
  const pageRows = rowPages[Math.floor(pageIndex / timeWindows.length)];
  return { timeWindow: timeWindows[pageIndex % timeWindows.length], pageRows, rowsBottom: getRowsBottom(pageRows) };
}

/** The phone's web view lays out the whole document at once. */
export const MAX_PDF_PAGE_COUNT = 200;

/** Larger captures come out blank or run out of memory on some phones. */
const MAX_IMAGE_SIDE_PIXELS = 4096;
const MIN_IMAGE_SCALE = 1.5;
const MAX_IMAGE_SCALE = 3;

/** Returns the pixels per point at which to capture `layout`, or null when its text would be too small to read. */
export function getImageScale({ pageWidth, pageHeight }: PrintLayout): number | null {
  const scale = Math.min(MAX_IMAGE_SCALE, MAX_IMAGE_SIDE_PIXELS / Math.max(pageWidth, pageHeight));
  return scale < MIN_IMAGE_SCALE ? null : scale;
}

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Returns the paper that is usual in the region of the BCP 47 `languageTag`. */
export function getDefaultPaper(languageTag: string): PaperName {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'Letter' : 'A4';
}
