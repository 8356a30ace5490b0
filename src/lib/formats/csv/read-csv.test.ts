import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';

const DIG = { name: 'Dig, north', level: 1, start: '2027-01-04', finish: '2027-01-06' };

function importProject(content: string | Uint8Array, options = {}) {
  return importContent(content, options).outcomes.keep.project;
}

test.each([
  ['semicolons', 'Name;Start;Duration\nDig, north;2027-01-04;3'],
  ['commas', 'Name,Start,Duration\n"Dig, north",2027-01-04,3\n'],
  ['commas and spaces', 'Start, Name, Duration\n2027-01-04, "Dig, north", 3\n'],
  ['tabs', 'Name\tStart\tDuration\nDig, north\t2027-01-04\t3'],
  ['a byte order mark and CRLF', '\ufeffStart;Duration;Name\r\n2027-01-04;3;"Dig, north"\r\n'],
  ['carriage returns', 'Name;Start;Duration\rDig, north;2027-01-04;3\r'],
  ['mixed line ends', 'Name;Start;Duration\r\n\nDig, north;2027-01-04;3\n'],
  ['a sep= line', 'sep=^\nName^Start^Duration\nDig, north^2027-01-04^3'],
  ['a title with commas', 'Plan, version 2, draft\n\nName;Start;Duration\n;;\nDig, north;2027-01-04;3'],
  ['text in a formula wrapper', 'Name;Start;Duration\nDig, north;="2027-01-04";3'],
])('reads a file with %s', (_, content) => {
  expect(listTaskRows(importProject(content))).toEqual([DIG]);
});

test('keeps a quoted line break', () => {
  const project = importProject('Name,Notes\nDig,"First\nSecond, ""third"""');

  expect(project.tasks[0].notes).toBe('First\nSecond, "third"');
});

test('keeps a quotation mark inside an unquoted cell', () => {
  expect(importProject('Name,Duration\nLay 6" pipe,2').tasks[0].name).toBe('Lay 6" pipe');
});

test('reads a list with one column', () => {
  expect(importProject('Task\nDig, north\nPour').tasks.map(({ name }) => name)).toEqual(['Dig, north', 'Pour']);
});

test('decodes with the encoding that the user chose', () => {
  const bytes = Uint8Array.from(Buffer.from('Name;Dauer\nPrüfung;2', 'latin1'));

  expect(importProject(bytes, { encoding: 'windows-1252' }).tasks[0].name).toBe('Prüfung');
});

test('warns about a row with more cells than the header', () => {
  const { warnings } = importContent('Name,Duration\nPour,1\nDig, north,3').outcomes.keep;

  expect(warnings).toContainEqual(expect.objectContaining({ code: 'extra-cells', subjects: ['Row 3: “Dig”'] }));
});

test.each([
  ['an unclosed quotation mark', 'Name,Duration\nDig,1\n"Pour,2\nCure,3', /quotation mark in row 3/],
  ['only a header', 'Name,Duration\n', /no tasks/],
  ['only separators', ',,,\n,,,', /no rows/],
  ['too many tasks', `Name\n${'Dig\n'.repeat(20_001)}`, /20,000 tasks/],
  ['too many lines', `Name\nDig${'\n'.repeat(1_200_000)}`, /20,000 tasks/],
])('refuses a file with %s', (_, content, reason) => {
  expect(() => importProject(content)).toThrow(matchReason(reason));
});

test('reads a setting column in any case', () => {
  const { project } = importContent('NAME,DAYS,SETTING: STATUS DATE\nDig,1,2027-01-04').outcomes.keep;

  expect(project.statusDate).toBe('2027-01-04');
});
