import { useEffect, useEffectEvent } from 'react';

import { NO_ROW } from '@/lib/gantt/rows';

import type { Gantt } from './use-gantt';

/** Keeps the selected row and its bar in view as the selection, the plan and the query change. */
export function useFollowSelection({ rows, selection, viewport, rowScroll }: Gantt): void {
  const { mode, rowIndex, span } = selection;
  // A link starts under the finger, and nothing may move there.
  const isFollowing = mode.kind !== 'link' && span !== null;
  const { searchText, filters, resourceIds, chainTaskId, sortKey, grouping } = rows.query;

  const scrollToTop = useEffectEvent(() => {
    if (rowIndex === NO_ROW) rowScroll.scrollToTop();
  });
  useEffect(() => scrollToTop(), [searchText, filters, resourceIds, chainTaskId, sortKey, grouping]);

  const revealRow = useEffectEvent(() => {
    if (isFollowing) rowScroll.revealRow(rowIndex);
  });
  useEffect(() => revealRow(), [mode, rowIndex, rowScroll.visibleHeight]);

  const revealBar = useEffectEvent(() => {
    if (isFollowing) viewport.revealSpan(span);
  });
  useEffect(() => revealBar(), [mode, span?.startDay, span?.endDay]);
}
