import { LIMITS } from '../model/limits';
import type { DurationCertainty, Project, Task } from '../model/types';
import { formatCount } from '../text/quantities';

/** The shortest and longest that work can take, as factors of its planned length. */
export interface DurationRange {
  low: number;
  high: number;
}

export const CERTAINTY_RANGES: Record<DurationCertainty, DurationRange> = {
  firm: { low: 0.95, high: 1.1 },
  typical: { low: 0.9, high: 1.3 },
  rough: { low: 0.8, high: 1.6 },
};

/** Returns the task's own range, widened to hold its duration, or else `defaultRange`. */
export function getDurationRange({ durationRange, durationDays }: Task, defaultRange: DurationRange): DurationRange {
  if (durationRange === null) return defaultRange;
  const { bestDays, worstDays } = durationRange;
  return { low: Math.min(1, bestDays / durationDays), high: Math.max(1, worstDays / durationDays) };
}

/** Returns the project's range for `durationDays` in whole days, as the start of a task's own. */
export function createDurationRange({ durationCertainty }: Project, durationDays: number): Task['durationRange'] {
  const { low, high } = CERTAINTY_RANGES[durationCertainty];
  const bestDays = Math.min(durationDays, Math.round(durationDays * low));
  return { bestDays, worstDays: Math.min(LIMITS.durationDays, Math.ceil(durationDays * high)) };
}

/** Returns "10% shorter to 30% longer · 2 tasks have their own range". */
export function describeCertainty({ durationCertainty, tasks }: Project): string {
  const { low, high } = CERTAINTY_RANGES[durationCertainty];
  const rangeText = `${Math.round(100 * (1 - low))}% shorter to ${Math.round(100 * (high - 1))}% longer`;
  const ownCount = tasks.filter((task) => task.durationRange !== null && task.actualFinish === null).length;
  if (ownCount === 0) return rangeText;
  return `${rangeText} · ${formatCount(ownCount, 'task has its', 'tasks have their')} own range`;
}

const { sqrt } = Math;

/** Returns the factor at `probability` of the triangular distribution over `range` whose mode is 1. */
export function getRangeQuantile({ low, high }: DurationRange, probability: number): number {
  const width = high - low;
  return probability * width < 1 - low
    ? low + sqrt(probability * width * (1 - low))
    : high - sqrt((1 - probability) * width * (high - 1));
}
