import { getFinishDay, toStoredDate } from '../../calendar/instant';
import { runJobSync } from '../../jobs/job';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getWorkStartInstant } from '../../schedule/timing';
import type { ScheduledTask } from '../../schedule/types';
import { keepDates } from './keep-dates';
import { NO_TARGET_DATES, type TargetDates } from './target-dates';

/** Returns the dates of `node` within its working time, which are all that it can have without a pin. */
function getWorkingDates(node: ScheduledTask): TargetDates {
  const { timing, startOffset, finishOffset, durationMinutes } = node;
  if (durationMinutes === 0) {
    const date = toStoredDate(node.startInstant, node.startDay);
    return { start: date, finish: date };
  }
  const start = getWorkStartInstant(timing, startOffset);
  const finish = timing.axis.getFinishInstant(finishOffset);
  return { start: toStoredDate(start), finish: finish > start ? toStoredDate(finish, getFinishDay(finish)) : null };
}

/**
 * Removes the pins of `taskIds`, by default of every task, and keeps their dates by durations, constraints and lags.
 * A task with a duration shrinks to its working time, and a summary takes its dates from its tasks again.
 */
export function unpinTasks(project: Project, taskIds?: readonly string[]): Project {
  const selectedIds = taskIds === undefined ? null : new Set(taskIds);
  const unpinnedFlags = project.tasks.map(
    ({ id, pinnedDates }) => pinnedDates !== null && (selectedIds?.has(id) ?? true),
  );
  if (!unpinnedFlags.includes(true)) return project;

  // The status date moves unfinished work with or without a pin, so it must not become a constraint.
  const keptFlags: boolean[] = [];
  const targets = getSchedule({ ...project, statusDate: null }).tasks.map((node) => {
    // The tasks under a pinned summary start from its date.
    keptFlags.push(unpinnedFlags[node.index] || (node.parent !== null && keptFlags[node.parent.index]));
    return keptFlags[node.index] && !node.isSummary ? getWorkingDates(node) : NO_TARGET_DATES;
  });
  const tasks = project.tasks.map((task, index) => (unpinnedFlags[index] ? { ...task, pinnedDates: null } : task));
  const adjusted = runJobSync(keepDates({ ...project, tasks, statusDate: null }, targets, { canPin: false }));
  return { ...adjusted, statusDate: project.statusDate };
}
