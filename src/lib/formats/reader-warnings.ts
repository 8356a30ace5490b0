import { REPAIR_WARNINGS } from './import/repair-warnings';
import { MSPDI_WARNINGS } from './mspdi/read-context';
import { createWarningCollector, describeCount, type WarningCollector } from './warning-collector';

/** What the MPX, Planner and GanttProject readers skip or change. */
const READER_WARNINGS = {
  'no-working-days': { ...REPAIR_WARNINGS['no-working-days'], detail: 'It now works Monday to Friday' },
  'elapsed-lag': REPAIR_WARNINGS['elapsed-lag'],
  'elapsed-duration': MSPDI_WARNINGS['elapsed-duration'],
  'resource-calendar': MSPDI_WARNINGS['resource-calendar'],
  'custom-field': MSPDI_WARNINGS['custom-field'],
  'scheduled-from-finish': MSPDI_WARNINGS['scheduled-from-finish'],
  'resource-details': describeCount('resource', 'listed with notes or contact details', 'Those details were left out'),
  'earlier-baseline': describeCount('earlier baseline', 'left out', 'The latest baseline is kept'),
  'recurring-task': describeCount('task', 'set to repeat', 'Each occurrence is now a task of its own'),
  'overridden-cost': describeCount(
    'task',
    'given a cost below that of its resources',
    'The cost now comes from the resource rates',
  ),
  'unreadable-value': describeCount('value', 'unreadable', 'Those values were left out'),
};

export type ReaderWarnings = WarningCollector<keyof typeof READER_WARNINGS>;

export function createReaderWarnings(): ReaderWarnings {
  return createWarningCollector(READER_WARNINGS);
}
