import { getTask, getTaskIndex } from '../model/outline';
import type { IdGenerator, Project, Task } from '../model/types';
import { mapBaselineEntries } from './baseline';
import { EditError } from './edit-error';
import { replaceTaskFields } from './save-record';
import { isLinkIntoFinishOf, splitTask } from './summary-conversion';
import { changeTaskFields } from './task-duration';

export type TaskChanges = Partial<Omit<Task, 'id' | 'parentId'>>;

/** Makes a task a summary over a new first child, which takes everything that a summary cannot hold. */
function splitIntoSummary(project: Project, taskId: string, childId: string): Project {
  const taskIndex = getTaskIndex(project, taskId);
  const tasks = project.tasks.slice();
  tasks.splice(taskIndex, 1, ...splitTask(tasks[taskIndex], childId));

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
    baselines: mapBaselineEntries(project, (entries) => entries.map(moveToChild)),
  };
}

/** Returns the type and duration that the task has after `changes`, or that its child has if it becomes a summary. */
function getLeafFields(
  task: Task,
  { type = task.type, durationDays }: TaskChanges,
): Pick<Task, 'type' | 'durationDays'> {
  const isMilestone =
    durationDays === 0 || (type === 'summary' ? task.type === 'milestone' && !durationDays : type === 'milestone');
  if (isMilestone) return { type: 'milestone', durationDays: 0 };
  return { type: 'task', durationDays: durationDays ?? (task.type === 'milestone' ? 1 : task.durationDays) };
}

/** Applies `changes` to a task. Choosing the type `summary` applies the other changes first, then creates its child. */
export function updateTask(project: Project, taskId: string, changes: TaskChanges, createId: IdGenerator): Project {
  const task = getTask(project, taskId);
  if (task.type === 'summary') {
    if ((changes.type ?? 'summary') === 'summary') return replaceTaskFields(project, taskId, changes);
    const message = 'A summary has tasks under it. Outdent or delete them first.';
    throw new EditError(message, { fieldErrors: { type: message } });
  }

  const fields = { ...changes, ...getLeafFields(task, changes) };
  const { actualFinish } = { ...task, ...changes };
  // A milestone has one actual date.
  if (fields.type === 'milestone' && task.type === 'task' && actualFinish !== null) fields.actualStart = actualFinish;
  const editedProject = changeTaskFields(project, taskId, fields);
  return changes.type === 'summary' ? splitIntoSummary(editedProject, taskId, createId()) : editedProject;
}
