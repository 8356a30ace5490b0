import { toMinutes } from '../calendar/durations';
import { hasTime, toEpochDay } from '../calendar/epoch-day';
import { getFinishDay, getStartDay, isMidnight, toStartInstant, type Instant } from '../calendar/instant';
import { isFinishConstraint, isFixedConstraint, isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import type { DatedConstraint, StoredDate } from '../model/types';
import { retainLogicThroughCompletedWork } from './actual-dates';
import { getConstraintInstant } from './constraint-bounds';
import { ACTUAL_DRIVER, ALAP_DRIVER, LEVELING_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import { applyLinkBounds } from './lower-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setMilestone, setStartDate } from './node-dates';
import { addWorkingMinutes } from './timing';
import type { Driver } from './types';

/** Puts `node` at its first working time from `instant`, plus `minutes` of work. */
function moveToWorkStart(node: TaskNode, instant: Instant, driver: Driver, minutes = 0): void {
  const start = addWorkingMinutes(node.timing, instant, minutes);
  setMilestone(node, start, getStartDay(start), driver);
}

function moveToBound({ tasks }: NodeNetwork, node: TaskNode): void {
  const { boundOffset: instant, boundDriver: driver } = node;
  if (node.task.isStartMilestone || (driver.kind !== 'link' && isMidnight(instant))) {
    moveToWorkStart(node, instant, driver);
  } else if (driver.kind === 'link' && driver.lagMinutes === 0) {
    // At midnight, only the predecessor determines which of the two days is meant.
    const { startDay, finishDay, startInstant, finishInstant } = tasks[driver.predecessorIndex];
    const isAtPredecessor = instant === (driver.isFromFinish ? finishInstant : startInstant);
    const predecessorDay = driver.isFromFinish ? finishDay : startDay;
    setMilestone(node, instant, isAtPredecessor ? predecessorDay : getStartDay(instant), driver);
  } else {
    const isFinish = driver.kind === 'link' && driver.isFromFinish;
    setMilestone(node, instant, isFinish ? getFinishDay(instant) : getStartDay(instant), driver);
  }
}

/** Returns a negative number when `node` is before `date`, and 0 when it is at its time or, with none, on its day. */
function compareWithDate(node: TaskNode, date: StoredDate): number {
  return hasTime(date) ? node.startInstant - toStartInstant(date) : node.startDay - toEpochDay(date);
}

function moveToConstraint(node: TaskNode, constraint: DatedConstraint, finishesAfterBreaks = false): void {
  const { type, date } = constraint;
  const { workingTime } = node.timing;
  const driver: Driver = { kind: 'constraint', owner: node, constraint };
  if (compareWithDate(node, date) === 0) {
    setMilestone(node, node.startInstant, node.startDay, driver);
    return;
  }
  const instant = getConstraintInstant(node, constraint);
  if (node.task.isStartMilestone && type === 'SNET') {
    moveToWorkStart(node, instant, driver);
    return;
  }
  if (finishesAfterBreaks && type === 'FNET' && hasTime(date) && workingTime.getDayMinutes(toEpochDay(date)) === 0) {
    // P6 takes the end of the next working minute, the first instant at which work can finish.
    const finish = workingTime.getFinishInstant(workingTime.toOffset(instant) + 1);
    setMilestone(node, finish, getFinishDay(finish), driver);
    return;
  }
  const roundedDay = isFinishConstraint(type) ? getFinishDay(instant) : getStartDay(instant);
  setMilestone(node, instant, hasTime(date) ? toEpochDay(date) : roundedDay, driver);
}

function applyUpperConstraints(node: TaskNode, constraints: DatedConstraint[], overridesLinks: boolean): void {
  for (const constraint of constraints) {
    if (isLowerBoundConstraint(constraint.type)) continue;
    const isMissed = overridesLinks && compareWithDate(node, constraint.date) > 0;
    if (isMissed || isFixedConstraint(constraint.type)) moveToConstraint(node, constraint);
  }
}

function applyLevelingDelay(network: NodeNetwork, node: TaskNode, constraints: DatedConstraint[]): void {
  const { startInstant, startDay, driver, task, timing } = node;
  moveToWorkStart(node, startInstant, LEVELING_DRIVER, toMinutes(network, task.levelingDelayDays));
  applyUpperConstraints(node, constraints, true);
  const isFixed = constraints.some(({ type }) => isFixedConstraint(type));
  node.levelingDelayMinutes = isFixed
    ? 0
    : Math.max(0, timing.workingTime.countMinutes(startInstant, node.startInstant));
  if (node.levelingDelayMinutes === 0) setMilestone(node, startInstant, startDay, driver);
}

/** A `date` with no time keeps the calculated time when that adjoins its working hours, and is otherwise its end. */
function applyActualDate(node: TaskNode, date: StoredDate): void {
  const { workingTime } = node.timing;
  const day = toEpochDay(date);
  let instant = node.startInstant;
  if (hasTime(date)) {
    instant = toStartInstant(date);
  } else if (day !== node.startDay) {
    const isAtDayStart =
      node.task.isStartMilestone || workingTime.toOffset(instant) === workingTime.getDayStartOffset(day);
    instant = isAtDayStart ? workingTime.getDayStartInstant(day) : workingTime.getDayEndInstant(day);
  }
  setMilestone(node, instant, day, ACTUAL_DRIVER);
}

/** A late date outside working time, such as the midnight of a deadline, becomes the last end of work before it. */
function applyAlap(node: TaskNode, lateInstant: Instant): void {
  const { workingTime } = node.timing;
  const offset = workingTime.toOffset(lateInstant);
  const isWorkStart = workingTime.getStartInstant(offset) === lateInstant && !isMidnight(lateInstant);
  const instant = isWorkStart ? lateInstant : workingTime.getFinishInstant(offset);
  if (instant > node.startInstant) setMilestone(node, instant, getFinishDay(instant), ALAP_DRIVER);
}

/** Sets the date of a task that has no duration. */
export function scheduleMilestone(network: NodeNetwork, node: TaskNode): void {
  const { task } = node;
  node.levelingDelayMinutes = 0;
  applyLinkBounds(network, node, 0);
  moveToBound(network, node);
  const constraints = listDatedConstraints(task);
  for (const constraint of constraints) {
    const isMissed = isLowerBoundConstraint(constraint.type) && compareWithDate(node, constraint.date) < 0;
    if (isMissed) moveToConstraint(node, constraint, network.options.finishesAfterBreaks);
  }
  node.boundOffset = node.startInstant;
  node.boundDriver = node.driver;

  if (task.pinnedDates === null) {
    applyUpperConstraints(node, constraints, network.options.constraintsOverrideLinks);
    if (task.levelingDelayDays > 0) applyLevelingDelay(network, node, constraints);
  } else {
    setStartDate(node, task.pinnedDates.start);
    setMilestone(node, node.startInstant, node.startDay, { kind: 'pinned', owner: node });
  }

  if (task.actualStart !== null) {
    applyActualDate(node, task.actualFinish ?? task.actualStart);
    if (task.actualFinish !== null) retainLogicThroughCompletedWork(network, node);
    return;
  }
  const { cutoffInstant } = network;
  const isBeforeCutoff =
    node.startInstant < cutoffInstant ||
    (node.startInstant === cutoffInstant && node.startDay < getStartDay(cutoffInstant));
  if (isBeforeCutoff) moveToWorkStart(node, cutoffInstant, STATUS_DATE_DRIVER);
  if (node.alapOffset !== null && task.pinnedDates === null) applyAlap(node, node.alapOffset);
}
