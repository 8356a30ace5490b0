import { MAX_CACHE_SIZE, memoizeByValue } from './memoize';

test('memoizeByValue retains MAX_CACHE_SIZE entries', () => {
  const getValue = memoizeByValue((key: number) => ({ key }));
  const firstValue = getValue(0);

  for (let key = 1; key < MAX_CACHE_SIZE; key++) getValue(key);

  expect(getValue(0)).toBe(firstValue);
});

test('memoizeByValue evicts its entries beyond MAX_CACHE_SIZE', () => {
  const getValue = memoizeByValue((key: number) => ({ key }));
  const firstValue = getValue(0);

  for (let key = 1; key <= MAX_CACHE_SIZE; key++) getValue(key);

  expect(getValue(0)).not.toBe(firstValue);
});
