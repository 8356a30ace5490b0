import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { goBack } from '@/components/navigation/routes';
import { useHasAnySaveFailed, useUnsavedProjects } from '@/components/storage/use-save-failures';
import { useShareProjectWithToast } from '@/components/storage/use-share-project';

const header = <Header title="Unsaved changes" leaveButton="close" />;

/** Opens from the failed-save banner, which stays under it with its Retry. */
export function UnsavedChangesScreen(): ReactNode {
  const hasAnySaveFailed = useHasAnySaveFailed();
  const projects = useUnsavedProjects();
  const shareProject = useShareProjectWithToast();

  if (!hasAnySaveFailed) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="Everything is saved"
          message="Your changes are on this phone."
        >
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <Notice
          tone="amber"
          icon="server-outline"
          title="The phone may be full"
          message="Your changes are kept only while Ganttfold is running. Free up space, then tap Retry."
        />
        {projects.length > 0 && <SectionHeader title="Keep a copy elsewhere" />}
        {projects.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="share-outline"
            title={name}
            subtitle="Share a copy with your changes"
            accessibilityLabel={`Share a copy of ${name}`}
            onPress={() => shareProject(id, name)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
