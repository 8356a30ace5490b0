import { toDays } from '../calendar/durations';
import type { EpochDay } from '../calendar/epoch-day';
import { toStoredDate } from '../calendar/instant';
import type { Job } from '../jobs/job';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import { listDependentSteps } from '../schedule/dependent-steps';
import { getCutoffInstant } from '../schedule/reference-date';
import { createScenario, type Scenario } from '../schedule/scenario';
import { createSeededRandom } from '../seeded-random';
import { findFinishTask, listDrivingTasks, type MilestoneIndex } from './driving-tasks';
import { CERTAINTY_RANGES, getDurationRange, getRangeQuantile, type DurationRange } from './duration-ranges';
import { relaxFixedDates } from './relax-fixed-dates';
import { getFinishDay } from './target-dates';

export const RUN_COUNT = 1000;
/** The chance that a task takes its run's shared draw. Two tasks then correlate by its square, about 0.5. */
const SHARED_PROBABILITY = 0.7;
const SEED = 1;

export interface SimulationOptions {
  milestoneIndex: MilestoneIndex;
  today: IsoDate;
  runCount?: number;
  /** By default, that of the project's `durationCertainty`. */
  defaultRange?: DurationRange;
  sharedProbability?: number;
}

export interface Simulation {
  /** The finish of each run so far, ascending. */
  finishDays: EpochDay[];
  /** By task index, the runs in which the task's duration decided the finish. */
  criticalCounts: number[];
}

interface VaryingTask {
  taskIndex: number;
  minutes: number;
  range: DurationRange;
  /** Whether `range` is the default, whose factor for the shared draw is calculated once for each run. */
  hasDefaultRange: boolean;
}

/** Gives started and pinned work stored remaining work in `scenario`, because only that can vary there. */
function listVaryingTasks(
  project: Project,
  scenario: Scenario,
  defaultRange: DurationRange,
  today: IsoDate,
): VaryingTask[] {
  const { tasks, graph } = getSchedule(project);
  const varyingTasks: VaryingTask[] = [];
  for (const node of tasks) {
    const { task, index: taskIndex } = node;
    if (node.isSummary || node.durationMinutes === 0 || task.actualFinish !== null || !graph.drivingFlags[taskIndex])
      continue;
    const range = getDurationRange(task, defaultRange);
    if (range.low === range.high) continue;
    let minutes = node.remainingMinutes;
    if (task.remainingWork === null && (task.actualStart !== null || task.pinnedDates !== null)) {
      const isStarted = task.actualStart !== null;
      const from = isStarted ? Math.max(node.resumeInstant, getCutoffInstant(project, today)) : node.startInstant;
      minutes = countTaskMinutes(node, from, node.finishInstant);
      if (minutes === 0) continue;
      const remainingWork = { days: toDays(project, minutes, task.isElapsed), from: toStoredDate(from) };
      scenario.updateTask(taskIndex, { remainingWork });
    }
    varyingTasks.push({ taskIndex, minutes, range, hasDefaultRange: range === defaultRange });
  }
  return varyingTasks;
}

/**
 * Reschedules `plan` many times with random durations. The same arguments give the same result. `onRun` can read
 * the result so far after each run, by calling its argument.
 */
export function* simulateFinish(
  plan: Project,
  options: SimulationOptions,
  onRun?: (getSimulation: () => Simulation) => void,
): Job<Simulation> {
  const { milestoneIndex, today, runCount = RUN_COUNT, sharedProbability = SHARED_PROBABILITY } = options;
  const project = relaxFixedDates(plan);
  const defaultRange = options.defaultRange ?? CERTAINTY_RANGES[project.durationCertainty];
  const scenario = createScenario(project);
  const { network, setRemainingMinutes } = scenario;
  yield 0;
  const varyingTasks = listVaryingTasks(project, scenario, defaultRange, today);
  const varyingSteps = listDependentSteps(
    network,
    varyingTasks.map(({ taskIndex }) => taskIndex),
  );
  const plannedExtent = scenario.calculateEarlyDates();
  // The backward pass is needed only when an ALAP task moves the target date.
  const isMovedByAlap = findFinishTask(network, milestoneIndex)?.finishDay !== getFinishDay(project, milestoneIndex);
  const getRandom = createSeededRandom(SEED);
  const finishDays: EpochDay[] = [];
  const criticalCounts = new Array<number>(project.tasks.length).fill(0);
  const getSimulation = (): Simulation => ({
    finishDays: [...finishDays].sort((first, second) => first - second),
    criticalCounts: criticalCounts.slice(),
  });

  function drawDurations(): void {
    const { round } = Math;
    const sharedDraw = getRandom();
    const sharedFactor = getRangeQuantile(defaultRange, sharedDraw);
    for (let index = 0, count = varyingTasks.length; index < count; index++) {
      const { taskIndex, minutes, range, hasDefaultRange } = varyingTasks[index];
      const draw = getRandom();
      let factor = sharedFactor;
      // The part of `draw` above `sharedProbability` is itself uniform.
      if (draw >= sharedProbability)
        factor = getRangeQuantile(range, (draw - sharedProbability) / (1 - sharedProbability));
      else if (!hasDefaultRange) factor = getRangeQuantile(range, sharedDraw);
      setRemainingMinutes(taskIndex, round(minutes * factor));
    }
  }

  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    yield runIndex / runCount;
    drawDurations();
    if (isMovedByAlap) scenario.calculate();
    else scenario.calculateSteps(varyingSteps);
    const finishTask = findFinishTask(network, milestoneIndex);
    finishDays.push((finishTask ?? plannedExtent).finishDay);
    const drivingTasks = finishTask === null ? [] : listDrivingTasks(network, finishTask);
    for (let index = 0, count = drivingTasks.length; index < count; index++)
      criticalCounts[drivingTasks[index].index]++;
    onRun?.(getSimulation);
  }
  return getSimulation();
}
