import { buildProject } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { toEpochDay } from '../calendar/epoch-day';
import { createDisplayFormat } from '../text/display-format';
import { describeTiming, describeWorkers } from './agenda-text';

const FORMAT = createDisplayFormat('en-GB', '2027-01-04');

test.each([
  ['2027-01-01', 'Starts Mon 4 Jan'],
  ['2027-01-04', 'Starts today'],
  ['2027-01-05', 'Until Wed 6 Jan'],
  ['2027-01-06', 'Due today'],
])('on %s, a task from Monday to Wednesday reads "%s"', (referenceDate, expectedText) => {
  const node = getScheduledTask(buildProject({ tasks: { A: 3 } }), 'A');

  expect(describeTiming(node, toEpochDay(referenceDate), FORMAT)).toBe(expectedText);
});

test('only work resources are named', () => {
  const project = buildProject({
    tasks: { A: 1 },
    resources: { Crew: {}, Sand: { type: 'material' }, Crane: {} },
    assignments: [
      ['A', 'Crew'],
      ['A', 'Sand'],
      ['A', 'Crane'],
    ],
  });

  expect(describeWorkers(project, 'A')).toBe('Crew and Crane');
});

test('the text of a paused task has its resume date', () => {
  const remainingWork = { days: 2, from: '2027-01-18' };
  const project = buildProject({ tasks: { A: { durationDays: 5, actualStart: '2027-01-04', remainingWork } } });

  expect(describeTiming(getScheduledTask(project, 'A'), toEpochDay('2027-01-06'), FORMAT)).toBe(
    'Stopped until Mon 18 Jan',
  );
});
