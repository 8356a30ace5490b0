import { buildProject } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { moveTasks } from './move-tasks';

const TASKS = { S: { children: { A: 1, B: 1 } }, T: { children: { C: 1 } }, D: 1 };
const project = buildProject({ tasks: TASKS });

test.each([
  [['A'], 'S', 'B', 'S,  B,  A,T,  C,D'],
  [['A'], 'T', null, 'S,  B,T,  A,  C,D'],
  [['D'], null, null, 'D,S,  A,  B,T,  C'],
  [['S'], 'T', 'C', 'T,  C,  S,    A,    B,D'],
  [['D', 'A'], 'T', 'C', 'S,  B,T,  C,  A,  D'],
])('%j moves under %s after %s', (taskIds, parentId, afterTaskId, expectedOutline) => {
  expect(getOutlineLines(moveTasks(project, taskIds, { parentId, afterTaskId })).join()).toBe(expectedOutline);
});

test('a move to the current position returns the same project', () => {
  expect(moveTasks(project, ['B'], { parentId: 'S', afterTaskId: 'A' })).toBe(project);
});

test('a summary that loses its last child becomes a task', () => {
  expect(moveTasks(project, ['C'], { parentId: 'S', afterTaskId: 'B' }).tasks[4]).toMatchObject({
    id: 'T',
    type: 'task',
  });
});

test('a move into the moved subtree is refused', () => {
  expect(() => moveTasks(project, ['S'], { parentId: 'S', afterTaskId: null })).toThrow('into itself');
});

test('a move that closes a loop is refused', () => {
  const linkedProject = buildProject({
    tasks: TASKS,
    dependencies: [
      ['S', 'C'],
      ['C', 'D'],
    ],
  });

  expect(() => moveTasks(linkedProject, ['D'], { parentId: 'S', afterTaskId: 'B' })).toThrow('loop');
});

test('only the link to the joined summary is removed', () => {
  const linkedProject = buildProject({
    tasks: TASKS,
    dependencies: [
      ['S', 'D'],
      ['C', 'D'],
    ],
  });

  expect(getLinkLines(moveTasks(linkedProject, ['D'], { parentId: 'S', afterTaskId: null }))).toEqual(['C FS D']);
});
