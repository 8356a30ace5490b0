import { toMajorUnits } from '../model/money';
import type { DisplayFormat } from './display-format';

const SUFFIXES = ['k', 'M', 'B', 'T'];

/** Returns the amount rounded to three significant digits and at most one decimal, with the suffix of its scale. */
function scaleAmount(minorUnits: number, currency: string): { amount: number; suffix: string } {
  let amount = toMajorUnits(minorUnits, currency);
  let suffix = '';
  for (const nextSuffix of SUFFIXES) {
    if (Math.round(amount) < 1000) break;
    amount /= 1000;
    suffix = nextSuffix;
  }
  return { amount: amount < 100 ? Math.round(amount * 10) / 10 : Math.round(amount), suffix };
}

/** Returns an amount for a table column, with no currency symbol: "500", "34.0k", "125k" or "1.2M". */
export function formatCompactAmount(minorUnits: number, currency: string, format: DisplayFormat): string {
  const { amount, suffix } = scaleAmount(minorUnits, currency);
  return format.formatNumber(amount, suffix !== '' && amount < 100 ? 1 : undefined) + suffix;
}

/** Returns "$80k" or "81,6k €". Intl has no compact notation on iOS, so the amount replaces a formatted zero. */
export function formatCompactMoney(minorUnits: number, currency: string, format: DisplayFormat): string {
  const { amount, suffix } = scaleAmount(minorUnits, currency);
  return format.formatMoney(0, currency).replace(format.formatNumber(0), format.formatNumber(amount) + suffix);
}
