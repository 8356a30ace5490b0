import { memoizeByValue } from '../memoize';
import type { LinkRoute } from './link-routes';

const BLOCK_ROW_COUNT = 32;
/** A block is collected from its section's routes, which keeps printing every row from taking quadratic time. */
const SECTION_ROW_COUNT = 32 * BLOCK_ROW_COUNT;

function collectBlockRoutes(routes: readonly LinkRoute[], firstRow: number, rowCount: number): LinkRoute[] {
  const lastRow = firstRow + rowCount - 1;
  const blockRoutes: LinkRoute[] = [];
  const trunkKeys = new Set<number>();
  for (let index = 0; index < routes.length; index++) {
    const route = routes[index];
    const isDownward = route.fromRow < route.toRow;
    const topRow = isDownward ? route.fromRow : route.toRow;
    const bottomRow = isDownward ? route.toRow : route.fromRow;
    if (topRow > lastRow || bottomRow < firstRow) continue;
    if (topRow < firstRow && bottomRow > lastRow) {
      // Links that pass the whole block at one x, in one colour, draw the same line.
      const trunkKey = Math.round(route.trunkX) * 2 + (route.isCritical ? 1 : 0);
      if (trunkKeys.has(trunkKey)) continue;
      trunkKeys.add(trunkKey);
    }
    blockRoutes.push(route);
  }
  return blockRoutes;
}

/**
 * Returns a lookup of the routes near a row: a superset of those that the row draws. Each block of rows is
 * collected on first use, so a row never scans every link of the plan.
 */
export function createRouteIndex(routes: readonly LinkRoute[]): (rowIndex: number) => LinkRoute[] {
  const getSectionRoutes = memoizeByValue((firstRow: number) =>
    collectBlockRoutes(routes, firstRow, SECTION_ROW_COUNT),
  );
  const getBlockRoutes = memoizeByValue((firstRow: number) =>
    collectBlockRoutes(getSectionRoutes(firstRow - (firstRow % SECTION_ROW_COUNT)), firstRow, BLOCK_ROW_COUNT),
  );
  return (rowIndex) => getBlockRoutes(rowIndex - (rowIndex % BLOCK_ROW_COUNT));
}
