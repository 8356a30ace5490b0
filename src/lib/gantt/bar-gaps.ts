import type { EpochDay } from '../calendar/epoch-day';
import type { Instant } from '../calendar/instant';
import type { WorkingTime } from '../calendar/working-time';
import type { ScheduledTask } from '../schedule/types';
import { toChartDay } from './bar-spans';
import { listDayRuns, type DaySpan, type TimeWindow } from './time-scale';

/** A narrower run of days off would look like a rendering artefact. */
const MIN_DAYS_OFF_WIDTH = 6;
/** Below this day width the window has too many days to examine for each row. */
const MIN_EXAMINED_DAY_WIDTH = 0.5;

/** Returns whether started work has working time between `cutoffInstant` and the start of its remainder. */
export function isPaused(node: ScheduledTask, cutoffInstant: Instant): boolean {
  const { task, timing, startInstant, resumeInstant, finishInstant } = node;
  if (task.type !== 'task' || task.actualStart === null || task.actualFinish !== null) return false;
  if (task.remainingWork === null || resumeInstant >= finishInstant) return false;
  return timing.workingTime.countMinutes(Math.max(startInstant, cutoffInstant), resumeInstant) > 0;
}

/** Returns the time in which `node` is paused; null when it is not. `projectTime` is the project's calendar. */
export function findPauseSpan(projectTime: WorkingTime, node: ScheduledTask, cutoffInstant: Instant): DaySpan | null {
  if (!isPaused(node, cutoffInstant)) return null;
  return {
    startDay: toChartDay(projectTime, Math.max(node.startInstant, cutoffInstant)),
    endDay: toChartDay(projectTime, node.resumeInstant),
  };
}

/** The runs of the project's working days, between the first and last day of a task, on which it lacks workers. */
export interface DaysOff {
  /** None of the task's resources works. */
  fullSpans: DaySpan[];
  /** Some of its resources work, and some are off. */
  partialSpans: DaySpan[];
}

/** The project's own non-working days are left out, because the chart shades them for every row. */
export function getDaysOff(projectTime: WorkingTime, node: ScheduledTask, timeWindow: TimeWindow): DaysOff {
  const { task, timing } = node;
  const times = timing.assignmentTimes ?? [timing.workingTime];
  const hasOwnDays = !task.isElapsed && times.some((time) => time !== projectTime);
  if (!hasOwnDays || timeWindow.dayWidth < MIN_EXAMINED_DAY_WIDTH) return { fullSpans: [], partialSpans: [] };

  const span = {
    startDay: Math.max(node.startDay + 1, timeWindow.startDay),
    endDay: Math.min(node.finishDay, timeWindow.endDay),
  };
  const countIdleTimes = (day: EpochDay): number =>
    projectTime.getDayMinutes(day) === 0 ? 0 : times.filter((time) => time.getDayMinutes(day) === 0).length;
  const listSpans = (isIncluded: (idleCount: number) => boolean): DaySpan[] =>
    listDayRuns(span, (day) => isIncluded(countIdleTimes(day))).filter(
      ({ startDay, endDay }) => (endDay - startDay) * timeWindow.dayWidth >= MIN_DAYS_OFF_WIDTH,
    );
  return {
    fullSpans: listSpans((idleCount) => idleCount === times.length),
    partialSpans: times.length === 1 ? [] : listSpans((idleCount) => idleCount > 0 && idleCount < times.length),
  };
}
