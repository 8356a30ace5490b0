import { toDays } from '../calendar/durations';
import type { Instant } from '../calendar/instant';
import type { Scenario } from '../schedule/scenario';
import { getWorkStartInstant } from '../schedule/timing';
import type { ScheduledTask, Step } from '../schedule/types';
import type { Activity } from './types';

/** `step` must be calculated already. */
function changeDelay(scenario: Scenario, step: Step, levelingDelayDays: number): ScheduledTask {
  const node = scenario.network.tasks[step.taskIndex];
  if (node.task.levelingDelayDays === levelingDelayDays) return node;
  scenario.updateTask(step.taskIndex, { levelingDelayDays });
  scenario.calculateStep(step);
  return node;
}

/** Returns the start that links and constraints give `node`, from which its delay counts. */
function getUndelayedStart({ timing, boundOffset, startInstant }: ScheduledTask): Instant {
  return Math.min(startInstant, getWorkStartInstant(timing, boundOffset));
}

/** Calculates the step of `activity` after those of its predecessors, and returns the earliest start that it may take. */
export function calculateEarliestStart(scenario: Scenario, { step, releaseInstant }: Activity): Instant {
  scenario.calculateStep(step);
  return Math.max(releaseInstant, getUndelayedStart(scenario.network.tasks[step.taskIndex]));
}

/** Gives the task of the calculated `step` the delay that starts it at `startInstant`, and returns its new start. */
export function delayToInstant(scenario: Scenario, step: Step, startInstant: Instant): Instant {
  const node = scenario.network.tasks[step.taskIndex];
  if (node.startInstant === startInstant) return startInstant;
  const { axis, workingTime } = node.timing;
  const minutes = workingTime.countMinutes(axis.getStartInstant(node.boundOffset), startInstant);
  // Work that would start outside the working time of its delay needs a delay above zero to reach that time.
  const minMinutes = node.durationMinutes === 0 ? 0 : 1;
  const delayMinutes = startInstant > getUndelayedStart(node) ? Math.max(minMinutes, minutes) : 0;
  return changeDelay(scenario, step, toDays(scenario.network, delayMinutes)).startInstant;
}

/** `delayToInstant` for a calculated activity. One that returns to its release keeps its original delay if it can. */
export function moveActivity(scenario: Scenario, activity: Activity, startInstant: Instant): Instant {
  const { step, node, releaseInstant } = activity;
  if (startInstant === releaseInstant) changeDelay(scenario, step, node.task.levelingDelayDays);
  return delayToInstant(scenario, step, startInstant);
}
