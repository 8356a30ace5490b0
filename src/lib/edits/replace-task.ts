import { getTaskIndex, replaceTaskAt } from '../model/outline';
import { taskSchema } from '../model/record-schemas';
import type { Project, Task } from '../model/types';
import { hasChangedFields } from './changed-fields';
import { validateRecord } from './edit-error';

/** Validates and applies `changes` to one task. The changes must leave the outline as it is. */
export function replaceTaskFields(project: Project, taskId: string, changes: Partial<Omit<Task, 'id'>>): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const task = project.tasks[taskIndex];
  if (!hasChangedFields<Task>(task, changes)) return project;

  const editedTask = validateRecord(taskSchema, { ...task, ...changes });
  return { ...project, tasks: replaceTaskAt(project.tasks, taskIndex, editedTask) };
}
