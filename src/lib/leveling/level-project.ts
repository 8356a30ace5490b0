import { getOverloads, type Overload } from '../analysis/resource-load';
import { clearLeveling, countLeveledTasks } from '../edits/leveling';
import { scaleProgress, type Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { buildActivityGraph } from './activity-graph';
import { settleAlapTasks } from './alap-leveling';
import { convertToDelays } from './leveling-delays';
import { createCandidate, createLevelingGoal, selectBetterCandidate } from './leveling-goal';
import type { Candidate, LevelingGoal } from './leveling-goal';
import { searchSolution } from './search';
import type { LevelingOptions } from './types';

export const DEFAULT_LEVELING_OPTIONS: LevelingOptions = { mode: 'finish-may-move', resourceId: null };

export interface TaskMove {
  before: ScheduledTask;
  after: ScheduledTask;
}

export interface LevelingResult {
  /** Differs from the input only in `levelingDelayDays`, and is the same object when no delay helps. */
  project: Project;
  /** Tasks and milestones with a new start, whether delayed themselves or moved by a link. In outline order. */
  moves: TaskMove[];
  /** Every overload of `project`, also of resources that were not leveled. */
  remainingOverloads: Overload[];
}

/** Levels `base` without moving any task earlier. */
function* levelFrom(goal: LevelingGoal, base: Project): Job<Candidate> {
  const hasAlapTasks = base.tasks.some(isUnstartedAlap);
  const share = hasAlapTasks ? 0.6 : 1;
  yield 0;
  const graph = buildActivityGraph(base, goal.resources, goal.finishLimit);
  const { startOffsets } = yield* scaleProgress(searchSolution(graph), 0, 0.9 * share);
  const project = yield* scaleProgress(convertToDelays(base, graph, startOffsets), 0.9 * share, share);
  yield share;
  const candidate = createCandidate(goal, project);
  return hasAlapTasks ? yield* scaleProgress(settleAlapTasks(goal, base, candidate), share, 1) : candidate;
}

function* findBestProject(project: Project, options: LevelingOptions): Job<Project> {
  const goal = createLevelingGoal(project, options);
  const unchanged = createCandidate(goal, project);
  if (unchanged.excessWork === 0) return project;

  // Earlier delays may be out of date. They are replaced only for a better result, and only when every resource is
  // leveled, because they may exist for another one.
  const canReplaceDelays = options.resourceId === null && countLeveledTasks(project) > 0;
  const share = canReplaceDelays ? 0.5 : 1;
  let best = selectBetterCandidate(unchanged, yield* scaleProgress(levelFrom(goal, project), 0, share));
  if (canReplaceDelays && (best.excessWork > 0 || best.finishOffset > unchanged.finishOffset)) {
    best = selectBetterCandidate(best, yield* scaleProgress(levelFrom(goal, clearLeveling(project)), share, 1));
  }
  return best.project;
}

/** Delays unstarted tasks to remove overloads, within links, constraints and deadlines. The result repeats exactly. */
export function* levelProject(project: Project, options = DEFAULT_LEVELING_OPTIONS): Job<LevelingResult> {
  const leveledProject = yield* findBestProject(project, options);
  const leveledNodes = getSchedule(leveledProject).tasks;
  const moves = getSchedule(project)
    .tasks.map((before) => ({ before, after: leveledNodes[before.index] }))
    .filter(({ before, after }) => !before.isSummary && before.startOffset !== after.startOffset);
  return { project: leveledProject, moves, remainingOverloads: getOverloads(leveledProject) };
}
