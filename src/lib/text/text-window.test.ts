import { fitWindow, getWindowFrom, getWindowUntil, readWindow, WINDOW_LENGTH, truncateText } from './text-window';

test('a window does not split an emoji', () => {
  const text = `${'a'.repeat(WINDOW_LENGTH - 1)}😀b`;

  expect(readWindow(text, getWindowFrom(text, 0))).toBe('a'.repeat(WINDOW_LENGTH - 1));
});

test('the previous window ends where the current one starts', () => {
  expect(readWindow('abcdef', getWindowUntil('abcdef', 4))).toBe('abcd');
});

test('a long paste is shown as one window', () => {
  const text = 'a'.repeat(1_000_000);

  expect(readWindow(text, fitWindow(text, { headLength: 0, tailLength: 0 }))).toHaveLength(WINDOW_LENGTH);
});

test('a window outside a shortened text returns to its start', () => {
  expect(readWindow('abc', fitWindow('abc', { headLength: 5000, tailLength: 10 }))).toBe('abc');
});

test.each([
  ['Pour', 9, 'Pour'],
  ['Pour', 2, 'Po'],
  ['a🏗b', 2, 'a'],
  ['a🏗b', 3, 'a🏗'],
])('%s truncated to %d code units is %s', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});
