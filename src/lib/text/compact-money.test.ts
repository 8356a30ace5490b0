import { formatCompactAmount, formatCompactMoney } from './compact-money';
import { createDisplayFormat } from './display-format';

const TODAY = '2027-01-04';

test.each([
  [0, '0'],
  [1250, '12.5'],
  [50_000, '500'],
  [488_000, '4,880'],
  [999_960, '10.0k'],
  [3_400_000, '34.0k'],
  [12_540_000, '125k'],
  [99_999_900, '1.0M'],
])('%d cents are written %s', (minorUnits, expectedText) => {
  expect(formatCompactAmount(minorUnits, 'USD', createDisplayFormat('en-US', TODAY))).toBe(expectedText);
});

test.each([
  ['en-US', 'USD', '$81.6k'],
  ['de-DE', 'EUR', '81,6k\u00a0€'],
  ['en-US', 'JPY', '¥8.2M'],
])('in %s, the symbol of %s keeps its position', (locale, currency, expectedText) => {
  expect(formatCompactMoney(8_160_000, currency, createDisplayFormat(locale, TODAY))).toBe(expectedText);
});
