import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import { findDifferingNodes } from '../../edits/keep-dates/keep-dates';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import type { Project, StoredDate } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import type { DateReport } from './import-types';

function toStoredDay(date: StoredDate | null): EpochDay | null {
  return date === null ? null : toEpochDay(date);
}

export function buildDateReport(
  project: Project,
  storedDates: TargetDates[],
  adjustedIds: Set<string>,
  draftTasks: DraftTask[],
): DateReport {
  const differences = findDifferingNodes(project, storedDates).map(({ task, index, startDay, finishDay }) => ({
    taskId: task.id,
    name: task.name,
    storedStartDay: toStoredDay(storedDates[index].start),
    storedFinishDay: toStoredDay(storedDates[index].finish),
    startDay,
    finishDay,
  }));
  const differingIds = new Set(differences.map(({ taskId }) => taskId));
  const uncertainTasks = project.tasks.filter(
    ({ id }, index) => draftTasks[index].areDatesUncertain && !differingIds.has(id),
  );
  const agreeingTasks = project.tasks.filter(
    ({ id }, index) =>
      (storedDates[index].start ?? storedDates[index].finish) !== null &&
      !differingIds.has(id) &&
      !draftTasks[index].areDatesUncertain,
  );
  const adjustedCount = agreeingTasks.filter(({ id }) => adjustedIds.has(id)).length;
  return {
    matchCount: agreeingTasks.length - adjustedCount,
    adjustedCount,
    differences,
    uncertainTaskNames: uncertainTasks.map(({ name }) => name),
  };
}
