import { getBaselineSpans } from '../analysis/baseline-variance';
import { toEpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { BarColors } from './bar-colors';
import {
  buildBarPath,
  buildBaselinePath,
  buildDeadlinePath,
  buildProgressPath,
  getBarExtent,
  type Extent,
} from './bar-paths';
import { getBarSpans } from './bar-spans';
import { buildLinkPath } from './link-paths';
import { routeLinks, type LinkRoute } from './link-routes';
import { createRouteIndex } from './route-index';
import { getRowMetrics, type RowFrame, type RowMetrics } from './row-metrics';
import type { GanttRow, RowList } from './rows';
import type { SeriesName, ShapeKind } from './shape-paints';
import { getX, type TimeWindow } from './time-scale';

/** What the rows of one chart share, at one day width and row height. */
export interface ChartGeometry {
  project: Project;
  rows: readonly GanttRow[];
  metrics: RowMetrics;
  barColors: BarColors | null;
  /** Every link between two rows, drawn or not. */
  routes: readonly LinkRoute[];
  /** Returns only routes that are drawn. */
  getRoutesNearRow(rowIndex: number): LinkRoute[];
}

interface GeometryOptions {
  dayWidth: number;
  rowFrame: RowFrame;
  barColors?: BarColors | null;
  /** By default every link is drawn. */
  isRouteDrawn?(route: LinkRoute): boolean;
}

/** An SVG path in the coordinates of its row and window. */
export interface Shape {
  kind: ShapeKind;
  path: string;
  series?: SeriesName;
}

export function buildChartGeometry(
  project: Project,
  { rows, rowIndexes }: RowList,
  { dayWidth, rowFrame, barColors = null, isRouteDrawn }: GeometryOptions,
): ChartGeometry {
  const metrics = getRowMetrics(rowFrame);
  const routes = routeLinks(getSchedule(project), rowIndexes, dayWidth, metrics);
  const getRoutesNearRow = createRouteIndex(isRouteDrawn === undefined ? routes : routes.filter(isRouteDrawn));
  return { project, rows, metrics, barColors, routes, getRoutesNearRow };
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

function getTaskExtent({ project, metrics }: ChartGeometry, node: ScheduledTask, timeWindow: TimeWindow): Extent {
  return getBarExtent(node.task.type, getBarSpans(getSchedule(project))[node.index], timeWindow, metrics);
}

function getMilestoneKind({ isCritical, percentComplete }: ScheduledTask): ShapeKind {
  if (percentComplete === 100) return 'completedMilestone';
  return isCritical ? 'criticalMilestone' : 'milestone';
}

/** Returns a bar with its progress. */
function getBarShapes(geometry: ChartGeometry, node: ScheduledTask, timeWindow: TimeWindow): Shape[] {
  const { metrics, barColors } = geometry;
  const { type } = node.task;
  const extent = getTaskExtent(geometry, node, timeWindow);
  const path = buildBarPath(type, extent, timeWindow, metrics);
  if (type !== 'task') return [{ kind: type === 'summary' ? 'summary' : getMilestoneKind(node), path }];

  const progressPath = buildProgressPath(extent, node.percentComplete, timeWindow, metrics);
  const series = barColors?.taskSeries[node.index];
  if (node.isCritical && series === undefined) {
    return [
      { kind: 'criticalTask', path },
      { kind: 'criticalProgress', path: progressPath },
    ];
  }
  return [
    { kind: 'task', path, series },
    { kind: 'progress', path: progressPath, series },
    { kind: 'criticalOutline', path: node.isCritical ? path : '' },
  ];
}

function getTaskShapes(geometry: ChartGeometry, node: ScheduledTask, timeWindow: TimeWindow): Shape[] {
  const { project, metrics } = geometry;
  const { type, deadline } = node.task;
  const baseline = type === 'summary' ? null : getBaselineSpans(project)[node.index];
  const deadlineDay = deadline === null ? null : toEpochDay(deadline);
  return [
    { kind: 'baseline', path: baseline === null ? '' : buildBaselinePath(baseline, timeWindow, metrics) },
    ...getBarShapes(geometry, node, timeWindow),
    {
      kind: deadlineDay !== null && node.finishDay > deadlineDay ? 'missedDeadline' : 'deadline',
      path: deadlineDay === null ? '' : buildDeadlinePath(deadlineDay, timeWindow, metrics),
    },
  ];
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
    ...(row.kind === 'task' ? getTaskShapes(geometry, row.node, timeWindow) : []),
  ];
  return shapes.filter(({ path }) => path !== '');
}

/** Returns the x range that a task's bar and its links occupy, and its deadline when a label would cover that. */
export function getOccupiedExtent(
  geometry: ChartGeometry,
  node: ScheduledTask,
  timeWindow: TimeWindow,
  labelWidth: number,
): Extent {
  const { linkStubLength, arrowLength } = geometry.metrics;
  const { left, right } = getTaskExtent(geometry, node, timeWindow);
  const { deadline } = node.task;
  const deadlineX = deadline === null ? right : getX(timeWindow, toEpochDay(deadline) + 1);
  const isDeadlineNear = deadlineX > right && deadlineX < right + labelWidth + 3 * linkStubLength;
  return {
    left: left - 2 * linkStubLength - arrowLength,
    right: (isDeadlineNear ? deadlineX : right) + 2 * linkStubLength,
  };
}
