import { toEpochDay } from '../../calendar/epoch-day';
import type { WorkingOffset } from '../../calendar/working-time';
import type { IsoDate } from '../../model/types';
import { toSupportedDate } from './draft-instants';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';

function findEarliestDate({ tasks, storedDates }: NormalizedTasks): IsoDate | undefined {
  let earliestDate: IsoDate | undefined;
  tasks.forEach(({ actualStart }, index) => {
    const stored = storedDates[index].start ?? storedDates[index].finish;
    const date = stored === null ? actualStart : toSupportedDate(stored.day);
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
  return findEarliestDate(normalizedTasks);
}
