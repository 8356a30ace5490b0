import { toEpochDay } from '../../../calendar/epoch-day';
import { getWorkingTime } from '../../../calendar/working-time';
import { createCalendar } from '../../../model/records';
import { createDayIntervals, fromClockCalendar, normalizeIntervals, toClockCalendar } from './clock-calendar';
import { createClock, splitClockTime } from './clock-time';

const calendar = createCalendar({
  weekdayHours: [{ weekday: 5, hours: 4 }],
  holidays: ['2027-01-06'],
  exceptions: [{ date: '2027-01-16', hours: 20 }],
});
const clock = createClock(calendar);
const mondayOffset = getWorkingTime(calendar).getDayStartOffset(toEpochDay('2027-01-04'));

function formatTime(time: number) {
  const { month, day, hour, minute } = splitClockTime(time);
  return `${month}-${day} ${hour}:${minute}`;
}

test('a calendar converts to times of day and back', () => {
  expect(fromClockCalendar(toClockCalendar(calendar), 8)).toEqual(calendar);
});

test('a day too long for a lunch break starts at midnight', () => {
  expect(createDayIntervals(24)).toEqual([{ start: 0, end: 1440 }]);
});

test('overlapping periods count once, and an end at 00:00 is midnight', () => {
  const intervals = [
    { start: 600, end: 0 },
    { start: 480, end: 720 },
  ];

  expect(normalizeIntervals(intervals)).toEqual([
    { start: 480, end: 720 },
    { start: 720, end: 1440 },
  ]);
});

test.each([
  [90, '01-04 09:30', '01-04 09:30'],
  [240, '01-04 13:00', '01-04 12:00'],
  [960, '01-07 08:00', '01-05 17:00'],
  [1680, '01-11 08:00', '01-08 12:00'],
])('%i working minutes after Monday morning is a start at %s and a finish at %s', (minutes, start, finish) => {
  const offset = mondayOffset + minutes;

  expect([clock.getStartTime(offset), clock.getFinishTime(offset)].map(formatTime)).toEqual([start, finish]);
  expect(clock.toOffset(clock.getFinishTime(offset))).toBe(offset);
});

test('a stored time counts the working minutes before it', () => {
  const time = toEpochDay('2027-01-04') * 1440 + 14 * 60;

  expect(clock.toDraftDate(time)).toEqual({ date: '2027-01-04', workedMinutes: 300 });
});
