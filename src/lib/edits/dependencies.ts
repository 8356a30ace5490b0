import { getTask } from '../model/outline';
import { dependencySchema } from '../model/record-schemas';
import { isLinkToFinish } from '../model/records';
import type { Dependency, IdGenerator, Project } from '../model/types';
import { EditError, validateRecord } from './edit-error';
import { refuseLoopingLink, refuseNewLoop } from './loop-guard';
import { getSelectionRootIndexes } from './selection';

type DependencyEnds = Pick<Dependency, 'predecessorId' | 'successorId'>;

export type DependencyFields = Omit<Dependency, 'id'>;

/** Returns a link that is finish to start with no lag, unless `fields` says otherwise. */
export function createDependency(fields: Pick<Dependency, 'id'> & DependencyEnds & Partial<Dependency>): Dependency {
  return { type: 'FS', lagDays: 0, ...fields };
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

/** Desktop schedulers hold one link for each pair of tasks, so a second one would not survive an export. */
function refuseSecondLink(project: Project, ends: DependencyEnds): void {
  const predecessor = getTask(project, ends.predecessorId);
  const successor = getTask(project, ends.successorId);
  if (!project.dependencies.some((dependency) => hasSameEnds(dependency, ends))) return;
  throw new EditError('These tasks are already linked', { detail: `${predecessor.name} → ${successor.name}` });
}

export function addDependency(project: Project, fields: Parameters<typeof createDependency>[0]): Project {
  refuseSecondLink(project, fields);
  const dependency = validateDependency(project, createDependency(fields));
  return refuseLoopingLink({ ...project, dependencies: [...project.dependencies, dependency] }, dependency);
}

export function updateDependency(project: Project, dependencyId: string, changes: Partial<DependencyFields>): Project {
  const index = project.dependencies.findIndex(({ id }) => id === dependencyId);
  if (index === -1) throw new RangeError(`dependencyId ${dependencyId} is not in project ${project.id}`);
  const current = project.dependencies[index];
  const dependency = validateDependency(project, { ...current, ...changes });
  const areEndsKept = hasSameEnds(current, dependency);
  if (areEndsKept && dependency.type === current.type && dependency.lagDays === current.lagDays) return project;

  const dependencies = project.dependencies.slice();
  dependencies[index] = dependency;
  if (areEndsKept) return { ...project, dependencies };
  refuseSecondLink(project, dependency);
  return refuseLoopingLink({ ...project, dependencies }, dependency);
}

export function removeDependency(project: Project, dependencyId: string): Project {
  const dependencies = project.dependencies.filter(({ id }) => id !== dependencyId);
  return dependencies.length === project.dependencies.length ? project : { ...project, dependencies };
}

/** Links each selected task to the next in outline order, finish to start. A summary stands for its descendants. */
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
