import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test('Android uses only the haptics engine, which needs no permission', () => {
  haptics.playSelection();
  haptics.playSuccess();
  haptics.playWarning();

  const callCounts = [performAndroidHapticsAsync, selectionAsync, notificationAsync].map(
    ({ mock }) => mock.calls.length,
  );
  expect(callCounts).toEqual(Platform.OS === 'android' ? [3, 0, 0] : [0, 1, 2]);
});
