import { logEntrySchema } from '../model/record-schemas';
import type { LogEntry, Project } from '../model/types';
import { EditError, validateRecord } from './edit-error';

/** Adds `entry` to the log, or replaces the one with its ID. */
export function saveLogEntry(project: Project, entry: LogEntry): Project {
  const savedEntry = validateRecord(logEntrySchema, { ...entry, note: entry.note.trim() });
  const { note, reason, taskLostDays, projectLostDays } = savedEntry;
  if (note === '' && reason === null && taskLostDays === 0 && projectLostDays === 0) {
    const message = 'Write a note, or choose a reason';
    throw new EditError(message, { fieldErrors: { note: message } });
  }
  const isNew = !project.log.some(({ id }) => id === entry.id);
  const log = isNew ? [...project.log, savedEntry] : project.log.map((old) => (old.id === entry.id ? savedEntry : old));
  return { ...project, log };
}

export function deleteLogEntry(project: Project, entryId: string): Project {
  return { ...project, log: project.log.filter(({ id }) => id !== entryId) };
}
