import { getEarnedValue } from '../analysis/earned-value';
import { toIsoDate } from '../calendar/epoch-day';
import { LIMITS } from '../model/limits';
import type { HistoryRecord, IsoDate, LogEntry, Project } from '../model/types';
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

/** Returns the IDs of the finished tasks and the log entries that the updates in `history` saw. */
export function collectRecordedIds(history: readonly HistoryRecord[]): Set<string> {
  return new Set(history.flatMap(({ recordedIds }) => recordedIds ?? []));
}

function listUnrecordedIds(project: Project, statusDate: IsoDate, log: LogEntry[]): string[] {
  const recordedIds = collectRecordedIds(project.history.filter((record) => record.statusDate < statusDate));
  const finishedTasks = getSchedule(project)
    .tasks.filter(({ isSummary, percentComplete }) => !isSummary && percentComplete === 100)
    .map(({ task }) => task);
  return [...finishedTasks, ...log].map(({ id }) => id).filter((id) => !recordedIds.has(id));
}

function createHistoryRecord(project: Project, statusDate: IsoDate, log: LogEntry[]): HistoryRecord {
  const { tasks, finishDay, percentComplete } = getSchedule(project);
  const { pv = 0, ev = 0, ac = 0 } = getEarnedValue(project, statusDate)?.project ?? {};
  const milestones = tasks
    .filter(({ task, isActive }) => isActive && task.type === 'milestone')
    .sort(compareMilestones)
    .slice(0, LIMITS.historyMilestoneCount);
  const milestoneDates = Object.fromEntries(milestones.map((node) => [node.task.id, toIsoDate(node.finishDay)]));
  const { statusTime } = project;
  const finish = toIsoDate(finishDay);
  const recordedIds = listUnrecordedIds(project, statusDate, log);
  return { statusDate, statusTime, finish, milestoneDates, percentComplete, pv, ev, ac, recordedIds };
}

/** The third record inherits the `recordedIds` of the second. */
function removeSecondRecord([first, second, third, ...laterRecords]: HistoryRecord[]): HistoryRecord[] {
  const recordedIds = third.recordedIds && [...collectRecordedIds([second, third])];
  return [first, { ...third, recordedIds }, ...laterRecords];
}

/**
 * Adds the state of `project` at its `statusDate` to the history, in place of any record of that date. A full history
 * loses its second record, so that the charts keep their starting point. `log` replaces the project's; it is a
 * parameter because a copy of `project` would be scheduled again.
 */
export function recordHistory(project: Project, statusDate: IsoDate, log = project.log): Project {
  const history = [
    ...project.history.filter((record) => record.statusDate < statusDate),
    createHistoryRecord(project, statusDate, log),
    ...project.history.filter((record) => record.statusDate > statusDate),
  ];
  return {
    ...project,
    log,
    history: history.length > LIMITS.historyRecordCount ? removeSecondRecord(history) : history,
  };
}
