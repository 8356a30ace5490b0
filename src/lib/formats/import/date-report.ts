import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../schedule/types';
import type { DraftTask } from '../shared/draft';
import type { DateReport } from './import-types';
import { showsStoredDates, type StoredDates } from './stored-dates';

export function findDifferingNodes(project: Project, storedDates: StoredDates[]): ScheduledTask[] {
  const { tasks, workingTime } = getSchedule(project);
  return tasks.filter((node) => !showsStoredDates(workingTime, node, storedDates[node.index]));
}

export function buildDateReport(
  project: Project,
  storedDates: StoredDates[],
  adjustedIds: Set<string>,
  draftTasks: DraftTask[],
): DateReport {
  const differences = findDifferingNodes(project, storedDates).map(({ task, index, startDay, finishDay }) => ({
    taskId: task.id,
    name: task.name,
    storedStartDay: storedDates[index].start?.day ?? null,
    storedFinishDay: storedDates[index].finish?.day ?? null,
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
