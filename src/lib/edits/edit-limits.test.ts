import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';

import { LIMITS } from '../model/limits';
import { createDependency, createResource, createTask } from '../model/records';
import { addTasks } from './add-tasks';
import { addDependency } from './dependencies';
import { duplicateTask } from './duplicate-task';
import { indentTasks } from './indent-tasks';
import { saveResource } from './resources';
import { moveTaskToDate, setTaskDuration } from './task-dates';
import { tryEdit } from './try-edit';
import { updateTask } from './update-task';

const createId = createSequentialIds();
const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const appendTasks = (project, newTasks) =>
  addTasks(project, newTasks, { afterTaskId: null, isLinkedToPrevious: false, createId });
const createNewTask = (id, depth = 0) => ({ id, name: id, durationDays: 1, depth });

describe('at the task limit', () => {
  const tasks = createList(LIMITS.taskCount, (index) => createTask({ id: `T${index}`, name: 'Task' }));
  const project = { ...buildProject(), tasks };

  test.each([
    ['adding', () => appendTasks(project, [createNewTask('X')])],
    ['duplicating', () => duplicateTask(project, 'T0', 'copy', createId)],
    ['making a summary', () => updateTask(project, 'T0', { type: 'summary' }, createId)],
  ])('%s is refused', (_, edit) => {
    expect(getRefusal(project, edit).message).toBe('A project can have up to 20,000 tasks');
  });

  test('every task but the first can be indented at once', () => {
    const result = tryEdit(project, () =>
      indentTasks(
        project,
        tasks.slice(1).map(({ id }) => id),
      ),
    );

    expect(result.schedule.tasks[0].children).toHaveLength(LIMITS.taskCount - 1);
  });
});

test('a link over the link limit is refused', () => {
  const tasks = createList(701, (index) => createTask({ id: `T${index}`, name: 'Task' }));
  const dependencies = createList(LIMITS.dependencyCount, (index) =>
    createDependency({
      id: `L${index}`,
      predecessorId: `T${index % 200}`,
      successorId: `T${200 + Math.floor(index / 200)}`,
    }),
  );
  const project = { ...buildProject(), tasks, dependencies };

  const error = getRefusal(project, () =>
    addDependency(project, { id: 'new', predecessorId: 'T0', successorId: 'T700' }),
  );

  expect(error.message).toBe('A project can have up to 100,000 links');
});

test('a resource over the resource limit is refused', () => {
  const resources = createList(LIMITS.resourceCount, (index) => createResource({ id: `R${index}`, name: `R${index}` }));
  const project = { ...buildProject(), resources };

  const error = getRefusal(project, () => saveResource(project, createResource({ id: 'new', name: 'New' })));

  expect(error.message).toBe('A project can have up to 2,000 resources');
});

describe('at the outline depth limit', () => {
  const nestedTasks = createList(LIMITS.outlineDepth, (index) => createNewTask(`T${index}`, index));
  const project = appendTasks(buildProject(), [...nestedTasks, createNewTask('Last', LIMITS.outlineDepth - 1)]);

  test.each([
    ['indenting', () => indentTasks(project, ['Last'])],
    ['making a summary', () => updateTask(project, 'Last', { type: 'summary' }, createId)],
    [
      'pasting a deeper one',
      () => appendTasks(buildProject(), [...nestedTasks, createNewTask('X', LIMITS.outlineDepth)]),
    ],
  ])('%s is refused', (_, edit) => {
    expect(getRefusal(project, edit).message).toBe('An outline can be up to 100 levels deep');
  });
});

describe('a value out of range is refused', () => {
  const project = buildProject({ start: '2199-01-07', tasks: { A: 1, B: 1 } });
  const linkTasks = (lagDays) => addDependency(project, { id: 'new', predecessorId: 'A', successorId: 'B', lagDays });

  test.each([
    ['A name can have up to 255 characters', () => updateTask(project, 'A', { name: 'x'.repeat(256) }, createId)],
    ['Duration must be from 0 to 3650 days', () => setTaskDuration(project, 'A', 3651)],
    ['Lag must be between −365 and 365 days', () => linkTasks(-366)],
    ['Dates must be from 1970 to 2199', () => moveTaskToDate(project, 'A', '2200-01-01')],
    ['A plan’s dates must be from 1970 to 2199', () => setTaskDuration(project, 'A', 300)],
  ])('with “%s”', (expectedMessage, edit) => {
    expect(getRefusal(project, edit).message).toBe(expectedMessage);
  });
});
