import { getTaskStatuses } from '../analysis/task-status';
import { toDays } from '../calendar/durations';
import { getWbsCodes } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { describeFloat } from '../explain/float-sentences';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatDays, formatShortDays } from '../text/quantities';

export type ColumnKey = 'wbs' | 'duration' | 'start' | 'finish' | 'float' | 'progress';

export const COLUMN_TITLES: Record<ColumnKey, string> = {
  wbs: 'WBS',
  duration: 'Days',
  start: 'Start',
  finish: 'Finish',
  float: 'Float',
  progress: 'Done',
};

/** A cell holds about three digits, so larger values lose decimals. */
function formatCellDays(days: number): string {
  const precision = Math.abs(days) >= 100 ? 1 : Math.abs(days) >= 10 ? 10 : 100;
  return formatShortDays(Math.round(days * precision) / precision);
}

export function getCellText(project: Project, node: ScheduledTask, column: ColumnKey, format: DisplayFormat): string {
  switch (column) {
    case 'wbs':
      return getWbsCodes(project.tasks)[node.index];
    case 'duration':
      return formatCellDays(toDays(project, node.durationMinutes, node.task.isElapsed));
    case 'start':
      return format.formatShortDay(node.startDay);
    case 'finish':
      return format.formatShortDay(node.finishDay);
    case 'float':
      return node.totalFloatMinutes === null ? '—' : formatCellDays(toDays(project, node.totalFloatMinutes));
    case 'progress':
      return `${node.percentComplete}%`;
  }
}

/** Returns "2.1 · 5d · 8–12 Mar". A milestone has no duration, and the year is left to the chart's header. */
export function getRowCaption(project: Project, node: ScheduledTask, format: DisplayFormat): string {
  const columns: ColumnKey[] = node.task.type === 'milestone' ? ['wbs'] : ['wbs', 'duration'];
  const cells = columns.map((column) => getCellText(project, node, column, format));
  return [...cells, format.formatDayRangeWithoutYear(node.startDay, node.finishDay)].join(' · ');
}

/** Returns all that a row shows as one sentence, for a screen reader. */
export function describeRow(project: Project, node: ScheduledTask, format: DisplayFormat, today: IsoDate): string {
  const { name, type } = node.task;
  const dates = [...new Set([node.startDay, node.finishDay])].map(format.formatLongDay);
  const parts = [
    name,
    `${type} ${getCellText(project, node, 'wbs', format)}`,
    type !== 'milestone' && formatDays(toDays(project, node.durationMinutes, node.task.isElapsed)),
    dates.join(' to '),
    node.percentComplete > 0 && `${node.percentComplete}% complete`,
    getTaskStatuses(project, today)[node.index] === 'late' && 'late',
    node.isCritical && 'critical',
    describeFloat(project, node),
  ];
  return parts.filter(Boolean).join(', ');
}
