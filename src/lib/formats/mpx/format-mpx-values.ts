import { toMajorUnits, getMinorDigits } from '../../model/money';
import { splitClockTime, type ClockTime } from '../shared/clock/clock-time';
import { formatDecimal } from '../shared/format-decimal';
import { removeControlCharacters } from '../shared/text-codec';
import { LINE_BREAK } from './mpx-fields';

/** A record to write: its number, then its values. */
export type MpxRow = (string | number | undefined)[];

export const SEPARATOR = ',';

const LINE_ENDS = /\r\n?|\n/g;

export function formatText(text: string): string {
  return removeControlCharacters(text).split(LINE_BREAK).join('').replace(LINE_ENDS, LINE_BREAK);
}

export function formatDate(time: ClockTime): string {
  const { year, month, day } = splitClockTime(time);
  return `${day}/${month}/${year}`;
}

export function formatTimeOfDay(time: ClockTime): string {
  const { hour, minute } = splitClockTime(time);
  return `${hour}:${minute}`;
}

export function formatDateTime(time: ClockTime): string {
  return `${formatDate(time)} ${formatTimeOfDay(time)}`;
}

export function formatDuration(days: number): string {
  return `${formatDecimal(days)}d`;
}

export function formatWork(minutes: number): string {
  return `${formatDecimal(minutes / 60)}h`;
}

export function formatMoney(minorUnits: number, currency: string): string {
  return toMajorUnits(minorUnits, currency).toFixed(getMinorDigits(currency));
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
