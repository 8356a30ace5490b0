import { memoizeByReference } from '../memoize';
import type { Schedule } from '../schedule/types';

/** By task index. A link of a summary counts for each of its descendants. */
export interface LinkCoverage {
  hasPredecessor: boolean[];
  hasSuccessor: boolean[];
}

export const getLinkCoverage = memoizeByReference(({ tasks, cycles }: Schedule): LinkCoverage => {
  const hasPredecessor = tasks.map(({ incomingLinks }) => incomingLinks.length > 0);
  const hasSuccessor = tasks.map(({ outgoingLinks }) => outgoingLinks.length > 0);
  for (const { ignoredLink } of cycles) {
    hasPredecessor[ignoredLink.successor.index] = true;
    hasSuccessor[ignoredLink.predecessor.index] = true;
  }
  for (let index = 0; index < tasks.length; index++) {
    const { parent } = tasks[index];
    if (parent === null) continue;
    hasPredecessor[index] ||= hasPredecessor[parent.index];
    hasSuccessor[index] ||= hasSuccessor[parent.index];
  }
  return { hasPredecessor, hasSuccessor };
});
