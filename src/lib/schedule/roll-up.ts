import { toEpochDay } from '../calendar/epoch-day';
import type { ScheduledTask } from './types';

/** Returns false when only an actual date puts `milestone` on its day. */
function isOnPlannedDay({ task, startDay }: ScheduledTask): boolean {
  return task.actualStart === null || (task.constraintType === 'SNET' && toEpochDay(task.constraintDate!) === startDay);
}

/**
 * A planned milestone at the start of a day, directly after the summary's last work, is at the instant where that work
 * finishes. The summary then shows the work's finish day, as any finish on a day boundary does.
 */
function isMilestoneAtEndOfWork(child: ScheduledTask, latestChild: ScheduledTask): boolean {
  const isPlannedMilestone = child.durationMinutes === 0 && isOnPlannedDay(child);
  return isPlannedMilestone && latestChild.durationMinutes > 0 && child.finishOffset === latestChild.finishOffset;
}

/** Sets a summary's early dates from its children. */
export function rollUpDates(summary: ScheduledTask): void {
  const { children } = summary;
  let earliestChild = children[0];
  let latestChild = children[0];
  for (let index = 1; index < children.length; index++) {
    const child = children[index];
    if (child.startOffset < earliestChild.startOffset) earliestChild = child;
    if (child.finishOffset > latestChild.finishOffset || isMilestoneAtEndOfWork(latestChild, child))
      latestChild = child;
  }
  let { startDay, finishDay } = latestChild;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (child.startDay < startDay) startDay = child.startDay;
    if (child.finishDay > finishDay && !isMilestoneAtEndOfWork(child, latestChild)) finishDay = child.finishDay;
  }
  summary.startOffset = earliestChild.startOffset;
  summary.finishOffset = latestChild.finishOffset;
  summary.durationMinutes = summary.finishOffset - summary.startOffset;
  summary.startDay = startDay;
  summary.finishDay = finishDay;
  summary.driver = { kind: 'child', child: earliestChild };
  summary.finishDriver = { kind: 'child', child: latestChild };
}

function getLesserFloat(first: number | null, second: number | null): number | null {
  return first === null || (second !== null && second < first) ? second : first;
}

/** Sets a summary's late dates and float from its children. */
export function rollUpFloat(summary: ScheduledTask): void {
  summary.lateStartOffset = Infinity;
  summary.lateFinishOffset = -Infinity;
  summary.totalFloatMinutes = null;
  summary.freeFloatMinutes = null;
  for (const child of summary.children) {
    summary.lateStartOffset = Math.min(summary.lateStartOffset, child.lateStartOffset);
    summary.lateFinishOffset = Math.max(summary.lateFinishOffset, child.lateFinishOffset);
    summary.totalFloatMinutes = getLesserFloat(summary.totalFloatMinutes, child.totalFloatMinutes);
    summary.freeFloatMinutes = getLesserFloat(summary.freeFloatMinutes, child.freeFloatMinutes);
  }
  summary.isCritical = summary.totalFloatMinutes !== null && summary.totalFloatMinutes <= 0;
}
