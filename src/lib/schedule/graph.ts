import { toMinutes } from '../calendar/durations';
import { getOutline } from '../model/outline';
import { isLinkFromFinish, isLinkToFinish } from '../model/records';
import type { Dependency, Project, Task } from '../model/types';
import { selectDrivingLinks } from './driving-links';
import { sortSteps, type LinkLists } from './step-order';
import type { Graph, Link } from './types';

export function createLink(
  project: Project,
  dependency: Dependency,
  predecessorIndex: number,
  successorIndex: number,
): Link {
  const { type, lagDays, isElapsed } = dependency;
  return {
    kind: 'link',
    dependency,
    predecessorIndex,
    successorIndex,
    lagMinutes: lagDays === 0 ? 0 : toMinutes(project, lagDays, isElapsed),
    isElapsed,
    isFromFinish: type === 'FS' || isLinkFromFinish(type),
    isToFinish: type !== 'FS' && isLinkToFinish(type),
  };
}

function buildLinkLists(project: Project): LinkLists {
  const { tasks, dependencies } = project;
  const { indexById } = getOutline(tasks);
  const incomingLinks = new Array<Link[]>(tasks.length);
  const outgoingLinks = new Array<Link[]>(tasks.length);
  for (let index = 0; index < tasks.length; index++) {
    incomingLinks[index] = [];
    outgoingLinks[index] = [];
  }
  for (let index = 0; index < dependencies.length; index++) {
    const dependency = dependencies[index];
    const predecessorIndex = indexById.get(dependency.predecessorId)!;
    const successorIndex = indexById.get(dependency.successorId)!;
    outgoingLinks[predecessorIndex].push(createLink(project, dependency, predecessorIndex, successorIndex));
  }
  // Filling the incoming lists in outline order makes drivers and cycles independent of the order of the links.
  for (let index = 0; index < tasks.length; index++) {
    const links = outgoingLinks[index];
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
      const link = links[linkIndex];
      incomingLinks[link.successorIndex].push(link);
    }
  }
  return { incomingLinks, outgoingLinks };
}

/** Builds the graph of a valid `project`. Throws `CycleLimitError`. */
export function buildGraph(project: Project): Graph {
  const outline = getOutline(project.tasks);
  const linkLists = buildLinkLists(project);
  const stepOrder = sortSteps(outline, linkLists);
  const hasSummaryLinks = linkLists.incomingLinks.some(
    (links, index) => links.length > 0 && project.tasks[index].type === 'summary',
  );
  return { ...stepOrder, ...linkLists, hasSummaryLinks, ...selectDrivingLinks(project.tasks, outline, linkLists) };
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
