import { createContext, useContext } from 'react';

import type { Project } from '@/lib/model/types';

export const ProjectContext = createContext<Project | null>(null);

/** Returns the open project. The value does not change while the calling screen is out of focus. */
export function useProject(): Project {
  const project = useContext(ProjectContext);
  if (project === null) throw new Error('useProject must be called under ProjectProvider');
  return project;
}
