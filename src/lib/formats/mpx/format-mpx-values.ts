import { toIsoDate } from '../../calendar/epoch-day';
import { formatMinuteOfDay, getStartDay, type Instant } from '../../calendar/instant';
import { MINUTES_PER_DAY } from '../../model/calendars';
import { toMajorUnits, getMinorDigits } from '../../model/money';
import type { IsoDate } from '../../model/types';
import { formatFileDecimal } from '../shared/file-values';
import { removeControlCharacters } from '../shared/text-codec';
import { LINE_BREAK } from './mpx-fields';

/** A record to write: its number, then its values. */
export type MpxRow = (string | number | undefined)[];

export const SEPARATOR = ',';

const LINE_ENDS = /\r\n?|\n/g;

export function formatText(text: string): string {
  return removeControlCharacters(text).split(LINE_BREAK).join('').replace(LINE_ENDS, LINE_BREAK);
}

export function formatDate(date: IsoDate): string {
  return `${date.slice(8, 10)}/${date.slice(5, 7)}/${date.slice(0, 4)}`;
}

export function formatTimeOfDay(instant: Instant): string {
  return formatMinuteOfDay(instant % MINUTES_PER_DAY);
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(toIsoDate(getStartDay(instant)))} ${formatTimeOfDay(instant)}`;
}

export function formatDuration(days: number, isElapsed = false): string {
  return `${formatFileDecimal(days)}${isElapsed ? 'ed' : 'd'}`;
}

export function formatWork(minutes: number): string {
  return `${formatFileDecimal(minutes / 60)}h`;
}

export function formatMoney(minorUnits: number, currency: string): string {
  return toMajorUnits(minorUnits, currency).toFixed(getMinorDigits(currency));
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
