import { getOutline, NO_PARENT } from '../model/outline';
import type { IdGenerator, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Schedule, ScheduledTask } from '../schedule/types';
import { addMissingLinks, type DependencyFields } from './dependencies';
import { EditError } from './edit-error';
import { getSelectionRootIndexes, isAncestor } from './selection';
import { convertEmptySummaries } from './summary-conversion';

function getNestedRootIndexes(project: Project, taskIds: readonly string[]): number[] {
  return getSelectionRootIndexes(project, taskIds).filter((index) => project.tasks[index].parentId !== null);
}

export function canOutdentTasks(project: Project, taskIds: readonly string[]): boolean {
  return getNestedRootIndexes(project, taskIds).length > 0;
}

/** Returns whether a link makes `node` start no earlier than a sibling or its descendant, and so than its parent. */
function isAfterSibling({ tasks }: Schedule, node: ScheduledTask): boolean {
  return node.incomingLinks.some(
    ({ predecessorIndex, isToFinish, lagMinutes }) =>
      isAncestor(node.parent!, tasks[predecessorIndex]) && !isToFinish && lagMinutes >= 0,
  );
}

/** Returns whether a link makes a sibling of `node`, or its descendant, wait for its finish. */
function isBeforeSibling({ tasks }: Schedule, node: ScheduledTask): boolean {
  return node.outgoingLinks.some(
    ({ successorIndex, isFromFinish }) => isAncestor(node.parent!, tasks[successorIndex]) && isFromFinish,
  );
}

/**
 * Returns the links that keep `node` in the chain that runs through its parent. The first task of a chain of siblings
 * takes the parent's predecessors, and the last takes the successors of the parent's finish.
 */
function listInheritedLinks(schedule: Schedule, node: ScheduledTask): DependencyFields[] {
  const { incomingLinks, outgoingLinks } = node.parent!;
  const { id } = node.task;
  if (!isAfterSibling(schedule, node))
    return incomingLinks.map(({ dependency }) => ({ ...dependency, successorId: id }));
  if (isBeforeSibling(schedule, node)) return [];
  return outgoingLinks
    .filter(({ isFromFinish }) => isFromFinish)
    .map(({ dependency }) => ({ ...dependency, predecessorId: id }));
}

/** Returns the task of `node` at its parent's level, with the parent's earliest start when it has no date of its own. */
function promoteTask(schedule: Schedule, node: ScheduledTask): Task {
  const parent = node.parent!.task;
  const task = { ...node.task, parentId: parent.parentId };
  const earliestStart = parent.pinnedDates?.start ?? (parent.constraintType === 'SNET' ? parent.constraintDate : null);
  const isUndated = task.constraintType === 'ASAP' && task.pinnedDates === null && task.actualStart === null;
  if (earliestStart === null || !isUndated || isAfterSibling(schedule, node)) return task;
  return { ...task, constraintType: 'SNET', constraintDate: earliestStart };
}

/**
 * Moves each selected task, with its descendants, out of its summary to just after it. The tasks below it stay in
 * that summary, so an outdent loses nothing and cannot close a loop. It stays in the summary's chain.
 */
export function outdentTasks(project: Project, taskIds: readonly string[], createId: IdGenerator): Project {
  const rootIndexes = getNestedRootIndexes(project, taskIds);
  if (rootIndexes.length === 0) throw new EditError('A top-level task cannot be outdented');

  const { parentIndexes, subtreeEndIndexes } = getOutline(project.tasks);
  const schedule = getSchedule(project);
  const movedIndexes = new Set<number>();
  const movedTasksByParentIndex = new Map<number, Task[]>();
  for (const rootIndex of rootIndexes) {
    const parentIndex = parentIndexes[rootIndex];
    const movedTasks = movedTasksByParentIndex.get(parentIndex) ?? [];
    movedTasksByParentIndex.set(parentIndex, movedTasks);
    for (let index = rootIndex; index < subtreeEndIndexes[rootIndex]; index++) {
      movedTasks.push(index === rootIndex ? promoteTask(schedule, schedule.tasks[index]) : project.tasks[index]);
      movedIndexes.add(index);
    }
  }

  const tasks: Task[] = [];
  project.tasks.forEach((task, index) => {
    if (!movedIndexes.has(index)) tasks.push(task);
    let ancestorIndex = parentIndexes[index];
    while (ancestorIndex !== NO_PARENT && subtreeEndIndexes[ancestorIndex] === index + 1) {
      movedTasksByParentIndex.get(ancestorIndex)?.forEach((movedTask) => tasks.push(movedTask));
      ancestorIndex = parentIndexes[ancestorIndex];
    }
  });
  const inheritedLinks = rootIndexes.flatMap((index) => listInheritedLinks(schedule, schedule.tasks[index]));
  return addMissingLinks({ ...project, tasks: convertEmptySummaries(tasks) }, inheritedLinks, createId);
}
