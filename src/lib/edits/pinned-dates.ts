import { toMinutes } from '../calendar/durations';
import { toIsoDate } from '../calendar/epoch-day';
import { getFinishDay, toFinishInstant, toStoredDate } from '../calendar/instant';
import { resolveStartInstant } from '../calendar/stored-dates';
import type { WorkingOffset } from '../calendar/working-time';
import { getTaskIndex } from '../model/outline';
import type { DateRange, IsoDate, Project, StoredDate, Task } from '../model/types';
import { getFinishOffset } from '../schedule/timing';
import { createTimingResolver } from '../schedule/timing-resolver';
import type { ScheduledTask, Timing } from '../schedule/types';

/** Passes a duration of one minute, so that a summary gets its calendar as its axis too. */
function getWorkTiming(project: Project, task: Task): Timing {
  return createTimingResolver(project)(task, getTaskIndex(project, task.id), 1);
}

function toStartOffset({ axis, workingTime }: Timing, start: StoredDate): WorkingOffset {
  return axis.toOffset(resolveStartInstant(workingTime, start));
}

/** The finish has a time only when it is not the end of that day's work. */
function createRange(timing: Timing, start: StoredDate, minutes: number): DateRange {
  if (minutes <= 0) return { start, finish: start };
  const instant = timing.axis.getFinishInstant(getFinishOffset(timing, toStartOffset(timing, start), minutes));
  const day = getFinishDay(instant);
  const isDayEnd = instant === timing.workingTime.getDayEndInstant(day);
  return { start, finish: isDayEnd ? toIsoDate(day) : toStoredDate(instant, day) };
}

/** Returns the dates that the duration of `task` takes from `start`. */
export function resizePinnedDates(project: Project, task: Task, start: StoredDate): DateRange {
  return createRange(getWorkTiming(project, task), start, toMinutes(project, task.durationDays, task.isElapsed));
}

/** Returns `range` moved to start on `date`. A summary, which has no duration, keeps the working time of `range`. */
export function movePinnedDates(project: Project, task: Task, range: DateRange, date: IsoDate): DateRange {
  if (task.type !== 'summary') return resizePinnedDates(project, task, date);
  const timing = getWorkTiming(project, task);
  const minutes = timing.axis.toOffset(toFinishInstant(range.finish)) - toStartOffset(timing, range.start);
  return createRange(timing, date, minutes);
}

/** Returns the dates that pin `node` where it is. They have a time only where a date alone would move it. */
export function getPinnedDates({ timing, startDay, finishDay, startInstant, finishInstant }: ScheduledTask): DateRange {
  const isDayStart = startInstant === timing.workingTime.getDayStartInstant(startDay);
  const isDayEnd = finishInstant === timing.workingTime.getDayEndInstant(finishDay);
  return {
    start: isDayStart ? toIsoDate(startDay) : toStoredDate(startInstant, startDay),
    finish: isDayEnd ? toIsoDate(finishDay) : toStoredDate(finishInstant, finishDay),
  };
}
