import { groupBy } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Assignment, Project, Resource } from './types';

const NO_ASSIGNMENTS: readonly Assignment[] = [];

function createAssignmentIndexer(
  key: 'taskId' | 'resourceId',
): (assignments: readonly Assignment[]) => Map<string, Assignment[]> {
  return memoizeByReference((assignments: readonly Assignment[]) =>
    groupBy(assignments, (assignment) => assignment[key]),
  );
}

const indexByTaskId = createAssignmentIndexer('taskId');
const indexByResourceId = createAssignmentIndexer('resourceId');

const indexResources = memoizeByReference(
  (resources: readonly Resource[]) => new Map(resources.map((resource) => [resource.id, resource])),
);

export function getTaskAssignments(project: Project, taskId: string): readonly Assignment[] {
  return indexByTaskId(project.assignments).get(taskId) ?? NO_ASSIGNMENTS;
}

export function getResourceAssignments(project: Project, resourceId: string): readonly Assignment[] {
  return indexByResourceId(project.assignments).get(resourceId) ?? NO_ASSIGNMENTS;
}

export function findResource(project: Project, resourceId: string): Resource | undefined {
  return indexResources(project.resources).get(resourceId);
}

export function getResource(project: Project, resourceId: string): Resource {
  const resource = findResource(project, resourceId);
  if (resource === undefined) throw new RangeError(`resourceId ${resourceId} is not in project ${project.id}`);
  return resource;
}

export function listTaskWorkResources(project: Project, taskId: string): Resource[] {
  const resources = getTaskAssignments(project, taskId).map(({ resourceId }) => getResource(project, resourceId));
  return resources.filter(({ type }) => type === 'work');
}
