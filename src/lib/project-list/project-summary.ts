import { z } from 'zod';

import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';

export const projectSummarySchema = z.object({
  name: z.string(),
  originId: z.string(),
  updatedAt: z.string(),
  finishDay: z.number(),
  taskCount: z.number(),
  percentComplete: z.number(),
});

/** What Project List shows of a project, small enough to store in the index. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export function summarizeProject(project: Project, _today: IsoDate): ProjectSummary {
  const { name, originId, updatedAt, tasks } = project;
  const { finishDay, percentComplete } = getSchedule(project);
  return { name, originId, updatedAt, finishDay, taskCount: tasks.length, percentComplete };
}
