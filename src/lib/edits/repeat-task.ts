import { fromDayjs, hasTime, removeTime, toDayjs, toIsoDate, type EpochDay } from '../calendar/epoch-day';
import { clamp } from '../clamp';
import { getTaskAssignments } from '../model/assignment-index';
import { LIMITS } from '../model/limits';
import { getTaskIndex } from '../model/outline';
import { createTask } from '../model/records';
import { taskSchema } from '../model/task-schema';
import type { IdGenerator, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { truncateText } from '../text/text-window';
import { copyAssignment, NEW_WORK_FIELDS } from './duplicate-task';
import { EditError, validateRecord } from './edit-error';
import { getPinnedDates } from './pinned-dates';
import { validateTotalCost } from './save-record';

export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 260;

const PERIODS = {
  weekly: { count: 1, unit: 'week' },
  fortnightly: { count: 2, unit: 'week' },
  monthly: { count: 1, unit: 'month' },
} as const;

export type Frequency = keyof typeof PERIODS;

export interface Recurrence {
  frequency: Frequency;
  /** Includes the task itself. */
  occurrenceCount: number;
}

/** Counts from `firstDay` each time, so that the 31st is the 31st again after a shorter month. */
function getOccurrenceDay(firstDay: EpochDay, frequency: Frequency, occurrenceIndex: number): EpochDay {
  const { count, unit } = PERIODS[frequency];
  return fromDayjs(toDayjs(firstDay).add(count * occurrenceIndex, unit));
}

export function canRepeatTask({ isSummary, task, parent }: ScheduledTask): boolean {
  return !isSummary && task.spanKind === null && !parent?.task.isRecurring;
}

/** Returns how many occurrences fit before the finish of the task's phase or else the project, within the allowed range. */
export function countOccurrencesToFinish(project: Project, node: ScheduledTask, frequency: Frequency): number {
  const { count, unit } = PERIODS[frequency];
  const lastStartDay = (node.parent ?? getSchedule(project)).finishDay - (node.finishDay - node.startDay);
  const periodCount = Math.floor(toDayjs(lastStartDay).diff(toDayjs(node.startDay), unit) / count);
  return clamp(periodCount + 1, MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT);
}

function getOccurrenceName({ name }: Task, occurrenceIndex: number): string {
  const suffix = ` ${occurrenceIndex + 1}`;
  return truncateText(name, LIMITS.nameLength - suffix.length) + suffix;
}

/** Returns "T13:00" for a task that starts within its day, and otherwise an empty string. */
function getStartTimeSuffix(node: ScheduledTask): string {
  const { start } = getPinnedDates(node);
  return node.task.type === 'task' && hasTime(start) ? start.slice(removeTime(start).length) : '';
}

/**
 * Makes a task the first occurrence under a new recurring summary with the ID `summaryId`. It keeps its links and
 * progress. Each later occurrence is an unstarted task with the same resources and price, and starts no earlier than its date.
 */
export function repeatTask(
  project: Project,
  taskId: string,
  { frequency, occurrenceCount }: Recurrence,
  summaryId: string,
  createId: IdGenerator,
): Project {
  const node = getSchedule(project).tasks[getTaskIndex(project, taskId)];
  if (!canRepeatTask(node)) throw new EditError('This task cannot be repeated');
  if (clamp(Math.trunc(occurrenceCount), MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT) !== occurrenceCount) {
    throw new EditError(`Enter a number from ${MIN_OCCURRENCE_COUNT} to ${MAX_OCCURRENCE_COUNT}`);
  }

  const { task, index, startDay } = node;
  const timeSuffix = getStartTimeSuffix(node);
  const summary = createTask({
    id: summaryId,
    parentId: task.parentId,
    name: task.name,
    type: 'summary',
    isRecurring: true,
  });
  const firstOccurrence = { ...task, parentId: summaryId, name: getOccurrenceName(task, 0) };
  const laterOccurrences = Array.from({ length: occurrenceCount - 1 }, (_value, laterIndex) =>
    validateRecord(taskSchema, {
      ...firstOccurrence,
      ...NEW_WORK_FIELDS,
      id: createId(),
      name: getOccurrenceName(task, laterIndex + 1),
      constraintType: 'SNET',
      constraintDate: toIsoDate(getOccurrenceDay(startDay, frequency, laterIndex + 1)) + timeSuffix,
      secondConstraint: null,
      deadline: null,
      pinnedDates: null,
    }),
  );
  const addedAssignments = laterOccurrences.flatMap(({ id }) =>
    getTaskAssignments(project, taskId).map((assignment) => copyAssignment(assignment, createId(), id)),
  );
  return validateTotalCost({
    ...project,
    tasks: project.tasks
      .slice(0, index)
      .concat(summary, firstOccurrence, laterOccurrences, project.tasks.slice(index + 1)),
    assignments: project.assignments.concat(addedAssignments),
  });
}
