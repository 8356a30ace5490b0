import { getOutline, getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';

/** Returns the indexes of `taskIds` in outline order, without those that lie under another selected task. */
export function getSelectionRootIndexes(project: Project, taskIds: readonly string[]): number[] {
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const sortedIndexes = taskIds.map((taskId) => getTaskIndex(project, taskId)).sort((first, second) => first - second);
  const rootIndexes: number[] = [];
  let coveredEndIndex = 0;
  for (const index of sortedIndexes) {
    if (index < coveredEndIndex) continue;
    rootIndexes.push(index);
    coveredEndIndex = subtreeEndIndexes[index];
  }
  return rootIndexes;
}

/** Returns `taskIds` together with the IDs of all their descendants. */
export function getSubtreeTaskIds(project: Project, taskIds: readonly string[]): Set<string> {
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const subtreeIds = new Set<string>();
  for (const rootIndex of getSelectionRootIndexes(project, taskIds)) {
    for (let index = rootIndex; index < subtreeEndIndexes[rootIndex]; index++) subtreeIds.add(project.tasks[index].id);
  }
  return subtreeIds;
}

export function isAncestor(ancestor: ScheduledTask, node: ScheduledTask): boolean {
  let parent = node.parent;
  while (parent !== null && parent !== ancestor) parent = parent.parent;
  return parent !== null;
}
