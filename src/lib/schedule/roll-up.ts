import { toEpochDay } from '../calendar/epoch-day';
import { toStartInstant } from '../calendar/instant';
import { applyLinkBounds } from './lower-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishDate, setStartDate } from './node-dates';
import type { ScheduledTask } from './types';

/** Sets the bound that a summary passes to its descendants. A pinned summary passes on its own start. */
export function setSummaryBound(network: NodeNetwork, summary: TaskNode): void {
  const { constraintType, constraintDate, pinnedDates } = summary.task;
  applyLinkBounds(network, summary, 0);
  if (pinnedDates !== null) {
    summary.boundOffset = toStartInstant(pinnedDates.start);
    summary.boundDriver = { kind: 'pinned', owner: summary };
  } else if (constraintType === 'SNET' && toStartInstant(constraintDate!) >= summary.boundOffset) {
    summary.boundOffset = toStartInstant(constraintDate!);
    summary.boundDriver = { kind: 'constraint', owner: summary, constraint: { type: 'SNET', date: constraintDate! } };
  }
}

/** Returns false when only an actual date puts `milestone` on its day. */
function isOnPlannedDay({ task, startDay }: ScheduledTask): boolean {
  if (task.actualStart === null || task.isStartMilestone) return true;
  return task.constraintType === 'SNET' && toEpochDay(task.constraintDate!) === startDay;
}

/**
 * Returns whether `child` is a planned milestone at the start of a day, with no working time since `work` finished.
 * The summary then shows the work's finish day, as any finish on a day boundary does.
 */
function isMilestoneAtEndOfWork(child: ScheduledTask, work: ScheduledTask): boolean {
  if (child.durationMinutes !== 0 || !isOnPlannedDay(child)) return false;
  const { workingTime } = child.timing;
  const isAtWorkStart = workingTime.getStartInstant(workingTime.toOffset(work.finishInstant)) === child.finishInstant;
  return isAtWorkStart && child.finishDay > work.finishDay;
}

/** Returns the latest finish day of `children`, apart from the milestones at the end of their latest work. */
function getShownFinishDay(children: readonly TaskNode[]): number {
  let latestWork: TaskNode | null = null;
  for (const child of children) {
    if (child.durationMinutes > 0 && child.finishInstant > (latestWork?.finishInstant ?? -Infinity)) latestWork = child;
  }
  let finishDay = -Infinity;
  for (const child of children) {
    if (child.finishDay <= finishDay) continue;
    if (latestWork === null || !isMilestoneAtEndOfWork(child, latestWork)) finishDay = child.finishDay;
  }
  return finishDay;
}

/** Sets a summary's early dates from `children`. */
export function rollUpDates(summary: TaskNode, children: readonly TaskNode[]): void {
  let earliestChild = children[0];
  let latestChild = children[0];
  let { startDay, finishDay } = earliestChild;
  for (let index = 1, count = children.length; index < count; index++) {
    const child = children[index];
    if (child.startInstant < earliestChild.startInstant) earliestChild = child;
    if (child.finishInstant > latestChild.finishInstant) latestChild = child;
    if (child.startDay < startDay) startDay = child.startDay;
    if (child.finishDay > finishDay) finishDay = child.finishDay;
  }
  const { pinnedDates } = summary.task;
  if (pinnedDates === null) {
    summary.startInstant = summary.startOffset = earliestChild.startInstant;
    summary.finishInstant = summary.finishOffset = latestChild.finishInstant;
    summary.startDay = startDay;
    const endsWithWork = latestChild.durationMinutes > 0 && latestChild.finishDay === finishDay;
    summary.finishDay = endsWithWork ? finishDay : getShownFinishDay(children);
    summary.driver = { kind: 'child', child: earliestChild };
    summary.finishDriver = { kind: 'child', child: latestChild };
  } else {
    setStartDate(summary, pinnedDates.start);
    setFinishDate(summary, pinnedDates.finish);
    summary.driver = summary.finishDriver = { kind: 'pinned', owner: summary };
  }
  summary.resumeInstant = summary.startInstant;
  summary.durationMinutes = summary.timing.workingTime.countMinutes(summary.startInstant, summary.finishInstant);
}

/** Returns the children for which `flags` is true; all of them when it is for none. */
export function selectChildren({ children }: TaskNode, flags: readonly boolean[]): readonly TaskNode[] {
  const flaggedChildren = children.filter((child) => flags[child.index]);
  return flaggedChildren.length > 0 ? flaggedChildren : children;
}
