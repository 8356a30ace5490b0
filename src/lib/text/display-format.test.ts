import { toEpochDay } from '../calendar/epoch-day';
import { createDisplayFormat } from './display-format';

const createFormat = (locale) => createDisplayFormat(locale, '2027-01-04');

test.each([
  ['en-GB', '2027-03-15', '2027-03-19', '15–19 Mar'],
  ['en-US', '2027-03-15', '2027-03-19', 'Mar 15–19'],
  ['ja-JP', '2027-03-15', '2027-03-19', '3月15日–3月19日'],
  ['en-GB', '2027-03-10', '2027-04-02', '10 Mar–2 Apr'],
  ['en-GB', '2026-03-10', '2026-04-02', '10 Mar–2 Apr 2026'],
  ['en-GB', '2027-03-12', '2027-03-12', '12 Mar'],
])('in %s, %s to %s is "%s"', (locale, start, finish, expectedText) => {
  expect(createFormat(locale).formatShortDayRange(toEpochDay(start), toEpochDay(finish))).toBe(expectedText);
});

test.each([
  [185000, 'GBP', '£1,850'],
  [1250, 'GBP', '£12.50'],
  [1250, 'JPY', 'JP¥1,250'],
])('%d minor units of %s are "%s"', (minorUnits, currency, expectedText) => {
  expect(createFormat('en-GB').formatMoney(minorUnits, currency)).toBe(expectedText);
});

test.each([
  ['en-GB', '2013-03-15', '2013-03-19', '15–19 Mar'],
  ['en-US', '2013-03-15', '2013-03-19', 'Mar 15–19'],
  ['en-GB', '2013-12-29', '2014-01-02', '29 Dec–2 Jan'],
])('in %s, %s to %s without the year is "%s"', (locale, start, finish, expectedText) => {
  expect(createFormat(locale).formatDayRangeWithoutYear(toEpochDay(start), toEpochDay(finish))).toBe(expectedText);
});

test.each(['en-GB-u-ca-persian', 'en-GB-u-ca-buddhist', 'en-GB-u-ca-islamic'])('%s shows Gregorian dates', (locale) => {
  const text = createFormat(locale).formatShortDayRange(toEpochDay('2026-03-10'), toEpochDay('2026-04-02'));

  expect(text).toBe('10 Mar–2 Apr 2026');
});

test('th-TH, whose default calendar is Buddhist, shows the Gregorian year', () => {
  expect(createFormat('th-TH').formatShortDayRange(toEpochDay('2026-03-10'), toEpochDay('2026-04-02'))).toContain(
    '2026',
  );
});

test.each([
  ['en-GB', 13 * 60 + 7, /^13:07$/],
  ['en-US', 13 * 60, /^1:00\sPM$/],
  ['en-GB', 1440, /^midnight$/],
])('in %s, minute %d of the day matches %s', (locale, minuteOfDay, expectedPattern) => {
  expect(createFormat(locale).formatTime(minuteOfDay)).toMatch(expectedPattern);
});

test('a range from the current year into the next shows both years', () => {
  const text = createFormat('en-GB').formatShortDayRange(toEpochDay('2027-08-17'), toEpochDay('2028-03-13'));

  expect(text).toBe('17 Aug 2027–13 Mar 2028');
});
