import { buildLogEntry } from '@test/builders/log-entry';
import { buildSiteProject } from '@test/builders/site-project';

import { runJobSync } from '../../jobs/job';
import { readWorkbook } from './read-xlsx';
import { writeLog } from './write-log';

const ENTRY = buildLogEntry({ taskId: 'Dig', reason: 'labor', note: '=1+1', taskLostDays: 3, projectLostDays: 2 });
const [entrySheet, totalSheet] = runJobSync(readWorkbook(runJobSync(writeLog(buildSiteProject({ log: [ENTRY] })))));

test('an entry is a row, with its note as text', () => {
  expect(entrySheet.rows[1].cells.slice(1)).toEqual(['Dig', 'Labour', 3, 2, '=1+1']);
});

test('the second sheet totals by reason', () => {
  expect(totalSheet.rows[1].cells).toEqual(['Labour', 1, 3, 2]);
});
