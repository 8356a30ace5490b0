import { runForwardPass } from '../../schedule/forward-pass';
import { buildNetwork } from '../../schedule/network';
import type { ScheduledTask } from '../../schedule/types';
import { getProjectFinishVarianceDays } from '../baseline-variance';
import type { Measurement, NotApplicable, QualityScope } from './types';

/** Long enough to use up the slack before any constraint that would stop a real delay. */
const EXTENSION_DAYS = 600;

/** A task with an SS, SF or FF link can be critical at one end only, and then its duration proves nothing. */
function isCriticalByDuration({ incomingLinks, outgoingLinks }: ScheduledTask): boolean {
  return outgoingLinks.every((link) => link.isFromFinish) && incomingLinks.every((link) => !link.isToFinish);
}

/** Extends the earliest critical task, and tests whether the project finish moves as far as that task's finish. */
export function measureCriticalPathContinuity({
  project,
  schedule,
  openNodes,
}: QualityScope): Measurement | NotApplicable {
  const candidates = openNodes.filter(
    (node) => node.isCritical && node.durationMinutes > 0 && isCriticalByDuration(node),
  );
  if (candidates.length === 0) return { reason: 'There is no critical task to extend' };
  const node = candidates.reduce((earliest, other) => (other.startOffset < earliest.startOffset ? other : earliest));

  // The forward pass alone gives both finishes, because ALAP moves neither a critical task nor the project finish.
  const network = buildNetwork(project);
  const extendedNode = network.tasks[node.index];
  extendedNode.durationMinutes += network.workingTime.toMinutes(EXTENSION_DAYS);
  runForwardPass(network);
  const finishOffset = network.tasks.reduce((latest, other) => Math.max(latest, other.finishOffset), -Infinity);
  const taskDelay = extendedNode.finishOffset - node.finishOffset;
  const projectDelay = finishOffset - schedule.finishOffset;
  return taskDelay > 0 && projectDelay >= taskDelay ? { value: 1, nodes: [] } : { value: 0, nodes: [node] };
}

/**
 * Returns (length + float) / length for the remaining critical path. The float is measured against the baseline
 * finish or, with no baseline, against the deadlines and constraints.
 */
export function measureCriticalPathLength(scope: QualityScope): Measurement | NotApplicable {
  const { project, schedule, referenceDay, openNodes } = scope;
  const { workingTime } = schedule;
  const startOffset = workingTime.getDayStartOffset(Math.max(referenceDay, schedule.startDay));
  const lengthMinutes = schedule.finishOffset - startOffset;
  if (lengthMinutes <= 0) return { reason: 'No working time is left before the project finish' };

  const varianceDays = getProjectFinishVarianceDays(project);
  const floatMinutes =
    varianceDays === null
      ? openNodes.reduce((least, node) => Math.min(least, node.totalFloatMinutes!), 0)
      : -workingTime.toMinutes(varianceDays);
  const nodes = floatMinutes < 0 ? openNodes.filter(({ isCritical }) => isCritical) : [];
  return { value: Math.max(0, (lengthMinutes + floatMinutes) / lengthMinutes), nodes };
}
