import { toMajorUnits } from '../model/money';
import type { DisplayFormat } from './display-format';

const SUFFIXES = ['k', 'M', 'B', 'T'];

/** Returns an amount in at most five characters, with no currency symbol: "500", "34.0k", "125k" or "1.2M". */
export function formatCompactAmount(minorUnits: number, currency: string, format: DisplayFormat): string {
  let amount = toMajorUnits(minorUnits, currency);
  let suffix = '';
  for (const nextSuffix of SUFFIXES) {
    if (Math.round(amount) < 1000) break;
    amount /= 1000;
    suffix = nextSuffix;
  }
  const hasDecimal = amount < 99.95 && (suffix !== '' || !Number.isInteger(amount));
  return format.formatNumber(amount, hasDecimal ? 1 : 0) + suffix;
}

/** Returns "$81.6k" or "81,6k €". Intl has no compact notation on iOS, so the amount replaces a formatted zero. */
export function formatCompactMoney(minorUnits: number, currency: string, format: DisplayFormat): string {
  const amountText = formatCompactAmount(minorUnits, currency, format);
  return format.formatMoney(0, currency).replace(format.formatNumber(0), amountText);
}
