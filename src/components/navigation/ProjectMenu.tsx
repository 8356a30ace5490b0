import type { ReactNode } from 'react';

import { useOpenProject } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { useUndoActions } from '../feedback/use-undo-actions';
import { openProjectScreen } from './project-routes';

interface ProjectMenuProps {
  leadingItems: MenuItem[];
  onClose(): void;
}

export function ProjectMenu({ leadingItems, onClose }: ProjectMenuProps): ReactNode {
  const { id, name } = useProject();
  const undoLabel = useOpenProject((state) => state.undoLabel);
  const redoLabel = useOpenProject((state) => state.redoLabel);
  const { undo, redo } = useUndoActions();

  const items: MenuItem[] = [
    ...leadingItems,
    { label: 'Look-ahead', icon: 'calendar-outline', onPress: () => openProjectScreen(id, 'look-ahead') },
    { label: 'Weekly report', icon: 'document-text-outline', onPress: () => openProjectScreen(id, 'report') },
    {
      label: 'Baseline and earned value',
      icon: 'trending-up-outline',
      onPress: () => openProjectScreen(id, 'baseline'),
    },
    { label: 'What changed', icon: 'git-compare-outline', onPress: () => openProjectScreen(id, 'changes') },
    { label: 'Recover time', icon: 'play-forward-outline', onPress: () => openProjectScreen(id, 'recover') },
    { label: 'Finish confidence', icon: 'stats-chart-outline', onPress: () => openProjectScreen(id, 'confidence') },
    { label: 'Export', icon: 'share-outline', onPress: () => openProjectScreen(id, 'export') },
    { label: 'Merge updates', icon: 'git-merge-outline', onPress: () => openProjectScreen(id, 'merge') },
    { label: 'New revision', icon: 'documents-outline', onPress: () => openProjectScreen(id, 'revision') },
    { label: 'Project settings', icon: 'options-outline', onPress: () => openProjectScreen(id, 'settings') },
  ];
  if (undoLabel !== null) items.push({ label: `Undo ${undoLabel}`, icon: 'arrow-undo-outline', onPress: undo });
  if (redoLabel !== null) items.push({ label: `Redo ${redoLabel}`, icon: 'arrow-redo-outline', onPress: redo });
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
