import { createTask, isLinkToFinish } from '../model/records';
import { SUMMARY_CONSTRAINT_TYPES, type Dependency, type Task } from '../model/types';

export function canSummaryHoldConstraint({ constraintType }: Pick<Task, 'constraintType'>): boolean {
  return SUMMARY_CONSTRAINT_TYPES.includes(constraintType);
}

export function isLinkIntoFinishOf({ successorId, type }: Dependency, taskIds: ReadonlySet<string>): boolean {
  return isLinkToFinish(type) && taskIds.has(successorId);
}

/** Returns `task` as a summary, without the fields that a summary cannot hold. */
export function convertToSummary(task: Task): Task {
  const { id, parentId, name, deadline, notes, constraintType, constraintDate } = task;
  const constraint = canSummaryHoldConstraint(task) ? { constraintType, constraintDate } : {};
  return createTask({ id, parentId, name, type: 'summary', deadline, notes, ...constraint });
}

/** Turns each summary that has no child left into a one-day task. */
export function convertEmptySummaries(tasks: readonly Task[]): Task[] {
  return tasks.map((task, index) =>
    task.type === 'summary' && tasks[index + 1]?.parentId !== task.id
      ? { ...task, type: 'task', durationDays: 1 }
      : task,
  );
}
