import { calculateAssignmentCost, getOwnCost } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import type { Assignment, Project, Resource } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';
import { listFileTimes } from '../shared/file-timing';

export interface Allocation {
  assignment: Assignment;
  resource: Resource;
  /** The units of a work resource or the quantity of a material, as Planner stores them: a whole percentage. */
  percent: number;
}

export interface Effort {
  /** All assignments but those of cost resources. */
  allocations: Allocation[];
  workSeconds: number;
  isFixedDuration: boolean;
  /** The part of the task's own cost, in minor units, that its allocations do not give. */
  price: number;
}

/** Returns the rate in minor units, for an hour of a work resource or one unit of a material. */
export function getPlannerRate({ hoursPerDay }: Project, { type, rateUnit, stdRate }: Resource): number {
  return type === 'work' && rateUnit === 'day' ? Math.round(stdRate / hoursPerDay) : stdRate;
}

/** Spreads the work of each assignment over `durationMinutes`, so that a longer span does not add to it. */
function listAllocations(project: Project, taskId: string, durationMinutes: number): Allocation[] {
  return getTaskAssignments(project, taskId).flatMap((assignment) => {
    const resource = getResource(project, assignment.resourceId);
    if (resource.type === 'cost') return [];
    if (resource.type === 'material') return { assignment, resource, percent: Math.round(assignment.quantity * 100) };
    const units = durationMinutes === 0 ? assignment.units : getWorkMinutes(project, assignment) / durationMinutes;
    return { assignment, resource, percent: units > 0 ? Math.max(1, Math.round(units * 100)) : 0 };
  });
}

/**
 * Planner divides fixed work by the units of all allocations, and shares fixed-duration work equally among them.
 * Fixed work therefore keeps unequal units, but only a fixed duration can ignore materials and idle resources, keep
 * several calendars apart, and hold work that whole percentages do not give.
 */
export function calculateEffort(project: Project, { task }: ScheduledTask, durationMinutes: number): Effort {
  const allocations = listAllocations(project, task.id, durationMinutes);
  const workAllocations = allocations.filter(({ resource }) => resource.type === 'work');
  const workPercent = workAllocations.reduce((sum, { percent }) => sum + percent, 0);
  const workMinutes = workAllocations.reduce((sum, { assignment }) => sum + getWorkMinutes(project, assignment), 0);
  const workSeconds = Math.round((workPercent === 0 || durationMinutes === 0 ? durationMinutes : workMinutes) * 60);
  const isFixedWork =
    workAllocations.length === allocations.length &&
    workSeconds === Math.round((durationMinutes * 60 * workPercent) / 100) &&
    new Set(listFileTimes(project, task)).size === 1;

  function getAllocationCost({ assignment, resource, percent }: Allocation): number {
    const share = percent === 0 ? 0 : percent / workPercent;
    const written = { ...assignment, quantity: percent / 100, workHours: (share * workSeconds) / 3600 };
    const rates = { ...resource, stdRate: getPlannerRate(project, resource), rateUnit: 'hour' as const, costPerUse: 0 };
    return calculateAssignmentCost(project, rates, written, durationMinutes);
  }
  return {
    allocations,
    workSeconds,
    isFixedDuration: allocations.length > 0 && !isFixedWork,
    price: allocations.reduce((cost, allocation) => cost - getAllocationCost(allocation), getOwnCost(project, task)),
  };
}
