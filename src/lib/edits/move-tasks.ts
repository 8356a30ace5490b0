import { getAncestorIndexes, getOutline, getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { EditError } from './edit-error';
import { refuseNewLoop } from './loop-guard';
import { getSubtreeTaskIds } from './selection';
import { convertEmptySummaries } from './summary-conversion';

/** A position among the children of a summary, or at the top level. */
export interface OutlinePosition {
  /** A summary's ID; null is the top level. */
  parentId: string | null;
  /** The sibling to follow; null is the first position. */
  afterTaskId: string | null;
}

function getInsertIndex(project: Project, { parentId, afterTaskId }: OutlinePosition): number {
  if (afterTaskId !== null) return getOutline(project.tasks).subtreeEndIndexes[getTaskIndex(project, afterTaskId)];
  return parentId === null ? 0 : getTaskIndex(project, parentId) + 1;
}

/** Returns the IDs of the summaries that contain `position`. */
function getEnclosingIds(project: Project, { parentId }: OutlinePosition): Set<string> {
  if (parentId === null) return new Set();
  const ancestorIndexes = getAncestorIndexes(getOutline(project.tasks), getTaskIndex(project, parentId));
  return new Set([parentId, ...ancestorIndexes.map((index) => project.tasks[index].id)]);
}

/**
 * Moves the selected tasks with their descendants to `position`. Their links stay, except those to a summary that
 * they join, since a summary cannot be linked to its own tasks.
 */
export function moveTasks(project: Project, taskIds: readonly string[], position: OutlinePosition): Project {
  const { parentId } = position;
  const movedIds = getSubtreeTaskIds(project, taskIds);
  if (parentId !== null && movedIds.has(parentId)) throw new EditError('A phase cannot be moved into itself');

  const insertIndex = getInsertIndex(project, position);
  const listOtherTasks = (startIndex: number, endIndex?: number): Project['tasks'] =>
    project.tasks.slice(startIndex, endIndex).filter(({ id }) => !movedIds.has(id));
  const movedTasks = project.tasks
    .filter(({ id }) => movedIds.has(id))
    .map((task) => {
      const isRoot = task.parentId === null || !movedIds.has(task.parentId);
      return isRoot && task.parentId !== parentId ? { ...task, parentId } : task;
    });
  const tasks = listOtherTasks(0, insertIndex).concat(movedTasks, listOtherTasks(insertIndex));
  if (tasks.every((task, index) => task === project.tasks[index])) return project;

  const enclosingIds = getEnclosingIds(project, position);
  const dependencies = project.dependencies.filter(
    ({ predecessorId, successorId }) =>
      !(movedIds.has(predecessorId) && enclosingIds.has(successorId)) &&
      !(movedIds.has(successorId) && enclosingIds.has(predecessorId)),
  );
  return refuseNewLoop(project, { ...project, tasks: convertEmptySummaries(tasks), dependencies });
}
