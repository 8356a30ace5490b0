import { buildProject } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { describeFloat, explainFloat } from './float-sentences';

const project = buildProject({
  tasks: {
    Long: 10,
    First: 3,
    Side: 1,
    Last: 2,
    Late: { durationDays: 4, deadline: '2027-01-05' },
    Done: { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' },
  },
  dependencies: [
    ['First', 'Last'],
    ['Side', 'Last'],
  ],
});

test.each([
  ['Long', 'no float', 'Any delay moves the project finish or misses a date that you set.'],
  ['First', '5 days of float', 'It can slip 5 days before it is critical, but any delay moves the next task.'],
  ['Side', '7 days of float', 'It can slip 7 days before it is critical, and 2 days before the next task moves.'],
  ['Last', '5 days of float', 'It can slip 5 days and no other task moves.'],
  ['Late', '2 days behind', 'It must gain 2 days to meet a deadline or constraint.'],
  ['Done', null, 'Finished work has no float.'],
])('the float of %s reads %j', (taskId, expectedText, expectedMeaning) => {
  const node = getScheduledTask(project, taskId);

  expect(describeFloat(project, node)).toBe(expectedText);
  expect(explainFloat(project, node)).toBe(expectedMeaning);
});

test('a long float is given in whole days', () => {
  const longProject = buildProject({ tasks: { Long: 40, Short: 1.3 } });

  expect(describeFloat(longProject, getScheduledTask(longProject, 'Short'))).toBe('38 days of float');
});
