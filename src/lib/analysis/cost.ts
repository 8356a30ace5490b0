import { getWorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getResource } from '../model/assignment-index';
import { getOutline, getTask, NO_PARENT } from '../model/outline';
import type { Assignment, Project, Resource } from '../model/types';

/** In integer minor units. */
export interface Costs {
  /** By task index. A summary holds the total of its descendants. */
  taskCosts: number[];
  /** By resource ID. A resource with no assignment has no entry. */
  resourceCosts: Map<string, number>;
  projectCost: number;
}

// A product such as 0.35 × 10 can fall a few bits short of its exact half, and must still round up.
const ROUNDING_CORRECTION = 1 + 4 * Number.EPSILON;

function roundToMinorUnits(amount: number): number {
  return Number.isInteger(amount) ? amount : Math.round(amount * ROUNDING_CORRECTION);
}

/** Returns the cost, in minor units, of `assignment` on a task that lasts `durationMinutes`. */
export function calculateAssignmentCost(resource: Resource, assignment: Assignment, durationMinutes: number): number {
  switch (resource.type) {
    case 'work':
      return roundToMinorUnits((durationMinutes * resource.stdRate * assignment.units) / 60) + resource.costPerUse;
    case 'material':
      return roundToMinorUnits(assignment.quantity * resource.stdRate);
    case 'cost':
      return assignment.costAmount;
  }
}

export function getAssignmentCost(project: Project, assignment: Assignment): number {
  const durationMinutes = getWorkingTime(project.calendar).toMinutes(getTask(project, assignment.taskId).durationDays);
  return calculateAssignmentCost(getResource(project, assignment.resourceId), assignment, durationMinutes);
}

export const getCosts = memoizeByReference((project: Project): Costs => {
  const { tasks, assignments } = project;
  const { indexById, parentIndexes } = getOutline(tasks);
  const { toMinutes } = getWorkingTime(project.calendar);
  const taskCosts = new Array<number>(tasks.length).fill(0);
  const resourceCosts = new Map<string, number>();
  let projectCost = 0;

  for (const assignment of assignments) {
    const taskIndex = indexById.get(assignment.taskId)!;
    const resource = getResource(project, assignment.resourceId);
    const cost = calculateAssignmentCost(resource, assignment, toMinutes(tasks[taskIndex].durationDays));
    taskCosts[taskIndex] += cost;
    resourceCosts.set(resource.id, (resourceCosts.get(resource.id) ?? 0) + cost);
    projectCost += cost;
  }
  for (let index = tasks.length - 1; index > 0; index--) {
    if (parentIndexes[index] !== NO_PARENT) taskCosts[parentIndexes[index]] += taskCosts[index];
  }
  return { taskCosts, resourceCosts, projectCost };
});
