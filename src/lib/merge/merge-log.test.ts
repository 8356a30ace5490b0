import { buildProject } from '@test/builders/build-project';
import { buildLogEntry } from '@test/builders/log-entry';

import type { LogEntry } from '../model/types';
import { listIncomingLogEntries, mergeLogEntries } from './merge-log';

const ENTRY = buildLogEntry({ note: 'Rain' });
const EDITED_ENTRY = { ...ENTRY, note: 'Heavy rain', updatedAt: '2027-01-09T09:00:00.000Z' };
const OTHER_ENTRY = buildLogEntry({ id: 'entry-2', note: 'Frost' });

test.each<[string, LogEntry[], LogEntry[], LogEntry[]]>([
  ['adds a new entry', [ENTRY], [ENTRY, OTHER_ENTRY], [ENTRY, OTHER_ENTRY]],
  ['takes a later edit', [ENTRY], [EDITED_ENTRY], [EDITED_ENTRY]],
  ['ignores an earlier edit', [EDITED_ENTRY], [ENTRY], [EDITED_ENTRY]],
])('a merge %s', (_description, log, incomingLog, expectedLog) => {
  const project = buildProject({ log });

  const entries = listIncomingLogEntries(project, buildProject({ log: incomingLog }));

  expect(mergeLogEntries(project, entries).log).toEqual(expectedLog);
});
