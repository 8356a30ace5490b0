import type { Link, Schedule } from '../../schedule/types';

/** Returns the links at one `end` of each task, by task index, including those ignored to break a cycle. */
export function listTaskLinks({ tasks, cycles }: Schedule, end: 'predecessor' | 'successor'): Link[][] {
  const links = tasks.map((node) => (end === 'successor' ? node.incomingLinks : node.outgoingLinks));
  for (const { ignoredLink } of cycles) {
    const { index } = ignoredLink[end];
    links[index] = [...links[index], ignoredLink];
  }
  return links;
}
