import { useEffect, useEffectEvent } from 'react';

import type { Gantt } from './use-gantt';

/** Keeps the selected row and its bar in view as the selection, the plan and the query change. */
export function useFollowSelection({ selection, viewport, rowScroll }: Gantt): void {
  const { mode, rowIndex, span, revealRequestCount } = selection;
  // A link starts under the finger, and nothing may move there.
  const isFollowing = mode.kind !== 'link' && span !== null;

  const revealRow = useEffectEvent(() => {
    if (isFollowing) rowScroll.revealRow(rowIndex);
  });
  useEffect(() => revealRow(), [mode, revealRequestCount, rowIndex, rowScroll.visibleHeight]);

  const revealBar = useEffectEvent(() => {
    if (isFollowing) viewport.revealSpan(span);
  });
  useEffect(() => revealBar(), [mode, revealRequestCount, span?.startDay, span?.endDay]);
}
