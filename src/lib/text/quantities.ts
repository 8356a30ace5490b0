import { memoizeByValue } from '../memoize';
import type { DecimalSeparator } from './parse-number';

interface QuantityLocale {
  languageTag: string;
  /** The one that typed numbers are read with, so that a shown length reads back as the same value. */
  decimalSeparator: DecimalSeparator;
}

const MIN_GROUPED_COUNT = 1000;
const BYTES_PER_MEGABYTE = 1024 * 1024;

let locale: QuantityLocale = { languageTag: 'en', decimalSeparator: '.' };
const getCountFormatter = memoizeByValue((languageTag: string) => new Intl.NumberFormat(languageTag));

/** Sets the locale of every quantity in this module. The app calls it once, at startup. */
export function setQuantityLocale(deviceLocale: QuantityLocale): void {
  locale = deviceLocale;
}

/** Rounds to hundredths. It calls no Intl formatter, which is slow on Hermes. */
export function formatDecimal(value: number): string {
  return String(Math.round(value * 100) / 100)
    .replace('.', locale.decimalSeparator)
    .replace('-', '−');
}

/** Returns "1 task" or "2,000 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = count < MIN_GROUPED_COUNT ? formatDecimal(count) : getCountFormatter(locale.languageTag).format(count);
  return `${digits} ${count === 1 ? singular : plural}`;
}

/** Returns "1 day", "2.5 days" or "−2 days". */
export function formatDays(days: number): string {
  return `${formatDecimal(days)} ${formatDecimal(Math.abs(days)) === '1' ? 'day' : 'days'}`;
}

/** Returns "5d" or "−0.5d". */
export function formatShortDays(days: number): string {
  return `${formatDecimal(days)}d`;
}

/** Rounds up to whole megabytes, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

/** Returns "A", "A and B", "A, B and C", or past `maxCount` names "A, B, C and 4 more". */
export function formatNameList(names: readonly string[], maxCount = 3): string {
  const parts = names.length > maxCount ? [...names.slice(0, maxCount), `${names.length - maxCount} more`] : names;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}

/** Joins the sentences that are present, with a full stop after each. */
export function joinSentences(sentences: readonly (string | null | false)[]): string {
  return sentences.flatMap((sentence) => (sentence ? [`${sentence}.`] : [])).join(' ');
}
