import { addExtraDays, addHolidays, groupIntoRuns } from './special-days';

const WEEKDAYS = [1, 2, 3, 4, 5];
const NO_DAYS = { holidays: [], extraDays: [] };
const createRange = (firstDate, lastDate = firstDate) => ({ firstDate, lastDate });

test('overlapping holidays are stored once', () => {
  const days = addHolidays({ ...NO_DAYS, holidays: ['2027-01-05'] }, createRange('2027-01-04', '2027-01-06'));

  expect(days.holidays).toEqual(['2027-01-04', '2027-01-05', '2027-01-06']);
});

test('a holiday replaces an extra working day, which would override it', () => {
  const days = addHolidays({ holidays: [], extraDays: [{ date: '2027-01-09', hours: 4 }] }, createRange('2027-01-09'));

  expect(days).toEqual({ holidays: ['2027-01-09'], extraDays: [] });
});

test('a range of over a year is refused', () => {
  expect(() => addHolidays(NO_DAYS, createRange('2027-01-04', '2029-01-04'))).toThrow('up to a year');
});

test('full extra days are added only where the week has a day off', () => {
  const days = addExtraDays(NO_DAYS, createRange('2027-01-08', '2027-01-11'), null, WEEKDAYS);

  expect(days.extraDays.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10']);
});

test('typed hours apply to an ordinary working day too', () => {
  const days = addExtraDays(NO_DAYS, createRange('2027-01-08'), 4, WEEKDAYS);

  expect(days.extraDays).toEqual([{ date: '2027-01-08', hours: 4 }]);
});

test('working on a holiday removes the holiday', () => {
  const days = addExtraDays({ ...NO_DAYS, holidays: ['2027-01-08'] }, createRange('2027-01-08'), null, WEEKDAYS);

  expect(days).toEqual(NO_DAYS);
});

test('an extra day that would change nothing is refused', () => {
  expect(() => addExtraDays(NO_DAYS, createRange('2027-01-08'), null, WEEKDAYS)).toThrow('already working time');
});

test('consecutive days with equal hours form one run', () => {
  const days = [
    { date: '2027-01-10', hours: null },
    { date: '2027-01-09', hours: null },
    { date: '2027-01-11', hours: 4 },
  ];

  expect(groupIntoRuns(days)).toEqual([
    { ...createRange('2027-01-09', '2027-01-10'), hours: null },
    { ...createRange('2027-01-11'), hours: 4 },
  ]);
});
