import type { ConstraintType } from '../../model/types';

export const CONSTRAINT_NAMES = {
  SNET: 'start-no-earlier-than',
  MSO: 'must-start-on',
} as const satisfies Partial<Record<ConstraintType, string>>;

export type PlannerConstraintType = keyof typeof CONSTRAINT_NAMES;

export const PLANNER_CONSTRAINT_TYPES = Object.keys(CONSTRAINT_NAMES) as PlannerConstraintType[];

export const WORK_RESOURCE = 1;
export const MATERIAL_RESOURCE = 2;
