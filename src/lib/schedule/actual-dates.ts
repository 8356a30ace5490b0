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

/** Returns when the remaining work of a started task may run from. */
function getResumeBound(network: NodeNetwork, node: TaskNode): Bound {
  const { task, timing } = node;
  const resume: Bound = { offset: node.startOffset, driver: ACTUAL_DRIVER };
  raiseBound(resume, timing.cutoffOffset, STATUS_DATE_DRIVER);
  if (task.remainingWork !== null) {
    raiseBound(resume, timing.axis.toOffset(toStartInstant(task.remainingWork.from)), REMAINING_WORK_DRIVER);
  }
  if (network.options.retainsLogic && task.pinnedDates === null) {
    if (node.parent?.boundDriver.kind === 'link') {
      raiseBound(resume, timing.axis.toOffset(node.parent.boundOffset), node.parent.boundDriver);
    }
    for (const link of network.graph.drivingLinks[node.index]) {
      if (!link.isToFinish) raiseBound(resume, getLinkOffset(network, link, node), link);
    }
  }
  return resume;
}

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

/** `node` must have its pinned finish. Its remaining work would end at `remainderOffset`. */
function keepsPinnedFinish(node: TaskNode, resume: Bound, remainderOffset: WorkingOffset): boolean {
  // Stored work that fills the time up to a finish on a day off leaves that finish where it is.
  if (node.task.remainingWork !== null) return node.finishOffset === remainderOffset;
  // With no cutoff, nothing moves a pinned finish.
  return node.finishOffset >= remainderOffset || resume.driver === ACTUAL_DRIVER;
}

function scheduleRemainingWork(network: NodeNetwork, node: TaskNode): void {
  const { task, timing } = node;
  const resume = getResumeBound(network, node);
  const remainderOffset = getFinishOffset(timing, resume.offset, node.remainingMinutes);
  const finish: Bound = { offset: remainderOffset, driver: resume.driver };
  if (task.pinnedDates !== null) {
    setFinishDate(node, task.pinnedDates.finish);
    if (keepsPinnedFinish(node, resume, remainderOffset)) {
      node.finishDriver = { kind: 'pinned', owner: node };
      node.resumeInstant = Math.min(node.finishInstant, getWorkStartInstant(timing, resume.offset));
      return;
    }
  }
  if (task.remainingWork !== null) {
    if (finish.driver === ACTUAL_DRIVER) finish.driver = REMAINING_WORK_DRIVER;
  } else if (task.pinnedDates === null) {
    const plannedOffset = getFinishOffset(timing, node.startOffset, node.durationMinutes);
    if (plannedOffset >= remainderOffset) Object.assign(finish, { offset: plannedOffset, driver: ACTUAL_DRIVER });
  }
  const workEndOffset = finish.offset;
  if (task.pinnedDates === null) raiseToFinishBounds(network, node, finish);
  setFinishOffset(node, finish.offset);
  node.finishDriver = finish.driver;
  if (network.options.retainsLogic && finish.offset > workEndOffset) {
    // The remainder runs without a gap, so what delays its finish delays its start.
    resume.offset = getStartOffset(timing, finish.offset, node.remainingMinutes);
  }
  const resumeInstant = getWorkStartInstant(timing, resume.offset);
  if (!network.options.constraintsOverrideLinks) {
    if (task.remainingWork?.days === 0) setFinishInstant(node, resumeInstant, getStartDay(resumeInstant));
    applyFinishLinkBounds(network, node);
  }
  node.resumeInstant = Math.min(node.finishInstant, resumeInstant);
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
  const { actualStart, actualFinish } = node.task;
  node.driver = ACTUAL_DRIVER;
  if (!isOnDate(node.startDay, actualStart!)) setStartDate(node, actualStart!);
  if (actualFinish === null) {
    scheduleRemainingWork(network, node);
    return;
  }
  setFinishOffset(node, getFinishOffset(node.timing, node.startOffset, node.durationMinutes));
  if (!isOnDate(node.finishDay, actualFinish)) setFinishDate(node, actualFinish);
  node.finishDriver = ACTUAL_DRIVER;
  retainLogicThroughCompletedWork(network, node);
}
