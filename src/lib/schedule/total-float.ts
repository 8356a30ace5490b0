import { getFinishDay, isMidnight, toFinishInstant, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { isFinishConstraint, isFixedConstraint, isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import { runBackwardPass } from './backward-pass';
import { getConstraintInstant, getDeadlineInstant } from './constraint-bounds';
import { getLatestStart, limitRemainingWork, limitStart } from './late-limits';
import type { NodeNetwork, TaskNode } from './network';
import { addWorkingMinutes, countWorkingMinutes, getStartOffset } from './timing';

function setFloat(node: TaskNode, minutes: number | null): void {
  node.totalFloatMinutes = minutes;
  node.isCritical = minutes !== null && minutes <= 0;
}

function applyConstraintLimits(node: TaskNode): void {
  const { driver, timing } = node;
  const isInstantaneous = node.isSummary || node.durationMinutes === 0;
  for (const constraint of listDatedConstraints(node.task)) {
    const { type, date } = constraint;
    if (isLowerBoundConstraint(type)) continue;
    // A milestone meets a date anywhere in that day, unless the constraint is what holds it where it is.
    const isHeld = !node.isSummary && driver.kind === 'constraint' && driver.constraint.type === type;
    let limit: WorkingOffset;
    if (isInstantaneous && isHeld) limit = node.startOffset;
    else if (isInstantaneous && !isFixedConstraint(type)) limit = toFinishInstant(date);
    else limit = timing.axis.toOffset(getConstraintInstant(node, constraint));

    if (isFinishConstraint(type)) node.finishLimit = Math.min(node.finishLimit, limit);
    else node.startLimit = Math.min(node.startLimit, limit);
  }
}

/** Applies the deadline and the constraints of `node` to its limits. */
function applyDateLimits(node: TaskNode): void {
  const { task } = node;
  if (task.deadline !== null) {
    node.finishLimit = Math.min(node.finishLimit, node.timing.axis.toOffset(getDeadlineInstant(task)));
  }
  const isConstrained = task.constraintDate !== null || task.secondConstraint !== null;
  if (isConstrained && task.pinnedDates === null) applyConstraintLimits(node);
}

/** Returns the earliest deadline or "no later than" date on a milestone, its ancestors and the project. */
function getDueInstant({ finishByInstant }: NodeNetwork, milestone: TaskNode): Instant {
  let dueInstant = finishByInstant;
  for (let node: TaskNode | null = milestone; node !== null; node = node.parent) {
    const { task } = node;
    if (task.deadline !== null) dueInstant = Math.min(dueInstant, getDeadlineInstant(task));
    if (task.pinnedDates !== null || (task.constraintDate === null && task.secondConstraint === null)) continue;
    for (const { type, date } of listDatedConstraints(task)) {
      const isHeld = node.driver.kind === 'constraint' && node.driver.constraint.type === type;
      if (!isLowerBoundConstraint(type) && !isHeld) dueInstant = Math.min(dueInstant, toFinishInstant(date));
    }
  }
  return dueInstant;
}

/** A milestone at the start of a day moves by whole days, so it can go only to the start of the day that it is due. */
function getDueDayFloat(network: NodeNetwork, milestone: TaskNode): number {
  const { workingTime } = milestone.timing;
  const dueInstant = getDueInstant(network, milestone);
  if (dueInstant === Infinity || !isMidnight(dueInstant)) return Infinity;
  if (milestone.startInstant !== workingTime.getDayStartInstant(milestone.startDay)) return Infinity;
  const dueDay = getFinishDay(dueInstant);
  const lastDay = milestone.startDay === dueDay ? dueDay : workingTime.roundDayDown(dueDay);
  return workingTime.countMinutes(milestone.startInstant, workingTime.getDayStartInstant(lastDay));
}

function passUnstartedWork(network: NodeNetwork, node: TaskNode): void {
  applyDateLimits(node);
  const { timing, startOffset, finishOffset } = node;
  const lateStart = getLatestStart(node);
  if (timing.axis === timing.workingTime) {
    setFloat(node, lateStart - startOffset);
  } else {
    const { countMinutes } = timing.workingTime;
    const finishFloat =
      finishOffset === startOffset ? getDueDayFloat(network, node) : countMinutes(finishOffset, node.finishLimit);
    setFloat(node, Math.min(countMinutes(startOffset, lateStart), finishFloat));
  }
  node.lateStartOffset = lateStart;
  limitStart(node, lateStart);
}

/** Delaying started work moves only its remainder, so limits on its start apply only under retained logic. */
function passStartedWork(network: NodeNetwork, node: TaskNode): void {
  applyDateLimits(node);
  const { timing, finishOffset } = node;
  let minutes = countWorkingMinutes(timing, finishOffset, node.finishLimit);
  if (network.options.retainsLogic && node.task.constraintDate === null) {
    const resumeOffset = timing.axis.toOffset(node.resumeInstant);
    minutes = Math.min(minutes, countWorkingMinutes(timing, resumeOffset, node.startLimit));
  }
  setFloat(node, minutes);
  const lateFinish = addWorkingMinutes(timing, finishOffset, minutes);
  limitRemainingWork(network, node, getStartOffset(timing, lateFinish, node.remainingMinutes), lateFinish);
}

/** The descendants that overrun a pinned finish keep zero float. */
function passSummary({ graph }: NodeNetwork, summary: TaskNode): void {
  applyDateLimits(summary);
  if (summary.task.pinnedDates === null || summary.finishLimit < summary.finishInstant) return;
  for (const { finishInstant, index } of summary.children) {
    if (graph.drivingFlags[index]) summary.finishLimit = Math.max(summary.finishLimit, finishInstant);
  }
}

/** Gives each summary the least float of its children. */
function rollUpFloat({ tasks }: NodeNetwork): void {
  for (let index = tasks.length - 1; index >= 0; index--) {
    const summary = tasks[index];
    if (!summary.isSummary) continue;
    const { children } = summary;
    let minutes: number | null = null;
    for (let childIndex = 0, count = children.length; childIndex < count; childIndex++) {
      const { totalFloatMinutes } = children[childIndex];
      if (totalFloatMinutes !== null && (minutes === null || totalFloatMinutes < minutes)) minutes = totalFloatMinutes;
    }
    setFloat(summary, minutes);
  }
}

/** Sets the total float and the late start of each unfinished task from the early dates. */
export function calculateTotalFloat(network: NodeNetwork, projectFinishInstant: Instant): void {
  runBackwardPass(network, {
    finishInstant: Math.min(projectFinishInstant, network.finishByInstant),
    passSummary,
    passUnstartedWork,
    passStartedWork,
  });
  rollUpFloat(network);
}
