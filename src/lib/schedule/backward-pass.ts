import { getFinishDay, isMidnight, toFinishInstant, type Instant } from '../calendar/instant';
import { isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import { getDeadlineInstant } from './constraint-bounds';
import { applySuccessorLimits, collectLimits } from './late-limits';
import type { NodeNetwork, TaskNode } from './network';
import { rollUpFloat } from './roll-up';
import { addWorkingMinutes, countWorkingMinutes, getFinishLimit, getStartOffset } from './timing';

function setFloat(node: TaskNode, totalFloat: number, freeFloat: number): void {
  const cappedFreeFloat = freeFloat < totalFloat ? freeFloat : totalFloat;
  node.totalFloatMinutes = totalFloat;
  node.freeFloatMinutes = cappedFreeFloat > 0 ? cappedFreeFloat : 0;
  node.isCritical = totalFloat <= 0;
}

function clearLimits(node: TaskNode): void {
  node.lateStartLimit = node.lateFinishLimit = node.freeStartLimit = node.freeFinishLimit = Infinity;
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

/** Turns the limits on an unstarted task into its float, and into the limits on the links into it. */
function passUnstartedWork(network: NodeNetwork, node: TaskNode): void {
  const { timing, startOffset, finishOffset, lateFinishLimit, freeFinishLimit } = node;
  const isOnOwnAxis = timing.axis === timing.workingTime;
  const hasFixedLength = timing.assignmentTimes === null || node.task.pinnedDates !== null;
  const minutes = hasFixedLength ? finishOffset - startOffset : node.remainingMinutes;
  let lateStart = hasFixedLength ? lateFinishLimit - minutes : getStartOffset(timing, lateFinishLimit, minutes);
  let freeStart = hasFixedLength ? freeFinishLimit - minutes : getStartOffset(timing, freeFinishLimit, minutes);
  if (node.lateStartLimit < lateStart) lateStart = node.lateStartLimit;
  if (node.freeStartLimit < freeStart) freeStart = node.freeStartLimit;

  if (isOnOwnAxis) {
    setFloat(node, lateStart - startOffset, freeStart - startOffset);
  } else {
    const { countMinutes } = timing.workingTime;
    const dueFloat = minutes === 0 ? getDueDayFloat(network, node) : countMinutes(finishOffset, lateFinishLimit);
    setFloat(node, Math.min(countMinutes(startOffset, lateStart), dueFloat), countMinutes(startOffset, freeStart));
  }
  node.lateStartOffset = lateStart;

  let keptStart = startOffset;
  if (node.task.constraintType === 'ALAP') {
    const usesFreeFloat = network.options.alapFloat === 'free';
    node.alapOffset = usesFreeFloat ? freeStart : lateStart;
    // An ALAP predecessor can follow this task to where it is about to move.
    if (usesFreeFloat && node.task.pinnedDates === null) keptStart = Math.max(startOffset, freeStart);
  }
  // A leveling delay is added after the links, so it is not float for the predecessors.
  if (node.levelingDelayMinutes > 0) {
    lateStart = addWorkingMinutes(timing, lateStart, -node.levelingDelayMinutes);
    keptStart = addWorkingMinutes(timing, keptStart, -node.levelingDelayMinutes);
  }
  node.lateStartLimit = lateStart;
  node.freeStartLimit = keptStart;
  node.lateFinishLimit = hasFixedLength ? lateStart + minutes : getFinishLimit(timing, lateStart, minutes);
  node.freeFinishLimit = hasFixedLength ? keptStart + minutes : getFinishLimit(timing, keptStart, minutes);
}

/** Delaying started work moves only its remainder, so limits on its start apply only under retained logic. */
function passStartedWork({ options }: NodeNetwork, node: TaskNode): void {
  const { timing, finishOffset } = node;
  const resumeOffset = timing.axis.toOffset(node.resumeInstant);
  let totalFloat = countWorkingMinutes(timing, finishOffset, node.lateFinishLimit);
  if (options.retainsLogic && node.task.constraintDate === null) {
    totalFloat = Math.min(totalFloat, countWorkingMinutes(timing, resumeOffset, node.lateStartLimit));
  }
  setFloat(node, totalFloat, countWorkingMinutes(timing, finishOffset, node.freeFinishLimit));
  node.lateStartOffset = node.startOffset;
  if (node.durationMinutes === 0) {
    clearLimits(node);
    return;
  }
  node.lateFinishLimit = addWorkingMinutes(timing, finishOffset, totalFloat);
  node.freeFinishLimit = finishOffset;
  const isRetained = options.retainsLogic && node.task.pinnedDates === null;
  node.lateStartLimit = isRetained ? getStartOffset(timing, node.lateFinishLimit, node.remainingMinutes) : Infinity;
  node.freeStartLimit = isRetained ? resumeOffset : Infinity;
}

/** Under retained logic, the limits of the successors of completed work reach its unfinished predecessors. */
function passCompletedWork(network: NodeNetwork, node: TaskNode): void {
  node.lateStartOffset = node.startOffset;
  clearLimits(node);
  if (node.resumeInstant === -Infinity) return;
  applySuccessorLimits(network, node);
  node.lateStartLimit = node.lateFinishLimit = Math.min(node.lateStartLimit, node.lateFinishLimit);
  node.freeStartLimit = node.freeFinishLimit = Math.min(node.freeStartLimit, node.freeFinishLimit);
}

/** Sets the limits that a summary imposes on its descendants. Those that overrun a pinned finish keep zero float. */
function enterSummary(network: NodeNetwork, summary: TaskNode, projectFinishInstant: Instant): void {
  collectLimits(network, summary, projectFinishInstant);
  if (summary.task.pinnedDates === null || summary.lateFinishLimit < summary.finishInstant) return;
  for (const { finishInstant, index } of summary.children) {
    if (network.graph.drivingFlags[index]) summary.lateFinishLimit = Math.max(summary.lateFinishLimit, finishInstant);
  }
}

/** Sets a summary's float, and the limits on the links into it. */
function leaveSummary({ graph }: NodeNetwork, summary: TaskNode): void {
  const { children } = summary;
  rollUpFloat(summary);
  clearLimits(summary);
  if (summary.task.pinnedDates !== null || !graph.hasSummaryLinks) return;
  for (let index = 0, count = children.length; index < count; index++) {
    const { task, timing, lateStartLimit, freeStartLimit } = children[index];
    if (task.pinnedDates !== null) continue;
    summary.lateStartLimit = Math.min(summary.lateStartLimit, timing.axis.getStartInstant(lateStartLimit));
    summary.freeStartLimit = Math.min(summary.freeStartLimit, timing.axis.getStartInstant(freeStartLimit));
  }
}

/** Sets the float of every task from the early dates, and returns the tasks that it gave an `alapOffset`. */
export function runBackwardPass(network: NodeNetwork, projectFinishInstant: Instant): TaskNode[] {
  const alapNodes: TaskNode[] = [];
  const { tasks } = network;
  const { steps, drivingFlags } = network.graph;
  for (let index = steps.length - 1; index >= 0; index--) {
    const { kind, taskIndex } = steps[index];
    const node = tasks[taskIndex];
    if (!drivingFlags[taskIndex]) {
      node.lateStartOffset = node.startOffset;
      clearLimits(node);
    } else if (kind === 'roll-up') {
      enterSummary(network, node, projectFinishInstant);
    } else if (kind === 'bound') {
      leaveSummary(network, node);
    } else if (node.task.actualFinish !== null) {
      passCompletedWork(network, node);
    } else {
      collectLimits(network, node, projectFinishInstant);
      if (node.task.actualStart === null) passUnstartedWork(network, node);
      else passStartedWork(network, node);
      if (node.alapOffset !== null) alapNodes.push(node);
    }
  }
  return alapNodes;
}
