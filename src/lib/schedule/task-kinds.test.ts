import { buildProject } from '@test/builders/build-project';
import { getDates, getFloatDays } from '@test/builders/schedule-queries';

import { toIsoDate } from '../calendar/epoch-day';
import { getSchedule } from './calculate-schedule';

const CHAIN = [
  ['A', 'X'],
  ['X', 'B'],
];

describe('a pinned task', () => {
  const spec = {
    tasks: { A: 5, X: { durationDays: 2, pinnedDates: { start: '2027-01-05', finish: '2027-01-06' } }, B: 1 },
    dependencies: CHAIN,
  };

  test('is not moved by its links', () =>
    expect(getDates(buildProject(spec), 'X')).toEqual(['2027-01-05', '2027-01-06']));

  test('drives its successor', () => expect(getDates(buildProject(spec), 'B')[0]).toBe('2027-01-07'));

  test('gives no negative float to the predecessor whose link it breaks', () => {
    expect(getFloatDays(buildProject(spec), 'A').total).toBe(0);
  });

  test('is moved by the status date', () => {
    expect(getDates(buildProject({ ...spec, statusDate: '2027-01-11' }), 'X')).toEqual(['2027-01-11', '2027-01-12']);
  });
});

test('a pinned summary shows its own dates', () => {
  const pinnedDates = { start: '2027-01-06', finish: '2027-01-29' };

  expect(getDates(buildProject({ tasks: { S: { pinnedDates, children: { A: 1 } } } }), 'S')).toEqual([
    '2027-01-06',
    '2027-01-29',
  ]);
});

describe('an inactive task', () => {
  const project = buildProject({
    tasks: { A: 2, X: { durationDays: 10, isActive: false }, B: 1 },
    dependencies: CHAIN,
  });

  test('lets its predecessor drive its successor', () => expect(getDates(project, 'B')[0]).toBe('2027-01-06'));

  test('has the dates that its links give it', () =>
    expect(getDates(project, 'X')).toEqual(['2027-01-06', '2027-01-19']));

  test('does not extend the project', () => expect(toIsoDate(getSchedule(project).finishDay)).toBe('2027-01-06'));

  test('has no float', () => expect(getFloatDays(project, 'X').total).toBeNull());

  test('does not extend its summary', () => {
    const tasks = { S: { children: { A: 1, X: { durationDays: 10, isActive: false } } } };

    expect(getDates(buildProject({ tasks }), 'S')[1]).toBe('2027-01-04');
  });
});

describe('a spanning task', () => {
  const project = buildProject({
    tasks: { A: 2, B: 3, Span: { durationDays: 30, spanKind: 'links' }, Next: 1 },
    dependencies: [
      ['A', 'B'],
      ['A', 'Span', 'SS'],
      ['B', 'Span', 'FF'],
      ['Span', 'Next'],
    ],
  });

  test('takes its dates from its links', () => expect(getDates(project, 'Span')).toEqual(['2027-01-04', '2027-01-08']));

  test('drives no successor', () => expect(getDates(project, 'Next')[0]).toBe('2027-01-04'));

  test('in a loop loses its own link, so that the other tasks keep theirs', () => {
    const loopedProject = buildProject({
      tasks: { Span: { spanKind: 'links' }, A: 2, B: 1 },
      dependencies: [
        ['B', 'Span', 'FF'],
        ['Span', 'A', 'SS'],
        ['A', 'B'],
      ],
    });

    expect(getSchedule(loopedProject).graph.cycles[0].ignoredLink.dependency.predecessorId).toBe('Span');
  });

  test('can span its summary', () => {
    const tasks = { S: { children: { Span: { spanKind: 'parent' }, A: 4 } } };

    expect(getDates(buildProject({ tasks }), 'Span')).toEqual(['2027-01-04', '2027-01-07']);
  });
});

test('a start milestone is at the next working start', () => {
  const tasks = { A: 5, M: { durationDays: 0, isStartMilestone: true } };

  expect(getDates(buildProject({ tasks, dependencies: [['A', 'M']] }), 'M')[0]).toBe('2027-01-11');
});
