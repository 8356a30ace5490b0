import type { EpochDay } from '../calendar/epoch-day';
import { getMidnight, type Instant } from '../calendar/instant';
import { memoizeByReference } from '../memoize';
import { getOutline } from '../model/outline';
import { getActiveBaseline } from '../model/records';
import type { BaselineTask, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import type { Extent, ScheduledTask } from '../schedule/types';
import { getEntrySpan, mergeSpans } from './baseline-variance';
import { isDueBy } from './due-dates';

/** A baseline entry, and the working time over which its work is planned. */
export interface Accrual {
  entry: BaselineTask;
  /** Null for a deleted task. */
  node: ScheduledTask | null;
  span: Extent;
  /** Counts the minutes of its work between two instants. Null for a milestone, which accrues all at once. */
  countMinutes: ((start: Instant, finish: Instant) => number) | null;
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

const MAX_UNFINISHED_PERCENT = 99;
/** Up to, but not, a whole point: people round 66.7 to 66 as well as to 67. */
const MAX_ROUNDING_PERCENT = 0.99;
const MAX_CURVE_SEGMENT_COUNT = 120;
/** Too small to show beside any duration, but gives a group of only milestones their plain mean. */
const MIN_WEIGHT = 1e-9;

/** Returns how much a task counts in a percentage of several. A spanning task repeats the time of others. */
export function getProgressWeight({ task, isActive, isSummary }: ScheduledTask): number {
  if (isSummary || !isActive) return 0;
  return Math.max(MIN_WEIGHT, task.spanKind === null ? task.durationDays : 0);
}

/** Returns an accrual for each entry of the active baseline, with deleted tasks and without unstarted inactive ones. */
export const getAccruals = memoizeByReference((project: Project): Accrual[] => {
  const schedule = getSchedule(project);
  const { indexById } = getOutline(project.tasks);
  const accruals: Accrual[] = [];
  for (const entry of getActiveBaseline(project)?.tasks ?? []) {
    const index = indexById.get(entry.taskId);
    const node = index === undefined ? null : schedule.tasks[index];
    if (node?.isActive === false && node.task.percentComplete === 0) continue;
    const span = getEntrySpan(entry);
    const isMilestone = entry.durationDays === 0 && span.startDay === span.finishDay;
    // The same count as "Days left" uses, so that work on plan earns exactly its planned value.
    const countMinutes =
      node !== null && node.task.durationDays > 0
        ? (start: Instant, finish: Instant) => countTaskMinutes(node, start, finish)
        : (node?.timing ?? schedule).workingTime.countMinutes;
    accruals.push({ entry, node, span, countMinutes: isMilestone ? null : countMinutes });
  }
  return accruals;
});

/** Returns the part of the work of `accrual`, from 0 to 1, that is planned before `instant`. */
export function getPlannedFraction({ span, countMinutes }: Accrual, instant: Instant): number {
  if (isDueBy(span, instant)) return 1;
  if (countMinutes === null || instant <= span.startInstant) return 0;
  const pastMinutes = countMinutes(span.startInstant, instant);
  return pastMinutes === 0 ? 0 : pastMinutes / (pastMinutes + countMinutes(instant, span.finishInstant));
}

/**
 * Divides the baseline cost. A summary's price follows its tasks, as its percent complete does. An inactive task keeps
 * only the part that it has earned.
 */
export const getCostShares = memoizeByReference((project: Project): CostShare[] => {
  const accruals = getAccruals(project);
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const leafAccruals = new Array<Accrual | null>(project.tasks.length).fill(null);
  for (const accrual of accruals) {
    if (accrual.node?.isSummary === false && accrual.node.isActive) leafAccruals[accrual.node.index] = accrual;
  }

  const shares: CostShare[] = [];
  for (const accrual of accruals) {
    const { entry, node: owner } = accrual;
    if (entry.cost === 0) continue;
    const descendants = owner?.isSummary
      ? leafAccruals.slice(owner.index, subtreeEndIndexes[owner.index]).filter((leaf) => leaf !== null)
      : [];
    const cost = owner?.isActive === false ? (entry.cost * owner.task.percentComplete) / 100 : entry.cost;
    if (descendants.length === 0) shares.push({ accrual, owner, cost });
    const totalWeight = descendants.reduce((total, { node }) => total + getProgressWeight(node!), 0);
    for (const leaf of descendants) {
      shares.push({ accrual: leaf, owner, cost: (cost * getProgressWeight(leaf.node!)) / totalWeight });
    }
  }
  return shares;
});

/** Samples the cumulative planned value, from the day before the baseline starts to the day that it finishes. */
export const getPlannedValueCurve = memoizeByReference((project: Project): CurvePoint[] => {
  const span = getAccruals(project).reduce<Extent | null>((merged, accrual) => mergeSpans(merged, accrual.span), null);
  if (span === null) return [];
  const firstDay = span.startDay - 1;
  const stepDays = Math.max(1, Math.ceil((span.finishDay - firstDay) / MAX_CURVE_SEGMENT_COUNT));
  const days: EpochDay[] = [];
  for (let day = firstDay; day < span.finishDay; day += stepDays) days.push(day);
  days.push(span.finishDay);

  // Each share visits only the samples that it spans, and adds what accrues since the sample before.
  const increments = new Array<number>(days.length).fill(0);
  for (const { accrual, cost } of getCostShares(project)) {
    let fraction = 0;
    let index = Math.floor((accrual.span.startDay - firstDay) / stepDays);
    for (; index < days.length && fraction < 1; index++) {
      const previousFraction = fraction;
      fraction = getPlannedFraction(accrual, getMidnight(days[index] + 1));
      increments[index] += cost * (fraction - previousFraction);
    }
  }
  let total = 0;
  return days.map((day, index) => {
    total += increments[index];
    return { day, plannedValue: Math.round(total) };
  });
});

/** Returns whether the whole percent of `node`, which is under way, is `plannedFraction` but for its rounding. */
export function isPercentAsPlanned({ task }: ScheduledTask, plannedFraction: number): boolean {
  if (task.actualStart === null || task.actualFinish !== null) return false;
  if (plannedFraction === 1) return task.remainingWork?.days === 0;
  return (
    Math.abs(task.percentComplete - Math.min(MAX_UNFINISHED_PERCENT, plannedFraction * 100)) <= MAX_ROUNDING_PERCENT
  );
}
