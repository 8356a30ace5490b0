import type { ReactNode } from 'react';

import { describeEntry, getEntrySubject } from '@/lib/analysis/delay-log';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { LogEntry } from '@/lib/model/types';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { openProjectScreen } from '../navigation/routes';

interface LogEntryRowProps {
  entry: LogEntry;
  /** Set on the page of the entry's task. */
  isSubjectHidden?: boolean;
}

export function LogEntryRow({ entry, isSubjectHidden }: LogEntryRowProps): ReactNode {
  const project = useProject();
  const dateText = useDisplayFormat().formatDay(toEpochDay(entry.date));
  const { taskLostDays, projectLostDays } = entry;
  const title = isSubjectHidden ? dateText : getEntrySubject(project, entry);
  const factsText = [!isSubjectHidden && dateText, taskLostDays > 0 && `${formatDays(taskLostDays)} lost`]
    .filter(Boolean)
    .join(' · ');
  const subtitle = [factsText, describeEntry(entry)].filter(Boolean).join('\n');
  const finishText = projectLostDays > 0 && `Finish +${formatDays(projectLostDays)}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={finishText && <Badge label={finishText} tone="amber" />}
      accessibilityLabel={[title, factsText, describeEntry(entry), finishText].filter(Boolean).join(', ')}
      onPress={() => openProjectScreen(project.id, 'log-entry', { entryId: entry.id })}
    />
  );
}
