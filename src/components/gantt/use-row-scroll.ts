import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';

import { clamp } from '@/lib/clamp';
import type { GanttRow } from '@/lib/gantt/rows';

/** The vertical position of the list of rows. */
export interface RowScroll {
  listRef: RefObject<FlashListRef<GanttRow> | null>;
  /** The height of the list above the docked card; 0 until it is measured. */
  visibleHeight: number;
  setListHeight(height: number): void;
  /** Returns the y of a row's top edge in the list's frame. */
  getRowTop(rowIndex: number): number;
  scrollToRow(rowIndex: number): void;
  /** Scrolls as little as it can to show the row clear of the docked card. */
  revealRow(rowIndex: number): void;
}

export function useRowScroll(rowHeight: number, dockHeight: number): RowScroll {
  const listRef = useRef<FlashListRef<GanttRow>>(null);
  const [listHeight, setListHeight] = useState(0);
  const visibleHeight = Math.max(0, listHeight - dockHeight);
  const getOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;

  function scrollToOffset(offset: number): void {
    const distance = Math.abs(offset - getOffset());
    // Animating across a long plan would render every row on the way.
    if (distance >= 1) listRef.current?.scrollToOffset({ offset, animated: distance < listHeight });
  }

  return {
    listRef,
    visibleHeight,
    setListHeight,
    getRowTop: (rowIndex) => rowIndex * rowHeight - getOffset(),
    scrollToRow: (rowIndex) => scrollToOffset(rowIndex * rowHeight),
    revealRow(rowIndex) {
      if (listHeight === 0) return;
      const top = rowIndex * rowHeight;
      scrollToOffset(clamp(getOffset(), top + rowHeight - visibleHeight, top));
    },
  };
}
