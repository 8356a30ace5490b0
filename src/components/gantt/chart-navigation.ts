import { findDayWithBars, findTopRowIndexForDay } from '@/lib/gantt/row-window';

import type { Gantt } from './use-gantt';

/** Moves the chart to `day`, and the list to the work on that day. */
export function showWorkOnDay({ rows, viewport, rowScroll }: Gantt, day: number, { isAnimated = true } = {}): void {
  const visibleSpan = viewport.scrollToDate(day, isAnimated);
  rowScroll.jumpToRow(findTopRowIndexForDay(rows.rowList.rows, day, visibleSpan, rowScroll.visibleRowCount));
}

/** Pans the chart to the bars of the visible rows, unless one of them is in view. */
export function panToVisibleBars({ rows, viewport, rowScroll }: Gantt): void {
  const { startIndex, endIndex } = rowScroll.getVisibleRange();
  const day = findDayWithBars(rows.rowList.rows.slice(startIndex, endIndex), viewport.getVisibleSpan());
  if (day !== null) viewport.scrollToStartDay(day);
}

/** Puts a row at the top of the list, with bars in view. */
export function showRowsFrom(gantt: Gantt, rowIndex: number): void {
  gantt.rowScroll.jumpToRow(rowIndex);
  panToVisibleBars(gantt);
}
