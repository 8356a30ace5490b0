import { getOwnCost } from '../../analysis/cost';
import { memoizeByReference } from '../../memoize';
import { sumSubtrees } from '../../model/outline';
import type { Project } from '../../model/types';
import type { Link, Schedule } from '../../schedule/types';

/** Returns the cost of each task with its descendants, by task index, as if active: these formats have no inactive tasks. */
export const getFileCosts = memoizeByReference((project: Project): number[] => {
  const ownCosts = project.tasks.map((task) => getOwnCost(project, task));
  return sumSubtrees(project.tasks, ownCosts);
});

/** Returns the links at one `end` of each task, by task index, including those ignored to break a cycle. */
export function listTaskLinks({ graph }: Schedule, end: 'predecessor' | 'successor'): (readonly Link[])[] {
  const links = [...(end === 'successor' ? graph.incomingLinks : graph.outgoingLinks)];
  for (const { ignoredLink } of graph.cycles) {
    const index = end === 'successor' ? ignoredLink.successorIndex : ignoredLink.predecessorIndex;
    links[index] = [...links[index], ignoredLink];
  }
  return links;
}

const PRECISION = 1e6;

/** Returns `value` with a decimal point and at most six decimals, without floating-point error or an exponent. */
export function formatFileDecimal(value: number): string {
  return String(Math.round(value * PRECISION) / PRECISION);
}

/** Returns an assignment's units with at most ten decimals. With six, the cost of a long task would change. */
export function formatFileUnits(units: number): string {
  return units.toFixed(10).replace(/\.?0+$/, '');
}
