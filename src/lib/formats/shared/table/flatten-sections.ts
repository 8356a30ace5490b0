import { getRowTexts } from './find-table';
import { taskHeaderMatcher } from './header-matchers';
import { getCellText, isFilled, MAX_COLUMN_COUNT, type Cell, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

const SUBITEM_HEADER = /^(?:subitems|unterelemente|sous-éléments|subelementos)$/i;

export function isSubitemHeader(header: string): boolean {
  return SUBITEM_HEADER.test(header);
}

export function isRepeatedHeader({ headers }: Table<TableField>, { cells }: Row): boolean {
  return headers.length > 1 && headers.every((header, index) => header === getCellText(cells[index]));
}

function getHeadingText(row: Row | undefined): string {
  const cells = row?.cells.filter(isFilled) ?? [];
  return cells.length === 1 ? getCellText(cells[0]) : '';
}

/** Removes the heading above each repeated header, and gives its text to the rows under it as `sectionName`. */
function nameSections(table: Table<TableField>): Row[] {
  const { sheet, headers, rows } = table;
  const firstHeaderIndex = sheet.rows.indexOf(rows[0]) - 1;
  const headerIndexes = rows.flatMap((row, index) => (isRepeatedHeader(table, row) ? [index] : []));
  const names = [sheet.rows[firstHeaderIndex - 1], ...headerIndexes.map((index) => rows[index - 1])].map(
    getHeadingText,
  );
  // A printed report repeats one title above the header of each page.
  if (headers.length < 2 || names.includes('') || new Set(names).size < 2) return rows;
  return names.flatMap((sectionName, index) => {
    const endIndex = index < headerIndexes.length ? headerIndexes[index] - 1 : rows.length;
    return rows.slice((headerIndexes[index - 1] ?? -1) + 1, endIndex).map((row) => ({ ...row, sectionName }));
  });
}

/** Returns the column of `headers` for each of `subitemHeaders`, and appends those that it lacks to `headers`. */
function alignColumns(table: Table<TableField>, headers: string[], subitemHeaders: string[]): number[] {
  const subitemFields = Object.entries(taskHeaderMatcher.matchHeaders(subitemHeaders)) as [TableField, number][];
  return subitemHeaders.map((header, subitemIndex) => {
    const field = subitemFields.find(([, index]) => index === subitemIndex)?.[0];
    const fieldIndex = field && table.columnIndexes[field];
    if (subitemIndex === 0 || header === '') return -1;
    if (fieldIndex === undefined && !headers.includes(header) && headers.length < MAX_COLUMN_COUNT)
      headers.push(header);
    return fieldIndex ?? headers.indexOf(header);
  });
}

/**
 * Makes one plain table of a board as monday.com exports it: each group has a heading and a header of its own, and
 * subitems follow their item under yet another header, one column to the right.
 */
export function flattenSections(table: Table<TableField>): Table<TableField> {
  const headers = [...table.headers];
  let subitemColumns: number[] | undefined;
  const rows = nameSections(table).flatMap((row) => {
    if (isFilled(row.cells[0])) {
      const isHeader =
        isSubitemHeader(getCellText(row.cells[0])) && taskHeaderMatcher.isKnownHeader(getCellText(row.cells[1]));
      subitemColumns = isHeader ? alignColumns(table, headers, getRowTexts(row)) : undefined;
      return isHeader ? [] : row;
    }
    if (subitemColumns === undefined || !isFilled(row.cells[1])) return row;
    const cells: (Cell | undefined)[] = [];
    subitemColumns.forEach((columnIndex, subitemIndex) => {
      if (columnIndex >= 0) cells[columnIndex] = row.cells[subitemIndex];
    });
    return { ...row, cells, indents: undefined, groupDepth: (row.groupDepth ?? 0) + 1 };
  });
  return { ...table, headers, rows };
}
