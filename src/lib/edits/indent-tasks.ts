import { listLosses, type EditLosses, type Loss } from '../analysis/impact/losses';
import { getOutline, getTaskIndex } from '../model/outline';
import { isLinkFromFinish } from '../model/records';
import type { Dependency, Project, Task } from '../model/types';
import { removeAssignments } from './assignments';
import { mapBaselineEntries } from './baseline';
import { getLinkKey } from './dependencies';
import { EditError } from './edit-error';
import { refuseNewLoop } from './loop-guard';
import { getSelectionRootIndexes, getSubtreeTaskIds } from './selection';
import { convertToSummary, hasDefaultDuration, isLinkIntoFinishOf } from './summary-conversion';

/** Maps each selected task to its nearest earlier sibling that is not selected. Returns null if one has none. */
export function findNewParents(project: Project, taskIds: readonly string[]): Map<string, Task> | null {
  const rootIndexes = new Set(getSelectionRootIndexes(project, taskIds));
  const { parentIndexes } = getOutline(project.tasks);
  const latestChildByParentIndex = new Map<number, Task>();
  const newParents = new Map<string, Task>();
  for (let index = 0; newParents.size < rootIndexes.size; index++) {
    if (rootIndexes.has(index)) {
      const sibling = latestChildByParentIndex.get(parentIndexes[index]);
      if (sibling === undefined) return null;
      newParents.set(project.tasks[index].id, sibling);
    } else {
      latestChildByParentIndex.set(parentIndexes[index], project.tasks[index]);
    }
  }
  return newParents;
}

export function canIndentTasks(project: Project, taskIds: readonly string[]): boolean {
  return taskIds.length > 0 && findNewParents(project, taskIds) !== null;
}

/** Returns `project` with the tasks `summaryIds` as summaries, and without what a summary cannot hold. */
function convertToSummaries(project: Project, summaryIds: ReadonlySet<string>): Project {
  if (summaryIds.size === 0) return project;
  const { tasks, assignments } = removeAssignments(project, ({ taskId }) => summaryIds.has(taskId));
  return {
    ...project,
    tasks: tasks.map((task) => (summaryIds.has(task.id) ? convertToSummary(task) : task)),
    dependencies: project.dependencies.filter((link) => !isLinkIntoFinishOf(link, summaryIds)),
    assignments,
    baselines: mapBaselineEntries(project, (entries) => entries.filter(({ taskId }) => !summaryIds.has(taskId))),
  };
}

/** Returns whether `loss` is of a value that the user entered, and not of the duration that a task gets by default. */
export function isEnteredLoss({ kind, task }: Loss): boolean {
  return kind !== 'duration' || !hasDefaultDuration(task);
}

/** Returns the entered values that the leaf `taskId` loses by becoming a summary. `after` has no child for it yet. */
export function getConversionLosses(project: Project, taskId: string): EditLosses {
  const after = convertToSummaries(project, new Set([taskId]));
  return { before: project, after, losses: listLosses(project, after).filter(isEnteredLoss) };
}

/** Returns the child that replaces `summary` in `link`: its last for a link from the finish, otherwise its first. */
function findLinkedChild(project: Project, summary: Task, link: Dependency): Task | undefined {
  const index = getTaskIndex(project, summary.id);
  const descendants = project.tasks.slice(index + 1, getOutline(project.tasks).subtreeEndIndexes[index]);
  return isLinkFromFinish(link.type) ? descendants.findLast(({ parentId }) => parentId === summary.id) : descendants[0];
}

/**
 * A summary cannot be linked to its own tasks. A link from a new parent therefore moves to one of the children that the
 * parent had; with no such child, and in the other direction, the link is removed.
 */
function detachParentLinks(project: Project, newParents: ReadonlyMap<string, Task>): Dependency[] {
  const newAncestors = new Map<string, Task>();
  for (const [rootId, parent] of newParents) {
    for (const taskId of getSubtreeTaskIds(project, [rootId])) newAncestors.set(taskId, parent);
  }
  const linkKeys = new Set(project.dependencies.map(getLinkKey));
  return project.dependencies.flatMap((link) => {
    if (newAncestors.get(link.predecessorId)?.id === link.successorId) return [];
    const parent = newAncestors.get(link.successorId);
    if (parent?.id !== link.predecessorId) return [link];
    const child = findLinkedChild(project, parent, link);
    if (child === undefined) return [];
    const movedLink = { ...link, predecessorId: child.id };
    return linkKeys.has(getLinkKey(movedLink)) ? [] : [movedLink];
  });
}

/** Makes each selected task the last child of the sibling above it. */
export function indentTasks(project: Project, taskIds: readonly string[]): Project {
  const newParents = findNewParents(project, taskIds);
  if (newParents === null) throw new EditError('There is no task above to indent under');
  if (newParents.size === 0) return project;

  const summaryIds = new Set([...newParents.values()].filter(({ type }) => type !== 'summary').map(({ id }) => id));
  const dependencies = detachParentLinks(project, newParents);
  const editedProject = convertToSummaries({ ...project, dependencies }, summaryIds);
  const tasks = editedProject.tasks.map((task) => {
    const parent = newParents.get(task.id);
    return parent === undefined ? task : { ...task, parentId: parent.id };
  });
  return refuseNewLoop(project, { ...editedProject, tasks });
}
