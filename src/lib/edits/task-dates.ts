import { toDays } from '../calendar/durations';
import { toEpochDay } from '../calendar/epoch-day';
import { getMidnight, type Instant } from '../calendar/instant';
import { getTask } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { countTaskMinutes } from '../schedule/days-left';
import type { ScheduledTask } from '../schedule/types';
import { EditError } from './edit-error';
import { movePinnedDates } from './pinned-dates';
import { replaceTaskFields } from './save-record';
import { changeTaskFields } from './task-duration';

function refuseSpanningTask({ name, spanKind }: Task): void {
  if (spanKind === null) return;
  throw new EditError(`${name} takes its dates from other tasks`, { detail: 'Move those, or edit this task.' });
}

/** Returns the fields that `moveTaskToDate` changes. */
export function getMoveChanges(project: Project, task: Task, date: IsoDate): Partial<Task> {
  const workChanges = task.remainingWork && { remainingWork: { ...task.remainingWork, from: date } };
  return task.pinnedDates === null
    ? { ...workChanges, constraintType: 'SNET', constraintDate: date, levelingDelayDays: 0 }
    : { ...workChanges, pinnedDates: movePinnedDates(project, task, task.pinnedDates, date) };
}

/** Returns the days of work from `start` to the end of work on `date`; 0 when there are none. */
export function countDaysUntil(project: Project, node: ScheduledTask, start: Instant, date: IsoDate): number {
  const { isElapsed } = node.task;
  const day = toEpochDay(date);
  // An elapsed duration keeps the time of day at which it ends.
  const finish = isElapsed ? node.finishInstant + getMidnight(day - node.finishDay) : getMidnight(day + 1);
  return toDays(project, countTaskMinutes(node, start, finish), isElapsed);
}

/**
 * Moves the dates of a pinned task. Any other task gets a start-no-earlier-than constraint on `date` in place of its
 * own, and loses its leveling delay. Links can still delay it; `planTaskMove` handles that.
 */
export function moveTaskToDate(project: Project, taskId: string, date: IsoDate): Project {
  const task = getTask(project, taskId);
  const { name, actualStart, actualFinish } = task;
  if (actualStart !== null) {
    throw new EditError(`${name} has already ${actualFinish === null ? 'started' : 'finished'}`, {
      detail: 'Change its actual dates to move it.',
    });
  }
  refuseSpanningTask(task);
  return replaceTaskFields(project, taskId, getMoveChanges(project, task, date));
}

/** Sets the duration of a task whose bar would follow it: not a summary, a milestone or finished work. */
export function setTaskDuration(project: Project, taskId: string, durationDays: number): Project {
  const task = getTask(project, taskId);
  if (task.actualFinish !== null) {
    throw new EditError(`${task.name} has already finished`, { detail: 'Change its actual dates to resize it.' });
  }
  refuseSpanningTask(task);
  return changeTaskFields(project, taskId, { durationDays });
}

/** Adds `dayCount` days to a duration. Stepping down stops at one day, so a task never becomes a milestone. */
export function stepDuration(durationDays: number, dayCount: number): number {
  return Math.max(durationDays + dayCount, Math.min(durationDays, 1));
}
