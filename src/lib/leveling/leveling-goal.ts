import { getCountedSpanLists, listOverloadedResources } from '../analysis/resource-load';
import { toScaledUnits, type LoadSpan } from '../analysis/resource-load-spans';
import { getLoadUnits } from '../analysis/work';
import type { Instant } from '../calendar/instant';
import { getWorkingDays } from '../calendar/working-days';
import { getResourceAssignments } from '../model/assignment-index';
import type { IsoDate, Project, Resource } from '../model/types';
import { findDateRangeViolation, getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { Schedule, ScheduledTask } from '../schedule/types';
import type { LevelingOptions } from './types';

/** The overloads of one resource from the cutoff on. */
interface OverloadTotals {
  excessWork: number;
  dayCount: number;
  /** In scaled units; 0 with no overload. */
  peakLoad: number;
}

/** What every candidate plan is measured against. */
export interface LevelingGoal {
  original: Project;
  today: IsoDate;
  cutoffInstant: Instant;
  resources: Resource[];
  /** Parallel to `resources`. */
  originalTotals: OverloadTotals[];
  /** The resources whose tasks must keep their dates. */
  fixedResources: Resource[];
  /** Infinity when the finish may move. */
  finishLimit: Instant;
}

/** A plan with other delays, measured by scheduling it in full. */
export interface Candidate {
  project: Project;
  /** Infinity for a plan that moves started work, moves work into the past or ends too late. */
  excessWork: number;
  /** Never before the original finish: an earlier finish is no reason to move a task. */
  finishInstant: Instant;
  movedCount: number;
  /** The resources with a higher peak or more overloaded days than in the original. */
  worsenedResources: Resource[];
}

export interface TaskMove {
  before: ScheduledTask;
  after: ScheduledTask;
}

function sumOverloads(resource: Resource, spans: LoadSpan[]): OverloadTotals {
  const totals = { excessWork: 0, dayCount: 0, peakLoad: 0 };
  for (const span of spans) {
    if (!span.isOverloaded) continue;
    const { startDay, finishDay, units, workingTime } = span;
    const minutes = workingTime.getDayEndOffset(finishDay) - workingTime.getDayStartOffset(startDay);
    totals.excessWork += toScaledUnits((units - resource.maxUnits) * minutes);
    totals.dayCount += getWorkingDays(workingTime).countDays(startDay, finishDay);
    totals.peakLoad = Math.max(totals.peakLoad, toScaledUnits(units));
  }
  return totals;
}

/** Returns the totals of `resources`, which must be in the order of `project.resources`. */
function measureOverloads(project: Project, today: IsoDate, resources: Resource[]): OverloadTotals[] {
  const spanLists = getCountedSpanLists(project, today);
  const measuredResources = new Set(resources);
  return project.resources.flatMap((resource, index) =>
    measuredResources.has(resource) ? sumOverloads(resource, spanLists[index]) : [],
  );
}

/** Leveling one resource also protects those that have no overload, so that the fix does not give them one. */
export function createLevelingGoal(original: Project, today: IsoDate, options: LevelingOptions): LevelingGoal {
  const { mode, resourceId } = options;
  const ignoredResources = new Set(
    resourceId === null ? [] : listOverloadedResources(original, today).filter(({ id }) => id !== resourceId),
  );
  const resources = original.resources.filter(
    (resource) => resource.type === 'work' && !ignoredResources.has(resource),
  );
  return {
    original,
    today,
    cutoffInstant: getCutoffInstant(original, today),
    resources,
    originalTotals: measureOverloads(original, today, resources),
    fixedResources: [],
    finishLimit: mode === 'within-float' ? getSchedule(original).finishInstant : Infinity,
  };
}

/** Returns the active tasks and milestones that have another start in `project`, in outline order. */
export function listMoves(original: Project, project: Project): TaskMove[] {
  const { tasks } = getSchedule(project);
  return getSchedule(original)
    .tasks.filter((before) => !before.isSummary && before.isActive)
    .filter((before) => before.startInstant !== tasks[before.index].startInstant)
    .map((before) => ({ before, after: tasks[before.index] }));
}

function isAllowed(goal: LevelingGoal, schedule: Schedule, moves: TaskMove[]): boolean {
  const { original, finishLimit, cutoffInstant } = goal;
  const { tasks: originalNodes, finishDay } = getSchedule(original);
  if (finishLimit !== Infinity && (schedule.finishInstant > finishLimit || schedule.finishDay > finishDay))
    return false;
  const isStartedWorkMoved = schedule.tasks.some(
    ({ task, index, finishDay: day }) =>
      task.actualStart !== null && schedule.graph.drivingFlags[index] && day !== originalNodes[index].finishDay,
  );
  const isMovedIntoPast = moves.some(
    ({ before, after }) => after.startInstant < Math.min(before.startInstant, cutoffInstant),
  );
  return !isStartedWorkMoved && !isMovedIntoPast && findDateRangeViolation(schedule) === null;
}

/**
 * Assignments that each exceed the capacity alone take more overloaded days in sequence than in parallel. When the finish
 * may move, the lower peak takes priority.
 */
function mayGainDays({ original, finishLimit }: LevelingGoal, { id, maxUnits }: Resource): boolean {
  return (
    finishLimit === Infinity &&
    getResourceAssignments(original, id).some((assignment) => getLoadUnits(original, assignment) > maxUnits)
  );
}

export function createCandidate(goal: LevelingGoal, project: Project): Candidate {
  const { original, resources, originalTotals, today } = goal;
  const schedule = getSchedule(project);
  const moves = listMoves(original, project);
  const totals = measureOverloads(project, today, resources);
  return {
    project,
    excessWork: isAllowed(goal, schedule, moves)
      ? totals.reduce((sum, { excessWork }) => sum + excessWork, 0)
      : Infinity,
    finishInstant: Math.max(schedule.finishInstant, getSchedule(original).finishInstant),
    movedCount: moves.length,
    worsenedResources: resources.filter(
      (resource, index) =>
        totals[index].peakLoad > originalTotals[index].peakLoad ||
        (totals[index].dayCount > originalTotals[index].dayCount && !mayGainDays(goal, resource)),
    ),
  };
}

/** Prefers less overload, then the earlier finish, then fewer moved tasks, and on a tie `first`. */
export function selectBetterCandidate(first: Candidate, second: Candidate): Candidate {
  const difference =
    first.excessWork - second.excessWork ||
    first.finishInstant - second.finishInstant ||
    first.movedCount - second.movedCount;
  return difference <= 0 ? first : second;
}
