import { mapInBatches, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import { parseTimeSpan } from '../../../text/parse-duration';
import { normalizeCharacters } from '../../../text/term-index';
import type { DraftDependency } from '../draft';
import { isEmptyValue, parseDependencyType } from '../terms/keywords';
import { isNumericReference, parsePredecessors, type ParsedPredecessor } from '../terms/predecessor-text';
import { refuseViolation } from '../unreadable-file-error';
import { createCellReader, type ReadContext } from './cell-reader';
import type { LinkField } from './header-matchers';
import { getHeaderStyle } from './match-headers';
import type { RowDates } from './read-row-dates';
import { getTaskKey } from './read-tasks';
import { selectLinkIndex, type LinkListField } from './select-link-numbering';
import type { TaskRow } from './select-task-rows';
import { getCell, getCellText, getFieldText, getHeader, type Table } from './sheet';
import type { TableField } from './table-fields';
import { findReferencedRows, removePageAddresses, selectNearestRow, type TaskReferences } from './task-references';

/** The rows that links can name. */
interface LinkTargets {
  rows: TaskRow[];
  datesByRow: RowDates[];
  references: TaskReferences;
}

// Primavera P6's "Predecessor Details": "A1000: SS 2".
const LINK_DETAILS = /: (FS|SS|FF|SF) (-?)(?=\d)/g;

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
  field: LinkListField,
  { rows, datesByRow, references }: LinkTargets,
  context: ReadContext,
): Job<DraftDependency[]> {
  if (!(field in table.columnIndexes)) return [];
  const { reportCell } = createCellReader(table, context);
  const isKnown = (text: string): boolean => findReferencedRows(references, text) !== undefined;
  const isReference = (text: string): boolean => isNumericReference(text) || isKnown(text);

  const readLinkDetails = createLinkDetailReader(table, context);

  let linkCount = 0;
  const linksByRow = yield* mapInBatches(rows, (row) => {
    const cell = getCell(table, row, field);
    const cellText = removePageAddresses(normalizeCharacters(getCellText(cell))).replace(
      LINK_DETAILS,
      (_, type, sign) => type + (sign || '+'),
    );
    if (cellText === '' || ((isEmptyValue(cellText) || cellText === '0') && !isKnown(cellText))) return [];
    // With a decimal comma, a spreadsheet stores the list "2,3" as the number 2.3.
    const text = typeof cell === 'number' && !isKnown(cellText) ? cellText.replace('.', ',') : cellText;
    const { predecessors, invalidItems } = parsePredecessors(text, context.style, isReference);
    for (const item of invalidItems) reportCell('invalid-cell', row, field, item);
    linkCount += predecessors.length;
    refuseViolation(findCountViolation({ dependencyCount: linkCount }));
    return readLinkDetails(row, predecessors);
  });

  const mainIndex = selectLinkIndex(references, { field, linksByRow, datesByRow }, context);
  const findRows = (reference: string): number[] | undefined =>
    mainIndex.findRows(reference) ??
    (reference.includes('.') || !isNumericReference(reference)
      ? findReferencedRows(references, reference)
      : references.name.findRows(reference));

  const dependencies: DraftDependency[] = [];
  yield* mapInBatches(linksByRow, (links, rowIndex) => {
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
  return dependencies;
}

/** Reads a sheet with one row for each link, such as Primavera P6's TASKPRED. */
function* readLinkTable(
  table: Table<LinkField>,
  references: TaskReferences,
  context: ReadContext,
): Job<DraftDependency[]> {
  const { readValue, reportCell } = createCellReader(table, context);
  const lagStyle = { ...context.style, ...getHeaderStyle(getHeader(table, 'lag')) };
  refuseViolation(findCountViolation({ dependencyCount: table.rows.length }));

  const dependencies: DraftDependency[] = [];
  yield* mapInBatches(table.rows, (row) => {
    const [predecessorKey, successorKey] = (['predecessor', 'successor'] as const).map((field) => {
      const reference = getFieldText(table, row, field);
      const rowIndexes = findReferencedRows(references, reference);
      if (rowIndexes?.length !== 1)
        reportCell(rowIndexes ? 'ambiguous-reference' : 'unknown-reference', row, field, reference);
      return rowIndexes && getTaskKey(rowIndexes[0]);
    });
    if (predecessorKey === undefined || successorKey === undefined) return;
    const type = readValue(row, 'linkType', (cell) => parseDependencyType(String(cell))) ?? 'FS';
    const lag = readValue(row, 'lag', (cell) => parseTimeSpan(String(cell), lagStyle));
    dependencies.push({ predecessorKey, successorKey, type, lag });
  });
  return dependencies;
}

/** Reads the links of `linkTable`, and those beside each task that join a pair of tasks that it does not. */
export function* readDependencies(
  table: Table<TableField>,
  linkTable: Table<LinkField> | null,
  targets: LinkTargets,
  context: ReadContext,
): Job<DraftDependency[]> {
  const listed = linkTable ? yield* readLinkTable(linkTable, targets.references, context) : [];
  const fromPredecessors = yield* readLinkColumn(table, 'predecessors', targets, context);
  const fromSuccessors = yield* readLinkColumn(table, 'successors', targets, context);
  const toPairKey = ({ predecessorKey, successorKey }: DraftDependency): string => `${predecessorKey} ${successorKey}`;
  const listedPairs = new Set(listed.map(toPairKey));
  return listed.concat(fromPredecessors.concat(fromSuccessors).filter((link) => !listedPairs.has(toPairKey(link))));
}
