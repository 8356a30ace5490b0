import { buildBaselinedProject } from '@test/builders/baselined-project';

import { toEpochDay } from '../calendar/epoch-day';
import {
  describeFinishVariance,
  getBaselineSpans,
  getFinishVarianceDays,
  getProjectFinishVarianceDays,
} from './baseline-variance';

test('a summary spans the baselines of its descendants', () => {
  const project = buildBaselinedProject({
    tasks: { S: { children: { A: 2, T: { children: { B: 2 } } } } },
    dependencies: [['A', 'B']],
  });

  expect(getBaselineSpans(project)[0]).toMatchObject({
    startDay: toEpochDay('2027-01-04'),
    finishDay: toEpochDay('2027-01-07'),
  });
});

test.each([
  [7, 2],
  [5, 0],
  [4, -1],
])('a 5-day task that now takes %d days has a finish variance of %d working days', (durationDays, expectedDays) => {
  const project = buildBaselinedProject({ tasks: { A: durationDays } }, { tasks: { A: 5 } });

  expect(getFinishVarianceDays(project, 0)).toBe(expectedDays);
});

test('a task added after the baseline has no variance', () => {
  expect(getFinishVarianceDays(buildBaselinedProject({ tasks: { A: 1, B: 1 } }, { tasks: { A: 1 } }), 1)).toBeNull();
});

test('the project variance is measured against a deleted last task too', () => {
  const project = buildBaselinedProject({ tasks: { A: 1 } }, { tasks: { A: 1, B: 3 } });

  expect(getProjectFinishVarianceDays(project)).toBe(-2);
});

test.each([
  [2, '2 days after baseline'],
  [0, 'On baseline'],
  [-1, '1 day before baseline'],
])('a variance of %d reads "%s"', (varianceDays, expectedText) => {
  expect(describeFinishVariance(varianceDays)).toBe(expectedText);
});

test('a variance across only non-working days is counted in calendar days', () => {
  const calendars = { Daily: { workingDays: [0, 1, 2, 3, 4, 5, 6] } };
  const createTasks = (durationDays: number) => ({ A: { durationDays, calendarId: 'Daily' } });

  const project = buildBaselinedProject({ calendars, tasks: createTasks(7) }, { tasks: createTasks(5) });

  expect(getProjectFinishVarianceDays(project)).toBe(2);
});

test('a pinned summary is on its baseline when that is saved', () => {
  const pinnedDates = { start: '2027-01-04', finish: '2027-01-29' };

  const project = buildBaselinedProject({ tasks: { S: { pinnedDates, children: { A: 1 } } } });

  expect(getFinishVarianceDays(project, 0)).toBe(0);
  expect(getProjectFinishVarianceDays(project)).toBe(0);
});

test('a summary that ends with a start milestone is on its baseline when that is saved', () => {
  const project = buildBaselinedProject({
    tasks: { S: { children: { A: 5, M: { durationDays: 0, isStartMilestone: true } } } },
    dependencies: [['A', 'M']],
  });

  expect(getFinishVarianceDays(project, 0)).toBe(0);
});
