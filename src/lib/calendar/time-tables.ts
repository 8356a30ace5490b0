import { memoizeByReference } from '../memoize';
import { MINUTES_PER_DAY } from '../model/calendars';
import { getWeekday } from './epoch-day';
import { getMidnight, type Instant } from './instant';
import type { WorkPattern } from './work-pattern';

/** Working minutes since the start of 1970-01-01 on one calendar. Offsets of different calendars do not compare. */
export type WorkingOffset = number;

const { floor } = Math;

export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** The weekly pattern alone. Its weeks start at epoch days that are multiples of 7. */
interface WeekTable {
  weekMinutes: number;
  /** By working minute of the week: the non-working minutes before it. */
  idleMinutesByOffset: Uint16Array;
  /** By clock minute of the week: the index of the interval that holds it or that is the next to start. */
  intervalIndexByMinute: Uint16Array;
  /** By interval: its first clock minute and its first working minute. A last entry holds the week's end. */
  intervalStarts: number[];
  intervalOffsets: number[];
}

export const getWeekTable = memoizeByReference((week: WorkPattern['week']): WeekTable => {
  const idleMinutesByOffset = new Uint16Array(MINUTES_PER_WEEK);
  const intervalIndexByMinute = new Uint16Array(MINUTES_PER_WEEK);
  const intervalStarts: number[] = [];
  const intervalOffsets: number[] = [];
  let offset = 0;
  let previousEnd = 0;
  for (let day = 0; day < 7; day++) {
    for (const interval of week[getWeekday(day)]) {
      const start = getMidnight(day) + interval.start;
      const end = getMidnight(day) + interval.end;
      idleMinutesByOffset.fill(start - offset, offset, offset + end - start);
      intervalIndexByMinute.fill(intervalStarts.length, previousEnd, end);
      intervalStarts.push(start);
      intervalOffsets.push(offset);
      offset += end - start;
      previousEnd = end;
    }
  }
  intervalIndexByMinute.fill(intervalStarts.length, previousEnd);
  intervalStarts.push(MINUTES_PER_WEEK);
  intervalOffsets.push(offset);
  return { weekMinutes: offset, idleMinutesByOffset, intervalIndexByMinute, intervalStarts, intervalOffsets };
});

export function getWeeklyOffset(table: WeekTable, instant: Instant): WorkingOffset {
  const weekIndex = floor(instant / MINUTES_PER_WEEK);
  const minute = instant - weekIndex * MINUTES_PER_WEEK;
  const intervalIndex = table.intervalIndexByMinute[minute];
  const workedMinutes = minute - table.intervalStarts[intervalIndex];
  return weekIndex * table.weekMinutes + table.intervalOffsets[intervalIndex] + (workedMinutes > 0 ? workedMinutes : 0);
}

/** All time, divided into consecutive segments. Each list is by segment. */
interface Segments {
  /** Whether the segment follows the week, works throughout, or does not work. */
  kinds: ('weekly' | 'working' | 'idle')[];
  /** Where the segment starts. A last entry of Infinity ends the last segment. */
  instants: Instant[];
  offsets: WorkingOffset[];
  /** For a weekly segment, the working time that the dates before it add to the weekly pattern. */
  shifts: number[];
}

export function buildSegments({ week, dates }: WorkPattern): Segments {
  const table = getWeekTable(week);
  const kinds: Segments['kinds'] = [];
  const instants = [-Infinity];
  const offsets = [-Infinity];
  const shifts: number[] = [];
  let count = 0;
  let shift = 0;
  function appendSegment(kind: Segments['kinds'][number], instant: Instant, offset: WorkingOffset): void {
    if (instant === instants[count]) return;
    if (count === 0 || kinds[count - 1] !== kind) {
      kinds[count] = kind;
      shifts[count++] = shift;
    }
    instants[count] = instant;
    offsets[count] = offset;
  }

  const days: number[] = [];
  dates.forEach((_intervals, day) => days.push(day));
  const sortedDays = new Int32Array(days).sort();
  for (let dayIndex = 0; dayIndex < days.length; dayIndex++) {
    const midnight = getMidnight(sortedDays[dayIndex]);
    const intervals = dates.get(sortedDays[dayIndex])!;
    appendSegment('weekly', midnight, getWeeklyOffset(table, midnight) + shift);
    for (let index = 0; index < intervals.length; index++) {
      const { start, end } = intervals[index];
      appendSegment('idle', midnight + start, offsets[count]);
      appendSegment('working', midnight + end, offsets[count] + end - start);
    }
    appendSegment('idle', midnight + MINUTES_PER_DAY, offsets[count]);
    shift = offsets[count] - getWeeklyOffset(table, instants[count]);
  }
  appendSegment('weekly', Infinity, Infinity);
  return { kinds, instants, offsets, shifts };
}
