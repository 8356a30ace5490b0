import { z } from 'zod';

import { getProjectFinishVarianceDays, getSlipDays } from '../analysis/baseline-variance';
import { getHealth, HEALTH_LEVELS } from '../analysis/health';
import { findFinishLateness } from '../analysis/task-status';
import { getStartDay } from '../calendar/instant';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { Schedule } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatCount } from '../text/quantities';
import { getThumbnailBars } from './thumbnail';

export const projectSummarySchema = z.object({
  name: z.string(),
  originId: z.string(),
  updatedAt: z.string(),
  finishDay: z.number(),
  taskCount: z.number(),
  percentComplete: z.number(),
  health: z.enum(HEALTH_LEVELS),
  /** In working days; 0 when the finish is not late. */
  lateDays: z.number(),
  nextMilestone: z.object({ name: z.string(), day: z.number() }).nullable(),
  thumbnailBars: z.array(z.object({ left: z.number(), right: z.number(), isCritical: z.boolean() })),
});

/** What Project List shows of a project, small enough to store in the index. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

/** Measures the finish against the baseline, as Overview does; with no slip there, against the date that it misses. */
function getLateDays(project: Project, today: IsoDate): number {
  const { percentComplete, workingTime, finishDay, tasks } = getSchedule(project);
  if (percentComplete === 100 || !tasks.some(({ isActive }) => isActive)) return 0;
  const varianceDays = getProjectFinishVarianceDays(project) ?? 0;
  if (varianceDays > 0) return varianceDays;
  const cutoffInstant = getCutoffInstant(project, today);
  const lateness = findFinishLateness(project, cutoffInstant);
  if (lateness === null) return 0;
  // Unfinished work cannot end before the cutoff, even when no status date has moved it.
  return getSlipDays(workingTime, lateness.dueDay, Math.max(finishDay, getStartDay(cutoffInstant)));
}

function findNextMilestone({ tasks }: Schedule): ProjectSummary['nextMilestone'] {
  const node = tasks
    .filter(({ task, isActive }) => task.type === 'milestone' && isActive && task.percentComplete < 100)
    .sort((first, second) => first.finishInstant - second.finishInstant)
    .at(0);
  return node === undefined ? null : { name: node.task.name, day: node.finishDay };
}

export function summarizeProject(project: Project, today: IsoDate): ProjectSummary {
  const schedule = getSchedule(project);
  return {
    name: project.name,
    originId: project.originId,
    updatedAt: project.updatedAt,
    finishDay: schedule.finishDay,
    taskCount: project.tasks.length,
    percentComplete: schedule.percentComplete,
    health: getHealth(project, today).level,
    lateDays: getLateDays(project, today),
    nextMilestone: findNextMilestone(schedule),
    thumbnailBars: getThumbnailBars(schedule),
  };
}

/** Returns "Finishes Fri 23 Apr · 48 tasks". */
export function describeSummary(
  { finishDay, taskCount, percentComplete }: ProjectSummary,
  format: DisplayFormat,
): string {
  if (taskCount === 0) return 'No tasks yet';
  const verb = percentComplete === 100 ? 'Finished' : 'Finishes';
  // A narrow card wraps this line, so a no-break space joins the count and its noun.
  const count = formatCount(taskCount, 'task').replace(' ', '\u00a0');
  return `${verb} ${format.formatDay(finishDay)} · ${count}`;
}
