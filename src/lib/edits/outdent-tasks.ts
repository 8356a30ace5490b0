import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';
import { EditError } from './edit-error';
import { getSelectionRootIndexes } from './selection';
import { convertEmptySummaries } from './summary-conversion';

function getNestedRootIndexes(project: Project, taskIds: readonly string[]): number[] {
  return getSelectionRootIndexes(project, taskIds).filter((index) => project.tasks[index].parentId !== null);
}

export function canOutdentTasks(project: Project, taskIds: readonly string[]): boolean {
  return getNestedRootIndexes(project, taskIds).length > 0;
}

/**
 * Moves each selected task, with its descendants, out of its summary to just after it. The tasks below it stay in
 * that summary, so an outdent loses nothing and cannot close a loop.
 */
export function outdentTasks(project: Project, taskIds: readonly string[]): Project {
  const rootIndexes = getNestedRootIndexes(project, taskIds);
  if (rootIndexes.length === 0) throw new EditError('A top-level task cannot be outdented');

  const { parentIndexes, subtreeEndIndexes } = getOutline(project.tasks);
  const movedIndexes = new Set<number>();
  const movedTasksByParentIndex = new Map<number, Task[]>();
  for (const rootIndex of rootIndexes) {
    const parentIndex = parentIndexes[rootIndex];
    const movedTasks = movedTasksByParentIndex.get(parentIndex) ?? [];
    movedTasksByParentIndex.set(parentIndex, movedTasks);
    for (let index = rootIndex; index < subtreeEndIndexes[rootIndex]; index++) {
      const task = project.tasks[index];
      movedTasks.push(index === rootIndex ? { ...task, parentId: project.tasks[parentIndex].parentId } : task);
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
  return { ...project, tasks: convertEmptySummaries(tasks) };
}
