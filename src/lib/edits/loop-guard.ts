import { getTaskIndex } from '../model/outline';
import type { Dependency, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { buildGraph } from '../schedule/graph';
import type { Cycle } from '../schedule/types';
import { EditError } from './edit-error';
import { findLinkPath } from './find-link-path';

const MAX_LISTED_TASK_COUNT = 8;

function createLoopError({ tasks }: Project, taskIndexes: readonly number[]): EditError {
  const names = taskIndexes.slice(0, MAX_LISTED_TASK_COUNT).map((index) => tasks[index].name);
  const omittedCount = taskIndexes.length - names.length;
  const detail = [...names, ...(omittedCount > 0 ? [`${omittedCount} more`] : []), names[0]].join(' → ');
  return new EditError('This link would create a loop', { detail });
}

/** An imported plan can already hold cycles, so this looks only for one that `editedProject` adds. */
function findNewCycle(project: Project, editedProject: Project): Cycle | undefined {
  const { cycles } = getSchedule(editedProject).graph;
  if (cycles.length === 0) return undefined;
  const knownCycles = getSchedule(project).graph.cycles;
  if (knownCycles.length === 0) return cycles[0];

  const ignoredDependencies = new Set(knownCycles.map(({ ignoredLink }) => ignoredLink.dependency));
  if (cycles.length > knownCycles.length) {
    return cycles.find(({ ignoredLink }) => !ignoredDependencies.has(ignoredLink.dependency));
  }
  const dependencies = editedProject.dependencies.filter((dependency) => !ignoredDependencies.has(dependency));
  return buildGraph({ ...editedProject, dependencies }).cycles[0];
}

/** Returns `editedProject`, or throws an `EditError` that lists the tasks of the loop that it adds to `project`. */
export function refuseNewLoop(project: Project, editedProject: Project): Project {
  const cycle = findNewCycle(project, editedProject);
  if (cycle === undefined) return editedProject;
  throw createLoopError(editedProject, cycle.taskIndexes);
}

/** Returns `editedProject`, or throws an `EditError` when its new `dependency` lies on a loop. */
export function refuseLoopingLink(editedProject: Project, { predecessorId, successorId }: Dependency): Project {
  const schedule = getSchedule(editedProject);
  if (schedule.graph.cycles.length === 0) return editedProject;
  const path = findLinkPath(
    schedule,
    getTaskIndex(editedProject, successorId),
    getTaskIndex(editedProject, predecessorId),
  );
  if (path === null) return editedProject;
  throw createLoopError(editedProject, path);
}
