import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '../common/theme-context';

/** Screens draw their own headers. The background keeps transitions from flashing white in the dark theme. */
export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.surface } };
}
