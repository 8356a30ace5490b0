import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { describeLosses } from '@/lib/analysis/impact/describe-losses';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { getWorkingDays } from '@/lib/calendar/working-days';
import { ELAPSED_TIME } from '@/lib/calendar/working-time';
import { planTaskMove } from '@/lib/edits/plan-task-move';
import { setTaskDuration, stepDuration } from '@/lib/edits/task-dates';
import { getTask, getTaskIndex } from '@/lib/model/outline';
import type { IsoDate, Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatDuration } from '@/lib/text/format-duration';
import { joinSentences } from '@/lib/text/quantities';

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
    const { name } = getTask(savedProject, taskId);
    let blocker: string | null = null;
    const result = applyEdit(`move ${name}`, (project) => {
      const move = planTaskMove(project, taskId, date, format);
      blocker = move.blocker;
      return move.project;
    });
    // An Undo button after a move that changed nothing would revert an earlier edit.
    if (!result.ok || result.project === savedProject) return false;

    const impact = getEditImpact(savedProject, result.project);
    const losses = describeLosses(impact, format);
    showUndoMessage(
      `Moved ${name} to ${format.formatDay(getNode(result.project, taskId).startDay)}`,
      joinSentences([blocker, losses && `This replaces ${losses}`, summarizeMoves(impact)]),
      impact,
    );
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
