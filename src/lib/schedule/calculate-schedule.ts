import { MAX_DAY, MIN_DAY } from '../calendar/epoch-day';
import { memoizeByReference } from '../memoize';
import { YEAR_RANGE_TEXT } from '../model/limits';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { runForwardPass } from './forward-pass';
import { calculateFreeFloat } from './free-float';
import { getGraph } from './graph';
import { buildNetwork, type NodeNetwork, type TaskNode } from './network';
import { rollUpPercentComplete } from './percent-complete';
import { getAppliedCutoff } from './reference-date';
import { scheduleSpanningTasks } from './spanning-tasks';
import { calculateTotalFloat } from './total-float';
import type { Extent, Network, Schedule } from './types';

function calculateDatesAndFloat(network: NodeNetwork): Extent {
  const extent = runForwardPass(network);
  calculateTotalFloat(network, extent.finishInstant);
  return extent;
}

/** Returns the unstarted ALAP tasks that drive dates. Requires their total float. */
function listMovableAlapNodes({ tasks }: NodeNetwork): TaskNode[] {
  const alapNodes: TaskNode[] = [];
  for (let index = 0, count = tasks.length; index < count; index++) {
    const node = tasks[index];
    if (!node.isSummary && isUnstartedAlap(node.task) && node.totalFloatMinutes !== null) alapNodes.push(node);
  }
  return alapNodes;
}

/** Runs both passes and, when ALAP tasks then have late starts to take, both again. */
function runPasses(network: NodeNetwork): Extent {
  const earlyExtent = calculateDatesAndFloat(network);
  const alapNodes = listMovableAlapNodes(network);
  if (alapNodes.length === 0) return earlyExtent;
  const freeFloat =
    network.options.alapFloat === 'free' ? calculateFreeFloat(network, earlyExtent.finishInstant) : null;
  for (const node of alapNodes) node.alapOffset = freeFloat?.startOffsets[node.index] ?? node.lateStartOffset;
  const extent = calculateDatesAndFloat(network);
  for (const node of alapNodes) node.alapOffset = null;
  return extent;
}

export function completeSchedule(network: NodeNetwork, project: Project): Schedule {
  const extent = runPasses(network);
  scheduleSpanningTasks(network, extent);
  return { ...network, ...extent, percentComplete: rollUpPercentComplete(network, project.tasks) };
}

/** Calculates the dates, float, critical path and roll-ups of a valid `project`. */
export function calculateSchedule(project: Project): Schedule {
  return completeSchedule(buildNetwork(project, getGraph(project)), project);
}

/** `calculateSchedule`, calculated once for each project object. */
export const getSchedule = memoizeByReference(calculateSchedule);

/** Returns `FreeFloat.minutes`. Few screens show it, so it has its own passes, which no edit waits for. */
export const getFreeFloatMinutes = memoizeByReference((project: Project): (number | null)[] => {
  const network = buildNetwork(project, getGraph(project));
  return calculateFreeFloat(network, runPasses(network).finishInstant).minutes;
});

/** `calculateSchedule` without the float and the summaries' percents, unless an ALAP task needs the backward pass. */
function calculateDates(project: Project): Network & Extent {
  if (project.tasks.some(isUnstartedAlap)) return calculateSchedule(project);
  const network = buildNetwork(project, getGraph(project));
  const extent = runForwardPass(network);
  scheduleSpanningTasks(network, extent);
  return { ...network, ...extent };
}

/** Returns the dates, but not the float, that `project` would have at its `importedStatus` or with no status date. */
export const getPlannedSchedule = memoizeByReference((project: Project): Network & Extent => {
  const plannedProject = { ...project, statusDate: null, ...project.importedStatus };
  return getAppliedCutoff(plannedProject) < getAppliedCutoff(project)
    ? calculateDates(plannedProject)
    : getSchedule(project);
});

/** Returns the user's message when a calculated date is outside the supported years, or null. */
export function findDateRangeViolation(schedule: Schedule): string | null {
  const isOutside = (extent: Extent): boolean => extent.startDay < MIN_DAY || extent.finishDay > MAX_DAY;
  // The schedule's extent leaves out inactive and spanning tasks.
  const isOutOfRange = schedule.graph.isEveryTaskDriving ? isOutside(schedule) : schedule.tasks.some(isOutside);
  return isOutOfRange ? `A plan’s dates must be ${YEAR_RANGE_TEXT}` : null;
}
