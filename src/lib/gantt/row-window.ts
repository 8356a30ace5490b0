import { clamp } from '../clamp';
import type { ScheduledTask } from '../schedule/types';
import type { GanttRow } from './rows';
import type { DaySpan } from './time-scale';

/** A run of rows. */
export interface RowRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** A bar on the day counts for this many bars that are only in view. */
const ACTIVE_BAR_WEIGHT = 3;
const MAX_INDENT_LEVEL = 3;

/** Returns the task whose bar represents work in `row`; null for a group, and for a summary above its children. */
function findWorkNode(row: GanttRow): ScheduledTask | null {
  return row.kind === 'group' || (row.node.isSummary && row.isExpanded !== false) ? null : row.node;
}

function isInSpan({ startDay, finishDay }: ScheduledTask, span: DaySpan): boolean {
  return finishDay + 1 > span.startDay && startDay < span.endDay;
}

/** Returns the row whose work is nearest in time to `day`. */
function findNearestRowIndex(rows: readonly GanttRow[], day: number): number {
  let nearest = { rowIndex: 0, distance: Infinity };
  rows.forEach((row, rowIndex) => {
    const node = findWorkNode(row);
    const distance = node === null ? Infinity : Math.abs(clamp(day, node.startDay, node.finishDay) - day);
    if (distance < nearest.distance) nearest = { rowIndex, distance };
  });
  return nearest.rowIndex;
}

/**
 * Returns the top row of the `visibleRowCount` rows that show the most work on `day` and in `visibleSpan`. The first
 * row with work on that day is often one long task among finished ones.
 */
export function findTopRowIndexForDay(
  rows: readonly GanttRow[],
  day: number,
  visibleSpan: DaySpan,
  visibleRowCount: number,
): number {
  const daySpan = { startDay: Math.floor(day), endDay: Math.floor(day) + 1 };
  const weights = rows.map((row): number => {
    const node = findWorkNode(row);
    if (node === null) return 0;
    return isInSpan(node, daySpan) ? ACTIVE_BAR_WEIGHT : Number(isInSpan(node, visibleSpan));
  });
  let best = { lastIndex: 0, weight: 0 };
  let windowWeight = 0;
  weights.forEach((weight, lastIndex) => {
    windowWeight += weight - (weights[lastIndex - visibleRowCount] ?? 0);
    if (windowWeight > best.weight) best = { lastIndex, weight: windowWeight };
  });

  const firstIndex = best.lastIndex - visibleRowCount + 1;
  let topIndex =
    best.weight === 0
      ? findNearestRowIndex(rows, day)
      : weights.findIndex((weight, index) => index >= firstIndex && weight > 0);
  // The summaries directly above are included while no counted row leaves the bottom.
  while (topIndex > Math.max(0, firstIndex) && findWorkNode(rows[topIndex - 1]) === null) topIndex--;
  return Math.max(0, Math.min(topIndex, rows.length - visibleRowCount));
}

/**
 * Returns the start day of the bar from which `visibleSpan`'s length shows the most of the bars of `rows`. Returns
 * null when one of them is in `visibleSpan` already, or when they have none.
 */
export function findDayWithBars(rows: readonly GanttRow[], visibleSpan: DaySpan): number | null {
  const nodes = rows.map(findWorkNode).filter((node) => node !== null);
  if (nodes.some((node) => isInSpan(node, visibleSpan))) return null;
  const dayCount = visibleSpan.endDay - visibleSpan.startDay;
  let best: { day: number; barCount: number } | null = null;
  for (const { startDay } of nodes) {
    const barCount = nodes.filter((node) => isInSpan(node, { startDay, endDay: startDay + dayCount })).length;
    if (best === null || barCount > best.barCount) best = { day: startDay, barCount };
  }
  return best?.day ?? null;
}

/** Returns the depth that has no indent while `topRow` is first in view: that of the summary that it is in, or is. */
export function getBaseDepth(topRow: GanttRow | undefined): number {
  if (topRow?.kind !== 'task') return 0;
  return topRow.node.isSummary && topRow.isExpanded !== false ? topRow.depth : Math.max(0, topRow.depth - 1);
}

export function getIndentLevel(depth: number, baseDepth: number): number {
  return clamp(depth - baseDepth, 0, MAX_INDENT_LEVEL);
}
