import type { ReactNode } from 'react';

import { Notice } from '../common/Notice';

export function NoRowsNotice(): ReactNode {
  return (
    <Notice
      tone="amber"
      icon="information-circle"
      title="There are no tasks to show"
      message="Choose other dates, or clear the search and filters in the Gantt tab."
    />
  );
}
