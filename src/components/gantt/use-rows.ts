import { useDeferredValue, useMemo } from 'react';

import { toggleItem } from '@/lib/collections';
import { listSummaryIdsFromLevel } from '@/lib/gantt/outline-levels';
import { NO_CONDITIONS, removeStaleConditions, type RowQuery } from '@/lib/gantt/row-query';
import { buildRows, findRowIndex, NO_ROW, type GanttRow, type RowList } from '@/lib/gantt/rows';
import { findTaskIndex, getAncestorIndexes, getOutline } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { useGanttView, useOpenProject, useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

export interface Rows {
  rowList: RowList;
  /** The query that `rowList` was built from. It is deferred, so it can be older than the stored one. */
  query: RowQuery;
  toggleRow(row: GanttRow): void;
  /** Collapses the summaries at `level` and deeper, and expands the others. */
  showToLevel(level: number): void;
  setGroupsExpanded(isExpanded: boolean): void;
  expandAncestors(taskId: string): void;
  /** Gives the task a row, by expanding its ancestors and removing the query conditions that hide it. */
  unhideTask(taskId: string): void;
}

export function useRows(project: Project): Rows {
  const { openProject, ganttView } = useStores();
  const today = useToday();
  const { query: storedQuery, updateQuery } = useGanttView();
  const query = useDeferredValue(storedQuery);
  const collapsedTaskIds = useOpenProject((state) => state.view.collapsedTaskIds);
  const updateView = useOpenProject((state) => state.updateView);
  const rowList = useMemo(
    () => buildRows(project, { query: removeStaleConditions(query, project), collapsedTaskIds, today }),
    [project, query, collapsedTaskIds, today],
  );

  // These two read the store, because a task that was just added is not yet in `project`.
  function expandAncestors(taskId: string): void {
    const latestProject = openProject.getState().project ?? project;
    const { tasks } = latestProject;
    const taskIndex = findTaskIndex(latestProject, taskId);
    if (taskIndex === undefined) return;
    const ancestorIds = getAncestorIndexes(getOutline(tasks), taskIndex).map((index) => tasks[index].id);
    const remainingIds = collapsedTaskIds.filter((id) => !ancestorIds.includes(id));
    if (remainingIds.length < collapsedTaskIds.length) updateView({ collapsedTaskIds: remainingIds });
  }

  function unhideTask(taskId: string): void {
    const latestProject = openProject.getState().project ?? project;
    const taskIndex = findTaskIndex(latestProject, taskId);
    if (taskIndex === undefined) return;
    expandAncestors(taskId);
    const latestQuery = removeStaleConditions(ganttView.getState().query, latestProject);
    const expandedRows = buildRows(latestProject, { query: latestQuery, collapsedTaskIds: [], today });
    if (findRowIndex(expandedRows, taskIndex) !== NO_ROW) return;
    const grouping = latestProject.tasks[taskIndex].type === 'summary' ? 'none' : latestQuery.grouping;
    updateQuery({ ...NO_CONDITIONS, grouping, collapsedGroupKeys: [] });
  }

  function toggleRow(row: GanttRow): void {
    if (row.kind === 'group')
      updateQuery({ collapsedGroupKeys: toggleItem(ganttView.getState().query.collapsedGroupKeys, row.key) });
    else updateView({ collapsedTaskIds: toggleItem(collapsedTaskIds, row.node.task.id) });
  }

  function showToLevel(level: number): void {
    updateView({ collapsedTaskIds: listSummaryIdsFromLevel(project.tasks, level) });
  }

  function setGroupsExpanded(isExpanded: boolean): void {
    const groupKeys = rowList.rows.filter(({ kind }) => kind === 'group').map(({ key }) => key);
    updateQuery({ collapsedGroupKeys: isExpanded ? [] : groupKeys });
  }

  return { rowList, query, toggleRow, showToLevel, setGroupsExpanded, expandAncestors, unhideTask };
}
