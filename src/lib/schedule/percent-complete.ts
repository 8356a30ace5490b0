import { getMinutesPerDay } from '../calendar/durations';
import type { NodeNetwork } from './network';

/** Sums over the leaf descendants of a summary, or over all leaves of the project. */
interface ProgressTotals {
  leafCount: number;
  percentSum: number;
  durationMinutes: number;
  durationWeightedPercentSum: number;
}

function createTotals(): ProgressTotals {
  return { leafCount: 0, percentSum: 0, durationMinutes: 0, durationWeightedPercentSum: 0 };
}

function getPercent({ leafCount, percentSum, durationMinutes, durationWeightedPercentSum }: ProgressTotals): number {
  if (leafCount === 0) return 0;
  if (percentSum === leafCount * 100) return 100;
  const mean = durationMinutes > 0 ? durationWeightedPercentSum / durationMinutes : percentSum / leafCount;
  return Math.min(99, Math.round(mean));
}

/** Sets `percentComplete` on each summary of `network`, and returns the project's. Inactive tasks do not count. */
export function rollUpPercentComplete(network: NodeNetwork): number {
  const nodes = network.tasks;
  let firstIndex = 0;
  while (firstIndex < nodes.length && nodes[firstIndex].percentComplete === 0) firstIndex++;
  if (firstIndex === nodes.length) return 0;
  const minutesPerDay = getMinutesPerDay(network);
  const projectTotals = createTotals();
  const totalsByIndex = new Array<ProgressTotals | null>(nodes.length).fill(null);
  for (let index = nodes.length - 1; index >= 0; index--) {
    const node = nodes[index];
    if (!node.isActive) continue;
    const ownTotals = totalsByIndex[index];
    const parentTotals = node.parent === null ? projectTotals : (totalsByIndex[node.parent.index] ??= createTotals());
    if (ownTotals === null) {
      const { task } = node;
      // An elapsed day weighs as much as a working day, and a spanning task repeats the time of others.
      const weight = task.spanKind === null ? Math.round(task.durationDays * minutesPerDay) : 0;
      parentTotals.leafCount += 1;
      parentTotals.percentSum += node.percentComplete;
      parentTotals.durationMinutes += weight;
      parentTotals.durationWeightedPercentSum += weight * node.percentComplete;
    } else {
      node.percentComplete = getPercent(ownTotals);
      parentTotals.leafCount += ownTotals.leafCount;
      parentTotals.percentSum += ownTotals.percentSum;
      parentTotals.durationMinutes += ownTotals.durationMinutes;
      parentTotals.durationWeightedPercentSum += ownTotals.durationWeightedPercentSum;
    }
  }
  return getPercent(projectTotals);
}
