import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { addTasks } from './add-tasks';

const project = buildProject({ tasks: { S: { children: { A: 1, B: 1 } }, T: { children: { C: 1 } } } });
const createNewTask = (name, depth = 0, durationDays = 1) => ({ id: name, name, durationDays, depth });
const createOptions = (afterTaskId, isLinkedToPrevious = false) => ({
  afterTaskId,
  isLinkedToPrevious,
  createId: createSequentialIds(),
});

test.each([
  ['A', ['S', '  A', '  X', '  B', 'T', '  C']],
  ['S', ['S', '  A', '  B', 'X', 'T', '  C']],
  [null, ['S', '  A', '  B', 'T', '  C', 'X']],
])('a task added after %s takes that task’s level', (afterTaskId, expectedLines) => {
  expect(getOutlineLines(addTasks(project, [createNewTask('X')], createOptions(afterTaskId)))).toEqual(expectedLines);
});

test('a task with no duration is a milestone', () => {
  expect(addTasks(buildProject(), [createNewTask('X', 0, 0)], createOptions(null)).tasks[0].type).toBe('milestone');
});

test('uneven depths make an outline', () => {
  const newTasks = [
    createNewTask('V', 2),
    createNewTask('W', 8),
    createNewTask('X', 5),
    createNewTask('Y', 6),
    createNewTask('Z'),
  ];

  const editedProject = addTasks(buildProject(), newTasks, createOptions(null));

  expect(getOutlineLines(editedProject)).toEqual(['V', '  W', '  X', '    Y', 'Z']);
});

test('linking to the previous task chains only the new leaves', () => {
  const newTasks = [createNewTask('Phase'), createNewTask('X', 1), createNewTask('Y', 1), createNewTask('Z')];

  expect(getLinkLines(addTasks(project, newTasks, createOptions('A', true)))).toEqual(['A FS X', 'X FS Y', 'Y FS Z']);
});

describe('nested tasks', () => {
  const newTasks = [createNewTask('X'), createNewTask('Y', 1), createNewTask('Z')];
  const editedProject = addTasks(project, newTasks, { ...createOptions('A', true), isNested: true });

  test('make the anchor their summary', () => {
    expect(getOutlineLines(editedProject)).toEqual(['S', '  A', '    X', '      Y', '    Z', '  B', 'T', '  C']);
  });

  test('are linked only to each other', () => {
    expect(getLinkLines(editedProject)).toEqual(['Y FS Z']);
  });
});

describe('inserting between', () => {
  const chainProject = buildProject({
    tasks: { Pour: 1, Walls: 1, Photos: 1 },
    dependencies: [
      ['Pour', 'Walls', 'FS', 2],
      ['Pour', 'Photos', 'SS'],
    ],
  });
  const options = { ...createOptions('Pour', true), isInsertedBetween: true };
  const { dependencies } = addTasks(chainProject, [createNewTask('Cure'), createNewTask('Strike')], options);

  test('makes the successor follow the last new task with its lag', () => {
    expect(dependencies[0]).toMatchObject({ predecessorId: 'Strike', successorId: 'Walls', lagDays: 2 });
  });

  test('leaves a link of another type on the anchor', () => {
    expect(dependencies[1]).toBe(chainProject.dependencies[1]);
  });
});

test('the resource of a new summary is assigned to its tasks', () => {
  const newTasks = [{ ...createNewTask('Phase'), resourceNames: ['Ann'] }, createNewTask('X', 1), createNewTask('Y')];

  expect(addTasks(project, newTasks, createOptions(null)).assignments).toMatchObject([{ taskId: 'X' }]);
});

test('two spellings of a new resource create it once', () => {
  const newTasks = ['Ann', 'ann'].map((name) => ({ ...createNewTask(name), resourceNames: [name] }));

  expect(addTasks(project, newTasks, createOptions(null)).resources).toMatchObject([{ name: 'Ann' }]);
});
