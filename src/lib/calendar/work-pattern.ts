import { memoizeByReferencePair } from '../memoize';
import { WEEKDAYS } from '../model/calendars';
import type { CalendarException, CalendarRules, TimeInterval } from '../model/types';
import { getWeekday, toEpochDay, type EpochDay } from './epoch-day';

/** A calendar with its inheritance and date ranges resolved. A non-working day has no intervals. */
export interface WorkPattern {
  /** Indexed by weekday; 0 is Sunday. */
  readonly week: readonly (readonly TimeInterval[])[];
  /** The days that override `week`. */
  readonly dates: ReadonlyMap<EpochDay, readonly TimeInterval[]>;
}

const EMPTY_PATTERN: WorkPattern = { week: WEEKDAYS.map(() => []), dates: new Map() };

export function getDayIntervals({ week, dates }: WorkPattern, day: EpochDay): readonly TimeInterval[] {
  return dates.get(day) ?? week[getWeekday(day)];
}

export function hasWorkingWeek({ week }: WorkPattern): boolean {
  return week.some((intervals) => intervals.length > 0);
}

function getLengthDays({ start, finish }: CalendarException): number {
  return toEpochDay(finish) - toEpochDay(start);
}

/** Returns `exceptions` in the order in which each overrides those before it. */
export function sortLongestFirst(exceptions: readonly CalendarException[]): CalendarException[] {
  return [...exceptions].sort((first, second) => getLengthDays(second) - getLengthDays(first));
}

/** Applies `rules` over `base`. It returns `base`, or shares its week, when they do not change that. */
export function applyRules(rules: CalendarRules, base: WorkPattern = EMPTY_PATTERN): WorkPattern {
  const inheritsWeek = rules.week.every((intervals) => intervals === null);
  if (inheritsWeek && rules.exceptions.length === 0) return base;

  const dates = new Map<EpochDay, readonly TimeInterval[]>();
  base.dates.forEach((intervals, day) => dates.set(day, intervals));
  for (const { start, finish, intervals } of sortLongestFirst(rules.exceptions)) {
    const finishDay = toEpochDay(finish);
    for (let day = toEpochDay(start); day <= finishDay; day++) dates.set(day, intervals);
  }
  const week = inheritsWeek ? base.week : rules.week.map((intervals, weekday) => intervals ?? base.week[weekday]);
  return { week, dates };
}

type Intervals = readonly TimeInterval[];

function containsIntervals(outer: Intervals, inner: Intervals): boolean {
  return (
    outer === inner ||
    inner.length === 0 ||
    inner.every(({ start, end }) => outer.some((interval) => interval.start <= start && end <= interval.end))
  );
}

/** Returns `second` itself when `first` contains it. */
function intersectIntervals(first: Intervals, second: Intervals): Intervals {
  if (containsIntervals(first, second)) return second;
  return first
    .flatMap((outer) =>
      second.map((inner) => ({ start: Math.max(outer.start, inner.start), end: Math.min(outer.end, inner.end) })),
    )
    .filter(({ start, end }) => start < end);
}

// Resources that differ only in their days off share a week, and so share its intersection and its tables.
const intersectWeeks = memoizeByReferencePair((first: WorkPattern['week'], second: WorkPattern['week']) => {
  const week = first.map((intervals, weekday) => intersectIntervals(intervals, second[weekday]));
  return week.every((intervals, weekday) => intervals === second[weekday]) ? second : week;
});

/** Returns whether `outer` works whenever `inner` does, on the days that override either week. */
function containsDates(outer: WorkPattern, inner: WorkPattern): boolean {
  let isContained = true;
  outer.dates.forEach((intervals, day) => {
    isContained &&= containsIntervals(intervals, getDayIntervals(inner, day));
  });
  inner.dates.forEach((intervals, day) => {
    isContained &&= intervals.length === 0 || containsIntervals(getDayIntervals(outer, day), intervals);
  });
  return isContained;
}

/**
 * Returns the time at which both patterns work. That is `second` itself when `first` works whenever it does, as a
 * seven-day task calendar does for most resources.
 */
export function intersectPatterns(first: WorkPattern, second: WorkPattern): WorkPattern {
  const week = intersectWeeks(first.week, second.week);
  if (week === second.week && containsDates(first, second)) return second;
  const dates = new Map<EpochDay, Intervals>();
  const addDate = (_intervals: Intervals, day: EpochDay): void => {
    dates.set(day, intersectIntervals(getDayIntervals(first, day), getDayIntervals(second, day)));
  };
  first.dates.forEach(addDate);
  second.dates.forEach(addDate);
  return { week, dates };
}
