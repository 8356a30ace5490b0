import { getTaskStatuses } from '../analysis/task-status';
import { getStartDay } from '../calendar/instant';
import type { IsoDate, Project } from '../model/types';
import { describeFloat } from '../explain/float-sentences';
import { getCutoffInstant } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatDuration } from '../text/format-duration';
import { isPaused } from './bar-gaps';
import { getCellText, getDurationDays, hasElapsedDuration, listResourceNames } from './columns';
import { estimateTextWidth } from './text-width';

/** Returns `dateText` with "2027" written as "’27". */
export function abbreviateYears(dateText: string): string {
  return dateText.replace(/\b\d\d(\d\d)\b/g, '’$1');
}

/**
 * Returns "2.1 · 5d · 8–12 Mar". A task's own code replaces its WBS code, and a milestone has no duration. Where that
 * is wider than `maxWidth`, the code is reduced to its last part, then it and the duration are omitted, so that the
 * dates are never cut.
 */
export function getRowCaption(
  project: Project,
  node: ScheduledTask,
  format: DisplayFormat,
  { fontSize, maxWidth }: { fontSize: number; maxWidth: number },
): string {
  const code = node.task.code ?? getCellText(project, node, 'wbs', format);
  const duration = node.task.type === 'milestone' ? '' : getCellText(project, node, 'duration', format);
  const dates = abbreviateYears(format.formatShortDayRange(node.startDay, node.finishDay));
  const captions = [code, code.replace(/.*[.-]/, '…'), ''].map((codeText) =>
    [codeText, duration, dates].filter(Boolean).join(' · '),
  );
  return captions.find((caption) => estimateTextWidth(caption, fontSize) <= maxWidth) ?? dates;
}

/** Returns the text beside a bar: "Crew", or "Crew +2" with more resources. Empty for a task with none. */
export function getBarLabel(project: Project, node: ScheduledTask): string {
  const [firstName = '', ...otherNames] = listResourceNames(project, node.task.id);
  return otherNames.length === 0 ? firstName : `${firstName} +${otherNames.length}`;
}

/** Returns, in the user's words, why a bar is not drawn as an ordinary one; null when it is. */
export function describeBarState(
  project: Project,
  node: ScheduledTask,
  format: DisplayFormat,
  today: IsoDate,
): string | null {
  if (!node.isActive) return 'Inactive';
  if (isPaused(node, getCutoffInstant(project, today))) {
    return `Stopped until ${format.formatShortDay(getStartDay(node.resumeInstant))}`;
  }
  if (node.task.pinnedDates !== null) return 'Pinned';
  if (node.task.spanKind === null) return null;
  return node.task.spanKind === 'links' ? 'Spans its links' : 'Spans its phase';
}

/** Returns all that a row shows as one sentence, for a screen reader. */
export function describeRow(project: Project, node: ScheduledTask, format: DisplayFormat, today: IsoDate): string {
  const { name, type } = node.task;
  const dates = [...new Set([node.startDay, node.finishDay])].map(format.formatLongDay);
  const parts = [
    name,
    `${type} ${node.task.code ?? getCellText(project, node, 'wbs', format)}`,
    type !== 'milestone' && formatDuration(project, getDurationDays(project, node), hasElapsedDuration(node)),
    dates.join(' to '),
    describeBarState(project, node, format, today),
    getCellText(project, node, 'resources', format),
    node.percentComplete > 0 && `${node.percentComplete}% complete`,
    getTaskStatuses(project, today)[node.index] === 'late' && 'late',
    node.isCritical && 'critical',
    describeFloat(project, node),
  ];
  return parts.filter(Boolean).join(', ');
}
