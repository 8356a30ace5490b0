import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { clamp } from '@/lib/clamp';
import type { GanttRow } from '@/lib/gantt/rows';

/** How far down the list a distant row lands, from 0 to 1. */
const JUMP_POSITION = 0.25;
/** The toast about an edit appears just above the docked card, where it must not cover the edited row. */
const TOAST_CLEARANCE = 96;
const MAX_CLEARANCE_RATIO = 0.25;

/** The vertical position of the list of rows. */
export interface RowScroll {
  listRef: RefObject<FlashListRef<GanttRow> | null>;
  /** The height of the list above the docked card; 0 until it is measured. */
  visibleHeight: number;
  setListHeight(height: number): void;
  setIsListLoaded(isLoaded: boolean): void;
  /** Returns the y of a row's top edge in the list's frame. */
  getRowTop(rowIndex: number): number;
  scrollToTop(): void;
  /** Scrolls as little as it can to show the row clear of the docked card and a toast, as soon as the list can scroll. */
  revealRow(rowIndex: number): void;
}

export function useRowScroll(rowHeight: number, dockHeight: number): RowScroll {
  const listRef = useRef<FlashListRef<GanttRow>>(null);
  const pendingRowIndexRef = useRef<number | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const canScroll = isListLoaded && listHeight > 0;
  const visibleHeight = Math.max(0, listHeight - dockHeight);
  const getOffset = (): number => Math.max(0, listRef.current?.getAbsoluteLastScrollOffset() ?? 0);
  // The list estimates the rows that it has not measured, so its own position is the one to scroll to.
  const getRowY = (rowIndex: number): number => listRef.current?.getLayout(rowIndex)?.y ?? rowIndex * rowHeight;

  function revealRow(rowIndex: number): void {
    pendingRowIndexRef.current = canScroll ? null : rowIndex;
    if (!canScroll) return;
    const y = getRowY(rowIndex);
    const clearance = Math.min(TOAST_CLEARANCE, visibleHeight * MAX_CLEARANCE_RATIO);
    const offset = clamp(getOffset(), y + rowHeight + clearance - visibleHeight, y);
    const distance = Math.abs(offset - getOffset());
    // Animating across a long plan would render every row on the way.
    if (distance > listHeight) void listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: JUMP_POSITION });
    else if (distance >= 1) listRef.current?.scrollToOffset({ offset, animated: true });
  }

  const revealPendingRow = useEffectEvent(() => {
    if (pendingRowIndexRef.current !== null) revealRow(pendingRowIndexRef.current);
  });
  useEffect(() => revealPendingRow(), [canScroll]);

  return {
    listRef,
    visibleHeight,
    setListHeight,
    setIsListLoaded,
    getRowTop: (rowIndex) => getRowY(rowIndex) - getOffset(),
    scrollToTop: () => listRef.current?.scrollToTop(),
    revealRow,
  };
}
