import { useState, type ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { Backup } from '@/lib/formats/gan/backup-file';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { restoreItem, type ConflictResolution, type RestoreItem } from '@/state/project-backups';
import { useStores } from '@/state/stores-context';
import { yieldToUi } from '@/state/yield-to-ui';

import { Button } from '../common/Button';
import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { useExclusiveAction } from '../common/use-exclusive-action';
import { useConfirm } from '../feedback/ConfirmProvider';
import { useToast } from '../feedback/ToastProvider';
import { FileHeading } from '../import/FileHeading';
import { goToProjectList } from '../navigation/routes';

const RESOLUTION_CHOICES: Choice<ConflictResolution>[] = [
  { value: 'keep-both', label: 'Keep both', subtitle: 'Adds the backup’s version as a copy' },
  { value: 'replace', label: 'Replace', subtitle: 'The version on this phone is lost' },
  { value: 'skip', label: 'Skip', subtitle: 'Keeps only the version on this phone' },
];

function describeConflict({ project, storedProject }: RestoreItem): string {
  if (storedProject === null) return 'The one on this phone can’t be opened';
  const subject = storedProject.name === project.name ? 'The one' : `“${storedProject.name}”`;
  if (storedProject.updatedAt === project.updatedAt) return `${subject} on this phone differs`;
  return `${subject} on this phone is ${storedProject.updatedAt > project.updatedAt ? 'newer' : 'older'}`;
}

function renderProjectRow({ project, isArchived, status }: RestoreItem): ReactNode {
  return (
    <ListRow
      key={project.id}
      icon={status === 'new' ? 'add-circle-outline' : 'checkmark-circle-outline'}
      title={project.name}
      subtitle={`${formatCount(project.tasks.length, 'task')}${isArchived ? ' · Archived' : ''}`}
    />
  );
}

interface ItemSectionProps<Item> {
  title: string;
  items: Item[];
  renderRow(item: Item): ReactNode;
}

function ItemSection<Item>({ title, items, renderRow }: ItemSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(items.length)} />
      <PagedRows items={items} renderRow={renderRow} />
    </>
  );
}

interface RestorePreviewProps {
  header: ReactNode;
  backup: Backup;
  items: RestoreItem[];
}

export function RestorePreview({ header, backup, items }: RestorePreviewProps): ReactNode {
  const { createId, haptics } = useServices();
  const { projectList, projectSaves } = useStores();
  const format = useDisplayFormat();
  const confirm = useConfirm();
  const showToast = useToast();
  const runExclusively = useExclusiveAction();
  const [resolutionById, setResolutionById] = useState(new Map<string, ConflictResolution>());
  const [isRestoring, setIsRestoring] = useState(false);

  const listItems = (status: RestoreItem['status']): RestoreItem[] => items.filter((item) => item.status === status);
  const getResolution = ({ project }: RestoreItem): ConflictResolution => resolutionById.get(project.id) ?? 'keep-both';
  const restoredItems = items.filter((item) => item.status !== 'identical' && getResolution(item) !== 'skip');
  const restoredCount = formatCount(restoredItems.length, 'project');

  function confirmReplacement(replacedItems: RestoreItem[]): Promise<boolean> {
    const names = replacedItems.map(({ project, storedProject }) => `“${(storedProject ?? project).name}”`);
    return confirm({
      title: `Replace ${formatCount(names.length, 'project')}?`,
      message: `${names.join(', ')} on this phone will be replaced from the backup. This cannot be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function restoreProjects(): Promise<void> {
    const replacedItems = items.filter((item) => getResolution(item) === 'replace');
    if (replacedItems.length > 0 && !(await confirmReplacement(replacedItems))) return;
    setIsRestoring(true);
    for (const item of restoredItems) {
      await yieldToUi();
      await restoreItem(projectList, item, getResolution(item), createId);
    }
    goToProjectList();
    if (projectSaves.getState().failedKeys.length > 0) {
      showToast({ message: 'Not every project is saved', detail: 'Free up space, then tap Retry.', isError: true });
    } else {
      haptics.playSuccess();
      showToast({ message: `Restored ${restoredCount}` });
    }
  }

  const footer =
    restoredItems.length === 0 ? (
      <Button label="Done" variant="secondary" onPress={goToProjectList} />
    ) : (
      <Button
        label={isRestoring ? 'Restoring…' : `Restore ${restoredCount}`}
        isDisabled={isRestoring}
        onPress={() => runExclusively(restoreProjects)}
      />
    );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <FileHeading
          title={`Backup of ${format.formatDayWithYear(toEpochDay(backup.date))}`}
          caption={formatCount(items.length + backup.failures.length, 'project')}
        />
        <ItemSection
          title="Can’t be restored"
          items={[...backup.failures.entries()]}
          renderRow={([index, { name, reason }]) => (
            <ListRow key={index} icon="alert-circle-outline" iconColor="red" title={name} subtitle={reason} />
          )}
        />
        <ItemSection
          title="Different on this phone"
          items={listItems('conflict')}
          renderRow={(item) => (
            <ChoiceRow
              key={item.project.id}
              icon="git-compare-outline"
              title={item.project.name}
              subtitle={describeConflict(item)}
              choices={RESOLUTION_CHOICES}
              value={getResolution(item)}
              isDisabled={isRestoring}
              onChange={(resolution) => setResolutionById(new Map(resolutionById).set(item.project.id, resolution))}
            />
          )}
        />
        <ItemSection title="Will be added" items={listItems('new')} renderRow={renderProjectRow} />
        <ItemSection title="Already on this phone" items={listItems('identical')} renderRow={renderProjectRow} />
      </ScreenScrollView>
    </Screen>
  );
}
