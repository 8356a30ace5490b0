import { buildProject } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { countDiagnosticErrors } from '../analysis/diagnostics/diagnostics';
import { addDays, toEpochDay } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import { runJobSync } from '../jobs/job';
import { simulateFinish } from './simulate-finish';
import { buildHistogram, getQuantileDay } from './simulation-summary';
import { getFinishDay, listOpenMilestones } from './target-dates';

const TODAY = '2027-01-04';
const EVERY_DAY = { workingDays: [0, 1, 2, 3, 4, 5, 6] };
/** With a planned length of 1, the chance of at most x is 1 − (2 − x)². */
const UP_TO_DOUBLE = { low: 1, high: 2 };

const runSimulation = (project, options = {}) =>
  runJobSync(simulateFinish(project, { milestoneIndex: null, today: TODAY, ...options }));

/** Returns the days of work at the 50% and 80% quantiles. */
function getQuantileLengths(spec, options) {
  const simulation = runSimulation(buildProject({ calendar: EVERY_DAY, ...spec }), { runCount: 4000, ...options });
  return [0.5, 0.8].map((probability) => getQuantileDay(simulation, probability) - toEpochDay(TODAY) + 1);
}

function expectLengthsNear(lengths, expectedLengths, toleranceDays) {
  lengths.forEach((length, index) =>
    expect(Math.abs(length - expectedLengths[index])).toBeLessThanOrEqual(toleranceDays),
  );
}

test('one task has the quantiles of its triangular distribution', () => {
  // Typical is 90 to 130 days: 130 − √((1 − p) × 40 × 30).
  expectLengthsNear(getQuantileLengths({ tasks: { A: 100 } }), [105.5, 114.5], 1.5);
});

test('a task’s own best and worst case replace the project’s range', () => {
  const tasks = { A: { durationDays: 100, durationRange: { bestDays: 100, worstDays: 200 } } };

  expectLengthsNear(getQuantileLengths({ tasks }), [129.3, 155.3], 2.5);
});

describe('after the status date moves to day 100', () => {
  const statusDate = addDays(TODAY, 100);

  test('an unstarted task varies from the cutoff', () => {
    expectLengthsNear(getQuantileLengths({ statusDate, tasks: { A: 100 } }), [205.5, 214.5], 1.5);
  });

  test.each([
    ['stored days left', { durationDays: 120, percentComplete: 10, remainingWork: { days: 100, from: '2027-02-01' } }],
    ['the days that its percent leaves', { durationDays: 125, percentComplete: 20 }],
    ['the rest of its duration', { durationDays: 200, percentComplete: 90 }],
  ])('a started task varies only %s', (_description, task) => {
    const tasks = { A: { ...task, actualStart: TODAY } };

    expectLengthsNear(getQuantileLengths({ statusDate, tasks }), [205.5, 214.5], 1.5);
  });

  test('a pinned task that the cutoff moved varies from the cutoff', () => {
    const tasks = { A: { durationDays: 100, pinnedDates: { start: TODAY, finish: addDays(TODAY, 99) } } };

    expectLengthsNear(getQuantileLengths({ statusDate, tasks }), [205.5, 214.5], 1.5);
  });

  test('finished work adds no spread', () => {
    const tasks = {
      A: { durationDays: 90, percentComplete: 100, actualStart: TODAY, actualFinish: addDays(TODAY, 99) },
      B: 100,
    };

    expectLengthsNear(getQuantileLengths({ statusDate, tasks, dependencies: [['A', 'B']] }), [205.5, 214.5], 1.5);
  });
});

describe('a chain of 25 tasks of 20 days', () => {
  const names = Array.from({ length: 25 }, (_value, index) => `T${index}`);
  const spec = {
    tasks: Object.fromEntries(names.map((name) => [name, 20])),
    dependencies: names.slice(1).map((name, index) => [names[index], name]),
  };

  test('with independent draws has the quantiles of a normal sum', () => {
    // The mean is 500 × 4/3, and the standard deviation 20 × √(25/18) = 23.6.
    expectLengthsNear(
      getQuantileLengths(spec, { defaultRange: UP_TO_DOUBLE, sharedProbability: 0 }),
      [666.7, 686.5],
      3,
    );
  });

  test('with one shared draw has the quantiles of a single task', () => {
    expectLengthsNear(
      getQuantileLengths(spec, { defaultRange: UP_TO_DOUBLE, sharedProbability: 1 }),
      [646.4, 776.4],
      10,
    );
  });

  test('by default has a later quantile than independent draws', () => {
    expect(getQuantileLengths(spec, { defaultRange: UP_TO_DOUBLE })[1]).toBeGreaterThan(730);
  });
});

test('two independent parallel tasks have the quantiles of their maximum', () => {
  // The chance of at most x is (1 − (2 − x)²)², so x = 2 − √(1 − √p).
  const options = { defaultRange: UP_TO_DOUBLE, sharedProbability: 0 };

  expectLengthsNear(getQuantileLengths({ tasks: { A: 100, B: 100 } }, options), [145.9, 167.5], 2.5);
});

test('a much shorter parallel task is never critical', () => {
  expect(runSimulation(buildProject({ tasks: { Long: 20, Short: 5 } })).criticalCounts).toEqual([1000, 0]);
});

test('only the days left of started work vary', () => {
  const tasks = { A: { durationDays: 100, percentComplete: 90, actualStart: '2027-01-04' } };

  const { finishDays } = runSimulation(buildProject({ calendar: EVERY_DAY, tasks, statusDate: '2027-04-04' }));

  expect(finishDays.at(-1) - finishDays[0]).toBeLessThanOrEqual(4);
});

test.each([
  ['FNLT', { constraintType: 'FNLT', constraintDate: '2027-04-14' }],
  ['MFO', { constraintType: 'MFO', constraintDate: '2027-04-14' }],
  ['MSO', { constraintType: 'MSO', constraintDate: '2027-04-14' }],
  ['a pin', { pinnedDates: { start: '2027-04-14', finish: '2027-04-14' } }],
])('%s on day 101 does not hide the risk of its predecessor', (_description, fields) => {
  const tasks = { A: 100, B: { durationDays: 1, durationRange: { bestDays: 1, worstDays: 1 }, ...fields } };

  expectLengthsNear(getQuantileLengths({ tasks, dependencies: [['A', 'B']] }), [106.5, 115.5], 1.5);
});

test('MFO keeps a task from finishing early', () => {
  const tasks = { A: { durationDays: 100, constraintType: 'MFO', constraintDate: '2027-06-01' } };

  expect(runSimulation(buildProject({ calendar: EVERY_DAY, tasks })).finishDays[0]).toBe(toEpochDay('2027-06-01'));
});

test('zero ranges give the planned date of a plan with no conflict', () => {
  fc.assert(
    fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), fc.boolean(), (project, isMilestone) => {
      fc.pre(countDiagnosticErrors(project) === 0);
      const milestoneIndex = isMilestone ? (listOpenMilestones(project).at(-1)?.index ?? null) : null;

      const { finishDays } = runSimulation(project, { milestoneIndex, runCount: 2, defaultRange: { low: 1, high: 1 } });

      expect(finishDays).toEqual([0, 1].map(() => getFinishDay(project, milestoneIndex)));
    }),
    { seed: 16, numRuns: 300 },
  );
});

test('the result is deterministic', () => {
  const project = buildProject({ tasks: { A: 10, B: 9 } });

  expect(runSimulation({ ...project })).toEqual(runSimulation(project));
});

test('the histogram counts every run once', () => {
  const project = buildProject({ tasks: { Cure: { durationDays: 200, isElapsed: true } } });

  const bins = buildHistogram(runSimulation(project), getCalendarTime(project));

  expect(bins.reduce((total, { runCount }) => total + runCount, 0)).toBe(1000);
});
