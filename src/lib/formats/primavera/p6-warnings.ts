import { READER_WARNINGS } from '../shared/reader-warnings';
import { createWarningCollector, describeCount, type WarningCollector } from '../shared/warning-collector';

const P6_WARNINGS = {
  'unreadable-value': READER_WARNINGS['unreadable-value'],
  'external-predecessor': describeCount(
    'task',
    'waiting for another project',
    'The link is now a “no earlier than” date, which will not follow that project',
  ),
  'external-successor': describeCount(
    'task',
    'leading to another project',
    'The link was left out. Where the file has a date for it, that is now the deadline',
  ),
  'ignored-external-link': describeCount(
    'task',
    'linked to another project',
    'The plan was set to ignore such links, so they were left out',
  ),
  'extra-constraint': describeCount('task', 'held by more than two dates', 'The two that decide its dates were kept'),
  'expected-finish': describeCount(
    'task',
    'given an expected finish',
    'Its days left now stay the same when its start moves',
  ),
  'role-assignment': describeCount('task', 'assigned to a role', 'The role was left out, and its cost is in the price'),
  'several-rates': describeCount(
    'resource',
    'paid at several rates',
    'The rate at the status date is used, and each task keeps its cost',
  ),
  'critical-definition': {
    getMessage: (): string => 'The plan had its own definition of critical',
    detail: 'Here a task is critical when it has no float',
  },
};

export type P6Warnings = WarningCollector<keyof typeof P6_WARNINGS>;

export function createP6Warnings(): P6Warnings {
  return createWarningCollector(P6_WARNINGS);
}
