import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { getMidnight, getStartDay, type Instant } from '../../calendar/instant';
import { resolveFinishInstant, resolveStartInstant } from '../../calendar/stored-dates';
import { ELAPSED_TIME } from '../../calendar/working-time';
import { isFinishConstraint } from '../../model/records';
import { getStartOffset, getWorkStartInstant } from '../../schedule/timing';
import type { ScheduledTask } from '../../schedule/types';
import { getWrittenConstraint, getWrittenFinish, getWrittenStart } from '../shared/file-timing';
import { formatInstant, formatInstantOnDay } from './mspdi-values';

/** The formatted dates that a task and its assignments share. */
export interface TaskDates {
  start: string;
  finish: string;
  actualStart: string | undefined;
  actualFinish: string | undefined;
}

/**
 * Returns `start`, or the earlier start on the same day of one of `nodes`. A date with no time lets work on any
 * calendar start from its midnight, so the time that is written for it must not delay that work.
 */
export function findEarliestStartOnDay(start: Instant, nodes: readonly ScheduledTask[]): Instant {
  const day = getStartDay(start);
  return nodes.reduce(
    (earliest, node) => (node.startDay === day ? Math.min(earliest, node.startInstant) : earliest),
    start,
  );
}

export function formatTaskDates(node: ScheduledTask): TaskDates {
  const { task, percentComplete, startDay, timing } = node;
  const start = formatInstant(findEarliestStartOnDay(getWrittenStart(node), node.children));
  // A finish that a link holds at the first instant of a day must not read as the end of the day before.
  const firstFinish =
    node.finishInstant > node.startInstant && !node.isSummary ? getMidnight(node.finishDay) + 1 : -Infinity;
  const finish = formatInstant(Math.max(getWrittenFinish(node), firstFinish));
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

export function formatConstraintDate(node: ScheduledTask): string | undefined {
  const { constraintType: type, constraintDate: date } = node.task;
  if (date === null) return undefined;
  const instant = getWrittenConstraint(node, { type, date });
  if (hasTime(date))
    return isFinishConstraint(type) ? formatInstant(instant) : formatInstantOnDay(instant, toEpochDay(date));
  return formatInstant(type === 'SNET' ? findEarliestStartOnDay(instant, node.children) : instant);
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
