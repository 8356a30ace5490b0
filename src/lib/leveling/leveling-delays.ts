import type { WorkingOffset } from '../calendar/working-time';
import { setLevelingDelays } from '../edits/leveling';
import { mapInBatches, scaleProgress, type Job } from '../jobs/job';
import type { Project } from '../model/types';
import { runForwardStep } from '../schedule/forward-pass';
import { buildNetwork } from '../schedule/network';
import type { Network } from '../schedule/types';
import { bookActivity, createResourceUsage, findFreeStart, measureExcess, type ResourceUsage } from './resource-usage';
import type { Activity, ActivityGraph } from './types';

const MAX_PASS_COUNT = 5;

/** Moves a booked activity from `startOffset` back towards `earliestOffset`, as far as that adds no overload. */
function shiftEarlier(
  usage: ResourceUsage,
  activity: Activity,
  startOffset: WorkingOffset,
  earliestOffset: WorkingOffset,
): WorkingOffset {
  bookActivity(usage, activity, startOffset, -1);
  const isDelayUseful = measureExcess(usage, activity, startOffset) < measureExcess(usage, activity, earliestOffset);
  const offset = isDelayUseful ? Math.min(startOffset, findFreeStart(usage, activity, earliestOffset)) : earliestOffset;
  bookActivity(usage, activity, offset);
  return offset;
}

/** Runs the scheduler's step for `activity` with the delay that it needs, and returns the start that it gets. */
function applyDelay(network: Network, usage: ResourceUsage, activity: Activity, target: WorkingOffset): WorkingOffset {
  const step = network.steps[activity.index];
  const { kind, node } = step;
  runForwardStep(network, step);
  if (kind !== 'task' || node.task.actualStart !== null) return target;
  // Such a milestone follows the finish by itself, and a delay would show it on the next day.
  if (node.task.constraintType === 'ALAP' && node.durationMinutes === 0 && node.outgoingLinks.length === 0)
    return target;

  const undelayedOffset = node.startOffset - node.levelingDelayMinutes;
  const earliestOffset = Math.max(undelayedOffset, activity.releaseOffset);
  const startOffset = target === earliestOffset ? target : shiftEarlier(usage, activity, target, earliestOffset);
  if (startOffset !== node.startOffset) {
    const levelingDelayDays = network.workingTime.toDays(Math.max(0, startOffset - undelayedOffset));
    node.task = { ...node.task, levelingDelayDays };
    runForwardStep(network, step);
  }
  return startOffset;
}

/**
 * Returns `project` with the leveling delays that make the scheduler's forward pass give `startOffsets`, less any part
 * of a delay that removes no overload.
 */
export function* convertToDelays(project: Project, graph: ActivityGraph, startOffsets: WorkingOffset[]): Job<Project> {
  const network = buildNetwork(project);
  const usage = createResourceUsage(graph);
  const bookingJob = mapInBatches(graph.activities, (activity, index) =>
    bookActivity(usage, activity, startOffsets[index]),
  );
  yield* scaleProgress(bookingJob, 0, 0);

  // One task's return to an earlier start can make room for another's.
  let targets = startOffsets;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const previousTargets = targets;
    const passJob = mapInBatches(graph.activities, (activity, index) =>
      applyDelay(network, usage, activity, previousTargets[index]),
    );
    targets = yield* scaleProgress(passJob, passIndex / MAX_PASS_COUNT, (passIndex + 1) / MAX_PASS_COUNT);
    if (targets.every((offset, index) => offset === previousTargets[index])) break;
  }
  return setLevelingDelays(
    project,
    network.tasks.map(({ task }) => task.levelingDelayDays),
  );
}
