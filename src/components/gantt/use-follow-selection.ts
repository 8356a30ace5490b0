import { useEffect, useEffectEvent } from 'react';

import { getBarSpans } from '@/lib/gantt/bar-spans';
import { NO_ROW } from '@/lib/gantt/rows';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import type { Gantt } from './use-gantt';

/** Keeps the selected row and its bar in view as the selection, the plan and the query change. */
export function useFollowSelection({ project, rows, selection, viewport, rowScroll }: Gantt): void {
  const { mode, rowIndex } = selection;
  const row = rows.rowList.rows[rowIndex];
  // A link starts under the finger, and nothing may move there.
  const isFollowing = mode.kind !== 'link' && row?.kind === 'task';
  const span = isFollowing ? getBarSpans(getSchedule(project))[row.node.index] : null;
  const { searchText, filters, resourceIds, chainTaskId, sortKey, grouping } = rows.query;

  const scrollToTop = useEffectEvent(() => {
    if (rowIndex === NO_ROW) rowScroll.scrollToRow(0);
  });
  useEffect(() => scrollToTop(), [searchText, filters, resourceIds, chainTaskId, sortKey, grouping]);

  const revealRow = useEffectEvent(() => {
    if (isFollowing) rowScroll.revealRow(rowIndex);
  });
  useEffect(() => revealRow(), [mode, rowIndex, rowScroll.visibleHeight]);

  const revealBar = useEffectEvent(() => {
    if (span !== null) viewport.revealSpan(span);
  });
  useEffect(() => revealBar(), [mode, span?.startDay, span?.endDay]);
}
