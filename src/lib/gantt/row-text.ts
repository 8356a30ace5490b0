import { getTaskStatuses } from '../analysis/task-status';
import { getStartDay } from '../calendar/instant';
import { describeFloat } from '../explain/float-sentences';
import { getWbsCodes } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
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

interface RowCaption {
  text: string;
  /** The task's code when it does not fit in `text`; otherwise empty. */
  omittedCode: string;
}

/** Returns the task's own code, or else its WBS code. */
function getRowCode(project: Project, { task, index }: ScheduledTask): string {
  return task.code ?? getWbsCodes(project.tasks)[index];
}

/**
 * Returns "2.1 · 5d · 8–12 Mar"; a milestone has no duration. Where that is wider than `maxWidth`, the code and then
 * the duration are omitted, so that the dates are never truncated.
 */
export function getRowCaption(
  project: Project,
  node: ScheduledTask,
  format: DisplayFormat,
  { fontSize, maxWidth }: { fontSize: number; maxWidth: number },
): RowCaption {
  const code = getRowCode(project, node);
  const dates = abbreviateYears(format.formatShortDayRange(node.startDay, node.finishDay));
  const shortText =
    node.task.type === 'milestone' ? dates : `${getCellText(project, node, 'duration', format)} · ${dates}`;
  const fullText = `${code} · ${shortText}`;
  if (estimateTextWidth(fullText, fontSize) <= maxWidth) return { text: fullText, omittedCode: '' };
  return { text: estimateTextWidth(shortText, fontSize) <= maxWidth ? shortText : dates, omittedCode: code };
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
    `${type} ${getRowCode(project, node)}`,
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
