import { toDays } from '../../calendar/durations';
import { MAX_DAY, removeTime } from '../../calendar/epoch-day';
import { getCalendarTime } from '../../calendar/project-calendars';
import { ELAPSED_TIME } from '../../calendar/working-time';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import { mapInBatches, type Job } from '../../jobs/job';
import { createTask, isReversed, TASK_DEFAULTS } from '../../model/records';
import type { DateRange, IdGenerator, Task } from '../../model/types';
import { joinNotes, type DraftTask } from '../shared/draft';
import { countSpanMinutes, isPointInTime } from './draft-dates';
import type { NormalizedCalendars } from './normalize-calendars';
import { normalizeConstraints } from './normalize-constraint';
import { DURATION_RANGE, normalizeProgress } from './normalize-progress';
import { toShortText, type NumberRange, type ValueRepairs } from './value-repairs';

export interface NormalizationContext {
  repairs: ValueRepairs;
  calendars: NormalizedCalendars;
  /** By the `id` that the draft gives a custom field. */
  customFieldIdByKey: Map<string, string>;
  createId: IdGenerator;
}

/** The lists are parallel to the draft's tasks. */
export interface NormalizedTasks {
  tasks: Task[];
  /** The dates stored in the file. */
  storedDates: TargetDates[];
  indexByKey: Map<string, number>;
}

export const DAY_COUNT_RANGE: NumberRange = { min: 0, max: MAX_DAY };

/** Returns `task` with a valid name and valid dates. */
function repairDraftTask(task: DraftTask, repairs: ValueRepairs): DraftTask {
  const name = repairs.repairName(task.name);
  const isNameShortened = name.length < task.name.trim().length;
  const start = repairs.repairDate(task.start, name);
  const finish = repairs.repairFinishDate(task.finish, name, start);
  const hasReversedDates = start !== undefined && finish !== undefined && isReversed(start, finish);
  // Formats that store the last day of a task put that of a milestone before its start.
  if (hasReversedDates && !isPointInTime(task) && removeTime(finish) < removeTime(start)) {
    repairs.warnings.add('finish-before-start', name);
  }
  const actualStart = repairs.repairDate(task.actualStart, name);
  return {
    ...task,
    name,
    notes: isNameShortened ? joinNotes(task.name, task.notes) : task.notes,
    start,
    finish: hasReversedDates ? undefined : finish,
    deadline: repairs.repairFinishDate(task.deadline, name),
    actualStart,
    actualFinish: repairs.repairFinishDate(task.actualFinish, name, actualStart),
  };
}

function getStoredDates(task: DraftTask, isSummary: boolean): TargetDates {
  const { start = null, finish = null } = task;
  // A file can give a summary any duration, also 0.
  return !isSummary && isPointInTime(task) ? { start: start ?? finish, finish: start ?? finish } : { start, finish };
}

function resolveCalendarId(
  { name, calendarId }: DraftTask,
  { calendars, repairs }: NormalizationContext,
): string | null {
  if (calendarId === undefined) return null;
  const id = calendars.idByKey.get(calendarId);
  if (id === undefined) repairs.warnings.add('missing-calendar', name);
  return id ?? null;
}

function getDurationDays(task: DraftTask, calendarId: string | null, context: NormalizationContext): number {
  const { calendars, repairs } = context;
  const { name, start, finish, isElapsed } = task;
  if (task.durationDays !== undefined) return repairs.repairNumber(task.durationDays, DURATION_RANGE, name);
  if (isPointInTime(task)) return 0;
  const workingTime = isElapsed ? ELAPSED_TIME : getCalendarTime(calendars, calendarId);
  const minutes = start !== undefined && finish !== undefined ? countSpanMinutes(workingTime, start, finish) : 0;
  return repairs.repairNumber(toDays(calendars, minutes, isElapsed) || 1, DURATION_RANGE, name);
}

function normalizeLeafFields(
  task: DraftTask,
  stored: TargetDates,
  calendarId: string | null,
  context: NormalizationContext,
): Partial<Task> {
  const { repairs } = context;
  const durationDays = getDurationDays(task, calendarId, context);
  if (task.isMilestone && durationDays > 0) repairs.warnings.add('milestone-with-duration', task.name);
  return {
    type: durationDays === 0 && task.isMilestone !== false ? 'milestone' : 'task',
    durationDays,
    isElapsed: task.isElapsed === true && durationDays > 0,
    isStartMilestone: task.isStartMilestone === true && durationDays === 0,
    ignoresResourceCalendars: task.ignoresResourceCalendars === true,
    spanKind: task.spanKind ?? null,
    levelingDelayDays: repairs.repairNumber(task.levelingDelayDays ?? 0, DAY_COUNT_RANGE, task.name),
    ...normalizeProgress(task, stored, repairs),
  };
}

/** A pinned task that lacks a date is left to the adjustments that keep stored dates. */
function getPinnedDates({ isPinned }: DraftTask, { start, finish }: TargetDates): DateRange | null {
  return isPinned && start !== null && finish !== null ? { start, finish } : null;
}

function normalizeCustomValues({ customValues }: DraftTask, context: NormalizationContext): Task['customValues'] {
  if (customValues === undefined) return TASK_DEFAULTS.customValues;
  const values: Task['customValues'] = {};
  for (const [key, text] of Object.entries(customValues)) {
    const id = context.customFieldIdByKey.get(key);
    if (id !== undefined && text.trim() !== '') values[id] = text;
  }
  return values;
}

export function* normalizeTasks(draftTasks: DraftTask[], context: NormalizationContext): Job<NormalizedTasks> {
  const { repairs, createId } = context;
  const storedDates: TargetDates[] = [];
  const indexByKey = new Map<string, number>();
  const openSummaries: { id: string; outlineLevel: number }[] = [];

  const tasks = yield* mapInBatches(draftTasks, (unrepairedTask, index) => {
    const draftTask = repairDraftTask(unrepairedTask, repairs);
    const { key, name, outlineLevel, actualFixedCost } = draftTask;
    if (indexByKey.has(key)) repairs.warnings.add('duplicate-id', name);
    else indexByKey.set(key, index);

    let parent = openSummaries[openSummaries.length - 1];
    while (parent !== undefined && !(parent.outlineLevel < outlineLevel)) {
      openSummaries.pop();
      parent = openSummaries[openSummaries.length - 1];
    }
    if (parent !== undefined && outlineLevel > parent.outlineLevel + 1) repairs.warnings.add('outline-gap', name);

    const isSummary = draftTasks[index + 1]?.outlineLevel > outlineLevel;
    const stored = getStoredDates(draftTask, isSummary);
    const calendarId = resolveCalendarId(draftTask, context);
    const task = createTask({
      id: createId(),
      parentId: parent?.id ?? null,
      name,
      calendarId,
      deadline: draftTask.deadline ?? null,
      pinnedDates: getPinnedDates(draftTask, stored),
      isActive: draftTask.isActive ?? true,
      fixedCost: repairs.repairSignedMoney(draftTask.fixedCost, name),
      actualFixedCost: actualFixedCost === undefined ? null : repairs.repairSignedMoney(actualFixedCost, name),
      externalId: toShortText(draftTask.externalId),
      code: toShortText(draftTask.code),
      customValues: normalizeCustomValues(draftTask, context),
      notes: draftTask.notes ?? '',
      ...normalizeConstraints(draftTask, isSummary, repairs),
      ...(isSummary ? { type: 'summary' } : normalizeLeafFields(draftTask, stored, calendarId, context)),
    });
    if (isSummary) openSummaries.push({ id: task.id, outlineLevel });
    storedDates.push(stored);
    return task;
  });
  return { tasks, storedDates, indexByKey };
}
