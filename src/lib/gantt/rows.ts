import { createFilledArray } from '../collections';
import { getOutline, getTaskIndex } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { groupTasks } from './group-tasks';
import { matchTasks } from './match-tasks';
import { hasConditions, type RowQuery } from './row-query';
import { sortTasks } from './sort-tasks';

export const NO_ROW = -1;

export interface TaskRow {
  kind: 'task';
  /** Unique among the rows, and stable across edits. */
  key: string;
  node: ScheduledTask;
  /** 0 for an unindented row. */
  depth: number;
  /** The row of its summary or group; `NO_ROW` for a row that has neither. */
  parentRowIndex: number;
  /** Null when the row cannot be collapsed: it has no children, or the query decides which of them show. */
  isExpanded: boolean | null;
  /** True for a summary that shows only because a descendant matches the query. */
  isContext: boolean;
}

export interface GroupRow {
  kind: 'group';
  key: string;
  title: string;
  taskCount: number;
  isExpanded: boolean;
}

export type GanttRow = TaskRow | GroupRow;

export interface RowList {
  rows: GanttRow[];
  /** By task index: the task's first row, else that of the collapsed summary that hides it, else `NO_ROW`. */
  rowIndexes: Int32Array;
}

interface RowOptions {
  query: RowQuery;
  collapsedTaskIds: readonly string[];
  today: IsoDate;
}

function addAncestors(nodes: readonly ScheduledTask[], matches: readonly boolean[]): boolean[] {
  const isIncluded = matches.slice();
  for (let index = nodes.length - 1; index > 0; index--) {
    const { parent } = nodes[index];
    if (isIncluded[index] && parent !== null) isIncluded[parent.index] = true;
  }
  return isIncluded;
}

function buildOutlineRows(project: Project, { query, collapsedTaskIds, today }: RowOptions): RowList {
  const nodes = getSchedule(project).tasks;
  const { levels, subtreeEndIndexes } = getOutline(project.tasks);
  const matches = matchTasks(project, query, today);
  const isIncluded = matches.includes(false) ? addAncestors(nodes, matches) : matches;
  // A match inside a collapsed summary must still show.
  const canCollapse = !hasConditions(query);
  const collapsedIds = new Set(collapsedTaskIds);

  // On Hermes, assigning by index is several times faster than `push` and `pop`.
  const rows = createFilledArray<GanttRow>(nodes.length, null!);
  let rowCount = 0;
  const rowIndexes = new Int32Array(nodes.length).fill(NO_ROW);
  const stack: ScheduledTask[] = [];
  let stackSize = 0;
  function pushSiblings(siblings: readonly ScheduledTask[]): void {
    const sortedSiblings = sortTasks(project, siblings, query.sortKey);
    for (let index = sortedSiblings.length - 1; index >= 0; index--) {
      const sibling = sortedSiblings[index];
      if (isIncluded[sibling.index]) stack[stackSize++] = sibling;
    }
  }

  const roots =
    query.focusTaskId === null
      ? nodes.filter(({ parent }) => parent === null)
      : [nodes[getTaskIndex(project, query.focusTaskId)]];
  pushSiblings(roots);
  while (stackSize > 0) {
    const rowIndex = rowCount++;
    const node = stack[--stackSize];
    const { index, task, parent } = node;
    const isExpanded = node.isSummary && canCollapse ? !collapsedIds.has(task.id) : null;
    rowIndexes[index] = rowIndex;
    if (isExpanded === false) rowIndexes.fill(rowIndex, index, subtreeEndIndexes[index]);
    else if (node.isSummary) pushSiblings(node.children);
    const depth = levels[index] - levels[roots[0].index];
    const parentRowIndex = parent === null ? NO_ROW : rowIndexes[parent.index];
    rows[rowIndex] = {
      kind: 'task',
      key: task.id,
      node,
      depth,
      parentRowIndex,
      isExpanded,
      isContext: !matches[index],
    };
  }
  rows.length = rowCount;
  return { rows, rowIndexes };
}

/** Returns the rows to show. Sorting orders siblings within the outline; grouping replaces the outline. */
export function buildRows(project: Project, options: RowOptions): RowList {
  const { query, today } = options;
  if (query.grouping === 'none') return buildOutlineRows(project, options);

  const matches = matchTasks(project, query, today);
  const leaves = getSchedule(project).tasks.filter((node) => matches[node.index] && !node.isSummary);
  const collapsedKeys = new Set(query.collapsedGroupKeys);
  const rows: GanttRow[] = [];
  const rowIndexes = new Int32Array(project.tasks.length).fill(NO_ROW);
  for (const { id, title, nodes } of groupTasks(
    project,
    sortTasks(project, leaves, query.sortKey),
    query.grouping,
    today,
  )) {
    const groupKey = `${query.grouping}:${id}`;
    const isExpanded = !collapsedKeys.has(groupKey);
    const parentRowIndex = rows.length;
    rows.push({ kind: 'group', key: groupKey, title, taskCount: nodes.length, isExpanded });
    if (!isExpanded) continue;
    for (const node of nodes) {
      if (rowIndexes[node.index] === NO_ROW) rowIndexes[node.index] = rows.length;
      const key = `${groupKey}:${node.task.id}`;
      rows.push({ kind: 'task', key, node, depth: 0, parentRowIndex, isExpanded: null, isContext: false });
    }
  }
  return { rows, rowIndexes };
}

/** Returns the index of the task's own row, or `NO_ROW` when a filter or a collapsed summary hides it. */
export function findRowIndex({ rows, rowIndexes }: RowList, taskIndex: number): number {
  const row = rows[rowIndexes[taskIndex]];
  return row?.kind === 'task' && row.node.index === taskIndex ? rowIndexes[taskIndex] : NO_ROW;
}

export function getRowName(row: GanttRow): string {
  return row.kind === 'task' ? row.node.task.name : row.title;
}

/** Returns the rows of the summaries or the group above a row, outermost first. */
export function listAncestorRowIndexes(rows: readonly GanttRow[], rowIndex: number): number[] {
  const rowIndexes: number[] = [];
  for (
    let row = rows[rowIndex];
    row?.kind === 'task' && row.parentRowIndex !== NO_ROW;
    row = rows[row.parentRowIndex]
  ) {
    rowIndexes.unshift(row.parentRowIndex);
  }
  return rowIndexes;
}
