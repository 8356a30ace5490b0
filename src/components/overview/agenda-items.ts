import {
  listNextNodes,
  listNodesThrough,
  MILESTONE_WINDOW_DAYS,
  type Agenda,
  type AgendaPeriod,
  type LateTask,
} from '@/lib/analysis/agenda';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { Resource } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatCount } from '@/lib/text/quantities';

/** More late tasks than this are collapsed, which limits the scroll distance to the milestones under them. */
const MAX_COLLAPSED_LATE_COUNT = 8;

const PERIOD_PHRASES: Record<AgendaPeriod, string> = {
  today: 'on this day',
  week: 'this week',
  'three-weeks': 'in the next 3 weeks',
};

/** One row of the Overview's list, below the heading of today's tasks. */
export type AgendaItem = { key: string } & (
  | { kind: 'heading'; title: string; detail?: string }
  | { kind: 'placeholder'; text: string }
  | { kind: 'task' | 'milestone'; node: ScheduledTask }
  | { kind: 'late'; lateTask: LateTask }
  | { kind: 'show-all-late'; title: string }
  | { kind: 'reschedule' }
  | { kind: 'links'; resourceId: string | undefined }
);

interface AgendaItemOptions {
  /** The resource that `agenda` is filtered by. */
  resource: Resource | undefined;
  period: AgendaPeriod;
  /** The last day of `period`. */
  lastDay: EpochDay;
  /** Heads the late tasks with the offer to set a status date. */
  canReschedule: boolean;
  isLateExpanded: boolean;
  format: DisplayFormat;
}

function createTaskItem(node: ScheduledTask): AgendaItem {
  return { key: `task-${node.task.id}`, kind: 'task', node };
}

function addPlaceholder(items: AgendaItem[], text: string): AgendaItem[] {
  return items.length > 0 ? items : [{ key: text, kind: 'placeholder', text }];
}

function buildNextItems(agenda: Agenda, listedNodes: ScheduledTask[]): AgendaItem[] {
  const isPeriodDone = listedNodes.every(({ percentComplete }) => percentComplete === 100);
  const items = isPeriodDone ? listNextNodes(agenda).map(createTaskItem) : [];
  return items.length > 0 ? [{ key: 'next', kind: 'heading', title: 'Up next' }, ...items] : [];
}

function buildLateItems({ lateTasks }: Agenda, options: AgendaItemOptions): AgendaItem[] {
  const shownTasks = options.isLateExpanded ? lateTasks : lateTasks.slice(0, MAX_COLLAPSED_LATE_COUNT);
  const items = shownTasks.map((lateTask): AgendaItem => ({
    key: `late-${lateTask.node.task.id}`,
    kind: 'late',
    lateTask,
  }));
  if (shownTasks.length < lateTasks.length) {
    items.push({
      key: 'show-all-late',
      kind: 'show-all-late',
      title: `Show all ${formatCount(lateTasks.length, 'late task')}`,
    });
  }
  if (options.canReschedule) items.unshift({ key: 'reschedule', kind: 'reschedule' });
  return items;
}

export function buildAgendaItems(agenda: Agenda, options: AgendaItemOptions): AgendaItem[] {
  const { resource, period, lastDay, format } = options;
  const scopeText = resource === undefined ? '' : ` for ${resource.name}`;
  const nodes = listNodesThrough(agenda, lastDay);
  const milestoneItems = agenda.milestoneNodes.map((node): AgendaItem => ({
    key: `milestone-${node.task.id}`,
    kind: 'milestone',
    node,
  }));

  const sections: AgendaItem[][] = [
    addPlaceholder(nodes.map(createTaskItem), `No work is planned${scopeText} ${PERIOD_PHRASES[period]}`),
    buildNextItems(agenda, nodes),
    [{ key: 'late', kind: 'heading', title: 'Late', detail: format.formatNumber(agenda.lateTasks.length) }],
    addPlaceholder(buildLateItems(agenda, options), `Nothing is late${scopeText}`),
    [{ key: 'milestones', kind: 'heading', title: 'Milestones', detail: `next ${MILESTONE_WINDOW_DAYS} days` }],
    addPlaceholder(milestoneItems, `No milestones are coming up${scopeText}`),
    [{ key: 'links', kind: 'links', resourceId: resource?.id }],
  ];
  return sections.flat();
}
