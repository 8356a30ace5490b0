import type { ReactNode } from 'react';

import { getAssignmentCost, getCosts } from '@/lib/analysis/cost';
import { describeAssignment } from '@/lib/analysis/resource-text';
import { getResource, getTaskAssignments } from '@/lib/model/assignment-index';
import { getTaskIndex } from '@/lib/model/outline';
import type { Assignment } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { RESOURCE_TYPE_ICONS } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';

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

  if (project.tasks[taskIndex].type === 'summary') {
    const { fixedCost } = project.tasks[taskIndex];
    const costText = formatMoney(getCosts(project).taskCosts[taskIndex], project.currency);
    return (
      <>
        <SectionHeader title="Resources" />
        <ListRow
          title="Cost"
          subtitle={fixedCost === 0 ? 'From its tasks' : 'From its tasks and its price'}
          icon="cash-outline"
          value={costText}
        />
      </>
    );
  }
  const assignments = getTaskAssignments(project, taskId);
  const cost = assignments.reduce((total, assignment) => total + getAssignmentCost(project, assignment), 0);
  return (
    <>
      <SectionHeader title="Resources" detail={cost > 0 ? formatMoney(cost, project.currency) : undefined} />
      <PagedRows
        items={assignments}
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
