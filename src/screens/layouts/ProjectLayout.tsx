import { PortalProvider } from '@gorhom/portal';
import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { goToProjectList } from '@/components/navigation/go-back';
import { ProjectProvider } from '@/components/navigation/ProjectProvider';
import { useStackOptions } from '@/components/navigation/use-stack-options';
import { useOpenProject } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

function renderScreen({ children }: { children: ReactElement }): ReactElement {
  return (
    <ProjectProvider>
      <PortalProvider>{children}</PortalProvider>
    </ProjectProvider>
  );
}

/** Keeps `projectId` open while its screens are focused, and closes it when they are gone. */
function useOpenedProject(projectId: string): void {
  const { openProject } = useStores();
  useFocusEffect(
    useCallback(() => {
      const state = openProject.getState();
      if (state.projectId !== projectId) void state.open(projectId);
    }, [openProject, projectId]),
  );
  useEffect(
    () => () => {
      const state = openProject.getState();
      if (state.projectId === projectId) state.close();
    },
    [openProject, projectId],
  );
}

export function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const status = useOpenProject((state) => (state.projectId === projectId ? state.status : 'loading'));
  const failureReason = useOpenProject((state) => state.failureReason);
  const stackOptions = useStackOptions();
  useOpenedProject(projectId);

  if (status === 'ready') {
    return (
      <Stack screenOptions={stackOptions} screenLayout={renderScreen}>
        <Stack.Screen name="(tabs)" />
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
