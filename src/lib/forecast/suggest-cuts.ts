import { getSlipDays } from '../analysis/baseline-variance';
import type { EpochDay } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import type { Job } from '../jobs/job';
import type { IsoDate, Project } from '../model/types';
import type { MilestoneIndex } from './driving-tasks';
import { createCutTrial, getUncutDays, getMaxCutDays, type CutTrial, type DurationCut } from './duration-cuts';

const MAX_CUT_FRACTION = 0.3;
/** Each round compares this many of the longest tasks on the driving path. */
const CANDIDATE_COUNT = 4;
const MAX_ROUND_COUNT = 200;

/** An elapsed duration, such as curing time, cannot be shortened. */
function getSuggestedLimit(project: Project, taskIndex: number, today: IsoDate): number {
  if (project.tasks[taskIndex].isElapsed) return 0;
  const fractionDays = Math.floor(getUncutDays(project, taskIndex, today) * MAX_CUT_FRACTION + Number.EPSILON * 8);
  return Math.min(fractionDays, getMaxCutDays(project, taskIndex, today));
}

/** Reverts each day of the cuts on `taskIndexes` that is not needed to reach `goalDay`. */
function* removeRedundantDays(trial: CutTrial, taskIndexes: number[], goalDay: EpochDay): Job<void> {
  for (const taskIndex of taskIndexes) {
    const cutDays = trial.getCutDays(taskIndex);
    let requiredDays = 0;
    for (; requiredDays < cutDays; requiredDays++) {
      yield 1;
      trial.setCutDays(taskIndex, requiredDays);
      if (trial.calculateFinishDay() <= goalDay) break;
    }
    trial.setCutDays(taskIndex, requiredDays);
  }
}

/**
 * Returns a small set of cuts that reaches `targetDay`, or comes as close as cuts of up to 30% can. Each round cuts
 * the driving path, also when that gains nothing until a parallel path is cut in the next.
 */
export function* suggestCuts(
  project: Project,
  milestoneIndex: MilestoneIndex,
  targetDay: EpochDay,
  today: IsoDate,
): Job<DurationCut[]> {
  const workingTime = getCalendarTime(project);
  const trial = createCutTrial(project, milestoneIndex, today);
  const cutIndexes = new Set<number>();
  const delayingIndexes = new Set<number>();
  const uncutDay = trial.calculateFinishDay();
  let finishDay = uncutDay;

  for (let round = 0; round < MAX_ROUND_COUNT && finishDay > targetDay; round++) {
    const missingDays = Math.ceil(getSlipDays(workingTime, targetDay, finishDay));
    const candidates = trial
      .listDrivingTasks()
      .map(({ index }) => ({
        index,
        remainingCutDays: getSuggestedLimit(project, index, today) - trial.getCutDays(index),
      }))
      .filter(({ index, remainingCutDays }) => remainingCutDays > 0 && !delayingIndexes.has(index))
      .sort((first, second) => second.remainingCutDays - first.remainingCutDays || first.index - second.index)
      .slice(0, CANDIDATE_COUNT);
    if (candidates.length === 0) break;

    let best: { index: number; cutDays: number; finishDay: EpochDay } | null = null;
    for (const { index, remainingCutDays } of candidates) {
      yield (uncutDay - finishDay) / (uncutDay - targetDay);
      const previousDays = trial.getCutDays(index);
      const cutDays = previousDays + Math.min(remainingCutDays, missingDays);
      trial.setCutDays(index, cutDays);
      const cutFinishDay = trial.calculateFinishDay();
      trial.setCutDays(index, previousDays);
      if (cutFinishDay > finishDay) delayingIndexes.add(index);
      else if (best === null || cutFinishDay < best.finishDay) best = { index, cutDays, finishDay: cutFinishDay };
    }
    if (best !== null) {
      trial.setCutDays(best.index, best.cutDays);
      cutIndexes.add(best.index);
    }
    finishDay = trial.calculateFinishDay();
  }

  yield* removeRedundantDays(trial, [...cutIndexes].reverse(), Math.max(targetDay, finishDay));
  return [...cutIndexes]
    .map((index) => ({ taskId: project.tasks[index].id, days: trial.getCutDays(index) }))
    .filter(({ days }) => days > 0);
}
