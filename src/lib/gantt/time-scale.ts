import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingTime } from '../calendar/working-time';
import type { ZoomLevel } from '../model/settings';

/** The width of one day in points, by zoom level. */
export const DAY_WIDTHS: Record<ZoomLevel, number> = { day: 32, week: 8, month: 2.4 };

/** Below this day width, shaded weekends would read as a pattern of stripes. */
export const MIN_SHADED_DAY_WIDTH = 4;

/** A range of time. Its ends are epoch days, and a fraction is a part of a day's working time. */
export interface DaySpan {
  startDay: number;
  /** Exclusive: a span that covers only day 10 ends at 11. */
  endDay: number;
}

/** The whole days that a drawing covers. Its x is 0 at the start of `startDay`. */
export interface TimeWindow extends DaySpan {
  dayWidth: number;
}

export function getX({ startDay, dayWidth }: TimeWindow, day: number): number {
  return (day - startDay) * dayWidth;
}

export function getWindowWidth(timeWindow: TimeWindow): number {
  return getX(timeWindow, timeWindow.endDay);
}

/** Returns each run of consecutive whole days of `span` that `isIncluded` accepts. */
export function listDayRuns({ startDay, endDay }: DaySpan, isIncluded: (day: EpochDay) => boolean): DaySpan[] {
  const runs: DaySpan[] = [];
  for (let day = startDay; day < endDay; day++) {
    if (!isIncluded(day)) continue;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.endDay === day) lastRun.endDay++;
    else runs.push({ startDay: day, endDay: day + 1 });
  }
  return runs;
}

/** Returns each run of non-working days to shade in `timeWindow`. */
export function getNonWorkingSpans(workingTime: WorkingTime, timeWindow: TimeWindow): DaySpan[] {
  if (timeWindow.dayWidth < MIN_SHADED_DAY_WIDTH) return [];
  return listDayRuns(timeWindow, (day) => workingTime.getDayMinutes(day) === 0);
}
