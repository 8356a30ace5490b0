import { toFinishInstant, toStartInstant } from '../calendar/instant';
import type { TaskFieldWithRole } from '../compare/field-roles';
import { isEqualValue } from '../edits/changed-fields';
import { getTaskAssignments } from '../model/assignment-index';
import {
  getAssignmentStampKey,
  getLogStampKey,
  getTaskStampKey,
  hasEqualSubject,
  STAMPED_FIELDS,
  type StampSubject,
} from '../model/change-stamps';
import { findTaskIndex } from '../model/outline';
import type { Assignment, LogEntry, Project, Task } from '../model/types';
import { findAuthorship, type Authorship } from './authorship';
import { listIncomingLogEntries } from './merge-log';
import { alignCopy } from './align-copy';

type TaskUpdateField = TaskFieldWithRole<'update'>;
export type TaskUpdateFields = Partial<Pick<Task, TaskUpdateField>>;

/** The values that a file has for the local `task`, where they differ. */
type TaskUpdateValues = { task: Task } & (
  | { kind: 'task'; fields: TaskUpdateFields }
  | { kind: 'actual-cost'; assignment: Assignment; actualCost: number | null }
);

export type UpdateValues = TaskUpdateValues | { kind: 'log'; entry: LogEntry };

/** One difference that the user can take from a returned copy. Any selection of updates gives a valid project. */
export type Update = UpdateValues & {
  key: string;
  stampKeys: string[];
  /** True when only the sender changed it or, where the author is unknown, when it overwrites nothing. */
  isSafe: boolean;
};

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

/** Returns the subjects that compare, in groups that must be taken together. */
function listSubjectGroups(local: Task, returned: Task, areCostsComparable: boolean): StampSubject[][] {
  const otherGroups: StampSubject[][] = areCostsComparable ? [['cost'], ['notes']] : [['notes']];
  // A summary's progress is derived, so progress does not compare across a change of type.
  if (local.type !== returned.type) return otherGroups;
  const isStartIndependent = local.durationDays > 0 && canCombine(local, returned) && canCombine(returned, local);
  return isStartIndependent ? [['progress'], ['start'], ...otherGroups] : [['progress', 'start'], ...otherGroups];
}

/** Returns the fields of `subjects` in which `returned` differs from `local`. */
function pickDifferingFields(local: Task, returned: Task, subjects: StampSubject[]): TaskUpdateFields {
  const fields = subjects.flatMap((subject): readonly TaskUpdateField[] => STAMPED_FIELDS[subject]);
  return Object.fromEntries(
    fields.filter((field) => !isEqualValue(local[field], returned[field])).map((field) => [field, returned[field]]),
  );
}

/** Returns the update of `values`, or none when the sender did not change them. */
function createUpdates(
  values: UpdateValues,
  stampKeys: string[],
  authorship: Authorship,
  isOverwrite: boolean,
): Update[] {
  if (authorship === 'local') return [];
  const isSafe = authorship === 'unknown' ? !isOverwrite : authorship === 'returned';
  return [{ ...values, key: stampKeys[0], stampKeys, isSafe }];
}

function listTaskUpdates(local: Project, returned: Project, task: Task, returnedTask: Task): Update[] {
  return listSubjectGroups(task, returnedTask, local.currency === returned.currency).flatMap((group) => {
    const subjects = group.filter((subject) => !hasEqualSubject(task, returnedTask, subject));
    if (subjects.length === 0) return [];
    const fields = pickDifferingFields(task, returnedTask, subjects);
    const stampKeys = subjects.map((subject) => getTaskStampKey(task.id, subject));
    const isOverwrite = (Object.keys(fields) as TaskUpdateField[]).some((field) =>
      overwritesLocalValue(task, returnedTask, field),
    );
    return createUpdates(
      { kind: 'task', task, fields },
      stampKeys,
      findAuthorship(local, returned, stampKeys),
      isOverwrite,
    );
  });
}

function listCostUpdates(local: Project, returned: Project, task: Task): Update[] {
  const returnedAssignments = getTaskAssignments(returned, task.id);
  return getTaskAssignments(local, task.id).flatMap((assignment) => {
    const match = returnedAssignments.find(({ resourceId }) => resourceId === assignment.resourceId);
    if (match === undefined || match.actualCost === assignment.actualCost) return [];
    const stampKeys = [getAssignmentStampKey(assignment)];
    const values = { kind: 'actual-cost', task, assignment, actualCost: match.actualCost } as const;
    return createUpdates(values, stampKeys, findAuthorship(local, returned, stampKeys), assignment.actualCost !== null);
  });
}

function listLogUpdates(local: Project, returned: Project): Update[] {
  return listIncomingLogEntries(local, returned).flatMap((entry) => {
    const stampKeys = [getLogStampKey(entry)];
    return createUpdates({ kind: 'log', entry }, stampKeys, findAuthorship(local, returned, stampKeys), false);
  });
}

/** Lists what the sender of `copy` may have changed: progress, actual costs and notes in outline order, then the log. */
export function listUpdates(local: Project, copy: Project): Update[] {
  const returned = alignCopy(local, copy);
  const areCostsComparable = local.currency === returned.currency;
  const taskUpdates = local.tasks.flatMap((task) => {
    const returnedIndex = findTaskIndex(returned, task.id);
    if (returnedIndex === undefined) return [];
    const costUpdates = areCostsComparable ? listCostUpdates(local, returned, task) : [];
    return [...listTaskUpdates(local, returned, task, returned.tasks[returnedIndex]), ...costUpdates];
  });
  return [...taskUpdates, ...listLogUpdates(local, returned)];
}
