import type { WorkingOffset } from '../calendar/working-time';
import type { Job } from '../jobs/job';
import { memoizeByReference } from '../memoize';
import { generateSolution } from './serial-generation';
import type { Activity, ActivityGraph, Arc, Solution } from './types';

function mirrorActivity(activities: Activity[], activity: Activity): Activity {
  const { index, durationMinutes, releaseOffset, latestStartOffset } = activity;
  const lastIndex = activities.length - 1;
  const mirrorArc = ({ activityIndex, gapMinutes }: Arc, sign: number): Arc => ({
    activityIndex: lastIndex - activityIndex,
    gapMinutes: gapMinutes + sign * (activities[activityIndex].durationMinutes - durationMinutes),
  });
  const mirroredRelease = -(latestStartOffset + durationMinutes);
  return {
    index: lastIndex - index,
    step: activity.step,
    node: activity.node,
    durationMinutes,
    releaseInstant: activity.releaseInstant,
    releaseOffset: mirroredRelease,
    latestStartInstant: activity.latestStartInstant,
    latestStartOffset: latestStartOffset === releaseOffset ? mirroredRelease : Infinity,
    demands: activity.demands,
    predecessors: activity.successors.map((arc) => mirrorArc(arc, 1)),
    successors: activity.predecessors.map((arc) => mirrorArc(arc, -1)),
  };
}

/**
 * Reverses time, so that the forward scheme schedules backward. The result only supplies an order, so it may ignore
 * release offsets and calendars, and its instants are not mirrored.
 */
const getMirroredGraph = memoizeByReference((graph: ActivityGraph): ActivityGraph => {
  const activities = graph.activities.map((activity) => mirrorActivity(graph.activities, activity)).reverse();
  return { ...graph, activities, cutoffOffset: -Infinity, isSingleCalendar: true, hasPartialDays: false };
});

function mirrorStarts({ activities }: ActivityGraph, { startOffsets }: Solution): WorkingOffset[] {
  return startOffsets.map((offset, index) => -(offset + activities[index].durationMinutes)).reverse();
}

/** Forward-backward improvement: packs `solution` against its finish, then against its start, which closes gaps. */
export function* justifySolution(graph: ActivityGraph, solution: Solution): Job<Solution> {
  const mirroredGraph = getMirroredGraph(graph);
  const backwardSolution = yield* generateSolution(
    mirroredGraph,
    mirrorStarts(graph, solution),
    -solution.finishOffset,
  );
  return yield* generateSolution(graph, mirrorStarts(mirroredGraph, backwardSolution));
}
