import { getCosts } from '../../../analysis/cost';
import { scaleProgress, type Job } from '../../../jobs/job';
import { getResource, getTaskAssignments } from '../../../model/assignment-index';
import { toMajorUnits } from '../../../model/money';
import { getOutline, getWbsCodes } from '../../../model/outline';
import type { Assignment, Project, Resource, TaskType } from '../../../model/types';
import { getSchedule } from '../../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../../schedule/types';
import { CONSTRAINT_LABELS } from '../../../text/labels';
import { listTaskLinks } from '../file-links';
import { formatPredecessor } from '../terms/format-predecessor';
import {
  buildOutputTable,
  DATE_WIDTH,
  formatPercent,
  roundCellNumber,
  toDateCell,
  toMoneyCell,
  type OutputColumn,
  type OutputTable,
} from './output-table';
import { formatMaterialAmount, formatResourceList } from './resource-list';

type TaskColumn = OutputColumn<ScheduledTask>;

const TYPE_LABELS: Record<TaskType, string> = { task: 'Task', milestone: 'Milestone', summary: 'Summary' };

/** Returns the predecessor list of each task, by task index. */
export function formatPredecessorLists(project: Project): string[] {
  return listTaskLinks(getSchedule(project), 'successor').map((links) => links.map(formatPredecessor).join(';'));
}

function formatAmount({ type, materialLabel }: Resource, assignment: Assignment, currency: string): string | undefined {
  if (type === 'material') return formatMaterialAmount(roundCellNumber(assignment.quantity), materialLabel);
  if (type === 'cost') return `${currency} ${toMajorUnits(assignment.costAmount, currency)}`;
  return assignment.units === 1 ? undefined : formatPercent(assignment.units);
}

function listScheduleColumns(project: Project): TaskColumn[] {
  const { toDays } = getSchedule(project).workingTime;
  const { levels } = getOutline(project.tasks);
  const predecessorLists = formatPredecessorLists(project);
  const wbsCodes = getWbsCodes(project.tasks);
  return [
    { header: 'ID', width: 8, getCell: ({ index }) => index + 1 },
    { header: 'WBS', width: 9, getCell: ({ index }) => wbsCodes[index] },
    { header: 'Name', width: 44, isIndented: true, getCell: ({ task }) => task.name },
    {
      header: 'Duration (days)',
      width: 12,
      getCell: ({ task, isSummary, durationMinutes }) =>
        roundCellNumber(isSummary ? toDays(durationMinutes) : task.durationDays),
    },
    { header: 'Start', width: DATE_WIDTH, getCell: ({ startDay }) => toDateCell(startDay) },
    { header: 'Finish', width: DATE_WIDTH, getCell: ({ finishDay }) => toDateCell(finishDay) },
    { header: 'Predecessors', width: 16, getCell: ({ index }) => predecessorLists[index] || null },
    {
      header: '% Complete',
      width: 14,
      getCell: ({ percentComplete }) => ({ kind: 'percent', value: percentComplete / 100 }),
    },
    { header: 'Type', width: 11, getCell: ({ task }) => TYPE_LABELS[task.type] },
    { header: 'Outline Level', width: 10, getCell: ({ index }) => levels[index] },
    {
      header: 'Total Float (days)',
      width: 12,
      getCell: ({ totalFloatMinutes }) =>
        totalFloatMinutes === null ? null : roundCellNumber(toDays(totalFloatMinutes)),
    },
    { header: 'Critical', width: 10, getCell: ({ isCritical }) => (isCritical ? 'Yes' : 'No') },
  ];
}

const CONSTRAINT_AND_PROGRESS_COLUMNS: TaskColumn[] = [
  {
    header: 'Constraint Type',
    width: 22,
    getCell: ({ task }) => (task.constraintType === 'ASAP' ? null : CONSTRAINT_LABELS[task.constraintType]),
  },
  { header: 'Constraint Date', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.constraintDate) },
  { header: 'Deadline', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.deadline) },
  {
    header: 'Leveling Delay (days)',
    width: 14,
    getCell: ({ task }) => roundCellNumber(task.levelingDelayDays) || null,
  },
  { header: 'Actual Start', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.actualStart) },
  { header: 'Actual Finish', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.actualFinish) },
];

function listResourceColumns(project: Project, hasRatesColumn: boolean): TaskColumn[] {
  const { currency } = project;
  const { taskCosts } = getCosts(project);
  const listAssigned = ({ task }: ScheduledTask) =>
    getTaskAssignments(project, task.id).map((assignment) => ({
      assignment,
      resource: getResource(project, assignment.resourceId),
    }));

  function formatNames(node: ScheduledTask): string {
    const assigned = listAssigned(node);
    return formatResourceList(
      assigned.map(({ resource, assignment }) => ({
        name: resource.name,
        amount: formatAmount(resource, assignment, currency),
      })),
    );
  }
  function formatRates(node: ScheduledTask): string {
    const resources = listAssigned(node)
      .map(({ resource }) => resource)
      .filter(({ stdRate }) => stdRate > 0);
    return formatResourceList(
      resources.map(({ name, stdRate }) => ({ name, amount: String(toMajorUnits(stdRate, currency)) })),
    );
  }
  function sumActualCosts({ task }: ScheduledTask): number | null {
    const costs = getTaskAssignments(project, task.id).flatMap(({ actualCost }) => actualCost ?? []);
    return costs.length === 0 ? null : costs.reduce((sum, cost) => sum + cost);
  }

  return [
    { header: 'Resource Names', width: 36, getCell: (node) => formatNames(node) || null },
    {
      header: `Resource Rates (${currency})`,
      width: 28,
      getCell: (node) => (hasRatesColumn && formatRates(node)) || null,
    },
    {
      header: `Cost (${currency})`,
      width: 14,
      getCell: ({ index }) => toMoneyCell(taskCosts[index] || null, currency),
    },
    { header: `Actual Cost (${currency})`, width: 14, getCell: (node) => toMoneyCell(sumActualCosts(node), currency) },
  ];
}

function listBaselineColumns({ baseline, currency }: Project): TaskColumn[] {
  if (baseline === null) return [];
  const entriesByTaskId = new Map(baseline.tasks.map((entry) => [entry.taskId, entry]));
  const findEntry = ({ task }: ScheduledTask) => entriesByTaskId.get(task.id);
  return [
    { header: 'Baseline Start', width: DATE_WIDTH, getCell: (node) => toDateCell(findEntry(node)?.start) },
    { header: 'Baseline Finish', width: DATE_WIDTH, getCell: (node) => toDateCell(findEntry(node)?.finish) },
    { header: 'Baseline Duration (days)', width: 16, getCell: (node) => findEntry(node)?.durationDays ?? null },
    {
      header: `Baseline Cost (${currency})`,
      width: 14,
      getCell: (node) => toMoneyCell(findEntry(node)?.cost, currency),
    },
  ];
}

/** Returns one row for each task. `hasRatesColumn` is for a file with no table of resources to hold the rates. */
export function* buildTaskTable(project: Project, { hasRatesColumn }: { hasRatesColumn: boolean }): Job<OutputTable> {
  const { tasks } = getSchedule(project);
  yield 0;
  const optionalColumns: TaskColumn[] = [
    ...CONSTRAINT_AND_PROGRESS_COLUMNS,
    ...listResourceColumns(project, hasRatesColumn),
    ...listBaselineColumns(project),
    { header: 'Notes', width: 50, getCell: ({ task }) => task.notes || null },
  ];
  const columns = [
    ...listScheduleColumns(project),
    ...optionalColumns.map((column) => ({ ...column, isOptional: true })),
  ];
  const table = yield* scaleProgress(buildOutputTable('Tasks', columns, tasks), 0.1, 1);
  return { ...table, outlineLevels: getOutline(project.tasks).levels };
}
