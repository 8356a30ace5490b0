import { getTaskStatuses, TASK_STATUS_LABELS, TASK_STATUSES } from '../analysis/task-status';
import { getTaskAssignments } from '../model/assignment-index';
import type { IsoDate, Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';
import { getPhaseIds } from './outline-levels';
import type { Grouping } from './row-query';
import { getFieldValue, listFieldValues } from './task-fields';

interface TaskGroup {
  id: string;
  title: string;
  nodes: ScheduledTask[];
}

interface GroupingRule {
  /** Every possible group, in display order. */
  headings: { id: string; name: string }[];
  getGroupIds(node: ScheduledTask): string[];
}

/** The group of the tasks that have no value. */
export const REMAINDER_ID = '';

/** What tasks can be grouped or coloured by. */
type GroupKey = Exclude<Grouping, 'none'> | 'phase';

function getGroupingRule(project: Project, grouping: GroupKey, today: IsoDate): GroupingRule {
  switch (grouping) {
    case 'resource':
      return {
        headings: [...project.resources, { id: REMAINDER_ID, name: 'Unassigned' }],
        getGroupIds(node) {
          const assignments = getTaskAssignments(project, node.task.id);
          return assignments.length === 0 ? [REMAINDER_ID] : assignments.map(({ resourceId }) => resourceId);
        },
      };
    case 'summary':
      return {
        headings: [...project.tasks.filter(({ type }) => type === 'summary'), { id: REMAINDER_ID, name: 'No summary' }],
        getGroupIds: (node) => [node.task.parentId ?? REMAINDER_ID],
      };
    case 'phase': {
      const phaseIds = getPhaseIds(project.tasks);
      return {
        headings: [
          ...project.tasks.filter(({ id }, index) => phaseIds[index] === id),
          { id: REMAINDER_ID, name: 'No phase' },
        ],
        getGroupIds: (node) => [phaseIds[node.index] ?? REMAINDER_ID],
      };
    }
    case 'status': {
      const statuses = getTaskStatuses(project, today);
      return {
        headings: TASK_STATUSES.map((status) => ({ id: status, name: TASK_STATUS_LABELS[status] })),
        getGroupIds: (node) => [statuses[node.index]],
      };
    }
    default:
      return {
        headings: [
          ...listFieldValues(project.tasks, grouping).map((value) => ({ id: value, name: value })),
          { id: REMAINDER_ID, name: 'Not set' },
        ],
        getGroupIds: (node) => [getFieldValue(node.task, grouping)],
      };
  }
}

/** Returns the non-empty groups of `nodes`, each in the order of `nodes`. A task is under each of its resources. */
export function groupTasks(
  project: Project,
  nodes: readonly ScheduledTask[],
  grouping: GroupKey,
  today: IsoDate,
): TaskGroup[] {
  const { headings, getGroupIds } = getGroupingRule(project, grouping, today);
  const groups = headings.map(({ id, name }): TaskGroup => ({ id, title: name, nodes: [] }));
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  for (const node of nodes) {
    for (const groupId of getGroupIds(node)) groupsById.get(groupId)?.nodes.push(node);
  }
  return groups.filter((group) => group.nodes.length > 0);
}
