import type { Instant } from '../calendar/instant';
import type { Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { buildActivityGraph } from './activity-graph';
import { convertToDelays } from './leveling-delays';
import { createCandidate, selectBetterCandidate, type Candidate, type LevelingGoal } from './leveling-goal';
import { getLatestFinishes } from './search';
import { generateSolution, getStartInstants } from './serial-generation';
import type { ActivityGraph } from './types';

// An ALAP task follows the project finish, so it can leave the start that the search chose and overload a resource
// again. The functions in this file repair that, and measure every attempt with the scheduler itself.

const MAX_ROUND_COUNT = 9;
/** Divided by the task count, the number of repair rounds. */
const ROUND_BUDGET = 6000;
/** Larger than any working offset. */
const LAST_PRIORITY = 2 ** 30;

/** Adds `LAST_PRIORITY` to the priority of ALAP tasks and their successors, so that no other task is scheduled later. */
function getAlapLastPriorities(graph: ActivityGraph): number[] {
  const isLast: boolean[] = [];
  for (const { node, predecessors } of graph.activities) {
    isLast.push(isUnstartedAlap(node.task) || predecessors.some(({ activityIndex }) => isLast[activityIndex]));
  }
  return getLatestFinishes(graph).map((priority, index) => (isLast[index] ? priority + LAST_PRIORITY : priority));
}

function* runRound(goal: LevelingGoal, project: Project, finishLimit: Instant): Job<Candidate> {
  yield;
  const graph = yield* buildActivityGraph(goal, project, finishLimit);
  const solution = yield* generateSolution(graph, getAlapLastPriorities(graph));
  const leveledProject = yield* convertToDelays(graph, getStartInstants(graph, solution));
  yield;
  return createCandidate(goal, leveledProject);
}

/** Alternates a round that keeps the finish, so that no ALAP task moves, with one that may move it. */
function* levelInRounds(goal: LevelingGoal, start: Candidate): Job<Candidate> {
  const roundCount = Math.min(MAX_ROUND_COUNT, Math.ceil(ROUND_BUDGET / start.project.tasks.length));
  let best = start;
  let latest = start;
  for (let round = 0; round < roundCount && latest.excessWork > 0; round++) {
    const finishLimit = round % 2 === 0 ? Math.min(latest.finishInstant, goal.finishLimit) : goal.finishLimit;
    latest = yield* runRound(goal, latest.project, finishLimit);
    best = selectBetterCandidate(best, latest);
  }
  return best;
}

/** Improves `searched`, the result of the search on `base`, for a plan that has ALAP tasks. */
export function* repairAlapOverloads(goal: LevelingGoal, base: Project, searched: Candidate): Job<Candidate> {
  const repaired = yield* levelInRounds(goal, searched);
  const restart = yield* runRound(goal, base, goal.finishLimit);
  return selectBetterCandidate(repaired, yield* levelInRounds(goal, restart));
}
