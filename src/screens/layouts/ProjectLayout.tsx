import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { DeferredContent } from '@/components/common/DeferredContent';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { ProjectProvider } from '@/components/navigation/ProjectProvider';
import { goToProjectList } from '@/components/navigation/routes';
import { useOpenProject } from '@/state/hooks';
import type { OpenProjectState } from '@/state/open-project-store';
import { useStores } from '@/state/stores-context';

// From iOS 26, a drag to the right anywhere goes back by default, which would take over the percent slider's drag.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const TABS_ROUTE_NAME = '(tabs)';

function renderScreen({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  const screen = (
    <ProjectProvider>
      <SheetHost>{children}</SheetHost>
    </ProjectProvider>
  );
  // The navigators render synchronously, so a pushed screen loads its modules and renders once it is sliding in.
  return route.name === TABS_ROUTE_NAME ? screen : <DeferredContent>{screen}</DeferredContent>;
}

/** Keeps `projectId` open while its screens are focused, closes it when they unmount, and returns its status. */
function useOpenedProject(projectId: string): OpenProjectState['status'] {
  const { openProject } = useStores();
  // A layout that replaces another of the same project first sees that one's session, which is about to close.
  const [hasOpened, setHasOpened] = useState(false);
  useFocusEffect(
    useCallback(() => {
      // Reading the file blocks the thread, so it waits for the navigation to commit.
      const timeout = setTimeout(() => {
        void openProject.getState().open(projectId);
        setHasOpened(true);
      }, 0);
      return () => clearTimeout(timeout);
    }, [openProject, projectId]),
  );
  useEffect(
    () => () => {
      const state = openProject.getState();
      if (state.projectId === projectId) state.close();
    },
    [openProject, projectId],
  );
  return useOpenProject((state) => (hasOpened && state.projectId === projectId ? state.status : 'loading'));
}

export function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const status = useOpenedProject(projectId);
  const failureReason = useOpenProject((state) => state.failureReason);
  // The screens mount after the task that reads the file, in a render that yields to touches.
  const deferredStatus = useDeferredValue(status);

  if (status === 'ready' && deferredStatus === 'ready') {
    return (
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreen}>
        <Stack.Screen name={TABS_ROUTE_NAME} />
      </Stack>
    );
  }
  return (
    <Screen header={<Header title="" onLeave={goToProjectList} />}>
      {status === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="This project could not be opened"
          message={failureReason ?? ''}
        >
          <Button label="Back to projects" variant="secondary" onPress={goToProjectList} />
        </EmptyState>
      ) : (
        <LoadingState label="Opening project" />
      )}
    </Screen>
  );
}
