import { getOutline, getTaskIndex } from '../model/outline';
import { findCountViolation } from '../model/project-limits';
import { taskSchema } from '../model/record-schemas';
import { createDependency, createTask } from '../model/records';
import type { Dependency, IdGenerator, Project, Task } from '../model/types';
import { EditError, validateRecord } from './edit-error';
import { getIndentLosses, indentTasks } from './indent-tasks';

export interface NewTask {
  id: string;
  name: string;
  /** 0 makes a milestone. It is ignored for a task that becomes a summary. */
  durationDays: number;
  /** A task goes under the nearest earlier new task with a smaller depth. The default is 0. */
  depth?: number;
}

export interface AddTasksOptions {
  /** The new tasks follow this task and its descendants, at its level. Null appends them at the top level. */
  afterTaskId: string | null;
  /** Puts the new tasks under that task instead, which makes it a summary. */
  isNested?: boolean;
  /** Links each new task or milestone to the one before it, finish to start. */
  isLinkedToPrevious: boolean;
  createId: IdGenerator;
}

/** Returns the task that new ones would follow, or undefined in an empty project. */
export function findAnchorTask(project: Project, afterTaskId: string | null): Task | undefined {
  if (afterTaskId !== null) return project.tasks[getTaskIndex(project, afterTaskId)];
  return project.tasks.findLast(({ parentId }) => parentId === null);
}

/** Returns whether `task` can become the summary of new tasks and lose nothing but its duration. */
export function canNestUnder(project: Project, task: Task): boolean {
  return getIndentLosses(project, { newSummaries: [task], parentLinks: [] }).length === 0;
}

function createOutline(newTasks: readonly NewTask[], rootParentId: string | null): Task[] {
  const ancestors: { id: string; depth: number }[] = [];
  return newTasks.map(({ id, name, durationDays, depth = 0 }, index) => {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1].depth >= depth) ancestors.pop();
    const parentId = ancestors[ancestors.length - 1]?.id ?? rootParentId;
    ancestors.push({ id, depth });
    const isSummary = (newTasks[index + 1]?.depth ?? 0) > depth;
    const leafFields = { type: durationDays === 0 ? 'milestone' : 'task', durationDays } as const;
    const task = createTask({ id, name: name.trim(), parentId, ...(isSummary ? { type: 'summary' } : leafFields) });
    return validateRecord(taskSchema, task);
  });
}

function createChain(predecessor: Task | undefined, addedTasks: Task[], createId: IdGenerator): Dependency[] {
  const leaves = addedTasks.filter(({ type }) => type !== 'summary');
  const chain = predecessor === undefined ? leaves : [predecessor].concat(leaves);
  return chain
    .slice(1)
    .map((task, index) => createDependency({ id: createId(), predecessorId: chain[index].id, successorId: task.id }));
}

export function addTasks(project: Project, newTasks: readonly NewTask[], options: AddTasksOptions): Project {
  if (newTasks.length === 0) return project;
  // Checked first, so that a huge paste is refused before each of its lines is validated.
  const violation = findCountViolation({ taskCount: project.tasks.length + newTasks.length });
  if (violation !== null) throw new EditError(violation);

  const anchor = findAnchorTask(project, options.afterTaskId);
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const insertIndex = anchor === undefined ? 0 : subtreeEndIndexes[getTaskIndex(project, anchor.id)];
  const addedTasks = createOutline(newTasks, anchor?.parentId ?? null);
  // A summary cannot be linked to its own tasks.
  const predecessor = options.isNested ? undefined : anchor;
  const editedProject = {
    ...project,
    tasks: project.tasks.slice(0, insertIndex).concat(addedTasks, project.tasks.slice(insertIndex)),
    dependencies: options.isLinkedToPrevious
      ? project.dependencies.concat(createChain(predecessor, addedTasks, options.createId))
      : project.dependencies,
  };
  const addedIds = addedTasks.map(({ id }) => id);
  return options.isNested ? indentTasks(editedProject, addedIds) : editedProject;
}
