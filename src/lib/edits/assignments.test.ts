import { buildProject } from '@test/builders/build-project';

import { getResource } from '../model/assignment-index';
import { createAssignment } from '../model/records';
import { assignToTasks, deleteAssignment, saveAssignment, setActualCost } from './assignments';

const project = buildProject({
  tasks: { S: { children: { A: 2, B: 1 } } },
  resources: { Crew: {} },
  assignments: [['A', 'Crew']],
});

function assignCrew(taskId: string) {
  return saveAssignment(project, createAssignment({ id: 'new', taskId, resourceId: 'Crew' }));
}

test('a task takes an assignment', () => {
  expect(assignCrew('B').assignments.map(({ taskId }) => taskId)).toEqual(['A', 'B']);
});

test('a summary takes no assignment', () => {
  expect(() => assignCrew('S')).toThrow('A summary takes no assignments');
});

test('a resource is assigned to a task only once', () => {
  expect(() => assignCrew('A')).toThrow('Crew is already assigned to this task');
});

test('a part-time resource is assigned to several tasks at its max units', () => {
  const unstaffedProject = buildProject({ tasks: { A: 2, B: 1 }, resources: { Crew: { maxUnits: 0.5 } } });
  const ids = ['first', 'second'];

  const { assignments } = assignToTasks(unstaffedProject, getResource(unstaffedProject, 'Crew'), ['A', 'B'], () =>
    ids.shift()!,
  );

  expect(assignments).toMatchObject([
    { taskId: 'A', units: 0.5 },
    { taskId: 'B', units: 0.5 },
  ]);
});

test('several tasks are refused when one of them is a summary', () => {
  expect(() => assignToTasks(project, getResource(project, 'Crew'), ['B', 'S'], () => 'new')).toThrow(
    'A summary takes no assignments',
  );
});

test('an actual cost of zero is an entered value', () => {
  expect(setActualCost(project, 'A-Crew', 0).assignments[0].actualCost).toBe(0);
});

test('a negative actual cost is refused', () => {
  expect(() => setActualCost(project, 'A-Crew', -1)).toThrow('Enter an amount of zero or more');
});

test('deleting an assignment keeps its resource', () => {
  expect(deleteAssignment(project, 'A-Crew')).toMatchObject({ resources: project.resources, assignments: [] });
});
