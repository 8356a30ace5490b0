import { toEpochDay } from '../../calendar/epoch-day';
import type { ScheduledTask } from '../../schedule/types';
import type { Clock } from '../shared/clock/clock-time';
import { formatDateTime, formatDuration } from './mspdi-values';

/** The formatted dates that a task and its assignments share. */
export interface TaskDates {
  start: string;
  finish: string;
  actualStart: string | undefined;
  actualFinish: string | undefined;
}

export function formatTaskDates(clock: Clock, node: ScheduledTask): TaskDates {
  const times = clock.getTaskTimes(node);
  const [start, finish] = [formatDateTime(times.start), formatDateTime(times.finish)];
  const { task, percentComplete } = node;
  // Only a milestone can have started on another day than the one that it shows.
  const actualStartDay = task.actualStart === null ? node.startDay : toEpochDay(task.actualStart);
  const actualStart =
    actualStartDay === node.startDay ? start : formatDateTime(clock.getStartTime(-Infinity, actualStartDay));
  return {
    start,
    finish,
    actualStart: task.actualStart !== null || percentComplete > 0 ? actualStart : undefined,
    actualFinish: percentComplete === 100 ? finish : undefined,
  };
}

/** Splits a duration or an amount of work at `percentComplete`. */
export function formatProgress(minutes: number, percentComplete: number): { actual: string; remaining: string } {
  const actualMinutes = (minutes * percentComplete) / 100;
  return { actual: formatDuration(actualMinutes), remaining: formatDuration(minutes - actualMinutes) };
}

/** Returns where the completed part of a started task ends and the rest begins, which a status date moves apart. */
export function formatSplit(clock: Clock, node: ScheduledTask, dates: TaskDates): { Stop?: string; Resume?: string } {
  const { task, durationMinutes, startOffset, finishOffset } = node;
  if (task.actualStart === null) return {};
  if (task.actualFinish !== null || durationMinutes === 0) return { Stop: dates.finish, Resume: dates.finish };
  const actualMinutes = Math.round((durationMinutes * task.percentComplete) / 100);
  return {
    Stop: actualMinutes === 0 ? dates.start : formatDateTime(clock.getFinishTime(startOffset + actualMinutes)),
    Resume: formatDateTime(clock.getStartTime(finishOffset - durationMinutes + actualMinutes)),
  };
}
