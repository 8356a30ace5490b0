import { CONSTRAINT_TYPES, type Project } from '../../model/types';
import type { FileWarning } from '../shared/draft';
import { findReplacedIds } from '../shared/file-ids';
import { describeRoundedConstraints } from '../shared/file-timing';
import { describeOmission, describeSetting, findTasks } from '../shared/losses/describe-loss';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import { listFormatLosses, type FormatCapabilities } from '../shared/losses/list-losses';
import { assignBaselineNumbers, assignTaskFields, FIRST_UID } from './assign-ids';

function findOmitted<Item extends { name: string }>(items: Item[], slotByItem: Map<Item, unknown>): string[] {
  return items.filter((item) => !slotByItem.has(item)).map(({ name }) => name);
}

function changesActiveBaseline(project: Project): boolean {
  const numbered = [...assignBaselineNumbers(project)].sort(([, first], [, second]) => first - second);
  return numbered.length > 0 && numbered[0][0].id !== project.activeBaselineId;
}

const CAPABILITIES: FormatCapabilities = {
  supportedFeatures: [
    'constraints',
    'summary-constraints',
    'deadlines',
    'times-of-day',
    'elapsed-durations',
    'elapsed-lags',
    'parallel-links',
    'task-calendars',
    'ignored-resource-calendars',
    'pinned-dates',
    'inactive-tasks',
    'leveling-delays',
    'actual-dates',
    'fixed-costs',
    'actual-fixed-costs',
    'task-codes',
    'project-start',
    'status-date',
    'status-time',
    'currency',
    'baseline',
    'baseline-costs',
    'hours-per-day',
    'other-calendars',
    'working-days',
    'weekday-hours',
    'shifts',
    'holidays',
    'calendar-exceptions',
    'exception-hours',
    'exception-names',
    'unassigned-resources',
    'material-resources',
    'cost-resources',
    'max-units',
    'daily-rates',
    'cost-per-use',
    'resource-calendars',
    'assignment-work',
    'actual-costs',
  ],
  otherLosses: {
    'remaining-work': {
      ...FEATURE_LOSSES['remaining-work'],
      detail: 'Microsoft Project holds them only for a task that has started',
      findSubjects: findTasks(({ remainingWork, actualStart }) => remainingWork !== null && actualStart === null),
    },
    'rounded-constraints': describeRoundedConstraints(CONSTRAINT_TYPES),
    'task-ids': { ...FEATURE_LOSSES['task-ids'], findSubjects: ({ tasks }) => findReplacedIds(tasks, FIRST_UID) },
    'resource-ids': {
      ...FEATURE_LOSSES['resource-ids'],
      findSubjects: ({ resources }) => findReplacedIds(resources, FIRST_UID),
    },
    'custom-fields': describeOmission('custom field', 'Microsoft Project has 30 text fields', (project) =>
      findOmitted(project.customFields, assignTaskFields(project)),
    ),
    'other-baselines': describeOmission('baseline', 'Microsoft Project holds 11', (project) =>
      findOmitted(project.baselines, assignBaselineNumbers(project)),
    ),
    'active-baseline': describeSetting(
      'Does not mark the active baseline',
      'Microsoft Project compares with its main baseline, which stays as it was imported',
      changesActiveBaseline,
    ),
  },
};

export function listMspdiLosses(project: Project): FileWarning[] {
  return listFormatLosses(project, CAPABILITIES);
}
