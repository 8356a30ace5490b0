import { formatCount } from '../../../text/quantities';
import { createWarningCollector, describeCount, type WarningCollector, type WarningText } from '../warning-collector';

const TABLE_WARNINGS = {
  'invalid-cell': {
    getMessage: (count) => `${formatCount(count, 'cell')} could not be read`,
    detail: 'The rest of each row was imported',
  },
  'missing-year': {
    getMessage: (count) => `${formatCount(count, 'date has', 'dates have')} no year`,
    detail: 'Left out. Show the year in each date cell, save the file and import it again',
  },
  'unknown-reference': {
    getMessage: (count) => `${formatCount(count, 'reference')} to a task or resource could not be followed`,
    detail: 'No row of the file matches, so they were left out',
  },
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
    detail: 'The tasks do not follow Monday to Friday. You can change it in the project’s calendar',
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
