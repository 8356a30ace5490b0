import { toDays } from '../../calendar/durations';
import { getFinishDay, getStartDay, toStoredDate } from '../../calendar/instant';
import { runJobSync } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { isUnstartedAlap } from '../../model/records';
import type { Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { countTaskMinutes } from '../../schedule/days-left';
import { getFinishOffset, getWorkStartInstant } from '../../schedule/timing';
import type { ScheduledTask } from '../../schedule/types';
import { keepAssignmentWork, keepDates } from './keep-dates';
import { NO_TARGET_DATES, type TargetDates } from './target-dates';

/** Returns whether the pinned `node` starts or ends on a day on which it does no work, which only elapsed time can. */
export function needsElapsedDuration(node: ScheduledTask): boolean {
  const { task, timing, startInstant, startOffset, finishInstant } = node;
  const isOnPinnedDates = node.finishDriver.kind === 'pinned' && node.finishDriver.owner === node;
  if (!isOnPinnedDates || node.isSummary || node.durationMinutes === 0) return false;
  if (task.isElapsed || task.spanKind !== null || finishInstant === startInstant) return false;
  const minutes = countTaskMinutes(node, startInstant, finishInstant);
  const workFinish = timing.axis.getFinishInstant(getFinishOffset(timing, startOffset, minutes));
  if (minutes === 0 || getFinishDay(workFinish) !== node.finishDay) return true;
  return task.actualStart === null && getStartDay(getWorkStartInstant(timing, startOffset)) !== node.startDay;
}

function removePin(project: Project, node: ScheduledTask): Task {
  const { task, startInstant, resumeInstant, finishInstant } = node;
  if (!needsElapsedDuration(node)) return { ...task, pinnedDates: null };
  const countDaysFrom = (instant: number): number =>
    Math.min(LIMITS.durationDays, toDays(project, finishInstant - instant, true));
  return {
    ...task,
    pinnedDates: null,
    isElapsed: true,
    durationDays: countDaysFrom(startInstant),
    remainingWork:
      task.actualStart === null ? null : { days: countDaysFrom(resumeInstant), from: toStoredDate(resumeInstant) },
  };
}

/** `plannedNode` is `node` with no status date, which moves unfinished work with or without a pin. */
function getTargetDates(node: ScheduledTask, plannedNode: ScheduledTask): TargetDates {
  const { timing, startOffset, startDay, durationMinutes } = plannedNode;
  const isOffCalendar = durationMinutes === 0 || plannedNode.task.actualStart !== null || needsElapsedDuration(node);
  const start = isOffCalendar
    ? toStoredDate(plannedNode.startInstant, startDay)
    : toStoredDate(getWorkStartInstant(timing, startOffset));
  if (durationMinutes === 0) return { start, finish: start };
  const isMovedByCutoff = node.finishInstant !== plannedNode.finishInstant;
  return {
    start,
    finish: isMovedByCutoff || node.task.pinnedDates === null ? null : toStoredDate(node.finishInstant, node.finishDay),
  };
}

/**
 * Removes the pins of `taskIds`, by default of every task, and keeps their dates by durations, constraints and lags.
 * A summary takes its dates from its tasks again.
 */
export function unpinTasks(project: Project, taskIds?: readonly string[]): Project {
  const selectedIds = taskIds === undefined ? null : new Set(taskIds);
  const unpinnedFlags = project.tasks.map(
    ({ id, pinnedDates }) => pinnedDates !== null && (selectedIds?.has(id) ?? true),
  );
  if (!unpinnedFlags.includes(true)) return project;

  const nodes = getSchedule(project).tasks;
  // Other tasks can move too: those under a pinned summary, and those whose summary's link is relaxed for a sibling.
  const targets = getSchedule({ ...project, statusDate: null }).tasks.map((plannedNode) => {
    const { index, task, isSummary } = plannedNode;
    const isKept = !isSummary && (unpinnedFlags[index] || !isUnstartedAlap(task));
    return isKept ? getTargetDates(nodes[index], plannedNode) : NO_TARGET_DATES;
  });
  const tasks = nodes.map((node) => (unpinnedFlags[node.index] ? removePin(project, node) : node.task));
  const unpinnedProject = keepAssignmentWork(project, { ...project, tasks, statusDate: null });
  return { ...runJobSync(keepDates(unpinnedProject, targets, { canPin: false })), statusDate: project.statusDate };
}
