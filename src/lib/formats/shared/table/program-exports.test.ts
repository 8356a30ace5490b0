import { readFileSync } from 'node:fs';

import { importTable } from '@test/builders/table-import';

/** The fixtures imitate the layout of each program's export, and the expected values are model-labelled. */
function importFixture(fileName: string) {
  return importTable(new Uint8Array(readFileSync(`test/fixtures/tables/${fileName}`)), { today: '2027-01-11' });
}

test.each([
  ['jira.csv', ['Cart page FS Payment API', 'Payment API FS Release', 'Cart page FS Release']],
  ['notion.csv', ['Write brief FS Build pages']],
  ['p6-relationships.xlsx', ['Mobilize FS Excavate', 'Excavate FS2 Pour slab', 'Pour slab FF Slab complete']],
  ['monday-subitems.xlsx', ['Write brief FS Design', 'Design FS Build', 'Build FS Go live']],
  ['ja.csv', ['要件定義 FS 設計', '設計 FS 実装']],
])('reads the links of %s', (fileName, expected) => {
  expect(importFixture(fileName).links).toEqual(expected);
});

test.each([
  ['notion.csv', ['Write brief', 'Build pages', '.Home page', 'Go live']],
  ['phase.csv', ['Design', '.Survey', '.Drawings', 'Build', '.Foundations', '.Walls', '.Roof']],
  [
    'p6-pasted.xlsx',
    ['Clinic', '.Site works', '..Mobilize', '..Excavate', '.Concrete', '..Pour slab', '..Slab complete'],
  ],
  ['monday-timeline.xlsx', ['Planning', '.Write brief', '.Design', 'Execution', '.Build', '.Go live']],
  [
    'monday-subitems.xlsx',
    ['Planning', '.Write brief', '.Design', '..Sketch', '..Review', 'Execution', '.Build', '.Go live'],
  ],
  ['template-footer.xlsx', ['Groundwork', '.Survey', '.Dig', 'Frame', '.Walls', '.Roof']],
])('reads the outline of %s', (fileName, expected) => {
  expect(importFixture(fileName).outline).toEqual(expected);
});

test.each(['ja.csv', 'zh.csv', 'ru.csv', 'nl.csv'])('gives every column of %s a field', (fileName) => {
  expect(importFixture(fileName).table?.columns.filter(({ field }) => field === null)).toEqual([]);
});

test.each(['ja.csv', 'zh.csv', 'ru.csv', 'nl.csv'])('reads every cell of %s', (fileName) => {
  expect(importFixture(fileName).getWarningSubjects('invalid-cell')).toBeUndefined();
});

test('reads the timeline of a monday.com board', () => {
  expect(importFixture('monday-timeline.xlsx').dates[3]).toBe('2027-01-25 2027-02-08');
});

test('reads the people of a TeamGantt export, beside its empty Resources column', () => {
  expect(importFixture('teamgantt-full.csv').resourceNames).toEqual(['Ann Lee', 'Bob Ray']);
});

test('a merged cell counts for every row that it covers', () => {
  const { dates, project } = importFixture('merged-cells.xlsx');

  expect(dates[2]).toBe('2027-03-01 2027-03-05');
  expect(project.assignments.length).toBe(4);
});

test('takes the currency from the format of the cost cells', () => {
  expect(importFixture('currency-format.xlsx').project.currency).toBe('GBP');
});

test('a header in another script is not matched by its percent sign', () => {
  expect(importFixture('non-latin-header-percent.csv').project.tasks[0].percentComplete).toBe(0);
});

test.each([
  ['notion.csv', 1, '2027-01-11 2027-01-29'],
  ['monday-subitems.xlsx', 2, '2027-01-11 2027-01-22'],
])('a parent in %s keeps the dates that its subtasks do not fill', (fileName, index, expected) => {
  expect(importFixture(fileName).dates[index]).toBe(expected);
});
