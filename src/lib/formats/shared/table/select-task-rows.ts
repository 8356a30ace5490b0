import { mapInBatches, type Job } from '../../../jobs/job';
import { isEmptyValue } from '../terms/keywords';
import { createTermLookup } from '../../../text/term-index';
import { quoteCellText } from './cell-reader';
import { getCellText, getFieldText, isFilled, type Row, type Table } from './sheet';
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
}

const TAB_WIDTH = 4;
const NUMBERING = /^[\d.,]*$/;
const HORIZONTAL_RULE = /^[-=_*~`]{3,}$/;
const ZERO_OR_ERROR = /^(?:0|0:00|#.*)$/;
const SCHEDULE_FIELDS: TableField[] = ['start', 'finish', 'duration', 'predecessors', 'successors'];

const findTotalLabel = createTermLookup([
  [
    true,
    `Total, Totals, Subtotal, Grand total, Project total, Total cost, Total duration, Total days, Sum, Summe, Gesamt,
    Gesamtsumme, Zwischensumme, Insgesamt, Sous-total, Total général, Somme, Suma, Totales, Total geral, Soma, Totale`,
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
  const holdsSubtasks = (index: number): boolean =>
    (headers[index] === '' || isSubtaskHeader(headers[index])) && !mappedIndexes.includes(index);
  for (let index = indexes[0] + 1; holdsSubtasks(index); index++) indexes.push(index);
  return indexes;
}

function hasValue(table: Table<TableField>, row: Row, field: TableField): boolean {
  const text = getFieldText(table, row, field);
  return !isEmptyValue(text) && !ZERO_OR_ERROR.test(text);
}

function toTaskRow(table: Table<TableField>, nameColumns: number[], row: Row): TaskRow {
  const nameIndex = nameColumns.find((index) => !NUMBERING.test(getCellText(row.cells[index]))) ?? nameColumns[0];
  const text = String(row.cells[nameIndex] ?? '');
  const leadingSpace = text.slice(0, text.length - text.trimStart().length);
  return {
    ...row,
    name: text.trim(),
    leadingSpaceCount: leadingSpace.length + (leadingSpace.split('\t').length - 1) * (TAB_WIDTH - 1),
    cellIndent: nameIndex - nameColumns[0] + (row.indents?.[nameIndex] ?? 0),
    hasSchedule: SCHEDULE_FIELDS.some((field) => !isEmptyValue(getFieldText(table, row, field))),
  };
}

function isRepeatedHeader({ headers }: Table<TableField>, { cells }: Row): boolean {
  return headers.length > 1 && headers.every((header, index) => header === getCellText(cells[index]));
}

function isTotalRow(table: Table<TableField>, row: TaskRow): boolean {
  const label = getCellText(row.cells.find(isFilled));
  // A task that is really called "Total" has an ID or a link.
  const isNamedTask =
    row.name !== '' && (['id', 'wbs', 'predecessors'] as const).some((field) => hasValue(table, row, field));
  if (isNamedTask) return false;
  return !!findTotalLabel(row.name === '' ? label : row.name);
}

/** Recognizes a line of dashes, and the spare rows that templates fill with numbering and formulas. */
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
  function reportSkippedRow({ number, cells }: Row): void {
    warnings.add('skipped-row', `Row ${number}: ${quoteCellText(getCellText(cells.find(isFilled)))}`);
  }

  const rows: TaskRow[] = [];
  yield* mapInBatches(table.rows, (sheetRow) => {
    const row = toTaskRow(table, nameColumns, sheetRow);
    if (isTotalRow(table, row)) reportSkippedRow(row);
    else if (!isUnusedRow(table, row) && !isRepeatedHeader(table, row)) rows.push(row);
    const isCsv = table.sheet.name === undefined;
    if (isCsv && table.headers.length > 0 && row.cells.slice(table.headers.length).some(isFilled)) {
      warnings.add('extra-cells', `Row ${row.number}: ${quoteCellText(row.name)}`);
    }
  });
  rows.splice(findFooterIndex(rows)).forEach(reportSkippedRow);
  return rows;
}
