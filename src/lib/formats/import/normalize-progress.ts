import type { WorkingTime } from '../../calendar/working-time';
import type { Task } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import { resolveFinish, resolvePoint, resolveStart, toSupportedDate } from './draft-instants';
import type { StoredDates } from './stored-dates';
import type { ValueRepairs } from './value-repairs';

type Progress = Pick<Task, 'percentComplete' | 'actualStart' | 'actualFinish'>;

function normalizePercent({ name, percentComplete, actualFinish }: DraftTask, repairs: ValueRepairs): number {
  const percent = repairs.repairNumber(percentComplete ?? 0, { min: 0, max: 100 }, name);
  if (actualFinish === undefined) return percent < 100 ? Math.min(99, Math.round(percent)) : 100;
  if (percentComplete !== undefined && percent < 100) repairs.warnings.add('finished-below-100', name);
  return 100;
}

/**
 * Takes the actual dates that progress needs from the stored dates. Where the file has neither they stay null,
 * for `resolveCalculatedValues` to fill.
 */
export function normalizeProgress(
  task: DraftTask,
  stored: StoredDates,
  isPoint: boolean,
  workingTime: WorkingTime,
  repairs: ValueRepairs,
): Progress {
  const percentComplete = normalizePercent(task, repairs);
  const actualStart = task.actualStart && (isPoint ? resolvePoint : resolveStart)(workingTime, task.actualStart);
  const actualFinish = task.actualFinish && (isPoint ? resolvePoint : resolveFinish)(workingTime, task.actualFinish);
  let startDay = (actualStart ?? (percentComplete > 0 ? stored.start : null))?.day;
  let finishDay = (actualFinish ?? (percentComplete === 100 ? stored.finish : null))?.day;

  if (startDay !== undefined && finishDay !== undefined && finishDay < startDay) {
    if (task.actualStart && task.actualFinish && task.actualFinish.date < task.actualStart.date) {
      repairs.warnings.add('finish-before-start', task.name);
    }
    if (actualStart === undefined) startDay = finishDay;
    else finishDay = startDay;
  }
  return {
    percentComplete,
    actualStart: startDay === undefined ? null : toSupportedDate(startDay),
    actualFinish: finishDay === undefined ? null : toSupportedDate(finishDay),
  };
}
