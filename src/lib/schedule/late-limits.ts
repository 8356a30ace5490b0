import { toFinishInstant, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { isFinishConstraint, isFixedConstraint, isLowerBoundConstraint, listDatedConstraints } from '../model/records';
import { getConstraintInstant, getDeadlineInstant } from './constraint-bounds';
import { getLinkOffset, subtractLag } from './link-bounds';
import type { NodeNetwork, TaskNode } from './network';
import type { Link } from './types';

/** Sets the limits of `node` to those of its parent, or of the project. */
function inheritLimits(network: NodeNetwork, node: TaskNode, projectFinishInstant: Instant): void {
  const { parent } = node;
  const { toOffset, toMemoizedOffset } = node.timing.axis;
  node.lateStartLimit = node.freeStartLimit = Infinity;
  if (parent === null) {
    node.lateFinishLimit = node.freeFinishLimit = toMemoizedOffset(projectFinishInstant);
    if (network.finishByInstant < projectFinishInstant) node.lateFinishLimit = toOffset(network.finishByInstant);
    return;
  }
  const { lateFinishLimit, freeFinishLimit, driver } = parent;
  node.lateFinishLimit = toMemoizedOffset(lateFinishLimit);
  node.freeFinishLimit = freeFinishLimit === lateFinishLimit ? node.lateFinishLimit : toOffset(freeFinishLimit);
  // An SS or SF link out of a summary bounds only its earliest descendant.
  if (driver.kind === 'child' && driver.child === node && node.task.actualStart === null) {
    node.lateStartLimit = toOffset(parent.lateStartLimit);
    node.freeStartLimit = toOffset(parent.freeStartLimit);
  }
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
    let lateLimit = link.isToFinish ? successor.lateFinishLimit : successor.lateStartLimit;
    let freeLimit = link.isToFinish ? successor.freeFinishLimit : successor.freeStartLimit;
    if (successor.timing === timing && timing.isLagOnAxis && !link.isElapsed && successor.task.pinnedDates === null) {
      lateLimit -= link.lagMinutes;
      freeLimit -= link.lagMinutes;
    } else {
      const isSameLimit = freeLimit === lateLimit;
      lateLimit = timing.axis.toOffset(getLatestSourceInstant(network, link, successor, lateLimit));
      freeLimit = isSameLimit
        ? lateLimit
        : timing.axis.toOffset(getLatestSourceInstant(network, link, successor, freeLimit));
    }
    if (link.isFromFinish) {
      if (lateLimit < node.lateFinishLimit) node.lateFinishLimit = lateLimit;
      if (freeLimit < node.freeFinishLimit) node.freeFinishLimit = freeLimit;
    } else {
      if (lateLimit < node.lateStartLimit) node.lateStartLimit = lateLimit;
      if (freeLimit < node.freeStartLimit) node.freeStartLimit = freeLimit;
    }
  }
}

function applyConstraintLimits(node: TaskNode): void {
  const { driver, timing } = node;
  const isInstantaneous = node.isSummary || node.durationMinutes === 0;
  for (const constraint of listDatedConstraints(node.task)) {
    const { type, date } = constraint;
    if (isLowerBoundConstraint(type)) continue;
    // A milestone meets a date anywhere in that day, unless the constraint is what holds it where it is.
    const isHeld = !node.isSummary && driver.kind === 'constraint' && driver.constraint.type === type;
    let limit: WorkingOffset;
    if (isInstantaneous && isHeld) limit = node.startOffset;
    else if (isInstantaneous && !isFixedConstraint(type)) limit = toFinishInstant(date);
    else limit = timing.axis.toOffset(getConstraintInstant(node, constraint));

    if (isFinishConstraint(type)) node.lateFinishLimit = Math.min(node.lateFinishLimit, limit);
    else node.lateStartLimit = Math.min(node.lateStartLimit, limit);
  }
}

/** Sets the limits that the project finish, ancestors, successors, deadline and constraints put on `node`. */
export function collectLimits(network: NodeNetwork, node: TaskNode, projectFinishInstant: Instant): void {
  const { task } = node;
  inheritLimits(network, node, projectFinishInstant);
  applySuccessorLimits(network, node);
  if (task.deadline !== null) {
    node.lateFinishLimit = Math.min(node.lateFinishLimit, node.timing.axis.toOffset(getDeadlineInstant(task)));
  }
  const isConstrained = task.constraintDate !== null || task.secondConstraint !== null;
  if (isConstrained && task.pinnedDates === null) applyConstraintLimits(node);
}
