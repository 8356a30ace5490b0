import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { BarColors } from './bar-colors';
import { buildLinkPath } from './link-paths';
import { routeLinks, type LinkRoute } from './link-routes';
import { createRouteIndex } from './route-index';
import { getRowMetrics, type RowFrame } from './row-metrics';
import type { GanttRow, RowList } from './rows';
import type { Shape } from './shape-paints';
import { getOccurrenceShapes, getTaskShapes, type BarContext } from './task-shapes';
import type { TimeWindow } from './time-scale';

/** What the rows of one chart share, at one day width and row height. */
export interface ChartGeometry extends BarContext {
  rows: readonly GanttRow[];
  /** Every link between two rows, drawn or not. */
  routes: readonly LinkRoute[];
  /** Returns only routes that are drawn. */
  getRoutesNearRow(rowIndex: number): LinkRoute[];
}

interface GeometryOptions {
  dayWidth: number;
  rowFrame: RowFrame;
  today: IsoDate;
  barColors?: BarColors | null;
  /** By default every link is drawn. */
  isRouteDrawn?(route: LinkRoute): boolean;
}

export function buildChartGeometry(
  project: Project,
  { rows, rowIndexes }: RowList,
  { dayWidth, rowFrame, today, barColors = null, isRouteDrawn }: GeometryOptions,
): ChartGeometry {
  const metrics = getRowMetrics(rowFrame);
  const routes = routeLinks(getSchedule(project), rowIndexes, dayWidth, metrics);
  const getRoutesNearRow = createRouteIndex(isRouteDrawn === undefined ? routes : routes.filter(isRouteDrawn));
  return {
    project,
    rows,
    metrics,
    barColors,
    cutoffInstant: getCutoffInstant(project, today),
    routes,
    getRoutesNearRow,
  };
}

/** Returns the parts of `routes` that the row at `rowIndex` draws. */
export function getRowLinkPath(
  { rows, metrics }: ChartGeometry,
  routes: readonly LinkRoute[],
  rowIndex: number,
  timeWindow: TimeWindow,
): string {
  const row = rows[rowIndex];
  const type = row.kind === 'task' ? row.node.task.type : 'summary';
  return buildLinkPath(routes, { index: rowIndex, type }, timeWindow, metrics);
}

function getLinkShapes(geometry: ChartGeometry, rowIndex: number, timeWindow: TimeWindow): Shape[] {
  const routes = geometry.getRoutesNearRow(rowIndex);
  return (['link', 'criticalLink'] as const).map((kind) => {
    const routesOfKind = routes.filter(({ isCritical }) => isCritical === (kind === 'criticalLink'));
    return { kind, path: getRowLinkPath(geometry, routesOfKind, rowIndex, timeWindow) };
  });
}

function getBarShapes(geometry: ChartGeometry, row: GanttRow, timeWindow: TimeWindow): Shape[] {
  if (row.kind === 'group') return [];
  const isCollapsedSeries = row.node.task.isRecurring && row.isExpanded === false;
  return (isCollapsedSeries ? getOccurrenceShapes : getTaskShapes)(geometry, row.node, timeWindow);
}

/** Returns all that a row draws, back to front. `timeWindow` must have the day width of `geometry`. */
export function getRowShapes(
  geometry: ChartGeometry,
  rowIndex: number,
  timeWindow: TimeWindow,
  selectedLinkPath = '',
): Shape[] {
  const row = geometry.rows[rowIndex];
  const shapes: Shape[] = [
    ...getLinkShapes(geometry, rowIndex, timeWindow),
    { kind: 'selectedLink', path: selectedLinkPath },
    ...getBarShapes(geometry, row, timeWindow),
  ];
  return shapes.filter(({ path }) => path !== '');
}
