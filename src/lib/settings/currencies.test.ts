import { searchCurrencies } from './currencies';

test.each([
  [' SWISS ', ['CHF']],
  ['eur', ['EUR']],
  ['pen', ['PEN']],
  ['doubloon', []],
])('"%s" finds %j', (query, expectedCodes) => {
  expect(searchCurrencies(query, 'USD')).toEqual(expectedCodes);
});

test('the current currency comes first, even when it is not in the list', () => {
  expect(searchCurrencies('', 'PEN').slice(0, 2)).toEqual(['PEN', 'USD']);
});
