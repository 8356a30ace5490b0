import type { Schedule, ScheduledTask } from '../../schedule/types';

const MAX_PHASE_COUNT = 14;

export interface Phases {
  nodes: ScheduledTask[];
  omittedCount: number;
}

/**
 * Returns the rows of the report's Gantt: the first outline level that is not a single summary.
 * Above `MAX_PHASE_COUNT` rows it keeps the summaries, then those from the first unfinished one.
 */
export function selectPhases({ tasks }: Schedule): Phases {
  let levelNodes = tasks.filter(({ parent, isActive }) => parent === null && isActive);
  while (levelNodes.length === 1 && levelNodes[0].isSummary) {
    levelNodes = levelNodes[0].children.filter(({ isActive }) => isActive);
  }
  const summaries = levelNodes.filter(({ isSummary }) => isSummary);
  const candidates = levelNodes.length > MAX_PHASE_COUNT && summaries.length > 1 ? summaries : levelNodes;
  const openIndex = candidates.findIndex(({ percentComplete }) => percentComplete < 100);
  const firstIndex = Math.max(0, Math.min(openIndex, candidates.length - MAX_PHASE_COUNT));
  const nodes = candidates.slice(firstIndex, firstIndex + MAX_PHASE_COUNT);
  return { nodes, omittedCount: candidates.length - nodes.length };
}
