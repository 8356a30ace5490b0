import { getTask } from '../model/outline';
import type { BaselineTask, Project } from '../model/types';
import { mapBaselineEntries } from './baseline';
import { getSubtreeTaskIds } from './selection';
import { convertEmptySummaries } from './summary-conversion';

/** Returns the baselines and the log, with the name of each of `deletedIds` on its entries. */
export function markDeletedTasks(
  project: Project,
  deletedIds: ReadonlySet<string>,
): Pick<Project, 'baselines' | 'log'> {
  const addDeletedName = (entry: BaselineTask): BaselineTask =>
    deletedIds.has(entry.taskId) ? { ...entry, deletedTaskName: getTask(project, entry.taskId).name } : entry;
  return {
    baselines: mapBaselineEntries(project, (entries) => entries.map(addDeletedName)),
    log: project.log.map((entry) =>
      entry.taskId !== null && deletedIds.has(entry.taskId)
        ? { ...entry, taskName: getTask(project, entry.taskId).name }
        : entry,
    ),
  };
}

/** Deletes the tasks with their descendants, links and assignments. Baseline and log entries stay, under its name. */
export function deleteTasks(project: Project, taskIds: readonly string[]): Project {
  const deletedIds = getSubtreeTaskIds(project, taskIds);
  if (deletedIds.size === 0) return project;
  return {
    ...project,
    tasks: convertEmptySummaries(project.tasks.filter(({ id }) => !deletedIds.has(id))),
    dependencies: project.dependencies.filter(
      ({ predecessorId, successorId }) => !deletedIds.has(predecessorId) && !deletedIds.has(successorId),
    ),
    assignments: project.assignments.filter(({ taskId }) => !deletedIds.has(taskId)),
    ...markDeletedTasks(project, deletedIds),
  };
}
