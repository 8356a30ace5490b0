import { getAncestorIndexes, getOutline, getTask, getTaskIndex } from '../model/outline';
import { isLinkFromFinish } from '../model/records';
import type { Dependency, IdGenerator, Project } from '../model/types';
import { getLinkKey } from './dependencies';
import { EditError } from './edit-error';
import { refuseNewLoop } from './loop-guard';
import { outdentTasks } from './outdent-tasks';
import { getSelectionRootIndexes, getSubtreeTaskIds } from './selection';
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

/** Outdents those of `taskIds` that lie deeper under `parentId` until they are its children. */
function outdentToParent(
  project: Project,
  taskIds: readonly string[],
  parentId: string | null,
  createId: IdGenerator,
): Project {
  const descendantIds = parentId === null ? null : getSubtreeTaskIds(project, [parentId]);
  let editedProject = project;
  let nestedIds = getSelectionRootIndexes(project, taskIds)
    .map((index) => project.tasks[index])
    .filter((task) => task.parentId !== parentId && (descendantIds?.has(task.id) ?? true))
    .map(({ id }) => id);
  while (nestedIds.length > 0) {
    editedProject = outdentTasks(editedProject, nestedIds, createId);
    nestedIds = nestedIds.filter((taskId) => getTask(editedProject, taskId).parentId !== parentId);
  }
  return editedProject;
}

/**
 * A summary cannot be linked to its own tasks. A link from the finish of a joined summary therefore moves to the
 * sibling that `position` follows; any other link with a joined summary is removed.
 */
function detachEnclosingLinks(
  project: Project,
  movedIds: ReadonlySet<string>,
  position: OutlinePosition,
): Dependency[] {
  const enclosingIds = getEnclosingIds(project, position);
  const { afterTaskId } = position;
  const linkKeys = new Set(project.dependencies.map(getLinkKey));
  return project.dependencies.flatMap((link) => {
    if (movedIds.has(link.predecessorId) && enclosingIds.has(link.successorId)) return [];
    if (!movedIds.has(link.successorId) || !enclosingIds.has(link.predecessorId)) return [link];
    if (afterTaskId === null || movedIds.has(afterTaskId) || !isLinkFromFinish(link.type)) return [];
    const movedLink = { ...link, predecessorId: afterTaskId };
    if (linkKeys.has(getLinkKey(movedLink))) return [];
    linkKeys.add(getLinkKey(movedLink));
    return [movedLink];
  });
}

function insertTasks(project: Project, taskIds: readonly string[], position: OutlinePosition): Project {
  const { parentId } = position;
  const movedIds = getSubtreeTaskIds(project, taskIds);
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

  const dependencies = detachEnclosingLinks(project, movedIds, position);
  return refuseNewLoop(project, { ...project, tasks: convertEmptySummaries(tasks), dependencies });
}

/**
 * Moves the selected tasks with their descendants to `position`. A task that only leaves summaries stays in their
 * chain, as with an outdent; one that joins another summary follows that summary's links instead.
 */
export function moveTasks(
  project: Project,
  taskIds: readonly string[],
  position: OutlinePosition,
  createId: IdGenerator,
): Project {
  const { parentId } = position;
  if (parentId !== null && getSubtreeTaskIds(project, taskIds).has(parentId)) {
    throw new EditError('A phase cannot be moved into itself');
  }
  return insertTasks(outdentToParent(project, taskIds, parentId, createId), taskIds, position);
}
