import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';
import { BackHandler, Platform } from 'react-native';

test('an open sheet hides the screen under it from a screen reader', async () => {
  await renderApp({ url: '/settings' });

  await pressControl(/^Default zoom/);

  expect(screen.queryByText('Privacy')).toBeNull();
});

(Platform.OS === 'android' ? test : test.skip)('Android back closes the sheet and keeps the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ url: '/settings' });
  await pressControl(/^Default zoom/);

  const [, handleBack] = addListener.mock.lastCall;
  act(() => void handleBack());

  expect(screen.queryByLabelText('Close sheet')).toBeNull();
  expect(screen.getByText('Privacy')).toBeOnTheScreen();
});
