import { getFinishVarianceDays, getSlipDays } from '../../analysis/baseline-variance';
import { getCosts } from '../../analysis/cost';
import { getEntrySubject, getReasonLabel } from '../../analysis/delay-log';
import { getEarnedValue } from '../../analysis/earned-value';
import { toEpochDay } from '../../calendar/epoch-day';
import { findTaskIndex } from '../../model/outline';
import type { LogEntry, Project } from '../../model/types';
import type { DocumentColumn } from '../../print/document/table-blocks';
import { getCutoffInstant } from '../../schedule/reference-date';
import type { ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { formatCount, formatDays } from '../../text/quantities';
import { getDistinctName } from '../../text/distinct-name';
import { isOverdue } from '../upcoming-work';
import type { WeeklyReport } from './weekly-report';

/** A table of the report. Each cell is complete without its column's title, because the text has none. */
export interface ReportSection {
  title: string;
  columns: DocumentColumn[];
  rows: string[][];
  /** Under the rows: what was left out, a total, or that there is nothing to list. */
  notes: string[];
}

interface SectionContext {
  report: WeeklyReport;
  format: DisplayFormat;
  maxRowCount: number;
}

/** Returns up to `maxCount` of `nodes` in their order, preferring critical ones. */
function selectNodes(nodes: readonly ScheduledTask[], maxCount: number): ScheduledTask[] {
  const rankedNodes = [...nodes.filter((node) => node.isCritical), ...nodes.filter((node) => !node.isCritical)];
  const selectedNodes = new Set(rankedNodes.slice(0, maxCount));
  return nodes.filter((node) => selectedNodes.has(node));
}

function listCountNotes(itemCount: number, maxRowCount: number, noun: string, emptyText: string): string[] {
  if (itemCount === 0) return [emptyText];
  return itemCount > maxRowCount ? [`And ${formatCount(itemCount - maxRowCount, `more ${noun}`)}.`] : [];
}

function describeSlip(slipDays: number | null, laterText: string, earlierText: string, sameText: string): string {
  if (slipDays === null) return '';
  return slipDays === 0 ? sameText : `${formatDays(Math.abs(slipDays))} ${slipDays > 0 ? laterText : earlierText}`;
}

function describeMilestones({ report, format, maxRowCount }: SectionContext): ReportSection | null {
  const { project, period, milestoneNodes, baselineFinishDay } = report;
  if (milestoneNodes.length === 0) return null;
  const columns: DocumentColumn[] = [{ title: 'Milestone' }, { title: 'Date', width: 112 }];
  if (baselineFinishDay !== null) columns.push({ title: 'Against the baseline', width: 86 });
  if (period.previousUpdate !== null) columns.push({ title: 'In this period', width: 108 });

  function describeMilestone(node: ScheduledTask): string[] {
    const dateText = format.formatDay(node.finishDay);
    const cells = [
      getDistinctName(project, node.index),
      node.percentComplete === 100 ? `Reached ${dateText}` : dateText,
    ];
    if (baselineFinishDay !== null) {
      cells.push(describeSlip(getFinishVarianceDays(project, node.index), 'behind', 'ahead', 'On time'));
    }
    if (period.previousUpdate !== null) {
      const { milestoneDates } = period.previousUpdate;
      const slipDays = Object.hasOwn(milestoneDates, node.task.id)
        ? getSlipDays(node.timing.calendarTime, toEpochDay(milestoneDates[node.task.id]), node.finishDay)
        : null;
      cells.push((slipDays ? 'Moved ' : '') + describeSlip(slipDays, 'later', 'earlier', 'Not moved'));
    }
    return cells;
  }

  // The last milestone is usually the handover, so it always shows.
  const lastIndex = milestoneNodes.length - 1;
  const shownNodes = milestoneNodes.filter((_node, index) => index < maxRowCount - 1 || index === lastIndex);
  const notes = listCountNotes(milestoneNodes.length, maxRowCount, 'milestone', '');
  return { title: 'Milestones', columns, rows: shownNodes.map(describeMilestone), notes };
}

function describeDoneWork({ report, format, maxRowCount }: SectionContext): ReportSection {
  const { project, doneNodes } = report;
  return {
    title: 'Done in this period',
    columns: [{ title: 'Task' }, { title: 'Finished', width: 108 }],
    rows: doneNodes
      .slice(-maxRowCount)
      .map((node) => [getDistinctName(project, node.index), format.formatDay(node.finishDay)]),
    notes: listCountNotes(doneNodes.length, maxRowCount, 'task', 'No task finished in this period.'),
  };
}

function describeNextWork({ report, format, maxRowCount }: SectionContext): ReportSection {
  const { project, options, nextNodes, nextPeriod } = report;
  const cutoffInstant = getCutoffInstant(project, options.today);

  function describeProgress(node: ScheduledTask): string {
    const text = node.task.actualStart === null ? 'Not started' : `${node.percentComplete}% done`;
    return isOverdue(project, node, cutoffInstant) ? `${text}, overdue` : text;
  }

  return {
    title: `Next period, ${format.formatShortDayRange(nextPeriod.firstDay, nextPeriod.lastDay)}`,
    columns: [{ title: 'Task' }, { title: 'Dates', width: 120 }, { title: 'Progress', width: 108 }],
    rows: selectNodes(nextNodes, maxRowCount).map((node) => [
      getDistinctName(project, node.index),
      format.formatShortDayRange(node.startDay, node.finishDay),
      describeProgress(node),
    ]),
    notes: listCountNotes(nextNodes.length, maxRowCount, 'task', 'No work is planned in these dates.'),
  };
}

function describeSubject(project: Project, entry: LogEntry): string {
  const taskIndex = entry.taskId === null ? undefined : findTaskIndex(project, entry.taskId);
  return taskIndex === undefined ? getEntrySubject(project, entry) : getDistinctName(project, taskIndex);
}

function describeLostDays({ taskLostDays, projectLostDays }: LogEntry): string {
  if (projectLostDays > 0) return `${formatDays(projectLostDays)} on the finish`;
  return taskLostDays > 0 ? `${formatDays(taskLostDays)}, not on the finish` : 'No time lost';
}

function describeDelays({ report, maxRowCount }: SectionContext): ReportSection {
  const { project, delays, reasonTotals } = report;
  const notes = listCountNotes(delays.length, maxRowCount, 'delay', 'No delay was recorded in this period.');
  const totals = reasonTotals
    .filter(({ projectLostDays }) => projectLostDays > 0)
    .map(({ reason, projectLostDays }) => `${getReasonLabel(reason)} ${formatDays(projectLostDays)}`);
  if (totals.length > 0) notes.push(`Lost from the finish so far: ${totals.join(', ')}.`);
  return {
    title: 'Delays',
    columns: [{ title: 'Task', width: 150 }, { title: 'Reason' }, { title: 'Time lost', width: 108 }],
    rows: delays
      .slice(0, maxRowCount)
      .map((entry) => [
        describeSubject(project, entry),
        [getReasonLabel(entry.reason), entry.note.trim()].filter((part) => part !== '').join(': '),
        describeLostDays(entry),
      ]),
    notes,
  };
}

function describeMoney({ report: { project, options }, format }: SectionContext): ReportSection | null {
  if (!options.hasMoney) return null;
  const earnedValue = getEarnedValue(project, options.today)?.project;
  const amounts: [label: string, minorUnits: number][] =
    earnedValue === undefined || earnedValue.bac === 0
      ? [['Planned cost', getCosts(project).projectCost]]
      : [
          ['Budget', earnedValue.bac],
          ['Value of the work planned by now', earnedValue.pv],
          ['Value of the work done', earnedValue.ev],
          ['Spent', earnedValue.ac],
          ['Forecast final cost', earnedValue.forecastCost],
        ];
  return {
    title: 'Money',
    columns: [{ title: 'Figure' }, { title: 'Amount', width: 108, isRightAligned: true }],
    rows: amounts.map(([label, minorUnits]) => [label, format.formatMoney(minorUnits, project.currency)]),
    notes: [],
  };
}

/** Each list has up to `maxRowCount` rows. */
export function describeSections(report: WeeklyReport, format: DisplayFormat, maxRowCount: number): ReportSection[] {
  return [describeMilestones, describeDelays, describeDoneWork, describeNextWork, describeMoney].flatMap(
    (describeSection) => describeSection({ report, format, maxRowCount }) ?? [],
  );
}
