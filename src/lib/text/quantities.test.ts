import { formatCount, formatDays, formatShortDays, setQuantityLocale } from './quantities';

test.each([
  ['en-GB', '.', ['2,000 tasks', '−2.5 days', '0.5d', '1 day']],
  ['de-DE', ',', ['2.000 tasks', '−2,5 days', '0,5d', '1 day']],
])('quantities follow the locale %s', (languageTag, decimalSeparator, expected) => {
  setQuantityLocale({ languageTag, decimalSeparator });

  expect([formatCount(2000, 'task'), formatDays(-2.5), formatShortDays(0.5), formatDays(1)]).toEqual(expected);
});
