import { getLoadContributions, type Overload } from '../analysis/resource-load';
import { toScaledUnits } from '../analysis/resource-load-spans';
import { isFixedConstraint, isUnstartedAlap, listDatedConstraints } from '../model/records';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Schedule, ScheduledTask } from '../schedule/types';
import { formatNameList } from '../text/quantities';
import type { LevelingOptions } from './types';

/** Returns the ALAP task that sets the start of `node`, directly or through its links, or null. */
function findAlapDriver({ tasks }: Schedule, node: ScheduledTask): ScheduledTask | null {
  let current = node;
  while (!isUnstartedAlap(current.task)) {
    const driver = current.driver.kind === 'leveling' ? current.boundDriver : current.driver;
    if (driver.kind === 'link') current = tasks[driver.predecessorIndex];
    else if (driver.kind === 'child') current = driver.child;
    else return null;
  }
  return current;
}

function formatTaskNames(nodes: ScheduledTask[]): string {
  return formatNameList(nodes.map(({ task }) => task.name));
}

/** Returns the user's sentence for why leveling with `options` left `overload` in the leveled `project`. */
export function describeOverloadCause(
  project: Project,
  today: IsoDate,
  { resource, startDay }: Overload,
  options: LevelingOptions,
): string {
  const contributions = getLoadContributions(project, resource.id, startDay, today);
  const oversized = contributions.find(({ units }) => toScaledUnits(units) > toScaledUnits(resource.maxUnits));
  if (oversized !== undefined) return `${oversized.node.task.name} alone needs more than is available`;
  if (options.resourceId !== null && options.resourceId !== resource.id) return 'Not included in this leveling';

  const nodes = contributions.map(({ node }) => node).filter(({ task }) => task.actualFinish === null);
  const spanningNode = nodes.find(({ task }) => task.spanKind !== null && task.pinnedDates === null);
  if (spanningNode !== undefined) return `${spanningNode.task.name} runs for as long as the tasks that it spans`;
  const unstartedNodes = nodes.filter(({ task }) => task.actualStart === null);
  if (unstartedNodes.length === 0) return `Work has started on ${formatTaskNames(nodes)}`;
  const unpinnedNodes = unstartedNodes.filter(({ task }) => task.pinnedDates === null);
  if (unpinnedNodes.length === 0) return `The dates of ${formatTaskNames(unstartedNodes)} are pinned`;
  const flexibleNodes = unpinnedNodes.filter(
    ({ task }) => !listDatedConstraints(task).some(({ type }) => isFixedConstraint(type)),
  );
  if (flexibleNodes.length === 0) return `A constraint fixes the dates of ${formatTaskNames(unpinnedNodes)}`;
  const alapNode = flexibleNodes
    .map((node) => findAlapDriver(getSchedule(project), node))
    .find((node) => node !== null);
  if (alapNode !== undefined) return `${alapNode.task.name} is set to run as late as possible`;
  return options.mode === 'within-float'
    ? `Not enough float to move ${formatTaskNames(flexibleNodes)}`
    : `Moving ${formatTaskNames(flexibleNodes)} would run into a constraint, a deadline or started work`;
}
