import { createCalendar, START_OF_DAY } from './calendars';
import type {
  Assignment,
  Baseline,
  ConstraintType,
  DatedConstraint,
  Dependency,
  DependencyType,
  Project,
  Resource,
  ScheduleOptions,
  StoredDate,
  Task,
} from './types';

// A `.gan` leaves out the fields that have these values, so changing one needs a new format version.

export const TASK_DEFAULTS: Omit<Task, 'id' | 'name' | 'durationDays'> = {
  parentId: null,
  type: 'task',
  isElapsed: false,
  durationRange: null,
  isStartMilestone: false,
  calendarId: null,
  ignoresResourceCalendars: false,
  constraintType: 'ASAP',
  constraintDate: null,
  secondConstraint: null,
  deadline: null,
  pinnedDates: null,
  spanKind: null,
  isRecurring: false,
  isActive: true,
  levelingDelayDays: 0,
  percentComplete: 0,
  actualStart: null,
  actualFinish: null,
  remainingWork: null,
  progressBeforeDone: null,
  durationBeforeSummary: null,
  fixedCost: 0,
  actualFixedCost: null,
  externalId: null,
  code: null,
  customValues: {},
  notes: '',
};

export const DEPENDENCY_DEFAULTS: Omit<Dependency, 'id' | 'predecessorId' | 'successorId'> = {
  type: 'FS',
  lagDays: 0,
  isElapsed: false,
};

export const ASSIGNMENT_DEFAULTS: Omit<Assignment, 'id' | 'taskId' | 'resourceId'> = {
  units: 1,
  workHours: null,
  quantity: 0,
  costAmount: 0,
  actualCost: null,
  externalId: null,
};

export const DEFAULT_SCHEDULE_OPTIONS: ScheduleOptions = {
  lagCalendar: 'successor',
  retainsLogic: false,
  constraintsOverrideLinks: true,
  alapFloat: 'total',
  finishesAfterBreaks: false,
};

export function createTask(fields: Pick<Task, 'id' | 'name'> & Partial<Task>): Task {
  return { ...TASK_DEFAULTS, durationDays: (fields.type ?? 'task') === 'task' ? 1 : 0, ...fields };
}

export function createDependency(
  fields: Pick<Dependency, 'id' | 'predecessorId' | 'successorId'> & Partial<Dependency>,
): Dependency {
  return { ...DEPENDENCY_DEFAULTS, ...fields };
}

export function createResource(fields: Pick<Resource, 'id' | 'name'> & Partial<Resource>): Resource {
  return {
    type: 'work',
    maxUnits: 1,
    stdRate: 0,
    rateUnit: 'hour',
    costPerUse: 0,
    materialLabel: null,
    calendar: null,
    managesOwnLabor: false,
    externalId: null,
    ...fields,
  };
}

export function createAssignment(
  fields: Pick<Assignment, 'id' | 'taskId' | 'resourceId'> & Partial<Assignment>,
): Assignment {
  return { ...ASSIGNMENT_DEFAULTS, ...fields };
}

/** The first of `calendars` is the project's, and the first of `baselines` is active, unless `fields` say otherwise. */
export function createProject(
  fields: Pick<Project, 'id' | 'name' | 'start' | 'currency' | 'createdAt'> & Partial<Project>,
): Project {
  const { calendars = [createCalendar()], baselines = [] } = fields;
  return {
    originId: fields.id,
    changeStamps: {},
    finishBy: null,
    statusDate: null,
    statusTime: START_OF_DAY,
    isStatusDateApplied: true,
    importedStatus: null,
    updatedAt: fields.createdAt,
    hoursPerDay: 8,
    calendarId: calendars[0].id,
    calendars,
    options: DEFAULT_SCHEDULE_OPTIONS,
    durationCertainty: 'typical',
    customFields: [],
    tasks: [],
    dependencies: [],
    resources: [],
    assignments: [],
    baselines,
    activeBaselineId: baselines[0]?.id ?? null,
    log: [],
    history: [],
    ...fields,
  };
}

export function getActiveBaseline({ baselines, activeBaselineId }: Project): Baseline | null {
  return baselines.find(({ id }) => id === activeBaselineId) ?? null;
}

export function listDatedConstraints({ constraintType, constraintDate, secondConstraint }: Task): DatedConstraint[] {
  const constraints = constraintDate === null ? [] : [{ type: constraintType, date: constraintDate }];
  return secondConstraint === null ? constraints : [...constraints, secondConstraint];
}

export function isDatedConstraint(type: ConstraintType): boolean {
  return type !== 'ASAP' && type !== 'ALAP';
}

export function isFinishConstraint(type: ConstraintType): boolean {
  return type === 'FNET' || type === 'FNLT' || type === 'MFO';
}

export function isLowerBoundConstraint(type: ConstraintType): boolean {
  return type === 'SNET' || type === 'FNET';
}

export function isFixedConstraint(type: ConstraintType): boolean {
  return type === 'MSO' || type === 'MFO';
}

/** Returns whether the scheduler moves the task to its late start. */
export function isUnstartedAlap(task: Task): boolean {
  return task.constraintType === 'ALAP' && task.actualStart === null && task.pinnedDates === null;
}

export function isLinkFromFinish(type: DependencyType): boolean {
  return type === 'FS' || type === 'FF';
}

export function isLinkToFinish(type: DependencyType): boolean {
  return type === 'FF' || type === 'SF';
}

/** Returns whether `finish` is before `start`. A date with no time is not before any time on that date. */
export function isReversed(start: StoredDate, finish: StoredDate): boolean {
  return finish < start.slice(0, finish.length);
}
