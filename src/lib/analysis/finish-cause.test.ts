import { buildLogEntry } from '@test/builders/log-entry';
import { buildSiteProject } from '@test/builders/site-project';

import { replaceTaskFields } from '../edits/save-record';
import { findFinishCause } from './finish-cause';

const entry = buildLogEntry({ taskId: 'Walls', reason: 'weather', taskLostDays: 3, projectLostDays: 2 });
const delayedProject = { ...replaceTaskFields(buildSiteProject(), 'Walls', { durationDays: 15 }), log: [entry] };

test.each([
  ['less', 6, 'Walls slipped 3 days: Weather'],
  ['more', 15, 'Roof adds 10 days to the finish'],
])('with an unlogged change that delays the finish %s than the logged delay', (_title, durationDays, expectedText) => {
  const project = replaceTaskFields(delayedProject, 'Roof', { durationDays });

  expect(findFinishCause(project).text).toBe(expectedText);
});
