import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { findMoveBlocker } from '../explain/move-outcome';
import { getTaskIndex } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { DisplayFormat } from '../text/display-format';
import { EditError } from './edit-error';
import { moveTaskToDate } from './task-dates';

export interface PlannedMove {
  project: Project;
  /** The message that names what prevents the requested date; null when the task starts on it. */
  blocker: string | null;
}

/**
 * Moves a task as near to `date` as the plan allows, and stores the date that it reaches. Throws `EditError` when it
 * cannot move at all, so that no ineffective constraint is stored.
 */
export function planTaskMove(project: Project, taskId: string, date: IsoDate, format: DisplayFormat): PlannedMove {
  const movedProject = moveTaskToDate(project, taskId, date);
  const blocker = findMoveBlocker(movedProject, taskId, format);
  if (blocker === null) return { project: movedProject, blocker };

  const taskIndex = getTaskIndex(project, taskId);
  const { task, startInstant, startDay } = getSchedule(project).tasks[taskIndex];
  const movedNode = getSchedule(movedProject).tasks[taskIndex];
  if (movedNode.startInstant === startInstant && movedNode.startDay === startDay) {
    throw new EditError(`${task.name} cannot move there`, { detail: blocker });
  }
  // A summary can start before `date` because of started work, and `date` then still applies to its other tasks.
  if (movedNode.startDay < toEpochDay(date)) return { project: movedProject, blocker };
  return { project: moveTaskToDate(project, taskId, toIsoDate(movedNode.startDay)), blocker };
}
