import { useRef, useState, type ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { getCopyName } from '@/lib/text/copy-name';
import { useServices } from '@/services/services-context';
import type { ProjectEntry } from '@/state/project-list-store';
import { useStores } from '@/state/stores-context';

import { Button } from '../common/Button';
import { MenuSheet } from '../common/MenuSheet';
import { switchToProject } from '../navigation/routes';

export type ListedProject = Extract<ProjectEntry, { kind: 'ready' }>;

interface ImportActionsProps {
  project: Project;
  /** The projects on the phone that are copies of the same plan. */
  localCopies: ListedProject[];
  isDisabled: boolean;
}

export function ImportActions({ project, localCopies, isDisabled }: ImportActionsProps): ReactNode {
  const { haptics } = useServices();
  const { projectList } = useStores();
  const [isChoosingCopy, setIsChoosingCopy] = useState(false);
  const isCreatingRef = useRef(false);

  async function createProject(): Promise<void> {
    if (isCreatingRef.current) return;
    isCreatingRef.current = true;
    const localNames = localCopies.map(({ summary }) => summary.name);
    const name = localNames.includes(project.name) ? getCopyName(project.name, localNames) : project.name;
    const saved = projectList.getState().addProject(name === project.name ? project : { ...project, name });
    haptics.playSuccess();
    switchToProject(project.id, 'gantt');
    await saved;
  }

  function openMerge(projectId: string): void {
    switchToProject(projectId, 'merge', { source: 'import' });
  }

  if (localCopies.length === 0)
    return <Button label="Create project" isDisabled={isDisabled} onPress={createProject} />;
  return (
    <>
      <Button
        label="Merge"
        icon="git-merge-outline"
        onPress={() => (localCopies.length === 1 ? openMerge(localCopies[0].id) : setIsChoosingCopy(true))}
      />
      <Button label="Keep both" variant="secondary" onPress={createProject} />
      {isChoosingCopy && (
        <MenuSheet
          title="Merge into"
          items={localCopies.map(({ id, summary }) => ({
            label: summary.name,
            subtitle: `${summary.percentComplete}% complete`,
            onPress: () => openMerge(id),
          }))}
          onClose={() => setIsChoosingCopy(false)}
        />
      )}
    </>
  );
}
