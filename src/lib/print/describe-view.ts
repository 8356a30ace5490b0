import { GROUPING_LABELS, SORT_KEY_LABELS, TASK_FILTER_LABELS, type RowQuery } from '../gantt/row-query';
import { findResource } from '../model/assignment-index';
import { getTask } from '../model/outline';
import type { Project } from '../model/types';

/** Returns a phrase for each way in which `query` narrows or reorders the plan. */
export function describeView(project: Project, query: RowQuery): string[] {
  const searchText = query.searchText.trim();
  return [
    ...query.filters.map((filter) => TASK_FILTER_LABELS[filter]),
    ...query.resourceIds.map((resourceId) => findResource(project, resourceId)?.name),
    searchText !== '' && `Matching “${searchText}”`,
    query.chainTaskId !== null && `What drives ${getTask(project, query.chainTaskId).name}`,
    query.grouping !== 'none' && `Grouped by ${GROUPING_LABELS[query.grouping].toLowerCase()}`,
    query.sortKey !== 'wbs' && `Sorted by ${SORT_KEY_LABELS[query.sortKey].toLowerCase()}`,
  ].filter((phrase) => typeof phrase === 'string');
}
