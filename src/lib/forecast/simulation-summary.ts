import type { EpochDay } from '../calendar/epoch-day';
import { countAtMost } from '../calendar/sorted-search';
import type { WorkingTime } from '../calendar/working-time';
import { getWorkingDays } from '../calendar/working-days';
import { clamp } from '../clamp';
import type { Task } from '../model/types';
import type { Simulation } from './simulate-finish';

/** The probability of the headline date. */
export const LIKELY_PROBABILITY = 0.8;
const MAX_BIN_COUNT = 24;

export interface HistogramBin {
  firstDay: EpochDay;
  lastDay: EpochDay;
  runCount: number;
}

/** Returns the first day by which at least `probability` of the runs finished. */
export function getQuantileDay({ finishDays }: Simulation, probability: number): EpochDay {
  return finishDays[Math.max(0, Math.ceil(probability * finishDays.length) - 1)];
}

/** Returns the fraction of the runs that finished by the end of `day`. */
export function getFinishProbability({ finishDays }: Simulation, day: EpochDay): number {
  return countAtMost(finishDays, day) / finishDays.length;
}

/** Counts the runs in bins of equally many working days, so that weekends leave no gaps. */
export function buildHistogram({ finishDays }: Simulation, workingTime: WorkingTime): HistogramBin[] {
  const { getIndex, getDay } = getWorkingDays(workingTime);
  const firstIndex = getIndex(finishDays[0]);
  const dayCount = getIndex(finishDays[finishDays.length - 1]) - firstIndex + 1;
  const binDayCount = Math.ceil(dayCount / MAX_BIN_COUNT);
  let countedRuns = 0;
  return Array.from({ length: Math.ceil(dayCount / binDayCount) }, (_value, binIndex) => {
    const startIndex = firstIndex + binIndex * binDayCount;
    const lastDay = getDay(startIndex + binDayCount - 1);
    const runCount = countAtMost(finishDays, lastDay) - countedRuns;
    countedRuns += runCount;
    return { firstDay: getDay(startIndex), lastDay, runCount };
  });
}

/** Returns the tasks that decided the finish in any run, the most often first and of those the longest. */
export function listCriticalShares(
  { finishDays, criticalCounts }: Simulation,
  tasks: readonly Task[],
): { task: Task; share: number }[] {
  return tasks
    .map((task, index) => ({ task, share: criticalCounts[index] / finishDays.length }))
    .filter(({ share }) => share > 0)
    .sort((first, second) => second.share - first.share || second.task.durationDays - first.task.durationDays);
}

/** Returns a whole percent that is 0 or 100 only when `probability` is exactly that. */
export function formatProbability(probability: number): string {
  const percent = Math.round(100 * probability);
  return `${probability > 0 && probability < 1 ? clamp(percent, 1, 99) : percent}%`;
}
