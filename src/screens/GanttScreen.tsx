import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';

export function GanttScreen(): ReactNode {
  return (
    <Screen isTab header={<ProjectHeader />}>
      {null}
    </Screen>
  );
}
