import { importTable } from '@test/builders/table-import';
import { DateOrderError } from './table-errors';

test.each([
  ['a day past 12 in another row', ['Name,Start', 'A,02/03/2027', 'B,15/03/2027']],
  ['a day past 12 in another column', ['Name,Start,Deadline,Days', 'A,03/02/2027,03/15/2027,1']],
  ['a weekday', ['Name,Start', 'A,Tue 3/2/27']],
  ['a month name', ['Name,Start', 'A,2-Mar-27']],
  ['the header', ['Name,Start (mm/dd/yyyy)', 'A,03/02/2027']],
  ['points between the numbers', ['Name,Start', 'A,02.03.2027']],
  ['a leading year', ['Name,Start', 'A,2027/03/02']],
  ['a leading two-digit year', ['Name,Start', 'A,27-03-02', 'B,27-03-16']],
  ['a serial number', ['Name,Start', 'A,46448']],
])('determines the order from %s', (_, lines) => {
  expect(importTable(lines).dates[0]).toBe('2027-03-02 2027-03-02');
});

test('asks for the order, with examples, when every date can be read both ways', () => {
  const examples = [{ text: '02/03/2027', dmy: '2027-03-02', mdy: '2027-02-03' }];

  expect(() => importTable(['Name,Start', 'A,03/03/2027', 'B,02/03/2027'])).toThrow(
    expect.objectContaining({ name: 'DateOrderError', examples }),
  );
});

test('asks for the order when the file mixes both', () => {
  expect(() => importTable(['Name,Start', 'A,15/03/2027', 'B,03/16/2027', 'C,02/03/2027'])).toThrow(DateOrderError);
});

test('does not ask when both orders give the same dates', () => {
  expect(importTable(['Name,Start', 'A,03/03/2027']).dates).toEqual(['2027-03-03 2027-03-03']);
});

test.each([
  ['dmy', '2027-03-02 2027-03-02'],
  ['mdy', '2027-02-03 2027-02-03'],
] as const)('uses the chosen order %s', (dateOrder, expected) => {
  expect(importTable(['Name,Start', 'A,02/03/2027'], { dateOrder }).dates).toEqual([expected]);
});

test('reports the one date that contradicts the rest', () => {
  const rows = [15, 16, 17, 18].map((day) => `A,${day}/03/2027`);

  const { getWarningSubjects } = importTable(['Name,Start', ...rows, 'B,03/19/2027']);

  expect(getWarningSubjects('invalid-cell')).toEqual(['Row 6, column B (Start): “03/19/2027”']);
});
