import type { ReactNode } from 'react';

import { NO_CONDITIONS } from '@/lib/gantt/row-query';
import { useGanttView } from '@/state/hooks';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** `onAddTask` is left out while the composer is already open. */
export function EmptyPlanState({ onAddTask }: { onAddTask?(): void }): ReactNode {
  return (
    <EmptyState
      icon="list-outline"
      title="No tasks yet"
      message="Type one task a line, such as “Pour slab 3d”, or paste a list. Ganttfold works out the dates."
    >
      {onAddTask && <Button label="Add task" icon="add" onPress={onAddTask} />}
    </EmptyState>
  );
}

export function NoResultsState(): ReactNode {
  const { updateQuery } = useGanttView();
  return (
    <EmptyState icon="search-outline" title="No tasks match" message="Try other words, or fewer filters.">
      <Button label="Show all tasks" variant="secondary" onPress={() => updateQuery(NO_CONDITIONS)} />
    </EmptyState>
  );
}
