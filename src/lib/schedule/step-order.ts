import { createFilledArray } from '../collections';
import { LIMITS } from '../model/limits';
import { NO_PARENT, type Outline } from '../model/outline';
import type { Cycle, Link, Step } from './types';

/** Breaking a cycle takes time in proportion to its length, so their number is limited. Only a file can exceed it. */
export class CycleLimitError extends Error {
  constructor() {
    super(`A plan can have up to ${LIMITS.cycleCount} loops of links`);
    this.name = 'CycleLimitError';
  }
}

/** By task index. */
export interface LinkLists {
  incomingLinks: Link[][];
  outgoingLinks: Link[][];
}

/** A step with its state in the depth-first search. */
interface Vertex extends Step {
  state: 'unvisited' | 'visiting' | 'sorted';
  /** The prerequisite that the search is working on: a child's task index for a roll-up, and otherwise a link's index. */
  cursor: number;
  /** The vertex that the search came from. These references form its stack. */
  dependent: Vertex | null;
}

interface Search extends LinkLists, Pick<Outline, 'parentIndexes' | 'subtreeEndIndexes'> {
  /** By task index. Both lists hold the same vertex for a task that is not a summary. */
  entries: Vertex[];
  exits: Vertex[];
  isSpanning(taskIndex: number): boolean;
}

/**
 * Advances `vertex` to its first prerequisite that is not sorted, and returns that, or null when none is left.
 * A roll-up waits for the children; any other step waits for its predecessors, then for its parent's bound.
 */
function advanceToPrerequisite(search: Search, vertex: Vertex): Vertex | null {
  const { exits } = search;
  const { taskIndex } = vertex;
  if (vertex.kind === 'roll-up') {
    const { subtreeEndIndexes } = search;
    for (; vertex.cursor < subtreeEndIndexes[taskIndex]; vertex.cursor = subtreeEndIndexes[vertex.cursor]) {
      if (exits[vertex.cursor].state !== 'sorted') return exits[vertex.cursor];
    }
    return null;
  }
  const links = search.incomingLinks[taskIndex];
  const linkCount = links.length;
  for (let index = vertex.cursor; index < linkCount; index++) {
    const prerequisite = exits[links[index].predecessorIndex];
    if (prerequisite.state === 'sorted') continue;
    vertex.cursor = index;
    return prerequisite;
  }
  vertex.cursor = linkCount;
  const parentIndex = search.parentIndexes[taskIndex];
  if (parentIndex === NO_PARENT) return null;
  const parentBound = search.entries[parentIndex];
  return parentBound.state === 'sorted' ? null : parentBound;
}

function getCurrentLink({ incomingLinks }: Search, { kind, taskIndex, cursor }: Vertex): Link | undefined {
  return kind === 'roll-up' ? undefined : incomingLinks[taskIndex][cursor];
}

/** A link out of a spanning task is the greatest, because ignoring it moves no other task. */
function isGreaterLink({ isSpanning }: Search, first: Link, second: Link): boolean {
  const isFirstSpanning = isSpanning(first.predecessorIndex);
  if (isFirstSpanning !== isSpanning(second.predecessorIndex)) return isFirstSpanning;
  return (first.predecessorIndex - second.predecessorIndex || first.successorIndex - second.successorIndex) > 0;
}

/** Returns the vertex that waits on the greatest link of the loop from `top` down the stack to `loopStart`. */
function findGreatestLinkVertex(search: Search, top: Vertex, loopStart: Vertex): Vertex {
  let greatestVertex = top;
  let greatestLink: Link | undefined;
  for (let vertex = top; vertex !== loopStart.dependent; vertex = vertex.dependent!) {
    const link = getCurrentLink(search, vertex);
    if (link === undefined || (greatestLink !== undefined && !isGreaterLink(search, link, greatestLink))) continue;
    greatestVertex = vertex;
    greatestLink = link;
  }
  return greatestVertex;
}

/** Returns each task of the loop from `top` down the stack to `loopStart` once, beginning with `firstIndex`. */
function listLoopTaskIndexes(top: Vertex, loopStart: Vertex, firstIndex: number): number[] {
  const indexSet = new Set<number>();
  for (let vertex = top; vertex !== loopStart.dependent; vertex = vertex.dependent!) indexSet.add(vertex.taskIndex);
  const taskIndexes = [...indexSet];
  const firstPosition = taskIndexes.indexOf(firstIndex);
  return taskIndexes.slice(firstPosition).concat(taskIndexes.slice(0, firstPosition));
}

/** Removes the greatest link of the loop, and unwinds the stack to the vertex that waited on it. */
function breakCycle(search: Search, top: Vertex, loopStart: Vertex): { cycle: Cycle; newTop: Vertex } {
  const newTop = findGreatestLinkVertex(search, top, loopStart);
  for (let vertex = top; vertex !== newTop; vertex = vertex.dependent!) vertex.state = 'unvisited';

  const ignoredLink = getCurrentLink(search, newTop)!;
  const { predecessorIndex, successorIndex } = ignoredLink;
  for (const links of [search.incomingLinks[successorIndex], search.outgoingLinks[predecessorIndex]]) {
    links.splice(links.indexOf(ignoredLink), 1);
  }
  return { cycle: { taskIndexes: listLoopTaskIndexes(top, loopStart, successorIndex), ignoredLink }, newTop };
}

/** Returns the steps in outline order, with each roll-up after its summary's last descendant. */
export function listOutlineSteps({ parentIndexes, subtreeEndIndexes }: Outline): Step[] {
  const steps = createFilledArray<Step>(2 * parentIndexes.length, null!);
  let stepCount = 0;
  for (let taskIndex = 0, count = parentIndexes.length; taskIndex < count; taskIndex++) {
    const nextIndex = taskIndex + 1;
    if (subtreeEndIndexes[taskIndex] > nextIndex) {
      steps[stepCount++] = { kind: 'bound', taskIndex };
      continue;
    }
    steps[stepCount++] = { kind: 'task', taskIndex };
    let ancestorIndex = parentIndexes[taskIndex];
    while (ancestorIndex !== NO_PARENT && subtreeEndIndexes[ancestorIndex] === nextIndex) {
      steps[stepCount++] = { kind: 'roll-up', taskIndex: ancestorIndex };
      ancestorIndex = parentIndexes[ancestorIndex];
    }
  }
  steps.length = stepCount;
  return steps;
}

/** Sorts the steps of `outline` into dependency order, and removes one link of each cycle from `linkLists`. */
export function sortSteps(
  outline: Outline,
  linkLists: LinkLists,
  isSpanning: Search['isSpanning'],
): { steps: Step[]; cycles: Cycle[] } {
  const { parentIndexes, subtreeEndIndexes } = outline;
  const taskCount = parentIndexes.length;
  const entries = createFilledArray<Vertex>(taskCount, null!);
  const exits = createFilledArray<Vertex>(taskCount, null!);
  let stepCount = taskCount;
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    if (subtreeEndIndexes[taskIndex] === taskIndex + 1) {
      entries[taskIndex] = exits[taskIndex] = {
        kind: 'task',
        state: 'unvisited',
        dependent: null,
        cursor: 0,
        taskIndex,
      };
    } else {
      entries[taskIndex] = { kind: 'bound', state: 'unvisited', dependent: null, cursor: 0, taskIndex };
      exits[taskIndex] = { kind: 'roll-up', state: 'unvisited', dependent: null, cursor: taskIndex + 1, taskIndex };
      stepCount++;
    }
  }
  const search = { ...linkLists, parentIndexes, subtreeEndIndexes, entries, exits, isSpanning };
  const steps = createFilledArray<Step>(stepCount, null!);
  let sortedCount = 0;
  const cycles: Cycle[] = [];

  // Every earlier root is sorted, so a vertex that breakCycle unwinds is reached again from a later root.
  for (let rootIndex = 0; rootIndex < taskCount; rootIndex++) {
    let top: Vertex | null = exits[rootIndex];
    if (top.state === 'sorted') continue;
    top.state = 'visiting';
    top.dependent = null;
    while (top !== null) {
      const prerequisite = advanceToPrerequisite(search, top);
      if (prerequisite === null) {
        top.state = 'sorted';
        steps[sortedCount++] = top;
        top = top.dependent;
      } else if (prerequisite.state === 'visiting') {
        if (cycles.length === LIMITS.cycleCount) throw new CycleLimitError();
        const { cycle, newTop } = breakCycle(search, top, prerequisite);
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
