import { BASELINE_TIMESTAMP, buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';

import { addNewTasksToBaseline, clearBaseline, saveBaseline } from './baseline';

test('a baseline holds the dates and cost of each task, and no summaries', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 2 } } },
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['A', 'Crew']],
  });

  expect(saveBaseline(project, BASELINE_TIMESTAMP).baseline).toEqual({
    savedAt: BASELINE_TIMESTAMP,
    tasks: [{ taskId: 'A', start: '2027-01-04', finish: '2027-01-05', durationDays: 2, cost: 16_000 }],
  });
});

test('a plan with no tasks cannot be baselined', () => {
  expect(() => saveBaseline(buildProject(), BASELINE_TIMESTAMP)).toThrow('Add tasks before saving a baseline');
});

test('adding new tasks leaves the earlier entries as they were saved', () => {
  const project = buildBaselinedProject({ tasks: { A: 4, B: 1 } }, { tasks: { A: 2 } });

  expect(addNewTasksToBaseline(project).baseline.tasks).toMatchObject([
    { taskId: 'A', durationDays: 2 },
    { taskId: 'B', durationDays: 1 },
  ]);
});

test('adding new tasks returns the same project when there are none', () => {
  const project = buildBaselinedProject({ tasks: { A: 2 } });

  expect(addNewTasksToBaseline(project)).toBe(project);
});

test('clearing removes the baseline', () => {
  expect(clearBaseline(buildBaselinedProject({ tasks: { A: 2 } })).baseline).toBeNull();
});
