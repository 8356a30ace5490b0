import type { ReactNode } from 'react';

import { describeDiagnostic } from '@/lib/analysis/diagnostics/describe-diagnostic';
import type { Diagnostic } from '@/lib/analysis/diagnostics/types';
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { openProjectScreen, showProjectTab } from '../navigation/project-routes';

const ICONS: Record<Diagnostic['code'], IconName> = {
  'dependency-cycle': 'sync-circle',
  'constraint-conflict': 'close-circle',
  'resource-overload': 'people',
  'actual-after-status-date': 'calendar',
  'unlinked-task': 'unlink',
};

/** Opens the diagnostic's task or, for an overload, the first overloaded day with the tasks that cause it. */
function openDiagnostic(projectId: string, diagnostic: Diagnostic): void {
  if (diagnostic.code === 'resource-overload') {
    const { resource, startDay } = diagnostic.overload;
    showProjectTab(projectId, 'resources', { view: 'load', resourceId: resource.id, day: toIsoDate(startDay) });
  } else {
    openProjectScreen(projectId, `task/${diagnostic.node.task.id}`);
  }
}

export function IssueRow({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const project = useProject();
  const { title, detail } = describeDiagnostic(project, diagnostic, useDisplayFormat());
  const isError = diagnostic.severity === 'error';
  return (
    <ListRow
      title={title}
      subtitle={detail}
      icon={ICONS[diagnostic.code]}
      iconColor={isError ? 'red' : 'amber'}
      hasChevron
      accessibilityLabel={`${isError ? 'Error' : 'Warning'}: ${title}, ${detail}`}
      onPress={() => openDiagnostic(project.id, diagnostic)}
    />
  );
}
