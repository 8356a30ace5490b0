import { READER_WARNINGS } from '../reader-warnings';
import { describeCount, type WarningCollector, type WarningText } from '../warning-collector';

export const MICROSOFT_PROJECT_WARNINGS = {
  'external-task': describeCount('task', 'from another project', 'No longer updated from that project'),
  'actual-start-without-progress': describeCount(
    'task',
    'marked as started at 0%',
    'Counted as not started, because some programs mark every task that way',
  ),
  'rate-table': describeCount(
    'resource',
    'paid at several rates',
    'The standard rate is used, and each task’s price makes up the difference',
  ),
  'resource-details': READER_WARNINGS['resource-details'],
  'scheduled-from-finish': READER_WARNINGS['scheduled-from-finish'],
} satisfies Record<string, WarningText>;

export type MicrosoftProjectWarnings = WarningCollector<keyof typeof MICROSOFT_PROJECT_WARNINGS>;
