import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';
import { getOutlineLines } from '@test/builders/task-queries';

import { outdentTasks } from './outdent-tasks';

const project = buildProject({ tasks: { S: { children: { A: 1, T: { children: { B: 1, C: 1 } } } }, D: 1 } });

test.each([
  [['A'], ['S', '  T', '    B', '    C', 'A', 'D']],
  [['T'], ['S', '  A', 'T', '  B', '  C', 'D']],
  [
    ['A', 'B', 'D'],
    ['S', '  T', '    C', '  B', 'A', 'D'],
  ],
])('outdenting %j puts each task after its summary', (taskIds, expectedLines) => {
  expect(getOutlineLines(outdentTasks(project, taskIds))).toEqual(expectedLines);
});

test('a summary that loses its last child becomes a one-day task', () => {
  expect(outdentTasks(project, ['B', 'C']).tasks[2]).toMatchObject({ id: 'T', type: 'task', durationDays: 1 });
});

test('a top-level task cannot be outdented', () => {
  expect(getRefusal(project, () => outdentTasks(project, ['D'])).message).toBe('A top-level task cannot be outdented');
});
