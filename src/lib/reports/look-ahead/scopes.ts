import { findTaskField, getFieldValue, listFieldValues, listTaskFields, type FieldKey } from '../../gantt/task-fields';
import { findResource, getResourceAssignments } from '../../model/assignment-index';
import type { Project, Resource, Task } from '../../model/types';

/** Whose work a look-ahead shows. */
export type Scope =
  { kind: 'all' } | { kind: 'resource'; resourceId: string } | { kind: 'field'; fieldKey: FieldKey; value: string };

export const ALL_WORK: Scope = { kind: 'all' };

export interface ScopeChoice {
  scope: Scope;
  label: string;
  /** "Resource", or the name of the field. */
  category?: string;
}

export function findScopeResource(project: Project, scope: Scope): Resource | undefined {
  return scope.kind === 'resource' ? findResource(project, scope.resourceId) : undefined;
}

/** Returns `scope`, or all work once its resource or field is deleted. */
export function resolveScope(project: Project, scope: Scope): Scope {
  if (scope.kind === 'field') return findTaskField(project, scope.fieldKey) === undefined ? ALL_WORK : scope;
  return findScopeResource(project, scope) === undefined ? ALL_WORK : scope;
}

export function getScopeName(project: Project, scope: Scope): string {
  return scope.kind === 'field' ? scope.value : (findScopeResource(project, scope)?.name ?? 'All work');
}

export function createScopeFilter(project: Project, scope: Scope): (task: Task) => boolean {
  if (scope.kind === 'all') return () => true;
  if (scope.kind === 'field') return (task) => getFieldValue(task, scope.fieldKey) === scope.value;
  const taskIds = new Set(getResourceAssignments(project, scope.resourceId).map(({ taskId }) => taskId));
  return ({ id }) => taskIds.has(id);
}

/** Returns all work, each assigned resource that is not a cost, and each value of each field. */
export function listScopeChoices(project: Project): ScopeChoice[] {
  const resourceChoices = project.resources
    .filter(({ id, type }) => type !== 'cost' && getResourceAssignments(project, id).length > 0)
    .map(({ id, name }): ScopeChoice => ({
      scope: { kind: 'resource', resourceId: id },
      label: name,
      category: 'Resource',
    }));
  const fieldChoices = listTaskFields(project).flatMap(({ key, name }) =>
    listFieldValues(project.tasks, key).map((value): ScopeChoice => ({
      scope: { kind: 'field', fieldKey: key, value },
      label: value,
      category: name,
    })),
  );
  return [{ scope: ALL_WORK, label: getScopeName(project, ALL_WORK) }, ...resourceChoices, ...fieldChoices];
}
