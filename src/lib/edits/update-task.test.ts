import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';
import { getDates } from '@test/builders/schedule-queries';

import { saveBaseline } from './baseline';
import { updateTask } from './update-task';

const changeTask = (project, changes) => updateTask(project, 'A', changes, () => 'child');

test.each([
  [3, { type: 'milestone', durationDays: 4 }, { type: 'milestone', durationDays: 0 }],
  [0, { type: 'milestone', durationDays: 4 }, { type: 'milestone', durationDays: 0 }],
  [3, { durationDays: 0 }, { type: 'milestone', durationDays: 0 }],
  [0, { type: 'task' }, { type: 'task', durationDays: 1 }],
  [0, { type: 'task', durationDays: 4 }, { type: 'task', durationDays: 4 }],
])('a task of %d days changed by %j becomes %j', (durationDays, changes, expected) => {
  expect(changeTask(buildProject({ tasks: { A: durationDays } }), changes).tasks[0]).toMatchObject(expected);
});

test('a finished task that becomes a milestone keeps its finish as its one actual date', () => {
  const project = buildProject({
    tasks: { A: { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-06' } },
  });

  expect(changeTask(project, { type: 'milestone' }).tasks[0].actualStart).toBe('2027-01-06');
});

test('saving the same values returns the same project', () => {
  const project = buildProject({ tasks: { A: 3 } });

  expect(changeTask(project, { name: 'A', type: 'task', durationDays: 3 })).toBe(project);
});

test('a summary with children cannot change its type', () => {
  const project = buildProject({ tasks: { A: { children: { B: 1 } } } });

  expect(getRefusal(project, () => changeTask(project, { type: 'task' })).fieldErrors.type).toMatch(
    /has tasks under it/,
  );
});

describe('choosing the type Summary', () => {
  const work = {
    durationDays: 4,
    percentComplete: 50,
    actualStart: '2027-01-05',
    constraintType: 'FNET',
    constraintDate: '2027-01-12',
  };
  const project = saveBaseline(
    buildProject({
      tasks: { P: 1, Q: 1, A: { ...work, notes: 'North side' }, B: 1 },
      dependencies: [
        ['P', 'A'],
        ['Q', 'A', 'FF'],
        ['A', 'B'],
      ],
      resources: { R: {} },
      assignments: [['A', 'R']],
    }),
    { id: 'baseline', savedAt: '2027-01-01T09:00:00.000Z' },
  );
  const editedProject = changeTask(project, { type: 'summary' });

  test('keeps the notes on the summary', () => {
    expect(editedProject.tasks[2]).toMatchObject({
      id: 'A',
      type: 'summary',
      constraintType: 'ASAP',
      notes: 'North side',
    });
  });

  test('moves the work to a first child', () => {
    expect(editedProject.tasks[3]).toMatchObject({ id: 'child', parentId: 'A', type: 'task', ...work });
  });

  test('moves the assignments to the child', () => {
    expect(editedProject.assignments[0].taskId).toBe('child');
  });

  test('moves the baseline entry to the child', () => {
    expect(editedProject.baselines[0].tasks.map(({ taskId }) => taskId)).toEqual(['P', 'Q', 'child', 'B']);
  });

  test('moves only the links into its finish to the child', () => {
    expect(editedProject.dependencies.map(({ successorId }) => successorId)).toEqual(['A', 'child', 'B']);
  });

  test('keeps the task’s dates', () => {
    expect(getDates(editedProject, 'A')).toEqual(getDates(project, 'A'));
  });

  test('keeps its successor’s dates', () => {
    expect(getDates(editedProject, 'B')).toEqual(getDates(project, 'B'));
  });
});

test('"Must start on" the date that a milestone shows moves nothing', () => {
  const project = buildProject({
    tasks: { P: 3, A: 0, S: 2 },
    dependencies: [
      ['P', 'A'],
      ['A', 'S'],
    ],
  });

  const editedProject = changeTask(project, { constraintType: 'MSO', constraintDate: getDates(project, 'A')[0] });

  expect(getDates(editedProject, 'S')).toEqual(getDates(project, 'S'));
});

describe('an imported task that becomes a summary', () => {
  const identity = { externalId: '17', code: 'A100' };
  const work = { durationDays: 3, isElapsed: true, fixedCost: 500 };

  const { tasks } = changeTask(buildProject({ tasks: { A: { ...identity, ...work } } }), { type: 'summary' });

  test('keeps its external ID and code', () => {
    expect(tasks[0]).toMatchObject({ ...identity, fixedCost: 0 });
  });

  test('moves its duration and price to its child', () => {
    expect(tasks[1]).toMatchObject({ ...work, externalId: null, code: null });
  });
});
