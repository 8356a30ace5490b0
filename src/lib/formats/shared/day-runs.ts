import { toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import { applyRules, type WorkPattern } from '../../calendar/work-pattern';
import type { CalendarException, CalendarRules, TimeInterval } from '../../model/types';

/** Returns `480-720,780-1020`, so that days can be compared and used as keys. */
export function getIntervalsKey(intervals: readonly TimeInterval[]): string {
  return intervals.map(({ start, end }) => `${start}-${end}`).join();
}

/** Returns the days that the exceptions of `rules` cover, without those of its base. */
export function getOwnDates(rules: CalendarRules): WorkPattern['dates'] {
  return applyRules(rules).dates;
}

/** Joins consecutive days with the same intervals into unnamed exceptions, which are ascending and do not overlap. */
export function listDayRuns(dates: WorkPattern['dates']): CalendarException[] {
  const runs: CalendarException[] = [];
  let previousDay: EpochDay = NaN;
  for (const day of Int32Array.from(dates.keys()).sort()) {
    const intervals = dates.get(day)!;
    const date = toIsoDate(day);
    const run = runs[runs.length - 1];
    if (day === previousDay + 1 && getIntervalsKey(run.intervals) === getIntervalsKey(intervals)) run.finish = date;
    else runs.push({ name: '', start: date, finish: date, intervals: [...intervals] });
    previousDay = day;
  }
  return runs;
}
