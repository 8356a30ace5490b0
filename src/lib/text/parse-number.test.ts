import { parseMoney, parseNumber } from './parse-number';

test.each([
  ['12', 12],
  [' -3 ', -3],
  ['+4', 4],
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1.234.567', 1234567],
  ['12,34,567', 1234567],
  ['1 234,567', 1234.567],
  ['1\u202f234', 1234],
  ["1'234.50", 1234.5],
  ['−7', -7],
  ['$1,200.00', 1200],
  ['-$5', -5],
  ['($5.00)', -5],
  ['3526,25 €', 3526.25],
  ['R$ 10,50', 10.5],
  ['CHF 80', 80],
  ['1.5E-2', 0.015],
  ['-0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '.', '-', 'abc', '1,2,3', '1.2.3', '1 2', '12abc', '--1', '0x10', '1e999', 'Infinity', '5%'])(
  'returns null for %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test.each([
  ['1,234', undefined, null],
  ['1.234', undefined, null],
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1.234', ',', 1234],
  ['2,5', '.', 2.5],
] as const)('parses %j with decimalSeparator %j as %j', (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});

test.each(['1.200,- €', '1’200.–'])('a dash is zero cents in %s', (text) => {
  expect(parseNumber(text)).toBe(1200);
});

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
