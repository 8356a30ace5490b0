import { findTaskIndex, getTask } from '../../model/outline';
import { TASK_DEFAULTS } from '../../model/records';
import type { Assignment, Dependency, Project, Task } from '../../model/types';
import { getEnteredCosts } from '../cost';
import { matchRecords, NO_MATCH } from './match-records';

type FieldLossKind =
  | 'duration'
  | 'milestone'
  | 'range'
  | 'calendar'
  | 'constraint'
  | 'second-constraint'
  | 'deadline'
  | 'pin'
  | 'span'
  | 'leveling'
  | 'progress'
  | 'price'
  | 'code'
  | 'custom-values'
  | 'notes';

/** A user-entered value that an edit removes. `task` is the record from before the edit. */
export type Loss =
  | { kind: FieldLossKind | 'task' | 'baseline'; task: Task }
  | { kind: 'spending'; task: Task; amount: number }
  | { kind: 'assignment'; task: Task; assignment: Assignment }
  | { kind: 'link'; task: Task; dependency: Dependency };

export interface EditLosses {
  before: Project;
  after: Project;
  losses: Loss[];
}

type DefaultedField = keyof typeof TASK_DEFAULTS;

/** The loss that resetting each field is. Null marks a field that only qualifies another, or has a check of its own. */
const LOSS_KINDS_BY_FIELD: Record<DefaultedField, FieldLossKind | null> = {
  parentId: null,
  type: null,
  isElapsed: null,
  durationRange: 'range',
  isStartMilestone: null,
  isRecurring: null,
  calendarId: 'calendar',
  ignoresResourceCalendars: null,
  constraintType: null,
  constraintDate: null,
  secondConstraint: 'second-constraint',
  deadline: 'deadline',
  pinnedDates: 'pin',
  spanKind: 'span',
  isActive: null,
  levelingDelayDays: 'leveling',
  percentComplete: 'progress',
  actualStart: 'progress',
  actualFinish: 'progress',
  remainingWork: 'progress',
  progressBeforeDone: null,
  durationBeforeSummary: null,
  fixedCost: 'price',
  actualFixedCost: null,
  externalId: null,
  code: 'code',
  customValues: null,
  notes: 'notes',
};
const FIELDS = Object.keys(LOSS_KINDS_BY_FIELD) as DefaultedField[];
const DELETED_TASK_FIELDS = { ...TASK_DEFAULTS, durationDays: 0 };

function listFieldLosses(task: Task, edited: Omit<Task, 'id' | 'name'>): Loss[] {
  const kinds = new Set<FieldLossKind>();
  if (task.durationDays > 0 && edited.durationDays === 0) kinds.add('duration');
  if (task.type === 'milestone' && edited.type === 'summary') kinds.add('milestone');
  if (task.constraintType !== 'ASAP' && edited.constraintType !== task.constraintType) kinds.add('constraint');
  for (const field of FIELDS) {
    const kind = LOSS_KINDS_BY_FIELD[field];
    if (kind !== null && task[field] !== TASK_DEFAULTS[field] && edited[field] === TASK_DEFAULTS[field])
      kinds.add(kind);
  }
  if (Object.keys(task.customValues).some((fieldId) => !(fieldId in edited.customValues))) kinds.add('custom-values');
  return [...kinds].map((kind) => ({ kind, task }));
}

function listTaskLosses(before: Project, after: Project): Loss[] {
  const previousCosts = getEnteredCosts(before);
  const costs = getEnteredCosts(after);
  const losses: Loss[] = [];
  matchRecords(before.tasks, after.tasks, 'id').forEach((index, previousIndex) => {
    const task = before.tasks[previousIndex];
    if (index === NO_MATCH) losses.push({ kind: 'task', task }, ...listFieldLosses(task, DELETED_TASK_FIELDS));
    else if (after.tasks[index] !== task) losses.push(...listFieldLosses(task, after.tasks[index]));
    const amount = (previousCosts[previousIndex] ?? 0) - (index === NO_MATCH ? 0 : (costs[index] ?? 0));
    if (amount > 0) losses.push({ kind: 'spending', task, amount });
  });
  return losses;
}

function listRemovedRecords<Field extends string, Item extends Record<Field, string>>(
  before: readonly Item[],
  after: readonly Item[],
  field: Field,
): Item[] {
  if (before === after) return [];
  const indexes = matchRecords(before, after, field);
  return before.filter((_item, previousIndex) => indexes[previousIndex] === NO_MATCH);
}

/** Compares the entries of the baselines that both projects have. */
function listBaselineLosses(before: Project, after: Project): Loss[] {
  const tasks = new Set<Task>();
  for (const baseline of before.baselines) {
    const edited = after.baselines.find(({ id }) => id === baseline.id);
    if (edited === undefined) continue;
    for (const { taskId } of listRemovedRecords(baseline.tasks, edited.tasks, 'taskId')) {
      const index = findTaskIndex(before, taskId);
      if (index !== undefined) tasks.add(before.tasks[index]);
    }
  }
  return [...tasks].map((task) => ({ kind: 'baseline', task }));
}

/** Returns what `before` holds and `after` does not. Records are matched by ID. */
export function listLosses(before: Project, after: Project): Loss[] {
  return listTaskLosses(before, after).concat(
    listRemovedRecords(before.assignments, after.assignments, 'id').map((assignment): Loss => ({
      kind: 'assignment',
      task: getTask(before, assignment.taskId),
      assignment,
    })),
    listRemovedRecords(before.dependencies, after.dependencies, 'id').map((dependency): Loss => ({
      kind: 'link',
      task: getTask(before, dependency.successorId),
      dependency,
    })),
    listBaselineLosses(before, after),
  );
}
