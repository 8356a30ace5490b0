import { getFinishDay, type Instant } from '../calendar/instant';
import { MAX_UNFINISHED_PERCENT } from '../model/limits';
import { SPAN_DRIVER } from './drivers';
import { getLaggedInstant, getLinkInstant, subtractLag } from './link-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishInstant, setFinishOffset, setStartInstant } from './node-dates';
import { rollUpDates, selectChildren } from './roll-up';
import { getElapsedFraction, hasTimeBasedProgress } from './span-progress';
import { getFinishOffset } from './timing';
import type { Extent, Network, Schedule, ScheduledTask } from './types';

/** The instants that a spanning task covers: it runs from the earliest start to the latest finish. */
interface SpanEnds {
  starts: Instant[];
  finishes: Instant[];
}

function listLinkEnds(network: Network, node: ScheduledTask): SpanEnds {
  const ends: SpanEnds = { starts: [], finishes: [] };
  for (const link of network.graph.drivingLinks[node.index]) {
    if (link.isToFinish) ends.finishes.push(getLinkInstant(network, link));
    // Retained logic would give the restart of started work, which follows the cutoff.
    else ends.starts.push(getLaggedInstant(network, link));
  }
  for (const link of node.outgoingLinks) {
    if (!network.graph.drivingFlags[link.successorIndex]) continue;
    const { startInstant, finishInstant } = network.tasks[link.successorIndex];
    const instant = subtractLag(network, link, link.isToFinish ? finishInstant : startInstant);
    (link.isFromFinish ? ends.finishes : ends.starts).push(instant);
  }
  return ends;
}

function listParentEnds({ graph }: Network, { parent }: ScheduledTask, extent: Extent): SpanEnds {
  if (parent !== null && !graph.drivingFlags[parent.index]) return { starts: [], finishes: [] };
  const { startInstant, finishInstant } = parent ?? extent;
  return { starts: [startInstant], finishes: [finishInstant] };
}

function listSpanEnds(network: Network, node: ScheduledTask, extent: Extent): SpanEnds {
  return node.task.spanKind === 'links' ? listLinkEnds(network, node) : listParentEnds(network, node, extent);
}

/** Returns whether other work sets the finish of the spanning task `node`. Otherwise its pin or its duration does. */
export function isFinishSpanned(schedule: Schedule, node: ScheduledTask): boolean {
  return node.task.pinnedDates === null && listSpanEnds(schedule, node, schedule).finishes.length > 0;
}

function setSpanDates(network: NodeNetwork, node: TaskNode, { starts, finishes }: SpanEnds): void {
  const { workingTime } = node.timing;
  const isStarted = node.task.actualStart !== null;
  if (!isStarted && starts.length > 0) {
    const start = starts.reduce((first, second) => Math.min(first, second));
    setStartInstant(node, workingTime.getStartInstant(workingTime.toOffset(start)));
    setFinishOffset(node, getFinishOffset(node.timing, node.startOffset, node.durationMinutes));
    node.driver = SPAN_DRIVER;
  }
  // With a recorded start, it runs until a finish is recorded too.
  const earliestFinish = isStarted ? network.cutoffInstant : -Infinity;
  const finishOffset =
    finishes.length > 0
      ? workingTime.toOffset(finishes.reduce((first, second) => Math.max(first, second), earliestFinish))
      : workingTime.toOffset(node.finishInstant);
  const finish = workingTime.getFinishInstant(finishOffset);
  setFinishInstant(node, finish, getFinishDay(finish));
  node.finishDriver = SPAN_DRIVER;
  node.resumeInstant = Math.min(node.finishInstant, Math.max(node.startInstant, network.cutoffInstant));
  node.durationMinutes = workingTime.countMinutes(node.startInstant, node.finishInstant);
  node.remainingMinutes = workingTime.countMinutes(node.resumeInstant, node.finishInstant);
}

/** Returns the instant up to which spanning tasks are done: the applied cutoff or, once all other work is, its finish. */
function getProgressInstant({ tasks, graph, cutoffInstant }: NodeNetwork, extent: Extent): Instant {
  const workNodes = tasks.filter(({ index, isSummary }) => graph.drivingFlags[index] && !isSummary);
  const isFinished = workNodes.length > 0 && workNodes.every(({ percentComplete }) => percentComplete === 100);
  return isFinished ? Math.max(cutoffInstant, extent.finishInstant) : cutoffInstant;
}

/** Gives level-of-effort tasks their dates and progress once all others have theirs, and widens their summaries to match. */
export function scheduleSpanningTasks(network: NodeNetwork, extent: Extent): void {
  const { tasks, graph } = network;
  if (graph.spanningIndexes.length === 0) return;
  const progressInstant = getProgressInstant(network, extent);
  const ancestors = new Set<TaskNode>();
  for (const index of graph.spanningIndexes) {
    const node = tasks[index];
    const { actualFinish, pinnedDates } = node.task;
    if (actualFinish === null && pinnedDates === null) setSpanDates(network, node, listSpanEnds(network, node, extent));
    if (hasTimeBasedProgress(node)) {
      const fraction = getElapsedFraction(node, progressInstant);
      node.percentComplete = fraction === 1 ? 100 : Math.min(MAX_UNFINISHED_PERCENT, Math.round(fraction * 100));
    }
    for (let ancestor = node.parent; ancestor !== null; ancestor = ancestor.parent) ancestors.add(ancestor);
  }
  for (const summary of [...ancestors].sort((first, second) => second.index - first.index)) {
    rollUpDates(summary, selectChildren(summary, graph.activeFlags));
  }
}
