import { getFirstCountedDay, getResourceLoads } from '../analysis/resource-load';
import { toScaledUnits } from '../analysis/resource-load-spans';
import type { WorkingOffset } from '../calendar/working-time';
import type { Project, Resource } from '../model/types';
import { findDateRangeViolation, getSchedule } from '../schedule/calculate-schedule';
import type { Schedule } from '../schedule/types';
import type { LevelingOptions } from './types';

/** What every candidate plan is measured against. */
export interface LevelingGoal {
  original: Project;
  resources: Resource[];
  /** Infinity when the finish may move. */
  finishLimit: WorkingOffset;
}

/** A plan with other delays, measured by scheduling it in full. */
export interface Candidate {
  project: Project;
  /** Infinity for a plan that moves started work or ends too late. */
  excessWork: number;
  /** Never before the original finish: an earlier finish is no reason to move a task. */
  finishOffset: WorkingOffset;
  movedCount: number;
}

/** Leveling one resource also protects those that have no overload, so that the fix does not give them one. */
export function createLevelingGoal(original: Project, { mode, resourceId }: LevelingOptions): LevelingGoal {
  const resources = getResourceLoads(original)
    .filter(({ resource, overloads }) => resourceId === null || resource.id === resourceId || overloads.length === 0)
    .map(({ resource }) => resource);
  return { original, resources, finishLimit: mode === 'within-float' ? getSchedule(original).finishOffset : Infinity };
}

function measureExcessWork(project: Project, resources: Resource[]): number {
  const { getDayStartOffset, getDayEndOffset } = getSchedule(project).workingTime;
  const firstDay = getFirstCountedDay(project);
  const leveledResources = new Set(resources);
  let excessWork = 0;
  for (const { resource, spans } of getResourceLoads(project)) {
    if (!leveledResources.has(resource)) continue;
    for (const { startDay, finishDay, units, isOverloaded } of spans) {
      if (!isOverloaded || finishDay < firstDay) continue;
      const minutes = getDayEndOffset(finishDay) - getDayStartOffset(Math.max(startDay, firstDay));
      excessWork += toScaledUnits((units - resource.maxUnits) * minutes);
    }
  }
  return excessWork;
}

function isAllowed({ original, finishLimit }: LevelingGoal, schedule: Schedule): boolean {
  const { tasks: originalNodes, finishDay } = getSchedule(original);
  if (schedule.finishOffset > finishLimit || (finishLimit !== Infinity && schedule.finishDay > finishDay)) return false;
  const isStartedWorkMoved = schedule.tasks.some(
    (node, index) => node.task.actualStart !== null && node.finishDay !== originalNodes[index].finishDay,
  );
  return !isStartedWorkMoved && findDateRangeViolation(schedule) === null;
}

export function createCandidate(goal: LevelingGoal, project: Project): Candidate {
  const schedule = getSchedule(project);
  const originalSchedule = getSchedule(goal.original);
  const movedNodes = schedule.tasks.filter(
    ({ isSummary, startOffset }, index) => !isSummary && startOffset !== originalSchedule.tasks[index].startOffset,
  );
  return {
    project,
    excessWork: isAllowed(goal, schedule) ? measureExcessWork(project, goal.resources) : Infinity,
    finishOffset: Math.max(schedule.finishOffset, originalSchedule.finishOffset),
    movedCount: movedNodes.length,
  };
}

/** Prefers less overload, then the earlier finish, then fewer moved tasks, and on a tie `first`. */
export function selectBetterCandidate(first: Candidate, second: Candidate): Candidate {
  const difference =
    first.excessWork - second.excessWork ||
    first.finishOffset - second.finishOffset ||
    first.movedCount - second.movedCount;
  return difference <= 0 ? first : second;
}
