import { listFinishCauses } from './slip-causes';
import { getTaskIndex } from '../model/outline';
import { getActiveBaseline } from '../model/records';
import type { LogEntry, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Driver, Schedule, ScheduledTask } from '../schedule/types';
import { formatDays } from '../text/quantities';
import { getBaselineSpans, getFinishVarianceDays, getProjectFinishVarianceDays } from './baseline-variance';
import { DELAY_REASON_LABELS, getEntrySubject } from './delay-log';

/** Returns the tasks and milestones whose dates set the project finish, first to last. */
export function listFinishDrivers({ tasks, graph, finishInstant }: Schedule): ScheduledTask[] {
  const chain = new Set<ScheduledTask>();
  let node = tasks.find((task) => graph.drivingFlags[task.index] && task.finishInstant === finishInstant);
  let isFromFinish = true;
  while (node !== undefined && !chain.has(node)) {
    if (!node.isSummary) chain.add(node);
    const driver: Driver = isFromFinish ? node.finishDriver : node.driver;
    if (driver.kind === 'link') isFromFinish = driver.isFromFinish;
    if (driver.kind === 'child') node = driver.child;
    else node = driver.kind === 'link' ? tasks[driver.predecessorIndex] : undefined;
  }
  return [...chain].reverse();
}

export interface FinishCause {
  text: string;
  /** The task that is behind; null when the cause is a log entry. */
  taskId: string | null;
}

/** Returns the entry since the active baseline with the largest `projectLostDays`; of equal ones, the last. */
function findLargestDelayEntry(project: Project): LogEntry | null {
  const baselineTimestamp = getActiveBaseline(project)?.savedAt ?? '';
  return project.log
    .filter(({ projectLostDays, updatedAt }) => projectLostDays > 0 && updatedAt >= baselineTimestamp)
    .reduce<LogEntry | null>(
      (largest, entry) => (entry.projectLostDays >= (largest?.projectLostDays ?? 0) ? entry : largest),
      null,
    );
}

/** Returns the task that adds most to `varianceDays`, if that is over `minDays` and the log has no delay of it. */
function findUnloggedCause(project: Project, varianceDays: number, minDays: number): FinishCause | null {
  const spans = getBaselineSpans(project);
  const cause = listFinishCauses(project, (taskId) => spans[getTaskIndex(project, taskId)], varianceDays, 1).at(0);
  if (cause?.source.kind !== 'task' || cause.days <= minDays) return null;
  const { taskId, name } = cause.source;
  if (project.log.some((entry) => entry.taskId === taskId && entry.projectLostDays > 0)) return null;
  return { text: `${name} adds ${formatDays(cause.days)} to the finish`, taskId };
}

/**
 * Returns the cause of the finish's slip: the largest logged delay, unless an unlogged change adds more days, or else
 * the first task behind its baseline on the driving path.
 */
export function findFinishCause(project: Project): FinishCause | null {
  const varianceDays = getProjectFinishVarianceDays(project);
  if (varianceDays !== null && varianceDays <= 0) return null;
  const entry = findLargestDelayEntry(project);
  if (entry !== null) {
    const unloggedCause =
      varianceDays === null ? null : findUnloggedCause(project, varianceDays, entry.projectLostDays);
    if (unloggedCause !== null) return unloggedCause;
    const slipDays = entry.taskId === null ? entry.projectLostDays : entry.taskLostDays || entry.projectLostDays;
    const reasonText = entry.reason === null ? '' : `: ${DELAY_REASON_LABELS[entry.reason]}`;
    return { text: `${getEntrySubject(project, entry)} slipped ${formatDays(slipDays)}${reasonText}`, taskId: null };
  }
  if (varianceDays === null) return null;
  for (const { task, index } of listFinishDrivers(getSchedule(project))) {
    const slipDays = getFinishVarianceDays(project, index) ?? 0;
    if (slipDays > 0) return { text: `${task.name} slipped ${formatDays(slipDays)}`, taskId: task.id };
  }
  return null;
}
