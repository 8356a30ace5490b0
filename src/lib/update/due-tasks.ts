import { isDueBy } from '../analysis/due-dates';
import type { Instant } from '../calendar/instant';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';

/** A spanning task follows other work, so it needs no answer. */
export function isDue(node: ScheduledTask, cutoff: Instant): boolean {
  const { actualFinish, spanKind } = node.task;
  if (node.isSummary || !node.isActive || actualFinish !== null || spanKind !== null) return false;
  return node.startInstant < cutoff || isDueBy(node, cutoff);
}

/** Returns the unfinished tasks and milestones that are due or running by `cutoff`, earliest start first. */
export function listDueNodes(project: Project, cutoff: Instant): ScheduledTask[] {
  return getSchedule(project)
    .tasks.filter((node) => isDue(node, cutoff))
    .sort((first, second) => first.startInstant - second.startInstant || first.index - second.index);
}
