import { act } from '@testing-library/react-native';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp } from '@test/support/render-app';
import { pressControl, selectSegment } from '@test/support/user-actions';
import { router } from 'expo-router';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PROJECT_PATHS = ['gantt', 'resources', 'diagnostics', 'settings', 'task/electrical-first-fix'];

function mockNetwork() {
  const sendRequest = jest.fn();
  for (const name of NETWORK_APIS) Object.defineProperty(globalThis, name, { value: sendRequest, configurable: true });
  return sendRequest;
}

test('creating, viewing and sharing a project makes no network request', async () => {
  const sendRequest = mockNetwork();
  const app = await renderApp();

  await pressControl('Look around an example');
  for (const path of PROJECT_PATHS) {
    act(() => router.navigate(`/project/id-1/${path}`));
    await advanceTime();
  }
  act(() => router.dismissTo('/'));
  await advanceTime();
  await pressControl(/^Actions for/);
  await pressControl('Share a copy');
  await pressControl('Settings');
  await advanceTime(60_000);

  expect(app.services.shareSheet.sharedFiles).toHaveLength(1);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('importing and exporting makes no network request', async () => {
  const sendRequest = mockNetwork();
  const { services } = await renderApp();
  services.filePicker.nextFile = createPickedFile('Depot.csv', 'Name,Duration\nSurvey,2');

  await pressControl('Import');
  await advanceTime(500);
  await pressControl('Create project');
  await pressControl('Project menu');
  await pressControl('Export');
  await pressControl('Share PDF');
  await selectSegment('Export as', 'Plan file');
  await pressControl('Share Ganttfold file');
  await advanceTime(60_000);

  expect(services.shareSheet.sharedFiles.map(({ name }) => name)).toEqual(['Depot.pdf', 'Depot.gan']);
  expect(sendRequest).not.toHaveBeenCalled();
});
