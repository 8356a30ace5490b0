import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { toStartInstant, type Instant } from '../../calendar/instant';
import { ELAPSED_TIME, type WorkingTime } from '../../calendar/working-time';
import { isFinishConstraint } from '../../model/records';
import type { StoredDate } from '../../model/types';
import { getConstraintInstant } from '../../schedule/constraint-bounds';
import { getStartOffset, getWorkStartInstant } from '../../schedule/timing';
import type { ScheduledTask } from '../../schedule/types';
import { formatInstant, formatInstantOnDay } from './mspdi-values';

/** The formatted dates that a task and its assignments share. */
export interface TaskDates {
  start: string;
  finish: string;
  actualStart: string | undefined;
  actualFinish: string | undefined;
}

/** A `date` with no time is the start of that day's work. */
export function resolveStartInstant(workingTime: WorkingTime, date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : workingTime.getDayStartInstant(toEpochDay(date));
}

/** A `date` with no time is the end of that day's work. */
export function resolveFinishInstant(workingTime: WorkingTime, date: StoredDate): Instant {
  return hasTime(date) ? toStartInstant(date) : workingTime.getDayEndInstant(toEpochDay(date));
}

export function formatTaskDates(node: ScheduledTask): TaskDates {
  const { task, percentComplete, startInstant, finishInstant, startDay, timing } = node;
  const start = formatInstantOnDay(startInstant, startDay);
  const finish = finishInstant === startInstant ? start : formatInstant(finishInstant);
  // Only a milestone can have started on another day than the one that it shows.
  const actualStart =
    task.actualStart === null || toEpochDay(task.actualStart) === startDay
      ? start
      : formatInstant(resolveStartInstant(timing.workingTime, task.actualStart));
  return {
    start,
    finish,
    actualStart: task.actualStart !== null || percentComplete > 0 ? actualStart : undefined,
    actualFinish: percentComplete === 100 ? finish : undefined,
  };
}

/** A date with no time is written as the instant at which the scheduler applies it. */
export function formatConstraintDate(node: ScheduledTask): string | undefined {
  const { constraintType: type, constraintDate: date } = node.task;
  if (date === null) return undefined;
  const day = toEpochDay(date);
  // A milestone meets such a date anywhere in its day.
  const isMet = !hasTime(date) && !node.isSummary && node.durationMinutes === 0 && node.startDay === day;
  if (isMet) return formatInstantOnDay(node.startInstant, day);
  const instant = getConstraintInstant(node, { type, date });
  return hasTime(date) && !isFinishConstraint(type) ? formatInstantOnDay(instant, day) : formatInstant(instant);
}

export function formatDeadline({
  task: { deadline },
  timing,
  finishDay,
  finishInstant,
}: ScheduledTask): string | undefined {
  if (deadline === null) return undefined;
  const instant = resolveFinishInstant(timing.workingTime, deadline);
  const isMet = !hasTime(deadline) && finishDay === toEpochDay(deadline);
  return formatInstant(isMet ? Math.max(instant, finishInstant) : instant);
}

/** Returns where the completed part of a started task ends and the rest begins, which a pause moves apart. */
export function formatSplit(node: ScheduledTask, dates: TaskDates): { Stop?: string; Resume?: string } {
  const { task, timing, durationMinutes, remainingMinutes, startInstant, finishOffset } = node;
  if (task.actualStart === null) return {};
  if (task.actualFinish !== null || durationMinutes === 0) return { Stop: dates.finish, Resume: dates.finish };
  const resume = Math.max(
    startInstant,
    getWorkStartInstant(timing, getStartOffset(timing, finishOffset, remainingMinutes)),
  );
  const workingTime = task.isElapsed ? ELAPSED_TIME : timing.workingTime;
  const stopOffset = workingTime.toOffset(startInstant) + durationMinutes - remainingMinutes;
  const stop = Math.min(resume, Math.max(startInstant, workingTime.getFinishInstant(stopOffset)));
  return { Stop: formatInstant(stop), Resume: formatInstant(resume) };
}
