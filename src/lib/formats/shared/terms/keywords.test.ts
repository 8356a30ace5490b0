import { isEmptyValue, parseBoolean, parseConstraintType } from './keywords';

test.each([
  ['Start No Earlier Than', 'SNET'],
  ['So früh wie möglich', 'ASAP'],
  ['DEBUT AU PLUS TARD LE', 'SNLT'],
  ["Piu' Tardi Possibile", 'ALAP'],
  ['Não Terminar Antes De', 'FNET'],
  ['whenever', undefined],
])('parses the constraint %j as %s', (text, expected) => {
  expect(parseConstraintType(text)).toBe(expected);
});

test.each([
  ['Sí', true],
  ['Nein', false],
  ['perhaps', undefined],
])('parses the boolean %j as %s', (text, expected) => {
  expect(parseBoolean(text)).toBe(expected);
});

test.each([
  [' ', true],
  ['N/A', true],
  ['NV', true],
  ['0', false],
])('isEmptyValue(%j) is %s', (text, expected) => {
  expect(isEmptyValue(text)).toBe(expected);
});
