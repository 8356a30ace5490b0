import { useIsFocused } from 'expo-router';
import { createContext, useContext, useDeferredValue, useState, type ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { useOpenProject } from '@/state/hooks';
import { ProjectContext } from '@/state/project-context';
import { useStores } from '@/state/stores-context';

const FreezeSnapshotContext = createContext<(() => void) | null>(null);

/**
 * Returns a function that freezes the screen's project at the version of the current render. A closing editor calls it,
 * so that deleting its own record does not render the missing-record state during the exit animation.
 */
export function useFreezeProjectSnapshot(): () => void {
  const freezeProjectSnapshot = useContext(FreezeSnapshotContext);
  if (freezeProjectSnapshot === null) throw new Error('useFreezeProjectSnapshot must be called under ProjectProvider');
  return freezeProjectSnapshot;
}

/** Provides the open project to one screen. While the screen is unfocused it provides a snapshot, so nothing is recomputed. */
export function ProjectProvider({ children }: { children: ReactNode }): ReactNode {
  const { openProject } = useStores();
  const isFocused = useIsFocused();
  // An uncovered screen updates after the navigation has committed, in a render that yields to touches.
  const isFollowingStore = useDeferredValue(isFocused) && isFocused;
  const focusedProject = useOpenProject((state) => (isFollowingStore ? state.project : null));
  const [lastFocusedProject, setLastFocusedProject] = useState<Project | null>(() => openProject.getState().project);
  const [frozenProject, setFrozenProject] = useState<Project | null>(null);
  if (focusedProject !== null && focusedProject !== lastFocusedProject) setLastFocusedProject(focusedProject);

  const project = frozenProject ?? focusedProject ?? lastFocusedProject;
  if (project === null) return null;
  return (
    <FreezeSnapshotContext value={() => setFrozenProject(project)}>
      <ProjectContext value={project}>{children}</ProjectContext>
    </FreezeSnapshotContext>
  );
}
