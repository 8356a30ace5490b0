import { useState, type ReactNode } from 'react';

import { useOpenProject } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { useUndoActions } from '../feedback/use-undo-actions';
import { createScreenItems, FORECAST_SCREENS, REPORT_SCREENS, REVISION_SCREEN, type ScreenLink } from './screen-links';

interface ProjectMenuProps {
  leadingItems: MenuItem[];
  onClose(): void;
}

interface Submenu extends Pick<MenuItem, 'label' | 'icon'> {
  screens: ScreenLink[];
}

const SUBMENUS: Submenu[] = [
  { label: 'Reports', icon: 'document-text-outline', screens: REPORT_SCREENS },
  { label: 'Changes and forecasts', icon: 'stats-chart-outline', screens: [...FORECAST_SCREENS, REVISION_SCREEN] },
];

const MAIN_SCREENS: ScreenLink[] = [
  { label: 'Baseline and earned value', icon: 'trending-up-outline', path: 'baseline' },
  { label: 'Export', icon: 'share-outline', path: 'export' },
  { label: 'Merge updates', icon: 'git-merge-outline', path: 'merge' },
  { label: 'Project settings', icon: 'options-outline', path: 'settings' },
];

export function ProjectMenu({ leadingItems, onClose }: ProjectMenuProps): ReactNode {
  const { id, name } = useProject();
  const undoLabel = useOpenProject((state) => state.undoLabel);
  const redoLabel = useOpenProject((state) => state.redoLabel);
  const { undo, redo } = useUndoActions();
  const [openSubmenu, setOpenSubmenu] = useState<Submenu | null>(null);

  if (openSubmenu !== null) {
    return <MenuSheet title={openSubmenu.label} items={createScreenItems(id, openSubmenu.screens)} onClose={onClose} />;
  }

  const items: MenuItem[] = [
    ...leadingItems,
    ...SUBMENUS.map((submenu) => ({
      label: submenu.label,
      icon: submenu.icon,
      isSubmenu: true,
      onPress: () => setOpenSubmenu(submenu),
    })),
    ...createScreenItems(id, MAIN_SCREENS),
  ];
  if (undoLabel !== null) items.push({ label: `Undo ${undoLabel}`, icon: 'arrow-undo-outline', onPress: undo });
  if (redoLabel !== null) items.push({ label: `Redo ${redoLabel}`, icon: 'arrow-redo-outline', onPress: redo });
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
