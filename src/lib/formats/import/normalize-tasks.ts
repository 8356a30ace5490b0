import { MAX_DAY } from '../../calendar/epoch-day';
import type { WorkingTime } from '../../calendar/working-time';
import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { createTask } from '../../model/records';
import type { BaselineTask, IdGenerator, Task } from '../../model/types';
import type { DraftDate, DraftTask } from '../shared/draft';
import { resolveFinish, resolveStart, toSupportedDate } from './draft-instants';
import { normalizeConstraint } from './normalize-constraint';
import { normalizeProgress } from './normalize-progress';
import { isPointInTime, resolveStoredDates, type StoredDates } from './stored-dates';
import type { NumberRange, ValueRepairs } from './value-repairs';

export interface NormalizationContext {
  repairs: ValueRepairs;
  workingTime: WorkingTime;
  createId: IdGenerator;
}

/** The lists are parallel to the draft's tasks, except `baselineTasks`. */
export interface NormalizedTasks {
  tasks: Task[];
  storedDates: StoredDates[];
  baselineTasks: BaselineTask[];
  indexByKey: Map<string, number>;
}

const DURATION_RANGE: NumberRange = { min: 0, max: LIMITS.durationDays, code: 'duration-out-of-range' };
const DAY_COUNT_RANGE: NumberRange = { min: 0, max: MAX_DAY };

/** Returns `task` with a valid name and valid dates. */
function repairDraftTask(task: DraftTask, repairs: ValueRepairs): DraftTask {
  const name = repairs.repairName(task.name);
  const repairDate = (date?: DraftDate): DraftDate | undefined =>
    repairs.repairDate(date?.date, name) === undefined ? undefined : date;
  const start = repairDate(task.start);
  const finish = repairDate(task.finish);
  const isReversed = start !== undefined && finish !== undefined && finish.date < start.date;
  // Formats that store the last day of a task put that of a milestone before its start.
  if (isReversed && !isPointInTime(task)) repairs.warnings.add('finish-before-start', name);
  return {
    ...task,
    name,
    start,
    finish: isReversed ? undefined : finish,
    constraintDate: repairDate(task.constraintDate),
    deadline: repairDate(task.deadline),
    actualStart: repairDate(task.actualStart),
    actualFinish: repairDate(task.actualFinish),
  };
}

function getDurationDays(task: DraftTask, { start, finish }: StoredDates, context: NormalizationContext): number {
  const storedMinutes = start !== null && finish !== null ? finish.offset - start.offset : 0;
  const defaultDays = isPointInTime(task) ? 0 : context.workingTime.toDays(storedMinutes) || 1;
  return context.repairs.repairNumber(task.durationDays ?? defaultDays, DURATION_RANGE, task.name);
}

function normalizeLeafFields(task: DraftTask, stored: StoredDates, context: NormalizationContext): Partial<Task> {
  const { repairs, workingTime } = context;
  const durationDays = getDurationDays(task, stored, context);
  if (task.isMilestone && durationDays > 0) repairs.warnings.add('milestone-with-duration', task.name);
  return {
    type: durationDays === 0 && task.isMilestone !== false ? 'milestone' : 'task',
    durationDays,
    levelingDelayDays: repairs.repairNumber(task.levelingDelayDays ?? 0, DAY_COUNT_RANGE, task.name),
    ...normalizeProgress(task, stored, durationDays === 0, workingTime, repairs),
  };
}

function normalizeBaseline({ name, baseline }: DraftTask, task: Task, context: NormalizationContext): BaselineTask[] {
  const { repairs, workingTime } = context;
  if (baseline === undefined || task.type === 'summary') return [];
  const start = repairs.repairDate(baseline.start, name);
  const finish = repairs.repairDate(baseline.finish, name);
  if (start === undefined || finish === undefined) return [];
  if (finish < start) {
    repairs.warnings.add('invalid-date', name);
    return [];
  }
  const spanMinutes =
    resolveFinish(workingTime, { date: finish }).offset - resolveStart(workingTime, { date: start }).offset;
  const spanDays = task.type === 'milestone' && start === finish ? 0 : workingTime.toDays(spanMinutes);
  const durationDays = repairs.repairNumber(baseline.durationDays ?? spanDays, DAY_COUNT_RANGE, name);
  return [{ taskId: task.id, start, finish, durationDays, cost: repairs.repairMoney(baseline.cost, name) }];
}

export function* normalizeTasks(draftTasks: DraftTask[], context: NormalizationContext): Job<NormalizedTasks> {
  const { repairs, workingTime, createId } = context;
  const storedDates: StoredDates[] = [];
  const baselineTasks: BaselineTask[] = [];
  const indexByKey = new Map<string, number>();
  const openSummaries: { id: string; outlineLevel: number }[] = [];

  const tasks = yield* mapInBatches(draftTasks, (unrepairedTask, index) => {
    const draftTask = repairDraftTask(unrepairedTask, repairs);
    const { key, name, outlineLevel, deadline } = draftTask;
    if (indexByKey.has(key)) repairs.warnings.add('duplicate-id', name);
    else indexByKey.set(key, index);

    let parent = openSummaries[openSummaries.length - 1];
    while (parent !== undefined && !(parent.outlineLevel < outlineLevel)) {
      openSummaries.pop();
      parent = openSummaries[openSummaries.length - 1];
    }
    if (parent !== undefined && outlineLevel > parent.outlineLevel + 1) repairs.warnings.add('outline-gap', name);

    const isSummary = draftTasks[index + 1]?.outlineLevel > outlineLevel;
    // A file can give a summary any duration, also 0.
    const stored = resolveStoredDates(workingTime, isSummary ? { ...draftTask, durationDays: 1 } : draftTask);
    const task = createTask({
      id: createId(),
      parentId: parent?.id ?? null,
      name,
      notes: draftTask.notes ?? '',
      deadline: deadline === undefined ? null : toSupportedDate(resolveFinish(workingTime, deadline).day),
      ...(isSummary ? { type: 'summary' } : normalizeLeafFields(draftTask, stored, context)),
    });
    if (isSummary) openSummaries.push({ id: task.id, outlineLevel });
    storedDates.push(stored);
    baselineTasks.push(...normalizeBaseline(draftTask, task, context));
    return { ...task, ...normalizeConstraint(draftTask, task.type, workingTime, repairs) };
  });
  return { tasks, storedDates, baselineTasks, indexByKey };
}
