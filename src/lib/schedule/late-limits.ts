import type { Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { getLinkOffset, subtractLag } from './link-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { addWorkingMinutes, getFinishLimit, getStartOffset } from './timing';
import type { Link } from './types';

const NO_LIMIT = Infinity;

export function clearLimits(node: TaskNode): void {
  node.startLimit = node.finishLimit = NO_LIMIT;
}

/** Sets the limits of `node` to those of its parent or, for a top-level task, to `finishInstant`. */
export function inheritLimits(node: TaskNode, finishInstant: Instant): void {
  const { parent } = node;
  const { axis } = node.timing;
  node.startLimit = NO_LIMIT;
  node.finishLimit = axis.toMemoizedOffset(parent === null ? finishInstant : parent.finishLimit);
  if (parent === null || parent.startLimit === NO_LIMIT) return;
  // An SS or SF link out of a summary bounds only its earliest descendant.
  const isEarliest = parent.driver.kind === 'child' && parent.driver.child === node;
  if (isEarliest && node.task.actualStart === null) node.startLimit = axis.toOffset(parent.startLimit);
}

/** Returns the latest instant that `link` can leave from and keep the `limit` of its `successor`. */
function getLatestSourceInstant(network: NodeNetwork, link: Link, successor: TaskNode, limit: WorkingOffset): Instant {
  // A link that a pinned task breaks is a warning, not negative float.
  const offset = successor.task.pinnedDates === null ? limit : Math.max(limit, getLinkOffset(network, link, successor));
  const instant = successor.timing.axis.getStartInstant(offset);
  return link.lagMinutes === 0 ? instant : subtractLag(network, link, instant);
}

export function applySuccessorLimits(network: NodeNetwork, node: TaskNode): void {
  const { tasks } = network;
  const { timing } = node;
  const links = network.graph.drivenLinks[node.index];
  for (let index = 0, count = links.length; index < count; index++) {
    const link = links[index];
    const successor = tasks[link.successorIndex];
    const successorLimit = link.isToFinish ? successor.finishLimit : successor.startLimit;
    const limit =
      successor.timing === timing && timing.isLagOnAxis && !link.isElapsed && successor.task.pinnedDates === null
        ? successorLimit - link.lagMinutes
        : timing.axis.toOffset(getLatestSourceInstant(network, link, successor, successorLimit));
    if (link.isFromFinish) {
      if (limit < node.finishLimit) node.finishLimit = limit;
    } else if (limit < node.startLimit) {
      node.startLimit = limit;
    }
  }
}

/** Returns whether the unstarted `node` takes the same number of offsets wherever it starts. */
function hasFixedLength({ timing, task }: TaskNode): boolean {
  return timing.assignmentTimes === null || task.pinnedDates !== null;
}

/** Returns the latest start that keeps the unstarted `node` within its limits. */
export function getLatestStart(node: TaskNode): WorkingOffset {
  const { startLimit, finishLimit } = node;
  const start = hasFixedLength(node)
    ? finishLimit - (node.finishOffset - node.startOffset)
    : getStartOffset(node.timing, finishLimit, node.remainingMinutes);
  return startLimit < start ? startLimit : start;
}

/** Sets the limits on the links into the unstarted `node`, so that it starts by `latestStart`. */
export function limitStart(node: TaskNode, latestStart: WorkingOffset): void {
  const { timing, levelingDelayMinutes } = node;
  // A leveling delay is added after the links, so it is not float for the predecessors.
  const start = levelingDelayMinutes > 0 ? addWorkingMinutes(timing, latestStart, -levelingDelayMinutes) : latestStart;
  node.startLimit = start;
  node.finishLimit = hasFixedLength(node)
    ? start + (node.finishOffset - node.startOffset)
    : getFinishLimit(timing, start, node.remainingMinutes);
}

/** Sets the limits on the links into started work. Those into its start apply only under retained logic. */
export function limitRemainingWork(
  { options }: NodeNetwork,
  node: TaskNode,
  latestResume: WorkingOffset,
  latestFinish: WorkingOffset,
): void {
  clearLimits(node);
  if (node.durationMinutes === 0) return;
  node.finishLimit = latestFinish;
  if (options.retainsLogic && node.task.pinnedDates === null) node.startLimit = latestResume;
}
