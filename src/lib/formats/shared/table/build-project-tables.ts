import { getAssignmentCost } from '../../../analysis/cost';
import { getWeekdayHours } from '../../../calendar/working-time';
import type { Job } from '../../../jobs/job';
import { getResource } from '../../../model/assignment-index';
import { getTask, getTaskIndex } from '../../../model/outline';
import type { Assignment, Project, Resource, ResourceType } from '../../../model/types';
import {
  buildOutputTable,
  toDateCell,
  toMoneyCell,
  type OutputCell,
  type OutputColumn,
  type OutputTable,
} from './output-table';
import { SETTING_LABELS } from './read-project-tables';

const TYPE_LABELS: Record<ResourceType, string> = { work: 'Work', material: 'Material', cost: 'Cost' };
const WEEKDAY_LABELS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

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
    { header: `Cost Per Use (${currency})`, width: 16, getCell: ({ costPerUse }) => toMoneyCell(costPerUse, currency) },
    { header: 'Material Label', width: 16, getCell: ({ materialLabel }) => materialLabel },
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

export function buildSettingTable({ name, start, statusDate, currency, calendar }: Project): OutputTable {
  return {
    name: 'Project',
    columns: [
      { header: 'Setting', width: 16 },
      { header: 'Value', width: 44 },
    ],
    rows: [
      [SETTING_LABELS.name, name],
      [SETTING_LABELS.start, toDateCell(start)],
      [SETTING_LABELS.statusDate, toDateCell(statusDate)],
      [SETTING_LABELS.currency, currency],
      [SETTING_LABELS.hoursPerDay, calendar.hoursPerDay],
    ],
  };
}

/** Lists the week from Monday, then the holidays with 0 hours, then the dates with their own hours. */
export function buildCalendarTable({ calendar }: Project): OutputTable {
  return {
    name: 'Calendar',
    columns: [
      { header: 'Weekday or Date', width: 18 },
      { header: 'Working Hours', width: 16 },
    ],
    rows: [
      ...[1, 2, 3, 4, 5, 6, 0].map((weekday): OutputCell[] => [
        WEEKDAY_LABELS[weekday],
        getWeekdayHours(calendar, weekday),
      ]),
      ...calendar.holidays.map((date) => [toDateCell(date), 0]),
      ...calendar.exceptions.map(({ date, hours }) => [toDateCell(date), hours]),
    ],
  };
}
