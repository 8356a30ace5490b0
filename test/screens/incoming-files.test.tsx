import { act, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pressControl, typeText } from '@test/support/user-actions';

import { serializeProject } from '@/lib/formats/gan/gan-document';

const project = buildProject({ tasks: { Dig: 3 } });
const returnedCopy = createPickedFile(
  'site.gan',
  serializeProject(buildProject({ tasks: { Dig: { durationDays: 3, notes: 'Rock at 2 m' } } })),
);
const otherPlan = createPickedFile('Depot.csv', 'Name,Duration\nSurvey,2');

async function receiveFile(app, file) {
  act(() => app.services.incomingFiles.openFile(file));
  await advanceTime(500);
  await advanceTime(500);
}

async function receiveFileWhileEditing() {
  const app = await renderProject(project, 'task/Dig');
  await typeText('Notes', 'Unsaved');
  await receiveFile(app, otherPlan);
  return app;
}

test('a project created from a received file replaces the open one', async () => {
  const app = await renderProject(project, 'gantt');
  await receiveFile(app, otherPlan);

  await pressControl('Create project');
  await advanceTime();
  expect(app.getProject().name).toBe('Depot');
  await pressControl('Back');

  expect(app.getPathname()).toBe('/');
});

test('merging a received copy of the open project ends on its Overview, with Undo', async () => {
  const app = await renderProject(project, 'gantt');
  await receiveFile(app, returnedCopy);
  await pressControl('Merge');
  await advanceTime(500);
  await advanceTime(500);

  await pressControl('Apply 1 update');

  expect(app.getPathname()).toBe('/project/project-1/overview');
  expect(screen.getByText('Merged 1 update')).toBeOnTheScreen();
});

test('a received file does not cover an editor with unsaved changes', async () => {
  const app = await receiveFileWhileEditing();

  expect(app.getPathname()).toBe('/project/project-1/task/Dig');
  expect(screen.getByText('Depot.csv will open after that.')).toBeOnTheScreen();
});

test('a deferred file opens once the editor is saved', async () => {
  const app = await receiveFileWhileEditing();

  await pressControl('Save');

  expect(app.getProject().tasks[0].notes).toBe('Unsaved');
  expect(app.getPathname()).toBe('/import');
});

test('a deferred file opens once the changes are discarded', async () => {
  const app = await receiveFileWhileEditing();

  await pressControl('Close');
  await answerDialog('Discard');

  expect(app.getPathname()).toBe('/import');
});

test('the import screen is shown before the size of a received file is read', async () => {
  const app = await renderProject(project, 'gantt');
  const readByteCount = jest.fn(otherPlan.readByteCount);

  await act(async () => app.services.incomingFiles.openFile({ ...otherPlan, readByteCount }));

  expect(screen.getByText('Reading Depot.csv')).toBeOnTheScreen();
  expect(readByteCount).not.toHaveBeenCalled();
});
