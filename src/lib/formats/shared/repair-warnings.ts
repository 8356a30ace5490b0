import { LIMITS } from '../../model/limits';
import { describeCount, type WarningText } from './warning-collector';

export const REPAIR_WARNINGS = {
  'missing-name': describeCount('name', 'missing', 'Listed as “Untitled”'),
  'long-name': describeCount(
    'name',
    'too long',
    `Cut to ${LIMITS.nameLength} characters. A task has its full name in its notes`,
  ),
  'duplicate-id': describeCount('ID', 'used more than once', 'Links and assignments go to the first use'),
  'outline-gap': describeCount('task', 'indented too far', 'Now directly under the task above'),
  'invalid-date': describeCount('date', 'not valid', 'Left out of the project'),
  'finish-before-start': describeCount('finish date', 'before the start', 'Corrected to follow the start'),
  'duration-out-of-range': describeCount('duration', 'out of range', `Now within 0 to ${LIMITS.durationDays} days`),
  'lag-out-of-range': describeCount('lag', 'out of range', `Cut to ${LIMITS.lagDays} days`),
  'number-out-of-range': describeCount('number', 'out of range', 'The nearest allowed value is used'),
  'milestone-with-duration': describeCount('milestone', 'given a duration', 'Shown as a task, with the same dates'),
  'constraint-without-date': describeCount('constraint', 'missing a date', 'The task starts as soon as possible'),
  'summary-constraint': describeCount('summary constraint', 'left out', 'A summary takes its dates from its tasks'),
  'finished-below-100': describeCount('finished task', 'below 100%', 'A task with an actual finish counts as done'),
  'missing-link-target': describeCount('link', 'pointing to a missing task', 'Left out of the project'),
  'self-link': describeCount('task', 'linked to itself', 'Left out of the project'),
  'duplicate-link': describeCount('link', 'listed twice', 'The first of each was kept'),
  'summary-finish-link': describeCount(
    'link',
    'pointing to the finish of a summary',
    'Now points to the last task of that summary',
  ),
  'summary-assignment': describeCount('assignment', 'on a summary', 'The cost is kept as the summary’s price'),
  'missing-calendar': describeCount('calendar', 'missing', 'The project calendar applies instead'),
  'extra-baseline': describeCount('baseline', 'left out', `A project can have ${LIMITS.baselineCount} baselines`),
  'extra-custom-field': describeCount('custom field', 'left out', `A project can have ${LIMITS.customFieldCount}`),
  'missing-assignment-target': describeCount('assignment', 'missing a task or resource', 'Left out of the project'),
  'duplicate-assignment': describeCount('assignment', 'listed twice', 'The amounts were added together'),
  'no-working-days': {
    getMessage: (count) => `${count === 1 ? 'A calendar' : `${count} calendars`} had no working weekday`,
    detail: 'Your default working days are used',
  },
  'project-start-moved': {
    getMessage: () => 'Most tasks lie before the project’s start date',
    detail: 'The project now starts with its first task',
  },
  'project-fixed-cost': {
    getMessage: () => 'The project as a whole had a fixed cost',
    detail: 'It is kept in the price of the longest top-level task',
  },
  'invalid-currency': {
    getMessage: () => 'The currency was not recognized',
    detail: 'Amounts are shown in your default currency',
  },
} satisfies Record<string, WarningText>;

export type RepairCode = keyof typeof REPAIR_WARNINGS;
