import { getOutline } from './outline';
import { TASK_DEFAULTS } from './records';
import type { Assignment, LogEntry, Project, Task, VersionVector } from './types';

/** The task fields that Merge exchanges, by the subject whose one stamp covers them. */
export const STAMPED_FIELDS = {
  progress: ['percentComplete', 'actualFinish', 'remainingWork'],
  start: ['actualStart'],
  cost: ['actualFixedCost'],
  notes: ['notes'],
} as const satisfies Record<string, (keyof Task)[]>;

export type StampSubject = keyof typeof STAMPED_FIELDS;
export const STAMP_SUBJECTS = Object.keys(STAMPED_FIELDS) as StampSubject[];

const VERSION_1_PREFIX = 'version-1:';

export function getTaskStampKey(taskId: string, subject: StampSubject): string {
  return `${taskId} ${subject}`;
}

export function getAssignmentStampKey({ taskId, resourceId }: Assignment): string {
  return `${taskId} cost ${resourceId}`;
}

export function getLogStampKey({ id }: LogEntry): string {
  return `${id} log`;
}

export function hasEqualSubject(first: Partial<Task>, second: Partial<Task>, subject: StampSubject): boolean {
  return STAMPED_FIELDS[subject].every((field) =>
    field === 'remainingWork'
      ? first[field]?.days === second[field]?.days && first[field]?.from === second[field]?.from
      : first[field] === second[field],
  );
}

function listChangedTaskKeys(originalTasks: Task[], tasks: Task[]): string[] {
  const keys: string[] = [];
  if (originalTasks === tasks) return keys;
  const { indexById } = getOutline(originalTasks);
  for (let index = 0; index < tasks.length; index++) {
    const task = tasks[index];
    if (task === originalTasks[index]) continue;
    const original = originalTasks[indexById.get(task.id) ?? -1] ?? TASK_DEFAULTS;
    if (task === original) continue;
    for (const subject of STAMP_SUBJECTS) {
      if (!hasEqualSubject(original, task, subject)) keys.push(getTaskStampKey(task.id, subject));
    }
  }
  return keys;
}

function listChangedAssignmentKeys(originalAssignments: Assignment[], assignments: Assignment[]): string[] {
  if (originalAssignments === assignments) return [];
  const originalCosts = new Map<string, number>();
  for (const { id, actualCost } of originalAssignments) if (actualCost !== null) originalCosts.set(id, actualCost);
  return assignments
    .filter(({ id, actualCost }) => actualCost !== (originalCosts.get(id) ?? null))
    .map(getAssignmentStampKey);
}

/** Includes deleted entries, so that a merge does not restore them. */
function listChangedLogKeys(originalLog: LogEntry[], log: LogEntry[]): string[] {
  if (originalLog === log) return [];
  const listMissingEntries = (entries: LogEntry[], others: LogEntry[]): LogEntry[] => {
    const editTimesById = new Map(others.map(({ id, updatedAt }) => [id, updatedAt]));
    return entries.filter(({ id, updatedAt }) => editTimesById.get(id) !== updatedAt);
  };
  return [...listMissingEntries(log, originalLog), ...listMissingEntries(originalLog, log)].map(getLogStampKey);
}

/**
 * Records that `authorId` changed the values with `keys`. A version is at least `project.updatedAt` in milliseconds,
 * so an edit after an undo does not reuse the version of the undone one.
 */
export function addStamps(project: Project, keys: readonly string[], authorId = project.id): Project {
  if (keys.length === 0) return project;
  const time = Date.parse(project.updatedAt);
  const changeStamps = { ...project.changeStamps };
  for (const key of keys) {
    const vector: VersionVector = changeStamps[key] ?? {};
    changeStamps[key] = { ...vector, [authorId]: Math.max(time, (vector[authorId] ?? 0) + 1) };
  }
  return { ...project, changeStamps };
}

/** Stamps the values that differ from `original`. An edit that has replaced `changeStamps` has stamped its own. */
export function stampChanges(original: Project, edited: Project, authorId = edited.id): Project {
  if (edited.changeStamps !== original.changeStamps) return edited;
  const keys = [
    ...listChangedTaskKeys(original.tasks, edited.tasks),
    ...listChangedAssignmentKeys(original.assignments, edited.assignments),
    ...listChangedLogKeys(original.log, edited.log),
  ];
  return addStamps(edited, keys, authorId);
}

/** A restored backup keeps its project ID, so only `launchedAt` distinguishes the edits on two phones. */
export function createAuthorId(projectId: string, launchedAt: string): string {
  return `${projectId} ${launchedAt}`;
}

export function isAuthorOfProject(authorId: string, projectId: string): boolean {
  return authorId.split(' ')[0] === projectId;
}

/** Format version 1 has no stamps, so this copy may or may not be the author of each value that it holds. */
export function stampVersion1Values(project: Project): Project {
  return stampChanges({ ...project, tasks: [], assignments: [] }, project, VERSION_1_PREFIX + project.id);
}

export function isVersion1Author(authorId: string): boolean {
  return authorId.startsWith(VERSION_1_PREFIX);
}

/** The author in the change stamps of the values that come from a revision. */
export const REVISION_AUTHOR = 'revision';

/** Returns false for a value that came with an imported file, and that no user has changed since. */
export function isEnteredByUser({ changeStamps }: Project, stampKey: string): boolean {
  return Object.keys(changeStamps[stampKey] ?? {}).some((authorId) => authorId !== REVISION_AUTHOR);
}
