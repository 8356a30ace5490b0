import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { AgendaList } from '@/components/overview/AgendaList';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { useProject } from '@/state/project-context';

export function OverviewScreen(): ReactNode {
  const { tasks } = useProject();
  return (
    <Screen isTab header={<ProjectHeader />}>
      {tasks.length === 0 ? (
        <NoTasksState
          icon="today-outline"
          message="Plan the work first. Today’s tasks, milestones and the project’s health then show here."
        />
      ) : (
        <AgendaList />
      )}
    </Screen>
  );
}
