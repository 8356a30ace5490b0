import { LIMITS } from '../model/limits';
import type { Cycle, Link, ScheduledTask, Step } from './types';

/** Breaking a cycle takes time in proportion to its length, so their number is limited. Only a file can exceed it. */
export class CycleLimitError extends Error {
  constructor() {
    super(`A plan can have up to ${LIMITS.cycleCount} loops of links`);
    this.name = 'CycleLimitError';
  }
}

/** A step with its state in the depth-first search. */
interface Vertex extends Step {
  state: 'unvisited' | 'visiting' | 'sorted';
  /** The prerequisite that the search is working on; those before it are sorted. */
  prerequisiteIndex: number;
}

/** By task index. Both lists hold the same vertex for a task that is not a summary. */
interface Vertices {
  entries: Vertex[];
  exits: Vertex[];
}

function createVertex(kind: Step['kind'], node: ScheduledTask): Vertex {
  return { kind, node, state: 'unvisited', prerequisiteIndex: 0 };
}

/**
 * Returns the current prerequisite of `vertex`, or null when none is left. A roll-up waits for the children;
 * any other step waits for its predecessors, then for its parent's bound.
 */
function getPrerequisite({ entries, exits }: Vertices, { kind, node, prerequisiteIndex }: Vertex): Vertex | null {
  if (kind === 'roll-up') {
    return prerequisiteIndex < node.children.length ? exits[node.children[prerequisiteIndex].index] : null;
  }
  const linkCount = node.incomingLinks.length;
  if (prerequisiteIndex < linkCount) return exits[node.incomingLinks[prerequisiteIndex].predecessor.index];
  return prerequisiteIndex === linkCount && node.parent !== null ? entries[node.parent.index] : null;
}

function getCurrentLink({ kind, node, prerequisiteIndex }: Vertex): Link | undefined {
  return kind === 'roll-up' ? undefined : node.incomingLinks[prerequisiteIndex];
}

function isGreaterLink(first: Link, second: Link): boolean {
  return (first.predecessor.index - second.predecessor.index || first.successor.index - second.successor.index) > 0;
}

/** Removes the greatest link of the loop from `loopStart` to the top of `stack`, and unwinds the search to that link. */
function breakCycle(stack: Vertex[], loopStart: Vertex): Cycle {
  const loop = stack.slice(stack.lastIndexOf(loopStart));
  const ignoredLink = loop
    .map(getCurrentLink)
    .filter((link) => link !== undefined)
    .reduce((greatest, link) => (isGreaterLink(link, greatest) ? link : greatest));
  while (getCurrentLink(stack[stack.length - 1]) !== ignoredLink) stack.pop()!.state = 'unvisited';

  const { predecessor, successor } = ignoredLink;
  successor.incomingLinks.splice(successor.incomingLinks.indexOf(ignoredLink), 1);
  predecessor.outgoingLinks.splice(predecessor.outgoingLinks.indexOf(ignoredLink), 1);

  const taskIndexes = [...new Set(loop.reverse().map(({ node }) => node.index))];
  const firstIndex = taskIndexes.indexOf(successor.index);
  return { taskIndexes: [...taskIndexes.slice(firstIndex), ...taskIndexes.slice(0, firstIndex)], ignoredLink };
}

/** Sorts the steps of `nodes` into dependency order, and removes one link of each cycle from the nodes' link lists. */
export function sortSteps(nodes: ScheduledTask[]): { steps: Step[]; cycles: Cycle[] } {
  const entries = nodes.map((node) => createVertex(node.isSummary ? 'bound' : 'task', node));
  const exits = entries.map((entry) => (entry.kind === 'bound' ? createVertex('roll-up', entry.node) : entry));
  const vertices = { entries, exits };
  const steps: Step[] = [];
  const cycles: Cycle[] = [];
  const stack: Vertex[] = [];

  // Every earlier root is sorted, so a vertex that breakCycle unwinds is reached again from a later root.
  for (let rootIndex = 0; rootIndex < exits.length; rootIndex++) {
    const root = exits[rootIndex];
    if (root.state === 'sorted') continue;
    root.state = 'visiting';
    stack.push(root);
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1];
      const prerequisite = getPrerequisite(vertices, vertex);
      if (prerequisite === null) {
        vertex.state = 'sorted';
        steps.push(vertex);
        stack.pop();
      } else if (prerequisite.state === 'sorted') {
        vertex.prerequisiteIndex++;
      } else if (prerequisite.state === 'visiting') {
        if (cycles.length === LIMITS.cycleCount) throw new CycleLimitError();
        cycles.push(breakCycle(stack, prerequisite));
      } else {
        prerequisite.state = 'visiting';
        stack.push(prerequisite);
      }
    }
  }
  return { steps, cycles };
}
