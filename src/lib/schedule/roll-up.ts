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
  const { children } = summary;
  let { lateStartOffset, lateFinishOffset, totalFloatMinutes, freeFloatMinutes } = children[0];
  for (let index = 1; index < children.length; index++) {
    const child = children[index];
    if (child.lateStartOffset < lateStartOffset) lateStartOffset = child.lateStartOffset;
    if (child.lateFinishOffset > lateFinishOffset) lateFinishOffset = child.lateFinishOffset;
    totalFloatMinutes = getLesserFloat(totalFloatMinutes, child.totalFloatMinutes);
    freeFloatMinutes = getLesserFloat(freeFloatMinutes, child.freeFloatMinutes);
  }
  summary.lateStartOffset = lateStartOffset;
  summary.lateFinishOffset = lateFinishOffset;
  summary.totalFloatMinutes = totalFloatMinutes;
  summary.freeFloatMinutes = freeFloatMinutes;
  summary.isCritical = totalFloatMinutes !== null && totalFloatMinutes <= 0;
}
