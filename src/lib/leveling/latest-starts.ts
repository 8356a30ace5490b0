import { toFinishInstant, type Instant } from '../calendar/instant';
import type { WorkingTime } from '../calendar/working-time';
import { isFinishConstraint, isFixedConstraint, isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import { getConstraintInstant, getDeadlineInstant } from '../schedule/constraint-bounds';
import { getLagTime, getLinkInstant, subtractLag } from '../schedule/link-bounds';
import { getFinishOffset, getStartOffset } from '../schedule/timing';
import type { Link, Network, Schedule, ScheduledTask } from '../schedule/types';

// The scheduler's late dates are unsuitable here: they keep the present finish, and pass negative float on to tasks
// that could move without making anything worse.

/** By task index. A summary's start is the bound that it passes to its descendants. */
export interface LatestDates {
  starts: Instant[];
  finishes: Instant[];
}

/** Returns whether a leveling delay can move `node`. */
export function isDelayable({ graph }: Network, { task, index }: ScheduledTask): boolean {
  return graph.drivingFlags[index] && task.actualStart === null && task.pinnedDates === null;
}

/** Returns the descendant that sets the start of `node`, or `node` when its start is its own. */
export function getEarliestLeaf({ graph }: Schedule, node: ScheduledTask): ScheduledTask {
  let leaf = node;
  while (leaf.isSummary && leaf.task.pinnedDates === null) {
    leaf = leaf.children
      .filter(({ index }) => graph.drivingFlags[index])
      .reduce((earliest, child) => (child.startInstant < earliest.startInstant ? child : earliest));
  }
  return leaf;
}

/** Returns the latest instant up to `limit` at which work can start. */
function roundDownToWorkStart({ toOffset, getStartInstant }: WorkingTime, limit: Instant): Instant {
  if (limit === Infinity) return limit;
  const offset = toOffset(limit);
  return getStartInstant(offset) === limit ? limit : getStartInstant(offset - 1);
}

/** Returns how late a bound on the started task `node`, now at `boundInstant`, may be without moving its dates. */
function getStartedLimit(schedule: Schedule, node: ScheduledTask, boundInstant: Instant, isFinish: boolean): Instant {
  const isComplete = node.task.actualFinish !== null;
  if (isFinish && !isComplete) return node.finishInstant;
  if (schedule.options.retainsLogic && node.resumeInstant !== -Infinity) return node.resumeInstant;
  const actualInstant = isFinish ? node.finishInstant : node.startInstant;
  // An actual date cancels a bound that it overrides.
  return boundInstant > actualInstant ? Infinity : actualInstant;
}

/** Returns the latest instant that `link` may leave its predecessor from. */
function getLinkLimit(schedule: Schedule, { starts, finishes }: LatestDates, link: Link): Instant {
  const successor = schedule.tasks[link.successorIndex];
  const limit =
    successor.task.actualStart === null
      ? (link.isToFinish ? finishes : starts)[successor.index]
      : getStartedLimit(schedule, successor, getLinkInstant(schedule, link), link.isToFinish);
  if (link.lagMinutes === 0) return limit;
  const endsAfterBreak =
    successor.isSummary || successor.durationMinutes === 0 ? !link.isFromFinish : link.lagMinutes < 0;
  return subtractLag(schedule, link, endsAfterBreak ? roundDownToWorkStart(getLagTime(schedule, link), limit) : limit);
}

/** Lowers the dates of `node` to what its successors, deadline and constraints allow. */
function applyLimits(schedule: Schedule, dates: LatestDates, node: ScheduledTask): void {
  const { starts, finishes } = dates;
  const { index, task } = node;
  const links = schedule.graph.drivenLinks[index];
  for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
    const link = links[linkIndex];
    const limits = link.isFromFinish ? finishes : starts;
    const limitedIndex = link.isFromFinish ? index : getEarliestLeaf(schedule, node).index;
    // No delay moves the start of a pinned summary.
    if (!link.isFromFinish && schedule.tasks[limitedIndex].isSummary) continue;
    limits[limitedIndex] = Math.min(limits[limitedIndex], getLinkLimit(schedule, dates, link));
  }
  finishes[index] = Math.min(finishes[index], getDeadlineInstant(task));
  if (task.constraintDate === null && task.secondConstraint === null) return;
  for (const constraint of listDatedConstraints(task)) {
    const { type, date } = constraint;
    if (isLowerBoundConstraint(type)) continue;
    if (isFixedConstraint(type)) starts[index] = node.startInstant;
    // A milestone meets a date anywhere in that day.
    const isInstantaneous = node.isSummary || node.durationMinutes === 0;
    const limits = isFinishConstraint(type) ? finishes : starts;
    limits[index] = Math.min(
      limits[index],
      isInstantaneous ? toFinishInstant(date) : getConstraintInstant(node, constraint),
    );
  }
}

/** Turns the two limits on the delayable task `node` into its latest start and the corresponding finish. */
function setTaskDates({ starts, finishes }: LatestDates, node: ScheduledTask): void {
  const { index, task, timing, remainingMinutes } = node;
  const { axis } = timing;
  const isDelayedMilestone = node.durationMinutes === 0 && (task.isStartMilestone || task.levelingDelayDays > 0);
  const startTime = isDelayedMilestone ? timing.workingTime : (timing.assignmentTimes?.[0] ?? axis);
  const finishBoundStart = axis.getStartInstant(
    getStartOffset(timing, axis.toOffset(finishes[index]), remainingMinutes),
  );
  const start = isDelayedMilestone
    ? roundDownToWorkStart(startTime, Math.min(starts[index], finishBoundStart))
    : Math.min(roundDownToWorkStart(startTime, starts[index]), finishBoundStart);
  starts[index] = Math.max(start, node.startInstant);
  finishes[index] = axis.getStartInstant(getFinishOffset(timing, axis.toOffset(starts[index]), remainingMinutes));
}

function getSummaryStartLimit(schedule: Schedule, { starts }: LatestDates, summary: ScheduledTask): Instant {
  if (summary.task.pinnedDates !== null) return summary.startInstant;
  let limit = Infinity;
  for (const child of summary.children) {
    if (!schedule.graph.drivingFlags[child.index]) continue;
    const isStarted = child.task.actualStart !== null;
    const childLimit = isStarted ? getStartedLimit(schedule, child, summary.boundOffset, false) : starts[child.index];
    limit = Math.min(limit, childLimit);
  }
  return Math.max(limit, summary.boundOffset);
}

/**
 * Returns how late each task may be without ending after `finishLimit`, moving a task of `fixedIndexes`, pinned or
 * started work, or breaking a link, constraint or deadline further than it is broken. No date is before the present one.
 */
export function calculateLatestDates(
  schedule: Schedule,
  finishLimit: Instant,
  fixedIndexes: ReadonlySet<number>,
): LatestDates {
  const { tasks, graph } = schedule;
  const dates: LatestDates = { starts: tasks.map(() => Infinity), finishes: tasks.map(() => Infinity) };
  const { starts, finishes } = dates;
  const projectLimit = Math.max(schedule.finishInstant, Math.min(finishLimit, schedule.finishByInstant));
  for (let stepIndex = graph.steps.length - 1; stepIndex >= 0; stepIndex--) {
    const { kind, taskIndex } = graph.steps[stepIndex];
    const node = tasks[taskIndex];
    if (!graph.drivingFlags[taskIndex]) continue;
    if (kind === 'bound') {
      starts[taskIndex] = getSummaryStartLimit(schedule, dates, node);
    } else if (!isDelayable(schedule, node) || fixedIndexes.has(taskIndex)) {
      starts[taskIndex] = node.startInstant;
      finishes[taskIndex] = node.finishInstant;
    } else {
      finishes[taskIndex] = node.parent === null ? projectLimit : finishes[node.parent.index];
      applyLimits(schedule, dates, node);
      if (kind === 'task') setTaskDates(dates, node);
      else finishes[taskIndex] = Math.max(finishes[taskIndex], node.finishInstant);
    }
  }
  return dates;
}
