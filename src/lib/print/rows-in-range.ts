import type { EpochDay } from '../calendar/epoch-day';
import { isTaskInRange, type DayRange } from '../gantt/date-window';
import { NO_ROW, type RowList } from '../gantt/rows';

/** Keeps the rows that `isTaskInRange` accepts, and the summaries and groups above them. */
export function selectRowsInRange({ rows, rowIndexes }: RowList, range: DayRange, referenceDay: EpochDay): RowList {
  const depths = rows.map((row) => (row.kind === 'group' ? -1 : row.depth));
  const isKept = new Array<boolean>(rows.length);
  // Going upwards, a row with rows under it is kept when the nearest kept row is one of those.
  let nearestKeptDepth = -Infinity;
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index];
    const hasRowsUnder = depths[index + 1] > depths[index];
    isKept[index] = hasRowsUnder
      ? nearestKeptDepth > depths[index]
      : row.kind === 'task' && isTaskInRange(row.node, range, referenceDay);
    nearestKeptDepth = isKept[index] ? depths[index] : Math.min(nearestKeptDepth, depths[index]);
  }

  let keptCount = 0;
  const newIndexes = isKept.map((isRowKept) => (isRowKept ? keptCount++ : NO_ROW));
  const getNewIndex = (rowIndex: number): number => (rowIndex === NO_ROW ? NO_ROW : newIndexes[rowIndex]);
  return {
    rows: rows
      .filter((_row, index) => isKept[index])
      .map((row) => (row.kind === 'task' ? { ...row, parentRowIndex: getNewIndex(row.parentRowIndex) } : row)),
    rowIndexes: rowIndexes.map(getNewIndex),
  };
}
