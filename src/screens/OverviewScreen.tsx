import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { AgendaList } from '@/components/overview/AgendaList';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { useProject } from '@/state/project-context';

export function OverviewScreen(): ReactNode {
  const { tasks } = useProject();
  // A link to another screen mounts this one hidden beneath it, where a list has no height and would render every row.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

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
