import { getMidnight, getStartDay, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import type { Activity, ActivityGraph, Demand } from './types';
import { addUsage, createUsageProfile, findAvailableOffset, measureAddedExcess } from './usage-profile';
import type { UsageProfile } from './usage-profile';

/**
 * The usage of every resource on clock time, for activities on any calendars. A resource has one profile for each of
 * its calendars, and a booking enters each with the working time that its clock period covers there.
 */
export interface ClockUsage {
  cutoffInstant: Instant;
  hasPartialDays: boolean;
  /** By `ResourceCalendar.index`. */
  profiles: UsageProfile[];
}

export function createClockUsage({ cutoffInstant, hasPartialDays, resourceCalendarCount }: ActivityGraph): ClockUsage {
  return { cutoffInstant, hasPartialDays, profiles: Array.from({ length: resourceCalendarCount }, createUsageProfile) };
}

/** Returns whether the excess measured for `activity` can be too high, since it includes work on other calendars. */
export function hasOverlappingCalendars({ demands }: Activity): boolean {
  return demands.some(({ calendar }) => calendar.overlappingCalendars.length > 0);
}

/** Returns where `demand` ends on its calendar. An elapsed duration covers the working time that it falls on. */
function getDemandFinish({ node, releaseInstant }: Activity, demand: Demand, startInstant: Instant): WorkingOffset {
  const { toOffset } = demand.calendar.workingTime;
  return node.task.isElapsed
    ? toOffset(startInstant + node.finishInstant - releaseInstant)
    : toOffset(startInstant) + demand.minutes;
}

/** Books the demands of `activity` at `startInstant`, or with a `sign` of -1 cancels that booking. */
export function bookAtInstant(usage: ClockUsage, activity: Activity, startInstant: Instant, sign: 1 | -1 = 1): void {
  const countedInstant = Math.max(startInstant, usage.cutoffInstant);
  for (let demandIndex = 0; demandIndex < activity.demands.length; demandIndex++) {
    const demand = activity.demands[demandIndex];
    const { index, workingTime, overlappingCalendars } = demand.calendar;
    const startOffset = workingTime.toOffset(countedInstant);
    const finishOffset = getDemandFinish(activity, demand, startInstant);
    if (finishOffset <= startOffset) continue;
    addUsage(usage.profiles[index], startOffset, finishOffset, sign * demand.units);

    for (let otherIndex = 0; otherIndex < overlappingCalendars.length; otherIndex++) {
      const other = overlappingCalendars[otherIndex];
      const otherStart = other.workingTime.toOffset(workingTime.getStartInstant(startOffset));
      const otherFinish = other.workingTime.toOffset(workingTime.getFinishInstant(finishOffset));
      if (otherFinish > otherStart) addUsage(usage.profiles[other.index], otherStart, otherFinish, sign * demand.units);
    }
  }
}

/** Returns the work over daily capacity that booking `activity` at `startInstant` would add. */
export function measureExcessAtInstant(usage: ClockUsage, activity: Activity, startInstant: Instant): number {
  let excessWork = 0;
  for (let demandIndex = 0; demandIndex < activity.demands.length; demandIndex++) {
    const demand = activity.demands[demandIndex];
    const { index, workingTime } = demand.calendar;
    const startOffset = workingTime.toOffset(Math.max(startInstant, usage.cutoffInstant));
    const finishOffset = getDemandFinish(activity, demand, startInstant);
    if (finishOffset <= startOffset) continue;
    excessWork += measureAddedExcess(usage.profiles[index], demand, workingTime, startOffset, finishOffset);
  }
  return excessWork;
}

/** Returns the first instant from `startInstant` on at which each demand, taken alone, is available throughout. */
function skipUnavailableTime({ profiles }: ClockUsage, activity: Activity, startInstant: Instant): Instant {
  let instant = startInstant;
  for (let demandIndex = 0; demandIndex < activity.demands.length; demandIndex++) {
    const demand = activity.demands[demandIndex];
    const { index, workingTime } = demand.calendar;
    const offset = workingTime.toOffset(instant);
    const minutes = getDemandFinish(activity, demand, instant) - offset;
    const availableOffset = minutes > 0 ? findAvailableOffset(profiles[index], demand, offset, minutes) : offset;
    if (availableOffset > offset) instant = workingTime.getFinishInstant(availableOffset);
  }
  return instant;
}

/**
 * Returns the first start from `earliestInstant` on that adds no overload. An overload is daily, so two half-day tasks
 * may stay side by side; but a delayed task starts only when its resources are available at every instant.
 */
export function findFreeInstant(usage: ClockUsage, activity: Activity, earliestInstant: Instant): Instant {
  const { hasPartialDays } = usage;
  if (hasPartialDays && measureExcessAtInstant(usage, activity, earliestInstant) === 0) return earliestInstant;
  // A delay is at least one minute of this calendar, and ends in its working time.
  const { toOffset, getStartInstant } = activity.node.timing.workingTime;
  const minOffset = toOffset(earliestInstant) + 1;
  const roundUp = (instant: Instant): Instant => getStartInstant(Math.max(minOffset, toOffset(instant)));

  let startInstant = earliestInstant;
  for (;;) {
    const availableInstant = skipUnavailableTime(usage, activity, startInstant);
    if (availableInstant > startInstant) startInstant = roundUp(availableInstant);
    else if (!hasPartialDays || measureExcessAtInstant(usage, activity, startInstant) === 0) return startInstant;
    else startInstant = roundUp(getMidnight(getStartDay(startInstant) + 1));
  }
}
