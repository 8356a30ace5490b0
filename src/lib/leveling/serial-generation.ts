import type { WorkingOffset } from '../calendar/working-time';
import type { Job } from '../jobs/job';
import { bookActivity, createResourceUsage, findFreeStart, measureExcess, type ResourceUsage } from './resource-usage';
import type { Activity, ActivityGraph } from './types';

/** A start for every activity of a graph. It keeps every arc and limit, but may leave overloads. */
export interface Solution {
  /** By activity index. */
  startOffsets: WorkingOffset[];
  /** The activities that found no free start within their limits. */
  conflictIndexes: number[];
  /** The work over capacity that those activities add. */
  excessWork: number;
  finishOffset: WorkingOffset;
  movedCount: number;
}

const BATCH_SIZE = 64;

/** Orders the activities by ascending priority value. A predecessor inherits the urgency of its successors. */
function sortByPriority(activities: Activity[], priorities: number[]): Activity[] {
  const keys = priorities.slice();
  for (let index = activities.length - 1; index >= 0; index--) {
    const { successors } = activities[index];
    for (let arcIndex = 0; arcIndex < successors.length; arcIndex++) {
      const successorKey = keys[successors[arcIndex].activityIndex];
      if (successorKey < keys[index]) keys[index] = successorKey;
    }
  }
  return activities
    .slice()
    .sort((first, second) => keys[first.index] - keys[second.index] || first.index - second.index);
}

function bookFixedActivities(usage: ResourceUsage): void {
  const { activities } = usage.graph;
  for (let index = 0; index < activities.length; index++) {
    const activity = activities[index];
    if (activity.latestStartOffset === activity.releaseOffset) bookActivity(usage, activity, activity.releaseOffset);
  }
}

function placeActivity(usage: ResourceUsage, solution: Solution, activity: Activity, minOffset: WorkingOffset): void {
  const { index, releaseOffset, latestStartOffset, predecessors } = activity;
  const { startOffsets } = solution;
  let startOffset = releaseOffset;
  if (latestStartOffset > releaseOffset) {
    if (minOffset > startOffset) startOffset = minOffset;
    for (let arcIndex = 0; arcIndex < predecessors.length; arcIndex++) {
      const arc = predecessors[arcIndex];
      const arcOffset = startOffsets[arc.activityIndex] + arc.gapMinutes;
      if (arcOffset > startOffset) startOffset = arcOffset;
    }
    const freeOffset = findFreeStart(usage, activity, startOffset);
    if (freeOffset <= latestStartOffset) {
      startOffset = freeOffset;
    } else {
      solution.conflictIndexes.push(index);
      solution.excessWork += measureExcess(usage, activity, startOffset);
    }
    bookActivity(usage, activity, startOffset);
  }

  startOffsets[index] = startOffset;
  if (activity.step.kind !== 'task') return;
  if (startOffset > releaseOffset) solution.movedCount++;
  const finishOffset = startOffset + activity.durationMinutes;
  if (finishOffset > solution.finishOffset) solution.finishOffset = finishOffset;
}

/**
 * The serial schedule generation scheme: takes the activities in order of `priorities`, lowest first, and gives each
 * its first free start, no earlier than `minOffset`. An activity with no free start in its range gets no delay.
 */
export function* generateSolution(graph: ActivityGraph, priorities: number[], minOffset = -Infinity): Job<Solution> {
  const usage = createResourceUsage(graph);
  bookFixedActivities(usage);
  const order = sortByPriority(graph.activities, priorities);
  const solution: Solution = {
    startOffsets: new Array<WorkingOffset>(order.length).fill(0),
    conflictIndexes: [],
    excessWork: 0,
    finishOffset: -Infinity,
    movedCount: 0,
  };
  for (let index = 0; index < order.length; index += BATCH_SIZE) {
    yield index / order.length;
    order.slice(index, index + BATCH_SIZE).forEach((activity) => placeActivity(usage, solution, activity, minOffset));
  }
  return solution;
}
