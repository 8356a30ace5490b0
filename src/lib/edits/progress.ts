import { getEarlierDate, getLaterDate, toEpochDay, toIsoDate } from '../calendar/epoch-day';
import type { WorkingTime } from '../calendar/working-time';
import { clamp } from '../clamp';
import { getTaskIndex } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { getPlannedSchedule } from '../schedule/calculate-schedule';
import { getReferenceDate } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import { replaceTaskFields } from './replace-task';

export const PERCENT_STEP = 5;

/** The fields that the progress rules read and write. A `durationDays` of 0 has a milestone's single actual date. */
export type ProgressFields = Pick<Task, 'durationDays' | 'percentComplete' | 'actualStart' | 'actualFinish'>;

export type ProgressChange =
  | { kind: 'percent'; percentComplete: number }
  | { kind: 'actual-start' | 'actual-finish'; date: IsoDate | null }
  | { kind: 'days-left'; daysLeft: number }
  | { kind: 'done' | 'done-as-planned' };

export interface ProgressContext {
  referenceDate: IsoDate;
  workingTime: WorkingTime;
  /** The saved task, with the dates that it would have with no status date. */
  plannedNode: ScheduledTask;
}

export function getProgressContext(project: Project, taskId: string, today: IsoDate): ProgressContext {
  const { workingTime, tasks } = getPlannedSchedule(project);
  const plannedNode = tasks[getTaskIndex(project, taskId)];
  return { referenceDate: getReferenceDate(project, today), workingTime, plannedNode };
}

/** Returns the next multiple of `PERCENT_STEP` in `direction`, so that an imported 33 steps to 35 or 30. */
export function getSteppedPercent(percentComplete: number, direction: -1 | 1): number {
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  return clamp((roundToStep(percentComplete / PERCENT_STEP) + direction) * PERCENT_STEP, 0, 100);
}

export function getProgressFields(fields: ProgressFields): ProgressFields {
  const { durationDays, percentComplete, actualStart, actualFinish } = fields;
  return { durationDays, percentComplete, actualStart, actualFinish };
}

function getDefaultStart({ plannedNode, referenceDate }: ProgressContext): IsoDate {
  return getEarlierDate(toIsoDate(plannedNode.startDay), referenceDate);
}

function clearProgress(fields: ProgressFields): ProgressFields {
  return { ...fields, percentComplete: 0, actualStart: null, actualFinish: null };
}

function setFinished(fields: ProgressFields, actualFinish: IsoDate, context: ProgressContext): ProgressFields {
  const actualStart =
    fields.durationDays === 0
      ? actualFinish
      : (fields.actualStart ?? getEarlierDate(getDefaultStart(context), actualFinish));
  return { ...fields, percentComplete: 100, actualStart, actualFinish };
}

function setPercent(fields: ProgressFields, percentComplete: number, context: ProgressContext): ProgressFields {
  const defaultStart = getDefaultStart(context);
  const actualStart = fields.actualStart ?? defaultStart;
  if (percentComplete === 100) {
    return setFinished(fields, fields.actualFinish ?? getLaterDate(context.referenceDate, actualStart), context);
  }
  if (percentComplete !== 0) return { ...fields, percentComplete, actualStart, actualFinish: null };

  // An actualStart that only an unsaved percent filled in is removed with that percent.
  const isStartImplied = context.plannedNode.task.actualStart === null && actualStart === defaultStart;
  if (isStartImplied || fields.durationDays === 0) return clearProgress(fields);
  return { ...fields, percentComplete, actualFinish: null };
}

function setActualStart(fields: ProgressFields, date: IsoDate | null, context: ProgressContext): ProgressFields {
  if (date === null) return clearProgress(fields);
  return fields.durationDays === 0 ? setFinished(fields, date, context) : { ...fields, actualStart: date };
}

function setActualFinish(fields: ProgressFields, date: IsoDate | null, context: ProgressContext): ProgressFields {
  if (date !== null) return setFinished(fields, date, context);
  if (fields.actualFinish === null) return fields;
  if (fields.durationDays === 0) return clearProgress(fields);
  const savedPercent = context.plannedNode.task.percentComplete;
  return setPercent(fields, savedPercent < 100 ? savedPercent : 100 - PERCENT_STEP, context);
}

/** Returns the working time from `actualStart` to the start of the reference date, where remaining work resumes. */
function getElapsedDays({ actualStart }: ProgressFields, context: ProgressContext): number {
  if (actualStart === null) return 0;
  const { workingTime, plannedNode, referenceDate } = context;
  const startDay = toEpochDay(actualStart);
  const startOffset =
    startDay === plannedNode.startDay ? plannedNode.startOffset : workingTime.getDayStartOffset(startDay);
  return workingTime.toDays(Math.max(0, workingTime.getDayStartOffset(toEpochDay(referenceDate)) - startOffset));
}

/** Rounds up, because a percent rounded down leaves extra remaining work that spills into one more day. */
function getElapsedPercent(elapsedDays: number, durationDays: number): number {
  return Math.min(99, Math.ceil((elapsedDays * 100) / durationDays));
}

function setDaysLeft(fields: ProgressFields, daysLeft: number, context: ProgressContext): ProgressFields {
  if (daysLeft === 0) return setPercent(fields, 100, context);
  const elapsedDays = getElapsedDays(fields, context);
  const durationDays = elapsedDays + daysLeft;
  return { ...fields, durationDays, percentComplete: getElapsedPercent(elapsedDays, durationDays), actualFinish: null };
}

/** Returns the remaining work in days. After a `days-left` change it returns that change's `daysLeft`. */
export function getDaysLeft(fields: ProgressFields, context: ProgressContext): number {
  const { durationDays, percentComplete } = fields;
  const elapsedDays = getElapsedDays(fields, context);
  const isOnPace = elapsedDays < durationDays && percentComplete === getElapsedPercent(elapsedDays, durationDays);
  return isOnPace ? durationDays - elapsedDays : (durationDays * (100 - percentComplete)) / 100;
}

function setDoneAsPlanned(fields: ProgressFields, context: ProgressContext): ProgressFields {
  const actualFinish = getEarlierDate(toIsoDate(context.plannedNode.finishDay), context.referenceDate);
  return setFinished({ ...fields, actualStart: getDefaultStart(context) }, actualFinish, context);
}

/**
 * Returns `fields` after `change`, with the dependent fields filled in or cleared. It does not validate, so a form can
 * hold an `actualFinish` before its `actualStart` and show the error.
 */
export function applyProgressChange(
  fields: ProgressFields,
  change: ProgressChange,
  context: ProgressContext,
): ProgressFields {
  const ownFields = getProgressFields(fields);
  switch (change.kind) {
    case 'percent':
      return setPercent(ownFields, change.percentComplete, context);
    case 'actual-start':
      return setActualStart(ownFields, change.date, context);
    case 'actual-finish':
      return setActualFinish(ownFields, change.date, context);
    case 'days-left':
      return setDaysLeft(ownFields, change.daysLeft, context);
    case 'done':
      return setPercent(ownFields, 100, context);
    case 'done-as-planned':
      return setDoneAsPlanned(ownFields, context);
  }
}

/** Applies one `change` to the saved progress of a task or milestone. */
export function changeProgress(project: Project, taskId: string, change: ProgressChange, today: IsoDate): Project {
  const context = getProgressContext(project, taskId, today);
  return replaceTaskFields(project, taskId, applyProgressChange(context.plannedNode.task, change, context));
}
