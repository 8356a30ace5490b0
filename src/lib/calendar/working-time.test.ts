import fc from 'fast-check';

import { createCalendar } from '../model/records';
import { getWeekday, toEpochDay, toIsoDate } from './epoch-day';
import { getWorkingTime } from './working-time';

const FIRST_DAY = toEpochDay('2027-01-04');
const dateArbitrary = fc.integer({ min: 0, max: 40 }).map((dayCount) => toIsoDate(FIRST_DAY + dayCount));
const calendarArbitrary = fc
  .record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    holidays: fc.array(dateArbitrary),
    exceptions: fc.uniqueArray(fc.record({ date: dateArbitrary, hours: fc.integer({ min: 1, max: 12 }) }), {
      selector: ({ date }) => date,
    }),
  })
  .map((fields) => createCalendar({ ...fields, weekdayHours: [{ weekday: 5, hours: 4.5 }] }));
const dayArbitrary = fc.integer({ min: FIRST_DAY - 5, max: FIRST_DAY + 45 });

function getExpectedHours({ workingDays, holidays, exceptions }, day) {
  const exception = exceptions.find(({ date }) => date === toIsoDate(day));
  if (exception) return exception.hours;
  if (holidays.includes(toIsoDate(day)) || !workingDays.includes(getWeekday(day))) return 0;
  return getWeekday(day) === 5 ? 4.5 : 8;
}

test('a day lasts its exception hours, else nothing on a holiday, else its weekday hours', () => {
  fc.assert(
    fc.property(calendarArbitrary, dayArbitrary, (calendar, day) => {
      expect(getWorkingTime(calendar).getDayMinutes(day)).toBe(getExpectedHours(calendar, day) * 60);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('both ends of a working day convert back to that day', () => {
  fc.assert(
    fc.property(calendarArbitrary, dayArbitrary, (calendar, day) => {
      fc.pre(getExpectedHours(calendar, day) > 0);
      const workingTime = getWorkingTime(calendar);
      expect(workingTime.getStartDay(workingTime.getDayStartOffset(day))).toBe(day);
      expect(workingTime.getFinishDay(workingTime.getDayEndOffset(day))).toBe(day);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
