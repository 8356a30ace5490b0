import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getPlannedSchedule, getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { getBaselineSpans } from './baseline-variance';
import { memoizeByReferenceDate } from './memoize-by-reference-date';

/** In the order in which groups of tasks are listed. */
export const TASK_STATUSES = ['late', 'in-progress', 'not-started', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  late: 'Late',
  'in-progress': 'In progress',
  'not-started': 'Not started',
  done: 'Done',
};

export interface Lateness {
  /** `overdue` when `dueDay` is before the reference date; `deadline` when the finish is after the deadline `dueDay`. */
  cause: 'overdue' | 'deadline';
  dueDay: EpochDay;
}

function findLateness(project: Project, node: ScheduledTask, referenceDay: EpochDay): Lateness | null {
  if (node.percentComplete === 100) return null;
  const dueDay = (getBaselineSpans(project)[node.index] ?? getPlannedSchedule(project).tasks[node.index]).finishDay;
  if (dueDay < referenceDay) return { cause: 'overdue', dueDay };
  if (node.task.deadline === null) return null;
  const deadlineDay = toEpochDay(node.task.deadline);
  return node.finishDay > deadlineDay ? { cause: 'deadline', dueDay: deadlineDay } : null;
}

/** Returns why each task is late, by task index; null for one that is not. A summary uses its rolled-up dates. */
export const getLatenesses = memoizeByReferenceDate((project, referenceDay): (Lateness | null)[] =>
  getSchedule(project).tasks.map((node) => findLateness(project, node, referenceDay)),
);

/** Returns the status of each task, by task index. */
export const getTaskStatuses = memoizeByReferenceDate((project, referenceDay): TaskStatus[] => {
  const { tasks } = getSchedule(project);
  // Filled first, because Hermes takes quadratic time to write an empty array from its end.
  const statuses = new Array<TaskStatus>(tasks.length).fill('not-started');
  const hasStartedChild = new Array<boolean>(tasks.length).fill(false);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const node = tasks[index];
    const isStarted = node.task.actualStart !== null || hasStartedChild[index];
    if (isStarted && node.parent !== null) hasStartedChild[node.parent.index] = true;

    if (node.percentComplete === 100) statuses[index] = 'done';
    else if (findLateness(project, node, referenceDay) !== null) statuses[index] = 'late';
    else if (isStarted) statuses[index] = 'in-progress';
  }
  return statuses;
});
