import { memoizeByReference } from '../memoize';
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

function intersectIntervals(first: readonly TimeInterval[], second: readonly TimeInterval[]): TimeInterval[] {
  return first
    .flatMap((outer) =>
      second.map((inner) => ({ start: Math.max(outer.start, inner.start), end: Math.min(outer.end, inner.end) })),
    )
    .filter(({ start, end }) => start < end);
}

// Resources that differ only in their days off share a week, and so share its intersection and its tables.
const getWeekIntersector = memoizeByReference((first: WorkPattern['week']) =>
  memoizeByReference((second: WorkPattern['week']) =>
    first.map((intervals, weekday) => intersectIntervals(intervals, second[weekday])),
  ),
);

/** Returns the time at which both patterns work. */
export function intersectPatterns(first: WorkPattern, second: WorkPattern): WorkPattern {
  const dates = new Map<EpochDay, readonly TimeInterval[]>();
  first.dates.forEach((intervals, day) => {
    dates.set(day, intervals.length === 0 ? intervals : intersectIntervals(intervals, getDayIntervals(second, day)));
  });
  second.dates.forEach((intervals, day) => {
    if (!dates.has(day)) dates.set(day, intersectIntervals(intervals, first.week[getWeekday(day)]));
  });
  return { week: getWeekIntersector(first.week)(second.week), dates };
}
