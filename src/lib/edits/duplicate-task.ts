import { getOutline, getTaskIndex } from '../model/outline';
import type { Assignment, IdGenerator, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCopyName } from '../text/copy-name';

/** The values that a copy of a task starts with. */
export const NEW_WORK_FIELDS = {
  percentComplete: 0,
  actualStart: null,
  actualFinish: null,
  remainingWork: null,
  progressBeforeDone: null,
  actualFixedCost: null,
  levelingDelayDays: 0,
  externalId: null,
  code: null,
} satisfies Partial<Task>;

export function copyAssignment(assignment: Assignment, id: string, taskId: string): Assignment {
  return { ...assignment, id, taskId, actualCost: null, externalId: null };
}

/**
 * Inserts a copy of a task and its descendants after them, with their assignments and the links among them.
 * The copy has no progress, actual cost, leveling delay, code or external ID. Its root
 * takes the ID `copyId`.
 */
export function duplicateTask(project: Project, taskId: string, copyId: string, createId: IdGenerator): Project {
  const rootIndex = getTaskIndex(project, taskId);
  const endIndex = getOutline(project.tasks).subtreeEndIndexes[rootIndex];
  const subtree = project.tasks.slice(rootIndex, endIndex);
  const siblingNames = project.tasks.filter(({ parentId }) => parentId === subtree[0].parentId).map(({ name }) => name);
  const copyIds = new Map(subtree.map(({ id }) => [id, id === taskId ? copyId : createId()]));

  const copiedTasks = subtree.map((task) => ({
    ...task,
    ...NEW_WORK_FIELDS,
    id: copyIds.get(task.id)!,
    ...(task.id === taskId
      ? { name: getCopyName(task.name, siblingNames) }
      : { parentId: copyIds.get(task.parentId!)! }),
  }));
  // Leaving out the links that break imported cycles keeps the copy from repeating those cycles.
  const ignoredDependencies = new Set(
    getSchedule(project).graph.cycles.map(({ ignoredLink }) => ignoredLink.dependency),
  );
  const copiedDependencies = project.dependencies
    .filter(({ predecessorId, successorId }) => copyIds.has(predecessorId) && copyIds.has(successorId))
    .filter((dependency) => !ignoredDependencies.has(dependency))
    .map((dependency) => ({
      ...dependency,
      id: createId(),
      predecessorId: copyIds.get(dependency.predecessorId)!,
      successorId: copyIds.get(dependency.successorId)!,
    }));
  const copiedAssignments = project.assignments
    .filter((assignment) => copyIds.has(assignment.taskId))
    .map((assignment) => copyAssignment(assignment, createId(), copyIds.get(assignment.taskId)!));

  return {
    ...project,
    tasks: project.tasks.slice(0, endIndex).concat(copiedTasks, project.tasks.slice(endIndex)),
    dependencies: project.dependencies.concat(copiedDependencies),
    assignments: project.assignments.concat(copiedAssignments),
  };
}
