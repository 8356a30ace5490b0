import { parseDate, parseTimeOfDay } from './parse-date';

test.each([
  '2027-03-02',
  '2027/3/2',
  '20270302',
  '2027年3月2日',
  '02.03.2027',
  '2. 3. 27',
  'Di 02.03.27',
  'mar 02-03-27',
  'mar. 2 mars 2027',
  '2-Mar-27',
  '02MAR2027',
  "Mar 2 '27",
  'Tuesday, March 2nd, 2027',
  '2. März 2027',
  'terça-feira, 2 de março de 2027',
  '2027-Mar-02',
  '02-Mar-27 A',
])('parses %j as 2 March 2027', (text) => {
  expect(parseDate(text, 'dmy')).toEqual({ date: '2027-03-02' });
});

test.each([
  ['dmy', '2003-02-01'],
  ['mdy', '2003-01-02'],
  ['ymd', '2001-02-03'],
] as const)('parses 01/02/03 in order %s as %s', (order, date) => {
  expect(parseDate('01/02/03', order)).toEqual({ date });
});

test.each([
  ['3/2/27, 8:00 AM', 480],
  ['3/2/27 12:30\u202fPM', 750],
  ['3/2/27 12:00 a. m.', 0],
  ['March 2, 2027 at 5pm', 1020],
  ['3/2/27 17.00', 1020],
  ['2027-03-02T08:30:00.000Z', 510],
  ['2027-03-02T23:00:00-05:00', 1380],
  ['Tue Mar 02 2027 08:00:00 GMT+0100', 480],
])('parses the time of %j as minute %d', (text, minuteOfDay) => {
  expect(parseDate(text, 'mdy')).toEqual({ date: '2027-03-02', minuteOfDay });
});

test.each(['', 'soon', '4 Jan', '4/1', '29.02.2027', '31.04.2027', '1.13.2027', '1.2.3', '4.1.27 25:00'])(
  'returns null for %j',
  (text) => {
    expect(parseDate(text, 'dmy')).toBeNull();
  },
);

test.each([
  ['08:00', 480],
  ['8.30', 510],
  ['5:00 PM', 1020],
  ['noon', null],
])('parses the time of day %j as %j', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
