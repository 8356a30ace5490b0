import { toMinutes } from '../calendar/durations';
import { getEarlierDate, getLaterDate, hasTime, removeTime, toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { toStartInstant, toStoredDate, type Instant } from '../calendar/instant';
import { clamp } from '../clamp';
import { getTask, getTaskIndex } from '../model/outline';
import { LIMITS } from '../model/limits';
import type { IsoDate, Project, RemainingWork, StoredDate, Task, UnfinishedProgress } from '../model/types';
import { getPlannedSchedule, getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes, getDaysLeft } from '../schedule/days-left';
import { getCutoffInstant, getReferenceDate } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import { advancePercent, getWorkedPercent, hasIdleTime } from './derived-percent';
import { EditError } from './edit-error';
import { addProgressEntry, type ProgressDraft, type ProgressEntry } from './progress-draft';
import { replaceTaskFields } from './save-record';

export const PERCENT_STEP = 5;

export type ProgressFields = UnfinishedProgress & Pick<Task, 'actualFinish' | 'progressBeforeDone'>;

export type ProgressChange = ProgressEntry | { kind: 'done-as-planned' };

export interface ProgressContext {
  project: Project;
  referenceDate: IsoDate;
  cutoff: Instant;
  /** The task before the draft. */
  node: ScheduledTask;
}

interface DaysLeftEntry {
  daysLeft: number;
  /** The task's working time from its start to `cutoff`. */
  workedMinutes: number;
  cutoff: Instant;
}

const UNSTARTED: ProgressFields = {
  percentComplete: 0,
  actualStart: null,
  actualFinish: null,
  remainingWork: null,
  progressBeforeDone: null,
};

export function getProgressContext(project: Project, taskId: string, today: IsoDate): ProgressContext {
  return {
    project,
    referenceDate: getReferenceDate(project, today),
    cutoff: getCutoffInstant(project, today),
    node: getSchedule(project).tasks[getTaskIndex(project, taskId)],
  };
}

/** Returns the next multiple of `PERCENT_STEP` in `direction`, so that an imported 33 steps to 35 or 30. */
export function getSteppedPercent(percentComplete: number, direction: -1 | 1): number {
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  return clamp((roundToStep(percentComplete / PERCENT_STEP) + direction) * PERCENT_STEP, 0, 100);
}

/** Returns the instant at which the saved days left of `node` applied, or null when it has no such figure. */
function getSavedFigureInstant({ task, resumeInstant }: ScheduledTask, cutoff: Instant): Instant | null {
  if (task.actualStart === null || task.actualFinish !== null) return null;
  if (resumeInstant < cutoff) return resumeInstant;
  return task.remainingWork === null ? null : Math.min(cutoff, toStartInstant(task.remainingWork.from));
}

/**
 * Returns the percent of `node` with `daysLeft` at `cutoff`: the worked fraction of its time, or its saved percent when
 * that is higher. When `daysLeft` exceeds the saved value, the work that the saved percent represents is a smaller
 * fraction. After idle time, only a fall in the days left raises the percent.
 */
export function suggestPercent(
  project: Project,
  node: ScheduledTask,
  { daysLeft, workedMinutes, cutoff }: DaysLeftEntry,
): number {
  const { task } = node;
  const { percentComplete, remainingWork } = getUnfinishedProgress(task);
  const savedDaysLeft =
    task.actualFinish === null
      ? getDaysLeft(project, node, cutoff)
      : (remainingWork?.days ?? (task.durationDays * (100 - percentComplete)) / 100);
  const doneDays = (savedDaysLeft * percentComplete) / (100 - percentComplete);
  const keptPercent = daysLeft > savedDaysLeft ? getWorkedPercent(doneDays, daysLeft) : percentComplete;
  const savedInstant = getSavedFigureInstant(node, cutoff);
  if (savedInstant !== null && hasIdleTime(node, savedInstant, node.remainingMinutes)) {
    return advancePercent(keptPercent, savedDaysLeft, daysLeft);
  }
  return Math.max(keptPercent, getWorkedPercent(workedMinutes, toMinutes(project, daysLeft, task.isElapsed)));
}

/** Returns the progress of `task` or, when it is finished, the progress that it had before. */
export function getUnfinishedProgress(task: Task): UnfinishedProgress {
  const { percentComplete, actualStart, remainingWork } = task;
  if (task.actualFinish === null) return { percentComplete, actualStart, remainingWork };
  if (task.durationDays === 0) return { percentComplete: 0, actualStart: null, remainingWork: null };
  return task.progressBeforeDone ?? { percentComplete: 100 - PERCENT_STEP, actualStart, remainingWork: null };
}

/** Returns the task with its planned dates. They cost a second schedule, so only a change that needs them calls this. */
function getPlannedNode({ project, node }: ProgressContext): ScheduledTask {
  return getPlannedSchedule(project).tasks[node.index];
}

function getDefaultStart(context: ProgressContext): IsoDate {
  return getEarlierDate(toIsoDate(getPlannedNode(context).startDay), context.referenceDate);
}

/** Returns the planned dates, capped at the reference date. A saved actual start stays. */
export function getPlannedActualDates(context: ProgressContext): { actualStart: StoredDate; actualFinish: IsoDate } {
  const { node, referenceDate } = context;
  const actualStart = node.task.actualStart ?? getDefaultStart(context);
  const cappedFinish = getEarlierDate(toIsoDate(getPlannedNode(context).finishDay), referenceDate);
  return { actualStart, actualFinish: getLaterDate(cappedFinish, removeTime(actualStart)) };
}

export function addProgressChange(
  draft: ProgressDraft,
  change: ProgressChange,
  context: ProgressContext,
): ProgressDraft {
  if (change.kind === 'done-as-planned') return { ...draft, ...getPlannedActualDates(context), isFinished: true };
  const isMilestoneDate = change.kind === 'actual-start' && context.node.task.durationDays === 0;
  return addProgressEntry(draft, isMilestoneDate ? { kind: 'actual-finish', date: change.date } : change);
}

function getEnteredStart(draft: ProgressDraft, task: Task): StoredDate | null {
  return draft.actualStart === undefined ? task.actualStart : draft.actualStart;
}

function resolveFinished(draft: ProgressDraft, context: ProgressContext): ProgressFields {
  const { task } = context.node;
  const enteredStart = getEnteredStart(draft, task);
  const start = enteredStart ?? getDefaultStart(context);
  const actualFinish =
    draft.actualFinish ?? task.actualFinish ?? getLaterDate(context.referenceDate, removeTime(start));
  return {
    percentComplete: 100,
    actualStart:
      task.durationDays === 0 ? actualFinish : (enteredStart ?? getEarlierDate(start, removeTime(actualFinish))),
    actualFinish,
    remainingWork: null,
    progressBeforeDone: task.actualFinish === null ? getUnfinishedProgress(task) : task.progressBeforeDone,
  };
}

/** An `actualStart` with no time keeps the calculated time of day when that falls on it. */
function countWorkedMinutes(actualStart: StoredDate, context: ProgressContext): number {
  const node = context.node.task.actualStart === null ? getPlannedNode(context) : context.node;
  const keepsTime = !hasTime(actualStart) && toEpochDay(actualStart) === node.startDay;
  return countTaskMinutes(node, keepsTime ? node.startInstant : toStartInstant(actualStart), context.cutoff);
}

/** Returns the planned start when that is before the cutoff and fewer days are left than the duration, else null. */
function inferActualStart({ actualStart, daysLeft = 0 }: ProgressDraft, context: ProgressContext): IsoDate | null {
  const { task, startInstant } = getPlannedNode(context);
  const isPartlyDone = daysLeft > 0 && daysLeft < task.durationDays && startInstant < context.cutoff;
  return isPartlyDone && actualStart !== null ? getDefaultStart(context) : null;
}

function resolveUnfinished(draft: ProgressDraft, context: ProgressContext): ProgressFields {
  const { task } = context.node;
  if (task.durationDays === 0) return UNSTARTED;
  const saved = draft.actualStart === null ? UNSTARTED : getUnfinishedProgress(task);
  const enteredStart = getEnteredStart(draft, task);
  let percentComplete = saved.percentComplete;
  if (draft.percentComplete !== undefined && draft.percentComplete !== 100) {
    percentComplete = draft.percentComplete;
  } else if (draft.daysLeft !== undefined && draft.daysLeft > 0) {
    const workStart = enteredStart ?? inferActualStart(draft, context);
    const workedMinutes = workStart === null ? 0 : countWorkedMinutes(workStart, context);
    const entry = { daysLeft: draft.daysLeft, workedMinutes, cutoff: context.cutoff };
    percentComplete = suggestPercent(context.project, context.node, entry);
  }
  const actualStart = enteredStart ?? (percentComplete > 0 ? getDefaultStart(context) : null);
  return { ...UNSTARTED, percentComplete, actualStart, remainingWork: saved.remainingWork };
}

/**
 * Returns the percent and actual dates that `draft` gives, with the saved remaining work. It does not validate, so a
 * form can show an `actualFinish` before its `actualStart` beside the error.
 */
export function resolveProgressDraft(draft: ProgressDraft, context: ProgressContext): ProgressFields {
  const { task } = context.node;
  if (Object.keys(draft).length === 0) return task;
  const isFinished = draft.isFinished ?? task.actualFinish !== null;
  return isFinished ? resolveFinished(draft, context) : resolveUnfinished(draft, context);
}

/** Returns when paused work resumes, or null when no working time lies between the cutoff and the remaining work. */
export function getStoppedUntil(remainingWork: RemainingWork | null, context: ProgressContext): StoredDate | null {
  if (remainingWork === null) return null;
  const pauseMinutes = countTaskMinutes(context.node, context.cutoff, toStartInstant(remainingWork.from));
  return pauseMinutes > 0 ? remainingWork.from : null;
}

function validateRemainingWork({ daysLeft = 0, stoppedUntil }: ProgressDraft, { cutoff }: ProgressContext): void {
  if (!(daysLeft >= 0 && daysLeft <= LIMITS.durationDays)) {
    const message = `Days left must be from 0 to ${LIMITS.durationDays}`;
    throw new EditError(message, { fieldErrors: { daysLeft: message } });
  }
  if (stoppedUntil && toStartInstant(stoppedUntil) < cutoff) {
    const message = 'Choose a day that is still to come';
    throw new EditError(message, { fieldErrors: { stoppedUntil: message } });
  }
}

/** Returns the project of `context` with `draft` applied to its task. */
export function saveProgressDraft(draft: ProgressDraft, context: ProgressContext): Project {
  const { task, index } = context.node;
  const fields = resolveProgressDraft(draft, context);
  const project = replaceTaskFields(context.project, task.id, fields);
  const isWorkEntered = Boolean(draft.stoppedUntil) || (draft.daysLeft !== undefined && draft.daysLeft !== 0);
  const isPauseCleared = draft.stoppedUntil === null && getStoppedUntil(fields.remainingWork, context) !== null;
  if (fields.actualFinish !== null || !(isWorkEntered || isPauseCleared)) return project;

  validateRemainingWork(draft, context);
  const stoppedUntil =
    draft.stoppedUntil === undefined ? getStoppedUntil(fields.remainingWork, context) : draft.stoppedUntil;
  const days = draft.daysLeft || getDaysLeft(project, getSchedule(project).tasks[index], context.cutoff);
  return replaceTaskFields(project, task.id, {
    remainingWork: { days, from: stoppedUntil ?? toStoredDate(context.cutoff) },
  });
}

/** Applies one `change` to the saved progress of a task or milestone. */
export function changeProgress(project: Project, taskId: string, change: ProgressChange, today: IsoDate): Project {
  const context = getProgressContext(project, taskId, today);
  return saveProgressDraft(addProgressChange({}, change, context), context);
}

/** Returns a finished task to the progress that it had before it was marked done. */
export function reopenTask(project: Project, taskId: string): Project {
  return replaceTaskFields(project, taskId, { ...UNSTARTED, ...getUnfinishedProgress(getTask(project, taskId)) });
}
