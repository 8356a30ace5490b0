import { useState, type ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import type { MenuItem } from '../common/MenuSheet';
import { ProjectMenu } from './ProjectMenu';
import { goToProjectList } from './routes';

interface ProjectHeaderProps {
  /** The tab's own actions, listed first in the project menu. */
  menuItems?: MenuItem[];
  /** Buttons before the menu button. */
  children?: ReactNode;
}

/** The header of each project tab. */
export function ProjectHeader({ menuItems = [], children }: ProjectHeaderProps): ReactNode {
  const project = useProject();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Header title={project.name} onLeave={goToProjectList}>
      {children}
      <IconButton icon="ellipsis-horizontal" label="Project menu" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <ProjectMenu leadingItems={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </Header>
  );
}
