import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';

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

/**
 * Returns the daily load that `changes`, sorted by offset, add up to. The cost depends on the number of changes, not
 * on the number of days.
 */
export function buildLoadSpans(workingTime: WorkingTime, changes: LoadChange[], maxUnits: number): LoadSpan[] {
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
    const day = workingTime.getStartDay(offset);
    const dayStartOffset = workingTime.getDayStartOffset(day);
    if (load > 0 && day > runStartDay) addSpan(runStartDay, workingTime.getFinishDay(dayStartOffset), load);

    if (offset === dayStartOffset) {
      for (; index < changes.length && changes[index].offset === offset; index++) load += changes[index].scaledUnits;
      runStartDay = day;
      continue;
    }
    const dayEndOffset = workingTime.getDayEndOffset(day);
    let dayWork = load * (dayEndOffset - dayStartOffset);
    for (; index < changes.length && changes[index].offset < dayEndOffset; index++) {
      dayWork += changes[index].scaledUnits * (dayEndOffset - changes[index].offset);
      load += changes[index].scaledUnits;
    }
    addSpan(day, day, dayWork / (dayEndOffset - dayStartOffset));
    runStartDay = workingTime.getStartDay(dayEndOffset);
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
