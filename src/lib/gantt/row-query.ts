import { z } from 'zod';

import { findResource } from '../model/assignment-index';
import { findTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { dateWindowSchema } from './date-window';
import { fieldKeySchema, findTaskField, isFieldKey, type FieldKey } from './task-fields';

export const TASK_FILTERS = ['critical', 'late', 'milestone', 'incomplete'] as const;
export const SORT_KEYS = ['wbs', 'start', 'finish', 'duration', 'float'] as const;
export const GROUPINGS = ['none', 'resource', 'summary', 'status'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];
export type SortKey = (typeof SORT_KEYS)[number];
type BuiltInGrouping = (typeof GROUPINGS)[number];
export type Grouping = BuiltInGrouping | FieldKey;

export const TASK_FILTER_LABELS: Record<TaskFilter, string> = {
  critical: 'Critical',
  late: 'Late',
  milestone: 'Milestones',
  incomplete: 'Incomplete',
};

export const SORT_KEY_LABELS: Record<SortKey, string> = {
  wbs: 'WBS',
  start: 'Start',
  finish: 'Finish',
  duration: 'Duration',
  float: 'Float',
};

export const GROUPING_LABELS: Record<BuiltInGrouping, string> = {
  none: 'None',
  resource: 'Resource',
  summary: 'Summary',
  status: 'Status',
};

/** The part of a query that is stored. Each field has its own fallback, so one invalid value keeps the others. */
export const storedQuerySchema = z.object({
  filters: z.array(z.enum(TASK_FILTERS)).readonly().catch([]),
  /** A task matches when it has any of these resources. Empty for no condition. */
  resourceIds: z.array(z.string()).readonly().catch([]),
  /** A task matches when, for each field that is named here, it has one of that field's values. */
  fieldValues: z
    .array(z.object({ key: fieldKeySchema, value: z.string() }))
    .readonly()
    .catch([]),
  dateWindow: dateWindowSchema.nullable().catch(null),
  /** Shows only this summary and its descendants. */
  focusTaskId: z.string().nullable().catch(null),
  sortKey: z.enum(SORT_KEYS).catch('wbs'),
  grouping: z.union([z.enum(GROUPINGS), fieldKeySchema]).catch('none'),
  collapsedGroupKeys: z.array(z.string()).readonly().catch([]),
});

/** Selects and orders the rows of a chart. A task must meet every condition. */
export interface RowQuery extends z.infer<typeof storedQuerySchema> {
  searchText: string;
  /** Shows only this task and the chain of tasks that drive its dates. */
  chainTaskId: string | null;
}

/** The conditions of the Filter sheet, at the values that hide no task. */
export const NO_FILTERS = {
  filters: [],
  resourceIds: [],
  fieldValues: [],
  dateWindow: null,
  focusTaskId: null,
} as const;

/** The fields of a query that hides no task. */
export const NO_CONDITIONS = { ...NO_FILTERS, searchText: '', chainTaskId: null } as const;

export const DEFAULT_ROW_QUERY: RowQuery = {
  ...NO_CONDITIONS,
  sortKey: 'wbs',
  grouping: 'none',
  collapsedGroupKeys: [],
};

export type FieldValue = RowQuery['fieldValues'][number];

/** Returns the field conditions of `query` with `fieldValue` added, or removed when it is there. */
export function toggleFieldValue({ fieldValues }: RowQuery, fieldValue: FieldValue): FieldValue[] {
  const others = fieldValues.filter(({ key, value }) => key !== fieldValue.key || value !== fieldValue.value);
  return others.length < fieldValues.length ? others : [...fieldValues, fieldValue];
}

/** Returns "Zone: East". */
export function describeFieldValue(project: Project, { key, value }: FieldValue): string {
  return `${findTaskField(project, key)?.name}: ${value}`;
}

export function getGroupingLabel(project: Project, grouping: Grouping): string {
  return isFieldKey(grouping) ? (findTaskField(project, grouping)?.name ?? '') : GROUPING_LABELS[grouping];
}

/** Returns whether `query` has a condition that only tasks and milestones can meet. */
export function hasFilters(query: RowQuery): boolean {
  const { filters, resourceIds, fieldValues, dateWindow } = query;
  return filters.length > 0 || resourceIds.length > 0 || fieldValues.length > 0 || dateWindow !== null;
}

/** Returns whether `query` can leave out some children of a summary. A focus keeps or hides whole subtrees. */
export function hasConditions(query: RowQuery): boolean {
  return hasFilters(query) || query.searchText.trim() !== '' || query.chainTaskId !== null;
}

/** Returns whether `query` differs from the default in anything that the Filter sheet sets. */
export function hasSheetChoices(query: RowQuery): boolean {
  return hasFilters(query) || query.focusTaskId !== null || query.sortKey !== 'wbs' || query.grouping !== 'none';
}

/** Returns whether adjacent rows are adjacent in the outline, which makes a change of order visible. */
export function isOutlineOrder(query: RowQuery): boolean {
  return query.sortKey === 'wbs' && query.grouping === 'none' && !hasConditions(query);
}

/** Returns `query` without the references that `project` no longer resolves; the same object when it resolves all. */
export function removeStaleConditions(query: RowQuery, project: Project): RowQuery {
  const { chainTaskId, focusTaskId, grouping } = query;
  const changes: Partial<RowQuery> = {};
  const resourceIds = query.resourceIds.filter((resourceId) => findResource(project, resourceId) !== undefined);
  if (resourceIds.length < query.resourceIds.length) changes.resourceIds = resourceIds;
  const fieldValues = query.fieldValues.filter(({ key }) => findTaskField(project, key) !== undefined);
  if (fieldValues.length < query.fieldValues.length) changes.fieldValues = fieldValues;
  if (isFieldKey(grouping) && findTaskField(project, grouping) === undefined) changes.grouping = 'none';
  if (chainTaskId !== null && findTaskIndex(project, chainTaskId) === undefined) changes.chainTaskId = null;
  if (focusTaskId !== null && project.tasks[findTaskIndex(project, focusTaskId) ?? -1]?.type !== 'summary') {
    changes.focusTaskId = null;
  }
  return Object.keys(changes).length === 0 ? query : { ...query, ...changes };
}
