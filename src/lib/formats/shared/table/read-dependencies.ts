import { mapInBatches, scaleProgress, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import { parseTimeSpan } from '../../../text/parse-duration';
import type { DraftDependency } from '../draft';
import { isEmptyValue, parseDependencyType } from '../terms/keywords';
import { isNumericReference, parsePredecessors, type ParsedPredecessor } from '../terms/parse-predecessors';
import { normalizeCharacters } from '../../../text/term-index';
import { refuseViolation } from '../unreadable-file-error';
import { createCellReader, type ReadContext } from './cell-reader';
import { getHeaderStyle } from './match-headers';
import { getTaskKey } from './read-tasks';
import type { TaskRow } from './select-task-rows';
import { getCell, getCellText, getHeader, type Table } from './sheet';
import type { TableField } from './table-fields';
import { findReferencedRows, selectNearestRow, type ReferenceIndex, type TaskReferences } from './task-references';

type LinkField = 'predecessors' | 'successors';

const SAMPLE_ROW_COUNT = 500;
const USUAL_LINK_SCORE = 2;

/** Scores `index` by the references that it resolves, counting double those that point the usual way. */
function scoreIndex(index: ReferenceIndex, linksByRow: ParsedPredecessor[][], field: LinkField): number {
  let score = 0;
  linksByRow.slice(0, SAMPLE_ROW_COUNT).forEach((links, rowIndex) => {
    for (const { reference } of links) {
      const targetIndex = index.findRows(reference)?.[0];
      if (targetIndex === undefined || targetIndex === rowIndex) continue;
      score += targetIndex < rowIndex === (field === 'predecessors') ? USUAL_LINK_SCORE : 1;
    }
  });
  return score;
}

/** Returns whether each number in `linksByRow` names another task in `index`. */
function resolvesAllNumbers(index: ReferenceIndex, linksByRow: ParsedPredecessor[][]): boolean {
  return linksByRow
    .slice(0, SAMPLE_ROW_COUNT)
    .every((links, rowIndex) =>
      links.every(
        ({ reference }) => !isNumericReference(reference) || (index.findRows(reference)?.[0] ?? rowIndex) !== rowIndex,
      ),
    );
}

/** "2" can be an ID, a WBS code or a row number, and a column uses one kind throughout. */
function selectMainIndex(
  { id, wbs, rowNumberings }: TaskReferences,
  linksByRow: ParsedPredecessor[][],
  field: LinkField,
): ReferenceIndex {
  const idScore = scoreIndex(id, linksByRow, field);
  if (scoreIndex(wbs, linksByRow, field) > idScore) return wbs;
  // One mistyped number must not shift every link, so another numbering has to explain more than a single link does.
  const isBetter = (index: ReferenceIndex): boolean =>
    resolvesAllNumbers(index, linksByRow) && scoreIndex(index, linksByRow, field) > idScore + USUAL_LINK_SCORE;
  return resolvesAllNumbers(id, linksByRow) ? id : (rowNumberings.find(isBetter) ?? id);
}

/** Returns a function that completes the links of a row from its type and lag cells: one value for all, or one each. */
function createLinkDetailReader(table: Table<TableField>, context: ReadContext) {
  const { readValue } = createCellReader(table, context);
  const lagStyle = { ...context.style, ...getHeaderStyle(getHeader(table, 'lag')) };

  function readList<Value>(
    row: TaskRow,
    field: TableField,
    count: number,
    parseItem: (text: string) => Value | null | undefined,
  ): Value[] | undefined {
    return readValue(row, field, (cell) => {
      const items = count === 1 ? [String(cell)] : String(cell).split(String(cell).includes(';') ? ';' : ',');
      const values = items.flatMap((item) => parseItem(item) ?? []);
      return values.length === items.length && [1, count].includes(values.length) ? values : null;
    });
  }

  return (row: TaskRow, links: ParsedPredecessor[]): ParsedPredecessor[] => {
    const types = readList(row, 'linkType', links.length, parseDependencyType) ?? [];
    const lags = readList(row, 'lag', links.length, (text) => parseTimeSpan(text, lagStyle)) ?? [];
    return links.map(({ reference, type, lag }, index) => ({
      reference,
      type: type === 'FS' ? (types[index] ?? types[0] ?? type) : type,
      lag: lag ?? lags[index] ?? lags[0],
    }));
  };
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

  const readLinkDetails = createLinkDetailReader(table, context);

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
    return readLinkDetails(row, predecessors);
  });
  const linksByRow = yield* scaleProgress(parseJob, 0, 0.7);

  const mainIndex = selectMainIndex(references, linksByRow, field);
  const findRows = (reference: string): number[] | undefined =>
    mainIndex.findRows(reference) ??
    (reference.includes('.') || !isNumericReference(reference)
      ? findReferencedRows(references, reference)
      : references.name.findRows(reference));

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
