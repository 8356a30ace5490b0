import { getOutline, getTaskIndex } from '../model/outline';
import { findCountViolation } from '../model/project-limits';
import { taskSchema } from '../model/task-schema';
import { createDependency, createTask } from '../model/records';
import type { Dependency, IdGenerator, Project, Task } from '../model/types';
import { assignNamedResource } from './bulk-edits';
import { EditError, validateRecord } from './edit-error';
import { indentTasks } from './indent-tasks';
import { validateTotalCost } from './save-record';

export interface NewTask {
  id: string;
  name: string;
  /** 0 makes a milestone. It is ignored for a task that becomes a summary. */
  durationDays: number;
  /** A task goes under the nearest earlier new task with a smaller depth. The default is 0. */
  depth?: number;
  isElapsed?: boolean;
  /** In minor units. */
  fixedCost?: number;
  /** A name that no resource has creates one. A summary's resources are assigned to its descendants. */
  resourceNames?: readonly string[];
}

export interface AddTasksOptions {
  /** The new tasks follow this task and its descendants, at its level. Null appends them at the top level. */
  afterTaskId: string | null;
  /** Puts the new tasks under that task instead, which makes it a summary. */
  isNested?: boolean;
  /** Links each new task or milestone to the one before it, finish to start. */
  isLinkedToPrevious: boolean;
  /** With `isLinkedToPrevious`, the links of `listChainLinks` start from the last new task instead. */
  isInsertedBetween?: boolean;
  createId: IdGenerator;
}

/** Returns the task that new ones would follow, or undefined in an empty project. */
export function findAnchorTask(project: Project, afterTaskId: string | null): Task | undefined {
  if (afterTaskId !== null) return project.tasks[getTaskIndex(project, afterTaskId)];
  return project.tasks.findLast(({ parentId }) => parentId === null);
}

/** Returns the finish-to-start links from `task`, which a task added after it can be inserted into. */
export function listChainLinks({ dependencies }: Project, task: Task): Dependency[] {
  return dependencies.filter(({ predecessorId, type }) => predecessorId === task.id && type === 'FS');
}

function createOutline(newTasks: readonly NewTask[], rootParentId: string | null): Task[] {
  const ancestors: { id: string; depth: number }[] = [];
  return newTasks.map(({ id, name, durationDays, depth = 0, isElapsed = false, fixedCost = 0 }, index) => {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1].depth >= depth) ancestors.pop();
    const parentId = ancestors[ancestors.length - 1]?.id ?? rootParentId;
    ancestors.push({ id, depth });
    const isSummary = (newTasks[index + 1]?.depth ?? 0) > depth;
    const leafFields = {
      type: durationDays === 0 ? 'milestone' : 'task',
      durationDays,
      isElapsed: isElapsed && durationDays > 0,
    } as const;
    const typeFields = isSummary ? ({ type: 'summary' } as const) : leafFields;
    const task = createTask({ id, name: name.trim(), parentId, fixedCost, ...typeFields });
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

/** Returns the project's links, with the chain links of `anchor` starting from the last leaf of `addedTasks`. */
function moveChainLinks(project: Project, anchor: Task, addedTasks: Task[]): Dependency[] {
  const chainLinks = new Set(listChainLinks(project, anchor));
  const predecessorId = addedTasks[addedTasks.length - 1].id;
  return project.dependencies.map((link) => (chainLinks.has(link) ? { ...link, predecessorId } : link));
}

function assignResources(project: Project, newTasks: readonly NewTask[], createId: IdGenerator): Project {
  let editedProject = project;
  for (const resourceName of new Set(newTasks.flatMap(({ resourceNames = [] }) => resourceNames))) {
    const taskIds = newTasks.filter(({ resourceNames }) => resourceNames?.includes(resourceName)).map(({ id }) => id);
    editedProject = assignNamedResource(editedProject, taskIds, resourceName, createId);
  }
  return validateTotalCost(editedProject);
}

export function addTasks(project: Project, newTasks: readonly NewTask[], options: AddTasksOptions): Project {
  if (newTasks.length === 0) return project;
  // Checked first, so that an oversized paste is refused before each of its lines is validated.
  const violation = findCountViolation({ taskCount: project.tasks.length + newTasks.length });
  if (violation !== null) throw new EditError(violation);

  const anchor = findAnchorTask(project, options.afterTaskId);
  const { subtreeEndIndexes } = getOutline(project.tasks);
  const insertIndex = anchor === undefined ? 0 : subtreeEndIndexes[getTaskIndex(project, anchor.id)];
  const addedTasks = createOutline(newTasks, anchor?.parentId ?? null);
  // A summary cannot be linked to its own tasks.
  const predecessor = options.isNested ? undefined : anchor;
  const savedLinks =
    options.isInsertedBetween && predecessor ? moveChainLinks(project, predecessor, addedTasks) : project.dependencies;
  const editedProject = {
    ...project,
    tasks: project.tasks.slice(0, insertIndex).concat(addedTasks, project.tasks.slice(insertIndex)),
    dependencies: options.isLinkedToPrevious
      ? savedLinks.concat(createChain(predecessor, addedTasks, options.createId))
      : project.dependencies,
  };
  const addedIds = addedTasks.map(({ id }) => id);
  const nestedProject = options.isNested ? indentTasks(editedProject, addedIds) : editedProject;
  return assignResources(nestedProject, newTasks, options.createId);
}
