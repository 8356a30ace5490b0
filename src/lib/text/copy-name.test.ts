import { getCopyName } from '../text/copy-name';

test.each([
  ['Depot', ['Depot'], 'Depot copy'],
  ['Depot', ['Depot', 'Depot copy'], 'Depot copy 2'],
  ['Depot copy 2', ['Depot copy', 'Depot copy 2'], 'Depot copy 3'],
])('the copy of %s beside %j is %s', (name, existingNames, expectedName) => {
  expect(getCopyName(name, existingNames)).toBe(expectedName);
});

test('a long name is truncated to the limit between characters', () => {
  expect(getCopyName(`x${'🏗'.repeat(127)}`, [])).toBe(`x${'🏗'.repeat(124)} copy`);
});
