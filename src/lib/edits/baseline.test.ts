import { addBaseline, BASELINE_TIMESTAMP, buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';

import { parseProject, serializeProject } from '../formats/gan/gan-document';
import { LIMITS } from '../model/limits';
import { activateBaseline, addNewTasksToBaseline, deleteBaseline, overwriteBaseline, renameBaseline } from './baseline';

const TWO_BASELINES = addBaseline(buildBaselinedProject({ tasks: { A: 4 } }, { tasks: { A: 2 } }), 'baseline-2');

test('a baseline holds the instants and cost of each task', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1.5 } } },
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['A', 'Crew']],
  });

  expect(addBaseline(project).baselines[0].tasks).toEqual([
    { taskId: 'A', start: '2027-01-04T08:00', finish: '2027-01-05T12:00', durationDays: 1.5, cost: 12_000 },
  ]);
});

test('a summary’s entry holds only its own price', () => {
  const project = buildProject({ tasks: { S: { fixedCost: 5, children: { A: { fixedCost: 7 } } } } });

  expect(addBaseline(project).baselines[0].tasks.map(({ cost }) => cost)).toEqual([5, 7]);
});

describe('a priced summary that ends with a milestone at the start of Monday', () => {
  const project = addBaseline(
    buildProject({
      tasks: { S: { fixedCost: 5, children: { A: 5, M: { durationDays: 0, isStartMilestone: true } } } },
      dependencies: [['A', 'M']],
    }),
  );

  test('finishes at the end of Friday', () => {
    expect(project.baselines[0].tasks[0].finish).toBe('2027-01-08T24:00');
  });

  test('is read from a file that stores the hours since Friday’s midnight', () => {
    const text = serializeProject(project).replace('2027-01-08T24:00', '2027-01-08T80:00');

    expect(parseProject(text).baselines).toEqual(project.baselines);
  });
});

test('an inactive task has no entry', () => {
  expect(addBaseline(buildProject({ tasks: { A: 1, B: { isActive: false } } })).baselines[0].tasks).toHaveLength(1);
});

test('a plan with no tasks cannot be baselined', () => {
  expect(() => addBaseline(buildProject())).toThrow('Add tasks before saving a baseline');
});

test('a new baseline is active', () => {
  expect(TWO_BASELINES.activeBaselineId).toBe('baseline-2');
});

test('a new baseline takes the next unused name', () => {
  expect(TWO_BASELINES.baselines).toMatchObject([{ name: 'Baseline' }, { name: 'Baseline 2' }]);
});

test('a baseline over the limit is refused', () => {
  let project = buildProject({ tasks: { A: 1 } });
  for (let index = 0; index < LIMITS.baselineCount; index++) project = addBaseline(project, `id-${index}`);

  expect(() => addBaseline(project)).toThrow('A project can have up to 20 baselines');
});

test('overwriting replaces only the entries', () => {
  expect(overwriteBaseline(TWO_BASELINES, 'baseline-1', BASELINE_TIMESTAMP).baselines[0]).toMatchObject({
    name: 'Baseline',
    tasks: [{ durationDays: 4 }],
  });
});

test('renaming changes only that baseline', () => {
  const { baselines } = renameBaseline(TWO_BASELINES, 'baseline-1', 'Contract');

  expect(baselines.map(({ name }) => name)).toEqual(['Contract', 'Baseline 2']);
});

test('the name of another baseline is refused', () => {
  expect(() => renameBaseline(TWO_BASELINES, 'baseline-1', 'Baseline 2')).toThrow('Another baseline has this name');
});

test('deleting the active baseline activates another', () => {
  const project = activateBaseline(TWO_BASELINES, 'baseline-1');

  expect(deleteBaseline(project, 'baseline-1').activeBaselineId).toBe('baseline-2');
});

test('deleting the only baseline leaves none active', () => {
  const project = deleteBaseline(buildBaselinedProject({ tasks: { A: 2 } }), 'baseline-1');

  expect(project).toMatchObject({ baselines: [], activeBaselineId: null });
});

test('adding new tasks does not change the existing entries', () => {
  const project = buildBaselinedProject({ tasks: { A: 4, B: 1 } }, { tasks: { A: 2 } });

  expect(addNewTasksToBaseline(project).baselines[0].tasks).toMatchObject([
    { taskId: 'A', durationDays: 2 },
    { taskId: 'B', durationDays: 1 },
  ]);
});

test('adding new tasks returns the same project when there are none', () => {
  const project = buildBaselinedProject({ tasks: { A: 2 } });

  expect(addNewTasksToBaseline(project)).toBe(project);
});
