import { toMinutes } from '../../calendar/durations';
import { createScenario } from '../../schedule/scenario';
import type { Schedule, ScheduledTask } from '../../schedule/types';
import { getProjectFinishVarianceDays } from '../baseline-variance';
import type { Measurement, NotApplicable, QualityScope } from './types';

/** Exceeds the float before any constraint that would block the propagation of a delay. */
const EXTENSION_DAYS = 600;
/** Shifted work on other calendars spans different non-working days, so the propagated delay varies by this fraction. */
const MIXED_CALENDAR_TOLERANCE = 0.05;

/** A task with an SS, SF or FF link can be critical at one end only, and then its duration need not affect the finish. */
function isCriticalByDuration({ incomingLinks, outgoingLinks }: ScheduledTask): boolean {
  return outgoingLinks.every((link) => link.isFromFinish) && incomingLinks.every((link) => !link.isToFinish);
}

function hasMixedCalendars({ tasks, workingTime }: Schedule): boolean {
  return tasks.some(
    ({ task, timing, incomingLinks }) =>
      task.isElapsed ||
      timing.workingTime !== workingTime ||
      timing.assignmentTimes !== null ||
      incomingLinks.some(({ isElapsed }) => isElapsed),
  );
}

/** Extends the earliest critical task, and tests whether the project finish moves as far as that task's finish. */
export function measureCriticalPathContinuity({
  project,
  schedule,
  openNodes,
}: QualityScope): Measurement | NotApplicable {
  const candidates = openNodes.filter(
    (node) =>
      node.isCritical && node.durationMinutes > 0 && node.task.pinnedDates === null && isCriticalByDuration(node),
  );
  if (candidates.length === 0) return { reason: 'There is no critical task to extend' };
  const node = candidates.reduce((earliest, other) => (other.startInstant < earliest.startInstant ? other : earliest));

  const scenario = createScenario(project);
  const { durationDays, remainingWork } = node.task;
  scenario.updateTask(node.index, {
    durationDays: durationDays + EXTENSION_DAYS,
    remainingWork: remainingWork && { ...remainingWork, days: remainingWork.days + EXTENSION_DAYS },
  });
  // The early dates give both finishes, because ALAP moves neither a critical task nor the project finish.
  const { finishInstant } = scenario.calculateEarlyDates();
  const { countMinutes } = schedule.workingTime;
  const taskDelay = countMinutes(node.finishInstant, scenario.network.tasks[node.index].finishInstant);
  const minProjectDelay = hasMixedCalendars(schedule) ? taskDelay * (1 - MIXED_CALENDAR_TOLERANCE) : taskDelay;
  const isContinuous = taskDelay > 0 && countMinutes(schedule.finishInstant, finishInstant) >= minProjectDelay;
  return isContinuous ? { value: 1, nodes: [] } : { value: 0, nodes: [node] };
}

/**
 * Returns (length + float) / length for the remaining critical path. The float is measured against the baseline
 * finish or, with no baseline, against the deadlines and constraints.
 */
export function measureCriticalPathLength(scope: QualityScope): Measurement | NotApplicable {
  const { project, schedule, cutoffInstant, openNodes } = scope;
  const startInstant = Math.max(cutoffInstant, schedule.startInstant);
  const lengthMinutes = schedule.workingTime.countMinutes(startInstant, schedule.finishInstant);
  if (lengthMinutes <= 0) return { reason: 'No working time is left before the project finish' };

  const varianceDays = getProjectFinishVarianceDays(project);
  const floatMinutes =
    varianceDays === null
      ? openNodes.reduce((least, node) => Math.min(least, node.totalFloatMinutes!), 0)
      : -toMinutes(project, varianceDays);
  const nodes = floatMinutes < 0 ? openNodes.filter(({ isCritical }) => isCritical) : [];
  return { value: Math.max(0, (lengthMinutes + floatMinutes) / lengthMinutes), nodes };
}
