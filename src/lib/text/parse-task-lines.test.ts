import { buildProject } from '@test/builders/build-project';

import { parseTaskLines } from './parse-task-lines';

const project = buildProject();

test.each([
  ['Pour slab 3d', 'Pour slab', 3],
  ['  Pour   slab  3 Days ', 'Pour slab', 3],
  ['Pour slab, 1,5d', 'Pour slab', 1.5],
  ['Pour slab - .5d', 'Pour slab', 0.5],
  ['Cure 2w 1d', 'Cure', 11],
  ['Inspect 4h', 'Inspect', 0.5],
  ['Phase 2 3d', 'Phase 2', 3],
  ['Handover 0d', 'Handover', 0],
  ['- [ ] Order doors 2d', 'Order doors', 2],
  ['Order doors\t4', 'Order doors', 4],
  ['Order doors\tJoiner', 'Order doors Joiner', null],
  ['Level 3', 'Level 3', null],
  ['Lay pipe 5m', 'Lay pipe 5m', null],
  ['3d', '3d', null],
  ['3d printing', '3d printing', null],
])('%j is the task %j with the duration %j', (text, name, durationDays) => {
  expect(parseTaskLines(text, project)).toMatchObject([{ name, durationDays }]);
});

test('any kind of line break separates tasks, and blank lines are skipped', () => {
  expect(parseTaskLines('A\r\n\r\nB\rC\n  \n', project).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

test('a tab indents as far as four spaces', () => {
  expect(parseTaskLines('A\n\tB\n    C\n\t\tD', project).map(({ depth }) => depth)).toEqual([0, 4, 4, 8]);
});
