import { findResource } from '../model/assignment-index';
import { findTaskIndex } from '../model/outline';
import type { Project } from '../model/types';

export const TASK_FILTERS = ['critical', 'late', 'milestone', 'incomplete'] as const;
export const SORT_KEYS = ['wbs', 'start', 'finish', 'float'] as const;
export const GROUPINGS = ['none', 'resource', 'summary', 'status'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];
export type SortKey = (typeof SORT_KEYS)[number];
export type Grouping = (typeof GROUPINGS)[number];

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
  float: 'Float',
};

export const GROUPING_LABELS: Record<Grouping, string> = {
  none: 'No grouping',
  resource: 'Resource',
  summary: 'Summary',
  status: 'Status',
};

/** Selects and orders the rows of a chart. A task must meet every condition. */
export interface RowQuery {
  searchText: string;
  filters: readonly TaskFilter[];
  /** A task matches when it has any of these resources. Empty for no condition. */
  resourceIds: readonly string[];
  /** Shows only this task and the chain of tasks that drive its dates. */
  chainTaskId: string | null;
  sortKey: SortKey;
  grouping: Grouping;
  collapsedGroupKeys: readonly string[];
}

/** The fields of a query that hides no task. */
export const NO_CONDITIONS = { searchText: '', filters: [], resourceIds: [], chainTaskId: null } as const;

export const DEFAULT_ROW_QUERY: RowQuery = {
  ...NO_CONDITIONS,
  sortKey: 'wbs',
  grouping: 'none',
  collapsedGroupKeys: [],
};

export function hasFilters(query: RowQuery): boolean {
  return query.filters.length > 0 || query.resourceIds.length > 0;
}

/** Returns whether `query` can leave tasks out. */
export function hasConditions(query: RowQuery): boolean {
  return hasFilters(query) || query.searchText.trim() !== '' || query.chainTaskId !== null;
}

/** Returns `query` without the resources and the task that `project` no longer has; the same object when it has all. */
export function removeStaleConditions(query: RowQuery, project: Project): RowQuery {
  const resourceIds = query.resourceIds.filter((resourceId) => findResource(project, resourceId) !== undefined);
  const isChainStale = query.chainTaskId !== null && findTaskIndex(project, query.chainTaskId) === undefined;
  if (resourceIds.length === query.resourceIds.length && !isChainStale) return query;
  return { ...query, resourceIds, chainTaskId: isChainStale ? null : query.chainTaskId };
}
