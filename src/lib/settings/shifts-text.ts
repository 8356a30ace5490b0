import { countIntervalMinutes, createDayIntervals, MINUTES_PER_DAY } from '../model/calendars';
import { LIMITS } from '../model/limits';
import type { TimeInterval } from '../model/types';
import { formatShifts } from '../text/labels';
import type { DecimalSeparator } from '../text/parse-number';
import { formatWorkingHours, parseWorkingHours } from './working-week';

const NOON = MINUTES_PER_DAY / 2;
const TIME = String.raw`(\d{1,2})(?:[:.h]?(\d\d))?\s*(am|pm)?`;
const SHIFT = new RegExp(String.raw`^${TIME}\s*(?:[-–—]|to)\s*${TIME}$`, 'i');
const SHIFT_SEPARATOR = /\s*(?:[,;&]|\band\b)\s*/i;
const RANGE_MARK = /[-–—]|to/i;
const SHIFT_MESSAGE = 'Enter hours, such as 8, or shifts, such as 07:00–12:00, 13:00–16:00';

export function isSameIntervals(first: readonly TimeInterval[], second: readonly TimeInterval[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ start, end }, index) => start === second[index].start && end === second[index].end)
  );
}

/** Returns nothing for a standard day, its hours when only its length differs, and otherwise its shifts. */
export function formatDayText(
  intervals: readonly TimeInterval[],
  hoursPerDay: number,
  decimalSeparator: DecimalSeparator,
): string {
  if (intervals.length === 0 || isSameIntervals(intervals, createDayIntervals(hoursPerDay))) return '';
  const hours = countIntervalMinutes(intervals) / 60;
  const hasStandardTimes = hours >= LIMITS.minHoursPerDay && isSameIntervals(intervals, createDayIntervals(hours));
  return hasStandardTimes ? formatWorkingHours(hours, decimalSeparator) : formatShifts(intervals);
}

function toMinuteOfDay(hourText: string, minuteText = '0', meridiem?: string): number {
  const hour = meridiem === undefined ? Number(hourText) : (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0);
  const minuteOfDay = hour * 60 + Number(minuteText);
  return Number(minuteText) < 60 && minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay : NaN;
}

function parseShift(text: string): TimeInterval | null {
  const match = SHIFT.exec(text);
  if (match === null) return null;
  const start = toMinuteOfDay(match[1], match[2], match[3]);
  const end = toMinuteOfDay(match[4], match[5], match[6]);
  if (Number.isNaN(start + end) || start === MINUTES_PER_DAY) return null;
  if (end > start) return { start, end };
  // "8–5" is a day that ends at 17:00, whereas "22:00–06:00" runs past midnight.
  const isAfternoon = match[6] === undefined && !match[4].startsWith('0') && start <= NOON && end + NOON > start;
  return { start, end: end + (isAfternoon ? NOON : MINUTES_PER_DAY) };
}

export type ParsedDay = { intervals: TimeInterval[]; error?: undefined } | { intervals?: undefined; error: string };

/** Parses what `formatDayText` writes. The last interval ends after `MINUTES_PER_DAY` when it runs past midnight. */
export function parseDayText(text: string, hoursPerDay: number): ParsedDay {
  if (text.trim() === '') return { intervals: createDayIntervals(hoursPerDay) };
  if (!RANGE_MARK.test(text)) {
    const { hours, error } = parseWorkingHours(text);
    return hours === undefined ? { error } : { intervals: createDayIntervals(hours) };
  }
  const intervals: TimeInterval[] = [];
  for (const shiftText of text.trim().split(SHIFT_SEPARATOR)) {
    const shift = parseShift(shiftText);
    if (shift === null) return { error: SHIFT_MESSAGE };
    // In "8–12, 1–5", the second shift is in the afternoon.
    const isAfternoon = /^[1-9](?!\d)[^ap]*$/i.test(shiftText) && shift.start < (intervals.at(-1)?.end ?? 0);
    intervals.push(isAfternoon ? { start: shift.start + NOON, end: shift.end + NOON } : shift);
  }
  intervals.sort((first, second) => first.start - second.start);
  const hasOverlap = intervals.some(({ start }, index) => index > 0 && start < intervals[index - 1].end);
  return hasOverlap ? { error: 'Shifts cannot overlap' } : { intervals };
}
