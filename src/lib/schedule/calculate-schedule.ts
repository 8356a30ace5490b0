import { MAX_DAY, MIN_DAY, toEpochDay } from '../calendar/epoch-day';
import { memoizeByReference } from '../memoize';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { runBackwardPass } from './backward-pass';
import { runForwardPass, type AlapTargets } from './forward-pass';
import { buildNetwork } from './network';
import { rollUpPercentComplete } from './percent-complete';
import type { Network, Schedule } from './types';

type Extent = Pick<Schedule, 'startDay' | 'finishDay' | 'finishOffset'>;

function getExtent(project: Project, { tasks, projectStartOffset }: Network): Extent {
  if (tasks.length === 0) {
    const day = toEpochDay(project.start);
    return { startDay: day, finishDay: day, finishOffset: projectStartOffset };
  }
  let { startDay, finishDay, finishOffset } = tasks[0];
  for (let index = 1; index < tasks.length; index++) {
    const node = tasks[index];
    if (node.startDay < startDay) startDay = node.startDay;
    if (node.finishDay > finishDay) finishDay = node.finishDay;
    if (node.finishOffset > finishOffset) finishOffset = node.finishOffset;
  }
  return { startDay, finishDay, finishOffset };
}

function runPasses(project: Project, network: Network, alapTargets?: AlapTargets): Extent {
  runForwardPass(network, alapTargets);
  const extent = getExtent(project, network);
  runBackwardPass(network, extent.finishOffset);
  return extent;
}

/** Calculates the dates, float, critical path and roll-ups of a valid `project`. */
export function calculateSchedule(project: Project): Schedule {
  const network = buildNetwork(project);
  let extent = runPasses(project, network);

  const alapNodes = network.tasks.filter(({ task }) => isUnstartedAlap(task));
  if (alapNodes.length > 0) {
    const startOffsets = new Map(alapNodes.map((node) => [node, node.lateStartOffset]));
    extent = runPasses(project, network, { startOffsets, projectFinishOffset: extent.finishOffset });
  }
  return { ...network, ...extent, percentComplete: rollUpPercentComplete(network.tasks) };
}

/** `calculateSchedule`, calculated once for each project object. */
export const getSchedule = memoizeByReference(calculateSchedule);

/** Returns the schedule that `project` would have with no status date. */
export const getPlannedSchedule = memoizeByReference((project: Project): Schedule =>
  project.statusDate !== null && project.isStatusDateApplied
    ? calculateSchedule({ ...project, statusDate: null })
    : getSchedule(project),
);

/** Returns the user's message when a calculated date is outside the supported years, or null. */
export function findDateRangeViolation({ startDay, finishDay }: Schedule): string | null {
  return startDay < MIN_DAY || finishDay > MAX_DAY ? 'A plan’s dates must be from 1970 to 2199' : null;
}
