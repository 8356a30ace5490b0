import { memoizeByReference } from '../memoize';
import type { Schedule } from '../schedule/types';

/** By task index. A link of a summary counts for each of its descendants, and one to an inactive task for none. */
export interface LinkCoverage {
  hasPredecessor: boolean[];
  hasSuccessor: boolean[];
}

export const getLinkCoverage = memoizeByReference(({ tasks, graph }: Schedule): LinkCoverage => {
  const { activeFlags, drivingLinks, drivenLinks, cycles } = graph;
  // The driving links include those that bypass an inactive task, but leave out those of spanning tasks.
  const hasPredecessor = tasks.map(
    ({ index, incomingLinks }) =>
      drivingLinks[index].length > 0 || incomingLinks.some((link) => activeFlags[link.predecessorIndex]),
  );
  const hasSuccessor = tasks.map(
    ({ index, outgoingLinks }) =>
      drivenLinks[index].length > 0 || outgoingLinks.some((link) => activeFlags[link.successorIndex]),
  );
  for (const { ignoredLink } of cycles) {
    hasPredecessor[ignoredLink.successorIndex] = true;
    hasSuccessor[ignoredLink.predecessorIndex] = true;
  }
  for (let index = 0; index < tasks.length; index++) {
    const { parent } = tasks[index];
    if (parent === null) continue;
    hasPredecessor[index] ||= hasPredecessor[parent.index];
    hasSuccessor[index] ||= hasSuccessor[parent.index];
  }
  return { hasPredecessor, hasSuccessor };
});
