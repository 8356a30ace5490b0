import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { ConfirmProvider } from '@/components/feedback/ConfirmProvider';
import { SHARE_FAILURE_MESSAGE, useShareProject } from '@/components/storage/use-share-project';
import { getEntryName } from '@/state/project-list-store';
import type { Stores } from '@/state/stores';
import { useStores } from '@/state/stores-context';

/** Returns the open project or, when the error came from another screen, all of them. */
function listProjectsToShare({ openProject, projectList }: Stores): { id: string; name: string }[] {
  const { project } = openProject.getState();
  if (project !== null) return [project];
  return projectList.getState().entries.map((entry) => ({ id: entry.id, name: getEntryName(entry) }));
}

function RecoveryActions({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const stores = useStores();
  const shareProject = useShareProject();
  // Read in the first render, before the failed screens unmount and close the project.
  const [projects] = useState(() => listProjectsToShare(stores));
  const [shareError, setShareError] = useState<string>();

  useEffect(() => {
    void stores.flushSaves();
    void SplashScreen.hideAsync();
  }, [stores]);

  async function shareCopy(id: string, name: string): Promise<void> {
    setShareError((await shareProject(id, name)) ? undefined : SHARE_FAILURE_MESSAGE);
  }

  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        tone="amber"
        title="Something went wrong"
        message="This screen could not be shown. Your plans are still on this phone, and you can share a copy."
      >
        {/* The navigator lost its state when it unmounted, so a retry starts at Project List. */}
        <Button label="Back to projects" onPress={retry} />
        <FieldError message={shareError} />
        {projects.map(({ id, name }) => (
          <Button
            key={id}
            label={`Share ${name}`}
            icon="share-outline"
            variant="secondary"
            onPress={() => shareCopy(id, name)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}

/** The root error boundary. It replaces the whole layout, so it mounts the providers that it needs. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <ConfirmProvider>
        <RecoveryActions retry={retry} />
      </ConfirmProvider>
    </ThemeProvider>
  );
}
