import { getCosts } from '../analysis/cost';
import { getTaskIndex, replaceTaskAt } from '../model/outline';
import { taskSchema } from '../model/task-schema';
import type { Project, Task } from '../model/types';
import { hasChangedFields } from './changed-fields';
import { EditError, validateRecord } from './edit-error';

/** Replaces the record with the same ID, or appends `record`. Returns `records` itself when no field differs. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  const savedRecord = records.find(({ id }) => id === record.id);
  if (savedRecord === undefined) return [...records, record];
  if (!hasChangedFields(savedRecord, record)) return records;
  return records.map((item) => (item === savedRecord ? record : item));
}

/** Validates and applies `changes` to one task. The changes must leave the outline as it is. */
export function replaceTaskFields(project: Project, taskId: string, changes: Partial<Omit<Task, 'id'>>): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const task = project.tasks[taskIndex];
  if (!hasChangedFields<Task>(task, changes)) return project;

  const editedTask = validateRecord(taskSchema, { ...task, ...changes });
  return { ...project, tasks: replaceTaskAt(project.tasks, taskIndex, editedTask) };
}

/** Returns `project`, or refuses it when its total cost no longer fits in an exact integer. */
export function validateTotalCost(project: Project): Project {
  if (Number.isSafeInteger(getCosts(project).projectCost)) return project;
  throw new EditError('This would make the project’s cost too large');
}
