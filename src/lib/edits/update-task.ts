import { getTask, getTaskIndex } from '../model/outline';
import { createTask } from '../model/records';
import type { IdGenerator, Project, Task, TaskType } from '../model/types';
import { EditError } from './edit-error';
import { replaceTaskFields } from './replace-task';
import { canSummaryHoldConstraint, convertToSummary, isLinkIntoFinishOf } from './summary-conversion';

export type TaskChanges = Partial<Omit<Task, 'id' | 'parentId'>>;

/** Makes a task a summary over a new first child, which takes everything that a summary cannot hold. */
function splitIntoSummary(project: Project, taskId: string, childId: string): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const task = project.tasks[taskIndex];
  const constraint = canSummaryHoldConstraint(task) ? ({ constraintType: 'ASAP', constraintDate: null } as const) : {};
  const child = createTask({ ...task, ...constraint, id: childId, parentId: taskId, deadline: null, notes: '' });
  const tasks = project.tasks.slice();
  tasks.splice(taskIndex, 1, convertToSummary(task), child);

  const summaryIds = new Set([taskId]);
  const moveToChild = <Entry extends { taskId: string }>(entry: Entry): Entry =>
    entry.taskId === taskId ? { ...entry, taskId: childId } : entry;
  return {
    ...project,
    tasks,
    dependencies: project.dependencies.map((dependency) =>
      isLinkIntoFinishOf(dependency, summaryIds) ? { ...dependency, successorId: childId } : dependency,
    ),
    assignments: project.assignments.map(moveToChild),
    baseline: project.baseline && { ...project.baseline, tasks: project.baseline.tasks.map(moveToChild) },
  };
}

function getLeafTypeChanges(task: Task, type: TaskType, changes: TaskChanges): TaskChanges {
  if (type === 'milestone') return { type, durationDays: 0 };
  if (type === 'task') return { type, durationDays: changes.durationDays ?? 1 };
  // The first child of the new summary keeps the task's own type, unless it was given a duration.
  return { type: (changes.durationDays ?? 0) > 0 ? 'task' : task.type };
}

/** Applies `changes` to a task. Choosing the type `summary` applies the other changes first, then creates its child. */
export function updateTask(project: Project, taskId: string, changes: TaskChanges, createId: IdGenerator): Project {
  const task = getTask(project, taskId);
  const { type = task.type } = changes;
  if (type === task.type) return replaceTaskFields(project, taskId, changes);
  if (task.type === 'summary') {
    const message = 'A summary has tasks under it. Outdent or delete them first.';
    throw new EditError(message, { fieldErrors: { type: message } });
  }
  const editedProject = replaceTaskFields(project, taskId, { ...changes, ...getLeafTypeChanges(task, type, changes) });
  return type === 'summary' ? splitIntoSummary(editedProject, taskId, createId()) : editedProject;
}
