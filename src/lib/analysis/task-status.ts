import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import type { Instant } from '../calendar/instant';
import type { Project } from '../model/types';
import { getPlannedSchedule, getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { Extent, ScheduledTask } from '../schedule/types';
import {
  getBaselineSpans,
  getFinishVarianceDays,
  getProjectBaselineSpan,
  getProjectFinishVarianceDays,
} from './baseline-variance';
import { isDueBy, isFinishAfter } from './due-dates';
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

/** A milestone or the project finish that is forecast more working days than this after the baseline is late. */
const MAX_SLIP_DAYS = 5;

export interface Lateness {
  /**
   * `overdue` when it was due by the cutoff, on `dueDay`. `deadline` when the finish is after the deadline `dueDay`.
   * `baseline` when it is more than `MAX_SLIP_DAYS` after the baseline finish `dueDay`.
   */
  cause: 'overdue' | 'deadline' | 'baseline';
  dueDay: EpochDay;
}

function findLateness(
  project: Project,
  node: ScheduledTask,
  baselineSpan: Extent | null,
  cutoffInstant: Instant,
): Lateness | null {
  const { task, index } = node;
  if (node.percentComplete === 100 || !node.isActive) return null;
  const span = baselineSpan ?? getPlannedSchedule(project).tasks[index];
  // A spanning task ends when other work does, so only that work can be overdue.
  if (task.spanKind === null && isDueBy(span, cutoffInstant)) return { cause: 'overdue', dueDay: span.finishDay };
  if (task.deadline !== null && isFinishAfter(node, task.deadline)) {
    return { cause: 'deadline', dueDay: toEpochDay(task.deadline) };
  }
  const hasSlipped = task.type === 'milestone' && (getFinishVarianceDays(project, index) ?? 0) > MAX_SLIP_DAYS;
  return hasSlipped ? { cause: 'baseline', dueDay: span.finishDay } : null;
}

/** Returns why each task is late, by task index; null for one that is not. A summary uses its rolled-up dates. */
export const getLatenesses = memoizeByReferenceDate((project, referenceDate): (Lateness | null)[] => {
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const baselineSpans = getBaselineSpans(project);
  return getSchedule(project).tasks.map((node, index) =>
    findLateness(project, node, baselineSpans[index], cutoffInstant),
  );
});

/** Returns why the finish of an unfinished project is late, or null. Its deadline is "Finish by". */
export function findFinishLateness(project: Project, cutoffInstant: Instant): Lateness | null {
  const { finishBy } = project;
  if (finishBy !== null && isFinishAfter(getSchedule(project), finishBy)) {
    return { cause: 'deadline', dueDay: toEpochDay(finishBy) };
  }
  const span = getProjectBaselineSpan(project) ?? getPlannedSchedule(project);
  if ((getProjectFinishVarianceDays(project) ?? 0) > MAX_SLIP_DAYS)
    return { cause: 'baseline', dueDay: span.finishDay };
  return isDueBy(span, cutoffInstant) ? { cause: 'overdue', dueDay: span.finishDay } : null;
}

/** Returns the status of each task, by task index. */
export const getTaskStatuses = memoizeByReferenceDate((project, referenceDate): TaskStatus[] => {
  const { tasks } = getSchedule(project);
  const latenesses = getLatenesses(project, referenceDate);
  // Filled first, because Hermes takes quadratic time to write an empty array from its end.
  const statuses = new Array<TaskStatus>(tasks.length).fill('not-started');
  const hasStartedChild = new Array<boolean>(tasks.length).fill(false);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const node = tasks[index];
    const isStarted = node.task.actualStart !== null || node.percentComplete > 0 || hasStartedChild[index];
    if (isStarted && node.isActive && node.parent !== null) hasStartedChild[node.parent.index] = true;

    if (node.percentComplete === 100) statuses[index] = 'done';
    else if (latenesses[index] !== null) statuses[index] = 'late';
    else if (isStarted) statuses[index] = 'in-progress';
  }
  return statuses;
});
