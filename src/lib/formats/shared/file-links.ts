import type { Link, Schedule } from '../../schedule/types';

/** Returns the links at one `end` of each task, by task index, including those ignored to break a cycle. */
export function listTaskLinks({ graph }: Schedule, end: 'predecessor' | 'successor'): (readonly Link[])[] {
  const links = [...(end === 'successor' ? graph.incomingLinks : graph.outgoingLinks)];
  for (const { ignoredLink } of graph.cycles) {
    const index = end === 'successor' ? ignoredLink.successorIndex : ignoredLink.predecessorIndex;
    links[index] = [...links[index], ignoredLink];
  }
  return links;
}
