import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { findCountViolation } from '../../model/project-limits';
import type { DraftDependency } from '../draft';
import { isEmptyValue } from '../terms/keywords';
import { isNumericReference, parsePredecessors, type ParsedPredecessor } from '../terms/parse-predecessors';
import { normalizeCharacters } from '../terms/term-index';
import { refuseViolation } from '../unreadable-file-error';
import { createCellReader, type ReadContext } from './cell-reader';
import { getTaskKey } from './read-tasks';
import type { TaskRow } from './select-task-rows';
import { getCell, getCellText, type Table } from './sheet';
import type { TableField } from './table-fields';
import { findReferencedRows, selectNearestRow, type ReferenceIndex, type TaskReferences } from './task-references';

type LinkField = 'predecessors' | 'successors';

const SAMPLE_ROW_COUNT = 500;

/** Scores `index` by the references that it resolves, counting double those that point the usual way. */
function scoreIndex(index: ReferenceIndex, linksByRow: ParsedPredecessor[][], field: LinkField): number {
  let score = 0;
  linksByRow.slice(0, SAMPLE_ROW_COUNT).forEach((links, rowIndex) => {
    for (const { reference } of links) {
      const targetIndex = index.findRows(reference)?.[0];
      if (targetIndex === undefined || targetIndex === rowIndex) continue;
      score += targetIndex < rowIndex === (field === 'predecessors') ? 2 : 1;
    }
  });
  return score;
}

function* readLinkColumn(
  table: Table<TableField>,
  field: LinkField,
  rows: TaskRow[],
  references: TaskReferences,
  context: ReadContext,
): Job<DraftDependency[]> {
  if (!(field in table.columnIndexes)) return [];
  const { reportCell } = createCellReader(table, context);
  const isKnown = (text: string): boolean => findReferencedRows(references, text) !== undefined;
  const isReference = (text: string): boolean => isNumericReference(text) || isKnown(text);

  let linkCount = 0;
  const parseJob = mapInBatches(rows, (row) => {
    const cell = getCell(table, row, field);
    const cellText = normalizeCharacters(getCellText(cell));
    if (cellText === '' || ((isEmptyValue(cellText) || cellText === '0') && !isKnown(cellText))) return [];
    // With a decimal comma, a spreadsheet stores the list "2,3" as the number 2.3.
    const text = typeof cell === 'number' && !isKnown(cellText) ? cellText.replace('.', ',') : cellText;
    const { predecessors, invalidItems } = parsePredecessors(text, context.style, isReference);
    for (const item of invalidItems) reportCell('invalid-cell', row, field, item);
    linkCount += predecessors.length;
    refuseViolation(findCountViolation({ dependencyCount: linkCount }));
    return predecessors;
  });
  const linksByRow = yield* scaleProgress(parseJob, 0, 0.7);

  // "2" can be an ID or a WBS code, and a column uses one kind throughout.
  const { id, wbs, name } = references;
  const mainIndex = scoreIndex(wbs, linksByRow, field) > scoreIndex(id, linksByRow, field) ? wbs : id;
  const findRows = (reference: string): number[] | undefined =>
    mainIndex.findRows(reference) ??
    (reference.includes('.') || !isNumericReference(reference)
      ? findReferencedRows(references, reference)
      : name.findRows(reference));

  const dependencies: DraftDependency[] = [];
  const resolveJob = mapInBatches(linksByRow, (links, rowIndex) => {
    for (const { reference, type, lag } of links) {
      const rowIndexes = findRows(reference);
      if (rowIndexes?.length !== 1) {
        reportCell(rowIndexes ? 'ambiguous-reference' : 'unknown-reference', rows[rowIndex], field, reference);
      }
      if (rowIndexes === undefined) continue;
      const keys = [getTaskKey(selectNearestRow(rowIndexes, rowIndex)), getTaskKey(rowIndex)];
      const [predecessorKey, successorKey] = field === 'predecessors' ? keys : keys.reverse();
      dependencies.push({ predecessorKey, successorKey, type, lag });
    }
  });
  yield* scaleProgress(resolveJob, 0.7, 1);
  return dependencies;
}

export function* readDependencies(
  table: Table<TableField>,
  rows: TaskRow[],
  references: TaskReferences,
  context: ReadContext,
): Job<DraftDependency[]> {
  const fromPredecessors = yield* scaleProgress(
    readLinkColumn(table, 'predecessors', rows, references, context),
    0,
    0.5,
  );
  const fromSuccessors = yield* scaleProgress(readLinkColumn(table, 'successors', rows, references, context), 0.5, 1);
  return fromPredecessors.concat(fromSuccessors);
}
