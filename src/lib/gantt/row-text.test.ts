import { buildProject } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { createDisplayFormat } from '../text/display-format';
import { getCellText } from './columns';
import { describeRow, getBarLabel, getRowCaption } from './row-text';

const FORMAT = createDisplayFormat('en-US', '2027-01-04');

test.each([
  [0.25, '2h'],
  [12.25, '12.3d'],
  [239.75, '240d'],
])('a duration of %d days fits its cell as "%s"', (durationDays, expectedText) => {
  const project = buildProject({ tasks: { A: durationDays } });

  expect(getCellText(project, getScheduledTask(project, 'A'), 'duration', FORMAT)).toBe(expectedText);
});

test('the caption of a milestone has no duration', () => {
  const project = buildProject({ tasks: { Keys: 0 } });

  expect(getRowCaption(project, getScheduledTask(project, 'Keys'), FORMAT, { fontSize: 11, maxWidth: 200 }).text).toBe(
    '1 · Jan 4',
  );
});

test.each([
  [200, '1.1.1 · 5d · Jan 3–Jan 7, ’00', ''],
  [142, '5d · Jan 3–Jan 7, ’00', '1.1.1'],
  [60, 'Jan 3–Jan 7, ’00', '1.1.1'],
])('a caption in %d points keeps its dates and year: "%s"', (maxWidth, text, omittedCode) => {
  const project = buildProject({ start: '2000-01-03', tasks: { A: { children: { B: { children: { C: 5 } } } } } });

  const caption = getRowCaption(project, getScheduledTask(project, 'C'), FORMAT, { fontSize: 11, maxWidth });

  expect(caption).toEqual({ text, omittedCode });
});

test('a bar’s label names one resource and counts the others', () => {
  const names = ['Crew', 'Crane', 'Pump', 'Skip'];
  const project = buildProject({
    tasks: { A: 1 },
    resources: Object.fromEntries(names.map((name) => [name, {}])),
    assignments: names.map((name) => ['A', name]),
  });

  expect(getBarLabel(project, getScheduledTask(project, 'A'))).toBe('Crew +3');
});

test.each(['variance', 'cost', 'resources'] as const)('the %s cell is empty when it does not apply', (column) => {
  const project = buildProject({ tasks: { A: 1 } });

  expect(getCellText(project, getScheduledTask(project, 'A'), column, FORMAT)).toBe('');
});

test('the sentence for late work includes its progress and lateness', () => {
  const project = buildProject({ tasks: { Dig: { durationDays: 2, percentComplete: 50, actualStart: '2027-01-04' } } });

  expect(describeRow(project, getScheduledTask(project, 'Dig'), FORMAT, '2027-02-01')).toBe(
    'Dig, task 1, 2 days, Mon, January 4 to Tue, January 5, 50% complete, late, critical, no float',
  );
});
