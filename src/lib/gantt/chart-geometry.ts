import { getBaselineSpans } from '../analysis/baseline-variance';
import { toEpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { buildBarPath, buildBaselinePath, buildDeadlinePath, buildProgressPath, getBarExtent } from './bar-paths';
import { getBarSpans } from './bar-spans';
import { buildLinkPath } from './link-paths';
import { routeLinks, type LinkRoute } from './link-routes';
import { createRouteIndex } from './route-index';
import { getRowMetrics, type RowMetrics } from './row-metrics';
import type { GanttRow, RowList } from './rows';
import type { ShapeKind } from './shape-paints';
import type { TimeWindow } from './time-scale';

/** What the rows of one chart share, at one day width and row height. */
export interface ChartGeometry {
  project: Project;
  rows: readonly GanttRow[];
  metrics: RowMetrics;
  routes: readonly LinkRoute[];
  getRoutesNearRow(rowIndex: number): LinkRoute[];
}

/** An SVG path in the coordinates of its row and window. The path is empty when there is nothing to draw. */
export interface Shape {
  kind: ShapeKind;
  path: string;
}

export function buildChartGeometry(
  project: Project,
  { rows, rowIndexes }: RowList,
  { dayWidth, rowHeight }: { dayWidth: number; rowHeight: number },
): ChartGeometry {
  const metrics = getRowMetrics(rowHeight);
  const routes = routeLinks(getSchedule(project), rowIndexes, dayWidth, metrics);
  return { project, rows, metrics, routes, getRoutesNearRow: createRouteIndex(routes) };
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

export function getLinkShapes(geometry: ChartGeometry, rowIndex: number, timeWindow: TimeWindow): Shape[] {
  const routes = geometry.getRoutesNearRow(rowIndex);
  return (['link', 'criticalLink'] as const).map((kind) => {
    const routesOfKind = routes.filter(({ isCritical }) => isCritical === (kind === 'criticalLink'));
    return { kind, path: getRowLinkPath(geometry, routesOfKind, rowIndex, timeWindow) };
  });
}

function getBarKind({ task, isCritical, percentComplete }: ScheduledTask): ShapeKind {
  if (task.type === 'summary') return 'summary';
  if (task.type === 'task') return isCritical ? 'criticalTask' : 'task';
  if (percentComplete === 100) return 'completedMilestone';
  return isCritical ? 'criticalMilestone' : 'milestone';
}

/** Returns the baseline, bar, progress and deadline of a task. */
export function getBarShapes(
  { project, metrics }: ChartGeometry,
  node: ScheduledTask,
  timeWindow: TimeWindow,
): Shape[] {
  const { type, deadline } = node.task;
  const extent = getBarExtent(type, getBarSpans(getSchedule(project))[node.index], timeWindow, metrics);
  const baseline = type === 'summary' ? null : getBaselineSpans(project)[node.index];
  const deadlineDay = deadline === null ? null : toEpochDay(deadline);
  return [
    { kind: 'baseline', path: baseline === null ? '' : buildBaselinePath(baseline, timeWindow, metrics) },
    { kind: getBarKind(node), path: buildBarPath(type, extent, timeWindow, metrics) },
    {
      kind: node.isCritical ? 'criticalProgress' : 'progress',
      path: type === 'task' ? buildProgressPath(extent, node.percentComplete, timeWindow, metrics) : '',
    },
    {
      kind: deadlineDay !== null && node.finishDay > deadlineDay ? 'missedDeadline' : 'deadline',
      path: deadlineDay === null ? '' : buildDeadlinePath(deadlineDay, timeWindow, metrics),
    },
  ];
}

/** Returns all that a row draws, back to front. `timeWindow` must have the day width of `geometry`. */
export function getRowShapes(geometry: ChartGeometry, rowIndex: number, timeWindow: TimeWindow): Shape[] {
  const row = geometry.rows[rowIndex];
  const barShapes = row.kind === 'task' ? getBarShapes(geometry, row.node, timeWindow) : [];
  return [...getLinkShapes(geometry, rowIndex, timeWindow), ...barShapes];
}
