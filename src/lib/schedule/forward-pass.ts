import { getStartDay } from '../calendar/instant';
import type { NodeNetwork, TaskNode } from './network';
import { rollUpDates, selectChildren, setSummaryBound } from './roll-up';
import { scheduleMilestone } from './schedule-milestone';
import { scheduleTask } from './schedule-task';
import type { Extent, Step } from './types';

function listDrivingChildren({ graph }: NodeNetwork, summary: TaskNode): readonly TaskNode[] {
  return graph.isEveryTaskDriving ? summary.children : selectChildren(summary, graph.drivingFlags);
}

/** Calculates the early dates of one step from those of the steps before it. */
export function runForwardStep(network: NodeNetwork, { kind, taskIndex }: Step): void {
  const node = network.tasks[taskIndex];
  if (kind === 'bound') setSummaryBound(network, node);
  else if (kind === 'roll-up') rollUpDates(node, listDrivingChildren(network, node));
  else if (node.durationMinutes === 0) scheduleMilestone(network, node);
  else scheduleTask(network, node);
}

function getExtent({ tasks, graph: { drivingFlags }, projectStartInstant }: NodeNetwork): Extent {
  let startInstant = Infinity;
  let finishInstant = -Infinity;
  let startDay = Infinity;
  let finishDay = -Infinity;
  for (let index = 0, count = tasks.length; index < count; index++) {
    if (!drivingFlags[index]) continue;
    const node = tasks[index];
    if (node.startInstant < startInstant) startInstant = node.startInstant;
    if (node.finishInstant > finishInstant) finishInstant = node.finishInstant;
    if (node.startDay < startDay) startDay = node.startDay;
    if (node.finishDay > finishDay) finishDay = node.finishDay;
  }
  if (startInstant !== Infinity) return { startInstant, finishInstant, startDay, finishDay };
  const day = getStartDay(projectStartInstant);
  return { startInstant: projectStartInstant, finishInstant: projectStartInstant, startDay: day, finishDay: day };
}

/** The steps before `firstStepIndex` must have their early dates already. */
export function runForwardPass(network: NodeNetwork, firstStepIndex = 0): Extent {
  const { steps } = network.graph;
  for (let index = firstStepIndex, count = steps.length; index < count; index++) runForwardStep(network, steps[index]);
  return getExtent(network);
}
