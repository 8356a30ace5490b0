import { validateRecord } from '../edits/edit-error';
import {
  addStamps,
  getAssignmentStampKey,
  getTaskStampKey,
  hasEqualSubject,
  STAMP_SUBJECTS,
} from '../model/change-stamps';
import { findTaskIndex } from '../model/outline';
import { taskSchema } from '../model/task-schema';
import type { Project } from '../model/types';
import { alignCopy } from './align-copy';
import { joinVectors } from './authorship';
import { mergeLogEntries } from './merge-log';
import { listUpdates, type TaskUpdateFields, type Update } from './updates';

function applyUpdates(project: Project, updates: readonly Update[]): Project {
  if (updates.length === 0) return project;
  const fieldsByTaskId = new Map<string, TaskUpdateFields>();
  const costsByAssignmentId = new Map<string, number | null>();
  for (const update of updates) {
    if (update.kind === 'actual-cost') costsByAssignmentId.set(update.assignment.id, update.actualCost);
    else if (update.kind === 'task')
      fieldsByTaskId.set(update.task.id, { ...fieldsByTaskId.get(update.task.id), ...update.fields });
  }
  const entries = updates.flatMap((update) => (update.kind === 'log' ? [update.entry] : []));
  return {
    ...mergeLogEntries(project, entries),
    tasks: project.tasks.map((task) => {
      const fields = fieldsByTaskId.get(task.id);
      return fields === undefined ? task : validateRecord(taskSchema, { ...task, ...fields });
    }),
    assignments: project.assignments.map((assignment) => {
      const actualCost = costsByAssignmentId.get(assignment.id);
      return actualCost === undefined ? assignment : { ...assignment, actualCost };
    }),
  };
}

/** Returns the stamp keys of the values that are the same in both copies. */
function listEqualKeys(local: Project, returned: Project): string[] {
  const costsByKey = new Map(returned.assignments.map((other) => [getAssignmentStampKey(other), other.actualCost]));
  const taskKeys = local.tasks.flatMap((task) => {
    const returnedIndex = findTaskIndex(returned, task.id);
    if (returnedIndex === undefined) return [];
    const subjects = STAMP_SUBJECTS.filter((subject) => hasEqualSubject(task, returned.tasks[returnedIndex], subject));
    return subjects.map((subject) => getTaskStampKey(task.id, subject));
  });
  const assignmentKeys = local.assignments
    .filter((assignment) => costsByKey.get(getAssignmentStampKey(assignment)) === assignment.actualCost)
    .map(getAssignmentStampKey);
  return [...taskKeys, ...assignmentKeys];
}

/**
 * Applies `selectedUpdates`, of those that `listUpdates` lists, and records that the changes of `copy` were seen.
 * Declining an update counts as a local change, so it is not offered again until its sender changes it again.
 */
export function mergeCopy(local: Project, copy: Project, selectedUpdates: readonly Update[]): Project {
  const returned = alignCopy(local, copy);
  const selectedKeys = new Set(selectedUpdates.flatMap(({ stampKeys }) => stampKeys));
  const offeredKeys = listUpdates(local, copy).flatMap(({ stampKeys }) => stampKeys);
  const changeStamps = { ...local.changeStamps };
  for (const key of [...offeredKeys, ...listEqualKeys(local, returned)]) {
    if (key in returned.changeStamps) changeStamps[key] = joinVectors(changeStamps[key], returned.changeStamps[key]);
  }
  const declinedKeys = offeredKeys.filter((key) => !selectedKeys.has(key));
  return addStamps({ ...applyUpdates(local, selectedUpdates), changeStamps }, declinedKeys);
}
