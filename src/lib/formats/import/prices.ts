import { getCosts, sumEnteredCosts } from '../../analysis/cost';
import { getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import { getOutline, NO_PARENT } from '../../model/outline';
import type { Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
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

/** Returns, by task index, the minor units by which each of `totals` exceeds what `ownCosts` add up to. */
function listUnexplainedCosts(
  project: Project,
  totals: (number | undefined)[],
  ownCosts: number[],
  repairs: ValueRepairs,
): number[] {
  const { tasks, currency } = project;
  const calculatedAmounts = ownCosts.map((cost) => toMajorUnits(cost, currency));
  return subtractDescendantTotals(tasks, totals, calculatedAmounts).map((amount, index) => {
    if (amount === undefined) return 0;
    const difference = repairs.repairSignedMoney(amount, tasks[index].name) - ownCosts[index];
    // The cost of each assignment is rounded on its own.
    return Math.abs(difference) <= getTaskAssignments(project, tasks[index].id).length / 2 ? 0 : difference;
  });
}

/** Adds to each task's price and actual price the parts of the file's totals that the project does not explain. */
export function priceUnexplainedCosts(project: Project, draftTasks: DraftTask[], repairs: ValueRepairs): Project {
  if (draftTasks.every(({ totalCost, totalActualCost }) => (totalCost ?? totalActualCost) === undefined))
    return project;
  const { activeFlags } = getGraph(project);
  // An inactive task counts for no cost, so nothing can be compared with its total.
  const totals = draftTasks.map(({ totalCost }, index) => (activeFlags[index] ? totalCost : undefined));
  const costs = listUnexplainedCosts(project, totals, getCosts(project).ownCosts, repairs);
  // A program that calculates no actual costs writes 0.
  const actualTotals = draftTasks.map(({ totalActualCost }) => totalActualCost || undefined);
  const ownActualCosts = project.tasks.map((task) => sumEnteredCosts(project, task) ?? 0);
  const actualCosts = listUnexplainedCosts(project, actualTotals, ownActualCosts, repairs);

  const tasks = project.tasks.map((task, index) => {
    if (costs[index] === 0 && actualCosts[index] === 0) return task;
    const actualFixedCost =
      actualCosts[index] === 0
        ? task.actualFixedCost
        : repairs.repairPrice((task.actualFixedCost ?? 0) + actualCosts[index], task.name);
    return { ...task, fixedCost: repairs.repairPrice(task.fixedCost + costs[index], task.name), actualFixedCost };
  });
  return { ...project, tasks };
}

/** Adds `amount`, a cost of the whole project, to the price of the top-level task that accrues it over the longest time. */
export function priceProjectCost(project: Project, amount: number | undefined, repairs: ValueRepairs): Project {
  if (!amount) return project;
  const longestNode = getSchedule(project)
    .tasks.filter(({ parent, isActive }) => parent === null && isActive)
    .sort((first, second) => second.finishDay - second.startDay - (first.finishDay - first.startDay))
    .at(0);
  if (longestNode === undefined) return project;
  const { name, fixedCost } = longestNode.task;
  repairs.warnings.add('project-fixed-cost', name);
  const price = repairs.repairPrice(fixedCost + repairs.repairSignedMoney(amount, name), name);
  const tasks = project.tasks.map((task, index) =>
    index === longestNode.index ? { ...task, fixedCost: price } : task,
  );
  return { ...project, tasks };
}
