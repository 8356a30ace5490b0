import { importTable } from '@test/builders/table-import';

test('reports an unused column of dates', () => {
  const { getWarningSubjects } = importTable(['Name,Inspected,Size,Lot', 'A,4 Jan 2027,1.5,3-4']);

  expect(getWarningSubjects('unused-date-column')).toEqual(['Inspected']);
});

test.each([
  ['names', ['Name,Needs', 'Dig,', 'Pour,Dig'], 'Needs'],
  ['numbers', ['ID,Name,Linked rows', '1,Dig,', '2,Pour,1FS'], 'Linked rows'],
])('reports an unused column of links by %s', (_, lines, header) => {
  expect(importTable(lines).getWarningSubjects('unused-link-column')).toEqual([header]);
});

test('does not report a column that repeats the imported links', () => {
  const { getWarningSubjects } = importTable(['Name,Blocked by,Blocking', 'Dig,,Pour', 'Pour,Dig,']);

  expect(getWarningSubjects('unused-link-column')).toBeUndefined();
});

test('does not classify a column of quantities as links', () => {
  expect(importTable(['Name,Floors', 'Dig,2', 'Pour,1']).getWarningSubjects('unused-link-column')).toBeUndefined();
});
