import type { ReactNode } from 'react';

import { describeDiagnostic } from '@/lib/analysis/diagnostics/describe-diagnostic';
import type { Diagnostic } from '@/lib/analysis/diagnostics/types';
import { getLoadContributions, type Overload } from '@/lib/analysis/resource-load';
import type { IsoDate, Project } from '@/lib/model/types';
import { formatNameList } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const ICONS: Record<Diagnostic['code'], IconName> = {
  'dependency-cycle': 'sync-circle',
  'constraint-conflict': 'close-circle',
  'resource-overload': 'people',
  'pin-breaks-link': 'pin',
  'no-shared-time': 'time',
  'actual-after-status-date': 'calendar',
  'unlinked-task': 'unlink',
};

const MAX_TASK_NAME_COUNT = 2;

/** Names the largest tasks on the overload's first day. */
function describeOverloadTasks(project: Project, { resource, startDay }: Overload, today: IsoDate): string {
  const names = getLoadContributions(project, resource.id, startDay, today).map(({ node }) => node.task.name);
  return formatNameList(names, MAX_TASK_NAME_COUNT);
}

export function IssueRow({ diagnostic, onPress }: { diagnostic: Diagnostic; onPress(): void }): ReactNode {
  const project = useProject();
  const today = useToday();
  const { title, detail } = describeDiagnostic(project, diagnostic, useDisplayFormat());
  const subtitle =
    diagnostic.code === 'resource-overload'
      ? `${detail}, for ${describeOverloadTasks(project, diagnostic.overload, today)}`
      : detail;
  const isError = diagnostic.severity === 'error';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={ICONS[diagnostic.code]}
      iconColor={isError ? 'red' : 'amber'}
      hasChevron
      accessibilityLabel={`${isError ? 'Error' : 'Warning'}: ${title}, ${subtitle}`}
      onPress={onPress}
    />
  );
}
