import { DEFAULT_CHART_DISPLAY } from './chart-display';
import { COLUMN_KEYS, selectColumns } from './columns';
import { getPaneLayout, snapListFraction, type PaneOptions } from './pane-layout';

const PHONE: PaneOptions = {
  width: 390,
  height: 844,
  listFraction: null,
  fontScale: 1,
  columns: selectColumns([], DEFAULT_CHART_DISPLAY.columnKeys),
  hasLongDates: false,
};
const LANDSCAPE = { width: 750, height: 390 };

test.each<[string, Partial<PaneOptions>, string, boolean]>([
  ['a phone in portrait', {}, '', true],
  ['the list alone', { listFraction: 1 }, 'duration start finish', false],
  ['the list alone on a small phone', { width: 320, listFraction: 1 }, 'duration start finish', true],
  [
    'the list alone with every column',
    { listFraction: 1, columns: selectColumns([], COLUMN_KEYS) },
    'wbs code duration start finish',
    true,
  ],
  ['a phone in landscape', LANDSCAPE, '', false],
  ['a tablet', { width: 1194 }, 'duration start finish', false],
])('the columns and name tier of %s', (_name, options, expectedColumns, expectedHasNameTier) => {
  const { columns, hasNameTier } = getPaneLayout({ ...PHONE, ...options });

  expect(columns.map(({ key }) => key).join(' ')).toEqual(expectedColumns);
  expect(hasNameTier).toEqual(expectedHasNameTier);
});

test('in portrait the name has the full width', () => {
  expect(getPaneLayout(PHONE).nameWidth).toBe(390);
});

test('in landscape the chart has two thirds of the width', () => {
  expect(getPaneLayout({ ...PHONE, ...LANDSCAPE }).chartWidth).toBe(500);
});

test('a row grows to hold two lines of 200% text', () => {
  expect(getPaneLayout({ ...PHONE, fontScale: 2 }).rowHeight).toBe(82);
});

test.each([
  [40, 0],
  [195, 0.5],
  [350, 1],
])('a divider released at %d of 390 points gives the list %d of the width', (dividerX, expectedFraction) => {
  expect(snapListFraction(dividerX, 390)).toBe(expectedFraction);
});
