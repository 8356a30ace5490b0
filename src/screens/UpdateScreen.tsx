import type { ReactNode } from 'react';

import { useHeldProject } from '@/components/navigation/use-held-project';
import { UpdatePage } from '@/components/update/UpdatePage';
import { ProjectContext } from '@/state/project-context';

export function UpdateScreen(): ReactNode {
  const [project, holdProject] = useHeldProject();
  return (
    <ProjectContext value={project}>
      <UpdatePage onClosing={holdProject} />
    </ProjectContext>
  );
}
