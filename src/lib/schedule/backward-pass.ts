import type { WorkingOffset } from '../calendar/working-time';
import { isFinishConstraint } from '../model/records';
import { getDeadlineOffset, getStartCapOffset } from './bounds';
import { rollUpFloat } from './roll-up';
import type { Network, ScheduledTask } from './types';

/** The latest instants for a task's two ends: `late` ones keep the project finish, `free` ones move no successor. */
interface Limits {
  lateStart: WorkingOffset;
  lateFinish: WorkingOffset;
  freeStart: WorkingOffset;
  freeFinish: WorkingOffset;
}

interface BackwardPass {
  network: Network;
  projectFinishOffset: WorkingOffset;
  /** By task index: how late a link into the task may reach. Infinity where an actual date overrides links. */
  incomingLimits: Limits[];
  /** By task index: what a summary's links, constraint and deadline impose on its descendants. */
  inheritedLimits: Limits[];
}

const NO_LIMITS: Limits = { lateStart: Infinity, lateFinish: Infinity, freeStart: Infinity, freeFinish: Infinity };

function inheritLimits({ inheritedLimits, projectFinishOffset }: BackwardPass, node: ScheduledTask): Limits {
  const { parent } = node;
  if (parent === null) {
    return {
      lateStart: Infinity,
      lateFinish: projectFinishOffset,
      freeStart: Infinity,
      freeFinish: projectFinishOffset,
    };
  }
  const inherited = inheritedLimits[parent.index];
  // An SS or SF link out of a summary bounds only its earliest descendant.
  const isEarliestChild = parent.driver.kind === 'child' && parent.driver.child === node;
  return {
    lateStart: isEarliestChild ? inherited.lateStart : Infinity,
    lateFinish: inherited.lateFinish,
    freeStart: isEarliestChild ? inherited.freeStart : Infinity,
    freeFinish: inherited.freeFinish,
  };
}

/** Returns the limits that the project finish, ancestors, successors, deadline and constraint put on `node`. */
function collectLimits(pass: BackwardPass, node: ScheduledTask): Limits {
  const { task, outgoingLinks } = node;
  const limits = inheritLimits(pass, node);
  for (let index = 0; index < outgoingLinks.length; index++) {
    const { successor, isFromFinish, isToFinish, lagMinutes } = outgoingLinks[index];
    const successorLimits = pass.incomingLimits[successor.index];
    const lateOffset = (isToFinish ? successorLimits.lateFinish : successorLimits.lateStart) - lagMinutes;
    const freeOffset = (isToFinish ? successorLimits.freeFinish : successorLimits.freeStart) - lagMinutes;
    if (isFromFinish) {
      if (lateOffset < limits.lateFinish) limits.lateFinish = lateOffset;
      if (freeOffset < limits.freeFinish) limits.freeFinish = freeOffset;
    } else {
      if (lateOffset < limits.lateStart) limits.lateStart = lateOffset;
      if (freeOffset < limits.freeStart) limits.freeStart = freeOffset;
    }
  }

  const { workingTime } = pass.network;
  if (task.deadline !== null) limits.lateFinish = Math.min(limits.lateFinish, getDeadlineOffset(workingTime, task));
  if (task.constraintDate !== null) {
    const capOffset = getStartCapOffset(workingTime, task, 0);
    if (isFinishConstraint(task.constraintType)) limits.lateFinish = Math.min(limits.lateFinish, capOffset);
    else limits.lateStart = Math.min(limits.lateStart, capOffset);
  }
  return limits;
}

function setFloat(node: ScheduledTask, limits: Limits): void {
  let totalFloat = limits.lateFinish - node.finishOffset;
  let freeFloat = limits.freeFinish - node.finishOffset;
  // Delaying started work moves only its finish, so limits on its start do not apply.
  if (node.task.actualStart === null) {
    totalFloat = Math.min(totalFloat, limits.lateStart - node.startOffset);
    freeFloat = Math.min(freeFloat, limits.freeStart - node.startOffset);
    node.lateStartOffset = node.startOffset + totalFloat;
  } else {
    node.lateStartOffset = node.startOffset;
  }
  node.lateFinishOffset = node.finishOffset + totalFloat;
  node.totalFloatMinutes = totalFloat;
  node.freeFloatMinutes = freeFloat > 0 ? freeFloat : 0;
  node.isCritical = totalFloat <= 0;
}

function getTaskIncomingLimits(node: ScheduledTask): Limits {
  const isStarted = node.task.actualStart !== null;
  if (isStarted && node.durationMinutes === 0) return NO_LIMITS;
  // A leveling delay is added after the links, so it is not float for the predecessors.
  const delayMinutes = node.levelingDelayMinutes;
  return {
    lateStart: isStarted ? Infinity : node.lateStartOffset - delayMinutes,
    lateFinish: node.lateFinishOffset - delayMinutes,
    freeStart: isStarted ? Infinity : node.startOffset - delayMinutes,
    freeFinish: node.finishOffset - delayMinutes,
  };
}

function getSummaryIncomingLimits({ incomingLimits }: BackwardPass, { children }: ScheduledTask): Limits {
  let { lateStart, freeStart } = NO_LIMITS;
  for (let index = 0; index < children.length; index++) {
    const limits = incomingLimits[children[index].index];
    if (limits.lateStart < lateStart) lateStart = limits.lateStart;
    if (limits.freeStart < freeStart) freeStart = limits.freeStart;
  }
  return { lateStart, lateFinish: Infinity, freeStart, freeFinish: Infinity };
}

/** Sets the late dates and float of every task from the early dates. */
export function runBackwardPass(network: Network, projectFinishOffset: WorkingOffset): void {
  const { steps, tasks } = network;
  const incomingLimits = new Array<Limits>(tasks.length).fill(NO_LIMITS);
  const inheritedLimits = new Array<Limits>(tasks.length).fill(NO_LIMITS);
  const pass = { network, projectFinishOffset, incomingLimits, inheritedLimits };

  for (let index = steps.length - 1; index >= 0; index--) {
    const { kind, node } = steps[index];
    if (kind === 'roll-up') {
      inheritedLimits[node.index] = collectLimits(pass, node);
    } else if (kind === 'bound') {
      rollUpFloat(node);
      incomingLimits[node.index] = getSummaryIncomingLimits(pass, node);
    } else if (node.task.actualFinish === null) {
      setFloat(node, collectLimits(pass, node));
      incomingLimits[node.index] = getTaskIncomingLimits(node);
    } else {
      node.lateStartOffset = node.startOffset;
      node.lateFinishOffset = node.finishOffset;
    }
  }
}
