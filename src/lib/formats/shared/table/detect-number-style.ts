import { findCurrency } from '../../../model/money';
import type { DecimalSeparator } from '../../../text/parse-number';
import { normalizeCharacters } from '../../../text/term-index';
import { getCell, getHeader, type Table } from './sheet';
import type { TableField } from './table-fields';

const MONEY_FIELDS: TableField[] = ['cost', 'actualCost', 'price', 'actualPrice', 'baselineCost'];
const NUMBER_FIELDS: TableField[] = ['duration', 'percentComplete', ...MONEY_FIELDS];
const SAMPLE_ROW_COUNT = 500;
// A separator cannot group thousands after a lone zero, or before anything but three digits.
const DECIMAL_SEPARATOR = /(?:^|[^\d.,])0([.,])\d|\d([.,])(?:\d{1,2}|\d{4,})(?![\d.,])/;
const CURRENCY_CODE = /\([kMT]? ?([A-Z]{3})\)|\b[kMT]?(EUR|USD|GBP|CHF)\b/;
const HEADER_FACTORS: [RegExp, number][] = [
  [/(?:^|[\s($€£])(?:k|T(?=€|EUR))(?:[$€£)]|\s?[A-Z]{3}|$)|\(K\)|K[$€£]|[$€£]K|\D000s?\b|[Tt]housand|Tsd|тыс|千/, 1e3],
  [/[\s(]M(?:[$€£]|EUR|USD)|[$€£][mM]\b|[Mm]illion|Mio|млн|百万/, 1e6],
  [/万|萬/, 1e4],
];
const CURRENCY_SYMBOL = /[A-Z]{0,2}\$|[£¥\u20a0-\u20bf]/;

function sampleTexts(table: Table<TableField>, fields: TableField[]): string[] {
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const mappedFields = fields.filter((field) => field in table.columnIndexes);
  const cells = mappedFields.flatMap((field) => rows.map((row) => getCell(table, row, field)));
  return cells.filter((cell) => typeof cell === 'string');
}

/** Returns the separator of the first number in `table` that can be read in only one way. */
export function detectDecimalSeparator(table: Table<TableField>): DecimalSeparator | undefined {
  for (const text of sampleTexts(table, NUMBER_FIELDS)) {
    const match = DECIMAL_SEPARATOR.exec(text);
    if (match) return (match[1] ?? match[2]) === ',' ? ',' : '.';
  }
  return undefined;
}

/** Returns 1000 for a header such as "Cost (k€)" or "Budget (£000)". */
export function getMoneyFactor(header: string): number {
  return HEADER_FACTORS.find(([pattern]) => pattern.test(normalizeCharacters(header)))?.[1] ?? 1;
}

/** Returns the ISO 4217 code that a header such as "Cost (EUR)" states, or that a symbol or a cell format implies. */
export function detectCurrency(table: Table<TableField>): string | undefined {
  const headerText = [...MONEY_FIELDS, ...(['resourceRates', 'resourceCostsPerUse'] as const)]
    .map((field) => getHeader(table, field))
    .join(' ');
  const text = headerText + sampleTexts(table, MONEY_FIELDS).join(' ');
  const codeMatch = CURRENCY_CODE.exec(normalizeCharacters(headerText));
  const formatSymbols = MONEY_FIELDS.map((field) => table.sheet.currencySymbols?.[table.columnIndexes[field] ?? -1]);
  return findCurrency(
    codeMatch?.[1] ?? codeMatch?.[2] ?? CURRENCY_SYMBOL.exec(text)?.[0] ?? formatSymbols.find(Boolean),
  );
}
