import { getEntrySubject, getReasonLabel } from '../analysis/delay-log';
import { toEpochDay } from '../calendar/epoch-day';
import { getResource } from '../model/assignment-index';
import { getTaskIndex, getWbsCodes } from '../model/outline';
import type { LogEntry, Project, RemainingWork, StoredDate } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { formatDuration } from '../text/format-duration';
import { formatDays } from '../text/quantities';
import { getDifferenceExcerpts } from '../text/text-window';
import type { UpdateValues } from './updates';

const NO_VALUE = 'None';

function describeChange<Value>(
  label: string,
  localValue: Value | null,
  returnedValue: Value | null | undefined,
  formatValue: (value: Value) => string,
): string[] {
  if (returnedValue === undefined) return [];
  const texts = [localValue, returnedValue].map((value) => (value === null ? NO_VALUE : formatValue(value)));
  return [`${label}: ${texts.join(' → ')}`];
}

/** Notes can be long, so each version gets its own line. */
function describeNotes(localNotes: string, returnedNotes: string | undefined): string[] {
  if (returnedNotes === undefined) return [];
  const [localText, returnedText] = getDifferenceExcerpts(localNotes, returnedNotes);
  if (localNotes === '') return [`New note: “${returnedText}”`];
  return [`Your note: “${localText}”`, returnedNotes === '' ? 'Cleared in the file' : `In the file: “${returnedText}”`];
}

function describeLogEntry({ log }: Project, entry: LogEntry, format: DisplayFormat): string[] {
  const parts = [`Log, ${format.formatDay(toEpochDay(entry.date))}`];
  if (entry.reason !== null) parts.push(getReasonLabel(entry.reason));
  if (entry.taskLostDays > 0) parts.push(`${formatDays(entry.taskLostDays)} lost`);
  const localNote = log.find(({ id }) => id === entry.id)?.note ?? '';
  return [parts.join(' · '), ...describeNotes(localNote, entry.note === localNote ? undefined : entry.note)];
}

export function getUpdateTitle(project: Project, update: UpdateValues): string {
  if (update.kind === 'log') return getEntrySubject(project, update.entry);
  return `${getWbsCodes(project.tasks)[getTaskIndex(project, update.task.id)]} ${update.task.name}`;
}

/** Returns the lines that show the local and the returned value of each field of `update`. */
export function describeUpdate(project: Project, update: UpdateValues, format: DisplayFormat): string[] {
  if (update.kind === 'log') return describeLogEntry(project, update.entry, format);
  if (update.kind === 'actual-cost') {
    const { assignment, actualCost } = update;
    const label = `Actual cost of ${getResource(project, assignment.resourceId).name}`;
    return describeChange(label, assignment.actualCost, actualCost, (cost) =>
      format.formatMoney(cost, project.currency),
    );
  }

  const { task, fields } = update;
  const formatDate = (date: StoredDate): string => format.formatDay(toEpochDay(date));
  const formatWork = ({ days, from }: RemainingWork): string =>
    `${formatDuration(project, days, task.isElapsed)} from ${formatDate(from)}`;
  const formatCost = (cost: number): string => format.formatMoney(cost, project.currency);
  return [
    ...describeChange('Complete', task.percentComplete, fields.percentComplete, (percent) => `${percent}%`),
    ...describeChange('Actual start', task.actualStart, fields.actualStart, formatDate),
    ...describeChange('Actual finish', task.actualFinish, fields.actualFinish, formatDate),
    ...describeChange('Days left', task.remainingWork, fields.remainingWork, formatWork),
    ...describeChange('Actual cost', task.actualFixedCost, fields.actualFixedCost, formatCost),
    ...describeNotes(task.notes, fields.notes),
  ];
}
