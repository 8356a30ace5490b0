import { getTaskAssignments } from '../model/assignment-index';
import { createResource } from '../model/records';
import type { IdGenerator, IsoDate, Project, Task } from '../model/types';
import { assignToTasks } from './assignments';
import { resizePinnedDates } from './pinned-dates';
import { addProgressChange, getProgressContext, resolveProgressDraft } from './progress';
import { saveResource } from './resources';
import { getSubtreeTaskIds } from './selection';

// In each of these edits, a selected summary selects its leaf descendants.

function listSelectedLeaves(project: Project, taskIds: readonly string[]): Task[] {
  const subtreeIds = getSubtreeTaskIds(project, taskIds);
  return project.tasks.filter(({ id, type }) => type !== 'summary' && subtreeIds.has(id));
}

/** Returns `project` itself when `editedTasks` is empty. */
function replaceTasks(project: Project, editedTasks: readonly Task[]): Project {
  if (editedTasks.length === 0) return project;
  const editedTaskById = new Map(editedTasks.map((task) => [task.id, task]));
  return { ...project, tasks: project.tasks.map((task) => editedTaskById.get(task.id) ?? task) };
}

/**
 * Assigns the resource named `resourceName` to the selected tasks that lack it, and creates it when no resource has
 * that name. Under a summary, milestones are left out.
 */
export function assignNamedResource(
  project: Project,
  taskIds: readonly string[],
  resourceName: string,
  createId: IdGenerator,
): Project {
  const savedResource =
    project.resources.find(({ name }) => name === resourceName) ??
    project.resources.find(({ name }) => name.toLowerCase() === resourceName.toLowerCase());
  const resource = savedResource ?? createResource({ id: createId(), name: resourceName });
  const selectedIds = new Set(taskIds);
  const unassignedIds = listSelectedLeaves(project, taskIds)
    .filter(({ id, type }) => type === 'task' || selectedIds.has(id))
    .filter(({ id }) => getTaskAssignments(project, id).every(({ resourceId }) => resourceId !== resource.id))
    .map(({ id }) => id);
  if (unassignedIds.length === 0) return project;
  return assignToTasks(savedResource ? project : saveResource(project, resource), resource, unassignedIds, createId);
}

/** Sets `calendarId` on the selected leaves, except those with an elapsed duration. */
export function setTasksCalendar(project: Project, taskIds: readonly string[], selectedCalendarId: string): Project {
  const calendarId = selectedCalendarId === project.calendarId ? null : selectedCalendarId;
  const editedTasks = listSelectedLeaves(project, taskIds)
    .filter((task) => !task.isElapsed && task.calendarId !== calendarId)
    .map((savedTask) => {
      const task = { ...savedTask, calendarId };
      return { ...task, pinnedDates: task.pinnedDates && resizePinnedDates(project, task, task.pinnedDates.start) };
    });
  return replaceTasks(project, editedTasks);
}

/** Finishes the selected active tasks on their planned dates, capped at the reference date. */
export function finishTasks(project: Project, taskIds: readonly string[], today: IsoDate): Project {
  const finishedTasks = listSelectedLeaves(project, taskIds).flatMap((task) => {
    const context = getProgressContext(project, task.id, today);
    if (task.actualFinish !== null || !context.node.isActive) return [];
    return { ...task, ...resolveProgressDraft(addProgressChange({}, { kind: 'done-as-planned' }, context), context) };
  });
  return replaceTasks(project, finishedTasks);
}
