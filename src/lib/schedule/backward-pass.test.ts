import { buildProject } from '@test/builders/build-project';
import { getFloatDays } from '@test/builders/schedule-queries';

import { toIsoDate } from '../calendar/epoch-day';
import { getSchedule } from './calculate-schedule';
import { getLateDates } from './late-dates';

const listCriticalIds = (project) =>
  getSchedule(project)
    .tasks.filter((node) => node.isCritical)
    .map(({ task }) => task.id);
const buildParallelPaths = (durationDays) =>
  buildProject({ tasks: { A: 3, B: 2, C: durationDays }, dependencies: [['A', 'B', 'FS', 2]] });

test('an unlinked task has float up to the project finish', () => {
  expect(getFloatDays(buildParallelPaths(4), 'C').total).toBe(3);
});

describe('an unlinked task longer than the chain', () => {
  const project = buildParallelPaths(8);

  test('is the critical path', () => {
    expect(listCriticalIds(project)).toEqual(['C']);
  });

  test('gives the chain float', () => {
    expect(getFloatDays(project, 'A').total).toBe(1);
    expect(getFloatDays(project, 'B').total).toBe(1);
  });
});

test('free float is the delay that moves no successor', () => {
  const project = buildProject({
    tasks: { A: 1, B: 3, C: 1, Long: 10 },
    dependencies: [
      ['A', 'C'],
      ['B', 'C'],
    ],
  });

  expect(getFloatDays(project, 'A')).toEqual({ total: 8, free: 2 });
});

test('a missed deadline gives the task and its predecessor negative float', () => {
  const project = buildProject({
    tasks: { A: 5, B: { durationDays: 2, deadline: '2027-01-08' } },
    dependencies: [['A', 'B']],
  });

  expect(getFloatDays(project, 'A').total).toBe(-2);
  expect(getFloatDays(project, 'B').total).toBe(-2);
});

test('a must-start date that overrides a link gives the predecessor negative float', () => {
  const project = buildProject({
    tasks: { A: 5, B: { constraintType: 'MSO', constraintDate: '2027-01-07' } },
    dependencies: [['A', 'B']],
  });

  expect(getFloatDays(project, 'A').total).toBe(-2);
});

describe('a completed task', () => {
  const project = buildProject({
    tasks: { A: { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' } },
  });

  test('has no float', () => {
    expect(getFloatDays(project, 'A')).toEqual({ total: null, free: null });
  });

  test('is not critical', () => {
    expect(listCriticalIds(project)).toEqual([]);
  });
});

test('a started successor does not bound its FS predecessor', () => {
  const project = buildProject({
    tasks: { A: 3, B: { durationDays: 10, percentComplete: 10, actualStart: '2027-01-04' } },
    dependencies: [['A', 'B']],
  });

  expect(getFloatDays(project, 'A').total).toBe(7);
});

test('a successor’s leveling delay is not float for its predecessor', () => {
  const project = buildProject({ tasks: { A: 1, B: { levelingDelayDays: 3 } }, dependencies: [['A', 'B']] });

  expect(getFloatDays(project, 'A')).toEqual({ total: 0, free: 0 });
});

test('a summary’s deadline bounds its descendants', () => {
  const project = buildProject({ tasks: { S: { deadline: '2027-01-06', children: { A: 2 } }, Long: 10 } });

  expect(getFloatDays(project, 'A').total).toBe(1);
});

test('an SS link out of a summary bounds only its earliest descendant', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1, B: 1 } }, C: 10 },
    dependencies: [
      ['A', 'B'],
      ['S', 'C', 'SS'],
    ],
  });

  expect(getFloatDays(project, 'A').total).toBe(0);
  expect(getFloatDays(project, 'B').total).toBe(8);
});

test('late dates are the early dates plus the float, rolled up for a summary', () => {
  const project = buildProject({ tasks: { S: { children: { A: 2 } }, Long: 10 } });

  const lateDates = getLateDates(getSchedule(project)).map(({ startDay, finishDay }) =>
    [startDay, finishDay].map(toIsoDate),
  );

  expect(lateDates.slice(0, 2)).toEqual([
    ['2027-01-14', '2027-01-15'],
    ['2027-01-14', '2027-01-15'],
  ]);
});
