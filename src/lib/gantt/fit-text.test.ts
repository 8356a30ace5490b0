import fc from 'fast-check';

import { fitText, shortenMiddle, wrapText } from './fit-text';
import { estimateTextWidth } from './text-width';

const FONT_SIZE = 14;
const LONG_NAME = 'Submit shop drawings and order long lead items - roofing';
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'W', 'i', ' ', '-', '基', '🏗'),
  maxLength: 120,
  size: 'max',
});
const widthArbitrary = fc.integer({ min: 60, max: 400 });

test('a name that fits is unchanged', () => {
  expect(shortenMiddle(LONG_NAME, FONT_SIZE, 500)).toBe(LONG_NAME);
});

test('a long name keeps its start and its last words', () => {
  expect(shortenMiddle(LONG_NAME, FONT_SIZE, 330)).toMatch(/^Submit shop drawings.*… (lead )?items - roofing$/);
});

test.each([fitText, shortenMiddle])('%p is truncated to the width between characters', (shortenText) => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      const line = shortenText(text, FONT_SIZE, maxWidth);

      expect(estimateTextWidth(line, FONT_SIZE)).toBeLessThanOrEqual(maxWidth + 1e-6);
      expect(line).not.toMatch(/\p{Surrogate}/u);
    }),
    { seed: 1 },
  );
});

test('wrapped lines fit the width and lose no character', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      const lines = wrapText(text, FONT_SIZE, maxWidth, 200);

      expect(Math.max(...lines.map((line) => estimateTextWidth(line, FONT_SIZE)))).toBeLessThanOrEqual(maxWidth + 1e-6);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    { seed: 1 },
  );
});
