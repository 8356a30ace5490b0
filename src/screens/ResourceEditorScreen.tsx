import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { NEW_RESOURCE_ID } from '@/components/navigation/routes';
import { ResourceEditor } from '@/components/resources/ResourceEditor';
import { findResource } from '@/lib/model/assignment-index';
import { createResource } from '@/lib/model/records';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

export function ResourceEditorScreen(): ReactNode {
  const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
  const { createId } = useServices();
  const project = useProject();
  const [newResource] = useState(() =>
    resourceId === NEW_RESOURCE_ID ? createResource({ id: createId(), name: '' }) : null,
  );

  const resource = newResource ?? findResource(project, resourceId);
  if (resource === undefined) return <MissingRecord noun="resource" />;
  return <ResourceEditor key={resource.id} resource={resource} isNew={newResource !== null} />;
}
