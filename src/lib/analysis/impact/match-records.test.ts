import fc from 'fast-check';

import { matchRecords } from './match-records';

test('matchRecords equals a search by key', () => {
  const allIds = [...'abcdef'];
  const idsArbitrary = fc.oneof(fc.subarray(allIds), fc.shuffledSubarray(allIds));
  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (ids, otherIds) => {
      const [records, others] = [ids, otherIds].map((list) => list.map((id) => ({ id })));

      expect(matchRecords(records, others, 'id')).toEqual(ids.map((id) => otherIds.indexOf(id)));
    }),
    { seed: 3, numRuns: 500 },
  );
});
