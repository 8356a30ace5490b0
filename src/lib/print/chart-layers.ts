import { getStatusLineDay } from '../gantt/bar-spans';
import { getRowShapes } from '../gantt/chart-geometry';
import { getHeaderTicks, TICK_PADDING, type HeaderTicks } from '../gantt/header-ticks';
import { getShapePaint, type Shape } from '../gantt/shape-paints';
import { buildLinePath } from '../gantt/svg-path';
import { getNonWorkingSpans, getX, type TimeWindow } from '../gantt/time-scale';
import { memoizeByReference } from '../memoize';
import { getSchedule } from '../schedule/calculate-schedule';
import {
  createHairlines,
  createRect,
  getTextBaseline,
  type SceneLayer,
  type ScenePath,
  type SceneText,
} from './page-scene';
import { HEADER_TOP, PAGE_MARGIN, ROWS_TOP, type PageContent, type PrintLayout } from './print-layout';

const HEADER_FONT_SIZE = 7;
const STROKE_SCALE = 0.5;
export const STATUS_LINE_WIDTH = 1;

export function paintShape({ kind, path, series }: Shape, origin: { x: number; y: number }): ScenePath {
  const { fill, stroke, strokeWidth } = getShapePaint(kind, series);
  return { path, origin, fill: fill ?? undefined, stroke, strokeWidth: strokeWidth * STROKE_SCALE };
}

function buildHeaderTexts({ major, minor, isMinorCentered }: HeaderTicks, chartLeft: number): SceneText[] {
  const rowHeight = (ROWS_TOP - HEADER_TOP) / 2;
  const majorY = getTextBaseline(HEADER_TOP + rowHeight * 0.55, HEADER_FONT_SIZE);
  const minorY = getTextBaseline(HEADER_TOP + rowHeight * 1.45, HEADER_FONT_SIZE);
  return [
    ...major.map(({ label, x }): SceneText => ({
      text: label,
      x: chartLeft + x + TICK_PADDING,
      y: majorY,
      fontSize: HEADER_FONT_SIZE,
      color: 'text',
      isBold: true,
    })),
    ...minor.map(({ label, x, width }): SceneText => ({
      text: label,
      x: chartLeft + x + (isMinorCentered ? width / 2 : TICK_PADDING),
      y: minorY,
      fontSize: HEADER_FONT_SIZE,
      color: 'textSecondary',
      anchor: isMinorCentered ? 'middle' : 'start',
    })),
  ];
}

/** The pages of one time window share their ticks. */
const getTickLookup = memoizeByReference(({ options }: PrintLayout) =>
  memoizeByReference((timeWindow: TimeWindow) =>
    getHeaderTicks(timeWindow, { ...options, fontSize: HEADER_FONT_SIZE }),
  ),
);

function buildGridLayer(layout: PrintLayout, { timeWindow, pageRows, rowsBottom }: PageContent): SceneLayer {
  const { project, chartLeft, pageWidth } = layout;
  const chartRight = pageWidth - PAGE_MARGIN;
  const ticks = getTickLookup(layout)(timeWindow);
  const shadedDays = getNonWorkingSpans(getSchedule(project).workingTime, timeWindow).map(({ startDay, endDay }) =>
    createRect(
      chartLeft + getX(timeWindow, startDay),
      ROWS_TOP,
      chartLeft + getX(timeWindow, endDay),
      rowsBottom,
      'nonWorkingDay',
    ),
  );
  const gridLines = createHairlines([
    ...ticks.major.map(({ x }) => buildLinePath(chartLeft + x, HEADER_TOP, chartLeft + x, rowsBottom)),
    ...(shadedDays.length > 0 ? [] : ticks.minor).map(({ x }) =>
      buildLinePath(chartLeft + x, ROWS_TOP, chartLeft + x, rowsBottom),
    ),
    ...pageRows.map(({ top }) => buildLinePath(chartLeft, top, chartRight, top)),
  ]);
  return {
    paths: [createRect(chartLeft, HEADER_TOP, chartRight, ROWS_TOP, 'surfaceMuted'), ...shadedDays, gridLines],
    texts: buildHeaderTexts(ticks, chartLeft),
  };
}

function buildStatusLine(
  { project, options, chartLeft }: PrintLayout,
  { timeWindow, rowsBottom }: PageContent,
): ScenePath[] {
  const day = getStatusLineDay(project, options.today);
  if (day < timeWindow.startDay || day > timeWindow.endDay) return [];
  const x = chartLeft + getX(timeWindow, day);
  return [{ path: buildLinePath(x, ROWS_TOP, x, rowsBottom), stroke: 'accent', strokeWidth: STATUS_LINE_WIDTH }];
}

/** Returns the date header, grid, bars, links and status line. Bars overdraw the chart's sides. */
export function buildChartLayers(layout: PrintLayout, content: PageContent): SceneLayer[] {
  const { geometry, chartLeft } = layout;
  const shapePaths = content.pageRows.flatMap(({ rowIndex, top, height }) => {
    const metrics = { ...geometry.metrics, rowHeight: height, centerY: height / 2 };
    const shapes = getRowShapes({ ...geometry, metrics }, rowIndex, content.timeWindow);
    return shapes.map((shape) => paintShape(shape, { x: chartLeft, y: top }));
  });
  return [buildGridLayer(layout, content), { paths: [...shapePaths, ...buildStatusLine(layout, content)], texts: [] }];
}
