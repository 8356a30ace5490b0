import { useMemo, type ReactNode } from 'react';

import { getAssignmentCost, getCosts } from '@/lib/analysis/cost';
import { describeAssignment } from '@/lib/analysis/resource-text';
import { getResourceAssignments } from '@/lib/model/assignment-index';
import { getTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';

/** The tasks of a resource in date order, each of which opens its editor. */
export function ResourceTasks({ resourceId }: { resourceId: string }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const entries = useMemo(() => {
    const { tasks } = getSchedule(project);
    return getResourceAssignments(project, resourceId)
      .map((assignment) => ({ assignment, node: tasks[getTaskIndex(project, assignment.taskId)] }))
      .sort((first, second) => first.node.startInstant - second.node.startInstant);
  }, [project, resourceId]);
  const totalCost = getCosts(project).resourceCosts.get(resourceId) ?? 0;
  const costText = totalCost > 0 ? ` · ${format.formatMoney(totalCost, project.currency)}` : '';
  return (
    <>
      <SectionHeader title="Tasks" detail={format.formatNumber(entries.length) + costText} />
      <ListRow
        title="Assign to tasks"
        titleColor="accent"
        icon="add"
        onPress={() => openProjectScreen(project.id, 'assign-tasks', { resourceId })}
      />
      <PagedRows
        items={entries}
        renderRow={({ assignment, node: { task, startDay, finishDay } }) => (
          <ListRow
            key={assignment.id}
            title={task.name}
            subtitle={`${format.formatShortDayRange(startDay, finishDay)} · ${describeAssignment(project, assignment, format)}`}
            value={
              totalCost > 0 ? format.formatMoney(getAssignmentCost(project, assignment), project.currency) : undefined
            }
            hasChevron
            onPress={() => openProjectScreen(project.id, `task/${task.id}`)}
          />
        )}
      />
    </>
  );
}
