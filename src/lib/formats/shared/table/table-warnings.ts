import { formatCount } from '../../../text/quantities';
import { createWarningCollector, describeCount, type WarningCollector, type WarningText } from '../warning-collector';

const UNUSED_COLUMN_DETAIL = 'To use one, choose its field under Columns';

const TABLE_WARNINGS = {
  'invalid-cell': {
    getMessage: (count) => `${formatCount(count, 'cell')} could not be read`,
    detail: 'The rest of each row was imported',
  },
  'year-guessed': {
    getMessage: () => 'Dates with no year were given one',
    detail: 'The first is the nearest to today, and the others follow in the order of the rows',
  },
  'duration-range': describeCount('duration', 'given as a range', 'The longer end is used'),
  'dates-inherited': describeCount('subtask', 'without dates', 'Each takes the dates of its parent'),
  'parent-pinned': describeCount('parent task', 'pinned', 'The subtasks of each cover only a part of its dates'),
  'status-as-percent': describeCount('task', 'in progress with no percentage', 'Each is taken as 50% complete'),
  'unused-date-column': describeCount('date column', 'not used for the schedule', UNUSED_COLUMN_DETAIL),
  'unused-link-column': describeCount('link column', 'not used for the schedule', UNUSED_COLUMN_DETAIL),
  'unused-link-sheet': describeCount(
    'link sheet',
    'not used',
    'Its columns need the headers “Predecessor” and “Successor”',
  ),
  'link-numbering-guessed': {
    getMessage: () => 'The numbers in the links could count tasks or rows',
    detail: 'The file has no ID column, so the numbering that fits the links and dates best is used',
  },
  'names-split': {
    getMessage: () => 'Commas were read as separating resources',
    detail: 'A name with the surname first is now two resources',
  },
  'joined-names': {
    getMessage: () => 'Names joined by “&”, “and” or “/” could be one resource or several',
    detail: 'They are separated when the file also uses the parts elsewhere',
  },
  'unknown-reference': {
    getMessage: (count) => `${formatCount(count, 'reference')} to a task or resource could not be followed`,
    detail: 'No row of the file matches, so they were left out',
  },
  'unknown-calendar': describeCount(
    'task',
    'given a calendar that the file lacks',
    'The project calendar applies instead',
  ),
  'ambiguous-reference': {
    getMessage: (count) => `${formatCount(count, 'link')} could mean several tasks`,
    detail: 'Each goes to the nearest such task above it, or else to the first',
  },
  'extra-cells': {
    getMessage: (count) => `${formatCount(count, 'row has', 'rows have')} more cells than the header`,
    detail: 'A separator inside a value can have moved the values after it. Check those tasks',
  },
  'skipped-row': describeCount('row', 'left out', 'Read as a total or a remark, not as a task'),
  'heading-row': describeCount('heading', 'found between the tasks', 'Each is now a summary of the tasks below it'),
  'other-sheet': describeCount('other sheet', 'left out', 'Tasks are imported from one sheet'),
  'percent-as-fraction': {
    getMessage: () => 'A progress of 1 was read as 100%',
    detail: 'That column has only the values 0 and 1',
  },
  'working-week-inferred': {
    getMessage: () => 'The working week was taken from the dates',
    detail: 'The tasks do not follow your usual week. You can change it in the project’s calendar',
  },
  'working-day-added': describeCount(
    'non-working day',
    'made a working day',
    'A task starts or finishes on each such day',
  ),
} satisfies Record<string, WarningText>;

export type TableWarningCode = keyof typeof TABLE_WARNINGS;
export type TableWarnings = WarningCollector<TableWarningCode>;

export function createTableWarnings(): TableWarnings {
  return createWarningCollector(TABLE_WARNINGS);
}
