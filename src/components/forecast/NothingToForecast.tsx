import type { ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useShowProjectTab } from '../navigation/routes';
import { NoTasksState } from '../overview/NoTasksState';

/** The state of a forecast screen for a plan with no unfinished work. */
export function NothingToForecast(): ReactNode {
  const { id, tasks } = useProject();
  const showProjectTab = useShowProjectTab();
  if (tasks.length === 0) {
    return (
      <NoTasksState icon="list-outline" message="Once the plan has linked tasks, this shows what decides its finish." />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="No work is left"
      message="Every task with a duration is finished."
    >
      <Button label="Open the Gantt" variant="secondary" onPress={() => showProjectTab(id, 'gantt')} />
    </EmptyState>
  );
}
