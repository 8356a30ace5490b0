import { isDueBy } from '../analysis/due-dates';
import { toDays } from '../calendar/durations';
import { toStoredDate, type Instant } from '../calendar/instant';
import type { Project, RemainingWork, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import { hasTimeBasedProgress } from '../schedule/span-progress';
import { getFinishOffset } from '../schedule/timing';
import type { ScheduledTask } from '../schedule/types';
import { advancePercent, getWorkedPercent, hasIdleTime } from './derived-percent';
import { getUnfinishedProgress } from './progress';

/** Returns the work that the schedule gives `node` after `cutoff`, in a form that keeps its finish. */
function getScheduledRemainingWork(project: Project, node: ScheduledTask, cutoff: Instant): RemainingWork {
  const { task, timing, finishInstant, finishDay } = node;
  const minutes = countTaskMinutes(node, cutoff, finishInstant);
  const remainingWork = { days: toDays(project, minutes, task.isElapsed), from: toStoredDate(cutoff) };
  const isFinishKept = timing.assignmentTimes === null || getFinishOffset(timing, cutoff, minutes) >= finishInstant;
  return isFinishKept ? remainingWork : { ...remainingWork, minFinish: toStoredDate(finishInstant, finishDay) };
}

/** Returns the percent of `node` once the work that the schedule puts before `cutoff` is done. */
function getScheduledPercent(node: ScheduledTask, cutoff: Instant): number {
  const { task, startInstant, resumeInstant, finishInstant } = node;
  const savedMinutes = countTaskMinutes(node, resumeInstant, finishInstant);
  const remainingMinutes = countTaskMinutes(node, cutoff, finishInstant);
  if (hasIdleTime(node, resumeInstant, savedMinutes))
    return advancePercent(task.percentComplete, savedMinutes, remainingMinutes);
  return Math.max(
    task.percentComplete,
    getWorkedPercent(countTaskMinutes(node, startInstant, cutoff), remainingMinutes),
  );
}

export function recordTaskAsPlanned(project: Project, node: ScheduledTask, cutoff: Instant): Task {
  const { task, startInstant, finishInstant } = node;
  if (node.isSummary || !node.isActive || task.actualFinish !== null || hasTimeBasedProgress(node)) return task;
  const actualStart = task.actualStart ?? toStoredDate(startInstant, node.startDay);
  if (isDueBy(node, cutoff)) {
    const actualFinish = toStoredDate(finishInstant, node.finishDay);
    const progressBeforeDone = getUnfinishedProgress(task);
    return { ...task, percentComplete: 100, actualStart, actualFinish, remainingWork: null, progressBeforeDone };
  }
  if (node.resumeInstant >= cutoff) return task;

  return {
    ...task,
    actualStart,
    percentComplete: getScheduledPercent(node, cutoff),
    remainingWork: getScheduledRemainingWork(project, node, cutoff),
  };
}

/**
 * Records the work that the schedule of `project` puts before `cutoff`, with its times of day: on every task, or only
 * on `taskIds`. Call it before moving the status date to `cutoff`, which would delay that work.
 */
export function recordAsPlanned(project: Project, cutoff: Instant, taskIds?: ReadonlySet<string>): Project {
  const tasks = getSchedule(project).tasks.map((node) =>
    taskIds === undefined || taskIds.has(node.task.id) ? recordTaskAsPlanned(project, node, cutoff) : node.task,
  );
  return tasks.every((task, index) => task === project.tasks[index]) ? project : { ...project, tasks };
}
