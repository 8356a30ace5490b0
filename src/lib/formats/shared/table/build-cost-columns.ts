import { getCosts, sumEnteredCosts } from '../../../analysis/cost';
import { getResource, getTaskAssignments } from '../../../model/assignment-index';
import { toMajorUnits } from '../../../model/money';
import { sumSubtrees } from '../../../model/outline';
import { getActiveBaseline } from '../../../model/records';
import type { Assignment, Project, Resource } from '../../../model/types';
import type { ScheduledTask } from '../../../schedule/types';
import { formatFileDecimal } from '../file-values';
import {
  DATE_WIDTH,
  formatPercent,
  roundCellNumber,
  toDateCell,
  toMoneyCell,
  type OutputCell,
  type OutputColumn,
} from './output-table';
import { formatMaterialAmount, formatResourceList } from './resource-list';

type TaskColumn = OutputColumn<ScheduledTask>;

function formatAmount({ type, materialLabel }: Resource, assignment: Assignment, currency: string): string | undefined {
  if (type === 'material') return formatMaterialAmount(roundCellNumber(assignment.quantity), materialLabel);
  if (type === 'cost') return `${currency} ${toMajorUnits(assignment.costAmount, currency)}`;
  return assignment.units === 1 ? undefined : formatPercent(assignment.units);
}

function formatRate({ type, stdRate, rateUnit }: Resource, currency: string): string | undefined {
  const isDaily = type === 'work' && rateUnit === 'day';
  return stdRate > 0 || isDaily ? `${toMajorUnits(stdRate, currency)}${isDaily ? '/d' : ''}` : undefined;
}

function formatCostPerUse({ costPerUse }: Resource, currency: string): string | undefined {
  return costPerUse > 0 ? String(toMajorUnits(costPerUse, currency)) : undefined;
}

function formatMaxUnits({ type, maxUnits }: Resource): string | undefined {
  return type === 'work' && maxUnits !== 1 ? formatPercent(maxUnits) : undefined;
}

/** `isOnlyTable` adds the details of resources and assignments, which a workbook has in sheets of their own. */
export function listResourceColumns(project: Project, isOnlyTable: boolean): TaskColumn[] {
  const { currency } = project;

  function formatAssignments(
    { task }: ScheduledTask,
    getAmount: (resource: Resource, assignment: Assignment) => string | undefined,
    isAmountRequired: boolean,
  ): OutputCell {
    const items = getTaskAssignments(project, task.id).map((assignment) => {
      const resource = getResource(project, assignment.resourceId);
      return { name: resource.name, amount: getAmount(resource, assignment) };
    });
    return formatResourceList(isAmountRequired ? items.filter(({ amount }) => amount !== undefined) : items) || null;
  }

  const nameColumn: TaskColumn = {
    header: 'Resource Names',
    width: 36,
    getCell: (node) =>
      formatAssignments(node, (resource, assignment) => formatAmount(resource, assignment, currency), false),
  };
  if (!isOnlyTable) return [nameColumn];
  return [
    nameColumn,
    {
      header: `Resource Rates (${currency})`,
      width: 28,
      getCell: (node) => formatAssignments(node, (resource) => formatRate(resource, currency), true),
    },
    {
      header: `Resource Cost Per Use (${currency})`,
      width: 28,
      getCell: (node) => formatAssignments(node, (resource) => formatCostPerUse(resource, currency), true),
    },
    { header: 'Resource Availability', width: 28, getCell: (node) => formatAssignments(node, formatMaxUnits, true) },
    {
      header: 'Resource Work (hours)',
      width: 28,
      getCell: (node) =>
        formatAssignments(
          node,
          (_, { workHours }) => (workHours === null ? undefined : formatFileDecimal(workHours)),
          true,
        ),
    },
  ];
}

export function listCostColumns(project: Project): TaskColumn[] {
  const { currency } = project;
  const { taskCosts } = getCosts(project);

  return [
    {
      header: `Cost (${currency})`,
      width: 14,
      getCell: ({ index }) => toMoneyCell(taskCosts[index] || null, currency),
    },
    {
      header: `Actual Cost (${currency})`,
      width: 14,
      getCell: ({ task }) => toMoneyCell(sumEnteredCosts(project, task), currency),
    },
    {
      header: `Task Price (${currency})`,
      width: 14,
      // Its header signals to an import that the Cost column is calculated.
      isOptional: taskCosts.every((cost) => cost === 0),
      getCell: ({ task }) => toMoneyCell(task.fixedCost || null, currency),
    },
    {
      header: `Actual Task Price (${currency})`,
      width: 14,
      getCell: ({ task }) => toMoneyCell(task.actualFixedCost, currency),
    },
  ];
}

export function listBaselineColumns(project: Project): TaskColumn[] {
  const { tasks, currency } = project;
  const baseline = getActiveBaseline(project);
  if (baseline === null) return [];
  const entriesByTaskId = new Map(baseline.tasks.map((entry) => [entry.taskId, entry]));
  const findEntry = ({ task }: ScheduledTask) => entriesByTaskId.get(task.id);

  const totalCosts = sumSubtrees(
    tasks,
    tasks.map(({ id }) => entriesByTaskId.get(id)?.cost ?? 0),
  );
  return [
    { header: 'Baseline Start', width: DATE_WIDTH, getCell: (node) => toDateCell(findEntry(node)?.start) },
    { header: 'Baseline Finish', width: DATE_WIDTH, getCell: (node) => toDateCell(findEntry(node)?.finish) },
    { header: 'Baseline Duration (days)', width: 16, getCell: (node) => findEntry(node)?.durationDays ?? null },
    {
      header: `Baseline Cost (${currency})`,
      width: 14,
      getCell: (node) => (findEntry(node) ? toMoneyCell(totalCosts[node.index], currency) : null),
    },
  ];
}
