import type { Assignment, Calendar, ConstraintType, DependencyType, Project, Resource, Task } from './types';

export function createCalendar(fields: Partial<Calendar> = {}): Calendar {
  return { workingDays: [1, 2, 3, 4, 5], hoursPerDay: 8, weekdayHours: [], holidays: [], exceptions: [], ...fields };
}

export function createTask(fields: Pick<Task, 'id' | 'name'> & Partial<Task>): Task {
  const type = fields.type ?? 'task';
  return {
    parentId: null,
    type,
    durationDays: type === 'task' ? 1 : 0,
    constraintType: 'ASAP',
    constraintDate: null,
    deadline: null,
    levelingDelayDays: 0,
    percentComplete: 0,
    actualStart: null,
    actualFinish: null,
    notes: '',
    ...fields,
  };
}

export function createResource(fields: Pick<Resource, 'id' | 'name'> & Partial<Resource>): Resource {
  return { type: 'work', maxUnits: 1, stdRate: 0, costPerUse: 0, materialLabel: null, ...fields };
}

export function createAssignment(
  fields: Pick<Assignment, 'id' | 'taskId' | 'resourceId'> & Partial<Assignment>,
): Assignment {
  return { units: 1, quantity: 0, costAmount: 0, actualCost: null, ...fields };
}

export function createProject(
  fields: Pick<Project, 'id' | 'name' | 'start' | 'currency' | 'createdAt'> & Partial<Project>,
): Project {
  return {
    originId: fields.id,
    statusDate: null,
    isStatusDateApplied: true,
    updatedAt: fields.createdAt,
    calendar: createCalendar(),
    tasks: [],
    dependencies: [],
    resources: [],
    assignments: [],
    baseline: null,
    ...fields,
  };
}

export function isDatedConstraint(type: ConstraintType): boolean {
  return type !== 'ASAP' && type !== 'ALAP';
}

export function isFinishConstraint(type: ConstraintType): boolean {
  return type === 'FNET' || type === 'FNLT' || type === 'MFO';
}

/** Returns whether the scheduler moves the task to its late start. */
export function isUnstartedAlap({ constraintType, actualStart }: Task): boolean {
  return constraintType === 'ALAP' && actualStart === null;
}

export function isLinkFromFinish(type: DependencyType): boolean {
  return type === 'FS' || type === 'FF';
}

export function isLinkToFinish(type: DependencyType): boolean {
  return type === 'FF' || type === 'SF';
}
