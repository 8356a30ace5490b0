import { importTable } from '@test/builders/table-import';

describe('a range in one cell', () => {
  test.each([
    '4-8 Jan 2027',
    '4th – 8th January 2027',
    'Jan 4-8, 2027',
    'Jan 4 - Jan 8, 2027',
    '4 Jan-8 Jan 2027',
    '4.-8.1.2027',
    '04.01.2027-08.01.2027',
    '2027-01-04 to 2027-01-08',
    'Mon 4 - Fri 8 Jan 2027',
    '2027/1/4〜1/8',
    '2027年1月4日～1月8日',
    'January 4, 2027 → January 8, 2027',
    'January 4, 2027 9:00 AM (GMT+1) → January 8, 2027 5:00 PM (GMT+1)',
  ])('%s gives the start and the finish', (cell) => {
    expect(importTable(['Task,Date', `A,"${cell}"`]).dates).toEqual(['2027-01-04 2027-01-08']);
  });

  test('can begin in the year before the one that it states', () => {
    expect(importTable(['Task,Date', 'A,"Dec 28 - Jan 8, 2027"']).dates).toEqual(['2026-12-28 2027-01-08']);
  });

  test('in March is not read as a Spanish Tuesday', () => {
    expect(importTable(['Task,Date', 'A,1-5 Mar 2027']).dates).toEqual(['2027-03-01 2027-03-05']);
  });
});

describe('dates with no year', () => {
  const LINES = ['Task,Start,End', 'A,1 Dec,18 Dec', 'B,21 Dec,8 Jan', 'C,11 Jan,15 Jan', 'D,2 Dec,4 Dec'];

  test('roll over in row order from the year nearest to today', () => {
    expect(importTable(LINES).dates).toEqual([
      '2026-12-01 2026-12-18',
      '2026-12-21 2027-01-08',
      '2027-01-11 2027-01-15',
      '2026-12-02 2026-12-04',
    ]);
  });

  test('start in the year that the user chose', () => {
    expect(importTable(LINES, { firstYear: 2027 }).dates[1]).toBe('2027-12-21 2028-01-08');
  });

  test('take the year in which their weekday is right', () => {
    expect(importTable(['Task,Start', 'A,Mon 5 Jan']).dates).toEqual(['2026-01-05 2026-01-05']);
  });

  test('are offered as a guess', () => {
    expect(importTable(LINES).table?.guesses).toMatchObject([{ name: 'firstYear', value: 2026, example: '1 Dec' }]);
  });

  test('do not count as matching the file', () => {
    expect(importTable(LINES).dateReport).toMatchObject({ matchCount: 0, adjustedCount: 0 });
  });
});

test.each([
  ['an unreadable finish', ['Task,Start,End', 'A,2027-01-04,soon']],
  ['its finish in an unused column', ['Task,Start,Handed over', 'A,2027-01-04,2027-01-08']],
])('a task with %s does not count as matching the file', (_, lines) => {
  expect(importTable(lines).dateReport).toMatchObject({ matchCount: 0, uncertainTaskNames: ['A'] });
});

test('a date marked A is an actual date', () => {
  const { project } = importTable(['Name,Start,Finish', 'A,04-Jan-27 A,08-Jan-27 A', 'B,11-Jan-27 A,22-Jan-27']);

  expect(project.tasks.map(({ actualStart, actualFinish }) => [actualStart, actualFinish])).toEqual([
    ['2027-01-04', '2027-01-08'],
    ['2027-01-11', null],
  ]);
});

test('an undated subtask takes the dates of its parent', () => {
  const { dates } = importTable(['Name,Start,Due,Parent', 'A,2027-03-01,2027-03-19,', 'B,,,A']);

  expect(dates).toEqual(['2027-03-01 2027-03-19', '2027-03-01 2027-03-19']);
});
