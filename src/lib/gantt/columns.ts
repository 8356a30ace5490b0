import { z } from 'zod';

import { getFinishVarianceDays } from '../analysis/baseline-variance';
import { getCosts } from '../analysis/cost';
import { toDays } from '../calendar/durations';
import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getWbsCodes } from '../model/outline';
import type { CustomField, Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatShortLength } from '../text/format-duration';
import { customFieldKeySchema, findTaskField, getFieldValue, isFieldKey, toFieldKey } from './task-fields';

export const COLUMN_KEYS = [
  'wbs',
  'code',
  'duration',
  'start',
  'finish',
  'float',
  'progress',
  'variance',
  'cost',
  'resources',
] as const;

export const columnKeySchema = z.union([z.enum(COLUMN_KEYS), customFieldKeySchema]);

export type ColumnKey = z.infer<typeof columnKeySchema>;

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
  { key: 'code', title: 'Code', label: 'Code', width: 92, isNumeric: false },
  { key: 'duration', title: 'Days', label: 'Duration', width: 46, isNumeric: true },
  { key: 'start', title: 'Start', label: 'Start', width: 56, isNumeric: true },
  { key: 'finish', title: 'Finish', label: 'Finish', width: 56, isNumeric: true },
  { key: 'float', title: 'Float', label: 'Float', width: 50, isNumeric: true },
  { key: 'progress', title: 'Done', label: 'Percent complete', width: 46, isNumeric: true },
  { key: 'variance', title: 'Variance', label: 'Finish variance', width: 62, isNumeric: true },
  { key: 'cost', title: 'Cost', label: 'Cost', width: 84, isNumeric: true },
  { key: 'resources', title: 'Resources', label: 'Resources', width: 124, isNumeric: false },
];

const FIELD_COLUMN_WIDTH = 104;

function listAllColumns(customFields: readonly CustomField[]): ColumnDefinition[] {
  const fieldColumns = customFields.map(({ id, name }) => ({
    key: toFieldKey(id),
    title: name,
    label: name,
    width: FIELD_COLUMN_WIDTH,
    isNumeric: false,
  }));
  return [...COLUMNS, ...fieldColumns];
}

/** Returns the columns to offer: `chosenKeys`, and the others except a code or custom field that no task has. */
export function listColumns(project: Project, chosenKeys: readonly ColumnKey[]): ColumnDefinition[] {
  function hasValues(key: ColumnKey): boolean {
    if (key === 'code') return project.tasks.some(({ code }) => code !== null);
    return !isFieldKey(key) || findTaskField(project, key) !== undefined;
  }
  return listAllColumns(project.customFields).filter(({ key }) => chosenKeys.includes(key) || hasValues(key));
}

/** Returns the columns of `columnKeys` in display order, without that of a deleted field. */
export function selectColumns(
  customFields: readonly CustomField[],
  columnKeys: readonly ColumnKey[],
): ColumnDefinition[] {
  return listAllColumns(customFields).filter(({ key }) => columnKeys.includes(key));
}

/** A cell holds about three digits, so larger values lose decimals. */
function formatCellDays(project: Project, days: number, isElapsed = false): string {
  if (Math.abs(days) < 1) return formatShortLength(project, days, isElapsed);
  const precision = Math.abs(days) >= 100 ? 1 : Math.abs(days) >= 10 ? 10 : 100;
  return formatShortLength(project, Math.round(days * precision) / precision);
}

export function hasElapsedDuration({ task }: ScheduledTask): boolean {
  return task.isElapsed && task.type === 'task' && task.spanKind === null;
}

/** In calendar days for an elapsed duration, and otherwise in working days. */
export function getDurationDays(project: Project, node: ScheduledTask): number {
  return toDays(project, node.durationMinutes, hasElapsedDuration(node));
}

export function listResourceNames(project: Project, taskId: string): string[] {
  return getTaskAssignments(project, taskId).map(({ resourceId }) => getResource(project, resourceId).name);
}

/** Returns an empty string for a value that does not apply to `node`. */
export function getCellText(project: Project, node: ScheduledTask, column: ColumnKey, format: DisplayFormat): string {
  const { task } = node;
  switch (column) {
    case 'wbs':
      return getWbsCodes(project.tasks)[node.index];
    case 'code':
      return task.code ?? '';
    case 'duration': {
      const isElapsed = hasElapsedDuration(node);
      const text = formatCellDays(project, getDurationDays(project, node), isElapsed);
      return isElapsed ? text.replace(/[a-z]+$/, 'e$&') : text;
    }
    case 'start':
      return format.formatShortDay(node.startDay);
    case 'finish':
      return format.formatShortDay(node.finishDay);
    case 'float':
      return node.totalFloatMinutes === null ? '' : formatCellDays(project, toDays(project, node.totalFloatMinutes));
    case 'progress':
      return `${node.percentComplete}%`;
    case 'variance': {
      const varianceDays = getFinishVarianceDays(project, node.index);
      return varianceDays === null ? '' : `${varianceDays > 0 ? '+' : ''}${formatCellDays(project, varianceDays)}`;
    }
    case 'cost': {
      const cost = getCosts(project).taskCosts[node.index];
      return cost === 0 ? '' : format.formatMoney(cost, project.currency);
    }
    case 'resources':
      return listResourceNames(project, task.id).join(', ');
    default:
      return getFieldValue(task, column);
  }
}
