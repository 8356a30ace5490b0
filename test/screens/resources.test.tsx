import { buildProject } from '@test/builders/build-project';
import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pressControl, pressText, selectSegment, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

const FIELD_LABELS = ['Max units', 'Standard rate', 'Cost per use', 'Material label'];

describe('the resource list', () => {
  test('shows each resource with its type, cost and overload', async () => {
    await renderProject(buildOverloadedProject(), 'resources');

    expect(screen.getByLabelText(/^Crew, Work · max 1.0 · .*50\/h, .*2,000, overloaded$/)).toBeOnTheScreen();
  });

  test('shows no cost for a plan with no rates', async () => {
    await renderProject(buildProject({ resources: { Crew: {} } }), 'resources');

    expect(screen.queryByText(/\$0/)).not.toBeOnTheScreen();
  });

  test('is searchable when long', async () => {
    const resources = Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`Crew ${index}`, {}]));
    await renderProject(buildProject({ resources: { ...resources, Électricien: {} } }), 'resources');

    await typeText('Search resources', 'electr');

    expect(screen.getAllByLabelText(/, Work · /)).toHaveLength(1);
  });

  test('shows a resource added from the empty state', async () => {
    await renderProject(buildProject(), 'resources');

    await pressControl('Add resource');
    await typeText('Resource name', 'Crane');
    await pressControl('Save');

    expect(screen.getByLabelText(/^Crane, Work/)).toBeOnTheScreen();
  });
});

describe('the resource editor', () => {
  test.each([
    ['Work', ['Max units', 'Standard rate', 'Cost per use']],
    ['Material', ['Standard rate', 'Material label']],
    ['Cost', []],
  ])('shows only the fields of the type %s', async (type, expectedLabels) => {
    await renderProject(buildOverloadedProject(), 'resource/Crew');

    await selectSegment('Resource type', type);

    expect(FIELD_LABELS.filter((label) => screen.queryByLabelText(label) !== null)).toEqual(expectedLabels);
  });

  test('reads a decimal comma', async () => {
    const { getProject } = await renderProject(buildOverloadedProject(), 'resource/Crew');

    await typeText('Max units', '2,5');
    await typeText('Standard rate', '42,50');
    await pressControl('Save');

    expect(getProject().resources[0]).toMatchObject({ maxUnits: 2.5, stdRate: 4250 });
  });

  test('keeps bad input and shows its error', async () => {
    await renderProject(buildOverloadedProject(), 'resource/Crew');

    await typeText('Standard rate', 'lots');
    await pressControl('Save');

    expect(screen.getByText('Enter an amount, such as 1200')).toBeOnTheScreen();
    expect(screen.getByLabelText('Standard rate')).toHaveDisplayValue('lots');
  });

  test('adds one resource on a double tap', async () => {
    const { getProject } = await renderProject(buildProject(), 'resource/new');
    await typeText('Resource name', 'Crane');

    const saveButton = screen.getByLabelText('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(getProject().resources).toHaveLength(1);
  });

  test('asks before it discards a change', async () => {
    await renderProject(buildOverloadedProject(), 'resource/Crew');

    await typeText('Max units', '3');
    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('lists the tasks of the resource', async () => {
    await renderProject(buildOverloadedProject(), 'resource/Crew');

    expect(screen.getByLabelText(/^Wiring, .* · 1 unit · 24 h, .*1,200$/)).toBeOnTheScreen();
  });

  test('the delete confirmation counts the assignments', async () => {
    await renderProject(buildOverloadedProject(), 'resource/Crew');

    await pressControl('Delete resource');

    expect(screen.getByText('This also removes its 2 assignments. The tasks stay.')).toBeOnTheScreen();
  });

  test('deletes in a step that can be undone', async () => {
    const project = buildOverloadedProject();
    const { getProject } = await renderProject(project, 'resource/Crew');

    await pressControl('Delete resource');
    await answerDialog('Delete');
    expect(getProject()).toMatchObject({ resources: [], assignments: [] });
    await pressText('Undo');

    expect(getProject()).toMatchObject({ resources: project.resources, assignments: project.assignments });
  });

  test('shows the missing-record state for a deleted resource', async () => {
    await renderProject(buildProject(), 'resource/deleted');

    expect(screen.getByText('This resource is no longer here')).toBeOnTheScreen();
  });
});

describe('assigning a resource to several tasks', () => {
  const project = buildOverloadedProject({
    tasks: { Wiring: 3, Alarms: 2, Finishes: { children: { Painting: 1 } } },
    assignments: [['Wiring', 'Crew']],
  });

  test('adds the checked tasks to the resource in one undo step', async () => {
    const app = await renderProject(project, 'resource/Crew');

    await pressControl('Assign to tasks');
    await pressControl(/Alarms/);
    await pressControl(/Painting/);
    await pressControl('Assign to 2 tasks');

    expect(screen.getByLabelText(/^Painting, .* 1 unit/)).toBeOnTheScreen();
    expect(app.stores.openProject.getState().undoLabel).toBe('assign Crew to 2 tasks');
  });

  test('offers neither a summary nor a task that it already has', async () => {
    await renderProject(project, 'assign-tasks?resourceId=Crew');

    expect(screen.queryByLabelText(/Finishes/)).toBeNull();
    expect(screen.getByLabelText(/Wiring.*Already assigned/)).toBeDisabled();
  });

  test('keeps a checked task that a search hides', async () => {
    await renderProject(project, 'assign-tasks?resourceId=Crew');
    await pressControl(/Alarms/);

    await typeText('Search by name or number', 'paint');
    await pressControl(/Painting/);

    expect(screen.getByLabelText('Assign to 2 tasks')).toBeEnabled();
  });
});
