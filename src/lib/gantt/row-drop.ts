import { clamp } from '../clamp';
import type { OutlinePosition } from '../edits/move-tasks';
import { listAncestorRowIndexes, type GanttRow, type TaskRow } from './rows';

/** Where a dragged row would be inserted. */
export interface RowDrop extends OutlinePosition {
  /** The insertion line is at the top edge of this row; `rows.length` is under the last. */
  gapIndex: number;
  depth: number;
}

interface DropPointer {
  /** The nearest boundary between rows. */
  gapIndex: number;
  /** The levels dragged to the right. Where a phase ends, it decides between inside and after. */
  depthOffset: number;
  /** True when the first row is a focused summary, which nothing can leave. */
  isFocused: boolean;
}

/** Returns the drop for the row at `rowIndex`. `ganttRows` must be in outline order, with no groups. */
export function findRowDrop(ganttRows: readonly GanttRow[], rowIndex: number, pointer: DropPointer): RowDrop {
  const rows = ganttRows as readonly TaskRow[];
  const draggedDepth = rows[rowIndex].depth;
  let subtreeEndIndex = rowIndex + 1;
  while (rows[subtreeEndIndex]?.depth > draggedDepth) subtreeEndIndex++;

  const minDepth = Number(pointer.isFocused);
  const nearestGapIndex = clamp(pointer.gapIndex, minDepth, rows.length);
  const isOwnGap = nearestGapIndex >= rowIndex && nearestGapIndex <= subtreeEndIndex;
  const gapIndex = isOwnGap ? rowIndex : nearestGapIndex;
  if (gapIndex === 0) return { gapIndex, depth: 0, parentId: null, afterTaskId: null };

  const rowAbove = rows[gapIndex - 1];
  const rowBelow: TaskRow | undefined = rows[isOwnGap ? subtreeEndIndex : gapIndex];
  const depth = clamp(
    draggedDepth + pointer.depthOffset,
    rowBelow?.depth ?? minDepth,
    rowAbove.depth + Number(rowAbove.isExpanded === true),
  );
  const idsByDepth = [...listAncestorRowIndexes(rows, gapIndex - 1), gapIndex - 1].map(
    (index) => rows[index].node.task.id,
  );
  return { gapIndex, depth, parentId: idsByDepth[depth - 1] ?? null, afterTaskId: idsByDepth[depth] ?? null };
}
