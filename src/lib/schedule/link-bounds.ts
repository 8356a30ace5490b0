import { hasTime } from '../calendar/epoch-day';
import { toStartInstant, type Instant } from '../calendar/instant';
import { ELAPSED_TIME, type WorkingOffset, type WorkingTime } from '../calendar/working-time';
import { getWorkStartInstant } from './timing';
import type { Link, Network, ScheduledTask } from './types';

/** Returns the calendar that the lag of `link` counts on. */
export function getLagTime({ tasks, options, workingTime }: Network, link: Link): WorkingTime {
  if (link.isElapsed) return ELAPSED_TIME;
  switch (options.lagCalendar) {
    case 'successor':
      return tasks[link.successorIndex].timing.calendarTime;
    case 'predecessor':
      return tasks[link.predecessorIndex].timing.calendarTime;
    case 'project':
      return workingTime;
    case 'elapsed':
      return ELAPSED_TIME;
  }
}

function addLag(network: Network, link: Link, instant: Instant, lagMinutes: number): Instant {
  if (lagMinutes === 0) return instant;
  const lagTime = getLagTime(network, link);
  const offset = lagTime.toOffset(instant) + lagMinutes;
  // A milestone stays on the side of a break that its link comes from. For other work, a lag ends as soon as it can.
  const successor = network.tasks[link.successorIndex];
  const isBeforeBreak = successor.isSummary || successor.durationMinutes === 0 ? link.isFromFinish : lagMinutes > 0;
  return isBeforeBreak ? lagTime.getFinishInstant(offset) : lagTime.getStartInstant(offset);
}

/** Returns whether `link` leaves from an actual date, and so also from the `resumeInstant` of its predecessor. */
function isRetained({ tasks, options }: Network, link: Link): boolean {
  if (!options.retainsLogic) return false;
  const { task } = tasks[link.predecessorIndex];
  return (link.isFromFinish ? task.actualFinish : task.actualStart) !== null;
}

function getSourceInstant({ tasks }: Network, link: Link): Instant {
  const predecessor = tasks[link.predecessorIndex];
  return link.isFromFinish ? predecessor.finishInstant : predecessor.startInstant;
}

/**
 * P6 counts an actual date after its data date as the data date. That holds for the dates that it wrote, which have a
 * time. A date that the user picks delays successors, whatever the status date.
 */
function getRetainedSourceInstant(network: Network, link: Link): Instant {
  const { actualFinish } = network.tasks[link.predecessorIndex].task;
  const isCapped = actualFinish !== null && hasTime(actualFinish) && network.cutoffInstant !== -Infinity;
  return Math.min(getSourceInstant(network, link), isCapped ? network.cutoffInstant : Infinity);
}

/** Returns the part of the lag of a retained link that has not run by the cutoff. */
function getUnexpiredLag(network: Network, link: Link): number {
  if (link.lagMinutes <= 0) return 0;
  const expiredMinutes = getLagTime(network, link).countMinutes(getSourceInstant(network, link), network.cutoffInstant);
  return Math.max(0, link.lagMinutes - Math.max(0, expiredMinutes));
}

/** Returns the `resumeInstant` of `node` without its rounding to working time, which a lag on another calendar counts. */
function getRestartInstant({ cutoffInstant }: Network, node: ScheduledTask): Instant {
  const { task, timing, startInstant, resumeInstant } = node;
  if (task.actualFinish !== null) return resumeInstant;
  const storedInstant = task.remainingWork === null ? -Infinity : toStartInstant(task.remainingWork.from);
  const instant = Math.max(startInstant, cutoffInstant, storedInstant);
  const isDelayedByLink = getWorkStartInstant(timing, timing.axis.toOffset(instant)) < resumeInstant;
  return isDelayedByLink ? resumeInstant : Math.min(instant, resumeInstant);
}

/** Returns the date that `link` leaves from plus its whole lag, whether or not logic is retained. */
export function getLaggedInstant(network: Network, link: Link): Instant {
  return addLag(network, link, getSourceInstant(network, link), link.lagMinutes);
}

/** Returns the instant before which `link` does not let its successor start or, for FF and SF, finish. */
export function getLinkInstant(network: Network, link: Link): Instant {
  if (!isRetained(network, link)) return getLaggedInstant(network, link);
  const instant = addLag(network, link, getRetainedSourceInstant(network, link), link.lagMinutes);
  const restartInstant = getRestartInstant(network, network.tasks[link.predecessorIndex]);
  return Math.max(instant, addLag(network, link, restartInstant, getUnexpiredLag(network, link)));
}

/** `getLinkInstant` on the axis of `successor`. */
export function getLinkOffset(network: Network, link: Link, { timing: { axis } }: ScheduledTask): WorkingOffset {
  if (!isRetained(network, link) && (link.lagMinutes === 0 || getLagTime(network, link) === axis)) {
    const predecessor = network.tasks[link.predecessorIndex];
    return axis.toOffset(link.isFromFinish ? predecessor.finishInstant : predecessor.startInstant) + link.lagMinutes;
  }
  return axis.toOffset(getLinkInstant(network, link));
}

/** Returns the latest instant that `link` can leave from and still reach no later than `instant`. */
export function subtractLag(network: Network, link: Link, instant: Instant): Instant {
  const lagMinutes = isRetained(network, link) ? getUnexpiredLag(network, link) : link.lagMinutes;
  if (lagMinutes === 0) return instant;
  const lagTime = getLagTime(network, link);
  return lagTime.getStartInstant(lagTime.toOffset(instant) - lagMinutes);
}
