import { toIsoDate } from '@/lib/calendar/epoch-day';
import { getWorkingDays } from '@/lib/calendar/working-days';
import { ELAPSED_TIME } from '@/lib/calendar/working-time';
import { EditError } from '@/lib/edits/edit-error';
import { moveTaskToDate, setTaskDuration, stepDuration } from '@/lib/edits/task-dates';
import { getTask, getTaskIndex } from '@/lib/model/outline';
import type { IsoDate, Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { describeReplacedConstraint, findMoveObstacle } from '@/lib/explain/move-outcome';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatDuration } from '@/lib/text/format-duration';

import type { ActionContext } from './action-context';

/** Each action returns whether it was applied. */
export interface DateActions {
  moveToDate(taskId: string, date: IsoDate): boolean;
  /** `dayCount` is in working days. */
  moveByDays(taskId: string, dayCount: number): boolean;
  setDuration(taskId: string, durationDays: number): boolean;
  resizeByDays(taskId: string, dayCount: number): boolean;
}

function getNode(project: Project, taskId: string): ScheduledTask {
  return getSchedule(project).tasks[getTaskIndex(project, taskId)];
}

export function createDateActions({ getProject, applyEdit, showUndoMessage, format }: ActionContext): DateActions {
  function moveToDate(taskId: string, date: IsoDate): boolean {
    const savedProject = getProject();
    const { task, startInstant, startDay } = getNode(savedProject, taskId);
    const result = applyEdit(`move ${task.name}`, (project) => {
      const movedProject = moveTaskToDate(project, taskId, date);
      const obstacle = findMoveObstacle(movedProject, taskId, format);
      const movedNode = getNode(movedProject, taskId);
      // A move that changes no date must not leave a constraint behind.
      if (obstacle !== null && movedNode.startInstant === startInstant && movedNode.startDay === startDay) {
        throw new EditError(`${task.name} cannot move there`, { detail: obstacle });
      }
      return movedProject;
    });
    // An Undo button after a move that changed nothing would revert an earlier edit.
    if (!result.ok || result.project === savedProject) return false;

    const replacedConstraint = describeReplacedConstraint(task, format);
    const details = [
      findMoveObstacle(result.project, taskId, format),
      replacedConstraint && `This replaces “${replacedConstraint}”`,
    ];
    const message = `Moved ${task.name} to ${format.formatDay(getNode(result.project, taskId).startDay)}`;
    showUndoMessage(message, details.filter(Boolean).join('. '));
    return true;
  }

  function setDuration(taskId: string, durationDays: number): boolean {
    const { name, isElapsed } = getTask(getProject(), taskId);
    const successMessage = `${name} now takes ${formatDuration(getProject(), durationDays, isElapsed)}`;
    return applyEdit(`resize ${name}`, (project) => setTaskDuration(project, taskId, durationDays), successMessage).ok;
  }

  return {
    moveToDate,
    setDuration,
    moveByDays(taskId, dayCount) {
      const project = getProject();
      const { task, timing, startDay } = getNode(project, taskId);
      const { getDay, getIndex } = getWorkingDays(task.isElapsed ? ELAPSED_TIME : timing.workingTime);
      return moveToDate(taskId, toIsoDate(getDay(getIndex(startDay) + dayCount)));
    },
    resizeByDays: (taskId, dayCount) =>
      setDuration(taskId, stepDuration(getTask(getProject(), taskId).durationDays, dayCount)),
  };
}
