import { getOutline, getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { EditError } from './edit-error';

export type ReorderDirection = 'up' | 'down';

function findSiblingIndex({ tasks }: Project, taskIndex: number, direction: ReorderDirection): number | undefined {
  const { parentIndexes, subtreeEndIndexes } = getOutline(tasks);
  const parentIndex = parentIndexes[taskIndex];
  if (direction === 'down') {
    const nextIndex = subtreeEndIndexes[taskIndex];
    return parentIndexes[nextIndex] === parentIndex ? nextIndex : undefined;
  }
  let index = taskIndex - 1;
  if (index === parentIndex) return undefined;
  while (parentIndexes[index] !== parentIndex) index = parentIndexes[index];
  return index;
}

export function canReorderTask(project: Project, taskId: string, direction: ReorderDirection): boolean {
  return findSiblingIndex(project, getTaskIndex(project, taskId), direction) !== undefined;
}

/** Swaps a task with its neighbouring sibling, descendants included. Parents stay, so it cannot close a loop. */
export function reorderTask(project: Project, taskId: string, direction: ReorderDirection): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const siblingIndex = findSiblingIndex(project, taskIndex, direction);
  if (siblingIndex === undefined) {
    throw new EditError(`This task is already the ${direction === 'up' ? 'first' : 'last'} at its level`);
  }
  const { tasks } = project;
  const upperIndex = Math.min(taskIndex, siblingIndex);
  const lowerIndex = Math.max(taskIndex, siblingIndex);
  const endIndex = getOutline(tasks).subtreeEndIndexes[lowerIndex];
  return {
    ...project,
    tasks: tasks
      .slice(0, upperIndex)
      .concat(tasks.slice(lowerIndex, endIndex), tasks.slice(upperIndex, lowerIndex), tasks.slice(endIndex)),
  };
}
