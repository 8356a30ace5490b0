import fc from 'fast-check';

import { buildProject, type ProjectSpec, type TaskSpec } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';
import { getTask } from '../model/outline';
import { parseProject, serializeProject } from '../formats/gan/gan-document';
import type { Project } from '../model/types';
import { getCutoffInstant } from '../schedule/reference-date';
import { getDaysLeft } from '../schedule/days-left';
import {
  addProgressChange,
  changeProgress,
  getProgressContext,
  getSteppedPercent,
  reopenTask,
  saveProgressDraft,
  type ProgressChange,
} from './progress';

const TODAY = '2027-01-13';
const STARTED = { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' };
const DONE = { ...STARTED, percentComplete: 100, actualFinish: '2027-01-08' };

function buildPlan(task: TaskSpec, spec: ProjectSpec = {}) {
  return buildProject({ statusDate: '2027-01-06', tasks: { A: task }, ...spec });
}

function fillForm(project: Project, changes: ProgressChange[], today = TODAY) {
  const context = getProgressContext(project, 'A', today);
  return saveProgressDraft(
    changes.reduce((draft, change) => addProgressChange(draft, change, context), {}),
    context,
  );
}

function applyChanges(task: TaskSpec, changes: ProgressChange[], spec?: ProjectSpec) {
  return getTask(fillForm(buildPlan(task, spec), changes), 'A');
}

function readDaysLeft(project: Project) {
  return getDaysLeft(project, getScheduledTask(project, 'A'), getCutoffInstant(project, TODAY));
}

describe('percent complete', () => {
  test('fills the actual start with the planned start, which the status date has not moved', () => {
    expect(applyChanges(5, [{ kind: 'percent', percentComplete: 20 }]).actualStart).toBe('2027-01-04');
  });

  test('fills the actual start with the reference date when work starts early', () => {
    const task = applyChanges(5, [{ kind: 'percent', percentComplete: 20 }], { start: '2027-02-01' });

    expect(task.actualStart).toBe('2027-01-06');
  });

  test.each([
    ['the status date', '2027-01-06', '2027-01-06'],
    ['today when there is no status date', null, TODAY],
    ['the actual start when that is later', '2027-01-01', '2027-01-04'],
  ])('100 fills the actual finish with %s', (_description, statusDate, expectedFinish) => {
    const task = applyChanges(STARTED, [{ kind: 'percent', percentComplete: 100 }], { statusDate });

    expect(task.actualFinish).toBe(expectedFinish);
  });

  test('lowering it from 100 clears the actual finish', () => {
    expect(applyChanges(DONE, [{ kind: 'percent', percentComplete: 95 }]).actualFinish).toBeNull();
  });

  test('lowering it to 0 keeps a saved actual start', () => {
    expect(applyChanges(STARTED, [{ kind: 'percent', percentComplete: 0 }]).actualStart).toBe('2027-01-04');
  });

  test('raising it and lowering it back leaves an unstarted task unstarted', () => {
    const task = applyChanges(5, [
      { kind: 'percent', percentComplete: 5 },
      { kind: 'percent', percentComplete: 0 },
    ]);

    expect(task.actualStart).toBeNull();
  });

  test('a value over 100 is refused', () => {
    expect(() => changeProgress(buildPlan(5), 'A', { kind: 'percent', percentComplete: 105 }, TODAY)).toThrow(
      'Percent complete must be from 0 to 100',
    );
  });
});

test.each([
  [60, 1, 65],
  [33, 1, 35],
  [33, -1, 30],
  [0, -1, 0],
  [100, 1, 100],
] as const)('%d percent stepped by %d is %d', (percentComplete, direction, expectedPercent) => {
  expect(getSteppedPercent(percentComplete, direction)).toBe(expectedPercent);
});

describe('actual dates', () => {
  test('an actual finish before the planned start completes the task on that date', () => {
    const task = applyChanges(5, [{ kind: 'actual-finish', date: '2027-01-01' }]);

    expect(task).toMatchObject({ percentComplete: 100, actualStart: '2027-01-01', actualFinish: '2027-01-01' });
  });

  test('an actual finish before the actual start is refused', () => {
    expect(() => changeProgress(buildPlan(STARTED), 'A', { kind: 'actual-finish', date: '2027-01-01' }, TODAY)).toThrow(
      'Actual finish cannot be earlier than actual start',
    );
  });

  test('clearing an unsaved actual finish restores the saved percent', () => {
    const task = applyChanges(STARTED, [{ kind: 'done' }, { kind: 'actual-finish', date: null }]);

    expect(task).toMatchObject({ percentComplete: 40, actualFinish: null });
  });

  test('clearing a saved actual finish lowers the percent by one step', () => {
    expect(applyChanges(DONE, [{ kind: 'actual-finish', date: null }]).percentComplete).toBe(95);
  });

  test('clearing the actual start clears all progress', () => {
    const task = applyChanges(DONE, [{ kind: 'actual-start', date: null }]);

    expect(task).toMatchObject({ percentComplete: 0, actualStart: null, actualFinish: null });
  });

  test('a completed milestone has one actual date', () => {
    expect(applyChanges(0, [{ kind: 'done' }])).toMatchObject({
      actualStart: '2027-01-06',
      actualFinish: '2027-01-06',
    });
  });
});

describe('done as planned', () => {
  test.each([
    ['uses the planned dates', '2027-01-20', '2027-01-08'],
    ['caps the finish at the reference date', '2027-01-06', '2027-01-06'],
  ])('%s', (_description, statusDate, actualFinish) => {
    const task = applyChanges(5, [{ kind: 'done-as-planned' }], { statusDate });

    expect(task).toMatchObject({ percentComplete: 100, actualStart: '2027-01-04', actualFinish });
  });
});

describe('days left', () => {
  const buildDigPlan = (task: TaskSpec, statusDate: string | null = null) =>
    buildProject({ start: '2027-03-01', statusDate, tasks: { A: task } });

  describe('on a started task', () => {
    const task = applyChanges(STARTED, [{ kind: 'days-left', daysLeft: 6 }]);

    test('stores the remaining work', () => {
      expect(task.remainingWork).toEqual({ days: 6, from: '2027-01-06T00:00' });
    });

    test('keeps the duration', () => {
      expect(task.durationDays).toBe(5);
    });
  });

  test('runs from the cutoff', () => {
    const project = changeProgress(buildPlan(STARTED), 'A', { kind: 'days-left', daysLeft: 4 }, TODAY);

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-11']);
  });

  describe('typed before the actual start', () => {
    const changes: ProgressChange[] = [
      { kind: 'days-left', daysLeft: 3 },
      { kind: 'actual-start', date: '2027-03-01' },
    ];
    const project = fillForm(buildDigPlan(10), changes, '2027-03-08');

    test('runs from the cutoff', () => {
      expect(getDates(project, 'A')).toEqual(['2027-03-01', '2027-03-10']);
    });

    test('suggests the worked fraction as the percent', () => {
      expect(getTask(project, 'A').percentComplete).toBe(63);
    });
  });

  test('stays the same when the status date moves a week', () => {
    const project = changeProgress(buildPlan(STARTED), 'A', { kind: 'days-left', daysLeft: 3 }, TODAY);

    expect(readDaysLeft({ ...project, statusDate: '2027-01-13' })).toBe(3);
  });

  test('with no stored value, it is the working time from the cutoff to the finish', () => {
    const project = buildDigPlan({ durationDays: 10, percentComplete: 80, actualStart: '2027-03-01' }, '2027-03-03');

    expect(readDaysLeft(project)).toBe(8);
  });

  test('an overdue task with no status date has the days that its percent leaves', () => {
    expect(readDaysLeft(buildPlan(STARTED, { statusDate: null }))).toBe(3);
  });

  test('keeps an entered percent', () => {
    const task = applyChanges(STARTED, [
      { kind: 'percent', percentComplete: 10 },
      { kind: 'days-left', daysLeft: 1 },
    ]);

    expect(task.percentComplete).toBe(10);
  });

  test('a larger value lowers the percent to the worked fraction', () => {
    expect(applyChanges(STARTED, [{ kind: 'days-left', daysLeft: 18 }]).percentComplete).toBe(10);
  });

  test.each([
    [3, 80],
    [8, 80],
    [18, 64],
  ])('%d in place of 8 turn a percent of 80, which is ahead of time, into %d', (daysLeft, expectedPercent) => {
    const task = { durationDays: 10, percentComplete: 80, actualStart: '2027-01-04' };

    expect(applyChanges(task, [{ kind: 'days-left', daysLeft }]).percentComplete).toBe(expectedPercent);
  });

  test('a corrected value restores the percent', () => {
    const project = changeProgress(buildPlan(STARTED), 'A', { kind: 'days-left', daysLeft: 0.5 }, TODAY);

    expect(getTask(fillForm(project, [{ kind: 'days-left', daysLeft: 3 }]), 'A').percentComplete).toBe(40);
  });

  test('0 completes the task', () => {
    expect(applyChanges(STARTED, [{ kind: 'days-left', daysLeft: 0 }]).percentComplete).toBe(100);
  });

  test('fewer than the duration start a task that was due to have started', () => {
    const task = applyChanges(5, [{ kind: 'days-left', daysLeft: 3 }]);

    expect(task).toMatchObject({ percentComplete: 40, actualStart: '2027-01-04' });
  });

  test('the whole duration leaves a task that was due to have started unstarted', () => {
    expect(applyChanges(5, [{ kind: 'days-left', daysLeft: 5 }]).actualStart).toBeNull();
  });

  test('an intermediate 0 before 0.5 leaves a future task unstarted', () => {
    const changes: ProgressChange[] = [
      { kind: 'days-left', daysLeft: 0 },
      { kind: 'days-left', daysLeft: 0.5 },
    ];

    const task = applyChanges(5, changes, { start: '2027-01-11' });

    expect(task).toMatchObject({ percentComplete: 0, actualStart: null, remainingWork: { days: 0.5 } });
  });

  test.each([-1, NaN, 4000])('%d is refused', (daysLeft) => {
    expect(() => applyChanges(STARTED, [{ kind: 'days-left', daysLeft }])).toThrow('Days left must be from 0 to 3650');
  });
});

describe('stopped until', () => {
  const PAUSED = { ...STARTED, remainingWork: { days: 3, from: '2027-01-18' } };

  test('moves the days left to that date', () => {
    const project = fillForm(buildPlan(STARTED), [{ kind: 'stopped-until', date: '2027-01-18' }]);

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-20']);
  });

  test('is kept when the days left change', () => {
    const task = applyChanges(PAUSED, [{ kind: 'days-left', daysLeft: 1 }]);

    expect(task.remainingWork).toEqual({ days: 1, from: '2027-01-18' });
  });

  test('clearing it resumes the work at the cutoff', () => {
    const project = fillForm(buildPlan(PAUSED), [{ kind: 'stopped-until', date: null }]);

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-08']);
  });

  test('a date before the cutoff is refused', () => {
    expect(() => applyChanges(STARTED, [{ kind: 'stopped-until', date: '2027-01-05' }])).toThrow('still to come');
  });
});

test('raising the percent and lowering it back keeps a picked actual start', () => {
  const task = applyChanges(5, [
    { kind: 'actual-start', date: '2027-01-04' },
    { kind: 'percent', percentComplete: 5 },
    { kind: 'percent', percentComplete: 0 },
  ]);

  expect(task.actualStart).toBe('2027-01-04');
});

test('an imported time of the actual start is unchanged by a change of percent', () => {
  const task = applyChanges({ ...STARTED, actualStart: '2027-01-04T13:00' }, [
    { kind: 'percent', percentComplete: 100 },
  ]);

  expect(task.actualStart).toBe('2027-01-04T13:00');
});

test.each([
  ['63%', { ...STARTED, percentComplete: 63, remainingWork: { days: 2, from: '2027-01-06' } }],
  ['an unstarted task', 5],
  ['a milestone', 0],
])('unchecking restores %s after the project is saved and parsed', (_description, task) => {
  const project = buildPlan(task);
  const storedProject = parseProject(serializeProject(changeProgress(project, 'A', { kind: 'done' }, TODAY)));

  expect(reopenTask(storedProject, 'A').tasks).toEqual(project.tasks);
});

test('the result does not depend on the order in which the fields are filled', () => {
  const start = fc
    .constantFrom('2027-01-01', '2027-01-04', '2027-01-05')
    .map((date) => ({ kind: 'actual-start', date }));
  const running = fc.tuple(
    start,
    fc.integer({ min: 0, max: 99 }).map((percentComplete) => ({ kind: 'percent', percentComplete })),
    fc.constantFrom(0.5, 3, 20).map((daysLeft) => ({ kind: 'days-left', daysLeft })),
    fc.constantFrom(null, '2027-01-18').map((date) => ({ kind: 'stopped-until', date })),
    fc.constant({ kind: 'actual-finish', date: null }),
  );
  const finished = fc.tuple(
    start,
    fc.constant({ kind: 'percent', percentComplete: 100 }),
    fc.constant({ kind: 'days-left', daysLeft: 0 }),
    fc.constantFrom('2027-01-05', '2027-01-12').map((date) => ({ kind: 'actual-finish', date })),
  );
  const orders = fc
    .oneof(running, finished)
    .chain((changes) => fc.subarray(changes))
    .chain((changes) => fc.tuple(fc.constant(changes), fc.shuffledSubarray(changes, { minLength: changes.length })));

  fc.assert(
    fc.property(
      fc.constantFrom(5, STARTED, DONE),
      fc.constantFrom(null, '2027-01-06'),
      orders,
      (task, statusDate, [first, second]) => {
        expect(applyChanges(task, second, { statusDate })).toEqual(applyChanges(task, first, { statusDate }));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
