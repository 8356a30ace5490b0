import { memoizeByReference } from '../memoize';
import { getOutline } from '../model/outline';
import { DELAY_REASONS, type DelayReason, type LogEntry, type Project } from '../model/types';
import { truncateText } from '../text/text-window';

export const DELAY_REASON_LABELS: Record<DelayReason, string> = {
  weather: 'Weather',
  materials: 'Materials',
  labor: 'Labour',
  design: 'Design',
  client: 'Client',
  other: 'Other',
};

export interface ReasonTotal {
  reason: DelayReason | null;
  entryCount: number;
  taskLostDays: number;
  projectLostDays: number;
}

export function getReasonLabel(reason: DelayReason | null): string {
  return reason === null ? 'No reason given' : DELAY_REASON_LABELS[reason];
}

/** Returns the entries latest first; those of one date in reverse order of entry. */
export const sortLog = memoizeByReference((log: LogEntry[]): LogEntry[] =>
  log
    .map((entry, index) => ({ entry, index }))
    .sort((first, second) => {
      if (first.entry.date === second.entry.date) return second.index - first.index;
      return first.entry.date < second.entry.date ? 1 : -1;
    })
    .map(({ entry }) => entry),
);

/** Returns the entries of a task, latest first. */
export function listTaskEntries({ log }: Project, taskId: string): LogEntry[] {
  return sortLog(log).filter((entry) => entry.taskId === taskId);
}

/** Returns the name of the task that `entry` is on, deleted or not, or "Whole project". */
export function getEntrySubject({ tasks }: Project, { taskId, taskName }: LogEntry): string {
  if (taskId === null) return 'Whole project';
  const index = getOutline(tasks).indexById.get(taskId);
  return index === undefined ? `${taskName ?? 'Task'} (deleted)` : tasks[index].name;
}

/** Totals the entries that have lost days by reason, in descending order of `projectLostDays`. */
export function listReasonTotals(entries: readonly LogEntry[]): ReasonTotal[] {
  const delays = entries.filter(({ taskLostDays, projectLostDays }) => taskLostDays > 0 || projectLostDays > 0);
  return [...DELAY_REASONS, null]
    .map((reason) => {
      const matches = delays.filter((entry) => entry.reason === reason);
      return {
        reason,
        entryCount: matches.length,
        taskLostDays: matches.reduce((total, entry) => total + entry.taskLostDays, 0),
        projectLostDays: matches.reduce((total, entry) => total + entry.projectLostDays, 0),
      };
    })
    .filter(({ entryCount }) => entryCount > 0)
    .sort(
      (first, second) => second.projectLostDays - first.projectLostDays || second.taskLostDays - first.taskLostDays,
    );
}

const MAX_NOTE_PREVIEW_LENGTH = 200;

/** Returns "Weather: Frost on Wednesday", or whichever of the two `entry` has. A long note is shortened. */
export function describeEntry({ reason, note }: LogEntry): string {
  const noteText = note.length > MAX_NOTE_PREVIEW_LENGTH ? `${truncateText(note, MAX_NOTE_PREVIEW_LENGTH)}…` : note;
  return [reason && DELAY_REASON_LABELS[reason], noteText].filter(Boolean).join(': ');
}
