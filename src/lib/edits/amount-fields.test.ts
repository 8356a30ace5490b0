import { formatAmountField, parseAmountField, type AmountKind } from './amount-fields';

const POINT = { currency: 'USD', decimalSeparator: '.' } as const;
const COMMA = { currency: 'EUR', decimalSeparator: ',' } as const;

test.each<[string, AmountKind, number | null]>([
  ['0,5', 'units', 0.5],
  [' 150 % ', 'units', 1.5],
  ['12,5', 'money', 1250],
  ['', 'money', 0],
  [' ', 'optional-money', null],
  ['0', 'optional-money', 0],
])('“%s” as %s is %s', (text, kind, value) => {
  expect(parseAmountField(text, kind, POINT)).toEqual({ value });
});

test.each<[string, AmountKind, string]>([
  ['', 'units', 'Enter a number, such as 2 or 0.5'],
  ['50%', 'quantity', 'Enter a number, such as 2 or 0.5'],
  ['lots', 'money', 'Enter an amount, such as 1200'],
  ['1.239', 'money', 'USD amounts have up to 2 decimals'],
])('“%s” as %s is refused', (text, kind, error) => {
  expect(parseAmountField(text, kind, POINT)).toEqual({ error });
});

test.each<[number, AmountKind]>([
  [1.234, 'quantity'],
  [1 / 3, 'units'],
  [123_450, 'money'],
  [0, 'optional-money'],
])('%f as %s round-trips in both notations', (value, kind) => {
  for (const notation of [POINT, COMMA]) {
    expect(parseAmountField(formatAmountField(value, kind, notation), kind, notation)).toEqual({ value });
  }
});
