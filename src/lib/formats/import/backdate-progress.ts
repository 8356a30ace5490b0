import { getEarlierDate, toEpochDay } from '../../calendar/epoch-day';
import { getCalendarTime } from '../../calendar/project-calendars';
import { getWorkingDays } from '../../calendar/working-days';
import type { IsoDate, Project, StoredDate, Task } from '../../model/types';
import { toSupportedDate } from './draft-dates';

/** Returns `project` with `mapDate` applied to each actual date that the same task of `statedTasks` lacks. */
function mapCalculatedDates(project: Project, statedTasks: Task[], mapDate: (date: StoredDate) => StoredDate): Project {
  const tasks = project.tasks.map((task, index) => {
    const stated = statedTasks[index];
    const actualStart = stated.actualStart ?? (task.actualStart && mapDate(task.actualStart));
    const actualFinish = stated.actualFinish ?? (task.actualFinish && mapDate(task.actualFinish));
    const isReversed = actualStart !== null && actualFinish !== null && actualFinish < actualStart;
    const isChanged = actualStart !== task.actualStart || actualFinish !== task.actualFinish;
    return isChanged && !isReversed ? { ...task, actualStart, actualFinish } : task;
  });
  return { ...project, tasks };
}

/**
 * Keeps the actual dates that the import calculated from lying after `today`. A plan with no dates of its own, as
 * `isUndated` indicates, starts that much earlier. In any other plan, those dates become `today`.
 */
export function backdateProgress(project: Project, statedTasks: Task[], today: IsoDate, isUndated: boolean): Project {
  const latestDay = project.tasks.reduce((day, { actualStart, actualFinish }, index) => {
    const isStated =
      (actualFinish === null ? statedTasks[index].actualStart : statedTasks[index].actualFinish) !== null;
    const date = actualFinish ?? actualStart;
    return date === null || isStated ? day : Math.max(day, toEpochDay(date));
  }, -Infinity);
  if (latestDay <= toEpochDay(today)) return project;
  if (!isUndated) return mapCalculatedDates(project, statedTasks, (date) => getEarlierDate(date, today));

  const { getIndex, getDay, countDays } = getWorkingDays(getCalendarTime(project));
  const dayCount = countDays(toEpochDay(today) + 1, latestDay);
  const shiftDate = (date: StoredDate): IsoDate => toSupportedDate(getDay(getIndex(toEpochDay(date)) - dayCount));
  return { ...mapCalculatedDates(project, statedTasks, shiftDate), start: shiftDate(project.start) };
}
