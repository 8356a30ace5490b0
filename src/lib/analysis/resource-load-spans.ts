import type { EpochDay } from '../calendar/epoch-day';
import { getDayIntervals } from '../calendar/work-pattern';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { memoizeByReference, memoizeByValue } from '../memoize';
import { countIntervalMinutes, normalizeIntervals } from '../model/calendars';
import type { WorkPeriod } from './work';

/** Divisible by 3, so that thirds add up exactly, as decimal fractions do. */
const UNIT_SCALE = 3_000_000;

/** Converts units to the integers that loads are added and compared in, so that 0.1 + 0.2 equals 0.3. */
export function toScaledUnits(units: number): number {
  return Math.round(units * UNIT_SCALE);
}

/** The offset at which a work period begins (positive) or ends (negative). */
interface LoadChange {
  offset: WorkingOffset;
  scaledUnits: number;
}

/** Consecutive working days of `workingTime` with the same load, which is above zero. */
export interface LoadSpan {
  startDay: EpochDay;
  finishDay: EpochDay;
  workingTime: WorkingTime;
  units: number;
  isOverloaded: boolean;
}

/** The working day that holds an offset, with its working neighbours. */
interface DayBounds {
  day: EpochDay;
  startOffset: WorkingOffset;
  endOffset: WorkingOffset;
  previousDay: EpochDay;
  nextDay: EpochDay;
}

/** Resources share their days, so one cache for each calendar saves most of the calendar arithmetic. */
const getDayLookup = memoizeByReference(
  ({ getStartDay, getFinishDay, getDayStartOffset, getDayEndOffset }: WorkingTime) =>
    memoizeByValue((offset: WorkingOffset): DayBounds => {
      const day = getStartDay(offset);
      const startOffset = getDayStartOffset(day);
      const endOffset = getDayEndOffset(day);
      return { day, startOffset, endOffset, previousDay: getFinishDay(startOffset), nextDay: getStartDay(endOffset) };
    }),
);

/** Adds up `changes`, sorted by offset. The cost depends on the number of changes, not on the number of days. */
function buildCalendarSpans(workingTime: WorkingTime, changes: LoadChange[], capacity: number): LoadSpan[] {
  const getDayBounds = getDayLookup(workingTime);
  const spans: LoadSpan[] = [];
  function addSpan(startDay: EpochDay, finishDay: EpochDay, load: number): void {
    if (load <= 0) return;
    spans.push({ startDay, finishDay, workingTime, units: load / UNIT_SCALE, isOverloaded: load > capacity });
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

/**
 * Returns the load of `day` from `spans` on different calendars: their work over the time that any of them works, so
 * that a day shift and a night shift do not collide. It is never less than the load on one of the calendars.
 */
function mergeDay(spans: readonly LoadSpan[], day: EpochDay, capacity: number): LoadSpan | null {
  const workingSpans = spans.filter(({ workingTime }) => getDayIntervals(workingTime.pattern, day).length > 0);
  if (workingSpans.length === 0) return null;
  const dayIntervals = workingSpans.map(({ workingTime }) => getDayIntervals(workingTime.pattern, day));
  let workMinutes = 0;
  let peakUnits = 0;
  workingSpans.forEach(({ units }, index) => {
    workMinutes += units * countIntervalMinutes(dayIntervals[index]);
    peakUnits = Math.max(peakUnits, units);
  });
  const units = Math.max(peakUnits, workMinutes / countIntervalMinutes(normalizeIntervals(dayIntervals.flat())));
  const { workingTime } = workingSpans[0];
  return { startDay: day, finishDay: day, workingTime, units, isOverloaded: toScaledUnits(units) > capacity };
}

/** Returns the part of `span` from `firstDay` to `lastDay`; null when that has no working day. */
export function clipLoadSpan(span: LoadSpan, firstDay: EpochDay, lastDay: EpochDay): LoadSpan | null {
  if (firstDay <= span.startDay && span.finishDay <= lastDay) return span;
  const startDay = span.workingTime.roundDayUp(Math.max(span.startDay, firstDay));
  const finishDay = span.workingTime.roundDayDown(Math.min(span.finishDay, lastDay));
  return startDay <= finishDay ? { ...span, startDay, finishDay } : null;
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

    const isAlone = openSpans.length === 1;
    const lastDay = isAlone ? Math.min(openSpans[0].finishDay, (spans[index]?.startDay ?? Infinity) - 1) : day;
    const span = isAlone ? clipLoadSpan(openSpans[0], day, lastDay) : mergeDay(openSpans, day, capacity);
    if (span !== null) mergedSpans.push(span);
    openSpans = openSpans.filter(({ finishDay }) => finishDay > lastDay);
    day = lastDay + 1;
  }
  return mergedSpans;
}

/** Returns the daily load that the parts of `periods` after `fromInstant` add up to, in date order. */
export function buildLoadSpans(periods: readonly WorkPeriod[], maxUnits: number, fromInstant = -Infinity): LoadSpan[] {
  const changesByTime = new Map<WorkingTime, LoadChange[]>();
  for (const { startInstant, finishInstant, workingTime, units } of periods) {
    if (finishInstant <= fromInstant) continue;
    const scaledUnits = toScaledUnits(units);
    const changes = changesByTime.get(workingTime) ?? [];
    if (changes.length === 0) changesByTime.set(workingTime, changes);
    changes.push(
      { offset: workingTime.toOffset(Math.max(startInstant, fromInstant)), scaledUnits },
      { offset: workingTime.toOffset(finishInstant), scaledUnits: -scaledUnits },
    );
  }

  const capacity = toScaledUnits(maxUnits);
  const spanLists = [...changesByTime].map(([workingTime, changes]) => {
    changes.sort((first, second) => first.offset - second.offset);
    return buildCalendarSpans(workingTime, changes, capacity);
  });
  if (spanLists.length === 1) return spanLists[0];
  const spans = spanLists.flat().sort((first, second) => first.startDay - second.startDay);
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
