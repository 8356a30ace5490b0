import { DAY_WIDTHS, getWindowWidth } from './time-scale';
import {
  findNextZoom,
  getDefaultFocalX,
  getFitDayWidth,
  getInitialScrollDay,
  getScrollDayToReveal,
  getTimeWindow,
} from './viewport';

const VIEWPORT = { width: 240, dayWidth: 10 };
const PLAN = { startDay: 100, endDay: 200 };

test.each([
  ['inside the plan', 150, 142.5],
  ['on its first day', 100, 98],
  ['before it', 20, 98],
  ['after it', 200, 98],
])('the chart opens for a reference date %s', (_name, referenceDay, expectedScrollDay) => {
  expect(getInitialScrollDay(PLAN, referenceDay, VIEWPORT)).toBe(expectedScrollDay);
});

test.each([
  ['visible', 105, 110, 100],
  ['to the left', 50, 55, 48],
  ['to the right', 150, 155, 135],
  ['wider than the viewport', 150, 250, 148],
])('revealing a bar that is %s scrolls the minimum distance', (_name, startDay, endDay, expectedScrollDay) => {
  expect(getScrollDayToReveal({ startDay, endDay }, 100, VIEWPORT)).toBe(expectedScrollDay);
});

test('the window covers the viewport and both margins', () => {
  const timeWindow = getTimeWindow(100.5, VIEWPORT, 300);

  expect(timeWindow.startDay).toBe(70);
  expect(getWindowWidth(timeWindow)).toBe(850);
});

test.each([
  [[105, 110], 50],
  [[90, 110], 100],
  [[90, 130], 80],
])('with the days %j of interest, a zoom button anchors on x = %d', (days, expectedX) => {
  expect(getDefaultFocalX(days, 100, VIEWPORT)).toBe(expectedX);
});

test('fitting fills the width less its padding', () => {
  expect(getFitDayWidth(PLAN, 240)).toBe(2);
});

test('fitting a short plan stops at day zoom', () => {
  expect(getFitDayWidth({ startDay: 1, endDay: 2 }, 240)).toBe(DAY_WIDTHS.day);
});

test.each([
  [DAY_WIDTHS.week, 'in', 'day'],
  [DAY_WIDTHS.week, 'out', 'month'],
  [DAY_WIDTHS.day, 'in', null],
  [0.5, 'in', 'month'],
  [0.5, 'out', null],
] as const)('from a day width of %d, zooming %s gives %s', (dayWidth, direction, expectedZoom) => {
  expect(findNextZoom(dayWidth, direction)).toBe(expectedZoom);
});
