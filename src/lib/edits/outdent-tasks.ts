import { getOutline, NO_PARENT } from '../model/outline';
import type { IdGenerator, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { addMissingLinks, type DependencyFields } from './dependencies';
import { EditError } from './edit-error';
import { getSelectionRootIndexes } from './selection';
import { convertEmptySummaries } from './summary-conversion';

function getNestedRootIndexes(project: Project, taskIds: readonly string[]): number[] {
  return getSelectionRootIndexes(project, taskIds).filter((index) => project.tasks[index].parentId !== null);
}

export function canOutdentTasks(project: Project, taskIds: readonly string[]): boolean {
  return getNestedRootIndexes(project, taskIds).length > 0;
}

/** Returns whether a link makes `node` start no earlier than one of its siblings, and so no earlier than its parent. */
function isAfterSibling({ tasks }: Project, node: ScheduledTask): boolean {
  return node.incomingLinks.some(
    ({ predecessorIndex, isToFinish, lagMinutes }) =>
      tasks[predecessorIndex].parentId === node.task.parentId && !isToFinish && lagMinutes >= 0,
  );
}

/** Returns the links that keep `node` after what it followed through its parent. */
function listInheritedLinks(project: Project, node: ScheduledTask): DependencyFields[] {
  if (isAfterSibling(project, node)) return [];
  return node.parent!.incomingLinks.map(({ dependency }) => ({ ...dependency, successorId: node.task.id }));
}

/** Returns the task of `node` at its parent's level, with the parent's earliest start when it has no date of its own. */
function promoteTask(project: Project, node: ScheduledTask): Task {
  const parent = node.parent!.task;
  const task = { ...node.task, parentId: parent.parentId };
  const earliestStart = parent.pinnedDates?.start ?? (parent.constraintType === 'SNET' ? parent.constraintDate : null);
  const isUndated = task.constraintType === 'ASAP' && task.pinnedDates === null && task.actualStart === null;
  if (earliestStart === null || !isUndated || isAfterSibling(project, node)) return task;
  return { ...task, constraintType: 'SNET', constraintDate: earliestStart };
}

/**
 * Moves each selected task, with its descendants, out of its summary to just after it. The tasks below it stay in
 * that summary, so an outdent loses nothing and cannot close a loop. It keeps what it followed through the summary.
 */
export function outdentTasks(project: Project, taskIds: readonly string[], createId: IdGenerator): Project {
  const rootIndexes = getNestedRootIndexes(project, taskIds);
  if (rootIndexes.length === 0) throw new EditError('A top-level task cannot be outdented');

  const { parentIndexes, subtreeEndIndexes } = getOutline(project.tasks);
  const nodes = getSchedule(project).tasks;
  const movedIndexes = new Set<number>();
  const movedTasksByParentIndex = new Map<number, Task[]>();
  for (const rootIndex of rootIndexes) {
    const parentIndex = parentIndexes[rootIndex];
    const movedTasks = movedTasksByParentIndex.get(parentIndex) ?? [];
    movedTasksByParentIndex.set(parentIndex, movedTasks);
    for (let index = rootIndex; index < subtreeEndIndexes[rootIndex]; index++) {
      movedTasks.push(index === rootIndex ? promoteTask(project, nodes[index]) : project.tasks[index]);
      movedIndexes.add(index);
    }
  }

  const tasks: Task[] = [];
  project.tasks.forEach((task, index) => {
    if (!movedIndexes.has(index)) tasks.push(task);
    let ancestorIndex = parentIndexes[index];
    while (ancestorIndex !== NO_PARENT && subtreeEndIndexes[ancestorIndex] === index + 1) {
      movedTasksByParentIndex.get(ancestorIndex)?.forEach((movedTask) => tasks.push(movedTask));
      ancestorIndex = parentIndexes[ancestorIndex];
    }
  });
  const inheritedLinks = rootIndexes.flatMap((index) => listInheritedLinks(project, nodes[index]));
  return addMissingLinks({ ...project, tasks: convertEmptySummaries(tasks) }, inheritedLinks, createId);
}
