import { getPaneLayout, snapListFraction, type PaneOptions } from './pane-layout';

const PHONE: PaneOptions = { width: 390, listFraction: null, fontScale: 1, hasLongDates: false };

test.each<[string, Partial<PaneOptions>, string]>([
  ['a phone in portrait', {}, ''],
  ['the list alone on a small phone', { width: 320, listFraction: 1 }, 'duration start finish float'],
  ['a small phone in landscape', { width: 568 }, 'duration start finish float'],
  ['landscape with years in the dates', { width: 750, hasLongDates: true }, 'duration start finish float'],
  ['a tablet', { width: 1194 }, 'wbs duration start finish float progress'],
  ['landscape at 200% text', { width: 750, fontScale: 2 }, ''],
])('the columns of %s', (_name, options, expectedColumns) => {
  const { columns } = getPaneLayout({ ...PHONE, ...options });

  expect(columns.map(({ key }) => key).join(' ')).toBe(expectedColumns);
});

test('a row grows to hold two lines of 200% text', () => {
  expect(getPaneLayout({ ...PHONE, fontScale: 2 }).rowHeight).toBe(76);
});

test.each([
  [40, 0],
  [195, 0.5],
  [350, 1],
])('a divider released at %d of 390 points gives the list %d of the width', (dividerX, expectedFraction) => {
  expect(snapListFraction(dividerX, 390)).toBe(expectedFraction);
});
