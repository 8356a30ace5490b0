import { runJobSync } from '../../jobs/job';
import { memoizeByReference } from '../../memoize';
import type { Project } from '../../model/types';
import { formatCount } from '../../text/quantities';
import { CURRENCY_LOSS, describeProjectStartLoss } from '../shared/losses/desktop-losses';
import type { FeatureLoss } from '../shared/losses/feature-losses';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { listAllocations } from './planner-allocations';
import { PLANNER_CONSTRAINT_TYPES } from './planner-keywords';
import { calculatePlannerTiming, getPlannerProjectStart } from './planner-timing';

const getTaskTimings = memoizeByReference((project: Project) => runJobSync(calculatePlannerTiming(project)).tasks);

function findTimedTasks(flag: 'isConstraintAdded' | 'hasIgnoredLinks'): FeatureLoss['findSubjects'] {
  return (project) =>
    project.tasks.filter((_task, index) => getTaskTimings(project)[index][flag]).map(({ name }) => name);
}

function findRoundedAllocations(project: Project): string[] {
  return project.tasks
    .filter(({ id }) => listAllocations(project, id).some(({ amount, percent }) => percent / 100 !== amount))
    .map(({ name }) => name);
}

export const PLANNER_CAPABILITIES: FormatCapabilities = {
  constraintTypes: PLANNER_CONSTRAINT_TYPES,
  unsupportedFeatures: [
    'summary-constraints',
    'deadlines',
    'leveling-delays',
    'actual-dates',
    'status-date',
    'baseline',
    'max-units',
    'cost-per-use',
    'actual-costs',
    'control-characters',
  ],
  otherLosses: {
    'added-constraints': {
      getMessage: (count) => `Adds a start constraint to ${formatCount(count, 'task')}`,
      detail: 'This keeps the dates in Planner',
      findSubjects: findTimedTasks('isConstraintAdded'),
    },
    'ignored-links': {
      getMessage: (count) => `Planner will drop the links to the finish of ${formatCount(count, 'task')}`,
      detail: 'It cannot combine them with other links or constraints. The tasks keep their dates',
      findSubjects: findTimedTasks('hasIgnoredLinks'),
    },
    'project-start': describeProjectStartLoss(getPlannerProjectStart),
    'cost-resources': {
      getMessage: (count) => `Leaves out ${formatCount(count, 'cost resource')}`,
      detail: 'The plan costs less in the file',
      findSubjects: ({ resources }) => resources.filter(({ type }) => type === 'cost').map(({ name }) => name),
    },
    'material-units': {
      getMessage: (count) => `Leaves out the unit of ${formatCount(count, 'material')}`,
      detail: 'Planner charges a material by the hour, so its cost differs there',
      findSubjects: ({ resources }) =>
        resources
          .filter(({ type, materialLabel, stdRate }) => type === 'material' && (materialLabel !== null || stdRate > 0))
          .map(({ name }) => name),
    },
    'rounded-units': {
      getMessage: (count) => `Rounds the assigned units of ${formatCount(count, 'task')}`,
      detail: 'Planner stores whole percentages',
      findSubjects: findRoundedAllocations,
    },
    currency: CURRENCY_LOSS,
  },
};
