import { importTable } from '@test/builders/table-import';

const OPTIONS = { today: '2027-01-11' };

test('an undated plan with progress starts early enough for its work to be done by today', () => {
  const lines = ['Task,Days,After,Status', 'Survey,5,,Done', 'Draw,10,Survey,Done', 'Dig,5,Draw,In progress'];

  expect(importTable(lines, OPTIONS).dates).toEqual([
    '2026-12-21 2026-12-25',
    '2026-12-28 2027-01-08',
    '2027-01-11 2027-01-15',
  ]);
});

test('a finished task with a start and no finish ends by today', () => {
  const { project } = importTable(['Task,Start,Days,Status', 'Dig,2027-01-04,10,Done'], OPTIONS);

  expect(project.tasks[0]).toMatchObject({ actualStart: '2027-01-04', actualFinish: '2027-01-11' });
});

test('the dates that the file states are unchanged', () => {
  expect(importTable(['Task,Start,End,Status', 'Dig,2027-01-04,2027-01-15,Done'], OPTIONS).dates).toEqual([
    '2027-01-04 2027-01-15',
  ]);
});
