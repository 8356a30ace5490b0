import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';

import { moveTaskToDate, setTaskDuration, stepDuration } from './task-dates';

test('a move sets SNET in place of another constraint and clears the leveling delay', () => {
  const project = buildProject({
    tasks: { A: { constraintType: 'SNLT', constraintDate: '2027-02-01', levelingDelayDays: 2 } },
  });

  expect(moveTaskToDate(project, 'A', '2027-01-12').tasks[0]).toMatchObject({
    constraintType: 'SNET',
    constraintDate: '2027-01-12',
    levelingDelayDays: 0,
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
