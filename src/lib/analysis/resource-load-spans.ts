import type { EpochDay } from '../calendar/epoch-day';
import { getDayIntervals } from '../calendar/work-pattern';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { countIntervalMinutes, normalizeIntervals } from '../model/calendars';
import type { TimeInterval } from '../model/types';
import type { WorkPeriod } from './work';

/** Divisible by 3, so that thirds add up exactly, as decimal fractions do. */
const UNIT_SCALE = 3_000_000;

/** Converts units to the integers that loads are added and compared in, so that 0.1 + 0.2 equals 0.3. */
export function toScaledUnits(units: number): number {
  return Math.round(units * UNIT_SCALE);
}

/** By offset, the scaled units that the work periods which begin there add, less those of the ones that end there. */
type LoadChanges = Map<WorkingOffset, number>;

/** Consecutive working days of `workingTime` with the same load, which is above zero. */
export interface LoadSpan {
  startDay: EpochDay;
  finishDay: EpochDay;
  workingTime: WorkingTime;
  units: number;
  isOverloaded: boolean;
}

const NO_SPANS: readonly LoadSpan[] = [];

/** Adds up `changes`. The cost depends on the number of changes, not on the number of days. */
function buildCalendarSpans(workingTime: WorkingTime, changes: LoadChanges, capacity: number): LoadSpan[] {
  const { getStartDay, getFinishDay, getDayStartOffset } = workingTime;
  // On Hermes, a typed array sorts several times faster than an array with a comparator.
  const offsets = new Float64Array([...changes.keys()]).sort();
  const offsetCount = offsets.length;
  const spans: LoadSpan[] = [];
  function addSpan(startDay: EpochDay, finishDay: EpochDay, load: number): void {
    if (load <= 0) return;
    spans.push({ startDay, finishDay, workingTime, units: load / UNIT_SCALE, isOverloaded: load > capacity });
  }

  // `load` has applied to every whole day since `runStartDay`.
  let load = 0;
  let runStartDay = -Infinity;
  let index = 0;
  while (index < offsetCount) {
    const offset = offsets[index];
    const day = getStartDay(offset);
    const startOffset = getDayStartOffset(day);
    if (load > 0 && day > runStartDay) addSpan(runStartDay, getFinishDay(startOffset), load);

    if (offset === startOffset) {
      load += changes.get(offset)!;
      index++;
      runStartDay = day;
      continue;
    }
    const endOffset = getDayStartOffset(day + 1);
    let dayWork = load * (endOffset - startOffset);
    for (; index < offsetCount && offsets[index] < endOffset; index++) {
      const change = changes.get(offsets[index])!;
      dayWork += change * (endOffset - offsets[index]);
      load += change;
    }
    addSpan(day, day, dayWork / (endOffset - startOffset));
    if (load > 0) runStartDay = getStartDay(endOffset);
  }
  return spans;
}

type DayIntervals = readonly TimeInterval[];

const countDayMinutes = memoizeByReference((intervals: DayIntervals) => countIntervalMinutes(intervals));

const getUnionBuilder = memoizeByReference((first: DayIntervals) =>
  memoizeByReference((second: DayIntervals): DayIntervals => normalizeIntervals([...first, ...second])),
);

/**
 * Returns the load of `day` from `spans` on different calendars: their work over the time that any of them works, so
 * that a day shift and a night shift are not summed. It is never less than the load on one of the calendars.
 */
function mergeDay(spans: readonly LoadSpan[], day: EpochDay, capacity: number): LoadSpan | null {
  let workingTime: WorkingTime | null = null;
  let allIntervals: DayIntervals = [];
  let workMinutes = 0;
  let peakUnits = 0;
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    const intervals = getDayIntervals(span.workingTime.pattern, day);
    if (intervals.length === 0) continue;
    if (workingTime === null) allIntervals = intervals;
    else if (intervals !== allIntervals) allIntervals = getUnionBuilder(allIntervals)(intervals);
    workingTime = span.workingTime;
    workMinutes += span.units * countDayMinutes(intervals);
    if (span.units > peakUnits) peakUnits = span.units;
  }
  if (workingTime === null) return null;
  const units = Math.max(peakUnits, workMinutes / countDayMinutes(allIntervals));
  return { startDay: day, finishDay: day, workingTime, units, isOverloaded: toScaledUnits(units) > capacity };
}

/** Returns the part of `span` from `firstDay` to `lastDay`; null when that has no working day. */
export function clipLoadSpan(span: LoadSpan, firstDay: EpochDay, lastDay: EpochDay): LoadSpan | null {
  if (firstDay <= span.startDay && span.finishDay <= lastDay) return span;
  const startDay = span.workingTime.roundDayUp(Math.max(span.startDay, firstDay));
  const finishDay = span.workingTime.roundDayDown(Math.min(span.finishDay, lastDay));
  return startDay <= finishDay ? { ...span, startDay, finishDay } : null;
}

function listSpansAfter(spans: readonly LoadSpan[], day: EpochDay): LoadSpan[] {
  return spans.filter(({ finishDay }) => finishDay > day);
}

/** Merges `spans` of several calendars, sorted by start. Only the days on which they overlap are visited one by one. */
function mergeCalendarSpans(spans: readonly LoadSpan[], capacity: number): LoadSpan[] {
  const mergedSpans: LoadSpan[] = [];
  let openSpans: LoadSpan[] = [];
  let index = 0;
  let day = -Infinity;
  while (index < spans.length || openSpans.length > 0) {
    if (openSpans.length === 0) day = spans[index].startDay;
    while (index < spans.length && spans[index].startDay === day) openSpans.push(spans[index++]);

    const isSingleSpan = openSpans.length === 1;
    const lastDay = isSingleSpan ? Math.min(openSpans[0].finishDay, (spans[index]?.startDay ?? Infinity) - 1) : day;
    const span = isSingleSpan ? clipLoadSpan(openSpans[0], day, lastDay) : mergeDay(openSpans, day, capacity);
    if (span !== null) mergedSpans.push(span);
    openSpans = listSpansAfter(openSpans, lastDay);
    day = lastDay + 1;
  }
  return mergedSpans;
}

/** Returns the daily load that the parts of `periods` after `fromInstant` add up to, in date order. */
export function buildLoadSpans(periods: readonly WorkPeriod[], maxUnits: number, fromInstant = -Infinity): LoadSpan[] {
  const changesByTime = new Map<WorkingTime, LoadChanges>();
  for (let index = 0; index < periods.length; index++) {
    const { startInstant, finishInstant, workingTime, units } = periods[index];
    if (finishInstant <= fromInstant) continue;
    const changes: LoadChanges = changesByTime.get(workingTime) ?? new Map();
    if (changes.size === 0) changesByTime.set(workingTime, changes);
    const scaledUnits = toScaledUnits(units);
    const startOffset = workingTime.toOffset(startInstant > fromInstant ? startInstant : fromInstant);
    const finishOffset = workingTime.toOffset(finishInstant);
    changes.set(startOffset, (changes.get(startOffset) ?? 0) + scaledUnits);
    changes.set(finishOffset, (changes.get(finishOffset) ?? 0) - scaledUnits);
  }

  const capacity = toScaledUnits(maxUnits);
  const spanLists = [...changesByTime].map(([workingTime, changes]) =>
    buildCalendarSpans(workingTime, changes, capacity),
  );
  if (spanLists.length === 1) return spanLists[0];
  // On Hermes, `concat` is several times faster than `flat`.
  const spans = NO_SPANS.concat(...spanLists).sort((first, second) => first.startDay - second.startDay);
  return mergeCalendarSpans(spans, capacity);
}

/** Returns the span that holds `day`, or undefined when that day has no load. */
export function findLoadSpan(spans: readonly LoadSpan[], day: EpochDay): LoadSpan | undefined {
  let low = 0;
  let high = spans.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const span = spans[middle];
    if (span.finishDay < day) low = middle + 1;
    else if (span.startDay > day) high = middle - 1;
    else return getDayIntervals(span.workingTime.pattern, day).length > 0 ? span : undefined;
  }
  return undefined;
}
