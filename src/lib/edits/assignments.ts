import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getTask, getTaskIndex } from '../model/outline';
import { assignmentSchema } from '../model/record-schemas';
import { createAssignment } from '../model/records';
import type { Assignment, Project, Resource } from '../model/types';
import { EditError, validateRecord } from './edit-error';
import { upsertRecord, validateTotalCost } from './save-record';

function validateTarget(project: Project, { id, taskId, resourceId }: Assignment): void {
  if (getTask(project, taskId).type === 'summary') {
    throw new EditError('A summary takes no assignments', { detail: 'Assign the resource to one of its tasks.' });
  }
  const resource = getResource(project, resourceId);
  const sameResourceAssignments = getTaskAssignments(project, taskId).filter((item) => item.resourceId === resourceId);
  // Repeated assignments from an import are not refused.
  if (sameResourceAssignments.length > 0 && sameResourceAssignments.every((item) => item.id !== id)) {
    const message = `${resource.name} is already assigned to this task`;
    throw new EditError(message, { fieldErrors: { resourceId: message } });
  }
}

/** Returns an unsaved assignment. A part-time resource starts at its max units, so that one task does not overload it. */
export function createDefaultAssignment(id: string, taskId: string, resource: Resource): Assignment {
  return createAssignment({
    id,
    taskId,
    resourceId: resource.id,
    units: Math.min(1, resource.maxUnits) || 1,
    quantity: 1,
  });
}

/** Gives each of `taskIds` the default assignment of one resource. */
export function assignToTasks(
  project: Project,
  resource: Resource,
  taskIds: readonly string[],
  createId: () => string,
): Project {
  if (taskIds.length === 0) return project;
  const assignments = taskIds.map((taskId) => createDefaultAssignment(createId(), taskId, resource));
  for (const assignment of assignments) validateTarget(project, assignment);
  return validateTotalCost({ ...project, assignments: project.assignments.concat(assignments) });
}

/** Adds `assignment`, or replaces the one with its ID. */
export function saveAssignment(project: Project, assignment: Assignment): Project {
  validateTarget(project, assignment);
  const assignments = upsertRecord(project.assignments, validateRecord(assignmentSchema, assignment));
  return assignments === project.assignments ? project : validateTotalCost({ ...project, assignments });
}

/** Removes the assignments that match. Their actual cost stays, as the actual cost of their tasks. */
export function removeAssignments(project: Project, isRemoved: (assignment: Assignment) => boolean): Project {
  const removedAssignments = project.assignments.filter(isRemoved);
  if (removedAssignments.length === 0) return project;
  const tasks = project.tasks.slice();
  for (const { taskId, actualCost } of removedAssignments) {
    if (actualCost === null) continue;
    const index = getTaskIndex(project, taskId);
    tasks[index] = { ...tasks[index], actualFixedCost: (tasks[index].actualFixedCost ?? 0) + actualCost };
  }
  return { ...project, tasks, assignments: project.assignments.filter((assignment) => !isRemoved(assignment)) };
}

export function deleteAssignment(project: Project, assignmentId: string): Project {
  return removeAssignments(project, ({ id }) => id === assignmentId);
}

/** Sets the actual cost of one assignment, in minor units. Null returns it to "not entered". */
export function setActualCost(project: Project, assignmentId: string, actualCost: number | null): Project {
  const assignment = project.assignments.find(({ id }) => id === assignmentId);
  if (assignment === undefined) throw new RangeError(`assignmentId ${assignmentId} is not in project ${project.id}`);
  return saveAssignment(project, { ...assignment, actualCost });
}
