import type { Instant } from '../calendar/instant';
import { bookAtInstant, createClockUsage, findFreeInstant, measureExcessAtInstant } from './clock-usage';
import { isDelayable } from './latest-starts';
import { calculateEarliestStart, moveActivity } from './scenario-steps';
import type { Activity, ActivityGraph, Solution } from './types';

/**
 * Returns the function that adds the next activity to `solution`. It runs the scheduler's own step for each, so it
 * follows every calendar and lag exactly.
 */
export function createClockScheduler(graph: ActivityGraph, solution: Solution): (activity: Activity) => void {
  const { activities, scenario, workingTime } = graph;
  const usage = createClockUsage(graph);
  for (const activity of activities) {
    if (activity.latestStartInstant === activity.releaseInstant)
      bookAtInstant(usage, activity, activity.releaseInstant);
  }
  const startInstants = activities.map(({ releaseInstant }) => releaseInstant);
  solution.startInstants = startInstants;

  function scheduleTask(activity: Activity, earliestInstant: Instant): Instant {
    const { index, releaseInstant, latestStartInstant } = activity;
    if (latestStartInstant === releaseInstant) return moveActivity(scenario, activity, releaseInstant);
    const freeInstant = findFreeInstant(usage, activity, earliestInstant);
    const isFree = freeInstant <= latestStartInstant;
    const startInstant = moveActivity(scenario, activity, isFree ? freeInstant : earliestInstant);
    if (!isFree) {
      solution.conflictIndexes.push(index);
      solution.excessWork += measureExcessAtInstant(usage, activity, startInstant);
    }
    bookAtInstant(usage, activity, startInstant);
    return startInstant;
  }

  return function scheduleActivity(activity) {
    const { index, step, node, releaseInstant } = activity;
    if (isDelayable(scenario.network, node)) {
      const earliestInstant = calculateEarliestStart(scenario, activity);
      const calculatedNode = scenario.network.tasks[node.index];
      if (step.kind === 'task') startInstants[index] = scheduleTask(activity, earliestInstant);
      else startInstants[index] = step.kind === 'bound' ? calculatedNode.boundOffset : calculatedNode.finishInstant;

      if (step.kind === 'task' && startInstants[index] > releaseInstant) {
        solution.movedCount++;
        solution.finishOffset = Math.max(solution.finishOffset, workingTime.toOffset(calculatedNode.finishInstant));
      }
    }
    solution.startOffsets[index] = workingTime.toOffset(startInstants[index]);
  };
}
