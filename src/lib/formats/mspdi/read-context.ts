import type { Clock } from '../clock/clock-time';
import { describeCount, type WarningCollector, type WarningText } from '../warning-collector';

export const MSPDI_WARNINGS = {
  'task-calendar': describeCount('task', 'on another calendar', 'The project calendar applies instead'),
  'resource-calendar': describeCount('resource', 'on another calendar', 'The project calendar applies instead'),
  'manual-task': describeCount('task', 'scheduled manually', 'Links and constraints now set the dates'),
  'inactive-task': describeCount('task', 'inactive', 'Now counted like any other task'),
  'external-task': describeCount('task', 'from another project', 'No longer updated from that project'),
  'elapsed-duration': describeCount('duration', 'in elapsed time', 'Converted to the working time in the same span'),
  'actual-start-without-progress': describeCount(
    'task',
    'marked as started at 0%',
    'Counted as not started, because some programs mark every task that way',
  ),
  'extra-baseline': describeCount('task', 'in more than the main baseline', 'Baselines 1 to 10 were left out'),
  'custom-field': describeCount('task', 'using custom fields', 'Those values were left out'),
  'rate-table': describeCount('resource', 'paid at several rates', 'The standard rate is used throughout'),
  'uneven-work': describeCount(
    'assignment',
    'not spread evenly',
    'Work and cost now come from the units and the task’s duration',
  ),
  'project-fixed-cost': {
    getMessage: () => 'The project as a whole had a fixed cost',
    detail: 'It was left out. Add it to a task as a cost resource',
  },
  'scheduled-from-finish': {
    getMessage: () => 'The plan was scheduled from its finish date',
    detail: 'It is now scheduled from its start date',
  },
} satisfies Record<string, WarningText>;

export interface ReadContext {
  clock: Clock;
  minutesPerDay: number;
  warnings: WarningCollector<keyof typeof MSPDI_WARNINGS>;
  /** Returns whether a `CalendarUID` gives other working time than the imported calendar. */
  isOtherCalendar(uid: number | undefined): boolean;
}
