import type { Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';
import { getDurationDays } from './columns';
import type { SortKey } from './row-query';

const SORT_VALUES: Record<Exclude<SortKey, 'wbs'>, (node: ScheduledTask, project: Project) => number> = {
  start: (node) => node.startInstant,
  finish: (node) => node.finishInstant,
  // The longest task sorts first.
  duration: (node, project) => -getDurationDays(project, node),
  // Completed work has no float, and sorts last.
  float: (node) => node.totalFloatMinutes ?? Number.MAX_SAFE_INTEGER,
};

/** Orders `nodes`, which are in outline order, by `sortKey`. Ties keep the outline order. */
export function sortTasks(
  project: Project,
  nodes: readonly ScheduledTask[],
  sortKey: SortKey,
): readonly ScheduledTask[] {
  if (sortKey === 'wbs') return nodes;
  const getValue = SORT_VALUES[sortKey];
  return nodes.slice().sort((first, second) => getValue(first, project) - getValue(second, project));
}
