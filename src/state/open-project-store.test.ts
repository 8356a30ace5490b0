import { EditError } from '@/lib/edits/edit-error';
import { parseProject } from '@/lib/formats/gan/gan-document';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { startStores } from '@test/fakes/start-stores';

jest.useFakeTimers();

const PROJECT = buildProject({ tasks: { A: 3 } });
const renameTo = (name) => (project) => ({ ...project, name });

async function openProject(services = createFakeServices()) {
  if (services.storage.getText('project-1.gan') === null) services.storage.putProject(PROJECT);
  const stores = await startStores(services);
  const { getState } = stores.openProject;
  await getState().open(PROJECT.id);
  return { services, stores, getState, getSaved: () => parseProject(services.storage.getText('project-1.gan')) };
}

test('an edit is saved without further action', async () => {
  const { getState, getSaved } = await openProject();

  getState().applyEdit('rename', renameTo('Depot'));
  await jest.runAllTimersAsync();

  expect(getSaved().name).toBe('Depot');
});

test('leaving the foreground saves at once', async () => {
  const { services, getState, getSaved } = await openProject();
  getState().applyEdit('rename', renameTo('Depot'));

  services.foreground.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSaved().name).toBe('Depot');
});

test('returning to the foreground retries a failed save', async () => {
  const { services, getState, getSaved } = await openProject();
  services.storage.isDiskFull = true;
  getState().applyEdit('rename', renameTo('Depot'));
  await jest.runAllTimersAsync();

  services.storage.isDiskFull = false;
  services.foreground.setForeground(true);
  await jest.runAllTimersAsync();

  expect(getSaved().name).toBe('Depot');
});

test('one edit and two undos give the content of the file', async () => {
  const { stores, getState, getSaved } = await openProject();
  getState().applyEdit('rename', renameTo('Depot'));

  getState().undo();
  getState().undo();
  await stores.flushSaves();

  expect(getState().project).toEqual(PROJECT);
  expect(getSaved()).toEqual(PROJECT);
});

test('redo restores an undone edit with its label', async () => {
  const { getState } = await openProject();
  getState().applyEdit('rename', renameTo('Depot'));
  getState().undo();

  getState().redo();

  expect(getState()).toMatchObject({ project: { name: 'Depot' }, undoLabel: 'rename', redoLabel: null });
});

test('a new edit clears redo', async () => {
  const { getState } = await openProject();
  getState().applyEdit('rename', renameTo('Depot'));
  getState().undo();

  getState().applyEdit('rename', renameTo('Yard'));

  expect(getState().redoLabel).toBeNull();
});

test('history keeps the last 100 steps', async () => {
  const { getState } = await openProject();
  for (let step = 1; step <= 101; step++) getState().applyEdit('rename', renameTo(`Plan ${step}`));

  for (let step = 1; step <= 101; step++) getState().undo();

  expect(getState().project.name).toBe('Plan 1');
});

test.each([
  ['changes nothing', (project) => project],
  [
    'is refused',
    () => {
      throw new EditError('Refused');
    },
  ],
])('an edit that %s adds no undo step', async (_description, edit) => {
  const { getState } = await openProject();

  getState().applyEdit('edit', edit);

  expect(getState()).toMatchObject({ project: PROJECT, undoLabel: null });
});

test('an unsaved change persists after the project is closed', async () => {
  const { services, stores, getState } = await openProject();
  services.storage.isDiskFull = true;
  getState().applyEdit('rename', renameTo('Depot'));

  getState().close();
  await stores.projectList.getState().addProject(buildProject({ id: 'project-2' }));
  await getState().open(PROJECT.id);

  expect(getState().project.name).toBe('Depot');
});

test('the view persists after a restart', async () => {
  const { services, stores, getState } = await openProject();
  getState().updateView({ zoom: 'month', collapsedTaskIds: ['A'] });
  await stores.flushSaves();

  const restarted = await openProject(services);

  expect(restarted.getState().view).toEqual({ zoom: 'month', collapsedTaskIds: ['A'] });
});

test('a project without a view opens at the default zoom', async () => {
  const { stores, getState } = await openProject();
  getState().close();
  stores.settings.getState().update({ defaultZoom: 'day' });

  await getState().open(PROJECT.id);

  expect(getState().view.zoom).toBe('day');
});

test('a missing project fails with a reason', async () => {
  const { getState } = await openProject();

  await getState().open('deleted');

  expect(getState()).toMatchObject({
    status: 'failed',
    project: null,
    failureReason: 'It is no longer on this phone.',
  });
});

test('a load that ends after a close is ignored', async () => {
  const { getState } = await openProject();
  getState().close();

  const opening = getState().open(PROJECT.id);
  getState().close();
  await opening;

  expect(getState().status).toBe('closed');
});
