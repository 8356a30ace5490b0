import { describeDateWindow } from '../gantt/date-window';
import {
  describeFieldValue,
  getGroupingLabel,
  SORT_KEY_LABELS,
  TASK_FILTER_LABELS,
  type RowQuery,
} from '../gantt/row-query';
import { findResource } from '../model/assignment-index';
import { getTask } from '../model/outline';
import type { Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';

/** Returns a phrase for each way in which `query` narrows or reorders the plan. */
export function describeView(project: Project, query: RowQuery, format: DisplayFormat): string[] {
  const searchText = query.searchText.trim();
  return [
    query.focusTaskId !== null && getTask(project, query.focusTaskId).name,
    ...query.filters.map((filter) => TASK_FILTER_LABELS[filter]),
    query.dateWindow !== null && describeDateWindow(query.dateWindow, format),
    ...query.resourceIds.map((resourceId) => findResource(project, resourceId)?.name),
    ...query.fieldValues.map((fieldValue) => describeFieldValue(project, fieldValue)),
    searchText !== '' && `Matching “${searchText}”`,
    query.chainTaskId !== null && `What drives ${getTask(project, query.chainTaskId).name}`,
    query.grouping !== 'none' && `Grouped by ${getGroupingLabel(project, query.grouping).toLowerCase()}`,
    query.sortKey !== 'wbs' && `Sorted by ${SORT_KEY_LABELS[query.sortKey].toLowerCase()}`,
  ].filter((phrase) => typeof phrase === 'string');
}
