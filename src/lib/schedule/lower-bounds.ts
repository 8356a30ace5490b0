import { getStartDay } from '../calendar/instant';
import { PROJECT_START_DRIVER } from './drivers';
import { getLinkInstant, getLinkOffset } from './link-bounds';
import type { NodeNetwork, TaskNode } from './network';
import { setFinishInstant } from './node-dates';
import { getStartOffset } from './timing';

/** Sets the bound of `node` from the project start, its ancestors and its links, for work lasting `minutes`. */
export function applyLinkBounds(network: NodeNetwork, node: TaskNode, minutes: number): void {
  const { tasks } = network;
  const { parent, timing } = node;
  const { isLagOnAxis } = timing;
  let boundOffset = timing.axis.toMemoizedOffset(parent === null ? network.projectStartInstant : parent.boundOffset);
  let boundDriver = parent === null ? PROJECT_START_DRIVER : parent.boundDriver;
  const links = network.graph.drivingLinks[node.index];
  for (let index = 0, count = links.length; index < count; index++) {
    const link = links[index];
    const predecessor = tasks[link.predecessorIndex];
    const linkOffset =
      predecessor.timing === timing && isLagOnAxis && !link.isElapsed
        ? (link.isFromFinish ? predecessor.finishOffset : predecessor.startOffset) + link.lagMinutes
        : getLinkOffset(network, link, node);
    const offset = link.isToFinish ? getStartOffset(timing, linkOffset, minutes) : linkOffset;
    if (offset <= boundOffset) continue;
    boundOffset = offset;
    boundDriver = link;
  }
  node.boundOffset = boundOffset;
  node.boundDriver = boundDriver;
}

/**
 * With `finishesAfterBreaks`, no work finishes before an FF or SF link allows, even by non-working time alone.
 * When such a link ends in the break after the work, the finish is the end of that break.
 */
export function applyFinishLinkBounds(network: NodeNetwork, node: TaskNode): void {
  const links = network.graph.drivingLinks[node.index];
  for (let index = 0; index < links.length; index++) {
    const link = links[index];
    if (!link.isToFinish || getLinkOffset(network, link, node) !== node.finishOffset) continue;
    if (getLinkInstant(network, link) <= node.finishInstant) continue;
    const instant = node.timing.axis.getStartInstant(node.finishOffset);
    setFinishInstant(node, instant, getStartDay(instant));
    node.finishDriver = link;
  }
}
