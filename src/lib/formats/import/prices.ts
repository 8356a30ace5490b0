import { getCosts } from '../../analysis/cost';
import { getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import { getOutline, NO_PARENT } from '../../model/outline';
import type { Project, Task } from '../../model/types';
import { getGraph } from '../../schedule/graph';
import type { DraftTask } from '../shared/draft';
import type { ValueRepairs } from './value-repairs';

/**
 * Turns `totals`, in which a summary includes its descendants, into each task's own amount. Where a total is undefined
 * the result is too, and the task counts with its entry of `defaultAmounts`. All lists are by task index.
 */
export function subtractDescendantTotals(
  tasks: Task[],
  totals: (number | undefined)[],
  defaultAmounts: number[] = [],
): (number | undefined)[] {
  const { parentIndexes } = getOutline(tasks);
  const descendantTotals = tasks.map(() => 0);
  const ownAmounts = [...totals];
  for (let index = tasks.length - 1; index >= 0; index--) {
    const total = totals[index];
    if (total !== undefined) ownAmounts[index] = total - descendantTotals[index];
    if (parentIndexes[index] === NO_PARENT || !tasks[index].isActive) continue;
    descendantTotals[parentIndexes[index]] += total ?? descendantTotals[index] + (defaultAmounts[index] ?? 0);
  }
  return ownAmounts;
}

/** Changes the price of each task with a `totalCost` by the part of that total that the project does not explain. */
export function priceUnexplainedCosts(project: Project, draftTasks: DraftTask[], repairs: ValueRepairs): Project {
  const totals = draftTasks.map(({ totalCost }) => totalCost);
  if (totals.every((total) => total === undefined)) return project;
  const { ownCosts } = getCosts(project);
  const { activeFlags } = getGraph(project);
  const calculatedAmounts = ownCosts.map((cost) => toMajorUnits(cost, project.currency));
  const ownAmounts = subtractDescendantTotals(project.tasks, totals, calculatedAmounts);

  const tasks = project.tasks.map((task, index) => {
    // An inactive task counts for no cost, so nothing can be compared with its total.
    if (ownAmounts[index] === undefined || !activeFlags[index]) return task;
    const difference = repairs.repairSignedMoney(ownAmounts[index], task.name) - ownCosts[index];
    // The cost of each assignment is rounded on its own.
    const roundingLimit = getTaskAssignments(project, task.id).length / 2;
    return Math.abs(difference) <= roundingLimit ? task : { ...task, fixedCost: task.fixedCost + difference };
  });
  return { ...project, tasks };
}
