import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { useOpenProject } from '@/state/hooks';
import { ProjectContext } from '@/state/project-context';
import { useStores } from '@/state/stores-context';

/** Gives one screen the open project, and holds it still while that screen is hidden so that it computes nothing. */
export function ProjectProvider({ children }: { children: ReactNode }): ReactNode {
  const { openProject } = useStores();
  const isFocused = useIsFocused();
  const focusedProject = useOpenProject((state) => (isFocused ? state.project : null));
  const [heldProject, setHeldProject] = useState<Project | null>(() => openProject.getState().project);
  if (focusedProject !== null && focusedProject !== heldProject) setHeldProject(focusedProject);

  const project = focusedProject ?? heldProject;
  return project !== null && <ProjectContext value={project}>{children}</ProjectContext>;
}
