import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { clamp } from '@/lib/clamp';
import type { RowRange } from '@/lib/gantt/row-window';

import type { Panes } from './use-panes';

/** The position of a row after a jump, as a fraction of the list's height. */
const JUMP_POSITION = 0.25;
/** The toast about an edit appears just above the docked card, where it must not cover the edited row. */
const TOAST_CLEARANCE = 96;
const MAX_CLEARANCE_RATIO = 0.25;
/** Taller than the task card at the default text size, so that selecting a row does not resize the content. */
const MIN_FOOTER_HEIGHTS = { regular: 260, short: 160 };

export interface ScrollPosition {
  offset: number;
  /** The offset that the app last scrolled to. It differs from `offset` after a scroll by the user. */
  requestedOffset: number;
  isDragging: boolean;
  /** How many times a new query has scrolled the list to its top. */
  resetCount: number;
}

/** The vertical position of the list of rows. */
export interface RowScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Outside React's state, so that a scroll renders only the components that subscribe to it. */
  position: StoreApi<ScrollPosition>;
  listHeight: number;
  /** The height of the list above the docked card. */
  visibleHeight: number;
  /** The rows that fit whole in `listHeight`. */
  visibleRowCount: number;
  /** Of the rows and the space after them, which lets the last row scroll above the docked card and a toast. */
  contentHeight: number;
  setListHeight(height: number): void;
  /** Returns the y of a row's top edge in the list's frame. */
  getRowTop(rowIndex: number): number;
  getVisibleRange(): RowRange;
  /** Puts the row at the top, with no animation. */
  jumpToRow(rowIndex: number): void;
  /** Scrolls the minimum distance that shows the row above the docked card and a toast. */
  revealRow(rowIndex: number): void;
}

interface RowScrollOptions {
  panes: Panes;
  rowCount: number;
  dockHeight: number;
  initialTopRowIndex: number;
}

export function useRowScroll({ panes, rowCount, dockHeight, initialTopRowIndex }: RowScrollOptions): RowScroll {
  const { rowHeight } = panes;
  const scrollViewRef = useRef<ScrollView>(null);
  const [position] = useState(() => {
    const offset = initialTopRowIndex * rowHeight;
    return createStore<ScrollPosition>(() => ({ offset, requestedOffset: offset, isDragging: false, resetCount: 0 }));
  });
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const listHeight = measuredHeight ?? panes.estimatedListHeight;
  const visibleHeight = Math.max(0, listHeight - dockHeight);
  const visibleRowCount = Math.max(1, Math.floor(listHeight / rowHeight));
  const footerHeight = Math.max(MIN_FOOTER_HEIGHTS[panes.isShort ? 'short' : 'regular'], dockHeight + TOAST_CLEARANCE);
  const contentHeight = Math.max(listHeight, rowCount * rowHeight + footerHeight);
  const maxOffset = contentHeight - listHeight;
  const getOffset = (): number => position.getState().offset;

  function scrollToOffset(y: number, isAnimated: boolean): void {
    const requestedOffset = clamp(y, 0, maxOffset);
    // The rows of a jump mount at once, without waiting for its scroll event.
    position.setState(isAnimated ? { requestedOffset } : { requestedOffset, offset: requestedOffset });
    scrollViewRef.current?.scrollTo({ y: requestedOffset, animated: isAnimated });
  }

  const previousRowHeightRef = useRef(rowHeight);
  const keepTopRow = useEffectEvent(() => {
    const offset = (getOffset() * rowHeight) / previousRowHeightRef.current;
    previousRowHeightRef.current = rowHeight;
    if (offset !== getOffset() || offset > maxOffset) scrollToOffset(offset, false);
  });
  useEffect(() => keepTopRow(), [rowHeight, maxOffset]);

  return {
    scrollViewRef,
    position,
    listHeight,
    visibleHeight,
    visibleRowCount,
    contentHeight,
    setListHeight: setMeasuredHeight,
    getRowTop: (rowIndex) => rowIndex * rowHeight - getOffset(),
    getVisibleRange() {
      const startIndex = Math.round(getOffset() / rowHeight);
      return { startIndex, endIndex: startIndex + visibleRowCount };
    },
    jumpToRow: (rowIndex) => scrollToOffset(rowIndex * rowHeight, false),
    revealRow(rowIndex) {
      const y = rowIndex * rowHeight;
      const clearance = Math.min(TOAST_CLEARANCE, visibleHeight * MAX_CLEARANCE_RATIO);
      const offset = clamp(getOffset(), Math.min(y, y + rowHeight + clearance - visibleHeight), y);
      const distance = Math.abs(offset - getOffset());
      // Animating across a long plan would render every intermediate row.
      if (distance > listHeight) scrollToOffset(y - visibleHeight * JUMP_POSITION, false);
      else if (distance >= 1) scrollToOffset(offset, true);
    },
  };
}

/** Returns the first of `rowCount` rows that is at least half in view, and renders the caller when that changes. */
export function useTopRowIndex(position: RowScroll['position'], rowHeight: number, rowCount: number): number {
  return useStore(position, ({ offset }) => clamp(Math.round(offset / rowHeight), 0, Math.max(0, rowCount - 1)));
}
