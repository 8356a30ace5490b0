import { isFinishConstraint } from '../model/records';
import type { DatedConstraint } from '../model/types';
import type { Driver, Link, Network, ScheduledTask } from '../schedule/types';

/** The date that a forecast targets: a milestone's, or with null the project finish. */
export type MilestoneIndex = number | null;

/** Returns the task whose finish is the date of `milestoneIndex`; null when no task drives any date. */
export function findFinishTask({ tasks, graph }: Network, milestoneIndex: MilestoneIndex): ScheduledTask | null {
  if (milestoneIndex !== null) return tasks[milestoneIndex];
  const { drivingFlags } = graph;
  let latest: ScheduledTask | null = null;
  let latestDay = -Infinity;
  for (let index = 0, count = tasks.length; index < count; index++) {
    const node = tasks[index];
    if (node.finishDay < latestDay || !drivingFlags[index]) continue;
    if (node.finishDay === latestDay && node.finishInstant <= latest!.finishInstant) continue;
    latest = node;
    latestDay = node.finishDay;
  }
  return latest;
}

/** Returns whether `driver` sets a task's finish, so that its start follows from its duration. */
export function isFinishDriver(driver: Driver): boolean {
  if (driver.kind === 'link') return driver.isToFinish;
  return driver.kind === 'constraint' && isFinishConstraint(driver.constraint.type);
}

/** Returns whether `constraint`, which drives `node`, puts it ahead of its links. SNLT and FNLT drive in no other case. */
function isOverridingBound(node: ScheduledTask, { type }: DatedConstraint): boolean {
  return type === 'SNLT' || type === 'FNLT' || node.startOffset < node.boundOffset;
}

/** Returns whether a shorter `node` can finish earlier although a link or constraint drives its finish. */
function canFinishBeforeBound({ task, timing, driver, finishDriver }: ScheduledTask): boolean {
  if (timing.assignmentTimes !== null) return true;
  // A constraint on the start overrides the bound once a shorter duration would start after it.
  return (
    task.actualStart === null &&
    (task.constraintType === 'SNLT' || task.secondConstraint !== null || driver !== finishDriver)
  );
}

/**
 * Follows the drivers back from the finish of `target`, and returns the unfinished tasks whose durations add up to it,
 * the latest first. Shortening a task that is not listed cannot make `target` earlier.
 */
export function listDrivingTasks({ tasks, graph, options }: Network, target: ScheduledTask): ScheduledTask[] {
  const drivingTasks: ScheduledTask[] = [];
  // An end is twice the task's index for its start, and one more for its finish.
  const pendingEnds = [2 * target.index + 1];
  let pendingCount = 1;
  const visitedEnds = new Uint8Array(2 * tasks.length);
  function followLink(link: Link): void {
    pendingEnds[pendingCount++] = 2 * link.predecessorIndex + (link.isFromFinish ? 1 : 0);
  }

  while (pendingCount > 0) {
    const end = pendingEnds[--pendingCount];
    if (visitedEnds[end] === 1) continue;
    visitedEnds[end] = 1;
    const node = tasks[end >> 1];
    const isFinish = (end & 1) === 1;
    const ownDriver = isFinish ? node.finishDriver : node.driver;
    const driver = ownDriver.kind === 'leveling' ? node.boundDriver : ownDriver;
    if (driver.kind === 'child') {
      // Any child can become the earliest.
      for (const { index } of isFinish ? [driver.child] : node.children)
        pendingEnds[pendingCount++] = 2 * index + (end & 1);
      continue;
    }
    if (driver.kind === 'link') followLink(driver);
    // Shortening what a "no later than" date overrides can bring the task ahead of that date.
    const isCapped =
      driver.kind === 'constraint' && driver.owner === node && isOverridingBound(node, driver.constraint);
    if (isCapped && node.boundDriver.kind === 'link') followLink(node.boundDriver);
    if (options.retainsLogic && node.task.actualStart !== null) graph.drivingLinks[node.index].forEach(followLink);
    const isWork = node.durationMinutes > 0 && node.task.actualFinish === null && !node.isSummary;
    if (isFinish && isWork && (isCapped || !isFinishDriver(driver) || canFinishBeforeBound(node)))
      drivingTasks[drivingTasks.length] = node;
  }
  return drivingTasks;
}
