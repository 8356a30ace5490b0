import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { getSchedule } from '../schedule/calculate-schedule';
import { duplicateTask } from './duplicate-task';

const copyTask = (project, taskId) => duplicateTask(project, taskId, 'copy', createSequentialIds());

test('a summary is copied with its children and only the links among them', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1, B: 1 } }, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  const editedProject = copyTask(project, 'S');

  expect(getOutlineLines(editedProject)).toEqual(['S', '  A', '  B', 'S copy', '  A', '  B', 'C']);
  expect(getLinkLines(editedProject)).toEqual(['A FS B', 'B FS C', 'A FS B']);
  expect(editedProject.dependencies[2].predecessorId).toBe(editedProject.tasks[4].id);
});

test('a copy keeps its resources but has no progress or actual cost', () => {
  const project = buildProject({
    tasks: { A: { percentComplete: 50, actualStart: '2027-01-04' } },
    resources: { R: {} },
    assignments: [['A', 'R', { units: 2, actualCost: 500 }]],
  });

  const { tasks, assignments } = copyTask(project, 'A');

  expect(tasks[1]).toMatchObject({ percentComplete: 0, actualStart: null });
  expect(assignments[1]).toMatchObject({ taskId: 'copy', resourceId: 'R', units: 2, actualCost: null });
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

test('a copy has no external ID, code, remaining work or money spent', () => {
  const remainingWork = { days: 1, from: '2027-01-05' };
  const project = buildProject({
    tasks: { A: { externalId: '7', code: 'A100', remainingWork, actualFixedCost: 900 } },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { externalId: '8' }]],
  });

  const { tasks, assignments } = copyTask(project, 'A');

  expect(tasks[1]).toMatchObject({ externalId: null, code: null, remainingWork: null, actualFixedCost: null });
  expect(assignments[1].externalId).toBeNull();
});
