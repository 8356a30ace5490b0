import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { isEqualValue } from '../edits/changed-fields';
import { getTaskAssignments } from '../model/assignment-index';
import { findTaskIndex } from '../model/outline';
import type { Assignment, Project, Task } from '../model/types';
import type { TaskUpdateField } from './field-roles';

export type TaskUpdateFields = Partial<Pick<Task, TaskUpdateField>>;

/** One difference that the user can take from a returned copy. Any selection of updates gives a valid project. */
export type Update = {
  key: string;
  /** The local task. */
  task: Task;
  /** False when taking it would lower progress, or replace or clear something recorded locally. */
  isSafe: boolean;
} & (
  | { kind: 'task'; fields: TaskUpdateFields }
  | { kind: 'actual-cost'; assignment: Assignment; actualCost: number | null }
);

function overwritesLocalValue(local: Task, returned: Task, field: TaskUpdateField): boolean {
  if (field === 'percentComplete') return returned.percentComplete < local.percentComplete;
  if (field === 'remainingWork') {
    if (local.remainingWork === null || returned.actualFinish !== null) return false;
    return returned.remainingWork === null || returned.remainingWork.from <= local.remainingWork.from;
  }
  return local[field] !== null && local[field] !== '';
}

function canCombine({ actualStart }: Task, { actualFinish }: Task): boolean {
  return actualStart !== null && (actualFinish === null || toFinishInstant(actualFinish) > toStartInstant(actualStart));
}

/** Fields with the same group must be taken together; null is not compared. */
function getFieldGroups(
  local: Task,
  returned: Task,
  areCostsComparable: boolean,
): Record<TaskUpdateField, string | null> {
  // A summary's progress is derived, so progress does not compare across a change of type.
  const progress = local.type === returned.type ? 'progress' : null;
  const isStartIndependent = local.durationDays > 0 && canCombine(local, returned) && canCombine(returned, local);
  return {
    percentComplete: progress,
    actualStart: progress && (isStartIndependent ? 'start' : progress),
    actualFinish: progress,
    remainingWork: progress,
    actualFixedCost: areCostsComparable ? 'cost' : null,
    notes: 'notes',
  };
}

function listTaskUpdates(local: Task, returned: Task, areCostsComparable: boolean): Update[] {
  const groups = getFieldGroups(local, returned, areCostsComparable);
  const comparedFields = (Object.keys(groups) as TaskUpdateField[]).filter((field) => groups[field] !== null);
  return [...new Set(Object.values(groups))]
    .map((group) => comparedFields.filter((field) => groups[field] === group))
    .map((fields) => fields.filter((field) => !isEqualValue(local[field], returned[field])))
    .filter((fields) => fields.length > 0)
    .map((fields) => ({
      kind: 'task',
      key: `${local.id} ${fields[0]}`,
      task: local,
      fields: Object.fromEntries(fields.map((field) => [field, returned[field]])),
      isSafe: !fields.some((field) => overwritesLocalValue(local, returned, field)),
    }));
}

function listCostUpdates(local: Project, returned: Project, task: Task): Update[] {
  const returnedAssignments = getTaskAssignments(returned, task.id);
  return getTaskAssignments(local, task.id).flatMap((assignment): Update[] => {
    const match = returnedAssignments.find(({ resourceId }) => resourceId === assignment.resourceId);
    if (match === undefined || match.actualCost === assignment.actualCost) return [];
    const isSafe = assignment.actualCost === null;
    return [{ kind: 'actual-cost', key: assignment.id, task, assignment, actualCost: match.actualCost, isSafe }];
  });
}

/** Lists, in outline order, where `returned` differs from `local` in progress, actual cost and notes. */
export function listUpdates(local: Project, returned: Project): Update[] {
  const areCostsComparable = local.currency === returned.currency;
  return local.tasks.flatMap((task) => {
    const returnedIndex = findTaskIndex(returned, task.id);
    if (returnedIndex === undefined) return [];
    const costUpdates = areCostsComparable ? listCostUpdates(local, returned, task) : [];
    return [...listTaskUpdates(task, returned.tasks[returnedIndex], areCostsComparable), ...costUpdates];
  });
}
