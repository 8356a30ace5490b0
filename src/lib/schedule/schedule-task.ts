import { toMinutes } from '../calendar/durations';
import { getStartDay, isMidnight, toStartInstant, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { isFixedConstraint, isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import type { DateRange } from '../model/types';
import { applyActualDates } from './actual-dates';
import { getConstraintStartOffset } from './constraint-bounds';
import { ALAP_DRIVER, LEVELING_DRIVER, REMAINING_WORK_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import { applyLinkBounds, applyFinishLinkBounds } from './lower-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishDate, setStartDate, setStartOffset, setWorkDates } from './node-dates';
import { addWorkingMinutes, countWorkingMinutes } from './timing';
import type { Driver } from './types';

const NO_CAP = Infinity;

// Until `setStartOffset` runs, these functions change only `startOffset` and `driver`.

function moveStart(node: TaskNode, offset: WorkingOffset, driver: Driver): void {
  node.startOffset = offset;
  node.driver = driver;
}

/** An elapsed duration that a date alone drives starts with that day's work, not at midnight. */
function toDateOffset({ task, timing }: TaskNode, instant: Instant): WorkingOffset {
  const isDayStart = task.isElapsed && isMidnight(instant);
  return isDayStart ? timing.workingTime.getDayStartInstant(getStartDay(instant)) : timing.axis.toOffset(instant);
}

function raiseStartToDate(node: TaskNode, instant: Instant, driver: Driver): void {
  if (node.timing.axis.toOffset(instant) > node.startOffset) moveStart(node, toDateOffset(node, instant), driver);
}

/** Applies the dated constraints, and returns the latest start that they allow. */
function applyConstraints({ options }: NodeNetwork, node: TaskNode, minutes: number): WorkingOffset {
  const constraints = listDatedConstraints(node.task);
  for (const constraint of constraints) {
    if (!isLowerBoundConstraint(constraint.type)) continue;
    const offset = getConstraintStartOffset(node, constraint, minutes);
    if (offset > node.startOffset) moveStart(node, offset, { kind: 'constraint', owner: node, constraint });
  }
  node.boundOffset = node.startOffset;
  node.boundDriver = node.driver;

  let capOffset = NO_CAP;
  for (const constraint of constraints) {
    if (isLowerBoundConstraint(constraint.type)) continue;
    const offset = getConstraintStartOffset(node, constraint, minutes);
    capOffset = Math.min(capOffset, offset);
    if (isFixedConstraint(constraint.type) || (options.constraintsOverrideLinks && offset < node.startOffset)) {
      moveStart(node, offset, { kind: 'constraint', owner: node, constraint });
    }
  }
  return capOffset;
}

function applyLevelingDelay(network: NodeNetwork, node: TaskNode, capOffset: WorkingOffset): void {
  const { timing, startOffset } = node;
  const delayedOffset = addWorkingMinutes(timing, startOffset, toMinutes(network, node.task.levelingDelayDays));
  const offset = Math.min(delayedOffset, capOffset);
  const delayMinutes = countWorkingMinutes(timing, startOffset, offset);
  if (delayMinutes <= 0) return;
  node.levelingDelayMinutes = delayMinutes;
  moveStart(node, offset, LEVELING_DRIVER);
}

function finishUnstartedWork(node: TaskNode): void {
  setWorkDates(node, node.startOffset, node.remainingMinutes);
  node.resumeInstant = node.startInstant;
  node.finishDriver = node.driver;
}

function applyCutoff({ cutoffInstant }: NodeNetwork, node: TaskNode): void {
  const { remainingWork } = node.task;
  if (node.timing.cutoffOffset > node.startOffset)
    moveStart(node, toDateOffset(node, cutoffInstant), STATUS_DATE_DRIVER);
  if (remainingWork !== null) raiseStartToDate(node, toStartInstant(remainingWork.from), REMAINING_WORK_DRIVER);
}

function schedulePinnedTask(network: NodeNetwork, node: TaskNode, { start, finish }: DateRange): void {
  const driver: Driver = { kind: 'pinned', owner: node };
  setStartDate(node, start);
  node.driver = node.finishDriver = driver;
  if (node.task.actualStart !== null) {
    applyActualDates(network, node);
    return;
  }
  applyCutoff(network, node);
  if (node.startInstant < network.cutoffInstant && node.driver === driver) node.driver = STATUS_DATE_DRIVER;
  if (node.driver !== driver || node.task.remainingWork !== null) {
    finishUnstartedWork(node);
    return;
  }
  setFinishDate(node, finish);
  node.resumeInstant = node.startInstant;
}

/** Sets the early dates of a task that has a duration. */
export function scheduleTask(network: NodeNetwork, node: TaskNode): void {
  const { task } = node;
  const isStarted = task.actualStart !== null;
  const minutes = isStarted ? node.durationMinutes : node.remainingMinutes;
  node.levelingDelayMinutes = 0;
  applyLinkBounds(network, node, minutes);
  if (task.isElapsed && node.boundDriver.kind !== 'link') node.boundOffset = toDateOffset(node, node.boundOffset);
  node.startOffset = node.boundOffset;
  node.driver = node.boundDriver;

  const isConstrained = task.constraintDate !== null || task.secondConstraint !== null;
  const capOffset = isConstrained ? applyConstraints(network, node, minutes) : NO_CAP;
  if (task.pinnedDates !== null) {
    schedulePinnedTask(network, node, task.pinnedDates);
    return;
  }
  if (task.levelingDelayDays > 0) applyLevelingDelay(network, node, capOffset);
  if (isStarted) {
    node.levelingDelayMinutes = 0;
    setStartOffset(node, node.startOffset);
    applyActualDates(network, node);
    return;
  }
  if (node.timing.cutoffOffset > node.startOffset || task.remainingWork !== null) applyCutoff(network, node);
  if (node.alapOffset !== null && node.alapOffset > node.startOffset) moveStart(node, node.alapOffset, ALAP_DRIVER);
  finishUnstartedWork(node);
  if (network.options.finishesAfterBreaks) applyFinishLinkBounds(network, node);
}
