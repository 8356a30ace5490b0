import { getSlipDays } from '../analysis/baseline-variance';
import type { EpochDay } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import type { Job } from '../jobs/job';
import { getTaskIndex } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';
import { isFinishDriver, type MilestoneIndex } from './driving-tasks';
import { createCutTrial, getMaxCutDays, type CutTrial, type DurationCut } from './duration-cuts';

export const OPTION_PAGE_SIZE = 8;

export interface RecoveryQuery {
  milestoneIndex: MilestoneIndex;
  /** The cuts made so far, in the order in which they were made. */
  cuts: readonly DurationCut[];
  today: IsoDate;
  /** The search stops when it has found this many tasks that gain time. */
  maxOptionCount: number;
}

export interface RecoveryOption {
  taskIndex: number;
  /** The most working days that shortening this task further, and no other, gains. */
  gainDays: number;
  /** A task of the path that drives the date once this one is cut to its maximum gain; null when no other does. */
  nextTaskIndex: number | null;
}

export interface RecoveryOptions {
  /** Parallel to `cuts`: what each gains after those before it. */
  cutGainDays: number[];
  /** The greatest gain first. */
  gainingOptions: RecoveryOption[];
  /** Tasks on the driving path that gain nothing unless the path of `nextTaskIndex` is cut too. */
  parallelOptions: RecoveryOption[];
  /** Whether the search stopped with tasks left to try. */
  hasMore: boolean;
}

/** With an FF link, a finish constraint or ALAP, a deeper cut can start `node` later, and so delay its successors. */
function canDelaySuccessors(trial: CutTrial, node: ScheduledTask): boolean {
  const driver = node.driver.kind === 'leveling' ? node.boundDriver : node.driver;
  if (!isFinishDriver(driver) && !isFinishDriver(node.finishDriver) && !trial.hasAlapTasks) return false;
  return node.parent !== null || node.outgoingLinks.some(({ isFromFinish }) => !isFromFinish);
}

/** Leaves `trial` with the best cut of `node`, which is the deepest unless a smaller one can gain more. */
function* findEarliestFinish(trial: CutTrial, node: ScheduledTask, maxCutDays: number): Job<EpochDay> {
  const firstCutDays = trial.getCutDays(node.index) + 1;
  trial.setCutDays(node.index, maxCutDays);
  let earliestDay = trial.calculateFinishDay();
  if (!canDelaySuccessors(trial, node) && !trial.hasReleasedMilestone()) return earliestDay;

  let bestCutDays = maxCutDays;
  for (let cutDays = firstCutDays; cutDays < maxCutDays; cutDays++) {
    yield;
    trial.setCutDays(node.index, cutDays);
    const finishDay = trial.calculateFinishDay();
    if (finishDay >= earliestDay) continue;
    earliestDay = finishDay;
    bestCutDays = cutDays;
  }
  trial.setCutDays(node.index, bestCutDays);
  return trial.calculateFinishDay();
}

/** Lists the tasks whose shortening gains time, trying the longest first. Every gain is measured by rescheduling. */
export function* listRecoveryOptions(project: Project, query: RecoveryQuery): Job<RecoveryOptions> {
  const { milestoneIndex, cuts, today, maxOptionCount } = query;
  const workingTime = getCalendarTime(project);
  const trial = createCutTrial(project, milestoneIndex, today);
  let finishDay = trial.calculateFinishDay();
  const cutGainDays: number[] = [];
  for (const { taskId, days } of cuts) {
    yield 0;
    const previousDay = finishDay;
    trial.setCutDays(getTaskIndex(project, taskId), days);
    finishDay = trial.calculateFinishDay();
    cutGainDays.push(getSlipDays(workingTime, finishDay, previousDay));
  }

  const drivingTasks = trial.listDrivingTasks();
  const drivingTaskSet = new Set(drivingTasks);
  let candidates = drivingTasks
    .map((node) => ({
      node,
      remainingCutDays: getMaxCutDays(project, node.index, today) - trial.getCutDays(node.index),
    }))
    .filter(({ remainingCutDays }) => remainingCutDays > 0)
    .sort((first, second) => second.remainingCutDays - first.remainingCutDays || first.node.index - second.node.index);
  const gainingOptions: RecoveryOption[] = [];
  const parallelOptions: RecoveryOption[] = [];

  while (candidates.length > 0 && gainingOptions.length < maxOptionCount) {
    yield gainingOptions.length / maxOptionCount;
    const { node, remainingCutDays } = candidates.shift()!;
    const cutDays = trial.getCutDays(node.index);
    const earliestDay = yield* findEarliestFinish(trial, node, cutDays + remainingCutDays);
    const gainDays = getSlipDays(workingTime, earliestDay, finishDay);
    const nextPath = trial.listDrivingTasks();
    const isBypassed = !nextPath.includes(node);
    const nextTaskIndex = isBypassed ? (nextPath.find((other) => !drivingTaskSet.has(other))?.index ?? null) : null;
    trial.setCutDays(node.index, cutDays);

    if (gainDays > 0) {
      gainingOptions.push({ taskIndex: node.index, gainDays, nextTaskIndex });
    } else if (nextTaskIndex !== null) {
      parallelOptions.push({ taskIndex: node.index, gainDays: 0, nextTaskIndex });
      if (gainDays < 0 || trial.hasAlapTasks || isFinishDriver(node.driver) || canDelaySuccessors(trial, node))
        continue;
      // The other path drives the date regardless of the tasks outside it, so those need no trial.
      const nextPathSet = new Set(nextPath);
      for (const other of candidates) {
        if (!nextPathSet.has(other.node))
          parallelOptions.push({ taskIndex: other.node.index, gainDays: 0, nextTaskIndex });
      }
      candidates = candidates.filter((other) => nextPathSet.has(other.node));
    }
  }
  gainingOptions.sort((first, second) => second.gainDays - first.gainDays);
  return { cutGainDays, gainingOptions, parallelOptions, hasMore: candidates.length > 0 };
}
