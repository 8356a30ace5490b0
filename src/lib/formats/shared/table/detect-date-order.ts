import { getWeekday, toEpochDay } from '../../../calendar/epoch-day';
import { mapInBatches, type Job } from '../../../jobs/job';
import type { IsoDate } from '../../../model/types';
import { hasYear, resolveDate, resolveDateInYear, splitDate, type DateFieldOrder } from '../terms/parse-date';
import { splitDateRange } from '../terms/split-date-range';
import { normalizeCharacters } from '../../../text/term-index';
import { getYear } from './select-year';
import { getFieldText, getHeader, type Table } from './sheet';
import { DateOrderError, type DateOrderExample } from './table-errors';
import { DATE_FIELDS, type TableField } from './table-fields';

/** A date's text, and what it means in each order: null where it is no date or falls on another weekday than it names. */
type Reading = { text: string } & Record<DateFieldOrder, IsoDate | null>;

const FOUR_DIGITS_FIRST = /^\d{4}/;
const DOTTED_DATE = /\d\.\s?\d/;
const HEADER_PATTERNS: [DateFieldOrder, RegExp][] = [
  ['ymd', /yy\W?mm\W?dd/i],
  ['dmy', /(?:dd|tt|jj|gg)\W?mm\W?[yja]/i],
  ['mdy', /mm\W?dd\W?y/i],
];
// A few contradicting dates are tolerated as typing errors, but a file that mixes both orders is ambiguous.
const MIN_MAJORITY_RATIO = 4;
const MAX_PLAUSIBLE_YEAR_SPAN = 3;

function readInEachOrder(text: string, currentYear: number): Reading | null {
  const fields = splitDate(text);
  if (fields === null || fields.numbers[0].length === 4) return null;
  if (!hasYear(fields)) {
    const mdy = resolveDateInYear(fields, 'mdy', currentYear);
    const dmy = resolveDateInYear(fields, 'dmy', currentYear);
    return { text, dmy, mdy, ymd: null };
  }
  function resolveInOrder(order: DateFieldOrder): IsoDate | null {
    const date = resolveDate(fields!, order);
    return date && (fields!.weekday === undefined || fields!.weekday === getWeekday(toEpochDay(date))) ? date : null;
  }
  return { text, dmy: resolveInOrder('dmy'), mdy: resolveInOrder('mdy'), ymd: resolveInOrder('ymd') };
}

function getYearSpan(readings: Reading[], order: DateFieldOrder): number {
  const years = [...new Set(readings.map((reading) => Number(reading[order]?.slice(0, 4))))];
  return Math.max(...years) - Math.min(...years);
}

/** Distinguishes 27-01-04 from 27 January 2004: read with the day first, such dates scatter over many years. */
function isYearFirst(readings: Reading[]): boolean {
  if (readings.length === 0 || readings.some(({ ymd }) => ymd === null)) return false;
  const isPlausible = (order: DateFieldOrder): boolean => getYearSpan(readings, order) <= MAX_PLAUSIBLE_YEAR_SPAN;
  const hasDayAndMonthInEitherOrder = readings.every(({ dmy, mdy }) => dmy !== null && mdy !== null);
  return (
    !hasDayAndMonthInEitherOrder && getYearSpan(readings, 'ymd') <= 1 && !isPlausible('dmy') && !isPlausible('mdy')
  );
}

function isAmbiguous(reading: Reading): reading is Reading & DateOrderExample {
  return reading.dmy !== null && reading.mdy !== null && reading.dmy !== reading.mdy;
}

/** Determines the order of all dates in `table` from the evidence in it. Throws `DateOrderError` when there is none. */
export function* detectDateOrder(table: Table<TableField>, today: IsoDate): Job<DateFieldOrder> {
  const fields = DATE_FIELDS.filter((field) => field in table.columnIndexes);
  const readingsByText = new Map<string, (Reading | null)[]>();
  const currentYear = getYear(today);
  yield* mapInBatches(table.rows, (row) => {
    for (const field of fields) {
      const text = normalizeCharacters(getFieldText(table, row, field));
      if (FOUR_DIGITS_FIRST.test(text) || readingsByText.has(text)) continue;
      const dateTexts = splitDateRange(text) ?? [text];
      readingsByText.set(
        text,
        dateTexts.map((dateText) => readInEachOrder(dateText, currentYear)),
      );
    }
  });
  const readings = [...readingsByText.values()].flat().filter((reading) => reading !== null);
  const headerText = fields.map((field) => getHeader(table, field)).join(' ');
  const statedOrder = HEADER_PATTERNS.find(([, pattern]) => pattern.test(headerText))?.[0];
  if (statedOrder === 'ymd' || isYearFirst(readings)) return 'ymd';

  const dmyCount = readings.filter(({ dmy, mdy }) => dmy !== null && mdy === null).length;
  const mdyCount = readings.filter(({ dmy, mdy }) => dmy === null && mdy !== null).length;
  const majorityOrder = dmyCount >= mdyCount ? 'dmy' : 'mdy';
  const [minorityCount, majorityCount] = [Math.min(dmyCount, mdyCount), Math.max(dmyCount, mdyCount)];
  if (majorityCount > 0 && majorityCount >= minorityCount * MIN_MAJORITY_RATIO) return majorityOrder;
  if (statedOrder !== undefined) return statedOrder;

  const examples = readings.filter(isAmbiguous);
  if (examples.length === 0) return majorityOrder;
  // No locale writes the month first between points.
  if (mdyCount === 0 && examples.every(({ text }) => DOTTED_DATE.test(text))) return 'dmy';
  throw new DateOrderError(examples.slice(0, 3).map(({ text, dmy, mdy }) => ({ text, dmy, mdy })));
}
