import { toMajorUnits, toMinorUnits } from '../model/money';

export type DecimalSeparator = '.' | ',';

const MAX_TEXT_LENGTH = 100;
const INTEGER = /^-?\d{1,15}$/;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const CURRENCY = /(?:[A-Z]{0,2}\$|[¢-¥\u20a0-\u20bf]|[A-Z]{3}|kr\.?|Fr\.|zł|Kč)/.source;
const AMOUNT = new RegExp(
  `^([+-]?)\\s*(?:${CURRENCY}\\s*)?([+-]?)([\\d.,](?:[\\d.,'’\\s]*[\\d.,])?)([eE][+-]?\\d+)?(?:\\s*${CURRENCY})?$`,
);
const ACCOUNTING_NEGATIVE = /^\((.*)\)$/;
// A whole amount in German and Swiss prices: 1.200,- and 80.–
const DASHED_CENTS = /(\d[.,])--?(?!\d)/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_DIGITS = /^\d*$/;
// Groups of two digits before the last group are the Indian convention: 12,34,567.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const NON_DIGITS = /\D/g;

/** Replaces each typographic dash or minus sign in `text` with a hyphen. */
export function normalizeMinusSigns(text: string): string {
  return text.replace(MINUS_SIGNS, '-');
}

/** Returns the index of the decimal separator, or `digits.length` when every separator groups thousands. */
function findDecimalIndex(digits: string, decimalSeparator?: DecimalSeparator): number | null {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index < 0 || digits.indexOf(digits[index]) < index) return digits.length;
  if (!AMBIGUOUS_DIGITS.test(digits)) return index;
  if (decimalSeparator === undefined) return null;
  return digits[index] === decimalSeparator ? index : digits.length;
}

/**
 * Parses a number as people type it, with a decimal point or comma, thousands separators and a currency symbol.
 * Returns null for other text. `decimalSeparator` disambiguates only "1,234" and "1.234", which are null without it.
 */
export function parseNumber(text: string, decimalSeparator?: DecimalSeparator): number | null {
  if (INTEGER.test(text)) return Number(text) || 0;
  if (text.length > MAX_TEXT_LENGTH) return null;
  const match = AMOUNT.exec(
    normalizeMinusSigns(text.trim())
      .replace(ACCOUNTING_NEGATIVE, '-$1')
      .replace(DASHED_CENTS, (_, head) => `${head}00`),
  );
  if (!match) return null;
  const [, outerSign, innerSign, digits, exponent = ''] = match;
  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  if (decimalIndex === null) return null;

  const integerDigits = digits.slice(0, decimalIndex);
  const fractionDigits = digits.slice(decimalIndex + 1);
  if (!UNGROUPED_DIGITS.test(integerDigits) && !GROUPED_DIGITS.test(integerDigits)) return null;
  const value = Number(`${outerSign}${innerSign}${integerDigits.replace(NON_DIGITS, '')}.${fractionDigits}${exponent}`);
  return Number.isFinite(value) ? value || 0 : null;
}

/**
 * Parses an amount as people type it, and returns integer minor units of `currency`. Returns null for text that is not
 * a number, and for more decimals than the currency has, because rounding would store another amount than was typed.
 */
export function parseMoney(text: string, currency: string, decimalSeparator?: DecimalSeparator): number | null {
  const amount = parseNumber(text, decimalSeparator);
  if (amount === null) return null;
  const minorUnits = toMinorUnits(amount, currency);
  return toMajorUnits(minorUnits, currency) === amount ? minorUnits : null;
}
