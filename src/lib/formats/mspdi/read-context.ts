import type { Clock } from '../shared/clock/clock-time';
import { READER_WARNINGS } from '../shared/reader-warnings';
import { describeCount, type WarningCollector, type WarningText } from '../shared/warning-collector';

export const MSPDI_WARNINGS = {
  'task-calendar': describeCount('task', 'on another calendar', 'The project calendar applies instead'),
  'resource-calendar': READER_WARNINGS['resource-calendar'],
  'manual-task': describeCount('task', 'scheduled manually', 'Links and constraints now set the dates'),
  'inactive-task': describeCount('task', 'inactive', 'Now counted like any other task'),
  'external-task': describeCount('task', 'from another project', 'No longer updated from that project'),
  'elapsed-duration': READER_WARNINGS['elapsed-duration'],
  'actual-start-without-progress': describeCount(
    'task',
    'marked as started at 0%',
    'Counted as not started, because some programs mark every task that way',
  ),
  'extra-baseline': describeCount('task', 'in more than the main baseline', 'Baselines 1 to 10 were left out'),
  'custom-field': READER_WARNINGS['custom-field'],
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
  'scheduled-from-finish': READER_WARNINGS['scheduled-from-finish'],
} satisfies Record<string, WarningText>;

export interface ReadContext {
  clock: Clock;
  minutesPerDay: number;
  warnings: WarningCollector<keyof typeof MSPDI_WARNINGS>;
  /** Returns whether a `CalendarUID` gives other working time than the imported calendar. */
  isOtherCalendar(uid: number | undefined): boolean;
}
