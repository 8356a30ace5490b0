import { toMinutes } from '../calendar/durations';
import type { Instant } from '../calendar/instant';
import { getAssignmentTime } from '../calendar/project-calendars';
import type { WorkingTime } from '../calendar/working-time';
import { getResource } from '../model/assignment-index';
import { getTaskIndex } from '../model/outline';
import type { Assignment, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';

type WorkFields = Pick<Assignment, 'units' | 'workHours'>;

/** An interval in which a work resource is assigned to a task at `units`, during the working hours of `workingTime`. */
export interface WorkPeriod {
  startInstant: Instant;
  finishInstant: Instant;
  workingTime: WorkingTime;
  units: number;
}

/**
 * Returns the working minutes that one unit of a resource gives to the task at `taskIndex`. Progress does not change
 * them. Each day of an elapsed duration counts as one working day, and a spanning task counts the time that it spans.
 */
export function getWorkDurationMinutes(project: Project, taskIndex: number): number {
  const task = project.tasks[taskIndex];
  if (task.spanKind === null) return toMinutes(project, task.durationDays);
  const { timing, startInstant, finishInstant } = getSchedule(project).tasks[taskIndex];
  return timing.workingTime.countMinutes(startInstant, finishInstant);
}

/** Returns the work of a work resource's `assignment`, for a `getWorkDurationMinutes` of `durationMinutes`. */
export function calculateWorkMinutes({ units, workHours }: WorkFields, durationMinutes: number): number {
  return workHours === null ? units * durationMinutes : workHours * 60;
}

/** Returns the work of `assignment`, whether or not its task is active; 0 for a material or a cost. */
export function getWorkMinutes(project: Project, assignment: Assignment): number {
  if (getResource(project, assignment.resourceId).type !== 'work') return 0;
  return calculateWorkMinutes(assignment, getWorkDurationMinutes(project, getTaskIndex(project, assignment.taskId)));
}

/** Returns the units with which `assignment` loads its resource: its hours spread evenly, or else its `units`. */
export function getLoadUnits(project: Project, assignment: Assignment): number {
  if (assignment.workHours === null) return assignment.units;
  const taskIndex = getTaskIndex(project, assignment.taskId);
  const durationMinutes = getWorkDurationMinutes(project, taskIndex);
  if (durationMinutes === 0) return 0;
  const units = calculateWorkMinutes(assignment, durationMinutes) / durationMinutes;
  // The hours of an elapsed task can include nights, which take no further units.
  return project.tasks[taskIndex].isElapsed ? Math.min(units, assignment.units) : units;
}

/** Among several calendars, an assignment that is not the last to finish ends after its own remaining work. */
export function getAssignmentFinish(node: ScheduledTask, workingTime: WorkingTime): Instant {
  const { task, timing, startInstant, resumeInstant, finishInstant } = node;
  if (timing.assignmentTimes === null || task.spanKind !== null || task.pinnedDates !== null) return finishInstant;
  const { toOffset, getFinishInstant } = workingTime;
  const plannedOffset = task.remainingWork === null ? toOffset(startInstant) + node.durationMinutes : -Infinity;
  const finishOffset = Math.max(plannedOffset, toOffset(resumeInstant) + node.remainingMinutes);
  return Math.min(finishInstant, getFinishInstant(finishOffset));
}

/** Appends what `listWorkPeriods` returns to `periods`, which saves an array for each assignment of a plan. */
export function addWorkPeriods(
  periods: WorkPeriod[],
  project: Project,
  assignment: Assignment,
  node: ScheduledTask,
  cutoffInstant: Instant,
): void {
  const { task, timing, startInstant, resumeInstant } = node;
  const units = getLoadUnits(project, assignment);
  if (!node.isActive || units === 0) return;
  // The scheduler has resolved the calendar of most tasks already.
  const workingTime =
    timing.axis === timing.workingTime
      ? timing.axis
      : getAssignmentTime(project, task, getResource(project, assignment.resourceId));
  const isFinished = task.actualFinish !== null;

  const doneInstant = isFinished ? node.finishInstant : resumeInstant;
  const stopInstant = doneInstant < cutoffInstant ? doneInstant : cutoffInstant;
  if (stopInstant > startInstant) periods.push({ startInstant, finishInstant: stopInstant, workingTime, units });
  if (isFinished) return;
  const finishInstant = getAssignmentFinish(node, workingTime);
  if (finishInstant > resumeInstant) periods.push({ startInstant: resumeInstant, finishInstant, workingTime, units });
}

/**
 * Returns when the work resource of `assignment` works on its task `node`, in date order. Work that is done lies before
 * `cutoffInstant`, so a pause leaves a gap, and whatever lies after `cutoffInstant` is unfinished.
 */
export function listWorkPeriods(
  project: Project,
  assignment: Assignment,
  node: ScheduledTask,
  cutoffInstant: Instant,
): WorkPeriod[] {
  const periods: WorkPeriod[] = [];
  addWorkPeriods(periods, project, assignment, node, cutoffInstant);
  return periods;
}
