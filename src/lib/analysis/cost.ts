import { getMinutesPerDay } from '../calendar/durations';
import { sumValues } from '../collections';
import { memoizeByReference } from '../memoize';
import { getResource, getResourceAssignments, getTaskAssignments } from '../model/assignment-index';
import { getOutline, getTaskIndex, sumSubtrees } from '../model/outline';
import type { Assignment, Project, Resource, Task } from '../model/types';
import { getGraph } from '../schedule/graph';
import { getTaskIndexes } from './task-indexes';
import { calculateWorkMinutes, getWorkDurationMinutes } from './work';

/** In integer minor units. An inactive task costs nothing. */
export interface Costs {
  /** By task index: the task's price and assignments, without its descendants'. */
  ownCosts: number[];
  /** By task index. A summary holds its price and the total of its descendants. */
  taskCosts: number[];
  /** By resource ID. A resource with no active assignment has no entry. */
  resourceCosts: Map<string, number>;
  projectCost: number;
}

// A product such as 0.35 × 10 can be slightly below its exact value of 3.5 in floating point, and must still round up.
const ROUNDING_CORRECTION = 1 + 4 * Number.EPSILON;

function roundToMinorUnits(amount: number): number {
  return Number.isInteger(amount) ? amount : Math.round(amount * ROUNDING_CORRECTION);
}

/** Returns the cost, in minor units, of `assignment` for a `getWorkDurationMinutes` of `durationMinutes`. */
export function calculateAssignmentCost(
  project: Pick<Project, 'hoursPerDay'>,
  resource: Resource,
  assignment: Assignment,
  durationMinutes: number,
): number {
  switch (resource.type) {
    case 'work': {
      const rateMinutes = resource.rateUnit === 'day' ? getMinutesPerDay(project) : 60;
      const workMinutes = calculateWorkMinutes(assignment, durationMinutes);
      return roundToMinorUnits((workMinutes * resource.stdRate) / rateMinutes) + resource.costPerUse;
    }
    case 'material':
      return roundToMinorUnits(assignment.quantity * resource.stdRate);
    case 'cost':
      return assignment.costAmount;
  }
}

/** Returns the cost of `assignment`, whether or not its task is active. */
export function getAssignmentCost(project: Project, assignment: Assignment): number {
  const durationMinutes = getWorkDurationMinutes(project, getTaskIndex(project, assignment.taskId));
  return calculateAssignmentCost(project, getResource(project, assignment.resourceId), assignment, durationMinutes);
}

/** Returns the price of `task` plus the cost of its assignments, whether or not it is active. */
export function getOwnCost(project: Project, task: Task): number {
  return getTaskAssignments(project, task.id).reduce(
    (total, assignment) => total + getAssignmentCost(project, assignment),
    task.fixedCost,
  );
}

export const getCosts = memoizeByReference((project: Project): Costs => {
  const { tasks, resources } = project;
  const { activeFlags } = getGraph(project);
  const ownCosts = tasks.map(({ fixedCost }, index) => (activeFlags[index] ? fixedCost : 0));
  const resourceCosts = new Map<string, number>();

  for (const resource of resources) {
    const assignments = getResourceAssignments(project, resource.id);
    let resourceCost: number | null = null;
    getTaskIndexes(project, assignments).forEach((taskIndex, index) => {
      if (!activeFlags[taskIndex]) return;
      const durationMinutes = getWorkDurationMinutes(project, taskIndex);
      const cost = calculateAssignmentCost(project, resource, assignments[index], durationMinutes);
      ownCosts[taskIndex] += cost;
      resourceCost = (resourceCost ?? 0) + cost;
    });
    if (resourceCost !== null) resourceCosts.set(resource.id, resourceCost);
  }
  const projectCost = sumValues(ownCosts);
  return { ownCosts, taskCosts: sumSubtrees(tasks, ownCosts), resourceCosts, projectCost };
});

/** Returns, by task index, the actual costs entered on a task and on its assignments; null where none is entered. */
export const getEnteredCosts = memoizeByReference(({ tasks, assignments }: Project): (number | null)[] => {
  const { indexById } = getOutline(tasks);
  const costs = tasks.map(({ actualFixedCost }) => actualFixedCost);
  assignments.forEach(({ taskId, actualCost }) => {
    if (actualCost === null) return;
    const index = indexById.get(taskId)!;
    costs[index] = (costs[index] ?? 0) + actualCost;
  });
  return costs;
});

/** `getEnteredCosts` for one task of `project`. */
export function sumEnteredCosts(project: Project, task: Task): number | null {
  return getEnteredCosts(project)[getTaskIndex(project, task.id)];
}
