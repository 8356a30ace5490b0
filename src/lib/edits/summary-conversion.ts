import { createTask, isLinkToFinish } from '../model/records';
import { SUMMARY_CONSTRAINT_TYPES, type Dependency, type Task } from '../model/types';

/** The duration of a task that was given none. */
const DEFAULT_DURATION = { durationDays: 1, isElapsed: false };

export function hasDefaultDuration({ durationDays, isElapsed }: Task): boolean {
  return durationDays === DEFAULT_DURATION.durationDays && !isElapsed;
}

function canSummaryHoldConstraint({ constraintType }: Pick<Task, 'constraintType'>): boolean {
  return SUMMARY_CONSTRAINT_TYPES.includes(constraintType);
}

export function isLinkIntoFinishOf({ successorId, type }: Dependency, taskIds: ReadonlySet<string>): boolean {
  return isLinkToFinish(type) && taskIds.has(successorId);
}

type FieldOwner = 'summary' | 'leaf' | 'both';

/** Which record takes each field when `task` becomes a summary. */
function getFieldOwners(task: Task): Record<Exclude<keyof Task, 'id' | 'name'>, FieldOwner> {
  const constraintOwner = canSummaryHoldConstraint(task) ? 'summary' : 'leaf';
  return {
    parentId: 'summary',
    type: 'leaf',
    durationDays: 'leaf',
    isElapsed: 'leaf',
    durationRange: 'leaf',
    isStartMilestone: 'leaf',
    calendarId: 'both',
    ignoresResourceCalendars: 'leaf',
    constraintType: constraintOwner,
    constraintDate: constraintOwner,
    secondConstraint: 'leaf',
    deadline: 'summary',
    pinnedDates: 'leaf',
    spanKind: 'leaf',
    isRecurring: 'summary',
    isActive: 'summary',
    levelingDelayDays: 'leaf',
    percentComplete: 'leaf',
    actualStart: 'leaf',
    actualFinish: 'leaf',
    remainingWork: 'leaf',
    progressBeforeDone: 'leaf',
    durationBeforeSummary: 'summary',
    fixedCost: 'summary',
    actualFixedCost: 'summary',
    externalId: 'summary',
    code: 'summary',
    customValues: 'both',
    notes: 'summary',
  };
}

function pickOwnedFields(task: Task, owner: 'summary' | 'leaf'): Partial<Task> {
  const entries = Object.entries(getFieldOwners(task)).filter(([, value]) => value === owner || value === 'both');
  return Object.fromEntries(entries.map(([field]) => [field, task[field as keyof Task]]));
}

/** Returns `task` as a summary, without the fields that describe its own work. */
export function convertToSummary(task: Task): Task {
  const { id, name, durationDays, isElapsed } = task;
  const durationBeforeSummary = hasDefaultDuration(task) ? null : { durationDays, isElapsed };
  return createTask({ ...pickOwnedFields(task, 'summary'), id, name, type: 'summary', durationBeforeSummary });
}

/** Returns `task` as a summary, and a child with the rest. The price goes to the child, as its baseline cost does. */
export function splitTask(task: Task, childId: string): [summary: Task, child: Task] {
  const { id, name, fixedCost, actualFixedCost } = task;
  return [
    { ...convertToSummary(task), fixedCost: 0, actualFixedCost: null, durationBeforeSummary: null },
    createTask({ ...pickOwnedFields(task, 'leaf'), id: childId, parentId: id, name, fixedCost, actualFixedCost }),
  ];
}

/** Turns each summary that has no child left into a task or milestone, with the duration that it had as one. */
export function convertEmptySummaries(tasks: readonly Task[]): Task[] {
  return tasks.map((task, index) => {
    if (task.type !== 'summary' || tasks[index + 1]?.parentId === task.id) return task;
    const duration = task.durationBeforeSummary ?? DEFAULT_DURATION;
    const type = duration.durationDays === 0 ? 'milestone' : 'task';
    return { ...task, ...duration, type, durationBeforeSummary: null };
  });
}
