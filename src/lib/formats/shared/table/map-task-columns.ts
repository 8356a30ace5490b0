import { isEmptyValue, parseBoolean, parseDependencyType, parsePinnedText } from '../terms/keywords';
import { splitDate } from '../terms/parse-date';
import { findCustomColumns, isGroupHeader } from './custom-columns';
import { taskHeaderMatcher } from './header-matchers';
import { getHeaderUnit } from './match-headers';
import { isSubtaskHeader } from './select-task-rows';
import { findColumnField, getCellText, getColumnLetters, isFilled, sampleColumn, type Table } from './sheet';
import { ColumnMappingError } from './table-errors';
import {
  LIST_FIELDS,
  TABLE_FIELDS,
  type ColumnMapping,
  type TableColumn,
  type TableField,
  type TableSummary,
} from './table-fields';

type ColumnIndexes = Table<TableField>['columnIndexes'];

const SAMPLE_ROW_COUNT = 200;
const TESTED_VALUE_COUNT = 20;
const SHOWN_VALUE_COUNT = 3;
const CODE = /^(?:[A-Z]{1,2}|[A-Z]{0,3}-?\d[\d.]*)$/;
const WHOLE_NUMBER = /^\d+(?:[.,]0+)?$/;
const WORD = /[a-z\u00c0-\uffff]{2}/i;
// In the singular, these number the day or week of a task. In the plural they are its duration.
const PERIOD_HEADER = /^(?:day|week|jour|semaine|d[ií]a|semana)$/i;
// These state the work, which is the duration only when the table has no finish date.
const EFFORT_HEADER = /^(?:\w+ )?(?:hours|estimate|effort|stunden|aufwand|heures|horas|ore)\b/i;
const DURATION_HEADER = /^d(?:ur|au)/i;
const UNIT_LETTER = /[a-z]/i;
const ANY_NAME_HEADER = /name|nom/i;
// Headers match without the word "task", but a bare "Price" is a cost, and a bare "Calendar" is defined nowhere.
const EXPORT_FIELDS: TableField[] = ['calendar', 'price', 'actualPrice'];
const TASK_WORD = /task/i;
const COLUMN_NUMBER = /\s*\d+$/;

function isName(text: string): boolean {
  return WORD.test(text) && !CODE.test(text) && splitDate(text) === null;
}

/** What most values must look like in a column whose header has other meanings too, as "Level" has. */
const VALUE_TESTS: Partial<Record<TableField, (text: string) => boolean>> = {
  outlineLevel: (text) => WHOLE_NUMBER.test(text),
  pinned: (text) => parsePinnedText(text) !== undefined,
  active: (text) => parseBoolean(text) !== undefined,
  milestone: (text) => parseBoolean(text) !== undefined,
  linkType: (text) => parseDependencyType(text.split(/[;,]/)[0]) !== undefined,
};

/** Returns the unmapped column with the most different texts, or undefined when no single column has that. */
function findNameColumn(valuesByColumn: string[][], columnIndexes: ColumnIndexes): number | undefined {
  const mappedIndexes = Object.values(columnIndexes);
  const counts = valuesByColumn.map((values, index) =>
    mappedIndexes.includes(index) ? 0 : new Set(values.filter(isName)).size,
  );
  const maxCount = Math.max(0, ...counts);
  const index = counts.indexOf(maxCount);
  return maxCount > 0 && index === counts.lastIndexOf(maxCount) ? index : undefined;
}

function detectColumns({ headers, rows }: Table<TableField>): ColumnIndexes {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const getValues = (columnIndex: number): string[] =>
    sampleColumn(sampleRows, columnIndex, TESTED_VALUE_COUNT).filter((text) => !isEmptyValue(text));

  function isEffortTheDuration(columnIndex: number): boolean {
    const hasUnit =
      !!getHeaderUnit(headers[columnIndex]) || getValues(columnIndex).some((text) => UNIT_LETTER.test(text));
    return hasUnit && !('finish' in taskHeaderMatcher.matchHeaders(headers));
  }

  function acceptsColumn(field: TableField, columnIndex: number): boolean {
    const header = headers[columnIndex];
    if (PERIOD_HEADER.test(header)) return false;
    if (field === 'duration' && EFFORT_HEADER.test(header) && !DURATION_HEADER.test(header))
      return isEffortTheDuration(columnIndex);
    if (EXPORT_FIELDS.includes(field) && !TASK_WORD.test(header)) return false;
    // A merged header can sit above an empty column, with the names in the next.
    if (field === 'name' && rows.length > 0 && headers[columnIndex + 1] !== '')
      return sampleColumn(sampleRows, columnIndex, 1).length > 0;
    // TeamGantt writes an empty "Resources" beside the column of people.
    if (field === 'resources') return sampleColumn(rows, columnIndex, 1).length > 0;
    const isValid = VALUE_TESTS[field];
    if (isValid === undefined) return true;
    const values = getValues(columnIndex);
    return values.filter(isValid).length >= values.length / 2;
  }

  const columnIndexes = taskHeaderMatcher.matchHeaders(headers, acceptsColumn);
  const { name: nameIndex } = columnIndexes;
  if (nameIndex === undefined) {
    // People often leave the cell above the names empty.
    const firstKnownIndex = Math.min(...Object.values(columnIndexes));
    const index = headers.findIndex(
      (header, index) => header === '' && getValues(index).some((text) => WORD.test(text)),
    );
    if (index >= 0 && index <= firstKnownIndex + 1) return { ...columnIndexes, name: index };
    const { start, finish, duration } = columnIndexes;
    if ((start ?? finish ?? duration) === undefined) return columnIndexes;
    // The name column can have any header, such as "Trade" or "Phase", so in a schedule its values identify it.
    return {
      ...columnIndexes,
      name: findNameColumn(
        headers.map((_, index) => getValues(index)),
        columnIndexes,
      ),
    };
  }
  const hasOnlySubtasks =
    isSubtaskHeader(headers[nameIndex + 1]) && sampleRows.every(({ cells }) => isFilled(cells[nameIndex + 1]));
  if (hasOnlySubtasks) return { ...columnIndexes, group: nameIndex, name: nameIndex + 1 };
  if ('id' in columnIndexes || ANY_NAME_HEADER.test(headers[nameIndex])) return columnIndexes;
  if (!getValues(nameIndex).every((text) => CODE.test(text))) return columnIndexes;

  // "Activity" holds codes such as A and B, which are IDs when another column has the names.
  const otherHeaders = headers.map((header, index) => (index === nameIndex ? '' : header));
  const otherIndexes = taskHeaderMatcher.matchHeaders(otherHeaders, acceptsColumn);
  const hasOtherNames = otherIndexes.name !== undefined && getValues(otherIndexes.name).length > 0;
  return hasOtherNames ? { ...otherIndexes, id: nameIndex } : columnIndexes;
}

/** Returns a column such as "Phase" whose values form runs, in a table that shows no outline of its own. */
function findGroupColumn({ headers, rows }: Table<TableField>, columnIndexes: ColumnIndexes): number | undefined {
  const mappedIndexes = Object.values(columnIndexes);
  const index = headers.findIndex((header, index) => isGroupHeader(header) && !mappedIndexes.includes(index));
  const { name, outlineLevel, parent, wbs } = columnIndexes;
  if (index < 0 || name === undefined || (outlineLevel ?? parent ?? wbs) !== undefined) return undefined;
  if (new Set(rows.map(({ indents, groupDepth }) => `${indents?.[name] ?? 0} ${groupDepth ?? 0}`)).size > 1)
    return undefined;
  const values = rows.map(({ cells }) => getCellText(cells[index])).filter((text) => text !== '');
  const runs = values.filter((text, valueIndex) => text !== values[valueIndex - 1]);
  return runs.length < rows.length && new Set(runs).size === runs.length ? index : undefined;
}

function resolveOverlaps(columnIndexes: ColumnIndexes): ColumnIndexes {
  const { deadline, successors, ...resolvedIndexes } = columnIndexes;
  const { start, finish, duration, predecessors } = columnIndexes;
  // Beside a start alone, people mean the end of the task by "Deadline".
  const isDeadlineTheFinish = start !== undefined && finish === undefined && duration === undefined;
  return {
    ...resolvedIndexes,
    [isDeadlineTheFinish ? 'finish' : 'deadline']: deadline,
    successors: predecessors === undefined ? successors : undefined,
  };
}

/** Returns the field of each column. A list field also gets the columns that repeat its header, numbered or not. */
function listColumnFields(table: Table<TableField>, columnIndexes: ColumnIndexes): ColumnMapping {
  const { headers } = table;
  const fieldsByIndex: ColumnMapping = {};
  for (const field of LIST_FIELDS) {
    const fieldHeader = headers[columnIndexes[field] ?? -1]?.replace(COLUMN_NUMBER, '');
    headers.forEach((header, index) => {
      if (header.replace(COLUMN_NUMBER, '') === fieldHeader) fieldsByIndex[index] = field;
    });
  }
  for (const field of TABLE_FIELDS) {
    const index = columnIndexes[field];
    if (index !== undefined) fieldsByIndex[index] = field;
  }
  for (const index of findCustomColumns(table)) fieldsByIndex[index] ??= 'customField';
  return fieldsByIndex;
}

function applyMapping(
  table: Table<TableField>,
  detectedFields: ColumnMapping,
  mapping: ColumnMapping,
): Table<TableField> {
  const columnIndexes: ColumnIndexes = {};
  const extraColumnIndexes: Table<TableField>['extraColumnIndexes'] = {};
  const detectedEntries = Object.entries(detectedFields).filter(([index]) => !(index in mapping));
  for (const [index, field] of [...detectedEntries, ...Object.entries(mapping)]) {
    if (field === null) continue;
    if (field in columnIndexes && LIST_FIELDS.includes(field)) (extraColumnIndexes[field] ??= []).push(Number(index));
    else columnIndexes[field] = Number(index);
  }
  return { ...table, columnIndexes, extraColumnIndexes };
}

function summarizeTable(table: Table<TableField>): TableSummary {
  const { sheet, headers, rows } = table;
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampleRows.map(({ cells }) => cells.length));
  const columns: TableColumn[] = [];
  for (let index = 0; index < columnCount; index++) {
    const samples = sampleColumn(rows, index, SHOWN_VALUE_COUNT);
    const field = findColumnField(table, index);
    if (samples.length === 0 && field === null) continue;
    columns.push({ index, header: headers[index] || `Column ${getColumnLetters(index)}`, samples, field });
  }
  return { sheetName: sheet.name, columns, guesses: [] };
}

/** Maps each column to a field, with the user's `mapping` last. Throws `ColumnMappingError` without a name column. */
export function mapTaskColumns(
  foundTable: Table<TableField>,
  mapping: ColumnMapping = {},
): { table: Table<TableField>; summary: TableSummary } {
  const columnIndexes = resolveOverlaps(detectColumns(foundTable));
  columnIndexes.group ??= findGroupColumn(foundTable, columnIndexes);
  const table = applyMapping(foundTable, listColumnFields(foundTable, columnIndexes), mapping);
  const summary = summarizeTable(table);
  if (table.columnIndexes.name === undefined) throw new ColumnMappingError(summary);
  return { table, summary };
}
