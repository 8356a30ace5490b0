import type { ScheduledTask } from '../schedule/types';
import type { Activity, Demand } from './types';

/** Returns whether the spanning task `node` takes its finish from `activity`. */
function isFinishSource(node: ScheduledTask, { node: source, step }: Activity): boolean {
  if (node.task.spanKind === 'parent') {
    return step.kind !== 'bound' && (node.parent === null ? source.parent === null : source === node.parent);
  }
  return (
    node.incomingLinks.some((link) => link.isToFinish && link.predecessorIndex === source.index) ||
    node.outgoingLinks.some((link) => link.isFromFinish && link.successorIndex === source.index)
  );
}

/** Returns the indexes of the resources with a task whose delay can lengthen the spanning task `node`. */
function listExtendingResources(activities: Activity[], node: ScheduledTask): Set<number> {
  const resourceIndexes = new Set<number>();
  const stretchFlags = new Array<boolean>(activities.length);
  for (let index = activities.length - 1; index >= 0; index--) {
    const activity = activities[index];
    stretchFlags[index] =
      isFinishSource(node, activity) || activity.successors.some(({ activityIndex }) => stretchFlags[activityIndex]);
    if (!stretchFlags[index] || activity.latestStartInstant === activity.releaseInstant) continue;
    for (const { resourceIndex } of activity.demands) resourceIndexes.add(resourceIndex);
  }
  return resourceIndexes;
}

/** Takes the units of `reserved` from the capacity for all work that is not over before `node` resumes. */
function reserveCapacity(activities: Activity[], node: ScheduledTask, reserved: Demand): void {
  for (const activity of activities) {
    if (activity.node.finishInstant <= node.resumeInstant) continue;
    const demand = activity.demands.find(({ resourceIndex }) => resourceIndex === reserved.resourceIndex);
    if (demand === undefined) continue;
    demand.capacity -= reserved.units;
    if (demand.capacity <= 0) activity.demands = activity.demands.filter((other) => other !== demand);
  }
}

/**
 * No task can be delayed past a spanning task that stretches with it. The demand of such a spanning task therefore
 * lowers the capacity for the other tasks, and is not booked.
 */
export function convertSpanningDemands(activities: Activity[]): void {
  for (const activity of activities) {
    const { node, demands } = activity;
    if (node.task.spanKind === null || node.task.pinnedDates !== null) continue;
    const resourceIndexes = listExtendingResources(activities, node);
    activity.demands = demands.filter(({ resourceIndex }) => !resourceIndexes.has(resourceIndex));
    for (const demand of demands) {
      if (resourceIndexes.has(demand.resourceIndex)) reserveCapacity(activities, node, demand);
    }
  }
}
