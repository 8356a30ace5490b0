import type { ReactNode } from 'react';

import { getAssignmentCost, getCosts } from '@/lib/analysis/cost';
import { getResource, getTaskAssignments } from '@/lib/model/assignment-index';
import { getTaskIndex } from '@/lib/model/outline';
import type { Assignment } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/project-routes';
import { describeAssignment, RESOURCE_TYPE_ICONS } from './resource-text';

function AssignmentRow({ assignment }: { assignment: Assignment }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const { name, type } = getResource(project, assignment.resourceId);
  const cost = getAssignmentCost(project, assignment);
  const { actualCost } = assignment;
  const spentText = actualCost === null ? '' : ` · ${format.formatMoney(actualCost, project.currency)} spent`;
  return (
    <ListRow
      title={name}
      subtitle={describeAssignment(project, assignment, format) + spentText}
      icon={RESOURCE_TYPE_ICONS[type]}
      value={cost > 0 ? format.formatMoney(cost, project.currency) : undefined}
      hasChevron
      onPress={() => openProjectScreen(project.id, 'assignment', { assignmentId: assignment.id })}
    />
  );
}

/** A task's cost and assignments. A summary shows only the cost of its tasks. */
export function AssignmentsSection({ taskId }: { taskId: string }): ReactNode {
  const project = useProject();
  const { formatMoney } = useDisplayFormat();
  const taskIndex = getTaskIndex(project, taskId);
  const cost = getCosts(project).taskCosts[taskIndex];
  const costText = formatMoney(cost, project.currency);

  if (project.tasks[taskIndex].type === 'summary') {
    return (
      <>
        <SectionHeader title="Resources" />
        <ListRow title="Cost" subtitle="From the resources of its tasks" icon="cash-outline" value={costText} />
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Resources" detail={cost > 0 ? costText : undefined} />
      <PagedRows
        items={getTaskAssignments(project, taskId)}
        renderRow={(assignment) => <AssignmentRow key={assignment.id} assignment={assignment} />}
      />
      <ListRow
        title="Assign a resource"
        titleColor="accent"
        icon="add"
        onPress={() => openProjectScreen(project.id, 'assignment', { taskId })}
      />
    </>
  );
}
