import { buildProject } from '@test/builders/build-project';
import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { renderProject } from '@test/support/render-app';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

const unassignedProject = buildProject({
  tasks: { Slab: 2 },
  resources: {
    Crew: { stdRate: 5000 },
    Concrete: { type: 'material', stdRate: 10_000, materialLabel: 'm³' },
    Permit: { type: 'cost' },
  },
});

test.each([
  ['Crew', 'Units', '0,5', /^Crew, 0.5 units · 8 h, .*400$/],
  ['Concrete', 'Quantity', '2,5', /^Concrete, 2.5 m³, .*250$/],
  ['Permit', 'Amount', '99,90', /^Permit, Fixed amount, .*99.90$/],
])('%s is assigned from the Task Editor with its %s', async (resourceName, fieldLabel, text, expectedRow) => {
  await renderProject(unassignedProject, 'task/Slab');

  await pressControl('Assign a resource');
  await pressControl(new RegExp(`^${resourceName},`));
  await typeText(fieldLabel, text);
  await pressControl('Save');

  expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
});

test('a new resource and its assignment are one undo step', async () => {
  const { getProject, stores } = await renderProject(buildProject({ tasks: { Slab: 2 } }), 'assignment?taskId=Slab');

  await typeText('Resource name', 'Rebar');
  await selectSegment('Resource type', 'Material');
  await typeText('Quantity', '40');
  await pressControl('Save');

  expect(getProject()).toMatchObject({ resources: [{ name: 'Rebar' }], assignments: [{ quantity: 40 }] });
  expect(stores.openProject.getState().undoLabel).toBe('assign Rebar to Slab');
});

test('a resource that the task already has cannot be picked again', async () => {
  await renderProject(buildOverloadedProject(), 'assignment?taskId=Wiring');

  expect(screen.getByLabelText('Crew, Already assigned')).toBeDisabled();
});

test.each([
  ['0', 0],
  ['', null],
])('an actual cost of “%s” is stored as %s', async (text, expectedCost) => {
  const project = buildOverloadedProject({ assignments: [['Wiring', 'Crew', { actualCost: 500 }]] });
  const { getProject } = await renderProject(project, 'assignment?assignmentId=Wiring-Crew');

  await typeText('Actual cost', text);
  await pressControl('Save');

  expect(getProject().assignments[0].actualCost).toBe(expectedCost);
});

test('negative units are refused at their field', async () => {
  await renderProject(buildOverloadedProject(), 'assignment?assignmentId=Wiring-Crew');

  await typeText('Units', '-1');
  await pressControl('Save');

  expect(screen.getByText('Units must be from 0 to 100,000')).toBeOnTheScreen();
});

test('the editor warns of an overload before it is saved', async () => {
  await renderProject(buildOverloadedProject({ assignments: [['Wiring', 'Crew']] }), 'assignment?taskId=Alarms');

  await pressControl(/^Crew,/);

  expect(screen.getByText('Overloaded on 2 days of this task')).toBeOnTheScreen();
});

test('an assignment can be removed', async () => {
  const { getProject } = await renderProject(buildOverloadedProject(), 'assignment?assignmentId=Wiring-Crew');

  await pressControl('Remove from task');

  expect(getProject().assignments.map(({ taskId }) => taskId)).toEqual(['Alarms']);
});

test('a summary shows the cost of its tasks and takes no assignment', async () => {
  await renderProject(
    buildOverloadedProject({ tasks: { Services: { children: { Wiring: 3, Alarms: 2 } } } }),
    'task/Services',
  );

  expect(screen.getByText(/2,000$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Assign a resource')).toBeNull();
});
