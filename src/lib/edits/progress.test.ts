import { buildProject, type ProjectSpec, type TaskSpec } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { getTask } from '../model/outline';
import {
  applyProgressChange,
  changeProgress,
  getDaysLeft,
  getProgressContext,
  getSteppedPercent,
  type ProgressChange,
} from './progress';

const TODAY = '2027-01-13';
const STARTED = { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' };
const DONE = { ...STARTED, percentComplete: 100, actualFinish: '2027-01-08' };

function buildPlan(task: TaskSpec, spec: ProjectSpec = {}) {
  return buildProject({ statusDate: '2027-01-06', tasks: { A: task }, ...spec });
}

function applyChanges(task: TaskSpec, changes: ProgressChange[], spec?: ProjectSpec) {
  const project = buildPlan(task, spec);
  const context = getProgressContext(project, 'A', TODAY);
  return changes.reduce(
    (fields, change) => ({ ...fields, ...applyProgressChange(fields, change, context) }),
    getTask(project, 'A'),
  );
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
  test('an actual finish sets 100% and an actual start that is not after it', () => {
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
  test('sets the duration to the elapsed time plus the days left, and recalculates the percent', () => {
    const task = applyChanges(STARTED, [{ kind: 'days-left', daysLeft: 6 }]);

    expect(task).toMatchObject({ durationDays: 8, percentComplete: 25 });
  });

  test('a percent that is not whole does not add a day to the finish', () => {
    const project = changeProgress(buildPlan(STARTED), 'A', { kind: 'days-left', daysLeft: 4 }, TODAY);

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-11']);
  });

  test.each([0.5, 1, 4, 7, 130])('%d reads back unchanged', (daysLeft) => {
    const context = getProgressContext(buildPlan(STARTED), 'A', TODAY);

    const fields = applyProgressChange(context.plannedNode.task, { kind: 'days-left', daysLeft }, context);

    expect(getDaysLeft(fields, context)).toBe(daysLeft);
  });

  test('on an unstarted task it changes only the duration', () => {
    const task = applyChanges(5, [{ kind: 'days-left', daysLeft: 3 }]);

    expect(task).toMatchObject({ durationDays: 3, percentComplete: 0, actualStart: null });
  });

  test('0 completes the task', () => {
    expect(applyChanges(STARTED, [{ kind: 'days-left', daysLeft: 0 }]).percentComplete).toBe(100);
  });
});
