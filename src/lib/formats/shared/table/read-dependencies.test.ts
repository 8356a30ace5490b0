import { importTable } from '@test/builders/table-import';

test.each([
  ['IDs', ['ID,Name,Predecessors', '4,A,', '7,B,', '9,C,4SS+2d;7']],
  ['padded IDs', ['ID,Name,Predecessors', '004,A,', '7.0,B,', '9,C,"4SS+2, 7"']],
  ['codes', ['ID,Name,Predecessors', 'T-1,A,', 'T-2,B,', 'T-3,C,T-1SS+2d;t-2']],
  ['positions', ['Name,Predecessors', 'A,-', '', 'B,0', 'C,1CC+2 días;2']],
  ['WBS codes', ['WBS,Name,Predecessors', '1.1,A,', '1.2,B,', '2,C,1.1SS+2d;1.2']],
  ['names', ['Name,Depends on', 'A,', 'B,', 'C,A SS+2d; B']],
  ['the notation of GanttProject', ['ID,Name,Predecessors', '0,A,', '3,B,', '5,C,0-SS=P2D;3-FS>P0D']],
  ['successors', ['Name,Successors', 'A,3SS+2d', 'B,3', 'C,']],
])('reads links by %s', (_, lines) => {
  expect(importTable(lines).links).toEqual(['A SS2 C', 'B FS C']);
});

test('numbers are positions when the WBS codes do not explain them', () => {
  const { links } = importTable(['WBS,Name,Predecessors', '1,S,', '1.1,A,', '1.2,B,2', '2,C,3']);

  expect(links).toEqual(['A FS B', 'B FS C']);
});

test('numbers are WBS codes when others in the column are', () => {
  const { links } = importTable(['WBS,Name,Prerequisites', '1,S,', '1.1,A,', '1.2,B,1.1', '2,C,', '3,D,2']);

  expect(links).toEqual(['A FS B', 'C FS D']);
});

test('a repeated name links to the nearest task above', () => {
  const { project } = importTable(['Name,Depends on', 'Test,', 'Test,', 'Ship,Test', 'Test,']);

  expect(project.dependencies[0].predecessorId).toBe(project.tasks[1].id);
});

test('keeps the valid links of a cell with an unknown reference', () => {
  const { links } = importTable(['ID,Name,Predecessors', '1,A,', '2,B,1;9']);

  expect(links).toEqual(['A FS B']);
});

test('reports an unknown reference', () => {
  const { getWarningSubjects } = importTable(['ID,Name,Predecessors', '1,A,', '2,B,1;9']);

  expect(getWarningSubjects('unknown-reference')).toEqual(['Row 3, column C (Predecessors): “9”']);
});

test.each([
  ['count empty rows, as Microsoft Project’s IDs do', ['A,', ',', 'B,1', 'C,3', 'D,4']],
  ['are the row numbers of the sheet', ['A,', 'B,2', 'C,3', 'D,4']],
])('without an ID column, numbers can %s', (_, lines) => {
  expect(importTable(['Name,Predecessors', ...lines]).links).toEqual(['A FS B', 'B FS C', 'C FS D']);
});

test('one mistyped number does not change what the others mean', () => {
  expect(importTable(['Name,Predecessors', 'A,', 'B,', 'C,2', 'D,4']).links).toEqual(['B FS C']);
});

test.each([
  ['one value for all links', '1;2,SS,2', ['A SS2 C', 'B SS2 C']],
  ['one value for each link', '1;2,SS;FF,2;3', ['A SS2 C', 'B FF3 C']],
])('reads type and lag columns with %s', (_, cells, expected) => {
  const { links } = importTable(['Name,Predecessor,Dependency type,Lag (days)', 'A,,,', 'B,,,', `C,${cells}`]);

  expect(links).toEqual(expected);
});

test.each(['1-3', '1+2'])('%s, which can be a lag or several tasks, is reported', (cell) => {
  const { getWarningSubjects } = importTable(['Name,Predecessors', 'A,', 'B,', 'C,', `D,${cell}`]);

  expect(getWarningSubjects('invalid-cell')).toEqual([`Row 5, column B (Predecessors): “${cell}”`]);
});

test.each(['1 & 2', '1 und 2', '1 et 2'])('%s is a list', (cell) => {
  expect(importTable(['Name,Predecessors', 'A,', 'B,', `C,${cell}`]).links).toEqual(['A FS C', 'B FS C']);
});

describe('numbers in a table with an empty row and no IDs', () => {
  const LINES = [
    'Name,Start,Finish,Predecessors',
    'Survey,2027-01-04,2027-01-05,',
    ',,,',
    'Dig,2027-01-06,2027-01-07,1',
    'Order,2027-01-06,2027-01-18,1',
    'Inspect,2027-01-08,2027-01-11,3',
  ];

  test('follow the numbering that the dates confirm', () => {
    expect(importTable(LINES).links).toContain('Dig FS Inspect');
  });

  test('follow the numbering that the user chose', () => {
    expect(importTable(LINES, { linkNumbering: 'tasks' }).links[2]).toMatch(/^Order .* Inspect$/);
  });
});

test.each([
  ['an address', 'Dig (https://www.notion.so/Dig-1a2b?pvs=21), Grübe A (https://www.notion.so/2b3c)'],
  ['a file path', `../T%20x/Dig%20${'a'.repeat(32)}.md, Gr%C3%BCbe%20A%20${'b'.repeat(32)}.md`],
])('reads Notion pages given with %s', (_, cell) => {
  expect(importTable(['Name,Blocked by', 'Dig,', 'Grübe A,', `Pour,"${cell}"`]).links).toEqual([
    'Dig FS Pour',
    'Grübe A FS Pour',
  ]);
});

test('reads numbered predecessor columns together', () => {
  expect(importTable(['Name,Predecessor 1,Predecessor 2', 'A,,', 'B,,', 'C,1,2']).links).toEqual(['A FS C', 'B FS C']);
});

test('reads the predecessor details of Primavera P6', () => {
  const { links } = importTable([
    'Activity ID,Name,Predecessor Details',
    'A10,A,',
    'A20,B,',
    'A30,C,"A10: SS 2, A20: FF"',
  ]);

  expect(links).toEqual(['A SS2 C', 'B FF C']);
});
