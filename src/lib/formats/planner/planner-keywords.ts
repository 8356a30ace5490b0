import type { ConstraintType } from '../../model/types';

export const CONSTRAINT_NAMES = {
  SNET: 'start-no-earlier-than',
  MSO: 'must-start-on',
} as const satisfies Partial<Record<ConstraintType, string>>;

export type PlannerConstraintType = keyof typeof CONSTRAINT_NAMES;

export const PLANNER_CONSTRAINT_TYPES = Object.keys(CONSTRAINT_NAMES) as PlannerConstraintType[];

export const WORK_RESOURCE = 1;
export const MATERIAL_RESOURCE = 2;

/** The IDs of the built-in day types. A file's own types follow them. */
export const DAY_TYPE = { working: 0, nonWorking: 1, inherited: 2 } as const;

/** The name of the task property that holds the part of a task's cost which its allocations do not give. */
export const PRICE_PROPERTY = 'ganttfold-price';
