import { buildBaselinedProject } from '@test/builders/baselined-project';

import { getProjectProgress, getTaskProgresses } from './planned-progress';

const STARTED = { durationDays: 10, percentComplete: 20, actualStart: '2027-01-04' };

describe('done and planned percentages', () => {
  const project = buildBaselinedProject({
    tasks: { S: { children: { A: STARTED } }, B: 10 },
    dependencies: [['A', 'B']],
  });

  test('are weighted by duration', () => {
    expect(getProjectProgress(project, '2027-01-11')).toEqual({ donePercent: 10, plannedPercent: 25 });
  });

  test('roll up to a summary', () => {
    expect(getTaskProgresses(project, '2027-01-11')[0]).toEqual({ donePercent: 20, plannedPercent: 50 });
  });
});

test('a task added after the baseline counts as on plan', () => {
  const project = buildBaselinedProject({ tasks: { A: 10, B: STARTED } }, { tasks: { A: 10 } });

  expect(getProjectProgress(project, '2027-01-04')).toEqual({ donePercent: 10, plannedPercent: 10 });
});

test('a plan of only milestones counts each once', () => {
  const project = buildBaselinedProject({ tasks: { A: 0, B: 0 }, dependencies: [['A', 'B', 'FS', 5]] });

  expect(getProjectProgress(project, '2027-01-05').plannedPercent).toBe(50);
});
