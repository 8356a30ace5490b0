import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';

export function ResourcesScreen(): ReactNode {
  return (
    <Screen isTab header={<ProjectHeader />}>
      {null}
    </Screen>
  );
}
