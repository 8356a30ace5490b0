import { formatShifts } from '../text/labels';
import { parseDayText } from './shifts-text';

test.each([
  ['', '08:00–12:00, 13:00–17:00'],
  ['4,5', '08:00–12:00, 13:00–13:30'],
  ['24', '00:00–24:00'],
  ['07:00-12:00, 13:00–16:30', '07:00–12:00, 13:00–16:30'],
  ['8-5', '08:00–17:00'],
  ['8-12, 1-5', '08:00–12:00, 13:00–17:00'],
  ['6am to 2pm', '06:00–14:00'],
  ['0730-1600', '07:30–16:00'],
  ['16:00-00:00', '16:00–24:00'],
  ['22:00-06:00', '22:00–30:00'],
])('%j is read as %s', (text, expectedShifts) => {
  expect(formatShifts(parseDayText(text, 8).intervals)).toBe(expectedShifts);
});

test.each([
  ['08:00-12:00, 11:00-15:00', 'Shifts cannot overlap'],
  ['8-25', 'Enter hours, such as 8, or shifts, such as 07:00–12:00, 13:00–16:00'],
  ['lots', 'Enter a number of hours, such as 8'],
])('%j is refused', (text, expectedError) => {
  expect(parseDayText(text, 8).error).toBe(expectedError);
});
