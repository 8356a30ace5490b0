import type { LogEntry, Project } from '../model/types';

/** Returns the entries of `incoming` that `project` lacks, or has in an earlier edit. */
export function listIncomingLogEntries(project: Project, incoming: Project): LogEntry[] {
  const editTimesById = new Map(project.log.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  return incoming.log.filter(({ id, updatedAt }) => Date.parse(updatedAt) > (editTimesById.get(id) ?? -Infinity));
}

/** Adds `entries` to the log. Each replaces the entry with its ID, if there is one. */
export function mergeLogEntries(project: Project, entries: readonly LogEntry[]): Project {
  if (entries.length === 0) return project;
  const entriesById = new Map([...project.log, ...entries].map((entry) => [entry.id, entry]));
  return { ...project, log: [...entriesById.values()] };
}
