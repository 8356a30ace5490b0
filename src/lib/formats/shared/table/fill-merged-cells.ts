import { addToGroup } from '../../../collections';
import { findColumnField, type Cell, type MergedCell, type Table } from './sheet';
import type { TableField } from './table-fields';

// An amount that covers several rows is their total, and repeating it would multiply it.
const TOTAL_FIELDS: (TableField | null)[] = ['cost', 'actualCost', 'price', 'actualPrice', 'baselineCost'];

/** Repeats each merged cell under the header in every filled row that it covers. */
export function fillMergedCells(table: Table<TableField>): Table<TableField> {
  const { mergedCells = [] } = table.sheet;
  if (mergedCells.length === 0) return table;
  const mergedCellsByRow = new Map<number, MergedCell[]>();
  for (const mergedCell of mergedCells) {
    const { columnIndex, firstRowNumber } = mergedCell;
    if (TOTAL_FIELDS.includes(findColumnField(table, columnIndex))) continue;
    addToGroup(mergedCellsByRow, firstRowNumber, mergedCell);
  }

  const openCellsByColumn = new Map<number, { cell: Cell | undefined; lastRowNumber: number }>();
  const rows = table.rows.map((row) => {
    const cells = [...row.cells];
    openCellsByColumn.forEach(({ cell, lastRowNumber }, columnIndex) => {
      if (row.number <= lastRowNumber) cells[columnIndex] = cell;
    });
    for (const { columnIndex, lastRowNumber } of mergedCellsByRow.get(row.number) ?? []) {
      openCellsByColumn.set(columnIndex, { cell: cells[columnIndex], lastRowNumber });
    }
    return { ...row, cells };
  });
  return { ...table, rows };
}
