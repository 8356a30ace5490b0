import fc from 'fast-check';

import { toEpochDay } from '../calendar/epoch-day';
import { createDisplayFormat } from '../text/display-format';
import { avoidMarker, getHeaderTicks, TICK_PADDING } from './header-ticks';
import { DAY_WIDTHS, getWindowWidth } from './time-scale';

const OPTIONS = { weekStart: 1, format: createDisplayFormat('en-GB', '2027-01-04'), fontSize: 11 };

function getLabels(start: string, dayCount: number, dayWidth: number, weekStart = 1) {
  const startDay = toEpochDay(start);
  const ticks = getHeaderTicks({ startDay, endDay: startDay + dayCount, dayWidth }, { ...OPTIONS, weekStart });
  return [ticks.major, ticks.minor].map((row) => row.map(({ label }) => label));
}

test('day zoom shows weekdays and dates under months', () => {
  expect(getLabels('2027-03-08', 3, DAY_WIDTHS.day)).toEqual([['March 2027'], ['M 8', 'T 9', 'W 10']]);
});

test('week zoom shows the first date of each week', () => {
  expect(getLabels('2027-03-01', 21, DAY_WIDTHS.week)).toEqual([['March 2027'], ['1', '8', '15']]);
});

test('weeks start on the chosen weekday', () => {
  expect(getLabels('2027-02-28', 21, DAY_WIDTHS.week, 0)[1]).toEqual(['28', '7', '14']);
});

test('a week that the window clips has no label', () => {
  expect(getLabels('2027-03-01', 20, DAY_WIDTHS.week, 0)[1]).toEqual(['', '7', '14']);
});

test('month zoom shows months under years', () => {
  expect(getLabels('2026-12-01', 90, DAY_WIDTHS.month)).toEqual([
    ['2026', '2027'],
    ['Dec', 'Jan', 'Feb'],
  ]);
});

test('a smaller scale shows quarters', () => {
  expect(getLabels('2027-01-01', 365, 0.5)).toEqual([['2027'], ['Q1', 'Q2', 'Q3', 'Q4']]);
});

test.each([
  ['leaves out the week', DAY_WIDTHS.week, ['8', '15', '22', '29']],
  ['moves the month', DAY_WIDTHS.month, ['Mar']],
])('a marker over the first label %s', (_name, dayWidth, expectedLabels) => {
  const startDay = toEpochDay('2027-03-01');
  const ticks = getHeaderTicks({ startDay, endDay: startDay + 31, dayWidth }, OPTIONS);

  const clearTicks = avoidMarker(ticks, { left: 0, right: 20 }, dayWidth);

  expect(clearTicks.filter(({ x }) => x >= 20).map(({ label }) => label)).toEqual(expectedLabels);
});

test('ticks with fitting labels tile the window, in any locale and at any scale', () => {
  const formats = ['en-US', 'de-DE', 'pt-BR', 'ja-JP', 'ru-RU'].map((tag) => createDisplayFormat(tag, '2027-01-04'));
  const cases = fc.record({
    startDay: fc.integer({ min: 15_000, max: 25_000 }),
    dayWidth: fc.constantFrom(0.01, 0.1, 0.4, 1, 2.4, 4, 8, 15, 22, 32),
    fontSize: fc.constantFrom(7, 11, 14.3),
    format: fc.constantFrom(...formats),
  });

  fc.assert(
    fc.property(cases, ({ startDay, dayWidth, fontSize, format }) => {
      const timeWindow = { startDay, endDay: startDay + Math.ceil(700 / dayWidth), dayWidth };
      const { major, minor } = getHeaderTicks(timeWindow, { weekStart: 1, format, fontSize });

      expect(minor.reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(getWindowWidth(timeWindow));
      const labelledTicks = [...major, ...minor].filter(({ label }) => label !== '');
      expect(labelledTicks.length).toBeGreaterThan(0);
      expect(labelledTicks.filter(({ labelWidth, width }) => labelWidth + TICK_PADDING > width)).toEqual([]);
    }),
    { seed: 1 },
  );
});
