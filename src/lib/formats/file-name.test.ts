import { createFileName } from './file-name';
import { encodeUtf8 } from './text-codec';

test.each([
  ['Café 基础施工', 'Café 基础施工.gan'],
  ['Phase 1/2: "final" [draft]', 'Phase 1 2 final draft.gan'],
  ['../notes.', 'notes.gan'],
  ['???', 'Plan.gan'],
])('%s becomes %s', (title, expectedName) => {
  expect(createFileName(title, '.gan')).toBe(expectedName);
});

test('the longest name fits in 255 bytes', () => {
  expect(encodeUtf8(createFileName('🏗'.repeat(127), '.ganttproject.gan')).length).toBeLessThanOrEqual(255);
});
