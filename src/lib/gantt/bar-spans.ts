import { getMidnight, getStartDay, type Instant } from '../calendar/instant';
import { ELAPSED_TIME, type WorkingTime } from '../calendar/working-time';
import { clamp } from '../clamp';
import { memoizeByReference } from '../memoize';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { Extent, Schedule, ScheduledTask } from '../schedule/types';
import type { DaySpan } from './time-scale';

/**
 * Returns the position of `instant` on the time axis, as a fractional epoch day. A day's column represents its working
 * time on `workingTime`, the project's calendar, so that every row has the same axis whatever its own calendar.
 */
export function toChartDay(workingTime: WorkingTime, instant: Instant): number {
  const day = getStartDay(instant);
  const dayMinutes = workingTime.getDayMinutes(day);
  if (dayMinutes > 0) return day + workingTime.countMinutes(getMidnight(day), instant) / dayMinutes;
  const startInstant = workingTime.getDayStartInstant(day);
  return day + clamp((instant - startInstant) / (workingTime.getDayEndInstant(day) - startInstant), 0, 1);
}

/** Returns the time that the bar of a task, or of its baseline, covers. A milestone's span is empty. */
export function getBarSpan(workingTime: WorkingTime, { startInstant, finishInstant }: Extent): DaySpan {
  const startDay = toChartDay(workingTime, startInstant);
  const endDay = Math.max(startDay, toChartDay(workingTime, finishInstant));
  if (endDay > startDay || finishInstant <= startInstant) return { startDay, endDay };
  // Work that lies wholly outside the project's hours, such as a night shift, is drawn by the clock.
  return { startDay: startInstant / getMidnight(1), endDay: finishInstant / getMidnight(1) };
}

/**
 * Returns the fraction of a bar's length that its progress fills. A task's fill ends where that percentage of its working
 * time ends, so that work on schedule reaches the status line whatever non-working days the bar covers.
 */
export function getFillFraction(projectTime: WorkingTime, node: ScheduledTask): number {
  const { task, timing, startInstant, finishInstant, percentComplete } = node;
  const doneFraction = percentComplete / 100;
  if (node.isSummary || percentComplete === 0 || percentComplete === 100) return doneFraction;
  const taskTime = task.isElapsed ? ELAPSED_TIME : timing.workingTime;
  const workingMinutes = taskTime.countMinutes(startInstant, finishInstant);
  const startDay = toChartDay(projectTime, startInstant);
  const dayCount = toChartDay(projectTime, finishInstant) - startDay;
  if (workingMinutes <= 0 || dayCount <= 0) return doneFraction;
  // A whole percentage can exceed the work done by half a point, which must not carry the fill across a weekend.
  const doneMinutes = Math.round((workingMinutes * (percentComplete - 0.5)) / 100);
  const doneInstant = taskTime.getFinishInstant(taskTime.toOffset(startInstant) + doneMinutes);
  return clamp((toChartDay(projectTime, doneInstant) - startDay) / dayCount, 0, 1);
}

const getSpanLookup = memoizeByReference(({ tasks }: Schedule) => new Array<DaySpan | undefined>(tasks.length));

/** `getBarSpan` of a task, calculated on first use: a screen shows few of a large plan's bars. */
export function getTaskSpan(schedule: Schedule, taskIndex: number): DaySpan {
  return (getSpanLookup(schedule)[taskIndex] ??= getBarSpan(schedule.workingTime, schedule.tasks[taskIndex]));
}

/** Returns the position of the status line: the cutoff instant. */
export function getStatusLineDay(project: Project, today: IsoDate): number {
  return toChartDay(getSchedule(project).workingTime, getCutoffInstant(project, today));
}
