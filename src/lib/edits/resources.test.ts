import { buildProject } from '@test/builders/build-project';

import { createResource } from '../model/records';
import { deleteResource, saveResource } from './resources';

const project = buildProject({
  tasks: { A: 2 },
  resources: { Crew: {}, Crane: {} },
  assignments: [
    ['A', 'Crew'],
    ['A', 'Crane'],
  ],
});
const [crew, crane] = project.resources;

test('a new resource is added last', () => {
  const resource = createResource({ id: 'new', name: 'Pump' });

  expect(saveResource(project, resource).resources).toEqual([crew, crane, resource]);
});

test('a changed resource keeps its position', () => {
  expect(saveResource(project, { ...crew, maxUnits: 3 }).resources).toEqual([{ ...crew, maxUnits: 3 }, crane]);
});

test('saving an unchanged resource returns the same project', () => {
  expect(saveResource(project, { ...crew })).toBe(project);
});

test.each([
  [{ name: ' ' }, 'Enter a name'],
  [{ name: 'CRANE' }, 'Another resource has this name'],
  [{ maxUnits: -1 }, 'Units must be from 0 to 100,000'],
  [{ stdRate: Number.MAX_SAFE_INTEGER }, 'This would make the project’s cost too large'],
])('%j is refused', (changes, expectedMessage) => {
  expect(() => saveResource(project, { ...crew, ...changes })).toThrow(expectedMessage);
});

test('deleting a resource removes only its assignments', () => {
  expect(deleteResource(project, 'Crew')).toMatchObject({ resources: [crane], assignments: [{ resourceId: 'Crane' }] });
});

test('deleting a resource keeps its actual cost on the task', () => {
  const spentProject = buildProject({
    tasks: { A: 2 },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { actualCost: 12_000 }]],
  });

  expect(deleteResource(spentProject, 'Crew').tasks[0].actualFixedCost).toBe(12_000);
});
