import { findTaskIndex, getTask } from '../../model/outline';
import { TASK_DEFAULTS } from '../../model/records';
import type { Assignment, Dependency, Project, Task } from '../../model/types';
import { sumEnteredCosts } from '../cost';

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

/** Something that the user entered and an edit removes. `task` is the record from before the edit. */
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

function findTask(project: Project, taskId: string): Task | undefined {
  const index = findTaskIndex(project, taskId);
  return index === undefined ? undefined : project.tasks[index];
}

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

function getSpentAmount(project: Project, task: Task | undefined): number {
  return task === undefined ? 0 : (sumEnteredCosts(project, task) ?? 0);
}

function listTaskLosses(before: Project, after: Project): Loss[] {
  const areAssignmentsKept = before.assignments === after.assignments;
  const affectedTasks = areAssignmentsKept
    ? before.tasks.filter((task, index) => after.tasks[index] !== task)
    : before.tasks;
  return affectedTasks.flatMap((task) => {
    const edited = findTask(after, task.id);
    const losses = edited === task ? [] : listFieldLosses(task, edited ?? DELETED_TASK_FIELDS);
    if (edited === undefined) losses.unshift({ kind: 'task', task });
    const amount = getSpentAmount(before, task) - getSpentAmount(after, edited);
    if (amount > 0) losses.push({ kind: 'spending', task, amount });
    return losses;
  });
}

function listRemovedRecords<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]): Item[] {
  if (before === after) return [];
  const keptIds = new Set(after.map(({ id }) => id));
  return before.filter(({ id }) => !keptIds.has(id));
}

/** Compares the entries of the baselines that both projects have. */
function listBaselineLosses(before: Project, after: Project): Loss[] {
  const tasks = new Set<Task>();
  for (const baseline of before.baselines) {
    const edited = after.baselines.find(({ id }) => id === baseline.id);
    if (edited === undefined || edited.tasks === baseline.tasks) continue;
    const keptIds = new Set(edited.tasks.map(({ taskId }) => taskId));
    for (const { taskId } of baseline.tasks) {
      const task = keptIds.has(taskId) ? undefined : findTask(before, taskId);
      if (task !== undefined) tasks.add(task);
    }
  }
  return [...tasks].map((task) => ({ kind: 'baseline', task }));
}

/** Returns what `before` holds and `after` does not. Records are matched by ID. */
export function listLosses(before: Project, after: Project): Loss[] {
  return listTaskLosses(before, after).concat(
    listRemovedRecords(before.assignments, after.assignments).map((assignment): Loss => ({
      kind: 'assignment',
      task: getTask(before, assignment.taskId),
      assignment,
    })),
    listRemovedRecords(before.dependencies, after.dependencies).map((dependency): Loss => ({
      kind: 'link',
      task: getTask(before, dependency.successorId),
      dependency,
    })),
    listBaselineLosses(before, after),
  );
}
