import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { memoizeByValue } from '../memoize';

/** Divisible by 3, so that thirds add up exactly, as decimal fractions do. */
const UNIT_SCALE = 3_000_000;

/** Converts units to the integers that loads are added and compared in, so that 0.1 + 0.2 equals 0.3. */
export function toScaledUnits(units: number): number {
  return Math.round(units * UNIT_SCALE);
}

/** The instant at which an assignment begins (positive) or ends (negative). */
export interface LoadChange {
  offset: WorkingOffset;
  scaledUnits: number;
}

/** Consecutive working days with the same load, which is above zero. */
export interface LoadSpan {
  startDay: EpochDay;
  finishDay: EpochDay;
  units: number;
  isOverloaded: boolean;
}

/** The working day that holds an instant, with its working neighbours. */
interface DayBounds {
  day: EpochDay;
  startOffset: WorkingOffset;
  endOffset: WorkingOffset;
  previousDay: EpochDay;
  nextDay: EpochDay;
}

export type DayLookup = (offset: WorkingOffset) => DayBounds;

/** Tasks share their instants, so one cached lookup for all resources saves most of the calendar arithmetic. */
export function createDayLookup({
  getStartDay,
  getFinishDay,
  getDayStartOffset,
  getDayEndOffset,
}: WorkingTime): DayLookup {
  return memoizeByValue((offset: WorkingOffset) => {
    const day = getStartDay(offset);
    const startOffset = getDayStartOffset(day);
    const endOffset = getDayEndOffset(day);
    return { day, startOffset, endOffset, previousDay: getFinishDay(startOffset), nextDay: getStartDay(endOffset) };
  });
}

/**
 * Returns the daily load that `changes`, sorted by offset, add up to. The cost depends on the number of changes, not
 * on the number of days.
 */
export function buildLoadSpans(getDayBounds: DayLookup, changes: LoadChange[], maxUnits: number): LoadSpan[] {
  const capacity = toScaledUnits(maxUnits);
  const spans: LoadSpan[] = [];
  function addSpan(startDay: EpochDay, finishDay: EpochDay, load: number): void {
    if (load > 0) spans.push({ startDay, finishDay, units: load / UNIT_SCALE, isOverloaded: load > capacity });
  }

  // `load` has applied to every whole day since `runStartDay`.
  let load = 0;
  let runStartDay = -Infinity;
  let index = 0;
  while (index < changes.length) {
    const { offset } = changes[index];
    const { day, startOffset, endOffset, previousDay, nextDay } = getDayBounds(offset);
    if (load > 0 && day > runStartDay) addSpan(runStartDay, previousDay, load);

    if (offset === startOffset) {
      for (; index < changes.length && changes[index].offset === offset; index++) load += changes[index].scaledUnits;
      runStartDay = day;
      continue;
    }
    let dayWork = load * (endOffset - startOffset);
    for (; index < changes.length && changes[index].offset < endOffset; index++) {
      dayWork += changes[index].scaledUnits * (endOffset - changes[index].offset);
      load += changes[index].scaledUnits;
    }
    addSpan(day, day, dayWork / (endOffset - startOffset));
    runStartDay = nextDay;
  }
  return spans;
}

/** Returns the span that holds the working day `day`, or undefined when that day has no load. */
export function findLoadSpan(spans: readonly LoadSpan[], day: EpochDay): LoadSpan | undefined {
  let low = 0;
  let high = spans.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    if (spans[middle].finishDay < day) low = middle + 1;
    else if (spans[middle].startDay > day) high = middle - 1;
    else return spans[middle];
  }
  return undefined;
}
