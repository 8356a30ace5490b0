import type { EpochDay } from '../calendar/epoch-day';
import { getMidnight, type Instant } from '../calendar/instant';
import type { WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { MAX_UNFINISHED_PERCENT } from '../model/limits';
import { getOutline } from '../model/outline';
import type { BaselineTask, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import { mergeSpans } from '../schedule/merge-spans';
import type { Extent, ScheduledTask } from '../schedule/types';
import { getBaselineEntries } from './baseline-variance';
import { isDueBy } from './due-dates';
import { NO_TASK } from './task-indexes';

/** A baseline entry, and the working time over which its work is planned. */
export interface Accrual {
  entry: BaselineTask;
  /** Null for a deleted task. */
  node: ScheduledTask | null;
  span: Extent;
  /** The calendar that its work accrues on. Null for a milestone, which accrues all at once. */
  workingTime: WorkingTime | null;
}

/** A part of the baseline cost, which is planned and earned with the work of `accrual`. */
export interface CostShare {
  accrual: Accrual;
  /** The task that the cost belongs to: that of `accrual`, or a summary above it. */
  owner: ScheduledTask | null;
  cost: number;
}

export interface CurvePoint {
  day: EpochDay;
  /** Through the end of `day`, in minor units. */
  plannedValue: number;
}

/** Below one percentage point, so that 66.7 can be entered as 66 or as 67. */
const MAX_ROUNDING_PERCENT = 0.99;
const MAX_CURVE_SEGMENT_COUNT = 120;
/** Negligible beside any duration, but gives a group of only milestones an unweighted mean. */
const MIN_WEIGHT = 1e-9;
const NO_ACCRUALS: readonly Accrual[] = [];

/** Returns the weight of a task in a rolled-up percentage. A spanning task would count the time of others twice. */
export function getProgressWeight({ task, isActive, isSummary }: ScheduledTask): number {
  if (isSummary || !isActive) return 0;
  return task.spanKind === null && task.durationDays > 0 ? task.durationDays : MIN_WEIGHT;
}

/** Returns an accrual for each entry of the active baseline, with deleted tasks and without unstarted inactive ones. */
export const getAccruals = memoizeByReference((project: Project): Accrual[] => {
  const schedule = getSchedule(project);
  const { entries, spans, taskIndexes } = getBaselineEntries(project);
  const accruals: Accrual[] = [];
  entries.forEach((entry, index) => {
    const node = taskIndexes[index] === NO_TASK ? null : schedule.tasks[taskIndexes[index]];
    if (node?.isActive === false && node.task.percentComplete === 0) return;
    const span = spans[index];
    const isMilestone = entry.durationDays === 0 && span.startDay === span.finishDay;
    const workingTime =
      node !== null && node.task.durationDays > 0 ? node.timing.axis : (node?.timing ?? schedule).workingTime;
    accruals.push({ entry, node, span, workingTime: isMilestone ? null : workingTime });
  });
  return accruals;
});

/**
 * Returns a function that gives the planned part of `accrual` at an instant within its span. It counts as "Days left"
 * does, so that work on plan earns exactly its planned value.
 */
function createInterpolator({ node, span, workingTime }: Accrual): (instant: Instant) => number {
  if (workingTime === null) return () => 0;
  if (node !== null && node.task.durationDays > 0 && node.timing.assignmentTimes !== null) {
    return (instant) => {
      const pastMinutes = countTaskMinutes(node, span.startInstant, instant);
      return pastMinutes === 0 ? 0 : pastMinutes / (pastMinutes + countTaskMinutes(node, instant, span.finishInstant));
    };
  }
  const { toOffset } = workingTime;
  const startOffset = toOffset(span.startInstant);
  const minutes = toOffset(span.finishInstant) - startOffset;
  return (instant) => (minutes === 0 ? 0 : (toOffset(instant) - startOffset) / minutes);
}

/** Returns the part of the work of `accrual`, from 0 to 1, that is planned before `instant`. */
export function getPlannedFraction(accrual: Accrual, instant: Instant): number {
  if (isDueBy(accrual.span, instant)) return 1;
  return instant <= accrual.span.startInstant ? 0 : createInterpolator(accrual)(instant);
}

/**
 * Divides the baseline cost. A summary's price follows its tasks, as its percent complete does. An inactive task keeps
 * only the part that it has earned.
 */
export const getCostShares = memoizeByReference((project: Project): CostShare[] => {
  const accruals = getAccruals(project);
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const leafAccruals = new Array<Accrual | null>(project.tasks.length).fill(null);
  accruals.forEach((accrual) => {
    const { node } = accrual;
    if (node !== null && node.isActive && !node.isSummary) leafAccruals[node.index] = accrual;
  });

  const shares: CostShare[] = [];
  accruals.forEach((accrual) => {
    const { entry, node: owner } = accrual;
    if (entry.cost === 0) return;
    const cost = owner?.isActive === false ? (entry.cost * owner.task.percentComplete) / 100 : entry.cost;
    const leaves = owner?.isSummary
      ? leafAccruals.slice(owner.index, subtreeEndIndexes[owner.index]).filter((leaf) => leaf !== null)
      : NO_ACCRUALS;
    if (leaves.length === 0) {
      shares.push({ accrual, owner, cost });
      return;
    }
    const totalWeight = leaves.reduce((total, { node }) => total + getProgressWeight(node!), 0);
    for (const leaf of leaves) {
      shares.push({ accrual: leaf, owner, cost: (cost * getProgressWeight(leaf.node!)) / totalWeight });
    }
  });
  return shares;
});

/** Samples the cumulative planned value, from the day before the baseline starts to the day that it finishes. */
export const getPlannedValueCurve = memoizeByReference((project: Project): CurvePoint[] => {
  const span = mergeSpans(getAccruals(project).map((accrual) => accrual.span));
  if (span === null) return [];
  const firstDay = span.startDay - 1;
  const stepDays = Math.max(1, Math.ceil((span.finishDay - firstDay) / MAX_CURVE_SEGMENT_COUNT));
  const days: EpochDay[] = [];
  for (let day = firstDay; day < span.finishDay; day += stepDays) days.push(day);
  days.push(span.finishDay);

  // Each share visits only the samples that it spans, and adds what accrues since the sample before.
  const increments = new Array<number>(days.length).fill(0);
  const instants = days.map((day) => getMidnight(day + 1));
  getCostShares(project).forEach(({ accrual, cost }) => {
    const { startDay, finishDay } = accrual.span;
    let index = Math.ceil((startDay - firstDay) / stepDays);
    let fraction = 0;
    if (days[index] < finishDay) {
      const interpolate = createInterpolator(accrual);
      for (; days[index] < finishDay; index++) {
        const previousFraction = fraction;
        fraction = interpolate(instants[index]);
        increments[index] += cost * (fraction - previousFraction);
      }
    }
    increments[index] += cost * (1 - fraction);
  });
  let total = 0;
  return days.map((day, index) => {
    total += increments[index];
    return { day, plannedValue: Math.round(total) };
  });
});

/** Returns whether the whole percent of `node`, which is in progress, is `plannedFraction` but for its rounding. */
export function isPercentAsPlanned({ task }: ScheduledTask, plannedFraction: number): boolean {
  if (task.actualStart === null || task.actualFinish !== null) return false;
  if (plannedFraction === 1) return task.remainingWork?.days === 0;
  return (
    Math.abs(task.percentComplete - Math.min(MAX_UNFINISHED_PERCENT, plannedFraction * 100)) <= MAX_ROUNDING_PERCENT
  );
}
