import { MAX_DAY, MIN_DAY, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { MINUTES_PER_DAY } from '../../../model/calendars';
import { getMinorDigits } from '../../../model/money';
import { parseTimeSpan, type DurationStyle, type TimeSpan } from '../../../text/parse-duration';
import { parseNumber } from '../../../text/parse-number';
import type { DraftResource } from '../draft';
import { formatFileDecimal } from '../file-values';
import { parseBoolean } from '../terms/keywords';
import { parseDate, type DateFieldOrder, type ParsedDate } from '../terms/parse-date';
import type { Cell } from './sheet';

/** How one file writes its values. */
export interface CellStyle extends DurationStyle {
  dateOrder: DateFieldOrder;
  currency?: string;
  /** Whether the file states its working times, so that a time of day needs no adjusting to assumed ones. */
  hasWorkingTimes?: boolean;
}

const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;
// Unicode normalization turns "1½" into "11⁄2", so the numerator is one digit.
const FRACTION = /^(?:(\d+)(?:\s+|(?=\d⁄)))?(\d)[/⁄](\d)(\D*)$/;
const DURATION_RANGE = /^\d[\d.,]*\s*(?:[-–~]|to)\s*(\d[\d.,]*\D*)$/;
// "£1.5k", "2 M€" and "12万"
const AMOUNT_MULTIPLIER = /(\d)\s?(?:([kK千])|([mM])|万)(?![A-Za-zč])/;
const PERCENT_SIGN = /^%|%$/;
// Spreadsheets show an empty or small number as a date around 1900, or in 1904.
const LAST_PLACEHOLDER_DATE = '1904-12-31';

/** Returns null for a number that is no date in the supported years. */
export function convertSerialDate(serial: number, serialEpochDay: EpochDay): ParsedDate | null {
  const minutes = Math.round(serial * MINUTES_PER_DAY);
  const day = Math.floor(minutes / MINUTES_PER_DAY) + serialEpochDay;
  return day >= MIN_DAY && day <= MAX_DAY ? { date: toIsoDate(day), minuteOfDay: minutes % MINUTES_PER_DAY } : null;
}

export function parseDateCell(cell: Cell, { dateOrder }: CellStyle, serialEpochDay: EpochDay): ParsedDate | null {
  const text = String(cell);
  if (SERIAL_DATE.test(text)) return convertSerialDate(Number(text.replace(',', '.')), serialEpochDay);
  const parsedDate = parseDate(text, dateOrder);
  return parsedDate !== null && parsedDate.date > LAST_PLACEHOLDER_DATE ? parsedDate : null;
}

/** Rewrites "1/2 day" as "0.5 day". Returns null for a text that starts with no such fraction. */
function convertFraction(text: string): string | null {
  const match = FRACTION.exec(text);
  if (match === null) return null;
  const [, whole = 0, numerator, denominator, unit] = match;
  return Number(numerator) < Number(denominator)
    ? formatFileDecimal(Number(whole) + Number(numerator) / Number(denominator)) + unit
    : null;
}

/** Returns "3 days" for "2-3 days", or null for a text that is no range. */
export function findRangeMaximum(cell: Cell): string | null {
  return DURATION_RANGE.exec(String(cell))?.[1] ?? null;
}

export function parseDurationCell(cell: Cell, style: DurationStyle): TimeSpan | null {
  const decimalText = convertFraction(String(cell));
  if (decimalText !== null) return parseDurationCell(decimalText, { ...style, decimalSeparator: '.' });
  const amount = parseNumberCell(cell, style);
  const span =
    amount === null
      ? parseTimeSpan(String(cell), style)
      : parseTimeSpan(formatFileDecimal(amount), { ...style, decimalSeparator: '.' });
  return span !== null && span.unit !== 'percent' && span.value >= 0 ? span : null;
}

/** Parses a small number, in which a point or comma before three digits is still a decimal separator. */
export function parseNumberCell(cell: Cell, { decimalSeparator }: DurationStyle): number | null {
  if (typeof cell === 'number') return cell;
  return parseNumber(cell, decimalSeparator ?? (cell.includes('.') ? '.' : undefined));
}

export function scaleAmount(amount: number | null, factor: number): number | null {
  return amount && Number((amount * factor).toPrecision(15));
}

export function parseMoneyCell(cell: Cell, style: CellStyle): number | null {
  if (typeof cell === 'number') return cell;
  const multiplier = AMOUNT_MULTIPLIER.exec(cell);
  if (multiplier !== null) {
    const [, , thousand, million] = multiplier;
    const factor = thousand ? 1e3 : million ? 1e6 : 1e4;
    return scaleAmount(parseNumberCell(cell.replace(AMOUNT_MULTIPLIER, '$1'), style), factor);
  }
  const { decimalSeparator, currency = '' } = style;
  // In "1,200" and "1.200" the separator groups thousands, unless the currency has three decimals.
  const isCommaDecimal = cell.includes('.') && getMinorDigits(currency) < 3;
  return parseNumber(cell, decimalSeparator ?? (isCommaDecimal ? ',' : '.'));
}

/** Returns the number in "25%", or null when `cell` is anything else. */
export function parsePercentCell(cell: Cell): number | null {
  if (typeof cell === 'number' || !cell.includes('%')) return null;
  return parseNumber(cell.replace(PERCENT_SIGN, ''), cell.includes(',') ? ',' : '.');
}

/** Parses the units of a work resource: "50%" and "0.5" are both 0.5. */
export function parseUnitsCell(cell: Cell, style: DurationStyle): number | null {
  const percent = parsePercentCell(cell);
  return percent === null ? parseNumberCell(cell, style) : Number((percent / 100).toPrecision(12));
}

export function parseBooleanCell(cell: Cell): boolean | undefined {
  return parseBoolean(String(cell));
}

/** Parses an amount of work, such as "12" or "2 days", as hours. */
export function parseWorkCell(cell: Cell, style: DurationStyle): number | null {
  const span = parseDurationCell(cell, { ...style, defaultUnit: 'hour' });
  return span?.unit === 'days' ? scaleAmount(span.value, style.hoursPerDay) : null;
}

/** Parses "$400/day" as a daily rate, and other periods as hourly. With another unit, as in "12/kg", it has no period. */
export function parseRateCell(cell: Cell, style: CellStyle): Pick<DraftResource, 'stdRate' | 'rateUnit'> | null {
  if (typeof cell === 'number') return { stdRate: cell };
  const [amountText, unitText] = cell.split('/');
  const amount = parseMoneyCell(amountText, style);
  const periodDays = unitText === undefined ? undefined : parseTimeSpan(`1${unitText}`, style)?.value;
  if (amount === null) return null;
  if (!periodDays) return { stdRate: amount };
  if (periodDays === 1) return { stdRate: amount, rateUnit: 'day' };
  return { stdRate: amount / (periodDays * style.hoursPerDay), rateUnit: 'hour' };
}
