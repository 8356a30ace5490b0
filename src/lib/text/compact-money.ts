import { toMajorUnits } from '../model/money';
import type { DisplayFormat } from './display-format';

const SUFFIXES = ['k', 'M', 'B', 'T'];
/** A smaller amount is no wider in full than with a suffix. */
const MIN_SCALED_AMOUNT = 10_000;

/** Returns the amount, with a decimal only below 100, and from `minScaledAmount` on with the suffix of its scale. */
function scaleAmount(
  minorUnits: number,
  currency: string,
  minScaledAmount: number,
): { amount: number; suffix: string } {
  let amount = toMajorUnits(minorUnits, currency);
  let suffix = '';
  for (const nextSuffix of SUFFIXES) {
    if (Math.round(amount) < (suffix === '' ? minScaledAmount : 1000)) break;
    amount /= 1000;
    suffix = nextSuffix;
  }
  return { amount: amount < 100 ? Math.round(amount * 10) / 10 : Math.round(amount), suffix };
}

/** Returns an amount for a table column, with no currency symbol: "4,880", "34.0k", "125k" or "1.2M". */
export function formatCompactAmount(minorUnits: number, currency: string, format: DisplayFormat): string {
  const { amount, suffix } = scaleAmount(minorUnits, currency, MIN_SCALED_AMOUNT);
  return format.formatNumber(amount, suffix !== '' && amount < 100 ? 1 : undefined) + suffix;
}

/** Returns "$80k" or "81,6k €". Intl has no compact notation on iOS, so the amount replaces a formatted zero. */
export function formatCompactMoney(
  minorUnits: number,
  currency: string,
  format: DisplayFormat,
  minScaledAmount = MIN_SCALED_AMOUNT,
): string {
  const { amount, suffix } = scaleAmount(minorUnits, currency, minScaledAmount);
  return format.formatMoney(0, currency).replace(format.formatNumber(0), format.formatNumber(amount) + suffix);
}
