import { getProjectBaselineSpan } from '../../analysis/baseline-variance';
import { listReasonTotals, sortLog, type ReasonTotal } from '../../analysis/delay-log';
import { getHealth, type Health } from '../../analysis/health';
import { getProjectProgress } from '../../analysis/planned-progress';
import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import type { Simulation } from '../../forecast/simulate-finish';
import { getWindowRange, type DayRange } from '../../gantt/date-window';
import type { IsoDate, LogEntry, Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../schedule/types';
import { listUpcomingNodes } from '../upcoming-work';
import { createNewRecordFilter, getReportPeriod, listEarlierUpdates, type ReportPeriod } from './report-period';

export const MAX_COMMENT_LENGTH = 1000;

export interface ReportOptions {
  today: IsoDate;
  /** 0 is Sunday. */
  weekStart: number;
  /** The status date of the update that the period follows; null for the default. */
  sinceDate: IsoDate | null;
  hasMoney: boolean;
  /** Adds Finish confidence. */
  simulation: Simulation | null;
}

export interface FinishForecast {
  statusDay: EpochDay;
  finishDay: EpochDay;
}

export interface WeeklyReport {
  project: Project;
  options: ReportOptions;
  /** Empty until `addComment`. */
  comment: string;
  period: ReportPeriod;
  nextPeriod: DayRange;
  health: Health;
  donePercent: number;
  /** Null with no baseline. */
  plannedPercent: number | null;
  baselineFinishDay: EpochDay | null;
  /** Those reached in the period and those still to come, earliest first. */
  milestoneNodes: ScheduledTask[];
  /** The tasks that finished in the period, earliest first. */
  doneNodes: ScheduledTask[];
  /** The unfinished tasks of the next period, in order of start. */
  nextNodes: ScheduledTask[];
  /** The period's log entries that have a reason or lost days, most lost days first. Other entries are excluded. */
  delays: LogEntry[];
  /** Of the whole project, up to the end of the period. */
  reasonTotals: ReasonTotal[];
  /** The finish at each earlier update, then the present one. */
  forecasts: FinishForecast[];
}

function isDelay({ reason, taskLostDays, projectLostDays }: LogEntry): boolean {
  return reason !== null || taskLostDays > 0 || projectLostDays > 0;
}

function sortByFinish(nodes: ScheduledTask[]): ScheduledTask[] {
  return nodes.sort((first, second) => first.finishInstant - second.finishInstant || first.index - second.index);
}

export function buildWeeklyReport(project: Project, options: ReportOptions): WeeklyReport {
  const { today, sinceDate } = options;
  const { tasks, finishDay, percentComplete } = getSchedule(project);
  const period = getReportPeriod(project, today, sinceDate);
  const nextPeriod = getWindowRange({ weekCount: 1 }, period.lastDay + 1);
  const baselineFinishDay = getProjectBaselineSpan(project)?.finishDay ?? null;
  const delaysToDate = sortLog(project.log).filter(
    (entry) => isDelay(entry) && toEpochDay(entry.date) <= period.statusDay,
  );
  const isNewRecord = createNewRecordFilter(project, period);
  const currentNodes = tasks.filter(
    (node) =>
      node.isActive && (node.percentComplete < 100 || node.finishDay >= period.firstDay || isNewRecord(node.task.id)),
  );
  // An update dates its entries on its status date, so those of the previous one are already reported.
  const isInPeriod = ({ date }: LogEntry): boolean =>
    toEpochDay(date) >= period.firstDay && date !== period.previousUpdate?.statusDate;
  const earlierForecasts = listEarlierUpdates(project, today)
    .reverse()
    .map(({ statusDate, finish }) => ({ statusDay: toEpochDay(statusDate), finishDay: toEpochDay(finish) }));
  return {
    project,
    options,
    comment: '',
    period,
    nextPeriod,
    health: getHealth(project, today),
    donePercent: percentComplete,
    plannedPercent: baselineFinishDay === null ? null : getProjectProgress(project, today).plannedPercent,
    baselineFinishDay,
    milestoneNodes: sortByFinish(currentNodes.filter(({ task }) => task.type === 'milestone')),
    doneNodes: sortByFinish(
      currentNodes.filter(
        (node) => node.task.type === 'task' && node.percentComplete === 100 && node.finishDay <= period.lastDay,
      ),
    ),
    nextNodes: listUpcomingNodes(project, nextPeriod).filter(({ task }) => task.type === 'task'),
    delays: delaysToDate
      .filter((entry) => isInPeriod(entry) || isNewRecord(entry.id))
      .sort(
        (first, second) => second.projectLostDays - first.projectLostDays || second.taskLostDays - first.taskLostDays,
      ),
    reasonTotals: listReasonTotals(delaysToDate),
    forecasts: [...earlierForecasts, { statusDay: period.statusDay, finishDay }],
  };
}

/** Keeps the line breaks of `comment`, with at most one blank line in a row. */
export function addComment(report: WeeklyReport, comment: string): WeeklyReport {
  return {
    ...report,
    comment: comment
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(/\n\s*\n/g, '\n\n'),
  };
}
