import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import type { WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { formatDays } from '../text/quantities';

export interface BaselineSpan {
  startDay: EpochDay;
  finishDay: EpochDay;
}

function mergeSpans(first: BaselineSpan | null, second: BaselineSpan): BaselineSpan {
  if (first === null) return second;
  return {
    startDay: Math.min(first.startDay, second.startDay),
    finishDay: Math.max(first.finishDay, second.finishDay),
  };
}

/** Returns the baseline dates by task index, rolled up for summaries; null for a task that has none. */
export const getBaselineSpans = memoizeByReference(({ tasks, baseline }: Project): (BaselineSpan | null)[] => {
  const spans = new Array<BaselineSpan | null>(tasks.length).fill(null);
  if (baseline === null) return spans;

  const { indexById, parentIndexes } = getOutline(tasks);
  for (const { taskId, start, finish } of baseline.tasks) {
    const index = indexById.get(taskId);
    if (index === undefined || tasks[index].type === 'summary') continue;
    spans[index] = { startDay: toEpochDay(start), finishDay: toEpochDay(finish) };
  }
  for (let index = tasks.length - 1; index > 0; index--) {
    const span = spans[index];
    const parentIndex = parentIndexes[index];
    if (span !== null && parentIndex !== NO_PARENT) spans[parentIndex] = mergeSpans(spans[parentIndex], span);
  }
  return spans;
});

/** Returns the dates of the whole baseline, deleted tasks included; null when it has no tasks. */
export const getProjectBaselineSpan = memoizeByReference(({ baseline }: Project): BaselineSpan | null => {
  let span: BaselineSpan | null = null;
  for (const { start, finish } of baseline?.tasks ?? []) {
    span = mergeSpans(span, { startDay: toEpochDay(start), finishDay: toEpochDay(finish) });
  }
  return span;
});

/** Returns the working days from the end of `fromDay` to the end of `toDay`; negative when `toDay` is earlier. */
export function getWorkingDayDifference(workingTime: WorkingTime, fromDay: EpochDay, toDay: EpochDay): number {
  return workingTime.toDays(workingTime.getDayEndOffset(toDay) - workingTime.getDayEndOffset(fromDay));
}

/** Returns the working days by which a task finishes after its baseline; null when it has no baseline. */
export function getFinishVarianceDays(project: Project, taskIndex: number): number | null {
  const span = getBaselineSpans(project)[taskIndex];
  if (span === null) return null;
  const { workingTime, tasks } = getSchedule(project);
  return getWorkingDayDifference(workingTime, span.finishDay, tasks[taskIndex].finishDay);
}

export function getProjectFinishVarianceDays(project: Project): number | null {
  const span = getProjectBaselineSpan(project);
  if (span === null) return null;
  const { workingTime, finishDay } = getSchedule(project);
  return getWorkingDayDifference(workingTime, span.finishDay, finishDay);
}

/** Returns "2 days after baseline", "1 day before baseline" or "On baseline". */
export function describeFinishVariance(varianceDays: number): string {
  if (varianceDays === 0) return 'On baseline';
  return `${formatDays(Math.abs(varianceDays))} ${varianceDays > 0 ? 'after' : 'before'} baseline`;
}
