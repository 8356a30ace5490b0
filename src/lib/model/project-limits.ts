import { LIMITS } from './limits';
import { getOutline } from './outline';
import type { Project } from './types';

interface RecordCounts {
  taskCount?: number;
  dependencyCount?: number;
  resourceCount?: number;
}

/** Returns the user's message for the first count over its limit, or null. */
export function findCountViolation({
  taskCount = 0,
  dependencyCount = 0,
  resourceCount = 0,
}: RecordCounts): string | null {
  if (taskCount > LIMITS.taskCount) return 'A project can have up to 20,000 tasks';
  if (dependencyCount > LIMITS.dependencyCount) return 'A project can have up to 100,000 links';
  if (resourceCount > LIMITS.resourceCount) return 'A project can have up to 2,000 resources';
  return null;
}

/** Returns the user's message for the first size limit that `project` exceeds, or null. */
export function findLimitViolation({ tasks, dependencies, resources }: Project): string | null {
  const counts = { taskCount: tasks.length, dependencyCount: dependencies.length, resourceCount: resources.length };
  const countViolation = findCountViolation(counts);
  if (countViolation !== null) return countViolation;
  const isTooDeep = getOutline(tasks).levels.some((level) => level > LIMITS.outlineDepth);
  return isTooDeep ? `An outline can be up to ${LIMITS.outlineDepth} levels deep` : null;
}
