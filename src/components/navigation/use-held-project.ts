import { useState } from 'react';

import type { Project } from '@/lib/model/types';
import { useProject } from '@/state/project-context';

/**
 * Returns the open project, and a function that holds it as it is. An editor calls that before it deletes its own
 * record, so that it does not turn into the missing-record state while it slides away.
 */
export function useHeldProject(): [project: Project, holdProject: () => void] {
  const project = useProject();
  const [heldProject, setHeldProject] = useState<Project | null>(null);
  return [heldProject ?? project, () => setHeldProject(project)];
}
