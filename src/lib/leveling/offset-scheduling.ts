import type { WorkingOffset } from '../calendar/working-time';
import { bookAtOffset, createOffsetUsage, findFreeOffset, measureExcessAtOffset } from './offset-usage';
import type { Activity, ActivityGraph, Solution } from './types';

/** Returns the function that adds the next activity to `solution`. It follows the arcs, with no calendar conversion. */
export function createOffsetScheduler(
  graph: ActivityGraph,
  solution: Solution,
  minOffset: WorkingOffset,
): (activity: Activity) => void {
  const { activities } = graph;
  const { startOffsets } = solution;
  const usage = createOffsetUsage(graph);
  for (let index = 0; index < activities.length; index++) {
    const activity = activities[index];
    if (activity.latestStartOffset === activity.releaseOffset) bookAtOffset(usage, activity, activity.releaseOffset);
  }

  return function scheduleActivity(activity) {
    const { index, releaseOffset, latestStartOffset, predecessors } = activity;
    let startOffset = releaseOffset;
    if (latestStartOffset > releaseOffset) {
      if (minOffset > startOffset) startOffset = minOffset;
      for (let arcIndex = 0; arcIndex < predecessors.length; arcIndex++) {
        const arc = predecessors[arcIndex];
        const arcOffset = startOffsets[arc.activityIndex] + arc.gapMinutes;
        if (arcOffset > startOffset) startOffset = arcOffset;
      }
      const freeOffset = findFreeOffset(usage, activity, startOffset);
      if (freeOffset <= latestStartOffset) {
        startOffset = freeOffset;
      } else {
        solution.conflictIndexes.push(index);
        solution.excessWork += measureExcessAtOffset(usage, activity, startOffset);
      }
      bookAtOffset(usage, activity, startOffset);
    }

    startOffsets[index] = startOffset;
    if (startOffset === releaseOffset || activity.step.kind !== 'task') return;
    solution.movedCount++;
    const finishOffset = startOffset + activity.durationMinutes;
    if (finishOffset > solution.finishOffset) solution.finishOffset = finishOffset;
  };
}
