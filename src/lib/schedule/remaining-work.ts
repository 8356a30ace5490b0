import { toEpochDay } from '../calendar/epoch-day';
import { getStartDay, toFinishInstant, toStartInstant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { listDatedConstraints } from '../model/records';
import type { StoredDate } from '../model/types';
import { getConstraintInstant, getConstraintStartOffset } from './constraint-bounds';
import { ACTUAL_DRIVER, REMAINING_WORK_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import { getLinkOffset } from './link-bounds';
import { applyFinishLinkBounds } from './lower-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishDate, setFinishInstant, setFinishOffset } from './node-dates';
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

/** Returns the earliest offset for the remaining work of a started task, without its links. */
function getResumeBound({ task, timing, startOffset }: TaskNode): Bound {
  const resume: Bound = { offset: startOffset, driver: ACTUAL_DRIVER };
  raiseBound(resume, timing.cutoffOffset, STATUS_DATE_DRIVER);
  if (task.remainingWork !== null) {
    raiseBound(resume, timing.axis.toOffset(toStartInstant(task.remainingWork.from)), REMAINING_WORK_DRIVER);
  }
  return resume;
}

/** Returns the latest offset to which links can delay the finish of `node`: its MFO or an overriding FNLT. */
function getFinishCap({ options }: NodeNetwork, node: TaskNode): Bound {
  let cap: Bound = { offset: Infinity, driver: ACTUAL_DRIVER };
  for (const constraint of listDatedConstraints(node.task)) {
    if (constraint.type !== 'MFO' && !(constraint.type === 'FNLT' && options.constraintsOverrideLinks)) continue;
    const offset = node.timing.axis.toOffset(getConstraintInstant(node, constraint));
    if (offset < cap.offset) cap = { offset, driver: { kind: 'constraint', owner: node, constraint } };
  }
  return cap;
}

/** Raises `resume` to the FS and SS links of `node` and its ancestors, as retained logic requires. */
function raiseToStartLinks(network: NodeNetwork, node: TaskNode, resume: Bound): void {
  const { parent, timing } = node;
  const linkBound = { ...resume };
  if (parent?.boundDriver.kind === 'link')
    raiseBound(linkBound, timing.axis.toOffset(parent.boundOffset), parent.boundDriver);
  for (const link of network.graph.drivingLinks[node.index]) {
    if (!link.isToFinish) raiseBound(linkBound, getLinkOffset(network, link, node), link);
  }
  const cap = getFinishCap(network, node);
  if (getFinishOffset(timing, linkBound.offset, node.remainingMinutes) <= cap.offset) {
    raiseBound(resume, linkBound.offset, linkBound.driver);
  } else {
    raiseBound(resume, getStartOffset(timing, cap.offset, node.remainingMinutes), cap.driver);
  }
}

/** Returns the latest of the FF and SF links and the FNET constraint of `node`, up to its `getFinishCap`. */
function getFinishBound(network: NodeNetwork, node: TaskNode): Bound {
  const bound: Bound = { offset: -Infinity, driver: ACTUAL_DRIVER };
  for (const link of network.graph.drivingLinks[node.index]) {
    if (link.isToFinish) raiseBound(bound, getLinkOffset(network, link, node), link);
  }
  for (const constraint of listDatedConstraints(node.task)) {
    if (constraint.type !== 'FNET') continue;
    const startOffset = getConstraintStartOffset(node, constraint, node.durationMinutes);
    raiseBound(bound, getFinishOffset(node.timing, startOffset, node.durationMinutes), {
      kind: 'constraint',
      owner: node,
      constraint,
    });
  }
  const cap = getFinishCap(network, node);
  return cap.offset < bound.offset ? cap : bound;
}

/** With several calendars an offset is an instant. Returns the finish that `offset` gives `node` while unstarted. */
function roundToWorkEnd({ timing, durationMinutes }: TaskNode, offset: WorkingOffset): WorkingOffset {
  return getFinishOffset(timing, getStartOffset(timing, offset, durationMinutes), durationMinutes);
}

/** Returns the end of the remaining work of `node` when it runs from `resume`. */
function getRemainderFinish({ task, timing, remainingMinutes }: TaskNode, resume: Bound): Bound {
  const finish: Bound = { offset: getFinishOffset(timing, resume.offset, remainingMinutes), driver: resume.driver };
  if (task.remainingWork === null) return finish;
  if (finish.driver === ACTUAL_DRIVER) finish.driver = REMAINING_WORK_DRIVER;
  const { minFinish } = task.remainingWork;
  if (minFinish !== undefined && timing.assignmentTimes !== null) {
    raiseBound(finish, toFinishInstant(minFinish), REMAINING_WORK_DRIVER);
  }
  return finish;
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
  // A pinned finish stays until working time passes before the cutoff, whatever the duration.
  const isResumedAtStart =
    getWorkStartInstant(node.timing, resume.offset) === getWorkStartInstant(node.timing, node.startOffset);
  return node.finishOffset >= remainderOffset || isResumedAtStart;
}

/** Links and constraints do not move a pinned finish; the cutoff, stored remaining work and a start after it do. */
export function schedulePinnedRemainder(node: TaskNode, pinnedFinish: StoredDate): void {
  const resume = getResumeBound(node);
  const isStartedAfterPin = node.startDay > toEpochDay(pinnedFinish);
  const finish = isStartedAfterPin ? getWorkFinish(node, resume) : getRemainderFinish(node, resume);
  setFinishDate(node, pinnedFinish);
  node.finishDriver = { kind: 'pinned', owner: node };
  if (isStartedAfterPin || !keepsPinnedFinish(node, resume, finish.offset)) setFinish(node, finish);
  setResumeOffset(node, resume.offset);
}

export function scheduleLinkedRemainder(network: NodeNetwork, node: TaskNode): void {
  const { retainsLogic } = network.options;
  const resume = getResumeBound(node);
  if (retainsLogic) raiseToStartLinks(network, node, resume);
  const finish = getWorkFinish(node, resume);
  const workFinishOffset = finish.offset;
  const bound = getFinishBound(network, node);
  if (bound.offset > finish.offset) raiseBound(finish, roundToWorkEnd(node, bound.offset), bound.driver);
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
    if (instant >= node.finishInstant) setFinishInstant(node, instant, getStartDay(instant));
  }
  applyFinishLinkBounds(network, node);
}
