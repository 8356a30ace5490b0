import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { AgendaList } from '@/components/overview/AgendaList';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { ProjectContext, useProject } from '@/state/project-context';

export function OverviewScreen(): ReactNode {
  // The agenda and the figures analyze the whole plan, so they follow an edit in a render that yields to touches.
  const project = useDeferredValue(useProject());
  // A link to another screen mounts this one hidden beneath it, where a list has no height and would render every row.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  // The list measures its rows in one long commit, which the transition separates from that of the navigators.
  useFocusEffect(useCallback(() => startTransition(() => setHasBeenFocused(true)), []));

  return (
    <Screen isTab header={<ProjectHeader />}>
      {project.tasks.length === 0 ? (
        <NoTasksState
          icon="today-outline"
          message="Plan the work first. Today’s tasks, milestones and the project’s health then show here."
        />
      ) : (
        <ProjectContext value={project}>{hasBeenFocused && <AgendaList />}</ProjectContext>
      )}
    </Screen>
  );
}
