import { memoizeByReference } from '../memoize';
import { MINUTES_PER_DAY } from '../model/calendars';
import { getWeekday } from './epoch-day';
import { getMidnight, type Instant } from './instant';
import type { WorkPattern } from './work-pattern';

/** Working minutes since the start of 1970-01-01 on one calendar. Offsets of different calendars do not compare. */
export type WorkingOffset = number;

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
  const weekIndex = Math.floor(instant / MINUTES_PER_WEEK);
  const minute = instant - weekIndex * MINUTES_PER_WEEK;
  const intervalIndex = table.intervalIndexByMinute[minute];
  const workedMinutes = minute - table.intervalStarts[intervalIndex];
  return weekIndex * table.weekMinutes + table.intervalOffsets[intervalIndex] + (workedMinutes > 0 ? workedMinutes : 0);
}

/** A stretch of the timeline that follows the week, works throughout, or does not work. */
export interface Segment {
  kind: 'weekly' | 'working' | 'idle';
  startInstant: Instant;
  endInstant: Instant;
  startOffset: WorkingOffset;
  endOffset: WorkingOffset;
  /** For a weekly segment, the working time that the dates before it add to the weekly pattern. */
  shift: number;
}

/** Divides all time into consecutive segments. */
export function buildSegments({ week, dates }: WorkPattern): Segment[] {
  const table = getWeekTable(week);
  const segments: Segment[] = [];
  let startInstant = -Infinity;
  let startOffset = -Infinity;
  let shift = 0;
  function addSegment(kind: Segment['kind'], endInstant: Instant, endOffset: WorkingOffset): void {
    if (endInstant === startInstant) return;
    segments.push({ kind, startInstant, endInstant, startOffset, endOffset, shift });
    startInstant = endInstant;
    startOffset = endOffset;
  }

  for (const day of Int32Array.from(dates.keys()).sort()) {
    const midnight = getMidnight(day);
    addSegment('weekly', midnight, getWeeklyOffset(table, midnight) + shift);
    for (const { start, end } of dates.get(day)!) {
      addSegment('idle', midnight + start, startOffset);
      addSegment('working', midnight + end, startOffset + end - start);
    }
    addSegment('idle', midnight + MINUTES_PER_DAY, startOffset);
    shift = startOffset - getWeeklyOffset(table, startInstant);
  }
  addSegment('weekly', Infinity, Infinity);
  return segments;
}
