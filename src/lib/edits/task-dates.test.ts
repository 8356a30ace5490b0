import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';

import { moveTaskToDate, setTaskDuration, stepDuration } from './task-dates';

describe('a move', () => {
  const project = buildProject({
    tasks: { A: { constraintType: 'SNLT', constraintDate: '2027-02-01', levelingDelayDays: 2 } },
  });

  test('replaces another constraint with SNET', () => {
    expect(moveTaskToDate(project, 'A', '2027-01-12').tasks[0]).toMatchObject({
      constraintType: 'SNET',
      constraintDate: '2027-01-12',
    });
  });

  test('clears the leveling delay', () => {
    expect(moveTaskToDate(project, 'A', '2027-01-12').tasks[0].levelingDelayDays).toBe(0);
  });
});

test('a started task cannot be moved', () => {
  const project = buildProject({ tasks: { A: { actualStart: '2027-01-04' } } });

  expect(getRefusal(project, () => moveTaskToDate(project, 'A', '2027-01-12')).message).toBe('A has already started');
});

test('a finished task cannot be resized', () => {
  const project = buildProject({
    tasks: { A: { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' } },
  });

  expect(getRefusal(project, () => setTaskDuration(project, 'A', 3)).message).toBe('A has already finished');
});

test.each([
  [3, 1, 4],
  [1.5, -1, 1],
  [1, -1, 1],
  [0.5, -1, 0.5],
])('stepping %d days by %d gives %d', (durationDays, dayCount, expected) => {
  expect(stepDuration(durationDays, dayCount)).toBe(expected);
});

describe('a pinned task', () => {
  const pinnedDates = { start: '2027-01-04', finish: '2027-01-06' };
  const project = buildProject({ tasks: { A: { durationDays: 3, pinnedDates } } });

  test('moves over a weekend through pinnedDates, not a constraint', () => {
    expect(moveTaskToDate(project, 'A', '2027-01-07').tasks[0]).toMatchObject({
      pinnedDates: { start: '2027-01-07', finish: '2027-01-11' },
      constraintType: 'ASAP',
    });
  });

  test.each([
    [6, '2027-01-11'],
    [1.5, '2027-01-05T12:00'],
  ])('resized to %d days finishes on %s', (durationDays, finish) => {
    expect(setTaskDuration(project, 'A', durationDays).tasks[0].pinnedDates).toEqual({ start: '2027-01-04', finish });
  });

  test('that is a summary keeps its working time when it moves', () => {
    const summaryProject = buildProject({ tasks: { S: { pinnedDates, children: { A: 1 } } } });

    expect(moveTaskToDate(summaryProject, 'S', '2027-01-07').tasks[0].pinnedDates.finish).toBe('2027-01-11');
  });
});

test('assignment work scales with the duration', () => {
  const project = buildProject({
    tasks: { A: 4 },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { workHours: 10 }]],
  });

  expect(setTaskDuration(project, 'A', 6).assignments[0].workHours).toBe(15);
});

test('days added to a duration are added to its stored remaining work', () => {
  const remainingWork = { days: 1, from: '2027-01-06' };
  const project = buildProject({ tasks: { A: { durationDays: 3, actualStart: '2027-01-04', remainingWork } } });

  expect(setTaskDuration(project, 'A', 5).tasks[0].remainingWork.days).toBe(3);
});
