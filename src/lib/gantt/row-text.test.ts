import { buildProject } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { createDisplayFormat } from '../text/display-format';
import { describeRow, getCellText, getRowCaption } from './row-text';

const FORMAT = createDisplayFormat('en-US', '2027-01-04');

test.each([
  [0.25, '0.25d'],
  [12.25, '12.3d'],
  [239.75, '240d'],
])('a duration of %d days fits its cell as "%s"', (durationDays, expectedText) => {
  const project = buildProject({ tasks: { A: durationDays } });

  expect(getCellText(project, getScheduledTask(project, 'A'), 'duration', FORMAT)).toBe(expectedText);
});

test('the caption of a milestone has no duration', () => {
  const project = buildProject({ tasks: { Keys: 0 } });

  expect(getRowCaption(project, getScheduledTask(project, 'Keys'), FORMAT)).toBe('1 · Jan 4');
});

test('the sentence for late work gives its progress and says that it is late', () => {
  const project = buildProject({ tasks: { Dig: { durationDays: 2, percentComplete: 50, actualStart: '2027-01-04' } } });

  expect(describeRow(project, getScheduledTask(project, 'Dig'), FORMAT, '2027-02-01')).toBe(
    'Dig, task 1, 2 days, Mon, January 4 to Tue, January 5, 50% complete, late, critical, no float',
  );
});
