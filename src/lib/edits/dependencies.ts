import { getTask } from '../model/outline';
import { dependencySchema } from '../model/record-schemas';
import { createDependency, isLinkToFinish } from '../model/records';
import type { Dependency, IdGenerator, Project } from '../model/types';
import { EditError, validateRecord } from './edit-error';
import { refuseLoopingLink, refuseNewLoop } from './loop-guard';
import { upsertRecord } from './save-record';
import { getSelectionRootIndexes } from './selection';

type DependencyEnds = Pick<Dependency, 'predecessorId' | 'successorId'>;

export type DependencyFields = Omit<Dependency, 'id'>;

/** Two links with the same key are duplicates. */
export function getLinkKey({ predecessorId, successorId, type }: DependencyEnds & Pick<Dependency, 'type'>): string {
  return [predecessorId, successorId, type].join('\n');
}

/** Adds those of `links` that repeat no other link. The caller ensures that they close no loop. */
export function addMissingLinks(project: Project, links: readonly DependencyFields[], createId: IdGenerator): Project {
  if (links.length === 0) return project;
  const linkKeys = new Set(project.dependencies.map(getLinkKey));
  const addedLinks: Dependency[] = [];
  for (const link of links) {
    if (linkKeys.has(getLinkKey(link))) continue;
    linkKeys.add(getLinkKey(link));
    addedLinks.push({ ...link, id: createId() });
  }
  return addedLinks.length === 0 ? project : { ...project, dependencies: project.dependencies.concat(addedLinks) };
}

function hasSameEnds(first: DependencyEnds, second: DependencyEnds): boolean {
  return first.predecessorId === second.predecessorId && first.successorId === second.successorId;
}

function validateDependency(project: Project, dependency: Dependency): Dependency {
  if (isLinkToFinish(dependency.type) && getTask(project, dependency.successorId).type === 'summary') {
    const message = 'A link can lead only to the start of a summary';
    throw new EditError(message, { fieldErrors: { type: message } });
  }
  return validateRecord(dependencySchema, dependency);
}

function refuseDuplicateLink(project: Project, link: Dependency): void {
  const predecessor = getTask(project, link.predecessorId);
  const successor = getTask(project, link.successorId);
  const isDuplicate = (other: Dependency): boolean => other.type === link.type && hasSameEnds(other, link);
  if (!project.dependencies.some(isDuplicate)) return;
  throw new EditError('These tasks are already linked', {
    detail: `${predecessor.name} → ${successor.name}. A second link needs another type.`,
  });
}

export function addDependency(project: Project, fields: Parameters<typeof createDependency>[0]): Project {
  const dependency = validateDependency(project, createDependency(fields));
  refuseDuplicateLink(project, dependency);
  return refuseLoopingLink({ ...project, dependencies: [...project.dependencies, dependency] }, dependency);
}

export function updateDependency(project: Project, dependencyId: string, changes: Partial<DependencyFields>): Project {
  const current = project.dependencies.find(({ id }) => id === dependencyId);
  if (current === undefined) throw new RangeError(`dependencyId ${dependencyId} is not in project ${project.id}`);
  const dependency = validateDependency(project, { ...current, ...changes });
  const dependencies = upsertRecord(project.dependencies, dependency);
  if (dependencies === project.dependencies) return project;

  const areEndsKept = hasSameEnds(current, dependency);
  if (!areEndsKept || dependency.type !== current.type) refuseDuplicateLink(project, dependency);
  return areEndsKept ? { ...project, dependencies } : refuseLoopingLink({ ...project, dependencies }, dependency);
}

export function removeDependency(project: Project, dependencyId: string): Project {
  const dependencies = project.dependencies.filter(({ id }) => id !== dependencyId);
  return dependencies.length === project.dependencies.length ? project : { ...project, dependencies };
}

/** Links each selected task to the next in outline order, finish to start. A selected summary replaces its descendants. */
export function linkTasksInSequence(project: Project, taskIds: readonly string[], createId: IdGenerator): Project {
  const sequenceIds = getSelectionRootIndexes(project, taskIds).map((index) => project.tasks[index].id);
  if (sequenceIds.length < 2) throw new EditError('Select two or more tasks that are not inside one another');

  const unlinkedSuccessorIds = new Map(
    sequenceIds.slice(1).map((successorId, index) => [sequenceIds[index], successorId]),
  );
  for (const { predecessorId, successorId } of project.dependencies) {
    if (unlinkedSuccessorIds.get(predecessorId) === successorId) unlinkedSuccessorIds.delete(predecessorId);
  }
  if (unlinkedSuccessorIds.size === 0) throw new EditError('These tasks are already linked');

  const addedDependencies = [...unlinkedSuccessorIds].map(([predecessorId, successorId]) =>
    createDependency({ id: createId(), predecessorId, successorId }),
  );
  return refuseNewLoop(project, { ...project, dependencies: project.dependencies.concat(addedDependencies) });
}
