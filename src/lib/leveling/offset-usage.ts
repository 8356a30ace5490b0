import type { WorkingOffset } from '../calendar/working-time';
import type { Activity, ActivityGraph } from './types';
import { addUsage, createUsageProfile, findAvailableOffset, measureAddedExcess } from './usage-profile';
import type { UsageProfile } from './usage-profile';

/** `ClockUsage` for a graph with a single calendar, on whose offsets it needs no conversion. */
export interface OffsetUsage {
  graph: ActivityGraph;
  profiles: UsageProfile[];
}

export function createOffsetUsage(graph: ActivityGraph): OffsetUsage {
  return { graph, profiles: Array.from({ length: graph.resourceCount }, createUsageProfile) };
}

export function bookAtOffset(
  { graph, profiles }: OffsetUsage,
  { demands, durationMinutes }: Activity,
  startOffset: WorkingOffset,
): void {
  const countedOffset = startOffset > graph.cutoffOffset ? startOffset : graph.cutoffOffset;
  const finishOffset = startOffset + durationMinutes;
  if (finishOffset <= countedOffset) return;
  for (let index = 0; index < demands.length; index++) {
    const demand = demands[index];
    addUsage(profiles[demand.resourceIndex], countedOffset, finishOffset, demand.units);
  }
}

/** Returns the work over daily capacity that booking `activity` at `startOffset` would add. */
export function measureExcessAtOffset(
  { graph, profiles }: OffsetUsage,
  { demands, durationMinutes }: Activity,
  startOffset: WorkingOffset,
): number {
  const countedOffset = startOffset > graph.cutoffOffset ? startOffset : graph.cutoffOffset;
  const finishOffset = startOffset + durationMinutes;
  if (finishOffset <= countedOffset) return 0;
  let excessWork = 0;
  for (let index = 0; index < demands.length; index++) {
    const profile = profiles[demands[index].resourceIndex];
    excessWork += measureAddedExcess(profile, demands[index], graph.workingTime, countedOffset, finishOffset);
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

/** Returns the first start from `earliestOffset` on that adds no overload, by the rule of `findFreeInstant`. */
export function findFreeOffset(usage: OffsetUsage, activity: Activity, earliestOffset: WorkingOffset): WorkingOffset {
  const { graph, profiles } = usage;
  if (!graph.hasPartialDays) return findCommonOffset(profiles, activity, earliestOffset);

  const { getStartDay, getDayEndOffset } = graph.workingTime;
  let startOffset = earliestOffset;
  while (measureExcessAtOffset(usage, activity, startOffset) > 0) {
    const commonOffset = findCommonOffset(profiles, activity, startOffset);
    startOffset = commonOffset > startOffset ? commonOffset : getDayEndOffset(getStartDay(startOffset));
  }
  return startOffset;
}
