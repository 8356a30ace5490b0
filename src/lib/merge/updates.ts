import { getTaskAssignments } from '../model/assignment-index';
import { findTaskIndex } from '../model/outline';
import type { Assignment, Project, Task } from '../model/types';

export type TaskUpdateFields = Partial<Pick<Task, 'percentComplete' | 'actualStart' | 'actualFinish' | 'notes'>>;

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

type UpdateField = keyof TaskUpdateFields;

function overwritesLocalValue(local: Task, returned: Task, field: UpdateField): boolean {
  if (field === 'percentComplete') return returned.percentComplete < local.percentComplete;
  return local[field] !== null && local[field] !== '';
}

function canCombine({ actualStart }: Task, { actualFinish }: Task): boolean {
  return actualStart !== null && (actualFinish === null || actualFinish >= actualStart);
}

/** Returns the fields that must be taken together. The actual start stands alone when either one fits either finish. */
function listFieldGroups(local: Task, returned: Task): UpdateField[][] {
  const isStartIndependent = local.durationDays > 0 && canCombine(local, returned) && canCombine(returned, local);
  return isStartIndependent
    ? [['percentComplete', 'actualFinish'], ['actualStart'], ['notes']]
    : [['percentComplete', 'actualStart', 'actualFinish'], ['notes']];
}

function listTaskUpdates(local: Task, returned: Task): Update[] {
  // A summary's progress is derived, so only notes compare across a change of type.
  const fieldGroups: UpdateField[][] = local.type === returned.type ? listFieldGroups(local, returned) : [['notes']];
  return fieldGroups
    .map((fields) => fields.filter((field) => local[field] !== returned[field]))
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
    return [...listTaskUpdates(task, returned.tasks[returnedIndex]), ...costUpdates];
  });
}
