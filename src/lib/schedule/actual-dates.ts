import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset } from '../calendar/working-time';
import { getLinkOffset } from './bounds';
import { ACTUAL_DRIVER, STATUS_DATE_DRIVER } from './drivers';
import type { Driver, Network, ScheduledTask } from './types';

function fixMilestone({ workingTime }: Network, node: ScheduledTask, day: EpochDay): void {
  const dayEndOffset = workingTime.getDayEndOffset(day);
  const isWithinDay = node.startOffset >= workingTime.getDayStartOffset(day) && node.startOffset <= dayEndOffset;
  if (!isWithinDay) node.startOffset = dayEndOffset;
  node.finishOffset = node.startOffset;
  node.startDay = day;
  node.finishDay = day;
}

function fixStart({ workingTime }: Network, node: ScheduledTask, day: EpochDay): void {
  const dayStartOffset = workingTime.getDayStartOffset(day);
  const isWithinDay = node.startOffset >= dayStartOffset && node.startOffset < workingTime.getDayEndOffset(day);
  if (!isWithinDay) node.startOffset = dayStartOffset;
  node.startDay = day;
  node.finishOffset = node.startOffset + node.durationMinutes;
}

function fixFinish({ workingTime }: Network, node: ScheduledTask, day: EpochDay): void {
  const dayEndOffset = workingTime.getDayEndOffset(day);
  const isWithinDay = node.finishOffset > workingTime.getDayStartOffset(day) && node.finishOffset <= dayEndOffset;
  if (!isWithinDay) node.finishOffset = dayEndOffset;
  node.finishDay = day;
}

function raiseFinish(node: ScheduledTask, offset: WorkingOffset, driver: Driver): void {
  if (offset <= node.finishOffset) return;
  node.finishOffset = offset;
  node.finishDriver = driver;
}

function scheduleRemainingWork({ workingTime, statusOffset }: Network, node: ScheduledTask): void {
  const { task } = node;
  const remainingMinutes = Math.round((node.durationMinutes * (100 - task.percentComplete)) / 100);
  raiseFinish(node, statusOffset + remainingMinutes, STATUS_DATE_DRIVER);
  for (const link of node.incomingLinks) {
    if (link.isToFinish) raiseFinish(node, getLinkOffset(link), link);
  }
  if (task.constraintType === 'FNET') {
    const offset = workingTime.getDayEndOffset(toEpochDay(task.constraintDate!));
    raiseFinish(node, offset, { kind: 'constraint', owner: node });
  }
  node.finishDay = workingTime.getFinishDay(node.finishOffset);
}

/** Sets the dates of a started task. On entry, `node.startOffset` is the start that its links and constraint give. */
export function applyActualDates(network: Network, node: ScheduledTask): void {
  const { actualStart, actualFinish } = node.task;
  node.driver = ACTUAL_DRIVER;
  node.finishDriver = ACTUAL_DRIVER;
  if (node.durationMinutes === 0) {
    fixMilestone(network, node, toEpochDay(actualFinish ?? actualStart!));
    return;
  }
  fixStart(network, node, toEpochDay(actualStart!));
  if (actualFinish === null) scheduleRemainingWork(network, node);
  else fixFinish(network, node, toEpochDay(actualFinish));
}
