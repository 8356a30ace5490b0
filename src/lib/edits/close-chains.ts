import { DEPENDENCY_DEFAULTS } from '../model/records';
import type { DependencyType, IdGenerator, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Link, Schedule, ScheduledTask } from '../schedule/types';
import { deleteTasks } from './delete-tasks';
import { addMissingLinks, type DependencyFields } from './dependencies';
import { getSubtreeTaskIds, isAncestor } from './selection';

/** The start or the finish of a task. */
interface TaskEnd {
  node: ScheduledTask;
  isFinish: boolean;
}

/** Returns the links from remaining tasks that lead, through deleted tasks only, to `outgoingLink`. */
function listEntryLinks({ tasks }: Schedule, outgoingLink: Link, deletedIds: ReadonlySet<string>): Link[] {
  const successor = tasks[outgoingLink.successorIndex];
  const entryLinks: Link[] = [];
  const pendingEnds: TaskEnd[] = [{ node: tasks[outgoingLink.predecessorIndex], isFinish: outgoingLink.isFromFinish }];
  const visitedStarts = new Set<ScheduledTask>();
  const visitedFinishes = new Set<ScheduledTask>();
  while (pendingEnds.length > 0) {
    const { node, isFinish } = pendingEnds.pop()!;
    const visitedNodes = isFinish ? visitedFinishes : visitedStarts;
    // A spanning task drives nothing.
    if (visitedNodes.has(node) || node.task.spanKind !== null) continue;
    visitedNodes.add(node);

    if (isFinish) {
      pendingEnds.push({ node, isFinish: false });
      for (const child of node.children) pendingEnds.push({ node: child, isFinish: true });
    } else if (node.parent !== null && !isAncestor(node.parent, successor)) {
      pendingEnds.push({ node: node.parent, isFinish: false });
    }
    for (const link of node.incomingLinks) {
      if (link.isToFinish !== isFinish) continue;
      const predecessor = tasks[link.predecessorIndex];
      if (deletedIds.has(predecessor.task.id)) pendingEnds.push({ node: predecessor, isFinish: link.isFromFinish });
      else entryLinks.push(link);
    }
  }
  return entryLinks;
}

/** Returns the link from the predecessor of `entryLink` to the successor of `outgoingLink`, with no lag. */
function joinLinks(entryLink: Link, outgoingLink: Link): DependencyFields {
  const type: DependencyType = `${entryLink.isFromFinish ? 'F' : 'S'}${outgoingLink.isToFinish ? 'F' : 'S'}`;
  const { predecessorId } = entryLink.dependency;
  return { ...DEPENDENCY_DEFAULTS, predecessorId, successorId: outgoingLink.dependency.successorId, type };
}

/** `deleteTasks`, which also links the deleted tasks' predecessors to their successors. */
export function deleteAndCloseChains(project: Project, taskIds: readonly string[], createId: IdGenerator): Project {
  const schedule = getSchedule(project);
  const deletedIds = getSubtreeTaskIds(project, taskIds);
  const links = schedule.tasks
    .filter(({ task }) => deletedIds.has(task.id))
    .flatMap(({ outgoingLinks }) => outgoingLinks)
    .filter(({ dependency }) => !deletedIds.has(dependency.successorId))
    .flatMap((link) => listEntryLinks(schedule, link, deletedIds).map((entryLink) => joinLinks(entryLink, link)));
  return addMissingLinks(deleteTasks(project, taskIds), links, createId);
}
