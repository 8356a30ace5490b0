import { screen } from '@testing-library/react-native';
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

test('Retry saves the change once there is space, and the banner goes', async () => {
  const { storage } = await renameOnFullDisk();
  expect(screen.getByText('Changes are not saved')).toBeOnTheScreen();

  storage.isDiskFull = false;
  await pressControl('Retry');

  expect(parseProject(storage.getText('project-1.gan')).name).toBe('Depot');
  expect(screen.queryByText('Changes are not saved')).toBeNull();
});

test('a failed Retry says so', async () => {
  await renameOnFullDisk();

  await pressControl('Retry');

  expect(screen.getByText(/^Still not saved/)).toBeOnTheScreen();
});

test('Share a copy shares the unsaved change', async () => {
  const { shareSheet } = await renameOnFullDisk();

  await pressControl('Share a copy');

  const [{ name, bytes }] = shareSheet.sharedFiles;
  expect([name, parseProject(decodeText(bytes)).name]).toEqual(['Depot.gan', 'Depot']);
});

test('a copy that cannot be shared is reported', async () => {
  const { shareSheet } = await renameOnFullDisk();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Share a copy');

  expect(screen.getByText(/^The copy could not be shared/)).toBeOnTheScreen();
});

test('a failed save of the settings shows the banner', async () => {
  const { services } = await renderApp({ url: '/settings' });
  services.storage.isDiskFull = true;

  await selectSegment('Appearance', 'Dark');
  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText('Settings are not saved')).toBeOnTheScreen();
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
