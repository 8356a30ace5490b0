import { createFilledArray } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Project, Task } from './types';

export const NO_PARENT = -1;

/** Lookup tables over `Project.tasks`. Each array is indexed by task index. */
export interface Outline {
  indexById: Map<string, number>;
  /** `NO_PARENT` for a top-level task. */
  parentIndexes: number[];
  /** 1 for a top-level task. */
  levels: number[];
  /** The index after the last descendant, so a subtree is `tasks.slice(index, subtreeEndIndexes[index])`. */
  subtreeEndIndexes: number[];
}

function buildOutline(tasks: readonly Task[]): Outline {
  const indexById = new Map<string, number>();
  const parentIndexes = createFilledArray(tasks.length, 0);
  const levels = createFilledArray(tasks.length, 0);
  const subtreeEndIndexes = createFilledArray(tasks.length, 0);
  for (let index = 0, count = tasks.length; index < count; index++) {
    const { id, parentId } = tasks[index];
    // The parent is the previous task or one of its ancestors, and comparing IDs is faster than hashing one.
    let parentIndex = parentId === null ? NO_PARENT : index - 1;
    while (parentIndex !== NO_PARENT && tasks[parentIndex].id !== parentId) parentIndex = parentIndexes[parentIndex];
    indexById.set(id, index);
    parentIndexes[index] = parentIndex;
    levels[index] = parentIndex === NO_PARENT ? 1 : levels[parentIndex] + 1;
    subtreeEndIndexes[index] = index + 1;
  }
  for (let index = tasks.length - 1; index > 0; index--) {
    const parentIndex = parentIndexes[index];
    if (parentIndex !== NO_PARENT && subtreeEndIndexes[index] > subtreeEndIndexes[parentIndex]) {
      subtreeEndIndexes[parentIndex] = subtreeEndIndexes[index];
    }
  }
  return { indexById, parentIndexes, levels, subtreeEndIndexes };
}

const outlineCache = new WeakMap<readonly Task[], Outline>();

/** `buildOutline`, built once for each list of tasks. */
export function getOutline(tasks: readonly Task[]): Outline {
  let outline = outlineCache.get(tasks);
  if (outline === undefined) {
    outline = buildOutline(tasks);
    outlineCache.set(tasks, outline);
  }
  return outline;
}

/** Returns a copy of `tasks` with `task` at `taskIndex`. It shares their outline when the ID and the parent are equal. */
export function replaceTaskAt(tasks: readonly Task[], taskIndex: number, task: Task): Task[] {
  const { id, parentId } = tasks[taskIndex];
  const editedTasks = tasks.slice();
  editedTasks[taskIndex] = task;
  if (task.id === id && task.parentId === parentId) outlineCache.set(editedTasks, getOutline(tasks));
  return editedTasks;
}

const getOutlineCodes = memoizeByReference(({ parentIndexes }: Outline): string[] => {
  const codes: string[] = [];
  const childCounts: number[] = [];
  let topLevelCount = 0;
  for (const parentIndex of parentIndexes) {
    codes.push(
      parentIndex === NO_PARENT ? `${++topLevelCount}` : `${codes[parentIndex]}.${++childCounts[parentIndex]}`,
    );
    childCounts.push(0);
  }
  return codes;
});

/** Returns the WBS code ("2.1") of each task, by task index. */
export function getWbsCodes(tasks: readonly Task[]): string[] {
  return getOutlineCodes(getOutline(tasks));
}

/** Returns the ancestors of the task at `taskIndex`, nearest first. */
export function getAncestorIndexes({ parentIndexes }: Outline, taskIndex: number): number[] {
  const ancestorIndexes: number[] = [];
  for (let index = parentIndexes[taskIndex]; index !== NO_PARENT; index = parentIndexes[index]) {
    ancestorIndexes.push(index);
  }
  return ancestorIndexes;
}

/** Takes each task's own value, by task index, and returns each one's total with its descendants'. */
export function sumSubtrees<Values extends number[] | Float64Array>(tasks: readonly Task[], ownValues: Values): Values {
  const { parentIndexes } = getOutline(tasks);
  const totals = ownValues.slice() as Values;
  for (let index = tasks.length - 1; index > 0; index--) {
    if (parentIndexes[index] !== NO_PARENT) totals[parentIndexes[index]] += totals[index];
  }
  return totals;
}

export function findTaskIndex(project: Project, taskId: string): number | undefined {
  return getOutline(project.tasks).indexById.get(taskId);
}

export function getTaskIndex(project: Project, taskId: string): number {
  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) throw new RangeError(`taskId ${taskId} is not in project ${project.id}`);
  return taskIndex;
}

export function getTask(project: Project, taskId: string): Task {
  return project.tasks[getTaskIndex(project, taskId)];
}
