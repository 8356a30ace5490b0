import { importTable } from '@test/builders/table-import';

import { createCalendar, createRulesFromDayLengths } from '../../../model/calendars';
import { listWorkingWeekdays } from './detect-duration-style';

test('a task that ends on a Saturday keeps its dates', () => {
  const { dates } = importTable(['Name,Start,End', 'A,2027-01-04,2027-01-09', 'B,2027-01-11,2027-01-19']);

  expect(dates).toEqual(['2027-01-04 2027-01-09', '2027-01-11 2027-01-19']);
});

test('a single Saturday with work becomes a calendar exception', () => {
  const { project } = importTable(['Name,Start,End', 'A,2027-01-04,2027-01-09', 'B,2027-01-11,2027-01-19']);

  expect(project.calendars[0]).toMatchObject(
    createRulesFromDayLengths({ exceptions: [{ date: '2027-01-09', hours: 8 }] }),
  );
});

test.each([
  ['Monday to Saturday', ['A,2027-01-04,2027-01-09,6', 'B,2027-01-11,2027-01-19,8'], [1, 2, 3, 4, 5, 6]],
  [
    'every day',
    ['A,2027-01-04,2027-01-10,7', 'B,2027-01-11,2027-01-19,9', 'C,2027-01-16,2027-01-17,2'],
    [0, 1, 2, 3, 4, 5, 6],
  ],
  [
    'Sunday to Thursday',
    [
      'A,2027-01-03,2027-01-07,5',
      'B,2027-01-10,2027-01-21,10',
      'C,2027-01-24,2027-01-24,1',
      'D,2027-01-28,2027-01-31,2',
      'E,2027-01-31,2027-02-08,7',
      'F,2027-01-03,2027-01-14,10',
    ],
    [0, 1, 2, 3, 4],
  ],
])('finds the working week %s from the dates and durations', (_, rows, workingDays) => {
  expect(listWorkingWeekdays(importTable(['Name,Start,End,Duration', ...rows]).project.calendars[0])).toEqual(
    workingDays,
  );
});

test('a holiday inside a task does not change the working week', () => {
  const { project } = importTable([
    'Name,Start,End,Duration',
    'A,2027-01-04,2027-01-11,5',
    'B,2027-01-04,2027-01-12,6',
  ]);

  expect(listWorkingWeekdays(project.calendars[0])).toEqual([1, 2, 3, 4, 5]);
});

test('an actual date on a weekend adds no working day', () => {
  const { project } = importTable(['Name,Start,Actual start,Duration', 'A,2027-01-09,2027-01-09,3']);

  expect(project.calendars[0].exceptions).toEqual([]);
});

describe('with Settings at Monday to Saturday and 10 hours', () => {
  const defaultCalendar = createCalendar(
    createRulesFromDayLengths({ workingDays: [1, 2, 3, 4, 5, 6], hoursPerDay: 10 }),
  );

  test('hours count on that day', () => {
    expect(importTable(['Task,Hours', 'Dig,10', 'Pour,20'], { defaultCalendar }).durations).toEqual([1, 2]);
  });

  test('an undated table works on that week', () => {
    expect(importTable(['Task,Days', 'Dig,6'], { defaultCalendar }).dates).toEqual(['2027-01-04 2027-01-09']);
  });

  test('dates that fit Monday to Friday keep their durations', () => {
    const lines = ['Task,Start,End,Days', 'Dig,2027-01-04,2027-01-15,10'];

    expect(importTable(lines, { defaultCalendar }).durations).toEqual([10]);
  });
});
