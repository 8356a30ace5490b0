import { mapInBatches, type Job } from '../../../jobs/job';
import { isEmptyValue } from '../terms/keywords';
import { createTermLookup, normalizeCharacters } from '../../../text/term-index';
import { quoteCellText } from './cell-reader';
import { isRepeatedHeader } from './flatten-sections';
import { getCell, getCellText, getFieldText, isFilled, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';
import type { TableWarnings } from './table-warnings';

export interface TaskRow extends Row {
  name: string;
  /** The width of the white space before the name. */
  leadingSpaceCount: number;
  /** The indentation that the name's cell style and its distance from the name column give. */
  cellIndent: number;
  /** False for a row with no date, duration or link. */
  hasSchedule: boolean;
  /** The last value of the group column up to this row, or else its `sectionName`. */
  groupName?: string;
}

const TAB_WIDTH = 4;
const MAX_INSTRUCTION_LENGTH = 120;
const NUMBERING = /^[\d.,]*$/;
const HORIZONTAL_RULE = /^[-=_*~`]{3,}$/;
const LETTER = /[a-z\u00c0-\ud7ff]/i;
const CODE_BEFORE_NAME = /^\S+\s{2,}/;
// What templates write under their last row, such as "Insert new rows ABOVE this one".
const INSTRUCTION =
  /\b(?:insert|add)\b.*\b(?:rows?|tasks?)\b.*\b(?:(?:above|below) this|here)\b|zeilen.*(?:über|oberhalb)|lignes.*dessus|filas.*encima/i;
const ZERO_OR_ERROR = /^(?:0|0:00|#.*)$/;
const SCHEDULE_FIELDS: TableField[] = ['start', 'finish', 'duration', 'predecessors', 'successors'];

const findTotalLabel = createTermLookup([
  [
    true,
    `Total, Totals, Subtotal, Grand total, Project total, Total cost, Total duration, Total days, Sum, Summe, Gesamt,
    Gesamtsumme, Zwischensumme, Insgesamt, Sous-total, Total général, Somme, Suma, Totales, Total geral, Soma, Totale,
    Totaal, Итого, Всего, 合計, 合计, 总计, 總計`,
  ],
]);

const findSubtaskHeader = createTermLookup([
  [
    true,
    `Subtask, Subtasks, Sub-activity, Teilaufgabe, Unteraufgabe, Sous-tâche, Sous-tâches, Subtarea, Subtareas, Subtarefa,
     Sottoattività`,
  ],
]);

export function isSubtaskHeader(header = ''): boolean {
  return findSubtaskHeader(header) ?? false;
}

/** Returns the name column and the columns after it into which people shift the names of subtasks. */
function listNameColumns({ headers, columnIndexes }: Table<TableField>): number[] {
  const indexes = [columnIndexes.name!];
  const mappedIndexes = Object.values(columnIndexes);
  const hasSubtaskNames = (index: number): boolean =>
    (headers[index] === '' || isSubtaskHeader(headers[index])) && !mappedIndexes.includes(index);
  for (let index = indexes[0] + 1; hasSubtaskNames(index); index++) indexes.push(index);
  return indexes;
}

function hasValue(table: Table<TableField>, row: Row, field: TableField): boolean {
  const text = getFieldText(table, row, field);
  return !isEmptyValue(text) && !ZERO_OR_ERROR.test(text);
}

/** Spellings that differ in case, Unicode form or a final period name one group. */
function toGroupKey(name: string): string {
  return normalizeCharacters(name).toLowerCase().replace(/\.$/, '');
}

function getLeadingSpace(text: string): string {
  return text.slice(0, text.length - text.trimStart().length);
}

function toTaskRow(table: Table<TableField>, nameColumns: number[], row: Row): TaskRow {
  const nameIndex = nameColumns.find((index) => !NUMBERING.test(getCellText(row.cells[index]))) ?? nameColumns[0];
  const text = String(row.cells[nameIndex] ?? '');
  // Primavera P6 indents its ID column, and writes the code and name of a WBS row there.
  const idText = String(getCell(table, row, 'id') ?? '');
  const codeText = LETTER.test(idText) ? idText : '';
  const [nameSpace, codeSpace] = [getLeadingSpace(text), getLeadingSpace(codeText)];
  const leadingSpace = codeSpace.length > nameSpace.length ? codeSpace : nameSpace;
  return {
    ...row,
    name: text.trim() || codeText.trim().replace(CODE_BEFORE_NAME, ''),
    leadingSpaceCount: leadingSpace.length + (leadingSpace.split('\t').length - 1) * (TAB_WIDTH - 1),
    cellIndent: nameIndex - nameColumns[0] + (row.indents?.[nameIndex] ?? 0),
    hasSchedule: SCHEDULE_FIELDS.some((field) => !isEmptyValue(getFieldText(table, row, field))),
  };
}

/** Recognizes a row with no name that repeats the start and finish of the rows above it, as monday.com's totals do. */
function isDateRangeTotal(table: Table<TableField>, row: TaskRow, rowsAbove: TaskRow[], nextRow?: Row): boolean {
  if (row.name !== '' || hasValue(table, row, 'id') || (nextRow && nextRow.sectionName === row.sectionName))
    return false;
  const repeatsCell = (field: TableField): boolean =>
    hasValue(table, row, field) &&
    rowsAbove.some((other) => getCell(table, other, field) === getCell(table, row, field));
  return repeatsCell('start') && repeatsCell('finish');
}

function isTotalRow(table: Table<TableField>, row: TaskRow): boolean {
  const label = getCellText(row.cells.find(isFilled));
  // A task that is named "Total" has an ID or a link.
  const isNamedTask =
    row.name !== '' &&
    row.name !== getFieldText(table, row, 'id') &&
    (['id', 'wbs', 'predecessors'] as const).some((field) => hasValue(table, row, field));
  if (isNamedTask) return false;
  return !!findTotalLabel(row.name === '' ? label : row.name);
}

/** Recognizes a line of dashes, and the unused rows that templates fill with numbering and formulas. */
function isUnusedRow(table: Table<TableField>, row: TaskRow): boolean {
  if (row.name !== '')
    return (
      HORIZONTAL_RULE.test(row.name) &&
      !(['id', 'start', 'duration'] as const).some((field) => /\w/.test(getFieldText(table, row, field)))
    );
  const fields: TableField[] = 'start' in table.columnIndexes ? ['start', 'finish', 'predecessors'] : SCHEDULE_FIELDS;
  return !fields.some((field) => hasValue(table, row, field));
}

/** Returns the index of the first remark under the table: lone cells after an empty row, below scheduled tasks. */
function findFooterIndex(rows: TaskRow[]): number {
  let footerIndex = rows.length;
  let index = rows.length - 1;
  for (; index > 0 && !rows[index].hasSchedule && rows[index].cells.filter(isFilled).length === 1; index--) {
    if (rows[index].number > rows[index - 1].number + 1) footerIndex = index;
  }
  return rows[index]?.hasSchedule ? footerIndex : rows.length;
}

/** Returns the rows of `table` that are tasks. */
export function* selectTaskRows(table: Table<TableField>, warnings: TableWarnings): Job<TaskRow[]> {
  const nameColumns = listNameColumns(table);
  function reportSkippedRow({ number, cells, name }: TaskRow): void {
    warnings.add('skipped-row', `Row ${number}: ${quoteCellText(name || getCellText(cells.find(isFilled)))}`);
  }

  const rows: TaskRow[] = [];
  let groupName = '';
  yield* mapInBatches(table.rows, (sheetRow, index) => {
    const row = toTaskRow(table, nameColumns, sheetRow);
    if (isRepeatedHeader(table, row)) return;
    const rowGroupName = getFieldText(table, row, 'group');
    if (rowGroupName !== '' && toGroupKey(rowGroupName) !== toGroupKey(groupName)) groupName = rowGroupName;
    row.groupName = groupName || row.sectionName;
    const isGroupHeading = row.name === '' && rowGroupName !== '';
    const isInstruction = !row.hasSchedule && INSTRUCTION.test(row.name.slice(0, MAX_INSTRUCTION_LENGTH));
    if (isInstruction || isTotalRow(table, row)) reportSkippedRow(row);
    else if (isDateRangeTotal(table, row, rows, table.rows[index + 1])) reportSkippedRow(row);
    else if (!isGroupHeading && !isUnusedRow(table, row)) rows.push(row);
    const isCsv = table.sheet.name === undefined;
    if (isCsv && table.headers.length > 0 && row.cells.slice(table.headers.length).some(isFilled)) {
      warnings.add('extra-cells', `Row ${row.number}: ${quoteCellText(row.name)}`);
    }
  });
  rows.splice(findFooterIndex(rows)).forEach(reportSkippedRow);
  return rows;
}
