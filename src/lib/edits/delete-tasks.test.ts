import { buildProject } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { deleteTasks } from './delete-tasks';

const project = buildProject({
  tasks: { S: { children: { A: 2 } }, B: 1, C: 1 },
  dependencies: [
    ['A', 'B'],
    ['B', 'C'],
  ],
  resources: { R: {} },
  assignments: [['A', 'R']],
});

describe('deleting a summary', () => {
  const editedProject = deleteTasks(project, ['S']);

  test('deletes its children', () => {
    expect(getOutlineLines(editedProject)).toEqual(['B', 'C']);
  });

  test('deletes their links', () => {
    expect(getLinkLines(editedProject)).toEqual(['B FS C']);
  });

  test('deletes their assignments', () => {
    expect(editedProject.assignments).toEqual([]);
  });
});

test('a summary whose last child is deleted becomes a one-day task', () => {
  expect(deleteTasks(project, ['A']).tasks[0]).toMatchObject({ id: 'S', type: 'task', durationDays: 1 });
});

test('a deleted task keeps its baseline entry, which takes its name', () => {
  const entry = { taskId: 'A', start: '2027-01-04', finish: '2027-01-05', durationDays: 2, cost: 0 };
  const baselinedProject = buildProject({ tasks: { A: { name: 'Dig' } }, baseline: { tasks: [entry] } });

  expect(deleteTasks(baselinedProject, ['A']).baselines[0].tasks).toEqual([{ ...entry, deletedTaskName: 'Dig' }]);
});
