import type { DraftDependency } from '../draft';
import { isEmptyValue } from '../terms/keywords';
import { splitDate } from '../terms/parse-date';
import { isNumericReference } from '../terms/predecessor-text';
import { splitDateRange } from '../terms/split-date-range';
import { taskHeaderMatcher } from './header-matchers';
import { CUSTOM_PREFIX } from './match-headers';
import type { OutlineEntry } from './read-outline';
import type { TaskRow } from './select-task-rows';
import { getCellText, isFilled, sampleColumn } from './sheet';
import type { TableColumn } from './table-fields';
import type { TableWarnings } from './table-warnings';
import { findReferencedRows, removePageAddresses, type TaskReferences } from './task-references';

const SAMPLE_VALUE_COUNT = 20;
const SAMPLE_ROW_COUNT = 500;
// "1.5" and "1.2.10" are more often an amount and a code.
const NUMBER_OR_CODE = /^\W?[\d.,]+\W?$/;
const DOTTED_DATE = /^\d\d?\.\d\d?\.\d{4}$|^\d\d\.\d\d\.\d\d$/;
const NUMBER_RANGE = /^\d+-\d+$/;
const LIST_SEPARATOR = /\s*[;,\n]\s*/;
const LINK_HEADER = /pred|succ|depend|link|block/i;
const LINK_DETAILS = /:?\s*(?:FS|SS|FF|SF)(?:[\s+-].*)?$/;

function isDate(text: string): boolean {
  if (NUMBER_OR_CODE.test(text)) return DOTTED_DATE.test(text);
  return splitDateRange(text) !== null || (splitDate(text) !== null && !NUMBER_RANGE.test(text));
}

function isDateColumn(rows: TaskRow[], { index }: TableColumn): boolean {
  const values = sampleColumn(rows, index, SAMPLE_VALUE_COUNT).filter((text) => !isEmptyValue(text));
  return values.filter(isDate).length > values.length / 2;
}

/** Returns a test for two row indexes that a link or the outline joins, in either direction. */
function createRelationTest(outline: OutlineEntry[], dependencies: DraftDependency[]) {
  const pairs = new Set(dependencies.map(({ predecessorKey, successorKey }) => `${predecessorKey} ${successorKey}`));
  const rowIndexesByLevel: number[] = [];
  for (const { rowIndex, level } of outline) {
    rowIndexesByLevel[level] = rowIndex;
    pairs.add(`${rowIndexesByLevel[level - 1]} ${rowIndex}`);
  }
  return (a: number, b: number): boolean => a === b || pairs.has(`${a} ${b}`) || pairs.has(`${b} ${a}`);
}

/** Returns whether `column` names other tasks, some of which the import has not related to the task in their row. */
function hasUnusedLinks(
  rows: TaskRow[],
  { index, header }: TableColumn,
  references: TaskReferences,
  areRelated: (a: number, b: number) => boolean,
): boolean {
  const { predecessors, successors } = taskHeaderMatcher.matchHeaders([header]);
  const isLinkHeader = (predecessors ?? successors) !== undefined || LINK_HEADER.test(header);
  const findRows = (reference: string): number[] | undefined =>
    isLinkHeader || !isNumericReference(reference) ? findReferencedRows(references, reference) : undefined;

  let cellCount = 0;
  let referringCount = 0;
  let hasUnusedLink = false;
  rows.slice(0, SAMPLE_ROW_COUNT).forEach(({ cells }, rowIndex) => {
    const text = removePageAddresses(getCellText(cells[index]));
    if (isEmptyValue(text) || cellCount === SAMPLE_VALUE_COUNT) return;
    const items = findRows(text) ? [text] : text.split(LIST_SEPARATOR, SAMPLE_VALUE_COUNT);
    const targets = items.map((item) => findRows(item.replace(LINK_DETAILS, '')));
    cellCount++;
    if (targets.every(Boolean)) referringCount++;
    hasUnusedLink ||= targets.some((indexes) => indexes?.every((target) => !areRelated(rowIndex, target)));
  });
  return hasUnusedLink && (isLinkHeader || referringCount > cellCount / 2);
}

/** Returns whether `column` gives no part of the schedule, and is not marked as a custom field either. */
export function isUnusedColumn({ field, header }: TableColumn): boolean {
  return field === null || (field === 'customField' && !header.startsWith(CUSTOM_PREFIX));
}

interface ImportedRows {
  rows: TaskRow[];
  references: TaskReferences;
  outline: OutlineEntry[];
  dependencies: DraftDependency[];
}

/** Warns about each of `columns` that holds dates or links and gives no part of the schedule. */
export function reportUnusedColumns(
  columns: TableColumn[],
  { rows, references, outline, dependencies }: ImportedRows,
  warnings: TableWarnings,
): void {
  if (columns.length === 0) return;
  const areRelated = createRelationTest(outline, dependencies);
  for (const column of columns) {
    if (hasUnusedLinks(rows, column, references, areRelated)) warnings.add('unused-link-column', column.header);
    else if (isDateColumn(rows, column)) warnings.add('unused-date-column', column.header);
  }
}

/** Returns the indexes of the rows that have a date in one of the unused `columns`. */
export function findRowsWithUnusedDates(columns: TableColumn[], rows: TaskRow[]): number[] {
  const dateColumns = columns.filter((column) => isDateColumn(rows, column));
  return rows.flatMap(({ cells }, rowIndex) =>
    dateColumns.some(({ index }) => isFilled(cells[index])) ? [rowIndex] : [],
  );
}
