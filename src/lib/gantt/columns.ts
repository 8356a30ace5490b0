import { getFinishVarianceDays } from '../analysis/baseline-variance';
import { getCosts } from '../analysis/cost';
import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getWbsCodes } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatShortDays } from '../text/quantities';

export const COLUMN_KEYS = [
  'wbs',
  'duration',
  'start',
  'finish',
  'float',
  'progress',
  'variance',
  'cost',
  'resources',
] as const;

export type ColumnKey = (typeof COLUMN_KEYS)[number];

export interface ColumnDefinition {
  key: ColumnKey;
  /** Over the column. */
  title: string;
  /** In the list of columns to choose from. */
  label: string;
  /** On screen, in points at the default text size. */
  width: number;
  /** True for a right-aligned column. */
  isNumeric: boolean;
}

const COLUMNS: ColumnDefinition[] = [
  { key: 'wbs', title: 'WBS', label: 'WBS', width: 70, isNumeric: false },
  { key: 'duration', title: 'Days', label: 'Duration', width: 46, isNumeric: true },
  { key: 'start', title: 'Start', label: 'Start', width: 56, isNumeric: true },
  { key: 'finish', title: 'Finish', label: 'Finish', width: 56, isNumeric: true },
  { key: 'float', title: 'Float', label: 'Float', width: 50, isNumeric: true },
  { key: 'progress', title: 'Done', label: 'Percent complete', width: 46, isNumeric: true },
  { key: 'variance', title: 'Variance', label: 'Finish variance', width: 62, isNumeric: true },
  { key: 'cost', title: 'Cost', label: 'Cost', width: 84, isNumeric: true },
  { key: 'resources', title: 'Resources', label: 'Resources', width: 124, isNumeric: false },
];

/** Returns the columns that can be chosen, in display order. */
export function listColumns(): ColumnDefinition[] {
  return COLUMNS;
}

export function selectColumns(columnKeys: readonly ColumnKey[]): ColumnDefinition[] {
  return listColumns().filter(({ key }) => columnKeys.includes(key));
}

/** A cell holds about three digits, so larger values lose decimals. */
function formatCellDays(days: number): string {
  const precision = Math.abs(days) >= 100 ? 1 : Math.abs(days) >= 10 ? 10 : 100;
  return formatShortDays(Math.round(days * precision) / precision);
}

export function listResourceNames(project: Project, taskId: string): string[] {
  return getTaskAssignments(project, taskId).map(({ resourceId }) => getResource(project, resourceId).name);
}

/** Returns an empty string for a value that does not apply to `node`. */
export function getCellText(project: Project, node: ScheduledTask, column: ColumnKey, format: DisplayFormat): string {
  const { toDays } = getSchedule(project).workingTime;
  switch (column) {
    case 'wbs':
      return getWbsCodes(project.tasks)[node.index];
    case 'duration':
      return formatCellDays(toDays(node.durationMinutes));
    case 'start':
      return format.formatShortDay(node.startDay);
    case 'finish':
      return format.formatShortDay(node.finishDay);
    case 'float':
      return node.totalFloatMinutes === null ? '' : formatCellDays(toDays(node.totalFloatMinutes));
    case 'progress':
      return `${node.percentComplete}%`;
    case 'variance': {
      const varianceDays = getFinishVarianceDays(project, node.index);
      return varianceDays === null ? '' : `${varianceDays > 0 ? '+' : ''}${formatCellDays(varianceDays)}`;
    }
    case 'cost': {
      const cost = getCosts(project).taskCosts[node.index];
      return cost === 0 ? '' : format.formatMoney(cost, project.currency);
    }
    case 'resources':
      return listResourceNames(project, node.task.id).join(', ');
  }
}
