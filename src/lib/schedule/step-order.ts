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
  /** The vertex that the search came from. These references form its stack. */
  dependent: Vertex | null;
}

/** By task index. Both lists hold the same vertex for a task that is not a summary. */
interface Vertices {
  entries: Vertex[];
  exits: Vertex[];
}

function createVertex(kind: Step['kind'], node: ScheduledTask): Vertex {
  return { state: 'unvisited', prerequisiteIndex: 0, dependent: null, kind, node };
}

/**
 * Advances `vertex` to its first prerequisite that is not sorted, and returns that, or null when none is left.
 * A roll-up waits for the children; any other step waits for its predecessors, then for its parent's bound.
 */
function advanceToPrerequisite({ entries, exits }: Vertices, vertex: Vertex): Vertex | null {
  const { children, incomingLinks, parent } = vertex.node;
  const isRollUp = vertex.kind === 'roll-up';
  const count = isRollUp ? children.length : incomingLinks.length;
  for (let index = vertex.prerequisiteIndex; index < count; index++) {
    const prerequisite = exits[(isRollUp ? children[index] : incomingLinks[index].predecessor).index];
    if (prerequisite.state === 'sorted') continue;
    vertex.prerequisiteIndex = index;
    return prerequisite;
  }
  vertex.prerequisiteIndex = count;
  return isRollUp || parent === null || entries[parent.index].state === 'sorted' ? null : entries[parent.index];
}

function getCurrentLink({ kind, node, prerequisiteIndex }: Vertex): Link | undefined {
  return kind === 'roll-up' ? undefined : node.incomingLinks[prerequisiteIndex];
}

function isGreaterLink(first: Link, second: Link): boolean {
  return (first.predecessor.index - second.predecessor.index || first.successor.index - second.successor.index) > 0;
}

/** Returns the vertex that waits on the greatest link of the loop from `top` down the stack to `loopStart`. */
function findGreatestLinkVertex(top: Vertex, loopStart: Vertex): Vertex {
  let greatestVertex = top;
  let greatestLink: Link | undefined;
  for (let vertex = top; vertex !== loopStart.dependent; vertex = vertex.dependent!) {
    const link = getCurrentLink(vertex);
    if (link === undefined || (greatestLink !== undefined && !isGreaterLink(link, greatestLink))) continue;
    greatestVertex = vertex;
    greatestLink = link;
  }
  return greatestVertex;
}

/** Returns each task of the loop from `top` down the stack to `loopStart` once, beginning with `firstNode`. */
function listLoopTaskIndexes(top: Vertex, loopStart: Vertex, firstNode: ScheduledTask): number[] {
  const taskIndexes: number[] = [];
  // Only a summary has two vertices.
  const listedSummaries = new Set<ScheduledTask>();
  for (let vertex = top; vertex !== loopStart.dependent; vertex = vertex.dependent!) {
    const { node } = vertex;
    if (node.isSummary) {
      if (listedSummaries.has(node)) continue;
      listedSummaries.add(node);
    }
    taskIndexes.push(node.index);
  }
  const firstPosition = taskIndexes.indexOf(firstNode.index);
  return taskIndexes.slice(firstPosition).concat(taskIndexes.slice(0, firstPosition));
}

/** Removes the greatest link of the loop, and unwinds the stack to the vertex that waited on it. */
function breakCycle(top: Vertex, loopStart: Vertex): { cycle: Cycle; newTop: Vertex } {
  const newTop = findGreatestLinkVertex(top, loopStart);
  for (let vertex = top; vertex !== newTop; vertex = vertex.dependent!) vertex.state = 'unvisited';

  const ignoredLink = getCurrentLink(newTop)!;
  const { predecessor, successor } = ignoredLink;
  successor.incomingLinks.splice(successor.incomingLinks.indexOf(ignoredLink), 1);
  predecessor.outgoingLinks.splice(predecessor.outgoingLinks.indexOf(ignoredLink), 1);
  return { cycle: { taskIndexes: listLoopTaskIndexes(top, loopStart, successor), ignoredLink }, newTop };
}

/** Sorts the steps of `nodes` into dependency order, and removes one link of each cycle from the nodes' link lists. */
export function sortSteps(nodes: ScheduledTask[]): { steps: Step[]; cycles: Cycle[] } {
  const entries = new Array<Vertex>(nodes.length);
  const exits = new Array<Vertex>(nodes.length);
  let stepCount = 0;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    entries[index] = createVertex(node.isSummary ? 'bound' : 'task', node);
    exits[index] = node.isSummary ? createVertex('roll-up', node) : entries[index];
    stepCount += node.isSummary ? 2 : 1;
  }
  const vertices = { entries, exits };
  const steps = new Array<Step>(stepCount);
  let sortedCount = 0;
  const cycles: Cycle[] = [];

  // Every earlier root is sorted, so a vertex that breakCycle unwinds is reached again from a later root.
  for (let rootIndex = 0; rootIndex < exits.length; rootIndex++) {
    let top: Vertex | null = exits[rootIndex];
    if (top.state === 'sorted') continue;
    top.state = 'visiting';
    top.dependent = null;
    while (top !== null) {
      const prerequisite = advanceToPrerequisite(vertices, top);
      if (prerequisite === null) {
        top.state = 'sorted';
        steps[sortedCount++] = top;
        top = top.dependent;
      } else if (prerequisite.state === 'visiting') {
        if (cycles.length === LIMITS.cycleCount) throw new CycleLimitError();
        const { cycle, newTop } = breakCycle(top, prerequisite);
        cycles.push(cycle);
        top = newTop;
      } else {
        prerequisite.state = 'visiting';
        prerequisite.dependent = top;
        top = prerequisite;
      }
    }
  }
  return { steps, cycles };
}
