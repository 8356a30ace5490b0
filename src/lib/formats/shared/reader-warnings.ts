import { createWarningCollector, describeCount, type WarningCollector } from './warning-collector';

/** What the readers of desktop formats skip or change. */
export const READER_WARNINGS = {
  'scheduled-from-finish': {
    getMessage: (): string => 'The plan was scheduled from its finish date',
    detail: 'It is now scheduled from its start date',
  },
  'possibly-incomplete': {
    getMessage: (): string => 'The file may be incomplete',
    detail: 'Its last tasks seem to be missing. If so, ask for the file to be sent again',
  },
  'resource-details': describeCount('resource', 'listed with notes or contact details', 'Those details were left out'),
  'recurring-task': describeCount('task', 'set to repeat', 'Each occurrence is now a task of its own'),
  'unreadable-value': describeCount('value', 'unreadable', 'Those values were left out'),
};

export type ReaderWarnings = WarningCollector<keyof typeof READER_WARNINGS>;

export function createReaderWarnings(): ReaderWarnings {
  return createWarningCollector(READER_WARNINGS);
}
