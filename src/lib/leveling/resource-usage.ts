import type { WorkingOffset } from '../calendar/working-time';
import type { Activity, ActivityGraph } from './types';
import { addUsage, createUsageProfile, findAvailableOffset, measureAddedExcess } from './usage-profile';
import type { UsageProfile } from './usage-profile';

/** The usage of every resource by the activities of `graph` that are booked so far. */
export interface ResourceUsage {
  graph: ActivityGraph;
  profiles: UsageProfile[];
}

export function createResourceUsage(graph: ActivityGraph): ResourceUsage {
  return { graph, profiles: Array.from({ length: graph.resourceCount }, createUsageProfile) };
}

/** Books the demands of `activity` at `startOffset`, or with a `sign` of -1 cancels that booking. */
export function bookActivity(
  { graph, profiles }: ResourceUsage,
  { demands, durationMinutes }: Activity,
  startOffset: WorkingOffset,
  sign: 1 | -1 = 1,
): void {
  const countedOffset = startOffset > graph.countedFromOffset ? startOffset : graph.countedFromOffset;
  const finishOffset = startOffset + durationMinutes;
  if (finishOffset <= countedOffset) return;
  for (let index = 0; index < demands.length; index++) {
    const demand = demands[index];
    addUsage(profiles[demand.resourceIndex], countedOffset, finishOffset, sign * demand.units);
  }
}

/** Returns the work over daily capacity that booking `activity` at `startOffset` would add. */
export function measureExcess(
  { graph, profiles }: ResourceUsage,
  { demands, durationMinutes }: Activity,
  startOffset: WorkingOffset,
): number {
  let excessWork = 0;
  for (let index = 0; index < demands.length; index++) {
    const profile = profiles[demands[index].resourceIndex];
    const finishOffset = startOffset + durationMinutes;
    excessWork += measureAddedExcess(profile, demands[index], graph.workingTime, startOffset, finishOffset);
  }
  return excessWork;
}

/** Returns the first start from `earliestOffset` on at which every demand is available at every instant. */
function findCommonOffset(
  profiles: UsageProfile[],
  { demands, durationMinutes }: Activity,
  earliestOffset: WorkingOffset,
): WorkingOffset {
  const demandCount = demands.length;
  let startOffset = earliestOffset;
  for (let index = 0, agreedCount = 0; agreedCount < demandCount; index = (index + 1) % demandCount) {
    const demand = demands[index];
    const offset = findAvailableOffset(profiles[demand.resourceIndex], demand, startOffset, durationMinutes);
    agreedCount = offset === startOffset ? agreedCount + 1 : 1;
    startOffset = offset;
  }
  return startOffset;
}

/**
 * Returns the first start from `earliestOffset` on that adds no overload. An overload is daily, so two half-day tasks
 * may stay side by side; but a delayed task starts only when its resources are really free.
 */
export function findFreeStart(usage: ResourceUsage, activity: Activity, earliestOffset: WorkingOffset): WorkingOffset {
  const { graph, profiles } = usage;
  if (!graph.hasPartialDays) return findCommonOffset(profiles, activity, earliestOffset);

  const { getStartDay, getDayEndOffset } = graph.workingTime;
  let startOffset = earliestOffset;
  while (measureExcess(usage, activity, startOffset) > 0) {
    const commonOffset = findCommonOffset(profiles, activity, startOffset);
    startOffset = commonOffset > startOffset ? commonOffset : getDayEndOffset(getStartDay(startOffset));
  }
  return startOffset;
}
