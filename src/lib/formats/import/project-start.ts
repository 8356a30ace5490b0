import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../../calendar/working-time';
import type { IsoDate, Task } from '../../model/types';
import { toSupportedDate } from './draft-instants';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';
import type { StoredDates } from './stored-dates';

/** Returns the stored start day or, for a task with only a finish, the day from which its duration reaches that. */
function findStartDay(workingTime: WorkingTime, task: Task, { start, finish }: StoredDates): EpochDay | undefined {
  if (start !== null || finish === null) return start?.day;
  return Math.min(finish.day, workingTime.getStartDay(finish.offset - workingTime.toMinutes(task.durationDays)));
}

function findEarliestDate({ tasks, storedDates }: NormalizedTasks, workingTime: WorkingTime): IsoDate | undefined {
  let earliestDate: IsoDate | undefined;
  tasks.forEach((task, index) => {
    const startDay = findStartDay(workingTime, task, storedDates[index]);
    const date = startDay === undefined ? task.actualStart : toSupportedDate(startDay);
    if (date !== null && (earliestDate === undefined || date < earliestDate)) earliestDate = date;
  });
  return earliestDate;
}

/** Returns whether a project start at `startOffset` would keep most tasks from their stored dates. */
function isAfterMostTasks(startOffset: WorkingOffset, { tasks, storedDates }: NormalizedTasks): boolean {
  const delayedTasks = tasks.filter(({ type, actualStart, constraintType }, index) => {
    const isMovable = type !== 'summary' && actualStart === null && ['ASAP', 'SNET'].includes(constraintType);
    return isMovable && (storedDates[index].start?.offset ?? Infinity) < startOffset;
  });
  return delayedTasks.length > tasks.filter(({ type }) => type !== 'summary').length / 2;
}

/** Returns the file's `statedStart`, or the earliest date of a task when that is missing or stale. */
export function findProjectStart(
  statedStart: IsoDate | undefined,
  normalizedTasks: NormalizedTasks,
  { workingTime, repairs }: NormalizationContext,
): IsoDate | undefined {
  if (statedStart !== undefined) {
    if (!isAfterMostTasks(workingTime.getDayStartOffset(toEpochDay(statedStart)), normalizedTasks)) return statedStart;
    repairs.warnings.add('project-start-moved');
  }
  return findEarliestDate(normalizedTasks, workingTime);
}
