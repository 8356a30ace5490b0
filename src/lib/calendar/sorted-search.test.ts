import fc from 'fast-check';

import { createBoundSearch } from './sorted-search';

test('the bucketed search finds the last bound that is at most the value', () => {
  const integer = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(fc.array(integer, { maxLength: 60, size: 'max' }), integer, (integers, value) => {
      const bounds = [-Infinity, ...integers.toSorted((first, second) => first - second), Infinity];

      expect(createBoundSearch(bounds)(value)).toBe(bounds.findLastIndex((bound) => bound <= value));
    }),
    { seed: 20270111, numRuns: 2000 },
  );
});
