import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { ResourceList } from '@/components/resources/ResourceList';

export function ResourcesScreen(): ReactNode {
  return (
    <Screen isTab header={<ProjectHeader />}>
      <ResourceList />
    </Screen>
  );
}
