import { removeTime } from '../../calendar/epoch-day';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import { LIMITS, MAX_UNFINISHED_PERCENT } from '../../model/limits';
import { isReversed } from '../../model/records';
import type { RemainingWork, Task } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import type { NumberRange, ValueRepairs } from './value-repairs';

type Progress = Pick<Task, 'percentComplete' | 'actualStart' | 'actualFinish' | 'remainingWork'>;

export const DURATION_RANGE: NumberRange = { min: 0, max: LIMITS.durationDays, code: 'duration-out-of-range' };

function normalizePercent({ name, percentComplete, actualFinish }: DraftTask, repairs: ValueRepairs): number {
  const percent = repairs.repairNumber(percentComplete ?? 0, { min: 0, max: 100 }, name);
  if (actualFinish === undefined) return percent < 100 ? Math.min(MAX_UNFINISHED_PERCENT, Math.round(percent)) : 100;
  if (percentComplete !== undefined && percent < 100) repairs.warnings.add('finished-below-100', name);
  return 100;
}

function normalizeRemainingWork({ name, remainingWork }: DraftTask, repairs: ValueRepairs): RemainingWork | null {
  const from = repairs.repairDate(remainingWork?.from, name);
  return from === undefined ? null : { days: repairs.repairNumber(remainingWork!.days, DURATION_RANGE, name), from };
}

/**
 * Takes the actual dates that progress needs from the stored dates. Where the file has neither they stay null,
 * for `resolveCalculatedValues` to fill.
 */
export function normalizeProgress(task: DraftTask, stored: TargetDates, repairs: ValueRepairs): Progress {
  const percentComplete = normalizePercent(task, repairs);
  let actualStart = task.actualStart ?? (percentComplete > 0 ? stored.start : null);
  let actualFinish = task.actualFinish ?? (percentComplete === 100 ? stored.finish : null);

  if (actualStart !== null && actualFinish !== null && isReversed(actualStart, actualFinish)) {
    if (task.actualStart && task.actualFinish && removeTime(actualFinish) < removeTime(actualStart)) {
      repairs.warnings.add('finish-before-start', task.name);
    }
    if (task.actualStart === undefined) actualStart = actualFinish;
    else actualFinish = actualStart;
  }
  const remainingWork = percentComplete === 100 ? null : normalizeRemainingWork(task, repairs);
  return { percentComplete, actualStart, actualFinish, remainingWork };
}
