import { useMemo } from 'react';
import { Keyboard, type AccessibilityActionInfo } from 'react-native';

import type { GanttRow, TaskRow } from '@/lib/gantt/rows';
import type { DaySpan } from '@/lib/gantt/time-scale';
import { useServices } from '@/services/services-context';

import { useTaskActions } from '../../task-actions/use-task-actions';
import type { Gantt } from '../use-gantt';
import { useStableCallback } from '../../common/use-stable-callback';

/** Each function keeps its identity for as long as the chart is mounted. */
export interface RowActions {
  pressRow(row: TaskRow): void;
  startMultiSelect(row: TaskRow): void;
  toggleRow(row: GanttRow): void;
  revealSpan(span: DaySpan): void;
  /** `actionName` is from `listAccessibilityActions`. */
  runAccessibilityAction(row: TaskRow, actionName: string): void;
}

/** Returns the screen-reader equivalents of the gestures on a row. */
export function listAccessibilityActions({ node, isExpanded }: TaskRow): AccessibilityActionInfo[] {
  const resizeActions = [
    { name: 'lengthen', label: 'One day longer' },
    { name: 'shorten', label: 'One day shorter' },
  ];
  return [
    { name: 'edit', label: 'Edit' },
    ...(isExpanded === null ? [] : [{ name: 'toggle', label: isExpanded ? 'Collapse' : 'Expand' }]),
    { name: 'moveEarlier', label: 'Start one day earlier' },
    { name: 'moveLater', label: 'Start one day later' },
    ...(node.task.type === 'task' ? resizeActions : []),
    { name: 'link', label: 'Link to another task' },
    { name: 'moveTo', label: 'Move to…' },
    { name: 'addBelow', label: 'Add below' },
    { name: 'selectSeveral', label: 'Select several tasks' },
  ];
}

export function useRowActions({ rows, selection, viewport }: Gantt, isDecelerating: () => boolean): RowActions {
  const actions = useTaskActions();
  const { haptics } = useServices();

  const pressRow = useStableCallback((row: TaskRow) => {
    if (isDecelerating()) return;
    if (selection.mode.kind !== 'compose') Keyboard.dismiss();
    selection.pressRow(row);
  });
  const startMultiSelect = useStableCallback((row: TaskRow) => {
    haptics.playSelection();
    if (selection.mode.kind === 'multiple') selection.pressRow(row);
    else selection.setMode({ kind: 'multiple', taskIds: [row.node.task.id] });
  });
  const toggleRow = useStableCallback(rows.toggleRow);
  const revealSpan = useStableCallback(viewport.revealSpan);
  const runAccessibilityAction = useStableCallback((row: TaskRow, actionName: string) => {
    const taskId = row.node.task.id;
    const handlers: Partial<Record<string, () => void>> = {
      edit: () => actions.openEditor(taskId),
      toggle: () => toggleRow(row),
      moveEarlier: () => actions.moveByDays(taskId, -1),
      moveLater: () => actions.moveByDays(taskId, 1),
      lengthen: () => actions.resizeByDays(taskId, 1),
      shorten: () => actions.resizeByDays(taskId, -1),
      link: () => selection.setMode({ kind: 'link', taskId, rowKey: row.key }),
      moveTo: () => selection.setMode({ kind: 'move', taskId, rowKey: row.key }),
      addBelow: () => selection.setMode({ kind: 'compose', taskId, rowKey: row.key }),
      selectSeveral: () => startMultiSelect(row),
    };
    handlers[actionName]?.();
  });

  return useMemo(
    () => ({ pressRow, startMultiSelect, toggleRow, revealSpan, runAccessibilityAction }),
    [pressRow, startMultiSelect, toggleRow, revealSpan, runAccessibilityAction],
  );
}
