import { act } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@test/support/render-app';
import { press } from '@test/support/user-actions';
import { router } from 'expo-router';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PROJECT_PATHS = ['gantt', 'resources', 'diagnostics', 'settings', 'task/electrical-first-fix'];

test('creating, viewing and sharing a project makes no network request', async () => {
  const useNetwork = jest.fn();
  for (const name of NETWORK_APIS) Object.defineProperty(globalThis, name, { value: useNetwork, configurable: true });
  const app = await renderApp();

  await press('Look around an example');
  for (const path of PROJECT_PATHS) {
    act(() => router.navigate(`/project/id-1/${path}`));
    await advanceTime();
  }
  act(() => router.dismissTo('/'));
  await advanceTime();
  await press(/^Actions for/);
  await press('Share a copy');
  await press('Settings');
  await advanceTime(60_000);

  expect(app.services.shareSheet.sharedFiles).toHaveLength(1);
  expect(useNetwork).not.toHaveBeenCalled();
});
