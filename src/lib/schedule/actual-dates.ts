import { hasTime, toEpochDay } from '../calendar/epoch-day';
import { getStartDay, toStartInstant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { listDatedConstraints } from '../model/records';
import type { StoredDate } from '../model/types';
import { getConstraintInstant } from './constraint-bounds';
import { ACTUAL_DRIVER, REMAINING_WORK_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import { getLinkInstant, getLinkOffset } from './link-bounds';
import { applyFinishLinkBounds } from './lower-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishDate, setFinishInstant, setFinishOffset, setStartDate } from './node-dates';
import { getFinishOffset, getStartOffset, getWorkStartInstant } from './timing';
import type { Driver } from './types';

/** An offset, with what sets it. */
interface Bound {
  offset: WorkingOffset;
  driver: Driver;
}

function raiseBound(bound: Bound, offset: WorkingOffset, driver: Driver): void {
  if (offset <= bound.offset) return;
  bound.offset = offset;
  bound.driver = driver;
}

function isOnDate(day: number, date: StoredDate): boolean {
  return !hasTime(date) && toEpochDay(date) === day;
}

/** Returns the earliest offset for the remaining work of a started task, without its links. */
function getResumeBound({ task, timing, startOffset }: TaskNode): Bound {
  const resume: Bound = { offset: startOffset, driver: ACTUAL_DRIVER };
  raiseBound(resume, timing.cutoffOffset, STATUS_DATE_DRIVER);
  if (task.remainingWork !== null) {
    raiseBound(resume, timing.axis.toOffset(toStartInstant(task.remainingWork.from)), REMAINING_WORK_DRIVER);
  }
  return resume;
}

/** Raises `resume` to the FS and SS links of `node` and its ancestors, as retained logic requires. */
function raiseToStartLinks(network: NodeNetwork, node: TaskNode, resume: Bound): void {
  if (node.parent?.boundDriver.kind === 'link') {
    raiseBound(resume, node.timing.axis.toOffset(node.parent.boundOffset), node.parent.boundDriver);
  }
  for (const link of network.graph.drivingLinks[node.index]) {
    if (!link.isToFinish) raiseBound(resume, getLinkOffset(network, link, node), link);
  }
}

/** Raises `finish` to the FF and SF links and the FNET constraint of `node`. */
function raiseToFinishBounds(network: NodeNetwork, node: TaskNode, finish: Bound): void {
  for (const link of network.graph.drivingLinks[node.index]) {
    if (link.isToFinish) raiseBound(finish, getLinkOffset(network, link, node), link);
  }
  for (const constraint of listDatedConstraints(node.task)) {
    if (constraint.type !== 'FNET') continue;
    const offset = node.timing.axis.toOffset(getConstraintInstant(node, constraint));
    raiseBound(finish, offset, { kind: 'constraint', owner: node, constraint });
  }
}

/** Returns the end of the remaining work of `node` when it runs from `resume`. */
function getRemainderFinish({ task, timing, remainingMinutes }: TaskNode, resume: Bound): Bound {
  const isDrivenByStoredWork = task.remainingWork !== null && resume.driver === ACTUAL_DRIVER;
  return {
    offset: getFinishOffset(timing, resume.offset, remainingMinutes),
    driver: isDrivenByStoredWork ? REMAINING_WORK_DRIVER : resume.driver,
  };
}

/** `getRemainderFinish`, but a remainder derived from the percent never ends before start + duration. */
function getWorkFinish(node: TaskNode, resume: Bound): Bound {
  const remainderFinish = getRemainderFinish(node, resume);
  if (node.task.remainingWork !== null) return remainderFinish;
  const offset = getFinishOffset(node.timing, node.startOffset, node.durationMinutes);
  return offset >= remainderFinish.offset ? { offset, driver: ACTUAL_DRIVER } : remainderFinish;
}

function setFinish(node: TaskNode, { offset, driver }: Bound): void {
  setFinishOffset(node, offset);
  node.finishDriver = driver;
}

/** Requires the finish of `node`, which `resumeInstant` never exceeds. */
function setResumeOffset(node: TaskNode, offset: WorkingOffset): void {
  node.resumeInstant = Math.min(node.finishInstant, getWorkStartInstant(node.timing, offset));
}

/** Requires `node` to have its pinned finish. Its remaining work would end at `remainderOffset`. */
function keepsPinnedFinish(node: TaskNode, resume: Bound, remainderOffset: WorkingOffset): boolean {
  // A finish on a non-working day has the same offset as the end of the work before it.
  if (node.task.remainingWork !== null) return node.finishOffset === remainderOffset;
  // With no cutoff, nothing moves a pinned finish.
  return node.finishOffset >= remainderOffset || resume.driver === ACTUAL_DRIVER;
}

/** Links and constraints do not move a pinned finish; the cutoff and stored remaining work do. */
function schedulePinnedRemainder(node: TaskNode, pinnedFinish: StoredDate): void {
  const resume = getResumeBound(node);
  const finish = getRemainderFinish(node, resume);
  setFinishDate(node, pinnedFinish);
  node.finishDriver = { kind: 'pinned', owner: node };
  if (!keepsPinnedFinish(node, resume, finish.offset)) setFinish(node, finish);
  setResumeOffset(node, resume.offset);
}

function scheduleLinkedRemainder(network: NodeNetwork, node: TaskNode): void {
  const { retainsLogic } = network.options;
  const resume = getResumeBound(node);
  if (retainsLogic) raiseToStartLinks(network, node, resume);
  const finish = getWorkFinish(node, resume);
  const workFinishOffset = finish.offset;
  raiseToFinishBounds(network, node, finish);
  setFinish(node, finish);
  // Under retained logic the remainder is contiguous, so a bound that delays its finish delays its start.
  const isRestartDelayed = retainsLogic && finish.offset > workFinishOffset;
  const resumeOffset = isRestartDelayed
    ? getStartOffset(node.timing, finish.offset, node.remainingMinutes)
    : resume.offset;
  if (network.options.finishesAfterBreaks) moveFinishAfterBreak(network, node, resumeOffset);
  setResumeOffset(node, resumeOffset);
}

/** P6 ends zero remaining work at the first working instant from `resumeOffset`, not at the last one before it. */
function moveFinishAfterBreak(network: NodeNetwork, node: TaskNode, resumeOffset: WorkingOffset): void {
  if (node.task.remainingWork?.days === 0) {
    const instant = getWorkStartInstant(node.timing, resumeOffset);
    setFinishInstant(node, instant, getStartDay(instant));
  }
  applyFinishLinkBounds(network, node);
}

/** Sets the `resumeInstant` of completed work, which passes on the links of predecessors that are not finished. */
export function retainLogicThroughCompletedWork(network: NodeNetwork, node: TaskNode): void {
  node.resumeInstant = -Infinity;
  if (!network.options.retainsLogic) return;
  for (const link of network.graph.drivingLinks[node.index]) {
    const { task, resumeInstant } = network.tasks[link.predecessorIndex];
    const isPending = task.actualFinish === null || resumeInstant !== -Infinity;
    if (isPending) node.resumeInstant = Math.max(node.resumeInstant, getLinkInstant(network, link));
  }
}

/**
 * Sets the dates of a started task. On entry, `node` has the start that it would have unstarted. An actual date with
 * no time keeps the calculated time of day when that falls on it.
 */
export function applyActualDates(network: NodeNetwork, node: TaskNode): void {
  const { actualStart, actualFinish, pinnedDates } = node.task;
  node.driver = ACTUAL_DRIVER;
  if (!isOnDate(node.startDay, actualStart!)) setStartDate(node, actualStart!);
  if (actualFinish === null) {
    if (pinnedDates === null) scheduleLinkedRemainder(network, node);
    else schedulePinnedRemainder(node, pinnedDates.finish);
    return;
  }
  setFinishOffset(node, getFinishOffset(node.timing, node.startOffset, node.durationMinutes));
  if (!isOnDate(node.finishDay, actualFinish)) setFinishDate(node, actualFinish);
  node.finishDriver = ACTUAL_DRIVER;
  retainLogicThroughCompletedWork(network, node);
}
