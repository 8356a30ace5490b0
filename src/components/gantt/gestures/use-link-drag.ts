import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/services-context';

import type { Gantt } from '../use-gantt';
import { useStableCallback } from '../../common/use-stable-callback';

export const LONG_PRESS_MS = 400;

/**
 * The pointer's state, on the UI thread. Each x is from the list's left edge, and each y from the pressed row's top.
 */
export interface LinkPointer {
  rowIndex: number;
  startX: number;
  startY: number;
  x: number;
  y: number;
}

export interface LinkDragControls {
  /** The y of the pressed row in the list's frame during the gesture; otherwise null. */
  rowTop: number | null;
  pointer: SharedValue<LinkPointer>;
  /** The long press that starts a link. It attaches to the content of the list, and ignores a press in its list pane. */
  linkGesture: PanGesture;
}

interface LinkOptions {
  pointer: SharedValue<LinkPointer>;
  windowX: number;
  listWidth: number;
  rowHeight: number;
  onStart(rowIndex: number): void;
  /** `y` is null when the system cancels the gesture. */
  onEnd(rowIndex: number, y: number | null): void;
}

function createLinkDrag({ pointer, windowX, listWidth, rowHeight, onStart, onEnd }: LinkOptions): PanGesture {
  return Gesture.Pan()
    .withTestId('bar-link')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ absoluteX, y }) => {
      'worklet';
      const rowIndex = Math.floor(y / rowHeight);
      const startX = absoluteX - windowX;
      const startY = y - rowIndex * rowHeight;
      pointer.set({ rowIndex, startX, startY, x: startX, y: startY });
      if (startX >= listWidth) scheduleOnRN(onStart, rowIndex);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const { rowIndex, startX, startY } = pointer.get();
      pointer.set({ rowIndex, startX, startY, x: startX + translationX, y: startY + translationY });
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      scheduleOnRN(onEnd, pointer.get().rowIndex, isCompleted ? pointer.get().y : null);
    });
}

/**
 * A long press on a row's part of the chart starts a link. A release over another row completes it; after a release
 * elsewhere, a tap does.
 */
export function useLinkDrag({ panes, rows, selection, rowScroll }: Gantt): LinkDragControls {
  const { haptics } = useServices();
  const [rowTop, setRowTop] = useState<number | null>(null);
  const pointer = useSharedValue<LinkPointer>({ rowIndex: 0, startX: 0, startY: 0, x: 0, y: 0 });
  const { windowX, listWidth, rowHeight } = panes;

  const onStart = useStableCallback((rowIndex: number) => {
    const row = rows.rowList.rows[rowIndex];
    if (row?.kind !== 'task') return;
    haptics.playSelection();
    selection.setMode({ kind: 'link', taskId: row.node.task.id, rowKey: row.key });
    setRowTop(rowScroll.getRowTop(rowIndex));
  });

  const onEnd = useStableCallback((rowIndex: number, y: number | null) => {
    setRowTop(null);
    if (y === null || rowTop === null || selection.mode.kind !== 'link') return;
    const listY = rowScroll.getRowTop(rowIndex) + y;
    const row = rows.rowList.rows[rowIndex + Math.floor(y / rowHeight)];
    if (row?.kind === 'task' && listY >= 0 && listY <= rowScroll.visibleHeight) selection.pressRow(row);
  });

  const linkGesture = useMemo(
    () => createLinkDrag({ pointer, windowX, listWidth, rowHeight, onStart, onEnd }),
    [pointer, windowX, listWidth, rowHeight, onStart, onEnd],
  );
  return { rowTop, pointer, linkGesture };
}
