import type { ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { useShowProjectTab } from '../navigation/routes';

/** The empty state of a screen that requires at least one task. */
export function NoTasksState({ icon, message }: { icon: IconName; message: string }): ReactNode {
  const { id } = useProject();
  const showProjectTab = useShowProjectTab();
  return (
    <EmptyState icon={icon} title="No tasks yet" message={message}>
      <Button label="Add tasks" icon="add" onPress={() => showProjectTab(id, 'gantt')} />
    </EmptyState>
  );
}
