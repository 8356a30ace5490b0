import type { WorkingOffset } from '../calendar/working-time';
import { setLevelingDelays } from '../edits/leveling';
import { scaleProgress, type Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { buildActivityGraph } from './activity-graph';
import { convertToDelays } from './leveling-delays';
import { createCandidate, selectBetterCandidate, type Candidate, type LevelingGoal } from './leveling-goal';
import { getLatestFinishes } from './search';
import { generateSolution } from './serial-generation';
import type { ActivityGraph } from './types';

// An ALAP task follows the project finish, so it can leave the start that the search chose and overload a resource
// again. The steps in this file repair that, and measure every attempt with the scheduler itself.

const MAX_ROUND_COUNT = 9;
/** Divided by the task count, the number of repair rounds. */
const ROUND_BUDGET = 6000;
/** Divided by the task count, the number of single delays that are tested for removal. */
const REMOVAL_BUDGET = 20_000;
/** Larger than any working offset. */
const LAST_PRIORITY = 2 ** 30;

/** Puts ALAP tasks and all that follows them last, so that they give way and no other task is placed after them. */
function getAlapLastPriorities(graph: ActivityGraph): number[] {
  const isLast: boolean[] = [];
  for (const { step, predecessors } of graph.activities) {
    isLast.push(isUnstartedAlap(step.node.task) || predecessors.some(({ activityIndex }) => isLast[activityIndex]));
  }
  return getLatestFinishes(graph).map((priority, index) => (isLast[index] ? priority + LAST_PRIORITY : priority));
}

function* runRound(goal: LevelingGoal, project: Project, finishLimit: WorkingOffset): Job<Candidate> {
  yield 0;
  const graph = buildActivityGraph(project, goal.resources, finishLimit);
  const { startOffsets } = yield* scaleProgress(generateSolution(graph, getAlapLastPriorities(graph)), 0, 0.5);
  const leveledProject = yield* scaleProgress(convertToDelays(project, graph, startOffsets), 0.5, 1);
  yield 1;
  return createCandidate(goal, leveledProject);
}

/** Alternates a round that keeps the finish, so that no ALAP task slides, with one that may move it. */
function* levelInRounds(goal: LevelingGoal, start: Candidate): Job<Candidate> {
  const roundCount = Math.min(MAX_ROUND_COUNT, Math.ceil(ROUND_BUDGET / start.project.tasks.length));
  let best = start;
  let latest = start;
  for (let round = 0; round < roundCount && latest.excessWork > 0; round++) {
    const finishLimit = round % 2 === 0 ? Math.min(latest.finishOffset, goal.finishLimit) : goal.finishLimit;
    latest = yield* scaleProgress(
      runRound(goal, latest.project, finishLimit),
      round / roundCount,
      (round + 1) / roundCount,
    );
    best = selectBetterCandidate(best, latest);
  }
  return best;
}

/** Takes back each delay added since `base` that the plan is as good without, those of ALAP tasks first. */
function* removeNeedlessDelays(goal: LevelingGoal, base: Project, start: Candidate): Job<Candidate> {
  const delayedIndexes = base.tasks
    .map((_, index) => index)
    .filter((index) => start.project.tasks[index].levelingDelayDays > base.tasks[index].levelingDelayDays);
  const alapIndexes = delayedIndexes.filter((index) => isUnstartedAlap(base.tasks[index]));
  const otherIndexes = delayedIndexes.filter((index) => !isUnstartedAlap(base.tasks[index]));
  const singleIndexes = [...alapIndexes, ...otherIndexes].slice(0, REMOVAL_BUDGET / base.tasks.length);
  const trials = [alapIndexes, ...singleIndexes.map((index) => [index])];

  let best = start;
  for (const [trialIndex, taskIndexes] of trials.entries()) {
    yield trialIndex / trials.length;
    const delayDays = best.project.tasks.map(({ levelingDelayDays }) => levelingDelayDays);
    for (const index of taskIndexes) delayDays[index] = base.tasks[index].levelingDelayDays;
    best = selectBetterCandidate(createCandidate(goal, setLevelingDelays(best.project, delayDays)), best);
  }
  return best;
}

/** Improves `searched`, the result of the search on `base`, for a plan that has ALAP tasks. */
export function* settleAlapTasks(goal: LevelingGoal, base: Project, searched: Candidate): Job<Candidate> {
  const repaired = yield* scaleProgress(levelInRounds(goal, searched), 0, 1 / 3);
  const restart = yield* scaleProgress(runRound(goal, base, goal.finishLimit), 1 / 3, 1 / 3);
  const restarted = yield* scaleProgress(levelInRounds(goal, restart), 1 / 3, 2 / 3);
  return yield* scaleProgress(removeNeedlessDelays(goal, base, selectBetterCandidate(repaired, restarted)), 2 / 3, 1);
}
