import { getTask } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { EditError } from './edit-error';
import { replaceTaskFields } from './replace-task';

/**
 * Sets a start-no-earlier-than constraint on `date` in place of any other, and clears the leveling delay.
 * Links can still hold the task later; `findMoveObstacle` explains that.
 */
export function moveTaskToDate(project: Project, taskId: string, date: IsoDate): Project {
  const { name, actualStart, actualFinish } = getTask(project, taskId);
  if (actualStart !== null) {
    throw new EditError(`${name} has already ${actualFinish === null ? 'started' : 'finished'}`, {
      detail: 'Change its actual dates to move it.',
    });
  }
  return replaceTaskFields(project, taskId, { constraintType: 'SNET', constraintDate: date, levelingDelayDays: 0 });
}

/** Sets the duration of a task whose bar would follow it: not a summary, a milestone or finished work. */
export function setTaskDuration(project: Project, taskId: string, durationDays: number): Project {
  const { name, actualFinish } = getTask(project, taskId);
  if (actualFinish !== null) {
    throw new EditError(`${name} has already finished`, { detail: 'Change its actual dates to resize it.' });
  }
  return replaceTaskFields(project, taskId, { durationDays });
}

/** Adds `dayCount` days to a duration. Stepping down stops at one day, so a task never vanishes from the chart. */
export function stepDuration(durationDays: number, dayCount: number): number {
  return Math.max(durationDays + dayCount, Math.min(durationDays, 1));
}
