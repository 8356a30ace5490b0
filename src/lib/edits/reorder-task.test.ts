import { buildProject } from '@test/builders/build-project';
import { getOutlineLines } from '@test/builders/task-queries';

import { canReorderTask, reorderTask } from './reorder-task';

const project = buildProject({ tasks: { S: { children: { A: 1, B: 1 } }, T: { children: { C: 1 } } } });

test.each([
  ['S', 'down', ['T', '  C', 'S', '  A', '  B']],
  ['T', 'up', ['T', '  C', 'S', '  A', '  B']],
  ['B', 'up', ['S', '  B', '  A', 'T', '  C']],
])('moving %s %s swaps it with its sibling', (taskId, direction, expectedLines) => {
  expect(getOutlineLines(reorderTask(project, taskId, direction))).toEqual(expectedLines);
});

test.each([
  ['S', 'up'],
  ['A', 'up'],
  ['B', 'down'],
  ['T', 'down'],
])('%s has no sibling to swap with when moving %s', (taskId, direction) => {
  expect(canReorderTask(project, taskId, direction)).toBe(false);
});
