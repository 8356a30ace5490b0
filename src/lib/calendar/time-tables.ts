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
  /** By clock minute of the week: the working minutes before it. */
  offsetByMinute: Uint16Array;
  /** By working minute of the week: its clock minute. */
  minuteByOffset: Uint16Array;
}

/** 0, 1, 2 and so on. Copying a range of it is much faster than a loop over that range. */
const CONSECUTIVE_MINUTES = new Uint16Array(MINUTES_PER_WEEK).map((_value, index) => index);

export const getWeekTable = memoizeByReference((week: WorkPattern['week']): WeekTable => {
  const offsetByMinute = new Uint16Array(MINUTES_PER_WEEK);
  const minuteByOffset = new Uint16Array(MINUTES_PER_WEEK);
  let offset = 0;
  let previousEnd = 0;
  for (let day = 0; day < 7; day++) {
    for (const interval of week[getWeekday(day)]) {
      const start = getMidnight(day) + interval.start;
      const end = getMidnight(day) + interval.end;
      offsetByMinute.fill(offset, previousEnd, start);
      offsetByMinute.set(CONSECUTIVE_MINUTES.subarray(offset, offset + end - start), start);
      minuteByOffset.set(CONSECUTIVE_MINUTES.subarray(start, end), offset);
      offset += end - start;
      previousEnd = end;
    }
  }
  offsetByMinute.fill(offset, previousEnd);
  return { weekMinutes: offset, offsetByMinute, minuteByOffset };
});

function getWeeklyOffset({ weekMinutes, offsetByMinute }: WeekTable, instant: Instant): WorkingOffset {
  const weekIndex = floor(instant / MINUTES_PER_WEEK);
  return weekIndex * weekMinutes + offsetByMinute[instant - weekIndex * MINUTES_PER_WEEK];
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
