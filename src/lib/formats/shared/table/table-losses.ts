import { getSchedule } from '../../../schedule/calculate-schedule';
import { formatCount } from '../../../text/quantities';
import type { FormatCapabilities } from '../losses/list-losses';
import { findShownPinnedDates } from './build-task-table';

/** What CSV and xlsx both hold. */
export const TABLE_CAPABILITIES: Required<FormatCapabilities> = {
  supportedFeatures: [
    'constraints',
    'summary-constraints',
    'second-constraints',
    'deadlines',
    'times-of-day',
    'elapsed-durations',
    'elapsed-lags',
    'start-milestones',
    'ignored-resource-calendars',
    'spanning-tasks',
    'inactive-tasks',
    'leveling-delays',
    'actual-dates',
    'remaining-work',
    'fixed-costs',
    'actual-fixed-costs',
    'task-codes',
    'task-ids',
    'control-characters',
    'parallel-links',
    'project-start',
    'finish-by',
    'status-date',
    'status-time',
    'currency',
    'schedule-options',
    'custom-fields',
    'baseline',
    'baseline-costs',
    'other-calendars',
    'calendar-bases',
    'task-calendars',
    'resource-calendars',
    'hours-per-day',
    'working-days',
    'weekday-hours',
    'shifts',
    'holidays',
    'calendar-exceptions',
    'exception-hours',
    'exception-names',
    'material-resources',
    'cost-resources',
    'max-units',
    'daily-rates',
    'cost-per-use',
    'assignment-work',
    'actual-costs',
  ],
  otherLosses: {
    'pinned-dates': {
      getMessage: (count) => `Moves the pin of ${formatCount(count, 'task')}`,
      detail: 'Progress or the status date has moved each, and it is pinned where it is now',
      findSubjects: (project) =>
        getSchedule(project)
          .tasks.filter((node) => node.task.pinnedDates !== null && findShownPinnedDates(node) === null)
          .map(({ task }) => task.name),
    },
  },
};
