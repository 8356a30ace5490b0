import { addToGroup } from '../collections';
import { memoizeByReference } from '../memoize';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';

const groupIndexesByName = memoizeByReference((tasks: readonly Task[]) => {
  const groups = new Map<string, number[]>();
  tasks.forEach(({ name }, index) => addToGroup(groups, name.toLowerCase(), index));
  return groups;
});

/**
 * Returns the name of the task at `taskIndex`, after the summaries that distinguish it from tasks of the same name:
 * "Block B › Pour slab". It is for lists that show tasks without their outline.
 */
export function getDistinctName({ tasks }: Project, taskIndex: number): string {
  const { parentIndexes } = getOutline(tasks);
  const names = [tasks[taskIndex].name];
  // The ancestors, at the present distance, of the tasks whose paths have matched so far.
  let matchingIndexes = groupIndexesByName(tasks).get(names[0].toLowerCase())!;
  let ancestorIndex = parentIndexes[taskIndex];
  while (ancestorIndex !== NO_PARENT && matchingIndexes.length > 1) {
    const { name } = tasks[ancestorIndex];
    const matchingParents = matchingIndexes
      .map((index) => parentIndexes[index])
      .filter((index) => index !== NO_PARENT && tasks[index].name === name);
    if (matchingParents.length < matchingIndexes.length) names.unshift(name);
    matchingIndexes = matchingParents;
    ancestorIndex = parentIndexes[ancestorIndex];
  }
  return names.join(' › ');
}
