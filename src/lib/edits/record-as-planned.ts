import { toDays } from '../calendar/durations';
import { toStoredDate, type Instant } from '../calendar/instant';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import { hasTimeBasedProgress } from '../schedule/span-progress';
import { getFinishOffset } from '../schedule/timing';
import type { ScheduledTask } from '../schedule/types';
import { getUnfinishedProgress, suggestPercent } from './progress';

/** Assignments on different calendars have different amounts of work left, which one stored figure cannot always hold. */
function isFinishLostByStoring(node: ScheduledTask, cutoff: Instant, remainingMinutes: number): boolean {
  const { task, timing, finishInstant } = node;
  if (timing.assignmentTimes === null || task.remainingWork !== null) return false;
  return getFinishOffset(timing, cutoff, remainingMinutes) < finishInstant;
}

export function recordTaskAsPlanned(project: Project, node: ScheduledTask, cutoff: Instant): Task {
  const { task, startInstant, finishInstant } = node;
  if (node.isSummary || !node.isActive || task.actualFinish !== null || hasTimeBasedProgress(node)) return task;
  const actualStart = task.actualStart ?? toStoredDate(startInstant, node.startDay);
  if (finishInstant <= cutoff) {
    const actualFinish = toStoredDate(finishInstant, node.finishDay);
    const progressBeforeDone = getUnfinishedProgress(task);
    return { ...task, percentComplete: 100, actualStart, actualFinish, remainingWork: null, progressBeforeDone };
  }
  if (node.resumeInstant >= cutoff) return task;

  const remainingMinutes = countTaskMinutes(node, cutoff, finishInstant);
  const workedMinutes = countTaskMinutes(node, startInstant, cutoff);
  const percentComplete = suggestPercent(task.percentComplete, workedMinutes, remainingMinutes);
  if (isFinishLostByStoring(node, cutoff, remainingMinutes)) {
    // With a percent that leaves no more than `remainingMinutes`, the task's duration keeps the finish.
    const minPercent = Math.ceil((100 * (node.durationMinutes - remainingMinutes)) / node.durationMinutes);
    return { ...task, actualStart, percentComplete: Math.min(99, Math.max(percentComplete, minPercent)) };
  }
  return {
    ...task,
    actualStart,
    percentComplete,
    remainingWork: { days: toDays(project, remainingMinutes, task.isElapsed), from: toStoredDate(cutoff) },
  };
}

/**
 * Records the work that the schedule of `project` puts before `cutoff`, with its times of day: on every task, or only
 * on `taskIds`. Call it before moving the status date to `cutoff`, which would push that work later.
 */
export function recordAsPlanned(project: Project, cutoff: Instant, taskIds?: ReadonlySet<string>): Project {
  const tasks = getSchedule(project).tasks.map((node) =>
    taskIds === undefined || taskIds.has(node.task.id) ? recordTaskAsPlanned(project, node, cutoff) : node.task,
  );
  return tasks.every((task, index) => task === project.tasks[index]) ? project : { ...project, tasks };
}
