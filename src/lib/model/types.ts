/** A calendar date written `YYYY-MM-DD`. It has no time zone. */
export type IsoDate = string;

export const TASK_TYPES = ['task', 'milestone', 'summary'] as const;
export const CONSTRAINT_TYPES = ['ASAP', 'ALAP', 'SNET', 'SNLT', 'FNET', 'FNLT', 'MSO', 'MFO'] as const;
export const SUMMARY_CONSTRAINT_TYPES: readonly ConstraintType[] = ['ASAP', 'SNET', 'FNLT'];
export const DEPENDENCY_TYPES = ['FS', 'SS', 'FF', 'SF'] as const;
export const RESOURCE_TYPES = ['work', 'material', 'cost'] as const;

export type TaskType = (typeof TASK_TYPES)[number];
export type ConstraintType = (typeof CONSTRAINT_TYPES)[number];
export type DependencyType = (typeof DEPENDENCY_TYPES)[number];
export type ResourceType = (typeof RESOURCE_TYPES)[number];

export interface Calendar {
  /** Weekday numbers; 0 is Sunday. */
  workingDays: number[];
  /** Converts days to working time, and is the length of each working day not listed in `weekdayHours`. */
  hoursPerDay: number;
  weekdayHours: { weekday: number; hours: number }[];
  holidays: IsoDate[];
  /** Dates with their own working hours. An exception overrides a holiday on the same date. */
  exceptions: { date: IsoDate; hours: number }[];
}

export interface Task {
  id: string;
  parentId: string | null;
  name: string;
  /** `summary` exactly when the task has children. */
  type: TaskType;
  /** 0 for a milestone and for a summary, whose duration is derived. */
  durationDays: number;
  constraintType: ConstraintType;
  constraintDate: IsoDate | null;
  deadline: IsoDate | null;
  levelingDelayDays: number;
  percentComplete: number;
  actualStart: IsoDate | null;
  actualFinish: IsoDate | null;
  notes: string;
}

export interface Dependency {
  id: string;
  predecessorId: string;
  successorId: string;
  type: DependencyType;
  lagDays: number;
}

/** Money fields are integer minor units. */
export interface Resource {
  id: string;
  name: string;
  type: ResourceType;
  maxUnits: number;
  /** Per hour for a work resource, per unit for a material. */
  stdRate: number;
  costPerUse: number;
  materialLabel: string | null;
}

/** The resource's type selects which of `units`, `quantity` and `costAmount` applies. */
export interface Assignment {
  id: string;
  taskId: string;
  resourceId: string;
  units: number;
  quantity: number;
  costAmount: number;
  /** Null until entered; 0 is an entered value. */
  actualCost: number | null;
}

export interface BaselineTask {
  taskId: string;
  start: IsoDate;
  finish: IsoDate;
  durationDays: number;
  cost: number;
}

export interface Baseline {
  savedAt: string;
  /** Tasks and milestones only; a summary's values are rolled up. The entry of a deleted task stays. */
  tasks: BaselineTask[];
}

/** Immutable: an edit returns a new object and shares every unchanged record and array. */
export interface Project {
  id: string;
  /** Shared by every copy of a plan. */
  originId: string;
  name: string;
  start: IsoDate;
  statusDate: IsoDate | null;
  /** False while an imported status date is kept without moving unfinished work. */
  isStatusDateApplied: boolean;
  currency: string;
  createdAt: string;
  updatedAt: string;
  calendar: Calendar;
  /** In outline order: each summary is followed directly by its descendants. */
  tasks: Task[];
  dependencies: Dependency[];
  resources: Resource[];
  assignments: Assignment[];
  baseline: Baseline | null;
}

/** Returns a new unique ID on each call. */
export type IdGenerator = () => string;
