import { getOutline } from './outline';
import { isLinkToFinish } from './records';
import type { Project } from './types';

function hasDuplicates(keys: string[]): boolean {
  return new Set(keys).size !== keys.length;
}

function findOutlineViolation({ tasks }: Project): string | null {
  const { indexById, levels } = getOutline(tasks);
  if (indexById.size !== tasks.length) return 'Two tasks have the same ID';
  const latestIdByLevel: (string | null)[] = [null];
  for (let index = 0; index < tasks.length; index++) {
    const { id, name, type, parentId } = tasks[index];
    const level = levels[index];
    if (latestIdByLevel[level - 1] !== parentId) return `“${name}” is not listed under its summary`;
    latestIdByLevel.length = level;
    latestIdByLevel.push(id);
    const hasChildren = tasks[index + 1]?.parentId === id;
    if (hasChildren !== (type === 'summary')) return `The type of “${name}” does not match its outline`;
  }
  return null;
}

function findDependencyViolation({ tasks, dependencies }: Project): string | null {
  const { indexById } = getOutline(tasks);
  for (const { predecessorId, successorId, type } of dependencies) {
    const successorIndex = indexById.get(successorId);
    if (successorIndex === undefined || !indexById.has(predecessorId)) return 'A link points to a missing task';
    if (isLinkToFinish(type) && tasks[successorIndex].type === 'summary') {
      return `A link points to the finish of the summary “${tasks[successorIndex].name}”`;
    }
  }
  return hasDuplicates(dependencies.map(({ id }) => id)) ? 'Two links have the same ID' : null;
}

function findAssignmentViolation({ tasks, resources, assignments }: Project): string | null {
  const { indexById } = getOutline(tasks);
  const resourceIds = new Set(resources.map(({ id }) => id));
  if (resourceIds.size !== resources.length) return 'Two resources have the same ID';
  for (const { taskId, resourceId } of assignments) {
    const taskIndex = indexById.get(taskId);
    if (taskIndex === undefined || !resourceIds.has(resourceId)) return 'An assignment has no task or no resource';
    if (tasks[taskIndex].type === 'summary') return `The summary “${tasks[taskIndex].name}” has an assignment`;
  }
  return hasDuplicates(assignments.map(({ id }) => id)) ? 'Two assignments have the same ID' : null;
}

/** Checks the references between records, and returns the user's message for the first broken one, or null. */
export function findIntegrityViolation(project: Project): string | null {
  return findOutlineViolation(project) ?? findDependencyViolation(project) ?? findAssignmentViolation(project);
}
