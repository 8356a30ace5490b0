import { buildProject } from '@test/builders/build-project';

import type { Project } from '../model/types';
import { getDurationStyle, parseTimeSpan } from './parse-duration';

function parseDurationDays(text: string, project: Project): number | null {
  const span = parseTimeSpan(text, getDurationStyle(project));
  return span?.unit === 'days' ? span.value : null;
}

const STYLE = { hoursPerDay: 8, daysPerWeek: 5 };

test.each([
  ['3', 3],
  ['0.5d', 0.5],
  ['.5 D', 0.5],
  ['1.125d', 1.125],
  ['2,5 days', 2.5],
  ['1 day?', 1],
  ['4h', 0.5],
  ['120 mins', 0.25],
  ['2:00', 0.25],
  ['3w 2d', 17],
  ['1 week, 2 days', 7],
  ['1mo 1w 3d 4h', 28.5],
  ['-2d', -2],
  ['− 1d 4h', -1.5],
  ['10 días', 10],
  ['2 Wochen', 10],
  ['4 Std.', 0.5],
  ['3 jours ouvrés', 3],
  ['2g', 2],
  ['5 working days', 5],
])('parses %j as %d working days', (text, expected) => {
  expect(parseDurationDays(text, buildProject())).toBe(expected);
});

test.each(['', 'd', 'soon', '3 apples', '1 2', '2d 3', '2-3d', '2ed', '50%', '1,000d'])(
  'returns null for %j',
  (text) => {
    expect(parseDurationDays(text, buildProject())).toBeNull();
  },
);

test('hours and weeks follow the calendar', () => {
  const project = buildProject({ calendar: { workingDays: [1, 2, 3, 4, 5, 6], hoursPerDay: 10 } });

  expect(parseDurationDays('1w 5h', project)).toBe(6.5);
});

test.each([
  ['2ed', 2],
  ['2 edays', 2],
  ['2ft', 2],
  ['2je', 2],
  ['12eh', 0.5],
  ['1ew', 7],
  ['3 calendar days', 3],
])('parses %j as %d elapsed days', (text, value) => {
  expect(parseTimeSpan(text, STYLE)).toEqual({ unit: 'elapsed-days', value });
});

test('parses a percentage', () => {
  expect(parseTimeSpan('-25%', STYLE)).toEqual({ unit: 'percent', value: -25 });
});

test.each([
  ['1m', 'it', 20],
  ['4t', 'sv', 0.5],
] as const)('parses %j in language %s as %d days', (text, language, value) => {
  expect(parseTimeSpan(text, { ...STYLE, language })).toEqual({ unit: 'days', value });
});
