import { memoizeByReference } from '../memoize';
import { getOutline } from '../model/outline';
import type { Task } from '../model/types';

/** Returns how many of the first tasks are summaries around the whole plan, as the title row of an import is. */
export function countWrapperSummaries(tasks: readonly Task[]): number {
  const { subtreeEndIndexes } = getOutline(tasks);
  let count = 0;
  while (tasks[count]?.type === 'summary' && subtreeEndIndexes[count] === tasks.length) count++;
  return count;
}

/** Returns the ID of each task's phase: its outermost summary that is not around the whole plan. Null for none. */
export const getPhaseIds = memoizeByReference((tasks: readonly Task[]): (string | null)[] => {
  const { levels, parentIndexes } = getOutline(tasks);
  const phaseLevel = countWrapperSummaries(tasks) + 1;
  const phaseIds: (string | null)[] = [];
  tasks.forEach(({ id, type }, index) => {
    if (levels[index] > phaseLevel) phaseIds.push(phaseIds[parentIndexes[index]]);
    else phaseIds.push(levels[index] === phaseLevel && type === 'summary' ? id : null);
  });
  return phaseIds;
});

export interface OutlineLevel {
  level: number;
  /** The tasks at this level or above it. */
  rowCount: number;
}

/** Returns the levels to which the outline can be shown, from that of the phases to the deepest. */
export function listOutlineLevels(tasks: readonly Task[]): OutlineLevel[] {
  const taskCounts: number[] = [];
  for (const level of getOutline(tasks).levels) taskCounts[level - 1] = (taskCounts[level - 1] ?? 0) + 1;
  let rowCount = 0;
  return taskCounts
    .map((taskCount, index) => ({ level: index + 1, rowCount: (rowCount += taskCount) }))
    .slice(countWrapperSummaries(tasks));
}

/** Returns the summaries to collapse so that no row is deeper than `level`. */
export function listSummaryIdsFromLevel(tasks: readonly Task[], level: number): string[] {
  const { levels } = getOutline(tasks);
  return tasks.filter(({ type }, index) => type === 'summary' && levels[index] >= level).map(({ id }) => id);
}
