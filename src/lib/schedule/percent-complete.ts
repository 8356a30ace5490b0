import { getMinutesPerDay } from '../calendar/durations';
import { MAX_UNFINISHED_PERCENT } from '../model/limits';
import { sumSubtrees } from '../model/outline';
import type { Task } from '../model/types';
import type { NodeNetwork } from './network';

/** Each list is by task index. */
type ProgressColumns = [
  leafCounts: Float64Array,
  percents: Float64Array,
  weights: Float64Array,
  weightedPercents: Float64Array,
];

/** Returns the values of the active leaves of `network`, and 0 for other tasks. */
function listLeafProgress(network: NodeNetwork): ProgressColumns {
  const nodes = network.tasks;
  const minutesPerDay = getMinutesPerDay(network);
  const leafCounts = new Float64Array(nodes.length);
  const [percents, weights, weightedPercents] = [leafCounts.slice(), leafCounts.slice(), leafCounts.slice()];
  for (let index = 0, count = nodes.length; index < count; index++) {
    const { task, isSummary, isActive, percentComplete } = nodes[index];
    if (isSummary || !isActive) continue;
    // An elapsed day has the weight of a working day, and a spanning task repeats the time of others.
    const weight = task.spanKind === null ? Math.round(task.durationDays * minutesPerDay) : 0;
    leafCounts[index] = 1;
    percents[index] = percentComplete;
    weights[index] = weight;
    weightedPercents[index] = weight * percentComplete;
  }
  return [leafCounts, percents, weights, weightedPercents];
}

/** Returns the mean percent of `leafCount` tasks, weighted unless all weights are 0. */
function getMeanPercent(leafCount: number, percentSum: number, weightSum: number, weightedPercentSum: number): number {
  if (leafCount === 0) return 0;
  if (percentSum === leafCount * 100) return 100;
  const mean = weightSum > 0 ? weightedPercentSum / weightSum : percentSum / leafCount;
  return Math.min(MAX_UNFINISHED_PERCENT, Math.round(mean));
}

/**
 * Sets `percentComplete` on each summary of `network`, and returns the project's. `tasks` supplies the outline.
 * Inactive tasks do not count.
 */
export function rollUpPercentComplete(network: NodeNetwork, tasks: readonly Task[]): number {
  const nodes = network.tasks;
  let firstIndex = 0;
  while (firstIndex < nodes.length && nodes[firstIndex].percentComplete === 0) firstIndex++;
  if (firstIndex === nodes.length) return 0;
  const [leafCounts, percents, weights, weightedPercents] = listLeafProgress(network).map((values) =>
    sumSubtrees(tasks, values),
  );
  let leafCount = 0;
  let percentSum = 0;
  let weightSum = 0;
  let weightedPercentSum = 0;
  for (let index = 0, count = nodes.length; index < count; index++) {
    const node = nodes[index];
    if (node.isSummary) {
      node.percentComplete = getMeanPercent(
        leafCounts[index],
        percents[index],
        weights[index],
        weightedPercents[index],
      );
    }
    if (node.parent !== null) continue;
    leafCount += leafCounts[index];
    percentSum += percents[index];
    weightSum += weights[index];
    weightedPercentSum += weightedPercents[index];
  }
  return getMeanPercent(leafCount, percentSum, weightSum, weightedPercentSum);
}
