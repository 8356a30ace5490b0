import { isDueBy } from '../analysis/due-dates';
import type { EpochDay } from '../calendar/epoch-day';
import type { Instant } from '../calendar/instant';
import type { WorkingTime } from '../calendar/working-time';
import { isTaskInRange, type DayRange } from '../gantt/date-window';
import type { Project } from '../model/types';
import { getPlannedSchedule, getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';

function isOpenWork({ isSummary, isActive, percentComplete }: ScheduledTask): boolean {
  return !isSummary && isActive && percentComplete < 100;
}

/** Returns the first day on which the project's calendar, or that of any unfinished task, works after `instant`. */
export function getFirstWorkDay(project: Project, instant: Instant): EpochDay {
  const { tasks, workingTime } = getSchedule(project);
  const workingTimes = new Set<WorkingTime>([workingTime]);
  for (const timing of new Set(tasks.filter(isOpenWork).map((node) => node.timing))) {
    for (const time of timing.assignmentTimes ?? [timing.workingTime]) workingTimes.add(time);
  }
  return Math.min(...[...workingTimes].map((time) => time.getStartDay(time.toOffset(instant))));
}

/** Returns the unfinished tasks and milestones that run in `range` or before it, in order of start. */
export function listUpcomingNodes(project: Project, range: DayRange): ScheduledTask[] {
  return getSchedule(project)
    .tasks.filter((node) => isOpenWork(node) && isTaskInRange(node, range, range.firstDay))
    .sort((first, second) => first.startInstant - second.startInstant || first.index - second.index);
}

/** Returns whether unfinished `node` was due by `cutoffInstant` in the current plan. It ignores the baseline. */
export function isOverdue(project: Project, node: ScheduledTask, cutoffInstant: Instant): boolean {
  return node.task.spanKind === null && isDueBy(getPlannedSchedule(project).tasks[node.index], cutoffInstant);
}
