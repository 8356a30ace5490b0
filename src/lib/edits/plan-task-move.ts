import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { findMoveObstacle } from '../explain/move-outcome';
import { getTaskIndex } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { DisplayFormat } from '../text/display-format';
import { EditError } from './edit-error';
import { moveTaskToDate } from './task-dates';

export interface PlannedMove {
  project: Project;
  /** The message that names what prevents the requested date; null when the task starts on it. */
  obstacle: string | null;
}

/**
 * Moves a task as near to `date` as the plan allows, and stores the date that it reaches. Throws `EditError` when it
 * cannot move at all, so that no ineffective constraint is stored.
 */
export function planTaskMove(project: Project, taskId: string, date: IsoDate, format: DisplayFormat): PlannedMove {
  const movedProject = moveTaskToDate(project, taskId, date);
  const obstacle = findMoveObstacle(movedProject, taskId, format);
  if (obstacle === null) return { project: movedProject, obstacle };

  const taskIndex = getTaskIndex(project, taskId);
  const { task, startInstant, startDay } = getSchedule(project).tasks[taskIndex];
  const movedNode = getSchedule(movedProject).tasks[taskIndex];
  if (movedNode.startInstant === startInstant && movedNode.startDay === startDay) {
    throw new EditError(`${task.name} cannot move there`, { detail: obstacle });
  }
  // A summary can start before `date` because of started work, and `date` then still applies to its other tasks.
  if (movedNode.startDay < toEpochDay(date)) return { project: movedProject, obstacle };
  return { project: moveTaskToDate(project, taskId, toIsoDate(movedNode.startDay)), obstacle };
}
