import { getAssignmentStampKey } from '../model/change-stamps';
import { findTaskIndex } from '../model/outline';
import type { Assignment, Project, Resource } from '../model/types';

export interface Staffing {
  resources: Resource[];
  assignments: Assignment[];
  /** The actual cost of the local assignments that are gone, by task ID. */
  unassignedCosts: Map<string, number>;
}

/** A file with no resources says nothing of them, so the local ones stay on the tasks that can have them. */
function keepLocalStaffing(local: Project, file: Project): Omit<Staffing, 'unassignedCosts'> {
  const calendarIds = new Set(file.calendars.map(({ id }) => id));
  return {
    resources: local.resources.map((resource) => {
      const { calendar } = resource;
      return calendar === null || calendar.baseId === null || calendarIds.has(calendar.baseId) ? resource : { ...resource, calendar: { ...calendar, baseId: null } };
    }),
    assignments: local.assignments.filter(({ taskId }) => {
      const taskIndex = findTaskIndex(file, taskId);
      return taskIndex !== undefined && file.tasks[taskIndex].type !== 'summary';
    }),
  };
}

/** Returns the resources and assignments of the aligned `file`, with the local actual costs. */
export function carryStaffing(local: Project, file: Project): Staffing {
  const { resources, assignments } = file.resources.length === 0 ? keepLocalStaffing(local, file) : file;
  const paidByKey = new Map(local.assignments.filter(({ actualCost }) => actualCost !== null).map((paid) => [getAssignmentStampKey(paid), paid]));
  const carriedAssignments = assignments.map((assignment) => {
    const key = getAssignmentStampKey(assignment);
    const paid = paidByKey.get(key);
    paidByKey.delete(key);
    return paid === undefined ? assignment : { ...assignment, actualCost: paid.actualCost };
  });
  const unassignedCosts = new Map<string, number>();
  paidByKey.forEach(({ taskId, actualCost }) => unassignedCosts.set(taskId, actualCost! + (unassignedCosts.get(taskId) ?? 0)));
  return { resources, assignments: carriedAssignments, unassignedCosts };
}
