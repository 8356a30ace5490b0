import { listGridValues } from './grid-values';

test.each([
  [1, [0]],
  [1000, [0, 250, 500, 750, 1000]],
  [7500, [0, 2000, 4000, 6000]],
  [84_000, [0, 25_000, 50_000, 75_000]],
])('a maximum of %d has the gridlines %j', (maxValue, expectedValues) => {
  expect(listGridValues(maxValue)).toEqual(expectedValues);
});
