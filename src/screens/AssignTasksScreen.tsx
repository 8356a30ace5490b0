import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { useHeldProject } from '@/components/navigation/use-held-project';
import { AssignTasksPage } from '@/components/resources/AssignTasksPage';
import { findResource } from '@/lib/model/assignment-index';
import { ProjectContext } from '@/state/project-context';

export function AssignTasksScreen(): ReactNode {
  const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
  const [project, holdProject] = useHeldProject();
  const resource = findResource(project, resourceId);
  if (resource === undefined) return <MissingRecord noun="resource" />;
  return (
    <ProjectContext value={project}>
      <AssignTasksPage resourceId={resource.id} onClosing={holdProject} />
    </ProjectContext>
  );
}
