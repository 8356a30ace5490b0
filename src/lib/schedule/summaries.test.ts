import { buildProject } from '@test/builders/build-project';
import { getDates, getFloatDays, getScheduledTask } from '@test/builders/schedule-queries';

import { getSchedule } from './calculate-schedule';

const DONE = { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-08' };

test.each([
  [5, ['2027-01-11', '2027-01-12']],
  [2, ['2027-01-06', '2027-01-07']],
])('a link from a %d-day task into a summary moves it and its child to %j', (durationDays, expectedDates) => {
  const project = buildProject({ tasks: { A: durationDays, S: { children: { B: 2 } } }, dependencies: [['A', 'S']] });

  expect(getDates(project, 'S')).toEqual(expectedDates);
  expect(getDates(project, 'B')).toEqual(expectedDates);
});

test('a summary’s SNET bounds a nested descendant', () => {
  const project = buildProject({
    tasks: { S: { constraintType: 'SNET', constraintDate: '2027-01-07', children: { T: { children: { A: 1 } } } } },
  });

  expect(getDates(project, 'A')[0]).toBe('2027-01-07');
});

test('a link out of a summary uses its latest child', () => {
  const project = buildProject({ tasks: { S: { children: { A: 1, B: 3 } }, C: 1 }, dependencies: [['S', 'C']] });

  expect(getDates(project, 'C')[0]).toBe('2027-01-07');
});

test.each([
  ['directly after its last work', '2027-01-11', '2027-01-08'],
  ['later than its last work', '2027-01-13', '2027-01-13'],
])('a summary with a milestone %s, at the start of %s, finishes on %s', (_position, constraintDate, expectedFinish) => {
  const milestone = { durationDays: 0, constraintType: 'SNET', constraintDate };

  expect(getDates(buildProject({ tasks: { S: { children: { M: milestone, A: 5 } } } }), 'S')[1]).toBe(expectedFinish);
});

test.each([
  ['the day of its constraint', { constraintType: 'SNET', constraintDate: '2027-01-11' }, '2027-01-08'],
  ['a day that it was not planned for', {}, '2027-01-11'],
])('a summary whose last milestone was done on %s finishes accordingly', (_day, constraint, expectedFinish) => {
  const actuals = { percentComplete: 100, actualStart: '2027-01-11', actualFinish: '2027-01-11' };
  const tasks = { S: { children: { A: 5, M: { durationDays: 0, ...constraint, ...actuals } } } };

  expect(getDates(buildProject({ tasks, dependencies: [['A', 'M']] }), 'S')[1]).toBe(expectedFinish);
});

test('a summary’s float is the least of its unfinished descendants', () => {
  const project = buildProject({ tasks: { S: { children: { A: { durationDays: 5, ...DONE }, B: 2, C: 3 } } } });

  expect(getFloatDays(project, 'S').total).toBe(2);
});

test.each([
  ['is weighted by duration', { A: { durationDays: 1, ...DONE }, B: 3 }, 25],
  ['counts milestones when there is nothing else', { M: { durationDays: 0, ...DONE }, N: 0 }, 50],
  ['stays at 99 while a milestone is open', { A: { durationDays: 5, ...DONE }, M: 0 }, 99],
  ['is 100 when everything is done', { A: { durationDays: 5, ...DONE } }, 100],
])('a summary’s percent %s', (_rule, children, expectedPercent) => {
  expect(getScheduledTask(buildProject({ tasks: { S: { children } } }), 'S').percentComplete).toBe(expectedPercent);
});

describe('cycles', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1 },
    dependencies: [
      ['C', 'A'],
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  test('the link with the greatest outline indexes is ignored', () => {
    expect(getSchedule(project).graph.cycles.map(({ ignoredLink }) => ignoredLink.dependency.id)).toEqual(['C-A-FS']);
  });

  test('a cycle lists its tasks in dependency order', () => {
    expect(getSchedule(project).graph.cycles[0].taskIndexes).toEqual([0, 1, 2]);
  });

  test('the other links still hold', () => {
    expect(getDates(project, 'C')[0]).toBe('2027-01-06');
  });

  test('a cycle through the hierarchy is found', () => {
    const nestedProject = buildProject({
      tasks: { S: { children: { B: 1 } }, C: 1 },
      dependencies: [
        ['S', 'C'],
        ['C', 'B'],
      ],
    });

    expect(getSchedule(nestedProject).graph.cycles).toHaveLength(1);
  });
});
