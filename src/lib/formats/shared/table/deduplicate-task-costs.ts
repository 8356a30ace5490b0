import type { ProjectDraft } from '../draft';
import { roundCellNumber } from './output-table';

export function isSummaryAt(tasks: ProjectDraft['tasks'], index: number): boolean {
  return tasks[index + 1]?.outlineLevel > tasks[index].outlineLevel;
}

/**
 * A table's cost columns hold totals. This keeps them as fixed costs only where they are not already explained by a
 * task's resources or a summary's tasks, so that no cost counts twice. It changes `draft` in place.
 */
export function deduplicateTaskCosts({ tasks, resources, assignments }: ProjectDraft): void {
  const pricedKeys = new Set(
    resources.filter(({ stdRate, costPerUse }) => stdRate || costPerUse).map(({ key }) => key),
  );
  const pricedTaskKeys = new Set<string>();
  const amountsByTaskKey = new Map<string, number>();
  const taskKeysWithActuals = new Set<string>();
  const firstAssignments = new Map<string, ProjectDraft['assignments'][number]>();
  for (const assignment of assignments) {
    const { taskKey, resourceKey, costAmount, actualCost } = assignment;
    if (pricedKeys.has(resourceKey)) pricedTaskKeys.add(taskKey);
    if (costAmount) amountsByTaskKey.set(taskKey, (amountsByTaskKey.get(taskKey) ?? 0) + costAmount);
    if (actualCost !== undefined) taskKeysWithActuals.add(taskKey);
    if (!firstAssignments.has(taskKey)) firstAssignments.set(taskKey, assignment);
  }

  const hasLeafCosts = tasks.some((task, index) => task.fixedCost && !isSummaryAt(tasks, index));
  tasks.forEach((task, index) => {
    const isSummary = isSummaryAt(tasks, index);
    if (isSummary ? hasLeafCosts : pricedTaskKeys.has(task.key)) task.fixedCost = undefined;
    const amount = amountsByTaskKey.get(task.key);
    if (task.fixedCost && amount) task.fixedCost = Math.max(0, roundCellNumber(task.fixedCost - amount));
    const firstAssignment = firstAssignments.get(task.key);
    if (firstAssignment && !taskKeysWithActuals.has(task.key)) firstAssignment.actualCost = task.actualFixedCost;
    if (firstAssignment || isSummary) task.actualFixedCost = undefined;
  });
}
