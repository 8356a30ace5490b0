import { getDefaultPaper } from './print-layout';

test.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['zh-Hans-US', 'Letter'],
  ['en-GB', 'A4'],
  ['ca-ES', 'A4'],
  ['de', 'A4'],
])('%s prints on %s', (languageTag, expectedPaper) => {
  expect(getDefaultPaper(languageTag)).toBe(expectedPaper);
});
