import { getResource, getTaskAssignments } from '../../model/assignment-index';
import type { Assignment, Project } from '../../model/types';

export interface Allocation {
  assignment: Assignment;
  isMaterial: boolean;
  /** The units of a work resource or the quantity of a material. */
  amount: number;
  /** `amount` as Planner stores it: a whole percentage. */
  percent: number;
}

/** Returns the assignments of a task that Planner can hold: all but those of cost resources. */
export function listAllocations(project: Project, taskId: string): Allocation[] {
  return getTaskAssignments(project, taskId).flatMap((assignment) => {
    const { type } = getResource(project, assignment.resourceId);
    const amount = type === 'material' ? assignment.quantity : assignment.units;
    return type === 'cost'
      ? []
      : { assignment, isMaterial: type === 'material', amount, percent: Math.round(amount * 100) };
  });
}
