import { importTable } from '@test/builders/table-import';

function listCustomValues(lines: string[], options = {}) {
  const { customFields, tasks } = importTable(lines, options).project;
  return Object.fromEntries(customFields.map(({ id, name }) => [name, tasks[0].customValues[id]]));
}

test('keeps an unmapped column as a custom field', () => {
  expect(listCustomValues(['Name,Days,Zone,Custom field (Team)', 'Dig,2,North,Blue'])).toEqual({
    Zone: 'North',
    Team: 'Blue',
  });
});

test('joins the columns that share a header', () => {
  expect(listCustomValues(['Name,Days,Labels,Labels', 'Dig,2,web,ui'])).toEqual({ Labels: 'web, ui' });
});

test('omits empty, calculated and chart columns', () => {
  expect(listCustomValues(['Name,Days,Zone,Total Float,M,4 Jan', 'Dig,2,,0,x,x'])).toEqual({});
});

test('omits a column that the user chose not to import', () => {
  expect(listCustomValues(['Name,Days,Zone', 'Dig,2,North'], { columnMapping: { 2: null } })).toEqual({});
});
