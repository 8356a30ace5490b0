import { getResourceAssignments } from '../../../model/assignment-index';
import { formatCount } from '../../../text/quantities';
import {
  describeOmission,
  describePartOmission,
  findAssignedTasks,
  findResources,
  type FeatureLoss,
} from './describe-loss';

/** The checks of the fields of `Resource` and `Assignment`. */
export const RESOURCE_LOSSES = {
  'unassigned-resources': describeOmission(
    'unassigned resource',
    'Resources are only named beside their tasks',
    findResources(({ id }, project) => getResourceAssignments(project, id).length === 0),
  ),
  'material-resources': describeOmission(
    'material',
    'The cost is kept in the price of each task',
    findResources(({ type }) => type === 'material'),
  ),
  'cost-resources': describeOmission(
    'cost resource',
    'The cost is kept in the price of each task',
    findResources(({ type }) => type === 'cost'),
  ),
  'max-units': describePartOmission(
    'the availability',
    'resource',
    'Each counts as one full-time unit',
    findResources(({ type, maxUnits }) => type === 'work' && maxUnits !== 1),
  ),
  'daily-rates': {
    getMessage: (count) => `Changes ${formatCount(count, 'daily rate')} to hourly`,
    detail: 'Costs can differ by rounding',
    findSubjects: findResources(({ type, rateUnit, stdRate }) => type === 'work' && rateUnit === 'day' && stdRate > 0),
  },
  'cost-per-use': describePartOmission(
    'the cost per use',
    'resource',
    'The cost is kept in the price of each task',
    findResources(({ costPerUse }) => costPerUse > 0),
  ),
  'resource-calendars': describePartOmission(
    'the working week and days off',
    'resource',
    'Their tasks can move when the plan is recalculated',
    findResources(({ calendar }) => calendar !== null),
  ),
  'own-labor': describePartOmission(
    '“Manages own labour”',
    'resource',
    'They can show as overloaded',
    findResources(({ managesOwnLabor }) => managesOwnLabor),
  ),
  'resource-ids': describePartOmission(
    'the original ID',
    'resource',
    'The program that the plan came from will treat them as new resources',
    findResources(({ externalId }) => externalId !== null),
  ),
  'assignment-work': describePartOmission(
    'the hours',
    'assignment',
    'Work follows from units and duration instead',
    findAssignedTasks(({ workHours }) => workHours !== null),
  ),
  'actual-costs': describeOmission(
    'actual cost',
    'The cost performance index needs them',
    findAssignedTasks(({ actualCost }) => actualCost !== null),
  ),
} satisfies Record<string, FeatureLoss>;
