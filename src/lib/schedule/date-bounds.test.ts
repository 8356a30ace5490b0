import { buildProject } from '@test/builders/build-project';
import { getDates, getFloatDays } from '@test/builders/schedule-queries';

import { DEFAULT_SCHEDULE_OPTIONS } from '../model/records';

const buildChain = (fields, spec = {}) =>
  buildProject({
    start: '2027-01-11',
    tasks: { P: 5, X: { durationDays: 3, ...fields }, Next: 1 },
    dependencies: [
      ['P', 'X'],
      ['X', 'Next'],
    ],
    ...spec,
  });

describe('a bound on a Saturday', () => {
  const startsBySaturday = { constraintType: 'SNLT', constraintDate: '2027-01-16' };

  test('SNLT starts the task on Friday', () =>
    expect(getDates(buildChain(startsBySaturday), 'X')[0]).toBe('2027-01-15'));

  test('SNLT gives the predecessor negative float', () => {
    expect(getFloatDays(buildChain(startsBySaturday), 'P').total).toBe(-1);
  });

  test('FNET ends the task on Monday', () => {
    expect(getDates(buildChain({ constraintType: 'FNET', constraintDate: '2027-01-23' }), 'X')[1]).toBe('2027-01-25');
  });
});

test.each(['MSO', 'MFO', 'SNET', 'SNLT', 'FNET', 'FNLT'])(
  '%s on the day that a milestone shows moves nothing',
  (constraintType) => {
    const project = buildChain({ durationDays: 0, constraintType, constraintDate: '2027-01-15' });

    expect(getDates(project, 'X')[0]).toBe('2027-01-15');
    expect(getDates(project, 'Next')[0]).toBe('2027-01-18');
  },
);

test.each([
  ['2027-01-20', 0],
  ['2027-01-21', -1],
  ['2027-01-22', -2],
])('a milestone due on 20 January that starts no earlier than %s has %d days of float', (constraintDate, expected) => {
  const project = buildChain({ durationDays: 0, constraintType: 'SNET', constraintDate, deadline: '2027-01-20' });

  expect(getFloatDays(project, 'X').total).toBe(expected);
});

test('a constraint keeps its time of day', () => {
  const project = buildChain({ constraintType: 'SNET', constraintDate: '2027-01-18T13:00' });

  expect(getDates(project, 'X')).toEqual(['2027-01-18', '2027-01-21']);
});

test('a second constraint applies with the first', () => {
  const secondConstraint = { type: 'SNET', date: '2027-01-20' };
  const project = buildChain({ constraintType: 'FNLT', constraintDate: '2027-02-26', secondConstraint });

  expect(getDates(project, 'X')[0]).toBe('2027-01-20');
});

test('SNLT only makes float negative when links override constraints', () => {
  const options = { ...DEFAULT_SCHEDULE_OPTIONS, constraintsOverrideLinks: false };
  const project = buildChain({ constraintType: 'SNLT', constraintDate: '2027-01-14' }, { options });

  expect(getDates(project, 'X')[0]).toBe('2027-01-18');
  expect(getFloatDays(project, 'X').total).toBe(-2);
});

test('a missed “Finish by” makes float negative', () => {
  expect(getFloatDays(buildChain({}, { finishBy: '2027-01-19' }), 'P').total).toBe(-2);
});

test('free float is zero when total float is negative', () => {
  const project = buildProject({ tasks: { A: { durationDays: 3, deadline: '2027-01-04' }, Long: 10 } });

  expect(getFloatDays(project, 'A')).toEqual({ total: -2, free: 0 });
});

test.each([
  ['total', '2027-01-14'],
  ['free', '2027-01-06'],
])('an ALAP task that uses %s float starts on %s', (alapFloat, expectedStart) => {
  const project = buildProject({
    options: { ...DEFAULT_SCHEDULE_OPTIONS, alapFloat },
    tasks: { A: { constraintType: 'ALAP' }, B: 3, C: 1, Long: 10 },
    dependencies: [
      ['A', 'C'],
      ['B', 'C'],
    ],
  });

  expect(getDates(project, 'A')[0]).toBe(expectedStart);
});
