import { countAtMost } from '../../../calendar/working-time';
import { mapInBatches, type Job } from '../../../jobs/job';
import { foldText } from '../../../text/fold-text';
import { normalizeCharacters } from '../../../text/term-index';
import type { TaskRow } from './select-task-rows';
import { getFieldText, type Table } from './sheet';
import type { TableField } from './table-fields';

/** Finds rows by one kind of reference, such as their ID. */
export interface ReferenceIndex {
  /** Returns the indexes of the rows that `reference` names, in ascending order. */
  findRows(reference: string): number[] | undefined;
}

export interface TaskReferences extends Record<'id' | 'wbs' | 'name', ReferenceIndex> {
  /** What else numbers can count in a table without IDs: the rows under the header, or those of the whole sheet. */
  rowNumberings: ReferenceIndex[];
}

// Spreadsheets turn 7 into 007 or 7.0.
const NUMBER_PADDING = /^0+(?=\d)|\.0*$/g;

function toReferenceKey(text: string): string {
  return foldText(normalizeCharacters(text)).replace(NUMBER_PADDING, '');
}

function* indexRows(rows: TaskRow[], getReference: (row: TaskRow, index: number) => string): Job<ReferenceIndex> {
  const indexesByKey = new Map<string, number[]>();
  yield* mapInBatches(rows, (row, index) => {
    const key = toReferenceKey(getReference(row, index));
    if (key !== '' && indexesByKey.get(key)?.push(index) === undefined) indexesByKey.set(key, [index]);
  });
  return { findRows: (reference) => indexesByKey.get(reference) ?? indexesByKey.get(toReferenceKey(reference)) };
}

/** Without an ID column, a task's ID is its position, counted from 1. */
export function* indexTaskReferences(table: Table<TableField>, rows: TaskRow[]): Job<TaskReferences> {
  const hasIds = rows.some((row) => getFieldText(table, row, 'id') !== '');
  const firstRowNumber = table.rows[0]?.number ?? 1;
  const rowNumberings = hasIds
    ? []
    : [
        yield* indexRows(rows, ({ number }) => String(number - firstRowNumber + 1)),
        yield* indexRows(rows, ({ number }) => String(number)),
      ];
  return {
    rowNumberings,
    id: yield* indexRows(rows, (row, index) => (hasIds ? getFieldText(table, row, 'id') : String(index + 1))),
    wbs: yield* indexRows(rows, (row) => getFieldText(table, row, 'wbs')),
    name: yield* indexRows(rows, ({ name }) => name),
  };
}

/** Returns the last of the ascending `rowIndexes` above `fromIndex`, or else the first. */
export function selectNearestRow(rowIndexes: number[], fromIndex: number): number {
  return rowIndexes[Math.max(0, countAtMost(rowIndexes, fromIndex - 1) - 1)];
}

export function findReferencedRows({ id, wbs, name }: TaskReferences, reference: string): number[] | undefined {
  return id.findRows(reference) ?? wbs.findRows(reference) ?? name.findRows(reference);
}
