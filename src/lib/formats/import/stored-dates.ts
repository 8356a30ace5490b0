import type { EpochDay } from '../../calendar/epoch-day';
import type { WorkingTime } from '../../calendar/working-time';
import type { ScheduledTask } from '../../schedule/types';
import type { DraftTask } from '../shared/draft';
import { resolveFinish, resolvePoint, resolveStart, type Instant } from './draft-instants';

/** The dates that the sender of a file saw for one task. Either can be missing. */
export interface StoredDates {
  start: Instant | null;
  finish: Instant | null;
}

/** Returns whether the file describes `task` as a single instant. */
export function isPointInTime({ durationDays, isMilestone, start, finish }: DraftTask): boolean {
  const hasNoDuration = durationDays === undefined ? isMilestone === true : durationDays <= 0;
  return hasNoDuration && (start === undefined || finish === undefined || start.date >= finish.date);
}

export function resolveStoredDates(workingTime: WorkingTime, task: DraftTask): StoredDates {
  if (isPointInTime(task)) {
    const draftDate = task.start ?? task.finish;
    const point = draftDate === undefined ? null : resolvePoint(workingTime, draftDate);
    return { start: point, finish: point };
  }
  const start = task.start === undefined ? null : resolveStart(workingTime, task.start);
  const finish = task.finish === undefined ? null : resolveFinish(workingTime, task.finish);
  if (start === null || finish === null || finish.day >= start.day) return { start, finish };
  // No working time lies between the two, so moving each to its working day has swapped them.
  return { start: resolvePoint(workingTime, task.start!), finish: resolvePoint(workingTime, task.finish!) };
}

function canChangeLabel(workingTime: WorkingTime, node: ScheduledTask, storedDay: EpochDay): boolean {
  // A summary takes its labels from its children, and any of those that differs is reported itself.
  return node.isSummary || (node.durationMinutes === 0 && workingTime.getDayMinutes(storedDay) > 0);
}

function showsInstant(workingTime: WorkingTime, node: ScheduledTask, stored: Instant | null, shown: Instant): boolean {
  if (stored === null || stored.day === shown.day) return true;
  return stored.offset === shown.offset && canChangeLabel(workingTime, node, stored.day);
}

/** Returns whether `node` shows `stored`, or is a milestone or summary at the same instants under other labels. */
export function showsStoredDates(workingTime: WorkingTime, node: ScheduledTask, stored: StoredDates): boolean {
  return (
    showsInstant(workingTime, node, stored.start, { day: node.startDay, offset: node.startOffset }) &&
    showsInstant(workingTime, node, stored.finish, { day: node.finishDay, offset: node.finishOffset })
  );
}
