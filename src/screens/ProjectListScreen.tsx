import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { usePickAndImport } from '@/components/import/ImportFileProvider';
import { EntryMenu } from '@/components/project-list/EntryMenu';
import { NoProjects } from '@/components/project-list/NoProjects';
import { ProjectCards } from '@/components/project-list/ProjectCards';
import { formatCount } from '@/lib/text/quantities';
import { useProjectList } from '@/state/hooks';
import { useStores } from '@/state/stores-context';
import { spacing } from '@/theme';

const openNewProject = (): void => router.navigate('/new-project');

/** Refreshes the summaries when the list comes into view, and when the date changes while it is in view. */
function useRefreshWhileFocused(): void {
  const { projectList, today } = useStores();
  useFocusEffect(
    useCallback(() => {
      const { refresh } = projectList.getState();
      void refresh();
      return today.subscribe(() => refresh());
    }, [projectList, today]),
  );
}

export function ProjectListScreen(): ReactNode {
  const { status, entries, refresh } = useProjectList((state) => state);
  const pickAndImport = usePickAndImport();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const menuEntry = entries.find(({ id }) => id === menuProjectId);
  const hasProjects = entries.length > 0;
  useRefreshWhileFocused();

  function renderContent(): ReactNode {
    if (hasProjects) return <ProjectCards onOpenMenu={setMenuProjectId} />;
    if (status === 'loading') return <LoadingState label="Loading projects" />;
    if (status === 'ready') return <NoProjects onNewProject={openNewProject} onImport={pickAndImport} />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Your projects could not be listed"
        message="The phone’s storage did not answer. Nothing has been changed."
      >
        <Button label="Try again" onPress={refresh} />
      </EmptyState>
    );
  }

  const caption = hasProjects ? `${formatCount(entries.length, 'plan')} on this phone` : 'Private, and always offline';
  return (
    <Screen
      background="canvas"
      footer={hasProjects && <Button label="New project" icon="add" onPress={openNewProject} />}
    >
      <View style={styles.title}>
        <PageTitle title="Projects" caption={caption}>
          <View style={styles.buttons}>
            <IconButton icon="folder-open-outline" label="Open file" onPress={pickAndImport} />
            <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
          </View>
        </PageTitle>
      </View>
      {renderContent()}
      {menuEntry && <EntryMenu entry={menuEntry} onClose={() => setMenuProjectId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg },
  // The negative margin lines the last icon, not its touch target, up with the cards.
  buttons: { flexDirection: 'row', marginRight: -10 },
});
