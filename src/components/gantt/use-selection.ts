import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { toggleItem } from '@/lib/collections';
import { getTaskSpan } from '@/lib/gantt/bar-spans';
import { findRowIndex, NO_ROW, type GanttRow, type RowList, type TaskRow } from '@/lib/gantt/rows';
import type { DaySpan } from '@/lib/gantt/time-scale';
import { findTaskIndex } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import { useTaskActions } from '../task-actions/use-task-actions';
import type { Rows } from './use-rows';

/** What a tap on a row does, and what is docked under the chart. */
export type Mode =
  | { kind: 'idle' }
  /** `rowKey` distinguishes the rows of a task that is in several groups. */
  | { kind: 'task' | 'link' | 'move'; taskId: string; rowKey?: string }
  | { kind: 'compose'; taskId: string | null; rowKey?: string }
  | { kind: 'multiple'; taskIds: readonly string[] };

const IDLE_MODE: Mode = { kind: 'idle' };
const NO_TASK_IDS: readonly string[] = [];

export interface Selection {
  mode: Mode;
  /** The row of the mode's one task, or `NO_ROW`. */
  rowIndex: number;
  /** The bar of that row; null when there is none. */
  span: DaySpan | null;
  /** The tasks that the composer has added since another task was last tapped, or the Gantt was last left. */
  addedTaskIds: readonly string[];
  /** Increases with each call of `requestReveal`. */
  revealRequestCount: number;
  setMode(mode: Mode): void;
  /** Scrolls the selected row and its bar into view after the next render. */
  requestReveal(): void;
  /**
   * Selects the task even when a collapsed summary or a filter hides it. `compose` is for a task that was just added.
   */
  showTask(taskId: string, kind?: 'task' | 'compose'): void;
  pressRow(row: TaskRow): void;
  /** Changes from linking or moving to the task’s card, and from any other mode to no selection. */
  leaveMode(): void;
}

function findModeRowIndex(mode: Mode, project: Project, rowList: RowList): number {
  if (!('taskId' in mode) || mode.taskId === null) return NO_ROW;
  const keyIndex = rowList.rows.findIndex(({ key }) => key === mode.rowKey);
  if (keyIndex !== NO_ROW) return keyIndex;
  const taskIndex = findTaskIndex(project, mode.taskId);
  return taskIndex === undefined ? NO_ROW : findRowIndex(rowList, taskIndex);
}

function isTaskListed(project: Project, rowList: RowList, taskId: string): boolean {
  const taskIndex = findTaskIndex(project, taskId);
  return taskIndex !== undefined && rowList.rowIndexes[taskIndex] !== NO_ROW;
}

function resolveMode(mode: Mode, project: Project, rowList: RowList, rowIndex: number): Mode {
  // A card must describe a row on screen. A link may start from one that a search for its successor has hidden.
  if ((mode.kind === 'task' || mode.kind === 'move') && rowIndex === NO_ROW) return IDLE_MODE;
  if (mode.kind === 'link' && findTaskIndex(project, mode.taskId) === undefined) return IDLE_MODE;
  if (mode.kind !== 'multiple') return mode;
  if (project.tasks.length === 0) return IDLE_MODE;
  // No action reaches a task that the query hides. It is selected again when the query shows it.
  return { ...mode, taskIds: mode.taskIds.filter((taskId) => isTaskListed(project, rowList, taskId)) };
}

export function useSelection(project: Project, { rowList, unhideTask, expandAncestors }: Rows): Selection {
  const actions = useTaskActions();
  const [chosenMode, setMode] = useState(IDLE_MODE);
  const [addedTaskIds, setAddedTaskIds] = useState(NO_TASK_IDS);
  const [revealRequestCount, setRevealRequestCount] = useState(0);
  const rowIndex = useMemo(() => findModeRowIndex(chosenMode, project, rowList), [chosenMode, project, rowList]);
  const mode = useMemo(
    () => resolveMode(chosenMode, project, rowList, rowIndex),
    [chosenMode, project, rowList, rowIndex],
  );
  const row: GanttRow | undefined = rowList.rows[rowIndex];

  // An indent can move the selected task into a collapsed summary.
  const keepRowExpanded = useEffectEvent(() => {
    if (chosenMode.kind === 'task') expandAncestors(chosenMode.taskId);
  });
  useEffect(() => keepRowExpanded(), [project.tasks]);

  // In a newly typed plan every task is an added one, so no tap would ever clear the list.
  useFocusEffect(useCallback(() => () => setAddedTaskIds(NO_TASK_IDS), []));

  function pressRow({ key: rowKey, node }: TaskRow): void {
    const taskId = node.task.id;
    if (!addedTaskIds.includes(taskId)) setAddedTaskIds(NO_TASK_IDS);
    if (chosenMode.kind === 'multiple') {
      setMode({ ...chosenMode, taskIds: toggleItem(chosenMode.taskIds, taskId) });
    } else if (mode.kind === 'link') {
      // A refused link keeps the mode, so that another successor can be chosen.
      if (taskId !== mode.taskId && actions.linkTasks(mode.taskId, taskId)) setMode({ kind: 'task', taskId, rowKey });
    } else if (mode.kind === 'task' && row?.key === rowKey) {
      actions.openEditor(taskId);
    } else {
      setMode({ kind: mode.kind === 'compose' ? 'compose' : 'task', taskId, rowKey });
    }
  }

  return {
    mode,
    rowIndex,
    span: row?.kind === 'task' ? getTaskSpan(getSchedule(project), row.node.index) : null,
    addedTaskIds,
    revealRequestCount,
    setMode,
    requestReveal: () => setRevealRequestCount((count) => count + 1),
    pressRow,
    showTask(taskId, kind = 'task') {
      unhideTask(taskId);
      if (kind === 'compose') setAddedTaskIds((taskIds) => [...taskIds, taskId]);
      setMode({ kind, taskId });
    },
    leaveMode: () => setMode(mode.kind === 'link' || mode.kind === 'move' ? { ...mode, kind: 'task' } : IDLE_MODE),
  };
}
