import type { Assignment, Dependency, Project, Resource, Task } from '../model/types';

/**
 * What a merge does with a field that differs. An `update` is offered to the user. A `difference` is reported and not
 * applied. A `separate` field identifies its record, or has a comparison of its own.
 */
type FieldRole = 'update' | 'difference' | 'separate' | 'ignored';

export const TASK_FIELD_ROLES = {
  id: 'separate',
  parentId: 'difference',
  name: 'difference',
  type: 'difference',
  durationDays: 'separate',
  isElapsed: 'difference',
  durationRange: 'difference',
  isStartMilestone: 'difference',
  calendarId: 'difference',
  ignoresResourceCalendars: 'difference',
  constraintType: 'difference',
  constraintDate: 'difference',
  secondConstraint: 'difference',
  deadline: 'difference',
  pinnedDates: 'difference',
  spanKind: 'difference',
  isRecurring: 'ignored',
  isActive: 'difference',
  levelingDelayDays: 'difference',
  percentComplete: 'update',
  actualStart: 'update',
  actualFinish: 'update',
  remainingWork: 'update',
  progressBeforeDone: 'ignored',
  fixedCost: 'difference',
  actualFixedCost: 'update',
  externalId: 'ignored',
  code: 'difference',
  customValues: 'difference',
  notes: 'update',
} as const satisfies Record<keyof Task, FieldRole>;

export type TaskUpdateField = {
  [Field in keyof Task]: (typeof TASK_FIELD_ROLES)[Field] extends 'update' ? Field : never;
}[keyof Task];

export const DEPENDENCY_FIELD_ROLES: Record<keyof Dependency, FieldRole> = {
  id: 'ignored',
  predecessorId: 'separate',
  successorId: 'separate',
  type: 'separate',
  lagDays: 'difference',
  isElapsed: 'difference',
};

export const RESOURCE_FIELD_ROLES: Record<keyof Resource, FieldRole> = {
  id: 'separate',
  name: 'difference',
  type: 'difference',
  maxUnits: 'difference',
  stdRate: 'difference',
  rateUnit: 'difference',
  costPerUse: 'difference',
  materialLabel: 'difference',
  calendar: 'difference',
  managesOwnLabor: 'difference',
  externalId: 'ignored',
};

export const ASSIGNMENT_FIELD_ROLES: Record<keyof Assignment, FieldRole> = {
  id: 'ignored',
  taskId: 'separate',
  resourceId: 'separate',
  units: 'difference',
  workHours: 'difference',
  quantity: 'difference',
  costAmount: 'difference',
  actualCost: 'update',
  externalId: 'ignored',
};

/** The setting that a difference in each field is reported as; null for records, and for what identifies a copy. */
export const PROJECT_FIELD_SUBJECTS: Record<keyof Project, string | null> = {
  id: null,
  originId: null,
  name: null,
  start: 'Project start',
  finishBy: 'Finish by',
  statusDate: 'Status date',
  statusTime: 'Status date',
  isStatusDateApplied: null,
  currency: 'Currency, so actual costs are not compared',
  createdAt: null,
  updatedAt: null,
  hoursPerDay: 'Calendar',
  calendarId: 'Calendar',
  calendars: 'Calendar',
  options: 'Scheduling options',
  durationCertainty: null,
  customFields: 'Custom fields',
  tasks: null,
  dependencies: null,
  resources: null,
  assignments: null,
  baselines: 'Baseline',
  activeBaselineId: 'Baseline',
  log: null,
  history: null,
};

/** Returns the values of the fields of `record` whose role is `difference`. */
export function listComparedValues<Item>(record: Item, roles: Record<keyof Item, FieldRole>): unknown[] {
  return (Object.keys(roles) as (keyof Item)[])
    .filter((field) => roles[field] === 'difference')
    .map((field) => record[field]);
}
