import { MAX_DAY, MIN_DAY } from '../calendar/epoch-day';
import { memoizeByReference } from '../memoize';
import { YEAR_RANGE_TEXT } from '../model/limits';
import type { Project } from '../model/types';
import { runBackwardPass } from './backward-pass';
import { runForwardPass } from './forward-pass';
import { getGraph } from './graph';
import { buildNetwork, type NodeNetwork } from './network';
import { rollUpPercentComplete } from './percent-complete';
import { getAppliedCutoff } from './reference-date';
import { scheduleSpanningTasks } from './spanning-tasks';
import type { Extent, Schedule } from './types';

/** Runs both passes and, when ALAP tasks then have late starts to take, both again. */
function runPasses(network: NodeNetwork): Extent {
  let extent = runForwardPass(network);
  const alapNodes = runBackwardPass(network, extent.finishInstant);
  if (alapNodes.length === 0) return extent;
  extent = runForwardPass(network);
  runBackwardPass(network, extent.finishInstant);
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

/** Returns the schedule that `project` would have at its `importedStatus` or, with none, with no status date. */
export const getPlannedSchedule = memoizeByReference((project: Project): Schedule => {
  const plannedProject = { ...project, statusDate: null, ...project.importedStatus };
  return getAppliedCutoff(plannedProject) < getAppliedCutoff(project)
    ? calculateSchedule(plannedProject)
    : getSchedule(project);
});

/** Returns the user's message when a calculated date is outside the supported years, or null. */
export function findDateRangeViolation(schedule: Schedule): string | null {
  const isOutside = (extent: Extent): boolean => extent.startDay < MIN_DAY || extent.finishDay > MAX_DAY;
  // The schedule's extent leaves out inactive and spanning tasks.
  const isOutOfRange = schedule.graph.drivingFlags.includes(false)
    ? schedule.tasks.some(isOutside)
    : isOutside(schedule);
  return isOutOfRange ? `A plan’s dates must be ${YEAR_RANGE_TEXT}` : null;
}
