import { importTable } from '@test/builders/table-import';

test('a task on a Saturday keeps its date, and only that day becomes a working day', () => {
  const { project, dates } = importTable(['Name,Start,End', 'A,2027-01-04,2027-01-09', 'B,2027-01-11,2027-01-19']);

  expect(dates).toEqual(['2027-01-04 2027-01-09', '2027-01-11 2027-01-19']);
  expect(project.calendar).toMatchObject({
    workingDays: [1, 2, 3, 4, 5],
    exceptions: [{ date: '2027-01-09', hours: 8 }],
  });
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
  expect(importTable(['Name,Start,End,Duration', ...rows]).project.calendar.workingDays).toEqual(workingDays);
});

test('a holiday inside a task does not change the working week', () => {
  const { project } = importTable([
    'Name,Start,End,Duration',
    'A,2027-01-04,2027-01-11,5',
    'B,2027-01-04,2027-01-12,6',
  ]);

  expect(project.calendar.workingDays).toEqual([1, 2, 3, 4, 5]);
});

test('an actual date on a weekend adds no working day', () => {
  const { project } = importTable(['Name,Start,Actual start,Duration', 'A,2027-01-09,2027-01-09,3']);

  expect(project.calendar.exceptions).toEqual([]);
});
