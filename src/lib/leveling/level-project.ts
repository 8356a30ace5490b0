import { getOverloads, type Overload } from '../analysis/resource-load';
import { countLeveledTasks } from '../edits/leveling';
import { estimateProgress, type Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { buildActivityGraph } from './activity-graph';
import { repairAlapOverloads } from './alap-leveling';
import { hasOverlappingCalendars } from './clock-usage';
import { convertToDelays, resetDelays } from './leveling-delays';
import { createCandidate, createLevelingGoal, listMoves, selectBetterCandidate } from './leveling-goal';
import type { Candidate, LevelingGoal, TaskMove } from './leveling-goal';
import { removeRedundantDelays } from './redundant-delays';
import { estimateSearchStepCount, searchSolution } from './search';
import { getStartInstants } from './serial-generation';
import type { ActivityGraph, LevelingOptions } from './types';

export const DEFAULT_LEVELING_OPTIONS: LevelingOptions = { mode: 'finish-may-move', resourceId: null };

const MAX_ATTEMPT_COUNT = 4;
/** On a larger plan, `removeRedundantDelays` could test too few of the delays to justify its cost. */
const MAX_REVIEWED_TASK_COUNT = 500;

export interface LevelingResult {
  /** Differs from the input only in `levelingDelayDays`, and is the same object when no delay helps. */
  project: Project;
  /** Tasks and milestones with a new start, whether delayed themselves or moved by a link. In outline order. */
  moves: TaskMove[];
  /** Every overload of `project`, also of resources that were not leveled. */
  remainingOverloads: Overload[];
}

/** Returns whether the search can book more load than the resource has: on two of its calendars, or by a spanning task. */
function canOverestimateLoad({ activities }: ActivityGraph): boolean {
  return activities.some((activity) => activity.node.task.spanKind !== null || hasOverlappingCalendars(activity));
}

/** Levels `base` without moving any task earlier. */
function* levelFrom(goal: LevelingGoal, base: Project): Job<Candidate> {
  yield;
  const graph = yield* buildActivityGraph(goal, base);
  const hasAlapTasks = base.tasks.some(isUnstartedAlap);
  const needsReview = hasAlapTasks || (base.tasks.length <= MAX_REVIEWED_TASK_COUNT && canOverestimateLoad(graph));
  const solution = yield* searchSolution(graph);
  const project = yield* convertToDelays(graph, getStartInstants(graph, solution));
  yield;
  const searched = createCandidate(goal, project);
  if (!needsReview) return searched;
  const repaired = hasAlapTasks ? yield* repairAlapOverloads(goal, base, searched) : searched;
  return yield* removeRedundantDelays(goal, base, repaired);
}

/** Repeats `levelFrom` with fixed dates for the tasks of each resource that it made worse. */
function* levelWithoutWorsening(goal: LevelingGoal, base: Project, best: Candidate): Job<Candidate> {
  let { fixedResources } = goal;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const candidate = yield* levelFrom({ ...goal, fixedResources }, base);
    if (candidate.worsenedResources.length === 0) return selectBetterCandidate(best, candidate);
    if (candidate.worsenedResources.every((resource) => fixedResources.includes(resource))) break;
    fixedResources = [...fixedResources, ...candidate.worsenedResources];
  }
  return best;
}

function* findBestProject(project: Project, today: IsoDate, options: LevelingOptions): Job<Project> {
  const goal = createLevelingGoal(project, today, options);
  const unchanged = createCandidate(goal, project);
  if (unchanged.excessWork === 0) return project;

  // Earlier delays may be out of date. They are replaced only for a better result, and only when every resource is
  // leveled, because they may exist for another one.
  const canReplaceDelays = options.resourceId === null && countLeveledTasks(project) > 0;
  let best = yield* levelWithoutWorsening(goal, project, unchanged);
  if (canReplaceDelays && (best.excessWork > 0 || best.finishInstant > unchanged.finishInstant)) {
    best = yield* levelWithoutWorsening(goal, resetDelays(project, goal.cutoffInstant), best);
  }
  return best.project;
}

/**
 * Delays unstarted tasks to remove the overloads from the cutoff on, within links, constraints and deadlines. The
 * result repeats exactly.
 */
export function* levelProject(
  project: Project,
  today: IsoDate,
  options = DEFAULT_LEVELING_OPTIONS,
): Job<LevelingResult> {
  const leveledProject = yield* estimateProgress(
    findBestProject(project, today, options),
    estimateSearchStepCount(project.tasks.length),
  );
  return {
    project: leveledProject,
    moves: listMoves(project, leveledProject),
    remainingOverloads: getOverloads(leveledProject, today),
  };
}

/**
 * Returns `project` without the delays, and parts of delays, that no longer prevent an overload. It keeps the order of
 * the work, and returns the same object when no task could start earlier.
 */
export function* removeObsoleteDelays(project: Project, today: IsoDate): Job<Project> {
  if (countLeveledTasks(project) === 0) return project;
  yield;
  const goal = createLevelingGoal(project, today, { mode: 'within-float', resourceId: null });
  yield;
  const base = resetDelays(project, goal.cutoffInstant);
  yield;
  const graph = yield* buildActivityGraph(goal, base);
  const { tasks } = getSchedule(project);
  const startInstants = graph.activities.map(({ node }) => tasks[node.index].resumeInstant);
  const trimmed = yield* convertToDelays(graph, startInstants);
  yield;

  const { excessWork, worsenedResources } = createCandidate(goal, trimmed);
  const moves = listMoves(project, trimmed);
  const isImproved =
    moves.some(({ before, after }) => after.startDay < before.startDay || after.finishDay < before.finishDay) &&
    moves.every(({ before, after }) => after.startInstant < before.startInstant) &&
    worsenedResources.length === 0 &&
    excessWork <= createCandidate(goal, project).excessWork;
  return isImproved ? trimmed : project;
}
