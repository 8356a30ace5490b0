import { getMinutesPerDay } from '../calendar/durations';
import { createFilledArray } from '../collections';
import { MINUTES_PER_DAY } from '../model/calendars';
import { getOutline } from '../model/outline';
import { isLinkFromFinish, isLinkToFinish } from '../model/records';
import type { Dependency, Project, Task } from '../model/types';
import { selectDrivingLinks } from './driving-links';
import { listOutlineSteps, sortSteps, type LinkLists } from './step-order';
import type { Graph, Link } from './types';

export function createLink(
  dependency: Dependency,
  predecessorIndex: number,
  successorIndex: number,
  minutesPerDay: number,
): Link {
  const { type, lagDays, isElapsed } = dependency;
  // Hermes copies a literal of constants in one step, and assigns to a field much faster than it adds one.
  const link: { -readonly [Key in keyof Link]: Link[Key] } = {
    kind: 'link',
    lagMinutes: 0,
    isElapsed: false,
    isFromFinish: true,
    isToFinish: false,
    dependency: null!,
    predecessorIndex: 0,
    successorIndex: 0,
  };
  link.dependency = dependency;
  link.predecessorIndex = predecessorIndex;
  link.successorIndex = successorIndex;
  if (type !== 'FS') {
    link.isFromFinish = isLinkFromFinish(type);
    link.isToFinish = isLinkToFinish(type);
  }
  if (lagDays !== 0) {
    link.lagMinutes = Math.round(lagDays * (isElapsed ? MINUTES_PER_DAY : minutesPerDay));
    link.isElapsed = isElapsed;
  }
  return link;
}

const NO_LINKS: Link[] = [];

interface Links extends LinkLists, Pick<Graph, 'hasSummaryLinks'> {
  /** Whether every link leads to a task below its predecessor and that one's descendants. */
  isInOutlineOrder: boolean;
}

function buildLinks(project: Project): Links {
  const { tasks, dependencies } = project;
  const { indexById, subtreeEndIndexes } = getOutline(tasks);
  const minutesPerDay = getMinutesPerDay(project);
  const taskCount = tasks.length;
  const incomingLinks = createFilledArray(taskCount, NO_LINKS);
  const outgoingLinks = createFilledArray(taskCount, NO_LINKS);
  let isInOutlineOrder = true;
  let hasSummaryLinks = false;
  let successorId = '';
  let successorIndex = 0;
  for (let index = 0, count = dependencies.length; index < count; index++) {
    const dependency = dependencies[index];
    // The links into a task are usually consecutive, and comparing IDs is faster than hashing one.
    if (dependency.successorId !== successorId) {
      successorId = dependency.successorId;
      successorIndex = indexById.get(successorId)!;
      if (subtreeEndIndexes[successorIndex] > successorIndex + 1) hasSummaryLinks = true;
    }
    const predecessorIndex = indexById.get(dependency.predecessorId)!;
    if (successorIndex < subtreeEndIndexes[predecessorIndex]) isInOutlineOrder = false;
    const link = createLink(dependency, predecessorIndex, successorIndex, minutesPerDay);
    const links = outgoingLinks[predecessorIndex];
    if (links === NO_LINKS) outgoingLinks[predecessorIndex] = [link];
    else links[links.length] = link;
  }
  // Filling the incoming lists in outline order makes drivers and cycles independent of the order of the links.
  for (let index = 0; index < taskCount; index++) {
    const links = outgoingLinks[index];
    for (let linkIndex = 0, count = links.length; linkIndex < count; linkIndex++) {
      const link = links[linkIndex];
      const successorLinks = incomingLinks[link.successorIndex];
      if (successorLinks === NO_LINKS) incomingLinks[link.successorIndex] = [link];
      else successorLinks[successorLinks.length] = link;
    }
  }
  return { incomingLinks, outgoingLinks, hasSummaryLinks, isInOutlineOrder };
}

/** Builds the graph of a valid `project`. Throws `CycleLimitError`. */
export function buildGraph(project: Project): Graph {
  const outline = getOutline(project.tasks);
  const { isInOutlineOrder, ...links } = buildLinks(project);
  const stepOrder = isInOutlineOrder
    ? { steps: listOutlineSteps(outline), cycles: [] }
    : sortSteps(outline, links, (taskIndex) => project.tasks[taskIndex].spanKind !== null);
  return { ...stepOrder, ...links, ...selectDrivingLinks(project.tasks, outline, links) };
}

function hasSameStructure(first: readonly Task[], second: readonly Task[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    const task = first[index];
    const other = second[index];
    if (task === other) continue;
    if (task.id !== other.id || task.parentId !== other.parentId) return false;
    if (task.isActive !== other.isActive || task.spanKind !== other.spanKind) return false;
  }
  return true;
}

/** The latest graph built for each list of links. */
const graphCache = new WeakMap<readonly Dependency[], { tasks: Task[]; hoursPerDay: number; graph: Graph }>();

/** `buildGraph`, reused after an edit that changes neither the outline nor the links. */
export function getGraph(project: Project): Graph {
  const { tasks, dependencies, hoursPerDay } = project;
  const cached = graphCache.get(dependencies);
  if (cached?.hoursPerDay === hoursPerDay && hasSameStructure(cached.tasks, tasks)) return cached.graph;
  const graph = buildGraph(project);
  graphCache.set(dependencies, { tasks, hoursPerDay, graph });
  return graph;
}
