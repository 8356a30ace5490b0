import fc from 'fast-check';

import { createRulesFromDayLengths } from '../model/calendars';
import { getWeekday, toEpochDay, toIsoDate } from './epoch-day';
import { applyRules } from './work-pattern';
import { getWorkingDays } from './working-days';
import { getWorkingTime } from './working-time';

const createWorkingTime = (dayLengths) => getWorkingTime(applyRules(createRulesFromDayLengths(dayLengths)));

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
  .map((fields) => ({ ...fields, weekdayHours: [{ weekday: 5, hours: 4.5 }] }));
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
      expect(createWorkingTime(calendar).getDayMinutes(day)).toBe(getExpectedHours(calendar, day) * 60);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('both ends of a working day convert back to that day', () => {
  fc.assert(
    fc.property(calendarArbitrary, dayArbitrary, (calendar, day) => {
      fc.pre(getExpectedHours(calendar, day) > 0);
      const workingTime = createWorkingTime(calendar);
      expect(workingTime.getStartDay(workingTime.getDayStartOffset(day))).toBe(day);
      expect(workingTime.getFinishDay(workingTime.getDayEndOffset(day))).toBe(day);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the index of a working day converts back to that day', () => {
  fc.assert(
    fc.property(calendarArbitrary, dayArbitrary, (calendar, day) => {
      fc.pre(getExpectedHours(calendar, day) > 0);
      const { getIndex, getDay } = getWorkingDays(createWorkingTime(calendar));
      expect(getDay(getIndex(day))).toEqual(day);
      expect(getIndex(day + 1)).toEqual(getIndex(day) + 1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['before', (holiday, workingDay) => [workingDay, holiday]],
  ['after', (holiday, workingDay) => [holiday, workingDay]],
])('a working day listed %s a longer holiday overrides it', (_position, orderExceptions) => {
  const holiday = { name: '', start: '2027-01-12', finish: '2027-01-14', intervals: [] };
  const workingDay = { name: '', start: '2027-01-13', finish: '2027-01-13', intervals: [{ start: 480, end: 720 }] };
  const rules = { ...createRulesFromDayLengths(), exceptions: orderExceptions(holiday, workingDay) };

  const { getDayMinutes } = getWorkingTime(applyRules(rules));

  expect(['2027-01-12', '2027-01-13', '2027-01-14'].map((date) => getDayMinutes(toEpochDay(date)))).toEqual([
    0, 240, 0,
  ]);
});
