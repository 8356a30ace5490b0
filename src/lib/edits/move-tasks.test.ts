import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { moveTasks } from './move-tasks';

const createId = () => 'new';
const TASKS = { S: { children: { A: 1, B: 1 } }, T: { children: { C: 1 } }, D: 1 };
const project = buildProject({ tasks: TASKS });

test.each([
  [['A'], 'S', 'B', 'S,  B,  A,T,  C,D'],
  [['A'], 'T', null, 'S,  B,T,  A,  C,D'],
  [['D'], null, null, 'D,S,  A,  B,T,  C'],
  [['S'], 'T', 'C', 'T,  C,  S,    A,    B,D'],
  [['D', 'A'], 'T', 'C', 'S,  B,T,  C,  A,  D'],
])('%j moves under %s after %s', (taskIds, parentId, afterTaskId, expectedOutline) => {
  expect(getOutlineLines(moveTasks(project, taskIds, { parentId, afterTaskId }, createId)).join()).toBe(
    expectedOutline,
  );
});

test('a move to the current position returns the same project', () => {
  expect(moveTasks(project, ['B'], { parentId: 'S', afterTaskId: 'A' }, createId)).toBe(project);
});

test('a summary that loses its last child becomes a task', () => {
  expect(moveTasks(project, ['C'], { parentId: 'S', afterTaskId: 'B' }, createId).tasks[4]).toMatchObject({
    id: 'T',
    type: 'task',
  });
});

test('a move into the moved subtree is refused', () => {
  expect(() => moveTasks(project, ['S'], { parentId: 'S', afterTaskId: null }, createId)).toThrow('into itself');
});

test('a move that closes a loop is refused', () => {
  const linkedProject = buildProject({
    tasks: TASKS,
    dependencies: [
      ['S', 'C'],
      ['C', 'D'],
    ],
  });

  expect(() => moveTasks(linkedProject, ['D'], { parentId: 'S', afterTaskId: 'B' }, createId)).toThrow('loop');
});

test('only the link to the joined summary is removed', () => {
  const linkedProject = buildProject({
    tasks: TASKS,
    dependencies: [
      ['S', 'D'],
      ['C', 'D'],
    ],
  });

  expect(getLinkLines(moveTasks(linkedProject, ['D'], { parentId: 'S', afterTaskId: null }, createId))).toEqual([
    'C FS D',
  ]);
});

describe('in a chain of phases', () => {
  const chainedProject = buildProject({
    tasks: { Dig: 5, House: { children: { Shell: { children: { Walls: 5, Roof: 3 } } } }, Paint: 2 },
    dependencies: [
      ['Dig', 'House'],
      ['Walls', 'Roof'],
      ['House', 'Paint'],
    ],
  });

  test('a task that moves to the top level inherits the predecessors of its phases', () => {
    const movedProject = moveTasks(chainedProject, ['Walls'], { parentId: null, afterTaskId: 'Dig' }, createId);

    expect(getDates(movedProject, 'Walls')[0]).toBe('2027-01-11');
  });

  test('the successors of the phases are linked to a last task that moves to the top level', () => {
    const movedProject = moveTasks(chainedProject, ['Roof'], { parentId: null, afterTaskId: 'House' }, createId);

    expect(getDates(movedProject, 'Paint')[0]).toBe('2027-01-21');
  });

  test('a task that joins the phase it followed follows the task above it', () => {
    const movedProject = moveTasks(chainedProject, ['Paint'], { parentId: 'Shell', afterTaskId: 'Roof' }, createId);

    expect(getLinkLines(movedProject)).toEqual(['Dig FS House', 'Walls FS Roof', 'Roof FS Paint']);
  });
});
