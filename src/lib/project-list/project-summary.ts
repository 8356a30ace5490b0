import { z } from 'zod';

import { getHealth, HEALTH_LEVELS } from '../analysis/health';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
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
  thumbnailBars: z.array(z.object({ left: z.number(), right: z.number(), isCritical: z.boolean() })),
});

/** What Project List shows of a project, small enough to store in the index. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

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
  // A narrow card wraps this line, and must not part the count from its noun.
  const count = formatCount(taskCount, 'task').replace(' ', '\u00a0');
  return `${verb} ${format.formatDay(finishDay)} · ${count}`;
}
