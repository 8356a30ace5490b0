import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { SheetHost } from '@/components/common/SheetHost';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { ConfirmProvider } from '@/components/feedback/ConfirmProvider';
import { ToastProvider } from '@/components/feedback/ToastProvider';
import { ImpactSheetProvider } from '@/components/impact/ImpactSheetProvider';
import { ImportFileProvider } from '@/components/import/ImportFileProvider';
import { StorageBanners } from '@/components/storage/StorageBanners';
import { useStores } from '@/state/stores-context';

// The splash stays until the settings give the theme, so that the first frame has the right colours.
void SplashScreen.preventAutoHideAsync();

function renderScreen({ children }: { children: ReactElement }): ReactElement {
  return <SheetHost>{children}</SheetHost>;
}

function AppStack(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreen}>
      <Stack.Screen name="index" />
      {/* Swipe-back would conflict with the horizontal pan of the chart and the load grid. */}
      <Stack.Screen name="project/[projectId]" options={{ gestureEnabled: false }} />
    </Stack>
  );
}

export function AppLayout(): ReactNode {
  const areSettingsLoaded = useStore(useStores().settings, (state) => state.isLoaded);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = areSettingsLoaded && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <ThemeProvider>
        <ConfirmProvider>
          <StorageBanners>
            <ToastProvider>
              <ImpactSheetProvider>
                <ImportFileProvider>
                  <AppStack />
                </ImportFileProvider>
              </ImpactSheetProvider>
            </ToastProvider>
          </StorageBanners>
        </ConfirmProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
