import { getCosts } from '../../analysis/cost';
import type { Project } from '../../model/types';
import { formatCount } from '../../text/quantities';
import type { FeatureLoss } from './feature-losses';

/** For a format whose amounts have no currency. */
export const CURRENCY_LOSS: FeatureLoss = {
  getMessage: () => 'Leaves out the currency',
  detail: 'Amounts are written as plain numbers',
  findSubjects(project) {
    const hasAmounts = project.resources.some(({ stdRate }) => stdRate > 0) || getCosts(project).projectCost > 0;
    return hasAmounts ? [project.currency] : [];
  },
};

/** For a format that has only work resources, and a fixed cost on each task. */
export const FIXED_COST_LOSS: FeatureLoss = {
  getMessage: (count) => `Leaves out ${formatCount(count, 'material or cost resource')}`,
  detail: 'What they cost is kept as a fixed cost of each task',
  findSubjects: ({ resources }) => resources.filter(({ type }) => type !== 'work').map(({ name }) => name),
};

/** For a format that starts the project on `getStart(project)`. */
export function describeProjectStartLoss(getStart: (project: Project) => string): FeatureLoss {
  return {
    getMessage: () => 'Starts the project with its first task',
    detail: 'The tasks keep their dates',
    findSubjects: (project) => (getStart(project) === project.start ? [] : [project.name]),
  };
}
