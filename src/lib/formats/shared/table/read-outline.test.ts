import { importTable } from '@test/builders/table-import';

test.each([
  ['levels', ['Name,Outline level', 'A,1', 'B,2', 'C,3', 'D,1']],
  ['levels from 0', ['Name,Level', 'A,0', 'B,1', 'C,2', 'D,0']],
  ['WBS codes', ['WBS,Name', '1,A', '1.1,B', '1.1.1,C', '2,D']],
  ['WBS codes that end in zero', ['WBS,Name', '1.0,A', '1.1,B', '1.1.1,C', '2.0,D']],
  ['WBS codes in another order', ['WBS,Name', '1.1.1,C', '1,A', '2,D', '1.1,B']],
  ['dotted IDs', ['#,Name', '1,A', '1.1,B', '1.1.1,C', '2,D']],
  ['indentation', ['Name,Days', 'A,1', '   B,1', '      C,1', 'D,1']],
  ['parent IDs', ['ID,Name,Parent', '7,A,', '8,D,0', '9,B,7', '10,C,9']],
  ['parent names', ['Name,Parent task', 'A,', 'B,A', 'C,B', 'D,']],
  ['names shifted to the right', ['Task,,,Days', 'A,,,', ',B,,', ',,C,1', 'D,,,1']],
])('takes the outline from %s', (_, lines) => {
  expect(importTable(lines).outline).toEqual(['A', '.B', '..C', 'D']);
});

test('takes the outline from numbers in the names', () => {
  expect(importTable(['Name', '1. Site', '1.1 Dig', '2. Roof']).outline).toEqual(['1. Site', '.1.1 Dig', '2. Roof']);
});

test('makes headings the summaries of the tasks below them', () => {
  const { outline } = importTable(['Name,Days', 'Site,', 'Dig,2', 'Pour,1', 'Roof,', 'Tile,3']);

  expect(outline).toEqual(['Site', '.Dig', '.Pour', 'Roof', '.Tile']);
});

test('groups tasks by the column that the user chose', () => {
  const lines = ['Phase,Name', 'Site,Dig', ',Pour', 'Roof,Tile'];

  expect(importTable(lines, { columnMapping: { 0: 'group' } }).outline).toEqual([
    'Site',
    '.Dig',
    '.Pour',
    'Roof',
    '.Tile',
  ]);
});

test('a single leading space does not indent a task', () => {
  expect(importTable(['Name,Days', 'A,1', ' B,1']).outline).toEqual(['A', 'B']);
});

test('a loop of parents loses no task', () => {
  expect(importTable(['Name,Parent', 'A,B', 'B,A', 'C,C']).outline).toEqual(['A', '.B', 'C']);
});

test('the row at level 0 names the project', () => {
  const { project, outline } = importTable(['ID,Name,Outline Level', '0,Barn,0', '1,Dig,1']);

  expect(project.name).toBe('Barn');
  expect(outline).toEqual(['Dig']);
});

test.each([
  ['a total', ['Total,3']],
  ['a translated total', ['Summe:,3']],
  ['a repeated header', ['Name,Days']],
  ['a line of dashes', ['-----,---']],
  ['a remark after an empty row', ['', 'Exported on Monday']],
  ['a row with no name or dates', [',0']],
])('omits %s', (_, lines) => {
  expect(importTable(['Name,Days', 'Dig,3', ...lines]).outline).toEqual(['Dig']);
});

test('keeps a task that is called Total', () => {
  expect(importTable(['ID,Name,Days', '1,Total,3']).outline).toEqual(['Total']);
});

test.each(['SITE', 'Site.', 'Ｓｉｔｅ'])('the group %s continues the group Site', (name) => {
  const lines = ['Phase,Name', 'Site,Dig', `${name},Pour`, 'Roof,Tile'];

  expect(importTable(lines, { columnMapping: { 0: 'group' } }).outline).toEqual([
    'Site',
    '.Dig',
    '.Pour',
    'Roof',
    '.Tile',
  ]);
});

test('a space before a name does not override the indentation of its ID', () => {
  const lines = ['Activity ID,Activity Name,Days', 'W1  Site,,', '  A10, Dig,1'];

  expect(importTable(lines).outline).toEqual(['Site', '.Dig']);
});
