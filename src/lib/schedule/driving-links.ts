import { createFilledArray } from '../collections';
import { NO_PARENT, type Outline } from '../model/outline';
import type { Task } from '../model/types';
import type { LinkLists } from './step-order';
import type { Graph, Link } from './types';

type DrivingLinks = Pick<
  Graph,
  'drivingLinks' | 'drivenLinks' | 'activeFlags' | 'drivingFlags' | 'isEveryTaskDriving' | 'spanningIndexes'
>;

/** Returns `isLeafFlagged` for each task that is not a summary, and for a summary whether any child is flagged. */
function rollUpFlags(tasks: readonly Task[], outline: Outline, isLeafFlagged: (index: number) => boolean): boolean[] {
  const flags = tasks.map(({ type }, index) => type !== 'summary' && isLeafFlagged(index));
  for (let index = tasks.length - 1; index > 0; index--) {
    const parentIndex = outline.parentIndexes[index];
    if (flags[index] && parentIndex !== NO_PARENT) flags[parentIndex] = true;
  }
  return flags;
}

function listActiveFlags(tasks: readonly Task[], outline: Outline): boolean[] {
  const inheritedFlags: boolean[] = [];
  tasks.forEach(({ isActive }, index) => {
    const parentIndex = outline.parentIndexes[index];
    inheritedFlags.push(isActive && (parentIndex === NO_PARENT || inheritedFlags[parentIndex]));
  });
  return rollUpFlags(tasks, outline, (index) => inheritedFlags[index]);
}

/** Returns links with no lag from the nearest active tasks before the inactive predecessor of `link`. */
function listBypassLinks(link: Link, { incomingLinks }: LinkLists, activeFlags: boolean[]): Link[] {
  const bypassLinks: Link[] = [];
  // Iterating a Set also visits the entries that the loop adds.
  const inactiveIndexes = new Set([link.predecessorIndex]);
  for (const inactiveIndex of inactiveIndexes) {
    for (const { predecessorIndex, isFromFinish } of incomingLinks[inactiveIndex]) {
      if (!activeFlags[predecessorIndex]) inactiveIndexes.add(predecessorIndex);
      else bypassLinks.push({ ...link, predecessorIndex, isFromFinish, lagMinutes: 0 });
    }
  }
  return bypassLinks;
}

function isEveryTaskDriving(tasks: readonly Task[]): boolean {
  for (let index = 0, count = tasks.length; index < count; index++) {
    if (!tasks[index].isActive || tasks[index].spanKind !== null) return false;
  }
  return true;
}

/** Selects the links that the passes follow. `linkLists` must have no cycle. */
export function selectDrivingLinks(tasks: readonly Task[], outline: Outline, linkLists: LinkLists): DrivingLinks {
  const { incomingLinks, outgoingLinks } = linkLists;
  if (isEveryTaskDriving(tasks)) {
    const flags = createFilledArray(tasks.length, true);
    return {
      drivingLinks: incomingLinks,
      drivenLinks: outgoingLinks,
      activeFlags: flags,
      drivingFlags: flags,
      isEveryTaskDriving: true,
      spanningIndexes: [],
    };
  }

  const activeFlags = listActiveFlags(tasks, outline);
  const drivingFlags = rollUpFlags(tasks, outline, (index) => activeFlags[index] && tasks[index].spanKind === null);
  // An inactive task keeps its own links, so that it has the dates that its links give it.
  const drivingLinks = incomingLinks.map((links, index) =>
    activeFlags[index]
      ? links
          .flatMap((link) =>
            activeFlags[link.predecessorIndex] ? link : listBypassLinks(link, linkLists, activeFlags),
          )
          .filter(({ predecessorIndex }) => drivingFlags[predecessorIndex])
      : links,
  );
  const drivenLinks = tasks.map((): Link[] => []);
  drivingLinks.forEach((links, index) => {
    if (drivingFlags[index]) for (const link of links) drivenLinks[link.predecessorIndex].push(link);
  });
  const spanningIndexes = tasks.flatMap(({ spanKind }, index) => (spanKind === null ? [] : [index]));
  return { drivingLinks, drivenLinks, activeFlags, drivingFlags, isEveryTaskDriving: false, spanningIndexes };
}
