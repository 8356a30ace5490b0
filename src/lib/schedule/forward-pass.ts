import type { WorkingOffset } from '../calendar/working-time';
import { applyActualDates } from './actual-dates';
import {
  getConstraintStartOffset,
  getLinkStartOffset,
  getStartCapOffset,
  isFixedConstraint,
  isLowerBoundConstraint,
} from './bounds';
import { ALAP_DRIVER, LEVELING_DRIVER, PROJECT_START_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import { getMilestoneDay } from './milestone-day';
import { rollUpDates } from './roll-up';
import type { Driver, Network, ScheduledTask, Step } from './types';

/** The late starts that ALAP tasks take in the second forward pass, and the project finish that they were found for. */
export interface AlapTargets {
  startOffsets: Map<ScheduledTask, WorkingOffset>;
  projectFinishOffset: WorkingOffset;
}

function setStart(node: ScheduledTask, offset: WorkingOffset, driver: Driver): void {
  node.startOffset = offset;
  node.driver = driver;
}

/** Moves the start to `offset` if that is later. On a tie, a milestone takes the driver that shows the later day. */
function raiseStart({ workingTime }: Network, node: ScheduledTask, offset: WorkingOffset, driver: Driver): void {
  if (offset < node.startOffset) return;
  const isLater =
    offset > node.startOffset ||
    (node.durationMinutes === 0 &&
      getMilestoneDay(workingTime, offset, driver) > getMilestoneDay(workingTime, offset, node.driver));
  if (isLater) setStart(node, offset, driver);
}

/** Applies the project start, the ancestors' bound, the links, SNET and FNET. */
function applyLowerBounds(network: Network, node: ScheduledTask): void {
  const { parent, incomingLinks, task, durationMinutes } = node;
  if (parent === null) setStart(node, network.projectStartOffset, PROJECT_START_DRIVER);
  else setStart(node, parent.boundOffset, parent.boundDriver);

  for (let index = 0; index < incomingLinks.length; index++) {
    const link = incomingLinks[index];
    raiseStart(network, node, getLinkStartOffset(link, durationMinutes), link);
  }
  if (task.constraintDate !== null && isLowerBoundConstraint(task.constraintType)) {
    const offset = getConstraintStartOffset(network.workingTime, task, durationMinutes);
    raiseStart(network, node, offset, { kind: 'constraint', owner: node });
  }
  node.boundOffset = node.startOffset;
  node.boundDriver = node.driver;
}

function applyLevelingDelay({ workingTime }: Network, node: ScheduledTask, capOffset: WorkingOffset): void {
  const delayMinutes = Math.min(workingTime.toMinutes(node.task.levelingDelayDays), capOffset - node.startOffset);
  if (delayMinutes <= 0) return;
  node.levelingDelayMinutes = delayMinutes;
  setStart(node, node.startOffset + delayMinutes, LEVELING_DRIVER);
}

function setUnstartedDates({ workingTime }: Network, node: ScheduledTask, alapTargets?: AlapTargets): void {
  const { startOffset, durationMinutes, driver } = node;
  node.finishOffset = startOffset + durationMinutes;
  node.finishDriver = driver;
  if (durationMinutes > 0) {
    node.startDay = workingTime.getStartDay(startOffset);
    node.finishDay = workingTime.getFinishDay(node.finishOffset);
    return;
  }
  // An ALAP milestone at the project finish would otherwise show on the next working day and extend the project.
  const isAtProjectFinish = driver === ALAP_DRIVER && startOffset === alapTargets?.projectFinishOffset;
  node.startDay = isAtProjectFinish
    ? workingTime.getFinishDay(startOffset)
    : getMilestoneDay(workingTime, startOffset, driver);
  node.finishDay = node.startDay;
}

function scheduleTask(network: Network, node: ScheduledTask, alapTargets?: AlapTargets): void {
  const { task } = node;
  node.levelingDelayMinutes = 0;
  applyLowerBounds(network, node);

  const capOffset = getStartCapOffset(network.workingTime, task, node.durationMinutes);
  if (capOffset < node.startOffset || (capOffset !== Infinity && isFixedConstraint(task.constraintType))) {
    setStart(node, capOffset, { kind: 'constraint', owner: node });
  }
  if (task.actualStart !== null) {
    applyActualDates(network, node);
    return;
  }

  raiseStart(network, node, network.statusOffset, STATUS_DATE_DRIVER);
  if (task.levelingDelayDays > 0) applyLevelingDelay(network, node, capOffset);
  const alapOffset = alapTargets?.startOffsets.get(node);
  if (alapOffset !== undefined && alapOffset > node.startOffset) setStart(node, alapOffset, ALAP_DRIVER);
  setUnstartedDates(network, node, alapTargets);
}

/**
 * Calculates the early dates of one step from those of the steps before it. It reads only the node's `task`,
 * `durationMinutes` and links, so a caller that changes those on its own network can run the step again.
 */
export function runForwardStep(network: Network, { kind, node }: Step, alapTargets?: AlapTargets): void {
  if (kind === 'task') {
    scheduleTask(network, node, alapTargets);
  } else if (kind === 'bound') {
    node.durationMinutes = 0;
    applyLowerBounds(network, node);
  } else {
    rollUpDates(node);
  }
}

export function runForwardPass(network: Network, alapTargets?: AlapTargets): void {
  const { steps } = network;
  for (let index = 0; index < steps.length; index++) runForwardStep(network, steps[index], alapTargets);
}
