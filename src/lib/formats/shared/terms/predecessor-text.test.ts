import { parsePredecessors } from './predecessor-text';

const STYLE = { hoursPerDay: 8, daysPerWeek: 5 };

function listLinks(text: string, isReference?: (reference: string) => boolean) {
  const { predecessors } = parsePredecessors(text, STYLE, isReference);
  return predecessors.map(({ reference, type, lag }) => `${reference} ${type} ${lag?.value ?? 0}`);
}

test.each([
  ['4FS+2d;7', ['4 FS 2', '7 FS 0']],
  ['4, 7', ['4 FS 0', '7 FS 0']],
  ['4 7', ['4 FS 0', '7 FS 0']],
  ['4 ss − 1 day', ['4 SS -1']],
  ['4 (FF)', ['4 FF 0']],
  ['4+1w', ['4 FS 5']],
  ['4EA+2,5 Tage;3AA', ['4 FS 2.5', '3 SS 0']],
  ['4FS+2,5SS', ['4 FS 2', '5 SS 0']],
  ['3CC;2DF;1TT', ['3 SS 0', '2 SF 0', '1 FF 0']],
  ['1.2.1', ['1.2.1 FS 0']],
  ['23-FF;3-FS=P2D;11-SS>P-1D', ['23 FF 0', '3 FS 2', '11 SS -1']],
])('parses %j', (text, expected) => {
  expect(listLinks(text)).toEqual(expected);
});

test.each([
  ['1FS-25%', { unit: 'percent', value: -25 }],
  ['1FS+2ed', { unit: 'elapsed-days', value: 2 }],
])('keeps the unit of the lag in %j', (text, expected) => {
  expect(parsePredecessors(text, STYLE).predecessors[0].lag).toEqual(expected);
});

test('accepts the references that the caller knows', () => {
  const isReference = (text: string) => ['T-12', 'Dig, north', 'Sign off'].includes(text);

  expect(listLinks('T-12SS+1d; Dig, north; Sign off', isReference)).toEqual([
    'T-12 SS 1',
    'Dig, north FS 0',
    'Sign off FS 0',
  ]);
});

test('lists the items that are no links', () => {
  expect(parsePredecessors('4; 5XY; 6FS+soon', STYLE).invalidItems).toEqual(['5XY', '6FS+soon']);
});
