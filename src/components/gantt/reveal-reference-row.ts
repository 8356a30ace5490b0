import { findRowIndexAtDay } from '@/lib/gantt/rows';

import type { Gantt } from './use-gantt';

/** Scrolls the list to the first task that is active on the reference date, or else to the first one after it. */
export function revealReferenceRow({ rows, viewport, rowScroll }: Gantt): void {
  const rowIndex = findRowIndexAtDay(rows.rowList, viewport.referenceDay);
  if (rowIndex !== null) rowScroll.revealRow(rowIndex);
}
