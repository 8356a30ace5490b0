import { toDays } from '../calendar/durations';
import type { Instant } from '../calendar/instant';
import type { Project } from '../model/types';
import type { ScheduledTask } from './types';

/** Counts the minutes of the task's duration that fit from `start` to `finish`; 0 when `finish` is earlier. */
export function countTaskMinutes({ timing }: ScheduledTask, start: Instant, finish: Instant): number {
  if (finish <= start) return 0;
  const times = timing.assignmentTimes;
  if (times === null) return timing.axis.countMinutes(start, finish);
  return times.reduce((minutes, time) => Math.min(minutes, time.countMinutes(start, finish)), Infinity);
}

/** Returns the stored remaining work, or else the work from `cutoff` to the finish, in the unit of the duration. */
export function getDaysLeft(project: Project, node: ScheduledTask, cutoff: Instant): number {
  const { actualFinish, remainingWork, isElapsed } = node.task;
  if (actualFinish !== null) return 0;
  if (remainingWork !== null) return remainingWork.days;
  const scheduledMinutes = countTaskMinutes(node, Math.max(cutoff, node.resumeInstant), node.finishInstant);
  // With no applied status date, the finish of overdue work is before `cutoff`.
  return toDays(project, Math.max(scheduledMinutes, node.remainingMinutes), isElapsed);
}
