import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { useProjectList } from '@/state/hooks';
import { getEntryName, type ProjectEntry } from '@/state/project-list-store';
import { getReadFailureReason } from '@/state/project-repository';
import { useStores } from '@/state/stores-context';

import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { useExclusiveAction } from '../common/use-exclusive-action';
import { useConfirm } from '../feedback/ConfirmProvider';
import { useToast } from '../feedback/ToastProvider';
import { useShareProjectWithToast } from '../storage/use-share-project';

export function EntryMenu({ entry, onClose }: { entry: ProjectEntry; onClose(): void }): ReactNode {
  const { projectList, projectSaves } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const shareProject = useShareProjectWithToast();
  const runExclusively = useExclusiveAction();
  const isArchived = useProjectList((state) => state.archivedIds.includes(entry.id));
  const name = getEntryName(entry);

  function reportCopy(copy: Project): void {
    if (projectSaves.getState().failedKeys.includes(copy.id)) {
      showToast({ message: `${copy.name} is not saved`, detail: 'Free up space, then tap Retry.', isError: true });
    } else {
      showToast({ message: `Created ${copy.name}` });
    }
  }

  function duplicateEntry(): Promise<void> {
    return projectList
      .getState()
      .duplicateProject(entry.id)
      .then(reportCopy, (error) =>
        showToast({ message: 'The project could not be copied', detail: getReadFailureReason(error), isError: true }),
      );
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this project?',
      message: `“${name}” will be removed from this phone. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await projectList
      .getState()
      .deleteProject(entry.id)
      .catch(() => showToast({ message: 'The project could not be deleted. Try again.', isError: true }));
  }

  function archiveEntry(): void {
    const { setArchived } = projectList.getState();
    setArchived(entry.id, true);
    showToast({ message: `Archived ${name}`, action: { label: 'Undo', onPress: () => setArchived(entry.id, false) } });
  }

  const isUnreadable = entry.kind === 'unreadable';
  const retryItem: MenuItem = {
    label: 'Try again',
    icon: 'refresh-outline',
    onPress: () => projectList.getState().refresh(),
  };
  const copyItems: MenuItem[] = [
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => runExclusively(duplicateEntry) },
    {
      label: 'Start a new project from this',
      icon: 'add-circle-outline',
      onPress: () => router.navigate({ pathname: '/new-project', params: { sourceId: entry.id } }),
    },
  ];
  const items: MenuItem[] = [
    ...(isUnreadable ? [retryItem] : copyItems),
    {
      label: isUnreadable ? 'Share the file' : 'Share a copy',
      icon: 'share-outline',
      onPress: () => runExclusively(() => shareProject(entry.id, name)),
    },
    isArchived
      ? {
          label: 'Unarchive',
          icon: 'arrow-undo-outline',
          onPress: () => projectList.getState().setArchived(entry.id, false),
        }
      : { label: 'Archive', icon: 'archive-outline', onPress: archiveEntry },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => runExclusively(confirmAndDelete) },
  ];
  return <MenuSheet title={name} subtitle={isUnreadable ? entry.reason : undefined} items={items} onClose={onClose} />;
}
