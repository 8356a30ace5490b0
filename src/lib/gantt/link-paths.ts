import { clamp } from '../clamp';
import type { TaskType } from '../model/types';
import type { LinkRoute } from './link-routes';
import type { RowMetrics } from './row-metrics';
import { buildLinePath, buildPolygonPath } from './svg-path';
import { getWindowWidth, type TimeWindow } from './time-scale';

/** The row to draw links in. `type` is that of its own shape, which a link that drops onto it must stop at. */
interface LinkRow {
  index: number;
  type: TaskType;
}

/** The space between an arrowhead and its bar. */
const ARROW_GAP = 1;

/**
 * Returns the parts of `routes` inside one row, as one path to both stroke and fill.
 * Each line is its own subpath, so only the arrowheads have an area.
 */
export function buildLinkPath(
  routes: readonly LinkRoute[],
  row: LinkRow,
  timeWindow: TimeWindow,
  { rowHeight, centerY, halfHeights, arrowLength }: RowMetrics,
): string {
  const originX = timeWindow.startDay * timeWindow.dayWidth;
  const width = getWindowWidth(timeWindow);
  const subpaths = new Set<string>();
  const isInWindow = (x: number): boolean => x >= originX && x <= originX + width;

  function addVertical(x: number, fromY: number, toY: number): void {
    if (isInWindow(x)) subpaths.add(buildLinePath(x - originX, fromY, x - originX, toY));
  }

  function addHorizontal(y: number, fromX: number, toX: number): void {
    const [startX, endX] = [clamp(fromX - originX, 0, width), clamp(toX - originX, 0, width)];
    if (startX !== endX) subpaths.add(buildLinePath(startX, y, endX, y));
  }

  function addArrowhead(tipX: number, tipY: number, directionX: number, directionY: number): void {
    if (!isInWindow(tipX)) return;
    const [baseX, baseY] = [tipX - originX - directionX * arrowLength, tipY - directionY * arrowLength];
    const [offsetX, offsetY] = [(directionY * arrowLength) / 2, (directionX * arrowLength) / 2];
    subpaths.add(
      buildPolygonPath([
        [tipX - originX, tipY],
        [baseX + offsetX, baseY + offsetY],
        [baseX - offsetX, baseY - offsetY],
      ]),
    );
  }

  function addEndSegments({ fromRow, toRow, trunkX, approachX, toX }: LinkRoute): void {
    const directionY = toRow > fromRow ? 1 : -1;
    const edgeY = directionY === 1 ? 0 : rowHeight;
    if (toX === approachX) {
      const tipY = centerY - directionY * (halfHeights[row.type] + ARROW_GAP);
      addVertical(toX, edgeY, tipY - directionY * arrowLength);
      addArrowhead(toX, tipY, 0, directionY);
      return;
    }
    const laneY = edgeY + (directionY * arrowLength) / 2;
    const directionX = toX > approachX ? 1 : -1;
    const tipX = toX - directionX * ARROW_GAP;
    addVertical(trunkX, edgeY, laneY);
    addHorizontal(laneY, trunkX, approachX);
    addVertical(approachX, laneY, centerY);
    addHorizontal(centerY, approachX, tipX - directionX * arrowLength);
    addArrowhead(tipX, centerY, directionX, 0);
  }

  for (const route of routes) {
    const { fromRow, toRow, fromX, trunkX } = route;
    if (toRow === row.index) {
      addEndSegments(route);
    } else if (fromRow === row.index) {
      addHorizontal(centerY, fromX, trunkX);
      addVertical(trunkX, centerY, toRow > fromRow ? rowHeight : 0);
    } else if (fromRow < row.index !== toRow < row.index) {
      addVertical(trunkX, 0, rowHeight);
    }
  }
  return [...subpaths].join('');
}
