import fc from 'fast-check';

import { createRulesFromDayLengths } from '../model/calendars';
import { toEpochDay, toIsoDate } from './epoch-day';
import { applyRules, getDayIntervals, intersectPatterns } from './work-pattern';

const FIRST_DAY = toEpochDay('2027-01-04');
const DAY_COUNT = 14;
const dateArbitrary = fc.nat(DAY_COUNT - 1).map((dayCount) => toIsoDate(FIRST_DAY + dayCount));
const createPattern = (dayLengths) => applyRules(createRulesFromDayLengths(dayLengths));
const patternArbitrary = fc
  .record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
    hoursPerDay: fc.constantFrom(4, 8, 24),
    holidays: fc.array(dateArbitrary, { maxLength: 2 }),
    exceptions: fc.array(fc.record({ date: dateArbitrary, hours: fc.constantFrom(4, 12) }), { maxLength: 1 }),
  })
  .map(createPattern);

function listWorkingHours(pattern) {
  return Array.from({ length: DAY_COUNT * 24 }, (_value, hour) => hour).filter((hour) => {
    const minute = (hour % 24) * 60;
    return getDayIntervals(pattern, FIRST_DAY + Math.floor(hour / 24)).some(
      ({ start, end }) => start <= minute && minute < end,
    );
  });
}

test('an intersection works exactly when both patterns do', () => {
  fc.assert(
    fc.property(patternArbitrary, patternArbitrary, (first, second) => {
      const secondHours = new Set(listWorkingHours(second));

      expect(listWorkingHours(intersectPatterns(first, second))).toEqual(
        listWorkingHours(first).filter((hour) => secondHours.has(hour)),
      );
    }),
    { seed: 20270111, numRuns: 1000 },
  );
});

test('a pattern that the first contains is its own intersection', () => {
  const everyDay = createPattern({ workingDays: [0, 1, 2, 3, 4, 5, 6] });
  const weekdaysWithLeave = createPattern({ holidays: ['2027-01-06'] });

  expect(intersectPatterns(everyDay, weekdaysWithLeave)).toBe(weekdaysWithLeave);
});
