import { getBaselineSpans } from '../analysis/baseline-variance';
import { getCosts } from '../analysis/cost';
import { toIsoDate } from '../calendar/epoch-day';
import type { BaselineTask, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { EditError } from './edit-error';

function createEntries(project: Project, nodes: ScheduledTask[]): BaselineTask[] {
  const { taskCosts, projectCost } = getCosts(project);
  if (!Number.isSafeInteger(projectCost)) throw new EditError('This plan’s cost is too large for a baseline');
  return nodes.map(({ index, task, startDay, finishDay }) => ({
    taskId: task.id,
    start: toIsoDate(startDay),
    finish: toIsoDate(finishDay),
    durationDays: task.durationDays,
    cost: taskCosts[index],
  }));
}

/** Returns the tasks and milestones that have no baseline entry. */
export function listUnbaselinedTasks(project: Project): ScheduledTask[] {
  const spans = getBaselineSpans(project);
  return getSchedule(project).tasks.filter(({ index, isSummary }) => !isSummary && spans[index] === null);
}

/** Saves the current dates and costs as the baseline, replacing any earlier one. `savedAt` is an ISO timestamp. */
export function saveBaseline(project: Project, savedAt: string): Project {
  const nodes = getSchedule(project).tasks.filter(({ isSummary }) => !isSummary);
  if (nodes.length === 0) throw new EditError('Add tasks before saving a baseline');
  return { ...project, baseline: { savedAt, tasks: createEntries(project, nodes) } };
}

/** Adds the tasks that the baseline lacks, and leaves its other entries as they are. */
export function addNewTasksToBaseline(project: Project): Project {
  const { baseline } = project;
  const nodes = listUnbaselinedTasks(project);
  if (baseline === null || nodes.length === 0) return project;
  return { ...project, baseline: { ...baseline, tasks: baseline.tasks.concat(createEntries(project, nodes)) } };
}

export function clearBaseline(project: Project): Project {
  return project.baseline === null ? project : { ...project, baseline: null };
}
