import { createTask, isLinkToFinish } from '../model/records';
import { SUMMARY_CONSTRAINT_TYPES, type Dependency, type Task } from '../model/types';

export function canSummaryHoldConstraint({ constraintType }: Pick<Task, 'constraintType'>): boolean {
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
  return createTask({ ...pickOwnedFields(task, 'summary'), id: task.id, name: task.name, type: 'summary' });
}

/** Returns `task` as a summary, and a child with the rest. The price goes to the child, as its baseline cost does. */
export function splitTask(task: Task, childId: string): [summary: Task, child: Task] {
  const { id, name, fixedCost, actualFixedCost } = task;
  return [
    { ...convertToSummary(task), fixedCost: 0, actualFixedCost: null },
    createTask({ ...pickOwnedFields(task, 'leaf'), id: childId, parentId: id, name, fixedCost, actualFixedCost }),
  ];
}

/** Turns each summary that has no child left into a one-day task. */
export function convertEmptySummaries(tasks: readonly Task[]): Task[] {
  return tasks.map((task, index) =>
    task.type === 'summary' && tasks[index + 1]?.parentId !== task.id
      ? { ...task, type: 'task', durationDays: 1 }
      : task,
  );
}
