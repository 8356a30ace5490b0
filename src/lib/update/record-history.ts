import { getEarnedValue } from '../analysis/earned-value';
import { toIsoDate } from '../calendar/epoch-day';
import { LIMITS } from '../model/limits';
import type { HistoryRecord, IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';

/** Open milestones come before reached ones, then those with a deadline, then the nearest. */
function compareMilestones(first: ScheduledTask, second: ScheduledTask): number {
  const getRank = ({ task }: ScheduledTask): number => {
    if (task.actualFinish !== null) return 2;
    return task.deadline === null ? 1 : 0;
  };
  const direction = first.task.actualFinish === null ? 1 : -1;
  return getRank(first) - getRank(second) || direction * (first.finishInstant - second.finishInstant);
}

function createHistoryRecord(project: Project, statusDate: IsoDate): HistoryRecord {
  const { tasks, finishDay, percentComplete } = getSchedule(project);
  const { pv = 0, ev = 0, ac = 0 } = getEarnedValue(project, statusDate)?.project ?? {};
  const milestones = tasks
    .filter(({ task, isActive }) => isActive && task.type === 'milestone')
    .sort(compareMilestones)
    .slice(0, LIMITS.historyMilestoneCount);
  const milestoneDates = Object.fromEntries(milestones.map((node) => [node.task.id, toIsoDate(node.finishDay)]));
  const { statusTime } = project;
  return { statusDate, statusTime, finish: toIsoDate(finishDay), milestoneDates, percentComplete, pv, ev, ac };
}

/**
 * Adds the state of `project` at its `statusDate` to the history, in place of any record of that date. A full history
 * loses its second record, so that the charts keep their starting point.
 */
export function recordHistory(project: Project, statusDate: IsoDate): Project {
  const history = [
    ...project.history.filter((record) => record.statusDate < statusDate),
    createHistoryRecord(project, statusDate),
    ...project.history.filter((record) => record.statusDate > statusDate),
  ];
  if (history.length > LIMITS.historyRecordCount) history.splice(1, 1);
  return { ...project, history };
}
