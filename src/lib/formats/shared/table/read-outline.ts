import { addToGroup } from '../../../collections';
import { mapInBatches, type Job } from '../../../jobs/job';
import { NO_PARENT } from '../../../model/outline';
import { isEmptyValue } from '../terms/keywords';
import { parseNumberCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import type { TaskRow } from './select-task-rows';
import { getFieldText, type Table } from './sheet';
import type { TableField } from './table-fields';
import { findReferencedRows, removePageAddresses, selectNearestRow, type TaskReferences } from './task-references';

/** A task's row and outline level. A list of them is in outline order. */
export interface OutlineEntry {
  rowIndex: number;
  level: number;
}

const CODE_SEPARATOR = /[.,-]/g;
// An arrow or bullet before a code, and the zeros of "2.0".
const CODE_PADDING = /^\W+|(?:\.0*)+$/g;
const MAX_CODE_LENGTH = 600;
const NAME_NUMBERING = /^\d+(?:\.\d+)*(?=\.?\s)/;

/** Makes each row a child of the nearest row above it that has a smaller depth. */
function findParentsByDepth(depths: number[]): number[] {
  const openIndexes: number[] = [];
  return depths.map((depth, index) => {
    while (openIndexes.length > 0 && depths[openIndexes[openIndexes.length - 1]] >= depth) openIndexes.pop();
    const parentIndex = openIndexes[openIndexes.length - 1] ?? NO_PARENT;
    openIndexes.push(index);
    return parentIndex;
  });
}

/** Makes "2.1.3" a child of "2.1", or of "2" when no row has that code. A row with no code stays beside the one above. */
function* findParentsByCode(rows: TaskRow[], getCode: (row: TaskRow) => string): Job<number[]> {
  const indexesByCode = new Map<string, number[]>();
  const codes = yield* mapInBatches(rows, (row, index) => {
    const code = getCode(row).slice(0, MAX_CODE_LENGTH).replace(CODE_SEPARATOR, '.').replace(CODE_PADDING, '');
    addToGroup(indexesByCode, code, index);
    return code;
  });
  let previousParentIndex = NO_PARENT;
  return yield* mapInBatches(codes, (code, index) => {
    if (code === '') return previousParentIndex;
    let parentIndexes: number[] | undefined;
    for (let end = code.lastIndexOf('.'); end > 0 && !parentIndexes; end = code.lastIndexOf('.', end - 1)) {
      parentIndexes = indexesByCode.get(code.slice(0, end));
    }
    previousParentIndex = parentIndexes ? selectNearestRow(parentIndexes, index) : NO_PARENT;
    return previousParentIndex;
  });
}

function findParentsBySpaces(rows: TaskRow[]): number[] {
  const counts = rows.map(({ leadingSpaceCount }) => leadingSpaceCount - rows[0].leadingSpaceCount);
  // A single leading space is a typing error, unless another row has two.
  const isSingleSpaced = counts.includes(1) && counts.includes(2);
  return findParentsByDepth(counts.map((count) => (count > 1 || isSingleSpaced ? count : 0)));
}

/** Recognizes a list that is divided by headings: rows with only a name, each followed by scheduled tasks. */
function findParentsByHeadings(rows: TaskRow[], { warnings }: ReadContext): number[] {
  const isHeading = (row: TaskRow, index: number): boolean => !row.hasSchedule && rows[index + 1]?.hasSchedule;
  const headings = rows.filter(isHeading);
  if (headings.length < 2 || headings[0] !== rows[0]) return rows.map(() => NO_PARENT);
  for (const { name } of headings) warnings.add('heading-row', name);
  return findParentsByDepth(rows.map((row, index) => (isHeading(row, index) ? 0 : 1)));
}

/** Returns the parent of each row, from the first source in the table that gives any. */
function* findParents(
  table: Table<TableField>,
  rows: TaskRow[],
  references: TaskReferences,
  context: ReadContext,
): Job<number[]> {
  const reader = createCellReader(table, context);
  const hasOutline = (parentIndexes: number[]): boolean => parentIndexes.some((index) => index !== NO_PARENT);

  let previousLevel = 1;
  const levels = yield* mapInBatches(rows, (row) => {
    previousLevel = reader.readValue(row, 'outlineLevel', parseNumberCell) ?? previousLevel;
    return previousLevel;
  });
  // A level column takes precedence, also when all its levels are equal.
  if (rows.some((row) => getFieldText(table, row, 'outlineLevel') !== '')) return findParentsByDepth(levels);

  const namedParents = yield* mapInBatches(rows, (row, index) => {
    const reference = removePageAddresses(getFieldText(table, row, 'parent'));
    if (isEmptyValue(reference)) return NO_PARENT;
    const rowIndexes = findReferencedRows(references, reference);
    if (!rowIndexes && reference !== '0') reader.reportCell('unknown-reference', row, 'parent', reference);
    return rowIndexes ? selectNearestRow(rowIndexes, index) : NO_PARENT;
  });
  if (hasOutline(namedParents)) return namedParents;

  for (const field of ['wbs', 'id'] as const) {
    const codeParents = yield* findParentsByCode(rows, (row) => getFieldText(table, row, field));
    if (hasOutline(codeParents)) return codeParents;
  }
  const indentParents = [
    findParentsBySpaces(rows),
    findParentsByDepth(rows.map(({ cellIndent }) => cellIndent)),
    findParentsByDepth(rows.map(({ groupDepth = 0 }) => groupDepth)),
  ].find(hasOutline);
  if (indentParents) return indentParents;
  const numberedParents = yield* findParentsByCode(rows, ({ name }) => NAME_NUMBERING.exec(name)?.[0] ?? '');
  return hasOutline(numberedParents) ? numberedParents : findParentsByHeadings(rows, context);
}

/**
 * Puts each row after its parent, and siblings in the order of the file. A loop of parents is broken at its first row.
 */
function orderRows(parentIndexes: number[]): OutlineEntry[] {
  const childIndexes: number[][] = parentIndexes.map(() => []);
  parentIndexes.forEach((parentIndex, index) => childIndexes[parentIndex]?.push(index));
  const rowIndexes = parentIndexes.map((_, index) => index);
  const rootIndexes = rowIndexes.filter((index) => parentIndexes[index] === NO_PARENT);

  const entries: OutlineEntry[] = [];
  const isListed = parentIndexes.map(() => false);
  for (const rootIndex of rootIndexes.concat(rowIndexes)) {
    const pendingEntries = isListed[rootIndex] ? [] : [{ rowIndex: rootIndex, level: 1 }];
    for (let entry = pendingEntries.pop(); entry !== undefined; entry = pendingEntries.pop()) {
      if (isListed[entry.rowIndex]) continue;
      isListed[entry.rowIndex] = true;
      entries.push(entry);
      for (const rowIndex of childIndexes[entry.rowIndex].reverse())
        pendingEntries.push({ rowIndex, level: entry.level + 1 });
    }
  }
  return entries;
}

export function* readOutline(
  table: Table<TableField>,
  rows: TaskRow[],
  references: TaskReferences,
  context: ReadContext,
): Job<OutlineEntry[]> {
  return orderRows(yield* findParents(table, rows, references, context));
}
