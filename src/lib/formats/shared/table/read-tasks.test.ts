import { importTable } from '@test/builders/table-import';

import { getCosts } from '../../../analysis/cost';

test('reads durations in any spelling', () => {
  const { durations } = importTable(['Name;Duration', 'A;3', 'B;2,5 days', 'C;3w 2d', 'D;4h', 'E;1.5E1', 'F;２']);

  expect(durations).toEqual([3, 2.5, 17, 0.5, 15, 2]);
});

test('a bare duration is in the unit of its header', () => {
  expect(importTable(['Name,Duration (hours)', 'A,12', 'B,2d']).durations).toEqual([1.5, 2]);
});

test.each([
  ['whole days', '2027-01-07,2027-01-12', 4],
  ['dates at midnight', '2027-01-07 00:00:00,2027-01-08 00:00:00', 2],
  ['a morning', '2027-01-07 08:00,2027-01-07 12:00', 0.5],
  ['other office hours', '2027-01-07 9:00,2027-01-08 16:30', 2],
  ['one instant', '2027-01-07 12:00,2027-01-07 12:00', 0],
  ['an evening', '2027-01-07 18:00,2027-01-07 20:00', 0.25],
])('takes a missing duration from %s', (_, cells, expected) => {
  expect(importTable(['Name,Start,End', `A,${cells}`]).durations).toEqual([expected]);
});

test('an elapsed duration counts every day', () => {
  const { project } = importTable(['Name,Start,Duration', 'A,2027-01-04,10 edays']);

  expect(project.tasks[0]).toMatchObject({ durationDays: 10, isElapsed: true });
});

test.each([
  ['its type', 'Type', 'milestone'],
  ['a flag', 'Meilenstein', 'Ja'],
  ['no duration', 'Duration', '0 days'],
])('recognizes a milestone by %s', (_, header, cell) => {
  const { project } = importTable([`Name,Start,End,${header}`, `A,2027-01-04,2027-01-04,${cell}`]);

  expect(project.tasks[0].type).toBe('milestone');
});

test.each([
  ['percentages', ['50%', '1 %', '100%'], [50, 1, 100]],
  ['numbers up to 100', ['50', '1', '100'], [50, 1, 100]],
  ['fractions', ['0,5', '0', '1'], [50, 0, 100]],
  ['full-width fractions', ['０．５', '０', '１'], [50, 0, 100]],
  ['words', ['Done', 'no', 'Not started'], [100, 0, 0]],
])('reads progress as %s', (_, cells, expected) => {
  const { project } = importTable(['Name;Progress', ...cells.map((cell) => `A;${cell}`)]);

  expect(project.tasks.map(({ percentComplete }) => percentComplete)).toEqual(expected);
});

test('a finished status completes the task', () => {
  expect(importTable(['Name,Status', 'A,Completed']).project.tasks[0].percentComplete).toBe(100);
});

test('reads a translated constraint', () => {
  const { project } = importTable(['Name;Einschränkungsart;Einschränkungstermin', 'A;Muss anfangen am;18.01.2027']);

  expect(project.tasks[0]).toMatchObject({ constraintType: 'MSO', constraintDate: '2027-01-18' });
});

test('keeps a task with invalid cells', () => {
  const { outline } = importTable(['Plan', '', 'Name,Duration,Start', 'A,soon,2027-02-30', 'B,N/A,']);

  expect(outline).toEqual(['A', 'B']);
});

test('reports each invalid cell with its row and column', () => {
  const { getWarningSubjects } = importTable(['Plan', '', 'Name,Duration,Start', 'A,soon,2027-02-30', 'B,N/A,']);

  expect(getWarningSubjects('invalid-cell')).toEqual([
    'Row 4, column B (Duration): “soon”',
    'Row 4, column C (Start): “2027-02-30”',
  ]);
});

test('a first task with a finish and a duration sets the project start instead of a constraint', () => {
  const { project } = importTable(['Name,Duration,Finish', 'A,5,2027-02-05']);

  expect(project).toMatchObject({ start: '2027-02-01', tasks: [{ constraintType: 'ASAP' }] });
});

test('a bare number under a header of calendar days counts every day', () => {
  expect(importTable(['Name,Start,Calendar days', 'A,2027-01-04,10']).dates).toEqual(['2027-01-04 2027-01-13']);
});

test('under an Italian header, m is a month', () => {
  expect(importTable(['Nome;Durata', 'A;1 m']).durations).toEqual([20]);
});

test.each([
  ['1/2 day', 0.5],
  ['1 1/2 days', 1.5],
  ['1½', 1.5],
  ['5 дней', 5],
  ['2週間', 10],
])('reads the duration %s', (cell, expected) => {
  expect(importTable(['Name,Duration', `A,${cell}`]).durations).toEqual([expected]);
});

test('a range of durations gives its maximum, with a warning', () => {
  const { durations, getWarningSubjects } = importTable(['Name,Duration', 'A,2-3 days']);

  expect(durations).toEqual([3]);
  expect(getWarningSubjects('duration-range')).toEqual(['Row 2, column B (Duration): “2-3 days”']);
});

test.each([
  ['Cost (k€)', '5.5', 'EUR', 5500],
  ['Cost in k€', '12', 'EUR', 12_000],
  ['Kosten (TEUR)', '12', 'EUR', 12_000],
  ['Budget (£000)', '12', 'GBP', 12_000],
  ['Cost ($M)', '1.2', 'USD', 1_200_000],
  ['Cost (DKK)', '12', 'DKK', 12],
  ['Cost (MXN)', '12', 'MXN', 12],
  ['Cost', '£1.5k', 'GBP', 1500],
  ['Cost', '120 kr', 'USD', 120],
])('reads %s with the cell %s', (header, cell, currency, amount) => {
  const { project } = importTable([`Name,${header}`, `A,${cell}`]);

  expect(project.currency).toEqual(currency);
  expect(getCosts(project).taskCosts[0]).toEqual(amount * 100);
});

test('a task in progress is started', () => {
  const { project } = importTable(['Name,Start,Status', 'A,2027-01-04,In progress']);

  expect(project.tasks[0]).toMatchObject({ percentComplete: 50, actualStart: '2027-01-04' });
});

test('a task in progress gets no actual start after today', () => {
  expect(importTable(['Name,Start,Status', 'A,2027-01-05,In progress']).project.tasks[0].actualStart).toBeNull();
});

test('the user can read a progress of 1 as 1%', () => {
  const { project } = importTable(['Name,Progress', 'A,1'], { isProgressFraction: false });

  expect(project.tasks[0].percentComplete).toBe(1);
});

test('an activity ID becomes the code', () => {
  expect(importTable(['Activity ID,Name', 'A1010,Dig']).project.tasks[0].code).toBe('A1010');
});

test('a started task takes its progress from its remaining duration', () => {
  const { project } = importTable(['Name,Duration,Remaining Duration,Start', 'Dig,10,4,04-Jan-27 A']);

  expect(project.tasks[0].percentComplete).toBe(60);
});

test('a manually scheduled task is pinned', () => {
  const { project } = importTable(['Name,Task Mode,Start,Finish', 'Dig,Manually Scheduled,2027-01-04,2027-01-05']);

  expect(project.tasks[0].pinnedDates).toEqual({ start: '2027-01-04', finish: '2027-01-05' });
});
