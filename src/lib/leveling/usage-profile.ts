import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import type { Demand } from './types';

/**
 * The units of one resource in use over time, as a step function: `loads[index]` applies from `offsets[index]` to the
 * next offset. Equal neighbours are merged, so tasks that run back to back are searched as one segment.
 */
export interface UsageProfile {
  offsets: WorkingOffset[];
  loads: number[];
}

export function createUsageProfile(): UsageProfile {
  return { offsets: [-Infinity, Infinity], loads: [0, 0] };
}

function findSegmentIndex(offsets: WorkingOffset[], offset: WorkingOffset): number {
  let low = 0;
  let high = offsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (offsets[middle] <= offset) low = middle;
    else high = middle;
  }
  return low;
}

/** Makes a segment begin at `offset`, which lies in the segment at `index`, and returns that segment's index. */
function splitSegment({ offsets, loads }: UsageProfile, index: number, offset: WorkingOffset): number {
  if (offsets[index] === offset) return index;
  // Most splits are near the end, where this loop is faster on Hermes than splice.
  for (let target = offsets.length; target > index; target--) {
    offsets[target] = offsets[target - 1];
    loads[target] = loads[target - 1];
  }
  offsets[index + 1] = offset;
  return index + 1;
}

function removeSegment({ offsets, loads }: UsageProfile, index: number): void {
  offsets.splice(index, 1);
  loads.splice(index, 1);
}

/** Adds `units` from `startOffset` to the later `finishOffset`. Negative units subtract usage. */
export function addUsage(
  profile: UsageProfile,
  startOffset: WorkingOffset,
  finishOffset: WorkingOffset,
  units: number,
): void {
  const { offsets, loads } = profile;
  const firstIndex = splitSegment(profile, findSegmentIndex(offsets, startOffset), startOffset);
  let endIndex = firstIndex;
  while (offsets[endIndex + 1] <= finishOffset) endIndex++;
  endIndex = splitSegment(profile, endIndex, finishOffset);
  for (let index = firstIndex; index < endIndex; index++) loads[index] += units;

  if (loads[endIndex] === loads[endIndex - 1]) removeSegment(profile, endIndex);
  if (loads[firstIndex] === loads[firstIndex - 1]) removeSegment(profile, firstIndex);
}

/**
 * Returns the first start from `earliestOffset` on at which `demand` is available at every instant of
 * `durationMinutes`. A demand above the capacity needs exclusive use of the resource.
 */
export function findAvailableOffset(
  { offsets, loads }: UsageProfile,
  { units, capacity }: Demand,
  earliestOffset: WorkingOffset,
  durationMinutes: number,
): WorkingOffset {
  const maxLoad = units < capacity ? capacity - units : 0;
  let finishOffset = earliestOffset + durationMinutes;
  for (let index = findSegmentIndex(offsets, earliestOffset); offsets[index] < finishOffset; index++) {
    if (loads[index] > maxLoad) finishOffset = offsets[index + 1] + durationMinutes;
  }
  return finishOffset - durationMinutes;
}

/**
 * Returns the work, in scaled units times minutes, by which `demand` from `startOffset` to `finishOffset` would take
 * whole days over capacity. Work that is over capacity with only one of the demand and the profile is left out.
 */
export function measureAddedExcess(
  { offsets, loads }: UsageProfile,
  { units, capacity }: Demand,
  workingTime: WorkingTime,
  startOffset: WorkingOffset,
  finishOffset: WorkingOffset,
): number {
  let day = workingTime.getStartDay(startOffset);
  let dayStart = workingTime.getDayStartOffset(day);
  let index = findSegmentIndex(offsets, dayStart);
  let excessWork = 0;
  for (; dayStart < finishOffset; day++) {
    const dayEnd = workingTime.getDayEndOffset(day);
    let otherWork = loads[index] * (dayEnd - dayStart);
    while (offsets[index + 1] <= dayEnd) {
      index++;
      otherWork += (loads[index] - loads[index - 1]) * (dayEnd - offsets[index]);
    }
    const ownWork = units * (Math.min(dayEnd, finishOffset) - Math.max(dayStart, startOffset));
    const dayCapacity = capacity * (dayEnd - dayStart);
    if (ownWork + otherWork > dayCapacity) {
      excessWork += Math.min(ownWork + otherWork - dayCapacity, ownWork, otherWork, dayCapacity);
    }
    dayStart = dayEnd;
  }
  return excessWork;
}
