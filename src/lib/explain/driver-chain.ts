import { getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Driver, Schedule, ScheduledTask } from '../schedule/types';

/** One date of one task, and what sets it. */
export interface DriverStep {
  node: ScheduledTask;
  isFinish: boolean;
  driver: Driver;
}

export function createDriverStep(node: ScheduledTask, isFinish: boolean): DriverStep {
  return { node, isFinish, driver: isFinish ? node.finishDriver : node.driver };
}

/** Returns the finish step of `node` when its `finishDriver` differs from its `driver`, and otherwise its start step. */
export function getFirstDriverStep(node: ScheduledTask): DriverStep {
  return createDriverStep(node, node.finishDriver !== node.driver);
}

function findNextStep({ tasks }: Schedule, { node, isFinish, driver }: DriverStep): DriverStep | null {
  if (driver.kind === 'link') return createDriverStep(tasks[driver.predecessorIndex], driver.isFromFinish);
  if (driver.kind === 'child') return createDriverStep(driver.child, isFinish);
  if (driver.kind !== 'leveling') return null;
  // A leveling delay counts from the date that the task would otherwise have.
  return { node, isFinish: false, driver: node.boundDriver };
}

/** Returns the steps from a task back to the root cause of its dates. */
export function getDriverChain(project: Project, taskId: string): DriverStep[] {
  const schedule = getSchedule(project);
  const steps: DriverStep[] = [];
  let step: DriverStep | null = getFirstDriverStep(schedule.tasks[getTaskIndex(project, taskId)]);
  for (; step !== null; step = findNextStep(schedule, step)) steps.push(step);
  return steps;
}

/** Returns the IDs of the tasks in the driver chain of `taskId`, itself included. */
export function getDriverChainTaskIds(project: Project, taskId: string): Set<string> {
  return new Set(getDriverChain(project, taskId).map(({ node }) => node.task.id));
}
