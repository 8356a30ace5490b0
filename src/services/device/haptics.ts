import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

function playEffect(androidEffect: AndroidHaptics, playOnIos: () => Promise<void>): void {
  // Android's haptics engine needs no VIBRATE permission. It rejects effects that an older release lacks.
  const playback = Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playOnIos();
  playback.catch(() => {});
}

export const haptics: Haptics = {
  playSelection: () => playEffect(AndroidHaptics.Clock_Tick, selectionAsync),
  playSuccess: () => playEffect(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () => playEffect(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Warning)),
};
