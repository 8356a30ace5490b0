import type { ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useShowProjectTab } from '../navigation/routes';

/** The state of a forecast screen for a plan with no unfinished work. */
export function NothingToForecast(): ReactNode {
  const { id, tasks } = useProject();
  const showProjectTab = useShowProjectTab();
  const isEmpty = tasks.length === 0;
  return (
    <EmptyState
      icon={isEmpty ? 'list-outline' : 'checkmark-circle-outline'}
      title={isEmpty ? 'No tasks yet' : 'No work is left'}
      message={isEmpty ? 'Add tasks and link them, then come back.' : 'Every task with a duration is finished.'}
    >
      <Button label="Open the Gantt" variant="secondary" onPress={() => showProjectTab(id, 'gantt')} />
    </EmptyState>
  );
}
