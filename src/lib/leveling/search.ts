import type { Job } from '../jobs/job';
import { createSeededRandom } from '../seeded-random';
import { justifySolution } from './forward-backward';
import { BATCH_SIZE, generateSolution } from './serial-generation';
import type { ActivityGraph, Solution } from './types';

const SEED = 1;
const MAX_SAMPLE_COUNT = 100;
const SAMPLE_BUDGET = 500;
/** A sample on several calendars runs the scheduler's steps, which takes about five times as long. */
const CLOCK_SAMPLE_BUDGET = 250;
/** The width of the random term in a sampled priority, in mean durations. */
const NOISE_WIDTH = 5;

/** Depends only on the plan, never on a clock, so that results repeat on every device. */
function getSampleCount(activityCount: number, budget: number): number {
  return Math.min(MAX_SAMPLE_COUNT, Math.ceil(budget / Math.sqrt(activityCount)));
}

/** Returns about how many times `searchSolution` yields. Each sample schedules every activity three times. */
export function estimateSearchStepCount(activityCount: number): number {
  return getSampleCount(activityCount, SAMPLE_BUDGET) * 3 * Math.ceil(activityCount / BATCH_SIZE);
}

function compareOutcomes(first: Solution, second: Solution): number {
  return first.excessWork - second.excessWork || first.finishOffset - second.finishOffset;
}

function selectBetter(first: Solution, second: Solution): Solution {
  return (compareOutcomes(first, second) || first.movedCount - second.movedCount) <= 0 ? first : second;
}

/** Returns the latest finish of each activity that keeps the limits of all later ones and the present project finish. */
export function getLatestFinishes({ activities, finishOffset }: ActivityGraph): number[] {
  const latestStarts = new Array<number>(activities.length).fill(Infinity);
  for (let index = activities.length - 1; index >= 0; index--) {
    const { durationMinutes, releaseOffset, latestStartOffset, successors } = activities[index];
    let limit = Math.min(latestStartOffset, finishOffset - durationMinutes);
    for (const { activityIndex, gapMinutes } of successors) {
      limit = Math.min(limit, latestStarts[activityIndex] - gapMinutes);
    }
    latestStarts[index] = Math.max(limit, releaseOffset);
  }
  return latestStarts.map((startOffset, index) => startOffset + activities[index].durationMinutes);
}

/** Latest finish gives short plans, the latest allowed start keeps constraints, and the current order moves least. */
function getRulePriorities(graph: ActivityGraph): number[][] {
  return [
    getLatestFinishes(graph),
    graph.activities.map(({ latestStartOffset }) => latestStartOffset),
    graph.activities.map(({ releaseOffset }) => releaseOffset),
  ];
}

function getMeanDuration({ activities }: ActivityGraph): number {
  const loadedActivities = activities.filter(({ demands }) => demands.length > 0);
  const totalMinutes = loadedActivities.reduce((total, { durationMinutes }) => total + durationMinutes, 0);
  return totalMinutes / Math.max(1, loadedActivities.length);
}

/** Returns the order of `solution`, with the activities that found no free start moved forward. */
function getSolutionPriorities({ activities }: ActivityGraph, { startOffsets, conflictIndexes }: Solution): number[] {
  const priorities = startOffsets.map((offset, index) => offset + activities[index].durationMinutes / 2);
  for (const index of conflictIndexes) {
    priorities[index] = activities[index].releaseOffset - activities[index].durationMinutes;
  }
  return priorities;
}

function* runSample(graph: ActivityGraph, priorities: number[]): Job<Solution> {
  const solution = yield* generateSolution(graph, priorities);
  return selectBetter(solution, yield* justifySolution(graph, solution));
}

/**
 * Returns the best solution found: least overload, then earliest finish, then fewest moved tasks. After the priority
 * rules, the first samples perturb the latest finishes, and the others the order of the latest best solution.
 */
export function* searchSolution(graph: ActivityGraph): Job<Solution> {
  const getRandom = createSeededRandom(SEED);
  const noiseMinutes = NOISE_WIDTH * getMeanDuration(graph);
  const addNoise = (priority: number): number => priority + getRandom() * noiseMinutes;
  const rulePriorities = getRulePriorities(graph);
  const budget = graph.isSingleCalendar ? SAMPLE_BUDGET : CLOCK_SAMPLE_BUDGET;
  const sampleCount = getSampleCount(graph.scenario.network.graph.steps.length, budget);

  let best = yield* runSample(graph, rulePriorities[0]);
  let current = best;
  for (let index = 1; index < sampleCount; index++) {
    const priorities =
      rulePriorities[index] ??
      (index < sampleCount / 3 ? rulePriorities[0] : getSolutionPriorities(graph, current)).map(addNoise);
    const solution = yield* runSample(graph, priorities);
    // Following an equally good solution lets the search cross a plateau.
    if (compareOutcomes(solution, current) <= 0) current = solution;
    best = selectBetter(best, solution);
  }
  return best;
}
