import type { ReactNode } from 'react';

import { listTaskEntries } from '@/lib/analysis/delay-log';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';
import { LogEntryRow } from './LogEntryRow';

/** The log entries of one task. With none, it is only the row that adds one. */
export function TaskLogSection({ taskId }: { taskId: string }): ReactNode {
  const project = useProject();
  const entries = listTaskEntries(project, taskId);
  return (
    <>
      {entries.length > 0 && <SectionHeader title="Log" />}
      <PagedRows items={entries} renderRow={(entry) => <LogEntryRow key={entry.id} entry={entry} isSubjectHidden />} />
      <ListRow
        title="Add log entry"
        titleColor="accent"
        icon="add"
        iconColor="accent"
        onPress={() => openProjectScreen(project.id, 'log-entry', { taskId })}
      />
    </>
  );
}
