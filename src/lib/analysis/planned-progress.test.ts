import { buildBaselinedProject } from '@test/builders/baselined-project';

import { getProgressReport } from './planned-progress';

const STARTED = { durationDays: 10, percentComplete: 20, actualStart: '2027-01-04' };

test('done and planned percentages are weighted by duration', () => {
  const project = buildBaselinedProject({
    tasks: { S: { children: { A: STARTED } }, B: 10 },
    dependencies: [['A', 'B']],
  });

  const report = getProgressReport(project, '2027-01-11');

  expect(report.project).toEqual({ donePercent: 10, plannedPercent: 25 });
  expect(report.tasks[0]).toEqual({ donePercent: 20, plannedPercent: 50 });
});

test('a task added after the baseline counts as on plan', () => {
  const project = buildBaselinedProject({ tasks: { A: 10, B: STARTED } }, { tasks: { A: 10 } });

  expect(getProgressReport(project, '2027-01-04').project).toEqual({ donePercent: 10, plannedPercent: 10 });
});

test('a plan of only milestones counts each once', () => {
  const project = buildBaselinedProject({ tasks: { A: 0, B: 0 }, dependencies: [['A', 'B', 'FS', 5]] });

  expect(getProgressReport(project, '2027-01-05').project.plannedPercent).toBe(50);
});
