import type { ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { Notice } from '../common/Notice';

export function NoRowsNotice(): ReactNode {
  const { tasks } = useProject();
  const message =
    tasks.length === 0
      ? 'Add tasks in the Gantt tab first.'
      : 'Choose other dates, or clear the search and filters in the Gantt tab.';
  return <Notice tone="amber" icon="information-circle" title="There are no tasks to show" message={message} />;
}
