import type { EpochDay } from '../calendar/epoch-day';
import { NO_ROW, type RowList } from '../gantt/rows';

/** Both days are included. */
export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** Keeps the rows whose dates touch `range`, and the summaries and groups above them. */
export function selectRowsInRange({ rows, rowIndexes }: RowList, { firstDay, lastDay }: DayRange): RowList {
  const depths = rows.map((row) => (row.kind === 'group' ? -1 : row.depth));
  const isKept = new Array<boolean>(rows.length);
  // Going upwards, a row with rows under it is kept when the nearest kept row is one of those.
  let nearestKeptDepth = -Infinity;
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index];
    const hasRowsUnder = depths[index + 1] > depths[index];
    isKept[index] = hasRowsUnder
      ? nearestKeptDepth > depths[index]
      : row.kind === 'task' && row.node.finishDay >= firstDay && row.node.startDay <= lastDay;
    nearestKeptDepth = isKept[index] ? depths[index] : Math.min(nearestKeptDepth, depths[index]);
  }

  let keptCount = 0;
  const newIndexes = isKept.map((isRowKept) => (isRowKept ? keptCount++ : NO_ROW));
  return {
    rows: rows.filter((_row, index) => isKept[index]),
    rowIndexes: rowIndexes.map((rowIndex) => (rowIndex === NO_ROW ? NO_ROW : newIndexes[rowIndex])),
  };
}
