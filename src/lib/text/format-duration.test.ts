import { buildProject } from '@test/builders/build-project';

import { toMinutes } from '../calendar/durations';
import { formatDuration, formatLength } from './format-duration';
import { getDurationStyle, parseTimeSpan } from './parse-duration';

const project = buildProject();

test.each([
  [0, false, '0 days'],
  [0.125, false, '1 hour'],
  [-0.5, false, '−4 hours'],
  [1 / 24, false, '20 min'],
  [2.5, false, '2.5 days'],
  [2.125, false, '2d 1h'],
  [3, true, '3 calendar days'],
  [0.5, true, '12 hours on the clock'],
])('%d days with isElapsed %s reads "%s"', (days, isElapsed, expectedText) => {
  expect(formatDuration(project, days, isElapsed)).toBe(expectedText);
});

test('every length up to three days parses back to the same minute', () => {
  for (let minutes = -1440; minutes <= 1440; minutes++) {
    const days = parseTimeSpan(formatLength(project, minutes / 480), getDurationStyle(project))?.value;

    expect(toMinutes(project, days)).toBeCloseTo(minutes);
  }
});
