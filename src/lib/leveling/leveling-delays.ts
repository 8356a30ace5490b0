import type { Instant } from '../calendar/instant';
import { setLevelingDelays } from '../edits/leveling';
import { mapInBatches, type Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { createScenario, type Scenario } from '../schedule/scenario';
import {
  bookAtInstant,
  createClockUsage,
  findFreeInstant,
  hasOverlappingCalendars,
  measureExcessAtInstant,
  type ClockUsage,
} from './clock-usage';
import { isDelayable } from './latest-starts';
import { calculateEarliestStart, delayToInstant, moveActivity } from './scenario-steps';
import type { Activity, ActivityGraph } from './types';

const MAX_PASS_COUNT = 5;

function copyDelays(project: Project, { network }: Scenario): Project {
  return setLevelingDelays(
    project,
    network.tasks.map(({ task }) => task.levelingDelayDays),
  );
}

/** Returns the first start of the unbooked `activity` that adds no more overload than `target` does. */
function findNeededStart(usage: ClockUsage, activity: Activity, target: Instant, earliestInstant: Instant): Instant {
  if (target <= earliestInstant) return earliestInstant;
  const freeInstant = findFreeInstant(usage, activity, earliestInstant);
  if (freeInstant <= target) return freeInstant;
  const isDelayUseful =
    hasOverlappingCalendars(activity) ||
    measureExcessAtInstant(usage, activity, target) < measureExcessAtInstant(usage, activity, earliestInstant);
  return isDelayUseful ? target : earliestInstant;
}

/** Runs the scheduler's step for `activity`, booked at `target`, with the delay that it needs. Returns its start. */
function applyDelay({ scenario }: ActivityGraph, usage: ClockUsage, activity: Activity, target: Instant): Instant {
  const { step, node } = activity;
  if (!isDelayable(scenario.network, node)) return target;
  const earliestInstant = calculateEarliestStart(scenario, activity);
  if (step.kind !== 'task') return target;
  // Such a milestone follows the finish by itself, and a delay would show it on the next day.
  if (isUnstartedAlap(node.task) && node.durationMinutes === 0 && node.outgoingLinks.length === 0) return target;
  if (target === earliestInstant && moveActivity(scenario, activity, target) === target) return target;

  bookAtInstant(usage, activity, target, -1);
  const startInstant = moveActivity(scenario, activity, findNeededStart(usage, activity, target, earliestInstant));
  bookAtInstant(usage, activity, startInstant);
  return startInstant;
}

/**
 * Returns the project of `graph` with the leveling delays that make the scheduler's forward pass give `startInstants`,
 * less any part of a delay that removes no overload.
 */
export function* convertToDelays(graph: ActivityGraph, startInstants: Instant[]): Job<Project> {
  const usage = createClockUsage(graph);
  yield* mapInBatches(graph.activities, (activity, index) => bookAtInstant(usage, activity, startInstants[index]));

  // Moving one task earlier can free the capacity that another needs to move earlier.
  let targets = startInstants;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const previousTargets = targets;
    targets = yield* mapInBatches(graph.activities, (activity, index) =>
      applyDelay(graph, usage, activity, previousTargets[index]),
    );
    const isStable = graph.activities.every(
      ({ demands }, index) => demands.length === 0 || targets[index] === previousTargets[index],
    );
    if (isStable) break;
  }
  return copyDelays(graph.project, graph.scenario);
}

/** Returns `project` with only the delays that keep unstarted work from moving to before `cutoffInstant`. */
export function resetDelays(project: Project, cutoffInstant: Instant): Project {
  const schedule = getSchedule(project);
  const scenario = createScenario(project);
  for (const step of schedule.graph.steps) {
    const node = schedule.tasks[step.taskIndex];
    const canReset = step.kind === 'task' && isDelayable(schedule, node);
    if (canReset && node.task.levelingDelayDays > 0) scenario.updateTask(node.index, { levelingDelayDays: 0 });
    scenario.calculateStep(step);
    if (!canReset || isUnstartedAlap(node.task)) continue;
    const minInstant = Math.min(node.startInstant, cutoffInstant);
    if (scenario.network.tasks[node.index].startInstant < minInstant) delayToInstant(scenario, step, minInstant);
  }
  return copyDelays(project, scenario);
}
