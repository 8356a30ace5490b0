import { getCosts } from '../../../analysis/cost';
import { getResourceAssignments } from '../../../model/assignment-index';
import type { Project, Resource } from '../../../model/types';
import { formatCount } from '../../../text/quantities';
import type { FeatureLoss } from './feature-losses';

export const FIXED_COST_NAME = 'Fixed cost';

/** For a format whose amounts have no currency. */
export const CURRENCY_LOSS: FeatureLoss = {
  getMessage: () => 'Leaves out the currency',
  detail: 'Amounts are written as plain numbers',
  findSubjects(project) {
    const hasAmounts = project.resources.some(({ stdRate }) => stdRate > 0) || getCosts(project).projectCost > 0;
    return hasAmounts ? [project.currency] : [];
  },
};

/** Returns true when an import would rebuild `resource` and its assignments from the fixed costs. */
function isImportedFixedCost(project: Project, { id, name, type }: Resource): boolean {
  const assignments = getResourceAssignments(project, id);
  const hasAmounts = assignments.every(({ costAmount, actualCost }) => (actualCost ?? costAmount) > 0);
  return type === 'cost' && name === FIXED_COST_NAME && assignments.length > 0 && hasAmounts;
}

/** For a format that has only work resources, and a fixed cost on each task. */
export const FIXED_COST_LOSS: FeatureLoss = {
  getMessage: (count) => `Leaves out ${formatCount(count, 'material or cost resource')}`,
  detail: 'What they cost is kept as a fixed cost of each task',
  findSubjects: (project) =>
    project.resources
      .filter((resource) => resource.type !== 'work' && !isImportedFixedCost(project, resource))
      .map(({ name }) => name),
};

/** For a format that starts the project on `getStart(project)`. */
export function describeProjectStartLoss(getStart: (project: Project) => string): FeatureLoss {
  return {
    getMessage: () => 'Starts the project with its first task',
    detail: 'The tasks keep their dates',
    findSubjects: (project) => (getStart(project) === project.start ? [] : [project.name]),
  };
}
