import type { Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import type { Job } from '../jobs/job';
import { createClockScheduler } from './clock-scheduling';
import { createOffsetScheduler } from './offset-scheduling';
import type { Activity, ActivityGraph, Solution } from './types';

export const BATCH_SIZE = 64;
/** Keys are rounded to 1 / `KEY_SCALE` minutes and capped, which keeps a packed entry an exact integer. */
const KEY_SCALE = 64;
const MAX_KEY = 2 ** 31;

/** Orders the activities by ascending priority value. A predecessor inherits the lowest value of its successors. */
function sortByPriority(activities: Activity[], priorities: number[]): Activity[] {
  const keys = priorities.slice();
  for (let index = activities.length - 1; index >= 0; index--) {
    const { successors } = activities[index];
    for (let arcIndex = 0; arcIndex < successors.length; arcIndex++) {
      const successorKey = keys[successors[arcIndex].activityIndex];
      if (successorKey < keys[index]) keys[index] = successorKey;
    }
  }
  // Hermes sorts a typed array several times faster than it calls a comparator, so each entry packs a key and an index.
  const count = activities.length;
  const entries = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    entries[index] = Math.round(Math.min(keys[index], MAX_KEY) * KEY_SCALE) * count + index;
  }
  entries.sort();
  const order = new Array<Activity>(count);
  for (let index = 0; index < count; index++) order[index] = activities[((entries[index] % count) + count) % count];
  return order;
}

/**
 * The serial schedule generation scheme: takes the activities in order of `priorities`, lowest first, and gives each
 * its first free start. An activity with no free start in its range gets no delay. On a single calendar, no activity
 * that can move starts before `minOffset`.
 */
export function* generateSolution(graph: ActivityGraph, priorities: number[], minOffset = -Infinity): Job<Solution> {
  const order = sortByPriority(graph.activities, priorities);
  const solution: Solution = {
    startOffsets: new Array<WorkingOffset>(order.length).fill(0),
    startInstants: null,
    conflictIndexes: [],
    excessWork: 0,
    finishOffset: graph.finishOffset,
    movedCount: 0,
  };
  const scheduleActivity = graph.isSingleCalendar
    ? createOffsetScheduler(graph, solution, minOffset)
    : createClockScheduler(graph, solution);
  for (let index = 0; index < order.length; index += BATCH_SIZE) {
    yield;
    order.slice(index, index + BATCH_SIZE).forEach(scheduleActivity);
  }
  return solution;
}

/** Returns the starts of `solution` by activity index. */
export function getStartInstants({ activities, workingTime }: ActivityGraph, solution: Solution): Instant[] {
  return (
    solution.startInstants ??
    solution.startOffsets.map((offset, index) =>
      offset === activities[index].releaseOffset
        ? activities[index].releaseInstant
        : workingTime.getStartInstant(offset),
    )
  );
}
