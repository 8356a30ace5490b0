import type { TaskUpdateFields, Update } from './updates';
import { taskSchema } from '../model/record-schemas';
import type { Project } from '../model/types';
import { validateRecord } from '../edits/edit-error';

/** Applies `updates`, which `listUpdates` listed for this project. */
export function applyUpdates(project: Project, updates: readonly Update[]): Project {
  if (updates.length === 0) return project;
  const fieldsByTaskId = new Map<string, TaskUpdateFields>();
  const costsByAssignmentId = new Map<string, number | null>();
  for (const update of updates) {
    if (update.kind === 'actual-cost') costsByAssignmentId.set(update.assignment.id, update.actualCost);
    else fieldsByTaskId.set(update.task.id, { ...fieldsByTaskId.get(update.task.id), ...update.fields });
  }
  return {
    ...project,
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
