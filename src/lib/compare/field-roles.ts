import type { Assignment, Dependency, Project, Resource, Task } from '../model/types';

/**
 * How a field compares. An `update` is a record of work, which Merge exchanges and a revision keeps. A `separate` field
 * identifies its record, or has a comparison of its own. The other roles are the kind of plan change that is listed.
 */
type FieldRole = 'update' | 'separate' | 'ignored' | 'renamed' | 'constraint' | 'difference';

export const TASK_FIELD_ROLES = {
  id: 'separate',
  parentId: 'difference',
  name: 'renamed',
  type: 'difference',
  durationDays: 'separate',
  isElapsed: 'separate',
  durationRange: 'difference',
  isStartMilestone: 'difference',
  calendarId: 'separate',
  ignoresResourceCalendars: 'difference',
  constraintType: 'constraint',
  constraintDate: 'constraint',
  secondConstraint: 'constraint',
  deadline: 'constraint',
  pinnedDates: 'constraint',
  spanKind: 'difference',
  isRecurring: 'ignored',
  isActive: 'difference',
  levelingDelayDays: 'difference',
  percentComplete: 'update',
  actualStart: 'update',
  actualFinish: 'update',
  remainingWork: 'update',
  progressBeforeDone: 'ignored',
  durationBeforeSummary: 'ignored',
  fixedCost: 'difference',
  actualFixedCost: 'update',
  externalId: 'ignored',
  code: 'difference',
  customValues: 'difference',
  notes: 'update',
} as const satisfies Record<keyof Task, FieldRole>;

export type TaskFieldWithRole<Role extends FieldRole> = {
  [Field in keyof Task]: (typeof TASK_FIELD_ROLES)[Field] extends Role ? Field : never;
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
  calendar: 'separate',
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
  changeStamps: null,
  name: null,
  start: 'Project start',
  finishBy: 'Finish by',
  statusDate: 'Status date',
  statusTime: 'Status date',
  isStatusDateApplied: null,
  importedStatus: null,
  currency: 'Currency',
  createdAt: null,
  updatedAt: null,
  hoursPerDay: 'Hours per day',
  calendarId: null,
  calendars: null,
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

export function listFieldsWithRole<Field extends string>(roles: Record<Field, FieldRole>, role: FieldRole): Field[] {
  return (Object.keys(roles) as Field[]).filter((field) => roles[field] === role);
}
