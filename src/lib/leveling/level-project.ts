import { getOverloads, type Overload } from '../analysis/resource-load';
import { countLeveledTasks } from '../edits/leveling';
import { scaleProgress, type Job } from '../jobs/job';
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
import { searchSolution } from './search';
import { getStartInstants } from './serial-generation';
import type { ActivityGraph, LevelingOptions } from './types';

export const DEFAULT_LEVELING_OPTIONS: LevelingOptions = { mode: 'finish-may-move', resourceId: null };

/** The progress at which each attempt of `levelWithoutWorsening` starts and ends. Most plans need only the first. */
const ATTEMPT_BOUNDS = [0, 0.85, 0.92, 0.97, 1];
/** On a larger plan, `removeRedundantDelays` could test too few of the delays to be worth its time. */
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
  yield 0;
  const graph = yield* scaleProgress(buildActivityGraph(goal, base), 0, 0);
  const hasAlapTasks = base.tasks.some(isUnstartedAlap);
  const needsReview = hasAlapTasks || (base.tasks.length <= MAX_REVIEWED_TASK_COUNT && canOverestimateLoad(graph));
  const share = needsReview ? 0.6 : 1;
  const solution = yield* scaleProgress(searchSolution(graph), 0, 0.9 * share);
  const project = yield* scaleProgress(convertToDelays(graph, getStartInstants(graph, solution)), 0.9 * share, share);
  yield share;
  const searched = createCandidate(goal, project);
  if (!needsReview) return searched;
  const repaired = hasAlapTasks
    ? yield* scaleProgress(repairAlapOverloads(goal, base, searched), share, 0.85)
    : searched;
  return yield* scaleProgress(removeRedundantDelays(goal, base, repaired), 0.85, 1);
}

/** Repeats `levelFrom` with fixed dates for the tasks of each resource that it made worse. */
function* levelWithoutWorsening(goal: LevelingGoal, base: Project, best: Candidate): Job<Candidate> {
  let { fixedResources } = goal;
  for (let index = 1; index < ATTEMPT_BOUNDS.length; index++) {
    const job = levelFrom({ ...goal, fixedResources }, base);
    const candidate = yield* scaleProgress(job, ATTEMPT_BOUNDS[index - 1], ATTEMPT_BOUNDS[index]);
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
  const share = canReplaceDelays ? 0.5 : 1;
  let best = yield* scaleProgress(levelWithoutWorsening(goal, project, unchanged), 0, share);
  if (canReplaceDelays && (best.excessWork > 0 || best.finishInstant > unchanged.finishInstant)) {
    best = yield* scaleProgress(levelWithoutWorsening(goal, resetDelays(project, goal.cutoffInstant), best), share, 1);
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
  const leveledProject = yield* findBestProject(project, today, options);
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
  yield 0;
  const goal = createLevelingGoal(project, today, { mode: 'within-float', resourceId: null });
  yield 0.1;
  const base = resetDelays(project, goal.cutoffInstant);
  yield 0.2;
  const graph = yield* scaleProgress(buildActivityGraph(goal, base), 0.2, 0.3);
  const { tasks } = getSchedule(project);
  const startInstants = graph.activities.map(({ node }) => tasks[node.index].resumeInstant);
  const trimmed = yield* scaleProgress(convertToDelays(graph, startInstants), 0.3, 0.9);
  yield 0.9;

  const { excessWork, worsenedResources } = createCandidate(goal, trimmed);
  const moves = listMoves(project, trimmed);
  const isImproved =
    moves.some(({ before, after }) => after.startDay < before.startDay || after.finishDay < before.finishDay) &&
    moves.every(({ before, after }) => after.startInstant < before.startInstant) &&
    worsenedResources.length === 0 &&
    excessWork <= createCandidate(goal, project).excessWork;
  return isImproved ? trimmed : project;
}
