import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { NO_ROW } from '@/lib/gantt/rows';

import { panToVisibleBars, showRowsFrom } from './chart-navigation';
import type { Gantt } from './use-gantt';

/** A scroll has ended when it sends no event for this long. */
const SCROLL_END_DELAY_MS = 180;

/** Pans the chart to the bars of the visible rows when a scroll leaves none of them in view. */
export function useFollowBars(gantt: Gantt): void {
  const { position } = gantt.rowScroll;
  // A distant pan redraws every row, and the user may be about to scroll again.
  const panToBars = useEffectEvent(() => startTransition(() => panToVisibleBars(gantt)));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = position.subscribe(({ offset, requestedOffset, isDragging }) => {
      clearTimeout(timeout);
      // A programmatic scroll also sets the horizontal position.
      const isUserScroll = Math.abs(offset - requestedOffset) > 1;
      if (isUserScroll && !isDragging) timeout = setTimeout(() => panToBars(), SCROLL_END_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [position]);
}

/**
 * Scrolls to the first rows of a new query, unless a row is selected. Returns the number of such resets, which exceeds
 * `ScrollPosition.resetCount` in the render before each.
 */
export function useFollowQuery(gantt: Gantt): number {
  const queryKey = JSON.stringify({ ...gantt.rows.query, collapsedGroupKeys: null });
  const [previousQueryKey, setPreviousQueryKey] = useState(queryKey);
  const [resetCount, setResetCount] = useState(0);
  if (queryKey !== previousQueryKey) {
    setPreviousQueryKey(queryKey);
    if (gantt.selection.rowIndex === NO_ROW) setResetCount(resetCount + 1);
  }

  const resetScroll = useEffectEvent(() => {
    const { position } = gantt.rowScroll;
    if (position.getState().resetCount === resetCount) return;
    showRowsFrom(gantt, 0);
    position.setState({ resetCount });
  });
  useLayoutEffect(() => resetScroll(), [resetCount]);
  return resetCount;
}

/** Keeps the selected row and its bar in view as the selection, the plan and the query change. */
export function useFollowSelection({ rows, selection, viewport, rowScroll }: Gantt): void {
  const { mode, rowIndex, span, revealRequestCount } = selection;
  // A link drag is anchored to its row, so the list must not scroll.
  const isFollowing = mode.kind !== 'link' && span !== null;

  const revealRow = useEffectEvent(() => {
    if (isFollowing) rowScroll.revealRow(rowIndex);
    // Once the card or the keyboard has closed, a plan that fits the screen shows whole again.
    else if (mode.kind === 'idle' && rows.rowList.rows.length <= rowScroll.visibleRowCount) rowScroll.revealRow(0);
  });
  useEffect(() => revealRow(), [mode, revealRequestCount, rowIndex, rowScroll.visibleHeight]);

  const revealBar = useEffectEvent(() => {
    if (isFollowing) viewport.revealSpan(span);
  });
  useEffect(() => revealBar(), [mode, revealRequestCount, span?.startDay, span?.endDay]);
}
