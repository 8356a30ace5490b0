import { getAssignmentCost } from '../../analysis/cost';
import { memoizeByReference } from '../../memoize';
import { getTaskAssignments } from '../../model/assignment-index';
import { sumSubtrees } from '../../model/outline';
import type { Project, Task } from '../../model/types';

// In a format that has no inactive tasks, every task costs what it would if it were active.

/** Returns the price of `task` and the cost of its assignments. */
export function getOwnFileCost(project: Project, { id, fixedCost }: Task): number {
  return getTaskAssignments(project, id).reduce((cost, item) => cost + getAssignmentCost(project, item), fixedCost);
}

/** Returns the cost of each task with its descendants, by task index. */
export const getFileCosts = memoizeByReference((project: Project): number[] => {
  const ownCosts = project.tasks.map((task) => getOwnFileCost(project, task));
  return sumSubtrees(project.tasks, ownCosts);
});
