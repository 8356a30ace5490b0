import { buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';

import { toEpochDay } from '../calendar/epoch-day';
import { summarizeProject } from './project-summary';

const DONE = { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' };

test.each([
  ['on plan', buildProject({ tasks: { A: 5 } }), '2027-01-04', 0],
  ['empty', buildProject({}), '2027-03-01', 0],
  ['finished', buildProject({ tasks: { A: DONE } }), '2027-03-01', 0],
  ['behind its baseline', buildBaselinedProject({ tasks: { A: 8 } }, { tasks: { A: 5 } }), '2027-01-04', 3],
  ['past its Finish by', buildProject({ tasks: { A: 5 }, finishBy: '2027-01-06' }), '2027-01-04', 2],
  ['overdue', buildProject({ tasks: { A: 5 } }), '2027-01-12', 2],
])('lateDays of a project that is %s', (_, project, today, expectedDays) => {
  expect(summarizeProject(project, today).lateDays).toBe(expectedDays);
});

test('the next milestone is the earliest unfinished, active one', () => {
  const project = buildProject({
    tasks: {
      Start: { durationDays: 0, ...DONE },
      Cancelled: { durationDays: 0, isActive: false },
      A: 2,
      B: 5,
      Handover: 0,
      Watertight: 0,
    },
    dependencies: [
      ['A', 'Watertight'],
      ['B', 'Handover'],
    ],
  });

  const { nextMilestone } = summarizeProject(project, '2027-01-04');

  expect(nextMilestone).toEqual({ name: 'Watertight', day: toEpochDay('2027-01-05') });
});
