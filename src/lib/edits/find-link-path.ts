import type { Schedule, ScheduledTask } from '../schedule/types';

/** A task's start, which bounds its descendants, or its finish, which its ancestors roll up. */
interface PathVertex {
  node: ScheduledTask;
  isFinish: boolean;
  previous: PathVertex | null;
}

function getPathIndexes(lastVertex: PathVertex): number[] {
  const indexes: number[] = [];
  for (let vertex: PathVertex | null = lastVertex; vertex !== null; vertex = vertex.previous) {
    indexes.push(vertex.node.index);
  }
  return [...new Set(indexes.reverse())];
}

/**
 * Returns the task indexes of the shortest path from the start of `fromIndex` to the finish of `toIndex`, or null.
 * It follows the outline and every link, also those that the scheduler ignores to break a cycle.
 */
export function findLinkPath({ tasks, graph }: Schedule, fromIndex: number, toIndex: number): number[] | null {
  const successors = tasks.map(({ outgoingLinks }) => outgoingLinks.map(({ successorIndex }) => tasks[successorIndex]));
  for (const { ignoredLink } of graph.cycles) {
    successors[ignoredLink.predecessorIndex].push(tasks[ignoredLink.successorIndex]);
  }

  const queue: PathVertex[] = [];
  const visitedStarts = new Set<ScheduledTask>();
  const visitedFinishes = new Set<ScheduledTask>();
  function visitVertex(node: ScheduledTask, isFinish: boolean, previous: PathVertex | null): void {
    const visitedNodes = isFinish ? visitedFinishes : visitedStarts;
    if (visitedNodes.has(node)) return;
    visitedNodes.add(node);
    queue.push({ node, isFinish, previous });
  }

  visitVertex(tasks[fromIndex], false, null);
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const vertex = queue[queueIndex];
    const { node, isFinish } = vertex;
    if (isFinish) {
      if (node.index === toIndex) return getPathIndexes(vertex);
      for (const successor of successors[node.index]) visitVertex(successor, false, vertex);
      if (node.parent !== null) visitVertex(node.parent, true, vertex);
    } else if (node.isSummary) {
      for (const child of node.children) visitVertex(child, false, vertex);
    } else {
      visitVertex(node, true, vertex);
    }
  }
  return null;
}
