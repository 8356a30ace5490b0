import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { listLosses } from '../analysis/impact/losses';
import { projectSchema } from '../model/project-schema';
import { saveBaseline } from './baseline';
import { indentTasks } from './indent-tasks';

test('selected tasks go under the sibling above them, with their descendants', () => {
  const project = buildProject({ tasks: { A: 3, B: 1, S: { children: { C: 1 } }, D: 1, E: 1 } });

  const lines = getOutlineLines(indentTasks(project, ['B', 'S', 'C', 'E']));

  expect(lines).toEqual(['A', '  B', '  S', '    C', 'D', '  E']);
});

test('the first task of a summary cannot be indented', () => {
  const project = buildProject({ tasks: { A: 1, S: { children: { B: 1 } } } });

  expect(getRefusal(project, () => indentTasks(project, ['B'])).message).toBe('There is no task above to indent under');
});

test('only the link between a task and its new child is removed', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  expect(getLinkLines(indentTasks(project, ['C']))).toEqual(['A FS B']);
});

test('a new summary keeps the fields that a summary can hold', () => {
  const fields = { constraintType: 'SNET', constraintDate: '2027-02-01', deadline: '2027-03-01', notes: 'North side' };
  const project = buildProject({ tasks: { A: { durationDays: 3, ...fields }, B: 1 } });

  expect(indentTasks(project, ['B']).tasks[0]).toMatchObject({ type: 'summary', durationDays: 0, ...fields });
});

test('a task that follows a summary joins it, after its last task', () => {
  const project = buildProject({ tasks: { S: { children: { A: 1, B: 1 } }, C: 1 }, dependencies: [['S', 'C']] });

  expect(getLinkLines(indentTasks(project, ['C']))).toEqual(['B FS C']);
});

test('a task that already follows the last task of the summary gets no second link', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1 } }, C: 1 },
    dependencies: [
      ['S', 'C'],
      ['A', 'C'],
    ],
  });

  expect(getLinkLines(indentTasks(project, ['C']))).toEqual(['A FS C']);
});

test('an indent that would make a summary wait for its own successor is refused', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1 } }, B: 1, C: 1 },
    dependencies: [
      ['S', 'C'],
      ['C', 'B'],
    ],
  });

  expect(getRefusal(project, () => indentTasks(project, ['B'])).message).toBe('This link would create a loop');
});

test('a new summary keeps the actual cost of its assignments', () => {
  const project = buildProject({
    tasks: { A: { actualFixedCost: 500 }, B: 1 },
    resources: { R: {} },
    assignments: [['A', 'R', { actualCost: 12_000 }]],
  });

  expect(indentTasks(project, ['B']).tasks[0].actualFixedCost).toBe(12_500);
});

describe.each([
  ['assignment', buildProject({ tasks: { A: 1, B: 1 }, resources: { R: {} }, assignments: [['A', 'R']] })],
  ['progress', buildProject({ tasks: { A: { percentComplete: 50, actualStart: '2027-01-04' }, B: 1 } })],
  [
    'baseline',
    saveBaseline(buildProject({ tasks: { A: 1, B: 1 } }), { id: 'baseline', savedAt: '2027-01-01T09:00:00.000Z' }),
  ],
  ['constraint', buildProject({ tasks: { A: { constraintType: 'MSO', constraintDate: '2027-01-05' }, B: 1 } })],
  ['link', buildProject({ tasks: { P: 1, A: 1, B: 1 }, dependencies: [['P', 'A', 'FF']] })],
])('indenting under a task with %s', (loss, project) => {
  test('reports the loss', () => {
    expect(listLosses(project, indentTasks(project, ['B'])).map(({ kind }) => kind)).toEqual(['duration', loss]);
  });

  describe('the edited project', () => {
    const editedProject = indentTasks(project, ['B']);

    test('is valid', () => {
      expect(projectSchema.safeParse(editedProject).error).toBeUndefined();
    });

    test('has no baseline entry for the summary', () => {
      expect(editedProject.baselines[0]?.tasks.find(({ taskId }) => taskId === 'A')).toBeUndefined();
    });
  });
});
