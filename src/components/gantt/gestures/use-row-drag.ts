import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/vanilla/shallow';

import { clamp } from '@/lib/clamp';
import { findRowDrop, type RowDrop } from '@/lib/gantt/row-drop';
import { isOutlineOrder } from '@/lib/gantt/row-query';
import type { TaskRow } from '@/lib/gantt/rows';
import { useServices } from '@/services/services-context';

import { useTaskActions } from '../../task-actions/use-task-actions';
import type { RowActions } from '../chart/use-row-actions';
import type { Gantt } from '../use-gantt';
import { useStableCallback } from '../../common/use-stable-callback';
import { LONG_PRESS_MS } from './use-link-drag';

/** A press that moves less than this is a long press, not a drag. */
const MIN_DRAG_DISTANCE = 10;
/** The horizontal distance that changes the drop's depth by one. */
const DEPTH_STEP_WIDTH = 28;
const AUTO_SCROLL_INTERVAL_MS = 110;

/** The pointer's offset from its start, in window coordinates, which a scroll does not change. */
interface Translation {
  x: number;
  y: number;
}

export interface RowDrag {
  row: TaskRow;
  rowIndex: number;
  /** The y of the row in the list's frame when it was pressed. */
  rowTop: number;
  /** Null until the pointer moves. `lineY` is in the list's frame. */
  drop: (RowDrop & { lineY: number }) | null;
}

interface RowDragControls {
  rowDrag: RowDrag | null;
  translationY: SharedValue<number>;
  /** It attaches to the content of the list, and ignores a press in its chart pane. */
  rowGesture: PanGesture;
}

interface GestureOptions {
  origin: SharedValue<Translation>;
  translationY: SharedValue<number>;
  windowX: number;
  listWidth: number;
  onStart(contentY: number): void;
  onMove(translation: Translation): void;
  onEnd(isCompleted: boolean): void;
}

function createRowGesture(options: GestureOptions): PanGesture {
  const { origin, translationY, windowX, listWidth, onStart, onMove, onEnd } = options;
  return Gesture.Pan()
    .withTestId('row-drag')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ absoluteX, absoluteY, y }) => {
      'worklet';
      origin.set({ x: absoluteX, y: absoluteY });
      translationY.set(0);
      if (absoluteX - windowX < listWidth) scheduleOnRN(onStart, y);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const translation = { x: absoluteX - origin.get().x, y: absoluteY - origin.get().y };
      translationY.set(translation.y);
      scheduleOnRN(onMove, translation);
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      scheduleOnRN(onEnd, isCompleted);
    });
}

/**
 * A long press on a name starts a drag that moves its row in the outline. A release without a drag starts
 * multi-select, as the press itself does while the rows are not in outline order.
 */
export function useRowDrag(gantt: Gantt, { startMultiSelect }: RowActions): RowDragControls {
  const { panes, rows, selection, rowScroll } = gantt;
  const { rowHeight, windowX, listWidth } = panes;
  const { haptics } = useServices();
  const actions = useTaskActions();
  const origin = useSharedValue<Translation>({ x: 0, y: 0 });
  const translationY = useSharedValue(0);
  const [rowDrag, setRowDrag] = useState<RowDrag | null>(null);
  // Gesture events can arrive between two renders.
  const latestRef = useRef<{ drag: RowDrag; translation: Translation } | null>(null);

  const onStart = useStableCallback((contentY: number) => {
    const rowIndex = Math.floor(contentY / rowHeight);
    const row = rows.rowList.rows[rowIndex];
    if (row?.kind !== 'task') return;
    const isFocusRoot = row.node.task.id === rows.query.focusTaskId;
    if (selection.mode.kind === 'multiple' || !isOutlineOrder(rows.query) || isFocusRoot) {
      startMultiSelect(row);
      return;
    }
    haptics.playSelection();
    // The chart would otherwise scroll to keep the selected row in view.
    selection.setMode({ kind: 'idle' });
    const drag = { row, rowIndex, rowTop: rowScroll.getRowTop(rowIndex), drop: null };
    latestRef.current = { drag, translation: { x: 0, y: 0 } };
    setRowDrag(drag);
  });

  const onMove = useStableCallback((translation: Translation) => {
    if (latestRef.current === null) return;
    const { drag } = latestRef.current;
    if (drag.drop === null && Math.hypot(translation.x, translation.y) < MIN_DRAG_DISTANCE) return;
    const centerY = clamp(drag.rowTop + rowHeight / 2 + translation.y, 0, rowScroll.visibleHeight);
    const rowDrop = findRowDrop(rows.rowList.rows, drag.rowIndex, {
      gapIndex: Math.round((centerY - rowScroll.getRowTop(0)) / rowHeight),
      depthOffset: Math.trunc(translation.x / DEPTH_STEP_WIDTH),
      isFocused: rows.query.focusTaskId !== null,
    });
    const drop = { ...rowDrop, lineY: rowScroll.getRowTop(rowDrop.gapIndex) };
    latestRef.current = { drag: shallow(drop, drag.drop) ? drag : { ...drag, drop }, translation };
    setRowDrag(latestRef.current.drag);
  });

  const onEnd = useStableCallback((isCompleted: boolean) => {
    const drag = latestRef.current?.drag;
    latestRef.current = null;
    setRowDrag(null);
    if (drag === undefined || !isCompleted) return;
    if (drag.drop === null) startMultiSelect(drag.row);
    else void actions.moveInOutline([drag.row.node.task.id], drag.drop);
  });

  /** Scrolls by one row while the dragged row is at the top or the bottom edge of the list. */
  const scrollAtEdge = useStableCallback(() => {
    if (latestRef.current === null) return;
    const { drag, translation } = latestRef.current;
    const top = drag.rowTop + translation.y;
    const isAtTop = translation.y < 0 && top < rowHeight / 2;
    const isAtBottom = translation.y > 0 && top + rowHeight > rowScroll.visibleHeight - rowHeight / 2;
    if (!isAtTop && !isAtBottom) return;
    rowScroll.jumpToRow(rowScroll.getVisibleRange().startIndex + (isAtTop ? -1 : 1));
    onMove(translation);
  });
  const isDragging = Boolean(rowDrag?.drop);
  useEffect(() => {
    if (!isDragging) return;
    const intervalId = setInterval(scrollAtEdge, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging, scrollAtEdge]);

  const rowGesture = useMemo(
    () => createRowGesture({ origin, translationY, windowX, listWidth, onStart, onMove, onEnd }),
    [origin, translationY, windowX, listWidth, onStart, onMove, onEnd],
  );
  return { rowDrag, translationY, rowGesture };
}
