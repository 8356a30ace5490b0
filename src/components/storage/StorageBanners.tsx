import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';

import { RecoveryBanner } from './RecoveryBanner';
import { SaveFailureBanner } from './SaveFailureBanner';
import { useHasAnySaveFailed } from './use-save-failures';

/** Docks the failed-save or the recovery banner under `children`, where it covers nothing and moves no header. */
export function StorageBanners({ children }: { children: ReactNode }): ReactNode {
  const { recovery } = useStores();
  const hasSaveFailed = useHasAnySaveFailed();
  const hasRecovered = useStore(recovery, ({ recoveredProjectNames }) => recoveredProjectNames.length > 0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (hasSaveFailed) AccessibilityInfo.announceForAccessibility('Changes are not saved');
  }, [hasSaveFailed]);

  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={hasSaveFailed || hasRecovered ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.frame}>{children}</View>
      </SafeAreaInsetsContext>
      {hasSaveFailed ? <SaveFailureBanner /> : hasRecovered && <RecoveryBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
