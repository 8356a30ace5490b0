import { hasTime, toEpochDay } from '../calendar/epoch-day';
import type { StoredDate } from '../model/types';
import { ACTUAL_DRIVER } from './drivers';
import { getLinkInstant } from './link-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishDate, setFinishOffset, setStartDate } from './node-dates';
import { scheduleLinkedRemainder, schedulePinnedRemainder } from './remaining-work';
import { getFinishOffset } from './timing';

function isOnDate(day: number, date: StoredDate): boolean {
  return !hasTime(date) && toEpochDay(date) === day;
}

/** Sets the `resumeInstant` of completed work, which passes on the links of predecessors that are not finished. */
export function retainLogicThroughCompletedWork(network: NodeNetwork, node: TaskNode): void {
  node.resumeInstant = -Infinity;
  if (!network.options.retainsLogic || node.task.pinnedDates !== null) return;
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
