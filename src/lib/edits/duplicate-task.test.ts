import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { getSchedule } from '../schedule/calculate-schedule';
import { duplicateTask } from './duplicate-task';

const copyTask = (project, taskId) => duplicateTask(project, taskId, 'copy', createSequentialIds());

describe('the copy of a summary', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1, B: 1 } }, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  const editedProject = copyTask(project, 'S');

  test('has its children', () => {
    expect(getOutlineLines(editedProject)).toEqual(['S', '  A', '  B', 'S copy', '  A', '  B', 'C']);
  });

  test('has only the links among them', () => {
    expect(getLinkLines(editedProject)).toEqual(['A FS B', 'B FS C', 'A FS B']);
  });

  test('links the copied tasks', () => {
    expect(editedProject.dependencies[2].predecessorId).toBe(editedProject.tasks[4].id);
  });
});

describe('the copy of a started task', () => {
  const project = buildProject({
    tasks: { A: { percentComplete: 50, actualStart: '2027-01-04' } },
    resources: { R: {} },
    assignments: [['A', 'R', { units: 2, actualCost: 500 }]],
  });

  const { tasks, assignments } = copyTask(project, 'A');

  test('has no progress', () => {
    expect(tasks[1]).toMatchObject({ percentComplete: 0, actualStart: null });
  });

  test('has its assignments without their actual cost', () => {
    expect(assignments[1]).toMatchObject({ taskId: 'copy', resourceId: 'R', units: 2, actualCost: null });
  });
});

test('a name of the maximum length is truncated to fit the suffix', () => {
  const name = 'x'.repeat(255);

  expect(copyTask(buildProject({ tasks: { A: { name } } }), 'A').tasks[1].name).toBe(`${name.slice(0, -5)} copy`);
});

test('a copy does not repeat an imported cycle', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1, B: 1 } } },
    dependencies: [
      ['A', 'B'],
      ['B', 'A'],
    ],
  });

  expect(getSchedule(copyTask(project, 'S')).graph.cycles).toHaveLength(1);
});

describe('the copy of an imported task', () => {
  const remainingWork = { days: 1, from: '2027-01-05' };
  const project = buildProject({
    tasks: { A: { externalId: '7', code: 'A100', remainingWork, actualFixedCost: 900 } },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { externalId: '8' }]],
  });

  const { tasks, assignments } = copyTask(project, 'A');

  test('has no external ID, code, remaining work or actual cost', () => {
    expect(tasks[1]).toMatchObject({ externalId: null, code: null, remainingWork: null, actualFixedCost: null });
  });

  test('has assignments with no external ID', () => {
    expect(assignments[1].externalId).toBeNull();
  });
});
