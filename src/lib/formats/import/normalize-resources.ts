import { calculateAssignmentCost } from '../../analysis/cost';
import { toMinutes } from '../../calendar/durations';
import { getCalendarTime } from '../../calendar/project-calendars';
import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { createAssignment, createResource } from '../../model/records';
import type { Assignment, Resource, Task } from '../../model/types';
import type { DraftAssignment, DraftResource, ProjectDraft } from '../shared/draft';
import { countSpanMinutes } from './draft-dates';
import { normalizeRules } from './normalize-calendars';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';
import { toShortText, type ValueRepairs } from './value-repairs';

export interface NormalizedResources {
  resources: Resource[];
  assignments: Assignment[];
  /** The tasks, with the cost of each assignment that the file has on a summary added to that summary's price. */
  tasks: Task[];
}

const UNITS_RANGE = { min: 0, max: LIMITS.units };
const WORK_HOURS_RANGE = { min: 0, max: LIMITS.workHours };
const QUANTITY_RANGE = { min: 0, max: LIMITS.quantity };

function normalizeResource(resource: DraftResource, { repairs, calendars, createId }: NormalizationContext): Resource {
  const name = repairs.repairName(resource.name);
  const type = resource.type ?? 'work';
  return createResource({
    id: createId(),
    name,
    type,
    maxUnits: repairs.repairNumber(resource.maxUnits ?? 1, UNITS_RANGE, name),
    stdRate: repairs.repairMoney(resource.stdRate, name),
    rateUnit: resource.rateUnit ?? 'hour',
    costPerUse: repairs.repairMoney(resource.costPerUse, name),
    materialLabel: toShortText(resource.materialLabel),
    calendar: resource.calendar && type === 'work' ? normalizeRules(resource.calendar, calendars.idByKey) : null,
    managesOwnLabor: resource.managesOwnLabor ?? false,
    externalId: toShortText(resource.externalId),
  });
}

function normalizeAssignment(
  { units = 1, workHours, quantity = 0, costAmount, actualCost, externalId }: DraftAssignment,
  task: Task,
  resource: Resource,
  { repairs, calendars, createId }: NormalizationContext,
): Assignment {
  const { name } = task;
  const evenMinutes = units * toMinutes(calendars, task.durationDays);
  // Files round work to a second or a minute.
  const isEven =
    workHours === undefined ||
    (!task.spanKind && task.type !== 'summary' && Math.abs(workHours * 60 - evenMinutes) < 1);
  return createAssignment({
    id: createId(),
    taskId: task.id,
    resourceId: resource.id,
    units: repairs.repairNumber(units, UNITS_RANGE, name),
    workHours: isEven || resource.type !== 'work' ? null : repairs.repairNumber(workHours, WORK_HOURS_RANGE, name),
    quantity: repairs.repairNumber(quantity, QUANTITY_RANGE, name),
    costAmount: repairs.repairMoney(costAmount, name),
    actualCost: actualCost === undefined ? null : repairs.repairMoney(actualCost, name),
    externalId: toShortText(externalId),
  });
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
            workHours: addAmounts(earlier.workHours, assignment.workHours),
            quantity: addAmounts(earlier.quantity, assignment.quantity),
            costAmount: addAmounts(earlier.costAmount, assignment.costAmount),
            actualCost: addAmounts(earlier.actualCost, assignment.actualCost),
          },
    );
  }
  return { merged: [...assignmentByPair.values()], repeated };
}

function addToPrice(summary: Task, cost: number, actualCost: number | null, { repairPrice }: ValueRepairs): Task {
  const { name, fixedCost, actualFixedCost } = summary;
  return {
    ...summary,
    fixedCost: repairPrice(fixedCost + cost, name),
    actualFixedCost: actualCost === null ? actualFixedCost : repairPrice((actualFixedCost ?? 0) + actualCost, name),
  };
}

export function* normalizeResources(
  draft: ProjectDraft,
  { tasks: unpricedTasks, storedDates, indexByKey }: NormalizedTasks,
  context: NormalizationContext,
): Job<NormalizedResources> {
  const { warnings } = context.repairs;
  const resourceByKey = new Map<string, Resource>();
  const resources = yield* mapInBatches(draft.resources, (draftResource) => {
    const resource = normalizeResource(draftResource, context);
    if (resourceByKey.has(draftResource.key)) warnings.add('duplicate-id', resource.name);
    else resourceByKey.set(draftResource.key, resource);
    return resource;
  });

  const { merged, repeated } = mergeAssignments(draft.assignments);
  for (const { resourceKey } of repeated) warnings.add('duplicate-assignment', resourceByKey.get(resourceKey)?.name);

  const tasks = [...unpricedTasks];
  const assignments = (yield* mapInBatches(merged, (draftAssignment) => {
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
    const minutes = start && finish ? countSpanMinutes(getCalendarTime(context.calendars), start, finish) : 0;
    const cost = calculateAssignmentCost(context.calendars, resource, assignment, minutes);
    tasks[taskIndex] = addToPrice(task, cost, assignment.actualCost, context.repairs);
    warnings.add('summary-assignment', task.name);
    return null;
  })).filter((assignment) => assignment !== null);
  return { resources, assignments, tasks };
}
