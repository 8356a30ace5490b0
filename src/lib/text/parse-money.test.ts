import { parseMoney } from './parse-money';

test.each([
  ['12.50', 'USD', 1250],
  ['12,5', 'EUR', 1250],
  [' €1.234,56 ', 'EUR', 123_456],
  ['$1,234.56', 'USD', 123_456],
  ['1,200', 'USD', 120_000],
  ['19.99', 'USD', 1999],
  ['1 500', 'JPY', 1500],
  ['1.005', 'KWD', 1005],
])('%s in %s is %i minor units', (text, currency, expectedMinorUnits) => {
  expect(parseMoney(text, currency, '.')).toBe(expectedMinorUnits);
});

test.each([
  ['', 'USD'],
  ['twelve', 'USD'],
  ['12.345', 'USD'],
  ['0.5', 'JPY'],
])('“%s” is not an amount in %s', (text, currency) => {
  expect(parseMoney(text, currency, '.')).toBeNull();
});
