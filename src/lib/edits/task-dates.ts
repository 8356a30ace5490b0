import { getTask } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { EditError } from './edit-error';
import { movePinnedDates } from './pinned-dates';
import { replaceTaskFields } from './replace-task';
import { changeTaskFields } from './task-duration';

function refuseSpanningTask({ name, spanKind }: Task): void {
  if (spanKind === null) return;
  throw new EditError(`${name} takes its dates from other tasks`, { detail: 'Move those, or edit this task.' });
}

/**
 * Moves the dates of a pinned task. Any other task gets a start-no-earlier-than constraint on `date` in place of its
 * own, and loses its leveling delay. Links can still hold it later; `findMoveObstacle` explains that.
 */
export function moveTaskToDate(project: Project, taskId: string, date: IsoDate): Project {
  const task = getTask(project, taskId);
  const { name, actualStart, actualFinish, pinnedDates } = task;
  if (actualStart !== null) {
    throw new EditError(`${name} has already ${actualFinish === null ? 'started' : 'finished'}`, {
      detail: 'Change its actual dates to move it.',
    });
  }
  refuseSpanningTask(task);
  const remainingWork = task.remainingWork && { ...task.remainingWork, from: date };
  const changes: Partial<Task> =
    pinnedDates === null
      ? { constraintType: 'SNET', constraintDate: date, levelingDelayDays: 0 }
      : { pinnedDates: movePinnedDates(project, task, pinnedDates, date) };
  return replaceTaskFields(project, taskId, { ...changes, remainingWork });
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

/** Adds `dayCount` days to a duration. Stepping down stops at one day, so a task never vanishes from the chart. */
export function stepDuration(durationDays: number, dayCount: number): number {
  return Math.max(durationDays + dayCount, Math.min(durationDays, 1));
}
