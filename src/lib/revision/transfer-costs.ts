import { getTaskAssignments } from '../model/assignment-index';
import { getAssignmentStampKey, getTaskStampKey, isEnteredByUser } from '../model/change-stamps';
import { findTaskIndex } from '../model/outline';
import type { Assignment, Project } from '../model/types';

interface CarriedCosts extends Pick<Project, 'resources' | 'assignments'> {
  /** The local actual costs that stay and that no assignment holds, by task ID. */
  ownCosts: Map<string, number>;
}

/** When the file has no resources, the local ones stay on the tasks that can have them. */
function keepLocalResources(local: Project, file: Project): Omit<CarriedCosts, 'ownCosts'> {
  const calendarIds = new Set(file.calendars.map(({ id }) => id));
  return {
    resources: local.resources.map((resource) => {
      const { calendar } = resource;
      return calendar === null || calendar.baseId === null || calendarIds.has(calendar.baseId)
        ? resource
        : { ...resource, calendar: { ...calendar, baseId: null } };
    }),
    assignments: local.assignments.filter(({ taskId }) => {
      const taskIndex = findTaskIndex(file, taskId);
      return taskIndex !== undefined && file.tasks[taskIndex].type !== 'summary';
    }),
  };
}

function hasActualCost(project: Project, taskId: string): boolean {
  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return false;
  return (
    project.tasks[taskIndex].actualFixedCost !== null ||
    getTaskAssignments(project, taskId).some(({ actualCost }) => actualCost !== null)
  );
}

/**
 * Returns the resources and assignments of the aligned `file`, with the local actual costs. The file's actual costs for
 * a task replace only those that came from an earlier file.
 */
export function transferCosts(local: Project, file: Project): CarriedCosts {
  const isKept = (cost: number | null, taskId: string, stampKey: string): boolean =>
    cost !== null && (isEnteredByUser(local, stampKey) || !hasActualCost(file, taskId));
  const ownCosts = new Map<string, number>();
  for (const { id, actualFixedCost } of local.tasks) {
    if (isKept(actualFixedCost, id, getTaskStampKey(id, 'cost'))) ownCosts.set(id, actualFixedCost!);
  }
  const keptAssignmentsByKey = new Map<string, Assignment>();
  for (const assignment of local.assignments) {
    const key = getAssignmentStampKey(assignment);
    if (isKept(assignment.actualCost, assignment.taskId, key)) keptAssignmentsByKey.set(key, assignment);
  }

  const keepsResources = file.resources.length === 0;
  const source = keepsResources ? keepLocalResources(local, file) : file;
  const assignments = source.assignments.map((assignment) => {
    const key = getAssignmentStampKey(assignment);
    const actualCost = keptAssignmentsByKey.get(key)?.actualCost ?? (keepsResources ? null : assignment.actualCost);
    keptAssignmentsByKey.delete(key);
    return actualCost === assignment.actualCost ? assignment : { ...assignment, actualCost };
  });
  keptAssignmentsByKey.forEach(({ taskId, actualCost }) =>
    ownCosts.set(taskId, actualCost! + (ownCosts.get(taskId) ?? 0)),
  );
  return { resources: source.resources, assignments, ownCosts };
}
