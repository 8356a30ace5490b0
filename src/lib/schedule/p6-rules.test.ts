import { buildProject } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';

import { toStartInstant } from '../calendar/instant';
import type { ScheduleOptions } from '../model/types';

// Each expectation follows dates that P6 stored in a real file.
const options: ScheduleOptions = {
  lagCalendar: 'predecessor',
  retainsLogic: true,
  constraintsOverrideLinks: false,
  alapFloat: 'free',
  finishesAfterBreaks: true,
};

test('a start milestone constrained to non-working time lies at the next working start', () => {
  const project = buildProject({
    options,
    tasks: {
      M: { durationDays: 0, isStartMilestone: true, constraintType: 'SNET', constraintDate: '2027-01-09T08:00' },
    },
  });

  expect(getDates(project, 'M')).toEqual(['2027-01-11', '2027-01-11']);
});

test.each([
  [{ finishesAfterBreaks: true, constraintsOverrideLinks: false }, '2027-01-06'],
  [{ finishesAfterBreaks: true, constraintsOverrideLinks: true }, '2027-01-06'],
  [{ finishesAfterBreaks: false, constraintsOverrideLinks: false }, '2027-01-05'],
])('with %o, an FF link from the start of 2027-01-06 puts the finish on %s', (overrides, expectedFinish) => {
  const project = buildProject({
    options: { ...options, ...overrides },
    tasks: { A: 2, M: { durationDays: 0, isStartMilestone: true }, B: 1 },
    dependencies: [
      ['A', 'M'],
      ['M', 'B', 'FF'],
    ],
  });

  expect(getDates(project, 'B')).toEqual(['2027-01-05', expectedFinish]);
});

test('a finish milestone with FNET on a non-working day lies at the end of the next working minute', () => {
  const project = buildProject({
    options,
    tasks: { M: { durationDays: 0, constraintType: 'FNET', constraintDate: '2027-01-09T08:01' } },
  });

  expect(getScheduledTask(project, 'M').finishInstant).toBe(toStartInstant('2027-01-11T08:01'));
});

test('an FF link holds the finish of started work with nothing remaining', () => {
  const remainingWork = { days: 0, from: '2027-01-05' };
  const project = buildProject({
    options: { ...options, retainsLogic: false },
    statusDate: '2027-01-05',
    tasks: { A: 3, B: { durationDays: 1, percentComplete: 99, actualStart: '2027-01-04', remainingWork } },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(getDates(project, 'B')[1]).toBe('2027-01-07');
});

test('started work with nothing remaining finishes at the first working time after the cutoff', () => {
  const remainingWork = { days: 0, from: '2027-01-09' };
  const project = buildProject({
    options,
    statusDate: '2027-01-09',
    tasks: { A: { durationDays: 2, percentComplete: 99, actualStart: '2027-01-04', remainingWork } },
  });

  expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-11']);
});

test.each([
  ['stored', { days: 1, from: '2027-01-05' }],
  ['derived', null],
])('an FF link delays the restart of %s remaining work, which its SS successor follows', (_, remainingWork) => {
  const project = buildProject({
    options,
    statusDate: '2027-01-05',
    tasks: { A: 3, B: { durationDays: 2, percentComplete: 50, actualStart: '2027-01-04', remainingWork }, C: 1 },
    dependencies: [
      ['A', 'B', 'FF'],
      ['B', 'C', 'SS'],
    ],
  });

  expect(getDates(project, 'C')[0]).toBe('2027-01-07');
});

test.each([
  ['an imported', '2027-01-13T17:00', '2027-01-05'],
  ['a picked', '2027-01-13', '2027-01-14'],
])('after %s actual finish %s beyond the cutoff, the successor starts on %s', (_, actualFinish, expectedStart) => {
  const project = buildProject({
    options,
    statusDate: '2027-01-05',
    tasks: { A: { durationDays: 2, percentComplete: 100, actualStart: '2027-01-04', actualFinish }, B: 1 },
    dependencies: [['A', 'B']],
  });

  expect(getDates(project, 'B')[0]).toBe(expectedStart);
});
