import { buildBaselinedProject } from '@test/builders/baselined-project';
import { getJanuarySpan, importDraftSpec } from '@test/builders/build-draft';
import { buildProject } from '@test/builders/build-project';

import { toEpochDay } from '../calendar/epoch-day';
import { changeProgress } from '../edits/progress';
import { setStatusDate } from '../edits/status-date';
import { END_OF_DAY, START_OF_DAY } from '../model/calendars';
import { getLatenesses, getTaskStatuses } from './task-status';

const STARTED = { percentComplete: 50, actualStart: '2027-01-04' };
const DONE = { ...STARTED, percentComplete: 100, actualFinish: '2027-01-08' };

test.each([
  ['not-started', 'on its planned finish', { durationDays: 3 }, '2027-01-06'],
  ['in-progress', 'once it has an actual start', { durationDays: 3, ...STARTED, percentComplete: 0 }, '2027-01-06'],
  ['late', 'the day after its planned finish', { durationDays: 3, ...STARTED }, '2027-01-07'],
  ['late', 'when it will finish after its deadline', { durationDays: 3, deadline: '2027-01-05' }, '2027-01-01'],
  ['done', 'even when it finished late', { durationDays: 3, deadline: '2027-01-05', ...DONE }, '2027-02-01'],
])('a task is %s %s', (expectedStatus, _description, task, today) => {
  expect(getTaskStatuses(buildProject({ tasks: { A: task } }), today)).toEqual([expectedStatus]);
});

test('a task that the status date has moved is late by its planned finish', () => {
  const project = buildProject({ statusDate: '2027-01-11', tasks: { A: 3 } });

  expect(getTaskStatuses(project, '2027-01-01')).toEqual(['late']);
});

describe('an imported task that its file schedules from the status date', () => {
  const { project } = importDraftSpec({ statusDate: '2027-01-13', tasks: { A: getJanuarySpan(13, 14) } });
  const laterProject = setStatusDate(project, '2027-01-20');

  test('is not late at that date', () => {
    expect(getLatenesses(project, '2027-02-01')).toEqual([null]);
  });

  test('is due on the file’s finish at a later status date', () => {
    expect(getLatenesses(laterProject, '2027-02-01')).toEqual([{ cause: 'overdue', dueDay: toEpochDay('2027-01-14') }]);
  });

  test('takes the file’s dates from "Done as planned"', () => {
    const { tasks } = changeProgress(laterProject, project.tasks[0].id, { kind: 'done-as-planned' }, '2027-02-01');

    expect(tasks[0]).toMatchObject({ actualStart: '2027-01-13', actualFinish: '2027-01-14' });
  });
});

test('the baseline finish overrides the planned finish', () => {
  const project = buildBaselinedProject({ tasks: { A: 10 } }, { tasks: { A: 2 } });

  expect(getTaskStatuses(project, '2027-01-06')).toEqual(['late']);
});

test('a slipping task is not late before its baseline finish', () => {
  const project = buildBaselinedProject({ tasks: { A: 10 } }, { tasks: { A: 5 } });

  expect(getTaskStatuses(project, '2027-01-06')).toEqual(['not-started']);
});

test('a summary is in progress once any descendant has started', () => {
  const project = buildProject({
    tasks: { S: { children: { T: { children: { A: { durationDays: 5, ...STARTED, percentComplete: 0 } } } } } },
  });

  expect(getTaskStatuses(project, '2027-01-04')[0]).toBe('in-progress');
});

test.each([
  [START_OF_DAY, 'in-progress'],
  [END_OF_DAY, 'late'],
])('with the cutoff at minute %d of its last day, an unfinished task is %s', (statusTime, expectedStatus) => {
  const project = buildProject({ statusDate: '2027-01-06', statusTime, tasks: { A: { durationDays: 3, ...STARTED } } });

  expect(getTaskStatuses(project, '2027-01-06')).toEqual([expectedStatus]);
});
