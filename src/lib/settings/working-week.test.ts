import { createDisplayFormat } from '../text/display-format';
import { describeWorkingDays, formatWorkingHours, listCalendarPresets, parseWorkingHours } from './working-week';

const format = createDisplayFormat('en-GB', '2027-01-04');

test.each([
  [[1, 2, 3, 4, 5], 'Monday to Friday'],
  [[0, 1, 2, 3, 6], 'Saturday to Wednesday'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('%j is described as %s', (workingDays, expectedText) => {
  expect(describeWorkingDays(workingDays, format)).toBe(expectedText);
});

test('a default that is a standard week is offered once, first', () => {
  expect(listCalendarPresets([1, 2, 3, 4, 5, 6]).map((week) => week.length)).toEqual([6, 5, 7]);
});

test.each(['7.5', '7,5', ' 7:30 ', '7h 30m', '7.5 H'])('"%s" is 7.5 hours', (text) => {
  expect(parseWorkingHours(text)).toEqual({ hours: 7.5 });
});

test.each(['', 'eight', '0', '-8', '24.5', '50%'])('"%s" is refused', (text) => {
  expect(parseWorkingHours(text)).toEqual({ error: expect.any(String) });
});

test('formatted hours parse back to the same minute', () => {
  for (let minutes = 15; minutes <= 24 * 60; minutes++) {
    expect(parseWorkingHours(formatWorkingHours(minutes / 60, ',')).hours).toBe(minutes / 60);
  }
});
