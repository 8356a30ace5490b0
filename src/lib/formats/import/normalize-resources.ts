import { calculateAssignmentCost } from '../../analysis/cost';
import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { createAssignment, createResource } from '../../model/records';
import type { Assignment, Resource, Task } from '../../model/types';
import { FIXED_COST_NAME } from '../shared/losses/desktop-losses';
import type { DraftAssignment, DraftResource, ProjectDraft } from '../shared/draft';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';

export interface NormalizedResources {
  resources: Resource[];
  assignments: Assignment[];
  /** The assignments and fixed costs that the file has on summaries, which cannot hold them. */
  summaryCosts: { name: string; cost: number }[];
}

const UNITS_RANGE = { min: 0, max: 100_000 };
const QUANTITY_RANGE = { min: 0, max: 1e9 };

/** The cost resource that carries the fixed costs of imported tasks. */

// The key cannot collide with one from a file, because no format can hold this character.
const FIXED_COST_RESOURCE: DraftResource = { key: '\0', name: FIXED_COST_NAME, type: 'cost' };

function normalizeResource(resource: DraftResource, { repairs, createId }: NormalizationContext): Resource {
  const name = repairs.repairName(resource.name);
  return createResource({
    id: createId(),
    name,
    type: resource.type ?? 'work',
    maxUnits: repairs.repairNumber(resource.maxUnits ?? 1, UNITS_RANGE, name),
    stdRate: repairs.repairMoney(resource.stdRate, name),
    costPerUse: repairs.repairMoney(resource.costPerUse, name),
    materialLabel: resource.materialLabel?.trim() ? repairs.repairName(resource.materialLabel) : null,
  });
}

function normalizeAssignment(
  { units = 1, quantity = 0, costAmount, actualCost }: DraftAssignment,
  { id: taskId, name }: Task,
  { id: resourceId }: Resource,
  { repairs, createId }: NormalizationContext,
): Assignment {
  return createAssignment({
    id: createId(),
    taskId,
    resourceId,
    units: repairs.repairNumber(units, UNITS_RANGE, name),
    quantity: repairs.repairNumber(quantity, QUANTITY_RANGE, name),
    costAmount: repairs.repairMoney(costAmount, name),
    actualCost: actualCost === undefined ? null : repairs.repairMoney(actualCost, name),
  });
}

function listFixedCostAssignments({ tasks }: ProjectDraft): DraftAssignment[] {
  return tasks
    .filter(({ fixedCost, actualFixedCost }) => fixedCost || actualFixedCost)
    .map(({ key, fixedCost, actualFixedCost }) => ({
      taskKey: key,
      resourceKey: FIXED_COST_RESOURCE.key,
      costAmount: fixedCost,
      actualCost: actualFixedCost,
    }));
}

function addAmounts(first: number | undefined, second: number | undefined): number | undefined {
  return first === undefined && second === undefined ? undefined : (first ?? 0) + (second ?? 0);
}

/** Returns one assignment for each pair of task and resource, and the assignments that were added to an earlier one. */
function mergeAssignments(assignments: DraftAssignment[]): { merged: DraftAssignment[]; repeated: DraftAssignment[] } {
  const assignmentByPair = new Map<string, DraftAssignment>();
  const repeated: DraftAssignment[] = [];
  for (const assignment of assignments) {
    const pairKey = `${assignment.taskKey}\n${assignment.resourceKey}`;
    const earlier = assignmentByPair.get(pairKey);
    if (earlier !== undefined) repeated.push(assignment);
    assignmentByPair.set(
      pairKey,
      earlier === undefined
        ? assignment
        : {
            ...earlier,
            units: (earlier.units ?? 1) + (assignment.units ?? 1),
            quantity: addAmounts(earlier.quantity, assignment.quantity),
            costAmount: addAmounts(earlier.costAmount, assignment.costAmount),
            actualCost: addAmounts(earlier.actualCost, assignment.actualCost),
          },
    );
  }
  return { merged: [...assignmentByPair.values()], repeated };
}

export function* normalizeResources(
  draft: ProjectDraft,
  { tasks, storedDates, indexByKey }: NormalizedTasks,
  context: NormalizationContext,
): Job<NormalizedResources> {
  const { warnings } = context.repairs;
  const resourceByKey = new Map<string, Resource>();
  const resourceJob = mapInBatches(draft.resources, (draftResource) => {
    const resource = normalizeResource(draftResource, context);
    if (resourceByKey.has(draftResource.key)) warnings.add('duplicate-id', resource.name);
    else resourceByKey.set(draftResource.key, resource);
    return resource;
  });
  const resources = yield* scaleProgress(resourceJob, 0, 0.2);
  const fixedCostResource = normalizeResource(FIXED_COST_RESOURCE, context);
  resourceByKey.set(FIXED_COST_RESOURCE.key, fixedCostResource);

  const { merged, repeated } = mergeAssignments(draft.assignments.concat(listFixedCostAssignments(draft)));
  for (const { resourceKey } of repeated) warnings.add('duplicate-assignment', resourceByKey.get(resourceKey)?.name);

  const summaryCosts: NormalizedResources['summaryCosts'] = [];
  const assignmentJob = mapInBatches(merged, (draftAssignment) => {
    const taskIndex = indexByKey.get(draftAssignment.taskKey);
    const resource = resourceByKey.get(draftAssignment.resourceKey);
    if (taskIndex === undefined || resource === undefined) {
      warnings.add('missing-assignment-target', taskIndex === undefined ? resource?.name : tasks[taskIndex].name);
      return null;
    }
    const task = tasks[taskIndex];
    const assignment = normalizeAssignment(draftAssignment, task, resource, context);
    if (task.type !== 'summary') return assignment;
    const { start, finish } = storedDates[taskIndex];
    const durationMinutes = start !== null && finish !== null ? finish.offset - start.offset : 0;
    summaryCosts.push({ name: task.name, cost: calculateAssignmentCost(resource, assignment, durationMinutes) });
    return null;
  });
  const assignments = (yield* scaleProgress(assignmentJob, 0.2, 1)).filter((assignment) => assignment !== null);
  if (assignments.some(({ resourceId }) => resourceId === fixedCostResource.id)) resources.push(fixedCostResource);
  return { resources, assignments, summaryCosts };
}
