import { getTaskIndex } from '../model/outline';
import { taskSchema } from '../model/record-schemas';
import type { Project, Task } from '../model/types';
import { validateRecord } from './edit-error';

/** Validates and applies `changes` to one task. The changes must leave the outline as it is. */
export function replaceTaskFields(project: Project, taskId: string, changes: Partial<Omit<Task, 'id'>>): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const task = project.tasks[taskIndex];
  const fields = Object.keys(changes) as (keyof typeof changes)[];
  if (fields.every((field) => changes[field] === task[field])) return project;

  const tasks = project.tasks.slice();
  tasks[taskIndex] = validateRecord(taskSchema, { ...task, ...changes });
  return { ...project, tasks };
}
