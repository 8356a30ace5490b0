import { buildProject } from '@test/builders/build-project';

import { moveTaskToDate } from '../edits/task-dates';
import { createDisplayFormat } from '../text/display-format';
import { findMoveBlocker } from './move-outcome';

const format = createDisplayFormat('en-GB', '2027-01-04');
const project = buildProject({
  tasks: { A: 5, B: 2, M: 0, S: { children: { C: { actualStart: '2027-01-05' }, D: 1 } } },
  dependencies: [
    ['A', 'B'],
    ['A', 'M'],
  ],
});

test.each([
  ['B', '2027-01-13', null],
  ['B', '2027-01-16', null],
  ['M', '2027-01-08', null],
  ['M', '2027-01-11', null],
  ['B', '2027-01-07', 'Waits for A, which ends Fri 8 Jan'],
  ['M', '2027-01-07', 'Waits for A, which ends Fri 8 Jan'],
  ['A', '2026-12-30', 'Starts with the project, Mon 4 Jan'],
  ['S', '2027-01-12', 'C: Started Tue 5 Jan'],
])('moving %s to %s reports the blocker %j', (taskId, date, expected) => {
  expect(findMoveBlocker(moveTaskToDate(project, taskId, date), taskId, format)).toBe(expected);
});
