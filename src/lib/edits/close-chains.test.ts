import { buildProject } from '@test/builders/build-project';
import { getLinkLines } from '@test/builders/task-queries';

import { deleteAndCloseChains } from './close-chains';

const FLAT_TASKS = { A: 1, B: 1, C: 1, D: 1 };
const NESTED_TASKS = { A: 1, S: { children: { B: 1, C: 1 } }, D: 1 };

test.each([
  ['one task', FLAT_TASKS, ['A B', 'B C'], ['B'], ['A FS C']],
  ['several tasks', FLAT_TASKS, ['A B', 'B C', 'C D'], ['B', 'C'], ['A FS D']],
  ['a start-to-start link', FLAT_TASKS, ['A B SS', 'B C'], ['B'], ['A SS C']],
  ['links that imply no order', FLAT_TASKS, ['A B FF', 'B C SS'], ['B'], []],
  ['a link that exists', FLAT_TASKS, ['A B', 'B C', 'A C'], ['B'], ['A FS C']],
  ['a summary with links on its tasks', NESTED_TASKS, ['A B', 'S D'], ['S'], ['A FS D']],
  ['a task that follows through its summary', NESTED_TASKS, ['A S', 'B C', 'B D'], ['B'], ['A FS S', 'A FS D']],
])('closes the chain over %s', (_title, tasks, links, taskIds, expectedLines) => {
  const project = buildProject({ tasks, dependencies: links.map((link) => link.split(' ')) });

  expect(getLinkLines(deleteAndCloseChains(project, taskIds, () => 'new'))).toEqual(expectedLines);
});
