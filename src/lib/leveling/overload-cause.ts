import { getLoadContributions, type Overload } from '../analysis/resource-load';
import { toScaledUnits } from '../analysis/resource-load-spans';
import type { Project } from '../model/types';
import { formatNameList } from '../text/quantities';
import { isFixedConstraint } from '../schedule/bounds';
import type { ScheduledTask } from '../schedule/types';
import type { LevelingOptions } from './types';

/** Returns the ALAP task that sets the start of `node`, directly or through its links, or null. */
function findAlapDriver(node: ScheduledTask): ScheduledTask | null {
  let current = node;
  while (current.task.constraintType !== 'ALAP' || current.task.actualStart !== null) {
    const driver = current.driver.kind === 'leveling' ? current.boundDriver : current.driver;
    if (driver.kind === 'link') current = driver.predecessor;
    else if (driver.kind === 'child') current = driver.child;
    else return null;
  }
  return current;
}

function formatTaskNames(nodes: ScheduledTask[]): string {
  return formatNameList(nodes.map(({ task }) => task.name));
}

/** Returns the user's sentence for why leveling with `options` left `overload` in the leveled `project`. */
export function describeOverloadCause(project: Project, overload: Overload, options: LevelingOptions): string {
  const { resource, startDay } = overload;
  const contributions = getLoadContributions(project, resource.id, startDay);
  const oversized = contributions.find(({ units }) => toScaledUnits(units) > toScaledUnits(resource.maxUnits));
  if (oversized !== undefined) return `${oversized.node.task.name} alone needs more than is available`;
  if (options.resourceId !== null && options.resourceId !== resource.id) return 'Not included in this leveling';

  const nodes = contributions.map(({ node }) => node);
  const unstartedNodes = nodes.filter(({ task }) => task.actualStart === null);
  if (unstartedNodes.length === 0) return `Work has started on ${formatTaskNames(nodes)}`;
  const flexibleNodes = unstartedNodes.filter(({ task }) => !isFixedConstraint(task.constraintType));
  if (flexibleNodes.length === 0) return `A constraint fixes the dates of ${formatTaskNames(unstartedNodes)}`;
  const alapNode = flexibleNodes.map(findAlapDriver).find((node) => node !== null);
  if (alapNode !== undefined) return `${alapNode.task.name} is set to run as late as possible`;
  return options.mode === 'within-float'
    ? `Not enough float to move ${formatTaskNames(flexibleNodes)}`
    : `Moving ${formatTaskNames(flexibleNodes)} would run into a constraint, a deadline or started work`;
}
