import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is given, Android's back action calls it instead of leaving the screen. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  // The latest subscriber is called first, so resubscribing for each new `onBack` would preempt an open sheet.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
