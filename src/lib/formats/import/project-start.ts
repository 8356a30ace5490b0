import { toMinutes } from '../../calendar/durations';
import { getEarlierDate, removeTime, toEpochDay } from '../../calendar/epoch-day';
import { toFinishInstant } from '../../calendar/instant';
import { getCalendarTime } from '../../calendar/project-calendars';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import type { IsoDate, StoredDate, Task } from '../../model/types';
import { toSupportedDate } from './draft-dates';
import type { NormalizedCalendars } from './normalize-calendars';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';

/** Returns the stored start or, for a task with only a finish, the day from which its duration reaches that. */
function findStartDate(calendars: NormalizedCalendars, task: Task, { start, finish }: TargetDates): StoredDate | null {
  if (start !== null || finish === null) return start ?? task.actualStart;
  const workingTime = getCalendarTime(calendars, task.calendarId);
  const startOffset = workingTime.toOffset(toFinishInstant(finish)) - toMinutes(calendars, task.durationDays);
  return toSupportedDate(Math.min(toEpochDay(finish), workingTime.getStartDay(startOffset)));
}

function findEarliestDate(
  { tasks, storedDates }: NormalizedTasks,
  calendars: NormalizedCalendars,
): IsoDate | undefined {
  let earliestDate: IsoDate | undefined;
  tasks.forEach((task, index) => {
    const date = findStartDate(calendars, task, storedDates[index]);
    if (date !== null) earliestDate = getEarlierDate(removeTime(date), earliestDate ?? date);
  });
  return earliestDate;
}

/** Returns whether a project start on `startDate` would keep most tasks from their stored dates. */
function isAfterMostTasks(startDate: IsoDate, { tasks, storedDates }: NormalizedTasks): boolean {
  const delayedTasks = tasks.filter(({ type, actualStart, pinnedDates, constraintType }, index) => {
    const isMovable = actualStart === null && pinnedDates === null && ['ASAP', 'SNET'].includes(constraintType);
    return type !== 'summary' && isMovable && (storedDates[index].start ?? startDate) < startDate;
  });
  return delayedTasks.length > tasks.filter(({ type }) => type !== 'summary').length / 2;
}

/** Returns the file's `statedStart`, or the earliest date of a task when that is missing or stale. */
export function findProjectStart(
  statedStart: StoredDate | undefined,
  normalizedTasks: NormalizedTasks,
  { calendars, repairs }: NormalizationContext,
): StoredDate | undefined {
  if (statedStart !== undefined) {
    if (!isAfterMostTasks(removeTime(statedStart), normalizedTasks)) return statedStart;
    repairs.warnings.add('project-start-moved');
  }
  return findEarliestDate(normalizedTasks, calendars);
}
