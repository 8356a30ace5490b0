import { buildProject } from '@test/builders/build-project';
import { getOutlineLines } from '@test/builders/task-queries';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, pressText, selectSegment, typeText } from '@test/support/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openProjectScreen } from '@/components/navigation/routes';
import { saveBaseline } from '@/lib/edits/baseline';

const LINKED_PLAN = buildProject({ tasks: { Dig: 3, Pour: 2, Fence: 1 }, dependencies: [['Dig', 'Pour']] });
const SUMMARY_PLAN = buildProject({
  tasks: { Shell: { children: { Walls: 4, Roof: 4 } }, Paint: 1 },
  dependencies: [['Walls', 'Roof']],
});

/** Opens the editor over a tab, so that closing it stays in the project. */
async function openEditor(project, taskId) {
  const app = await renderProject(project, 'diagnostics');
  act(() => openProjectScreen(project.id, `task/${taskId}`));
  await advanceTime();
  return app;
}

test('acceptance check 9: an actual finish before the actual start blocks the save with an inline error', async () => {
  const app = await openEditor(LINKED_PLAN, 'Dig');

  await pickDate(/^Actual start/, '2027-01-06');
  await pickDate(/^Actual finish/, '2027-01-05');
  await pressControl('Save');

  expect(screen.getByText('Actual finish cannot be earlier than actual start')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/project/project-1/task/Dig');
  expect(app.getProject()).toEqual(LINKED_PLAN);
});

test('the editor shows the dates, their cause and the float', async () => {
  await openEditor(LINKED_PLAN, 'Fence');

  expect(screen.getByText('Starts with the project, Mon 4 Jan')).toBeOnTheScreen();
  expect(screen.getByText('4 days of float')).toBeOnTheScreen();
});

test('an unsaved duration shows its dates, baseline variance and effect on the finish', async () => {
  const app = await openEditor(saveBaseline(LINKED_PLAN, { id: 'baseline', savedAt: LINKED_PLAN.createdAt }), 'Pour');

  await typeText('Duration', '1W');

  expect(screen.getByLabelText('Finish, Wed 13 Jan')).toBeOnTheScreen();
  expect(screen.getByText('3 days after baseline')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Project finishes 3 days later, Wed 13 Jan/)).toBeOnTheScreen();
  expect(app.getProject().tasks[1].durationDays).toBe(2);
});

test('saving applies every field as one undo step', async () => {
  const app = await openEditor(LINKED_PLAN, 'Dig');

  await typeText('Name', ' Dig footings ');
  await pressControl('Increase duration');
  await pickDate(/^Deadline/, '2027-01-15');
  await typeText('Notes', 'Call the surveyor');
  await pressControl('Save');

  expect(app.getProject().tasks[0]).toMatchObject({
    name: 'Dig footings',
    durationDays: 4,
    deadline: '2027-01-15',
    notes: 'Call the surveyor',
  });
  expect(app.stores.openProject.getState().undoLabel).toBe('edit Dig footings');
});

test('saving closes the editor', async () => {
  const app = await openEditor(LINKED_PLAN, 'Dig');

  await pressControl('Increase duration');
  await pressControl('Save');

  expect(app.getPathname()).toBe('/project/project-1/diagnostics');
});

test.each([
  ['Name', '  ', 'Enter a name'],
  ['Duration', 'soon', 'Enter a length such as 3d, 4h or 2w'],
  ['Duration', '4000', 'Duration must be from 0 to 3650 days'],
  ['Complete', '120', 'Percent complete must be from 0 to 100'],
])('%s %j stays in its field with an error', async (label, text, expectedMessage) => {
  const app = await openEditor(LINKED_PLAN, 'Dig');

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text, { normalizer: (value) => value });
  expect(app.getProject()).toEqual(LINKED_PLAN);
});

test('a new constraint starts on the task’s own date', async () => {
  const app = await openEditor(LINKED_PLAN, 'Pour');

  await pressControl(/^Constraint,/);
  await pressControl('Must finish on');
  await pressControl('Save');

  expect(app.getProject().tasks[1]).toMatchObject({ constraintType: 'MFO', constraintDate: '2027-01-08' });
});

test('a new finish constraint starts on the finish that an unsaved duration gives', async () => {
  const app = await openEditor(LINKED_PLAN, 'Pour');
  await typeText('Duration', '4d');

  await pressControl(/^Constraint,/);
  await pressControl('Must finish on');
  await pressControl('Save');

  expect(app.getProject().tasks[1].constraintDate).toBe('2027-01-12');
});

test('retyping 100% keeps the saved actual finish', async () => {
  const dig = { durationDays: 3, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-06' };
  const app = await openEditor(buildProject({ statusDate: '2027-01-20', tasks: { Dig: dig } }), 'Dig');

  await typeText('Complete', '10');
  await typeText('Complete', '100');
  await pressControl('Save');

  expect(app.getProject().tasks[0].actualFinish).toBe('2027-01-06');
});

test('100% fills the actual dates from the status date', async () => {
  const app = await openEditor({ ...LINKED_PLAN, statusDate: '2027-01-07' }, 'Dig');

  await typeText('Complete', '100');
  await pressControl('Save');

  expect(app.getProject().tasks[0]).toMatchObject({ actualStart: '2027-01-04', actualFinish: '2027-01-07' });
});

test('choosing Milestone removes the duration', async () => {
  const app = await openEditor(LINKED_PLAN, 'Pour');

  await selectSegment('Type', 'Milestone');
  expect(screen.queryByLabelText('Duration')).toBeNull();
  await pressControl('Save');

  expect(app.getProject().tasks[1]).toMatchObject({ type: 'milestone', durationDays: 0 });
});

test('choosing Summary creates one first child, also on a double tap', async () => {
  const app = await openEditor(LINKED_PLAN, 'Pour');
  await selectSegment('Type', 'Summary');

  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Pour', '  Pour', 'Fence']);
});

test('Close pressed straight after Save leaves only the editor', async () => {
  const app = await renderProject(LINKED_PLAN, 'gantt');
  await act(async () => openProjectScreen(LINKED_PLAN.id, 'task/Pour'));

  fireEvent.press(screen.getByLabelText('Save'));
  await pressControl('Close');

  expect(app.getPathname()).toMatch(/gantt$/);
});

test('a saved editor that a link covered before it closed closes with the link', async () => {
  const app = await openEditor(LINKED_PLAN, 'Pour');
  fireEvent.press(screen.getByLabelText('Save'));
  await pressControl(/^1 Dig/);

  await pressControl('Close');
  await advanceTime();

  expect(app.getPathname()).toMatch(/diagnostics$/);
});

test('a summary shows the reason that it cannot become a task', async () => {
  await openEditor(SUMMARY_PLAN, 'Shell');

  await selectSegment('Type', 'Task');

  expect(screen.getByText('A summary has tasks under it. Outdent or delete them first.')).toBeOnTheScreen();
});

test('the confirmation to delete a summary counts its children', async () => {
  await openEditor(SUMMARY_PLAN, 'Shell');

  await pressControl('Delete summary');
  expect(screen.getByText(/also deletes 2 tasks under it/)).toBeOnTheScreen();
});

test('deleting a summary deletes its children', async () => {
  const app = await openEditor(SUMMARY_PLAN, 'Shell');

  await pressControl('Delete summary');
  await answerDialog('Delete');

  expect(getOutlineLines(app.getProject())).toEqual(['Paint']);
});

test('deleting a summary closes its editor', async () => {
  const app = await openEditor(SUMMARY_PLAN, 'Shell');

  await pressControl('Delete summary');
  await answerDialog('Delete');

  expect(app.getPathname()).toBe('/project/project-1/diagnostics');
});

test('closing with changes asks before discarding them', async () => {
  await openEditor(LINKED_PLAN, 'Dig');
  await typeText('Notes', 'Call the surveyor');

  await pressControl('Close');
  await answerDialog('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Call the surveyor');
});

test('unsaved fields are retained when a link is added', async () => {
  const app = await openEditor(LINKED_PLAN, 'Fence');
  await typeText('Name', 'Fence and gate');

  await pressControl('Add predecessor');
  await pressControl(/^2 Pour/);
  await pressControl('Save');

  expect(screen.getByText('Waits for Pour, which ends Fri 8 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fence and gate');
  expect(app.getProject().tasks[2].name).toBe('Fence');
});

test('a step of Why? opens that task over the unsaved fields', async () => {
  await openEditor(LINKED_PLAN, 'Pour');
  await typeText('Name', 'Pour slab');

  await pressText('Why?');
  await pressControl('Dig. Starts with the project, Mon 4 Jan');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dig');
  await pressControl('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pour slab');
});

test('a deleted task’s route shows the missing-record state', async () => {
  await openEditor(LINKED_PLAN, 'deleted');

  expect(screen.getByText('This task is no longer here')).toBeOnTheScreen();
});
