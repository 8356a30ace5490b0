import { getAssignmentCost } from '../../../analysis/cost';
import type { Job } from '../../../jobs/job';
import { getResource } from '../../../model/assignment-index';
import { getTask, getTaskIndex } from '../../../model/outline';
import type { Assignment, Project, RateUnit, Resource, ResourceType } from '../../../model/types';
import { buildOutputTable, toFlagCell, toMoneyCell, type OutputColumn, type OutputTable } from './output-table';

const TYPE_LABELS: Record<ResourceType, string> = { work: 'Work', material: 'Material', cost: 'Cost' };
const RATE_UNIT_LABELS: Record<RateUnit, string> = { hour: 'Hour', day: 'Day' };

export function buildResourceTable({ resources, currency }: Project): Job<OutputTable> {
  const columns: OutputColumn<Resource>[] = [
    { header: 'ID', width: 8, getCell: (_, index) => index + 1 },
    { header: 'Name', width: 32, getCell: ({ name }) => name },
    { header: 'Type', width: 11, getCell: ({ type }) => TYPE_LABELS[type] },
    {
      header: 'Max Units',
      width: 12,
      getCell: ({ type, maxUnits }) => (type === 'work' ? { kind: 'percent', value: maxUnits } : null),
    },
    { header: `Standard Rate (${currency})`, width: 16, getCell: ({ stdRate }) => toMoneyCell(stdRate, currency) },
    {
      header: 'Rate Per',
      width: 10,
      getCell: ({ type, rateUnit }) => (type === 'work' ? RATE_UNIT_LABELS[rateUnit] : null),
    },
    { header: `Cost Per Use (${currency})`, width: 16, getCell: ({ costPerUse }) => toMoneyCell(costPerUse, currency) },
    { header: 'Material Label', width: 16, getCell: ({ materialLabel }) => materialLabel },
    {
      header: 'Manages Own Labour',
      width: 14,
      isOptional: true,
      getCell: ({ managesOwnLabor }) => toFlagCell(managesOwnLabor),
    },
    { header: 'External ID', width: 12, isOptional: true, getCell: ({ externalId }) => externalId },
  ];
  return buildOutputTable('Resources', columns, resources);
}

export function buildAssignmentTable(project: Project): Job<OutputTable> {
  const { resources, assignments, currency } = project;
  const numbersByResourceId = new Map(resources.map(({ id }, index) => [id, index + 1]));
  const hasType = ({ resourceId }: Assignment, type: ResourceType): boolean =>
    getResource(project, resourceId).type === type;
  const columns: OutputColumn<Assignment>[] = [
    { header: 'Task ID', width: 9, getCell: ({ taskId }) => getTaskIndex(project, taskId) + 1 },
    { header: 'Task Name', width: 44, getCell: ({ taskId }) => getTask(project, taskId).name },
    { header: 'Resource ID', width: 11, getCell: ({ resourceId }) => numbersByResourceId.get(resourceId)! },
    { header: 'Resource Name', width: 32, getCell: ({ resourceId }) => getResource(project, resourceId).name },
    {
      header: 'Units',
      width: 10,
      getCell: (item) => (hasType(item, 'work') ? { kind: 'percent', value: item.units } : null),
    },
    { header: 'Work (hours)', width: 11, isOptional: true, getCell: ({ workHours }) => workHours },
    { header: 'Quantity', width: 11, getCell: (item) => (hasType(item, 'material') ? item.quantity : null) },
    {
      header: `Cost (${currency})`,
      width: 14,
      getCell: (item) => toMoneyCell(getAssignmentCost(project, item), currency),
    },
    { header: `Actual Cost (${currency})`, width: 14, getCell: ({ actualCost }) => toMoneyCell(actualCost, currency) },
  ];
  return buildOutputTable('Assignments', columns, assignments);
}
