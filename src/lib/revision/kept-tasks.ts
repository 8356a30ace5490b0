import { getOwnCost } from '../analysis/cost';
import { groupBy } from '../collections';
import { findTaskIndex, getAncestorIndexes, getOutline, getTaskIndex } from '../model/outline';
import { createTask } from '../model/records';
import type { Project, Task } from '../model/types';

export function hasProgress({ actualStart, remainingWork }: Task): boolean {
  return actualStart !== null || remainingWork !== null;
}

/** Returns the ID of the nearest ancestor of the local `task` that is a summary in `file`, or null. */
function findRemainingParentId(local: Project, file: Project, task: Task): string | null {
  const ancestorIds = getAncestorIndexes(getOutline(local.tasks), getTaskIndex(local, task.id)).map(
    (index) => local.tasks[index].id,
  );
  return ancestorIds.find((id) => file.tasks[findTaskIndex(file, id) ?? -1]?.type === 'summary') ?? null;
}

/** The copy has no assignments, so their cost joins its price, from which an actual cost that is not entered follows. */
function createKeptTask(local: Project, file: Project, task: Task, actualFixedCost: number | null): Task {
  return createTask({
    id: task.id,
    name: task.name,
    code: task.code,
    externalId: task.externalId,
    notes: task.notes,
    durationDays: task.durationDays,
    isElapsed: task.isElapsed,
    percentComplete: task.percentComplete,
    actualStart: task.actualStart,
    actualFinish: task.actualFinish,
    remainingWork: task.remainingWork,
    actualFixedCost,
    parentId: findRemainingParentId(local, file, task),
    type: task.type === 'summary' ? 'milestone' : task.type,
    fixedCost: getOwnCost(local, task),
    isActive: false,
  });
}

/**
 * Returns an inactive copy of each local task that the aligned `file` lacks and that holds progress, notes or one of
 * `actualCosts`, which are by task ID.
 */
export function listKeptTasks(local: Project, file: Project, actualCosts: ReadonlyMap<string, number>): Task[] {
  return local.tasks
    .filter((task) => hasProgress(task) || actualCosts.has(task.id) || task.notes !== '')
    .filter(({ id }) => findTaskIndex(file, id) === undefined)
    .map((task) => createKeptTask(local, file, task, actualCosts.get(task.id) ?? null));
}

/** Returns `tasks` with each of `keptTasks` as the last child of its parent. */
export function insertKeptTasks(tasks: readonly Task[], keptTasks: readonly Task[]): Task[] {
  const outline = getOutline(tasks);
  const keptByParentId = groupBy(keptTasks, ({ parentId }) => parentId);
  const listKeptAfter = (index: number): Task[] =>
    getAncestorIndexes(outline, index)
      .filter((ancestorIndex) => outline.subtreeEndIndexes[ancestorIndex] === index + 1)
      .flatMap((ancestorIndex) => keptByParentId.get(tasks[ancestorIndex].id) ?? []);
  return tasks.flatMap((task, index) => [task, ...listKeptAfter(index)]).concat(keptByParentId.get(null) ?? []);
}
