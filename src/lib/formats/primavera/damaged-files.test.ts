import { importContent } from '@test/builders/file-exchange';
import { SAMPLE_P6_XML, SAMPLE_XER } from '@test/builders/primavera-files';
import fc from 'fast-check';

import { projectSchema } from '../../model/project-schema';
import { UnreadableFileError } from '../shared/unreadable-file-error';

const RUN_OPTIONS = { seed: 13, numRuns: 300 };
const VALUES = [
  '',
  '-1',
  '0',
  '1',
  '10',
  '100',
  '101',
  '1e308',
  'NaN',
  '2027-02-30 25:61',
  '0000-00-00',
  '__proto__',
  '(',
];

/** Replaces the values that `valuePattern` matches, by their index modulo the count. */
function replaceValues(text: string, valuePattern: RegExp, replacements: [number, string][]): string {
  const valueCount = text.match(valuePattern)!.length;
  const valuesByIndex = new Map(replacements.map(([index, value]) => [index % valueCount, value]));
  let index = 0;
  return text.replace(valuePattern, (value) => valuesByIndex.get(index++) ?? value);
}

function expectValidProjectOrRefusal(content: string): void {
  try {
    for (const { project } of Object.values(importContent(content).outcomes)) projectSchema.parse(project);
  } catch (error) {
    expect(error).toBeInstanceOf(UnreadableFileError);
  }
}

describe.each([
  ['XER', SAMPLE_XER, /(?<=\t)[^\t\r]*/g],
  ['P6 XML', SAMPLE_P6_XML, /(?<=>)[^<\n]+(?=<\/)/g],
])('a damaged %s file', (_, text, valuePattern) => {
  const position = fc.nat(text.length);

  test('is refused when it is truncated', () => {
    const length = fc.integer({ min: 200, max: text.trimEnd().length - 1 });

    fc.assert(
      fc.property(length, (end) => expect(() => importContent(text.slice(0, end))).toThrow(UnreadableFileError)),
      RUN_OPTIONS,
    );
  });

  test('with wrong values gives a valid project or a refusal', () => {
    const replacements = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...VALUES)), { minLength: 1, maxLength: 8 });

    fc.assert(
      fc.property(replacements, (pairs) => expectValidProjectOrRefusal(replaceValues(text, valuePattern, pairs))),
      RUN_OPTIONS,
    );
  });

  test('with a range removed or repeated gives a valid project or a refusal', () => {
    fc.assert(
      fc.property(position, position, (end, start) =>
        expectValidProjectOrRefusal(text.slice(0, end) + text.slice(start)),
      ),
      RUN_OPTIONS,
    );
  });
});
