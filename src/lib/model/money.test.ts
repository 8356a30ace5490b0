import { toMinorUnits } from './money';

test.each([
  [12.5, 'EUR', 1250],
  [1.005, 'USD', 101],
  [1200, 'JPY', 1200],
  [1.234, 'KWD', 1234],
])('%d %s is %d minor units', (amount, currency, expectedMinorUnits) => {
  expect(toMinorUnits(amount, currency)).toBe(expectedMinorUnits);
});
