import { toMajorUnits, toMinorUnits } from '../model/money';
import { parseNumber, type DecimalSeparator } from './parse-number';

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
