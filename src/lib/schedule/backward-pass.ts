import type { Instant } from '../calendar/instant';
import { applySuccessorLimits, clearLimits, inheritLimits } from './late-limits';
import type { NodeNetwork, TaskNode } from './network';

/**
 * What differs between the passes for total float and free float. Each function gets a node with the limits that its
 * ancestors and successors put on it, and leaves there the limits on the links into it or, for a summary, on its children.
 */
export interface FloatRules {
  /** The finish limit of the top-level tasks. */
  finishInstant: Instant;
  passSummary?(network: NodeNetwork, summary: TaskNode): void;
  passUnstartedWork(network: NodeNetwork, node: TaskNode): void;
  passStartedWork(network: NodeNetwork, node: TaskNode): void;
}

/** Under retained logic, the limits of the successors of completed work reach its unfinished predecessors. */
function passCompletedWork(network: NodeNetwork, node: TaskNode): void {
  clearLimits(node);
  if (node.resumeInstant === -Infinity) return;
  applySuccessorLimits(network, node);
  node.startLimit = node.finishLimit = Math.min(node.startLimit, node.finishLimit);
}

/** Sets the limits on the links into a summary from those of its children. */
function leaveSummary({ graph }: NodeNetwork, summary: TaskNode): void {
  clearLimits(summary);
  if (!graph.hasSummaryLinks || summary.task.pinnedDates !== null) return;
  const { children } = summary;
  for (let index = 0, count = children.length; index < count; index++) {
    const { task, timing, startLimit } = children[index];
    const instant = task.pinnedDates === null ? timing.axis.getStartInstant(startLimit) : Infinity;
    if (instant < summary.startLimit) summary.startLimit = instant;
  }
}

/** Applies `rules` to each task that drives dates, successors first. The tasks must have their early dates. */
export function runBackwardPass(network: NodeNetwork, rules: FloatRules): void {
  const { tasks } = network;
  const { steps, drivingFlags } = network.graph;
  const { finishInstant, passSummary, passUnstartedWork, passStartedWork } = rules;
  for (let index = steps.length - 1; index >= 0; index--) {
    const { kind, taskIndex } = steps[index];
    const node = tasks[taskIndex];
    if (!drivingFlags[taskIndex]) {
      clearLimits(node);
    } else if (kind === 'bound') {
      leaveSummary(network, node);
    } else if (kind === 'task' && node.task.actualFinish !== null) {
      passCompletedWork(network, node);
    } else {
      inheritLimits(node, finishInstant);
      applySuccessorLimits(network, node);
      if (kind === 'roll-up') passSummary?.(network, node);
      else if (node.task.actualStart === null) passUnstartedWork(network, node);
      else passStartedWork(network, node);
    }
  }
}
