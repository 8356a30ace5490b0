import { findResource } from '../model/assignment-index';
import { findTaskIndex } from '../model/outline';
import type { Project, Resource, Task } from '../model/types';

function hasCosts({ tasks, resources, assignments }: Project): boolean {
  return (
    tasks.some(({ fixedCost }) => fixedCost !== 0) ||
    resources.some(({ stdRate, costPerUse }) => stdRate !== 0 || costPerUse !== 0) ||
    assignments.some(({ costAmount }) => costAmount !== 0)
  );
}

function hasDeadlines({ tasks }: Project): boolean {
  return tasks.some(({ deadline }) => deadline !== null);
}

function copyTaskField(local: Project, file: Project, field: 'fixedCost' | 'deadline'): Task[] {
  return file.tasks.map((task) => {
    const localIndex = findTaskIndex(local, task.id);
    return localIndex === undefined ? task : { ...task, [field]: local.tasks[localIndex][field] };
  });
}

function copyRates(local: Project, file: Project): Resource[] {
  return file.resources.map((resource) => {
    const localResource = findResource(local, resource.id);
    if (localResource?.type !== resource.type) return resource;
    const { stdRate, rateUnit, costPerUse } = localResource;
    return { ...resource, stdRate, rateUnit, costPerUse };
  });
}

/**
 * Returns the aligned `file` with the local prices and rates when it has no costs at all, and likewise the deadlines.
 * Senders often omit these, and some formats cannot hold them.
 */
export function fillMissingData(local: Project, file: Project): Project {
  let filled = { ...file, finishBy: file.finishBy ?? local.finishBy };
  if (hasCosts(local) && !hasCosts(file)) {
    filled = { ...filled, tasks: copyTaskField(local, filled, 'fixedCost'), resources: copyRates(local, filled) };
  }
  if (hasDeadlines(local) && !hasDeadlines(file))
    filled = { ...filled, tasks: copyTaskField(local, filled, 'deadline') };
  return filled;
}
