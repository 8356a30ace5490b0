import { act, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp, renderProject } from '@test/support/render-app';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';

import { parseProject, serializeProject } from '@/lib/formats/gan/gan-document';
import { decodeText } from '@/lib/formats/shared/text-codec';
import { SAVE_DELAY_MS } from '@/state/save-queue';

const project = buildProject({ tasks: { A: 3 } });

async function renameOnFullDisk() {
  const { services } = await renderProject(project, 'settings');
  services.storage.isDiskFull = true;
  await typeText('Project name', 'Depot');
  await pressControl('Save');
  await advanceTime(SAVE_DELAY_MS);
  return services;
}

/** Opens Project List with one saved project, then fills the disk and adds a project for each of `names`. */
async function failToSave(names) {
  const app = await renderApp({ projects: [project] });
  app.services.storage.isDiskFull = true;
  for (const name of names)
    await act(() => app.stores.projectList.getState().addProject({ ...project, id: name, name }));
  return app;
}

test('Retry clears the failed save once there is disk space', async () => {
  const { storage } = await renameOnFullDisk();
  expect(screen.getByText('Changes are not saved')).toBeOnTheScreen();

  storage.isDiskFull = false;
  await pressControl('Retry');

  expect(parseProject(storage.getText('project-1.gan')).name).toBe('Depot');
  expect(screen.queryByText('Changes are not saved')).toBeNull();
});

test('Retry from the details ends on "Everything is saved"', async () => {
  const { storage } = await renameOnFullDisk();
  await pressControl(/^Changes are not saved/);

  storage.isDiskFull = false;
  await pressControl('Retry');

  expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
});

test('a failed Retry shows an error', async () => {
  await renameOnFullDisk();

  await pressControl('Retry');

  expect(screen.getByText(/^Still not saved/)).toBeOnTheScreen();
});

test('a shared copy holds the unsaved change', async () => {
  const { shareSheet } = await renameOnFullDisk();

  await pressControl(/^Changes are not saved/);
  await pressControl('Share a copy of Depot');

  const [{ name, bytes }] = shareSheet.sharedFiles;
  expect(name).toBe('Depot.gan');
  expect(parseProject(decodeText(bytes)).name).toBe('Depot');
});

test('a copy that cannot be shared is reported', async () => {
  const { shareSheet } = await renameOnFullDisk();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl(/^Changes are not saved/);
  await pressControl('Share a copy of Depot');

  expect(screen.getByText(/^The copy could not be shared/)).toBeOnTheScreen();
});

test('a failed save of the settings shows the banner', async () => {
  const { services } = await renderApp({ url: '/settings' });
  services.storage.isDiskFull = true;

  await selectSegment('Appearance', 'Dark');
  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByLabelText('Changes are not saved: Settings')).toBeOnTheScreen();
});

test('the banner updates after a rename of the unsaved project', async () => {
  const { stores } = await failToSave(['Depot']);

  await act(() => stores.projectList.getState().addProject({ ...project, id: 'Depot', name: 'Yard' }));

  expect(screen.getByLabelText('Changes are not saved: Yard')).toBeOnTheScreen();
});

describe('with two unsaved projects', () => {
  test('the banner names both', async () => {
    await failToSave(['Depot', 'Shed']);

    expect(screen.getByLabelText('Changes are not saved: Depot and Shed')).toBeOnTheScreen();
  });

  test('Project List marks only the unsaved projects', async () => {
    await failToSave(['Depot', 'Shed']);

    const labels = screen.getAllByLabelText(/, Not saved$/).map((card) => card.props.accessibilityLabel);

    expect(labels.map((label) => label.split(',')[0]).sort()).toEqual(['Depot', 'Shed']);
  });

  test('each can be shared', async () => {
    const { services } = await failToSave(['Depot', 'Shed']);
    await pressControl(/^Changes are not saved/);

    await pressControl('Share a copy of Depot');
    await pressControl('Share a copy of Shed');

    expect(services.shareSheet.sharedFiles.map(({ name }) => name)).toEqual(['Depot.gan', 'Shed.gan']);
  });
});

test('Duplicate on a full disk reports the copy as not saved', async () => {
  await failToSave([]);
  await pressControl('Actions for Test plan');

  await pressControl('Duplicate');

  expect(screen.getByText('Test plan copy is not saved')).toBeOnTheScreen();
  expect(screen.queryByText(/^Created/)).toBeNull();
});

test('a restored project is announced until the user dismisses the notice', async () => {
  const services = createFakeServices();
  services.storage.putText('project-1.gan', '\0\0\0\0');
  services.storage.putText('project-1.gan.bak', serializeProject(project));
  await renderApp({ services });
  expect(screen.getByText(/^The latest save of Test plan was damaged/)).toBeOnTheScreen();

  await pressControl('Got it');

  expect(screen.queryByText('Restored from an earlier save')).toBeNull();
});
