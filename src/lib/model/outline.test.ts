import { buildProject } from '@test/builders/build-project';

import { getOutline, getWbsCodes, replaceTaskAt } from './outline';

const { tasks } = buildProject({ tasks: { Dig: 3, Pour: 2 } });

describe('replaceTaskAt', () => {
  test('shares the outline when only the duration changes', () => {
    const editedTasks = replaceTaskAt(tasks, 1, { ...tasks[1], durationDays: 5 });

    expect(getOutline(editedTasks)).toBe(getOutline(tasks));
  });

  test('gives a new outline when the parent changes', () => {
    const editedTasks = replaceTaskAt(tasks, 1, { ...tasks[1], parentId: tasks[0].id });

    expect(getWbsCodes(editedTasks)).toEqual(['1', '1.1']);
  });

  test('gives a new outline when the ID changes', () => {
    const editedTasks = replaceTaskAt(tasks, 1, { ...tasks[1], id: 'Cure' });

    expect(getOutline(editedTasks).indexById.get('Cure')).toBe(1);
  });
});
