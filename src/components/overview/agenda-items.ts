import { listNextNodes, MILESTONE_WINDOW_DAYS, type Agenda, type LateTask } from '@/lib/analysis/agenda';
import type { ScheduledTask } from '@/lib/schedule/types';

/** One row of the Overview's list, below the heading of today's tasks. */
export type AgendaItem = { key: string } & (
  | { kind: 'heading'; title: string; detail?: string }
  | { kind: 'placeholder'; text: string }
  | { kind: 'task' | 'milestone'; node: ScheduledTask }
  | { kind: 'late'; lateTask: LateTask }
);

function createTaskItem(node: ScheduledTask): AgendaItem {
  return { key: `task-${node.task.id}`, kind: 'task', node };
}

function addPlaceholder(items: AgendaItem[], text: string): AgendaItem[] {
  return items.length > 0 ? items : [{ key: text, kind: 'placeholder', text }];
}

export function buildAgendaItems(agenda: Agenda): AgendaItem[] {
  const activeItems = agenda.activeNodes.map(createTaskItem);
  const nextItems = activeItems.length === 0 ? listNextNodes(agenda).map(createTaskItem) : [];
  const lateItems = agenda.lateTasks.map((lateTask): AgendaItem => ({
    key: `late-${lateTask.node.task.id}`,
    kind: 'late',
    lateTask,
  }));
  const milestoneItems = agenda.milestoneNodes.map((node): AgendaItem => ({
    key: `milestone-${node.task.id}`,
    kind: 'milestone',
    node,
  }));

  const sections: AgendaItem[][] = [
    addPlaceholder(activeItems, 'No work is planned for this day'),
    nextItems.length > 0 ? [{ key: 'next', kind: 'heading', title: 'Up next' }] : [],
    nextItems,
    [{ key: 'late', kind: 'heading', title: 'Late', detail: String(lateItems.length) }],
    addPlaceholder(lateItems, 'Nothing is late'),
    [{ key: 'milestones', kind: 'heading', title: 'Milestones', detail: `next ${MILESTONE_WINDOW_DAYS} days` }],
    addPlaceholder(milestoneItems, 'No milestones are coming up'),
  ];
  return sections.flat();
}
