import { toDays } from '../../calendar/durations';
import { getEarlierDate, getLaterDate, removeTime } from '../../calendar/epoch-day';
import { toFinishInstant, toStartInstant } from '../../calendar/instant';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import { mapInBatches, type Job } from '../../jobs/job';
import type { Project, Task } from '../../model/types';
import { createScenario, type Scenario } from '../../schedule/scenario';
import type { ScheduledTask, Step } from '../../schedule/types';
import { toSupportedDate } from './draft-dates';
import { LAG_RANGE } from './normalize-dependencies';
import type { ValueRepairs } from './value-repairs';

export interface UnresolvedValues {
  /** By dependency ID: the lags that are a percentage of the predecessor's duration. */
  lagPercents: Map<string, number>;
  /** By task index: the leveling delay in clock minutes before the stored start, or 0. */
  elapsedDelays: number[];
  storedDates: TargetDates[];
}

function lacksActualDate({ percentComplete, actualStart, actualFinish }: Task): boolean {
  return (percentComplete > 0 && actualStart === null) || (percentComplete === 100 && actualFinish === null);
}

/** Takes the missing actual dates from the dates that the task has with only its known actual start. */
function fillActualDates(scenario: Scenario, step: Step, node: ScheduledTask): void {
  const { percentComplete, actualFinish } = node.task;
  const { workingTime } = node.timing;
  scenario.updateTask(node.index, { percentComplete: 0, actualFinish: null });
  scenario.calculateStep(step);
  let actualStart = node.task.actualStart ?? toSupportedDate(node.startDay);
  if (actualFinish !== null && node.task.actualStart === null) {
    const startOffset = workingTime.toOffset(toFinishInstant(actualFinish)) - node.durationMinutes;
    actualStart = getEarlierDate(removeTime(actualFinish), toSupportedDate(workingTime.getStartDay(startOffset)));
  }
  const calculatedFinish = getLaterDate(removeTime(actualStart), toSupportedDate(node.finishDay));
  scenario.updateTask(node.index, {
    percentComplete,
    actualStart,
    actualFinish: actualFinish ?? (percentComplete === 100 ? calculatedFinish : null),
  });
}

function resolvePercentLags(
  scenario: Scenario,
  node: ScheduledTask,
  values: UnresolvedValues,
  repairs: ValueRepairs,
): void {
  const { network } = scenario;
  for (const link of node.incomingLinks) {
    const percent = values.lagPercents.get(link.dependency.id);
    if (percent === undefined) continue;
    const { durationMinutes, task } = network.tasks[link.predecessorIndex];
    const lagDays = toDays(network, Math.round((durationMinutes * percent) / 100), task.isElapsed);
    scenario.updateLink(link, {
      lagDays: repairs.repairNumber(lagDays, LAG_RANGE, node.task.name),
      isElapsed: task.isElapsed,
    });
  }
}

function resolveLevelingDelay(scenario: Scenario, node: ScheduledTask, values: UnresolvedValues): void {
  const elapsedMinutes = Math.round(values.elapsedDelays[node.index]);
  const { start } = values.storedDates[node.index];
  if (!(elapsedMinutes > 0) || start === null) return;
  const startInstant = toStartInstant(start);
  const minutes = node.timing.workingTime.countMinutes(Math.max(0, startInstant - elapsedMinutes), startInstant);
  scenario.updateTask(node.index, { levelingDelayDays: toDays(scenario.network, minutes) });
}

/**
 * Removes stored remaining work that the percent implies, so that the task follows later edits, or that would move the
 * finish of a pinned task.
 */
function dropRedundantRemainingWork(scenario: Scenario, step: Step, node: ScheduledTask): void {
  scenario.calculateStep(step);
  const { task, remainingMinutes, finishInstant } = node;
  scenario.updateTask(node.index, { remainingWork: null });
  scenario.calculateStep(step);
  const isImplied = node.finishInstant === finishInstant && Math.abs(node.remainingMinutes - remainingMinutes) <= 1;
  const movesPinnedFinish = task.pinnedDates !== null && node.finishInstant !== finishInstant;
  if (!isImplied && !movesPinnedFinish) scenario.updateTask(node.index, { remainingWork: task.remainingWork });
}

function hasStartedRemainingWork({ actualStart, remainingWork }: Task): boolean {
  return actualStart !== null && remainingWork !== null;
}

/** Sets the values that need a task's calendars or its calculated dates. */
export function* resolveCalculatedValues(
  project: Project,
  values: UnresolvedValues,
  repairs: ValueRepairs,
): Job<Project> {
  const hasUnresolvedValues =
    values.lagPercents.size > 0 ||
    values.elapsedDelays.some((minutes) => minutes > 0) ||
    project.tasks.some((task) => lacksActualDate(task) || hasStartedRemainingWork(task));
  if (!hasUnresolvedValues) return project;
  const scenario = createScenario(project);
  yield;
  yield* mapInBatches(scenario.network.graph.steps, (step) => {
    const node = scenario.network.tasks[step.taskIndex];
    if (step.kind !== 'roll-up') resolvePercentLags(scenario, node, values, repairs);
    if (step.kind === 'task') resolveLevelingDelay(scenario, node, values);
    if (lacksActualDate(node.task)) fillActualDates(scenario, step, node);
    if (hasStartedRemainingWork(node.task)) dropRedundantRemainingWork(scenario, step, node);
    scenario.calculateStep(step);
  });
  return scenario.toProject();
}
