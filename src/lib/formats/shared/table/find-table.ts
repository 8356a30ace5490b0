import type { Job } from '../../../jobs/job';
import { taskHeaderMatcher } from './header-matchers';
import type { HeaderMatcher } from './match-headers';
import { getCellText, isFilled, sampleColumn, type Row, type Sheet, type Table } from './sheet';
import type { TableField } from './table-fields';

/** How many filled rows can precede a header. */
export const MAX_TITLE_ROW_COUNT = 40;
const SAMPLE_ROW_COUNT = 20;
const NUMBER_OR_DATE = /^[\d\s.,:/%-]+$/;
const LETTER = /[a-z#%№\u0370-\u1fff\u3040-\ud7ff]/i;

export function getRowTexts({ cells }: Row): string[] {
  return Array.from(cells, getCellText);
}

/** Returns whether any of `texts` is a number or a date. */
export function hasValues(texts: string[]): boolean {
  return texts.some((text) => NUMBER_OR_DATE.test(text));
}

function createTable<Field extends string>(
  sheet: Sheet,
  headers: string[],
  firstRowIndex: number,
  matcher: HeaderMatcher<Field>,
): Table<Field> {
  return { sheet, headers, rows: sheet.rows.slice(firstRowIndex), columnIndexes: matcher.matchHeaders(headers) };
}

/** Scores `texts` as a header: 0 for no match, else a number that grows with the known fields. */
export function scoreHeader(texts: string[], matcher: HeaderMatcher<string>): number {
  const columnIndexes = matcher.matchHeaders(texts.map((text) => (LETTER.test(text) ? text : '')));
  const fieldCount = Object.keys(columnIndexes).length;
  // One known word beside values is a task called "Start", or a label such as "Date:" in a title.
  if (fieldCount === 1 && hasValues(texts)) return 0;
  const labelCount = Object.values(columnIndexes).filter((index) => texts[index!].endsWith(':')).length;
  return fieldCount - labelCount / 2 + ('name' in columnIndexes ? 0.25 : 0);
}

function* findHeaderRow(rows: Row[], matcher: HeaderMatcher<string>): Job<{ index: number; score: number }> {
  let best = { index: -1, score: 0 };
  for (let index = 0; index < Math.min(rows.length, MAX_TITLE_ROW_COUNT); index++) {
    const score = scoreHeader(getRowTexts(rows[index]), matcher);
    if (score > best.score) best = { index, score };
    yield;
  }
  return best;
}

/** Returns the table under the best header of `sheet`, or null when no row has two known headers. */
export function* findTable<Field extends string>(
  sheet: Sheet,
  matcher: HeaderMatcher<Field>,
): Job<Table<Field> | null> {
  const { index, score } = yield* findHeaderRow(sheet.rows, matcher);
  return score < 1.25 ? null : createTable(sheet, getRowTexts(sheet.rows[index]), index + 1, matcher);
}

/** Reads the row at `lowerIndex` and the one above it as one header, such as "Actual" above "Start". */
function joinHeaderRows(rows: Row[], lowerIndex: number): string[] {
  const upperTexts = getRowTexts(rows[lowerIndex - 1]);
  const lowerTexts = getRowTexts(rows[lowerIndex]);
  const nextRows = rows.slice(lowerIndex + 1, lowerIndex + 1 + SAMPLE_ROW_COUNT);
  return Array.from({ length: Math.max(upperTexts.length, lowerTexts.length) }, (_, columnIndex) => {
    const upperText = upperTexts[columnIndex] ?? '';
    const lowerText = lowerTexts[columnIndex] ?? '';
    // A word that recurs in its column is a value, such as the type "Task".
    if (!LETTER.test(lowerText) || sampleColumn(nextRows, columnIndex, SAMPLE_ROW_COUNT).includes(lowerText)) {
      return upperText;
    }
    const candidates = [`${upperText} ${lowerText}`.trim(), upperText, lowerText];
    return candidates.find(taskHeaderMatcher.isKnownHeader) ?? candidates[0];
  });
}

/** With no known header, takes the first row that is as wide as the table, unless it already holds values. */
function findUnknownTable(sheet: Sheet): Table<TableField> {
  const widths = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT).map(({ cells }) => cells.filter(isFilled).length);
  const maxWidth = Math.max(...widths);
  const index = widths.findIndex((width) => width > maxWidth / 2);
  const texts = getRowTexts(sheet.rows[index]);
  const isHeader = maxWidth > 1 && !hasValues(texts);
  return createTable(sheet, isHeader ? texts : [], isHeader ? index + 1 : 0, taskHeaderMatcher);
}

/** Returns the most likely table of tasks in `sheet`, which has at least one row. */
export function* findTaskTable(sheet: Sheet): Job<Table<TableField>> {
  const { rows } = sheet;
  const { index, score } = yield* findHeaderRow(rows, taskHeaderMatcher);
  if (index < 0) return findUnknownTable(sheet);

  const table = createTable(sheet, getRowTexts(rows[index]), index + 1, taskHeaderMatcher);
  const { name, start, finish, duration } = table.columnIndexes;
  if (name !== undefined && (start ?? finish ?? duration) !== undefined) return table;
  for (const lowerIndex of [index + 1, index]) {
    if (lowerIndex < 1 || rows[lowerIndex]?.number !== rows[lowerIndex - 1].number + 1) continue;
    const headers = joinHeaderRows(rows, lowerIndex);
    const isBetter = scoreHeader(headers, taskHeaderMatcher) > score && lowerIndex < rows.length - 1;
    if (isBetter) return createTable(sheet, headers, lowerIndex + 1, taskHeaderMatcher);
  }
  return table;
}
