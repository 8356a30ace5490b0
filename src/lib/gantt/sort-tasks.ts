import type { ScheduledTask } from '../schedule/types';
import type { SortKey } from './row-query';

const SORT_VALUES: Record<Exclude<SortKey, 'wbs'>, (node: ScheduledTask) => number> = {
  start: (node) => node.startDay,
  finish: (node) => node.finishDay,
  // The longest task goes first.
  duration: (node) => -node.durationMinutes,
  // Completed work has no float, and goes last.
  float: (node) => node.totalFloatMinutes ?? Number.MAX_SAFE_INTEGER,
};

/** Orders `nodes`, which are in outline order, by `sortKey`. Ties keep the outline order. */
export function sortTasks(nodes: readonly ScheduledTask[], sortKey: SortKey): readonly ScheduledTask[] {
  if (sortKey === 'wbs') return nodes;
  const getValue = SORT_VALUES[sortKey];
  return nodes.slice().sort((first, second) => getValue(first) - getValue(second));
}
