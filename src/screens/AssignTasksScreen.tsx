import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { AssignTasksPage } from '@/components/resources/AssignTasksPage';
import { findResource } from '@/lib/model/assignment-index';
import { useProject } from '@/state/project-context';

export function AssignTasksScreen(): ReactNode {
  const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
  const project = useProject();
  const resource = findResource(project, resourceId);
  if (resource === undefined) return <MissingRecord noun="resource" />;
  return <AssignTasksPage resourceId={resource.id} />;
}
