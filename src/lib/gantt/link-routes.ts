import type { Link, Schedule } from '../schedule/types';
import { getTaskSpan } from './bar-spans';
import type { RowMetrics } from './row-metrics';
import { NO_ROW, type GanttRow } from './rows';

/**
 * The path of one link. It leaves the predecessor at `fromX`, runs along the row to `trunkX`, crosses the rows in
 * between, steps to `approachX` at the edge of the successor's row, and ends at `toX`. Each x is from epoch day 0.
 */
export interface LinkRoute {
  link: Link;
  fromRow: number;
  toRow: number;
  fromX: number;
  trunkX: number;
  approachX: number;
  /** Equal to `trunkX` for a link that drops straight onto its successor. */
  toX: number;
  isCritical: boolean;
}

interface RouteContext {
  dayWidth: number;
  metrics: RowMetrics;
  schedule: Schedule;
}

function routeLink(
  link: Link,
  fromRow: number,
  toRow: number,
  { schedule, dayWidth, metrics }: RouteContext,
): LinkRoute {
  const { isFromFinish, isToFinish } = link;
  const predecessor = schedule.tasks[link.predecessorIndex];
  const successor = schedule.tasks[link.successorIndex];
  const { linkStubLength, arrowLength, halfHeights } = metrics;
  const fromSpan = getTaskSpan(schedule, predecessor.index);
  const toSpan = getTaskSpan(schedule, successor.index);
  const fromX = (isFromFinish ? fromSpan.endDay : fromSpan.startDay) * dayWidth;
  const toEndX = (isToFinish ? toSpan.endDay : toSpan.startDay) * dayWidth;
  const isDriver = successor.driver === link || successor.finishDriver === link || successor.boundDriver === link;
  const isCritical = isDriver && predecessor.isCritical && successor.isCritical;

  const fromSide = isFromFinish ? 1 : -1;
  const toSide = isToFinish ? 1 : -1;
  const exitX =
    fromX + fromSide * (linkStubLength + (predecessor.task.type === 'milestone' ? halfHeights.milestone : 0));
  const toX = toEndX + toSide * (successor.task.type === 'milestone' ? halfHeights.milestone : 0);
  const entryX = toX + toSide * (linkStubLength + arrowLength);

  if (isFromFinish && !isToFinish) {
    // The link turns down just after its predecessor, or from under it, which leaves that row free for its label.
    const turnX = Math.min(exitX, entryX);
    if (toEndX >= fromX && turnX >= fromSpan.startDay * dayWidth) {
      return { link, fromRow, toRow, fromX, trunkX: turnX, approachX: turnX, toX, isCritical };
    }
    const dropX = toEndX + Math.min(linkStubLength, ((toSpan.endDay - toSpan.startDay) * dayWidth) / 2);
    if (dropX >= fromX) return { link, fromRow, toRow, fromX, trunkX: dropX, approachX: dropX, toX: dropX, isCritical };
  }

  // The route has one vertical segment when some x is outside both bars. Otherwise it has two.
  const canUseEntry = (entryX - exitX) * fromSide >= 0;
  const trunkX = canUseEntry ? entryX : exitX;
  const approachX = canUseEntry || fromSide === toSide ? trunkX : entryX;
  return { link, fromRow, toRow, fromX, trunkX, approachX, toX, isCritical };
}

/** Routes each link whose ends are in two different rows. `rowIndexes` is by task index. */
export function routeLinks(
  schedule: Schedule,
  rowIndexes: Int32Array,
  dayWidth: number,
  metrics: RowMetrics,
): LinkRoute[] {
  const context = { schedule, dayWidth, metrics };
  const routes: LinkRoute[] = [];
  function addRoute(link: Link): void {
    const fromRow = rowIndexes[link.predecessorIndex];
    const toRow = rowIndexes[link.successorIndex];
    if (fromRow === NO_ROW || toRow === NO_ROW || fromRow === toRow) return;
    routes.push(routeLink(link, fromRow, toRow, context));
  }
  for (const node of schedule.tasks) node.outgoingLinks.forEach(addRoute);
  for (const { ignoredLink } of schedule.graph.cycles) addRoute(ignoredLink);
  return routes;
}

/** Fewer than the rows of any screen, so that a nearby link has an end in view wherever it is drawn. */
const MAX_NEARBY_ROW_DISTANCE = 5;

function isOwnRow(row: GanttRow, taskIndex: number): boolean {
  return row.kind === 'task' && row.node.index === taskIndex;
}

/**
 * Returns whether `route` joins two tasks that have rows of their own, and is too short on both axes to cross a chart
 * `chartWidth` wide without an end in it.
 */
export function isNearbyRoute(route: LinkRoute, rows: readonly GanttRow[], chartWidth: number): boolean {
  const { link, fromRow, toRow, fromX, toX } = route;
  if (!isOwnRow(rows[fromRow], link.predecessorIndex) || !isOwnRow(rows[toRow], link.successorIndex)) return false;
  return Math.abs(toRow - fromRow) <= MAX_NEARBY_ROW_DISTANCE && Math.abs(toX - fromX) <= chartWidth;
}
