import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { getWorkingDays } from '../calendar/working-days';
import type { WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getOutline, NO_PARENT } from '../model/outline';
import { getActiveBaseline } from '../model/records';
import type { BaselineTask, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getGraph } from '../schedule/graph';
import type { Extent } from '../schedule/types';
import { formatDays } from '../text/quantities';

export function getEntrySpan({ start, finish }: BaselineTask): Extent {
  return {
    startInstant: toStartInstant(start),
    finishInstant: toFinishInstant(finish),
    startDay: toEpochDay(start),
    finishDay: toEpochDay(finish),
  };
}

export function mergeSpans(first: Extent | null, second: Extent): Extent {
  if (first === null) return second;
  return {
    startInstant: Math.min(first.startInstant, second.startInstant),
    finishInstant: Math.max(first.finishInstant, second.finishInstant),
    startDay: Math.min(first.startDay, second.startDay),
    finishDay: Math.max(first.finishDay, second.finishDay),
  };
}

function hasRolledUpDates({ type, pinnedDates }: Task): boolean {
  return type === 'summary' && pinnedDates === null;
}

/** Returns the active baseline's dates by task index, rolled up for summaries; null for a task that has none. */
export const getBaselineSpans = memoizeByReference((project: Project): (Extent | null)[] => {
  const { tasks } = project;
  const spans = new Array<Extent | null>(tasks.length).fill(null);
  const baseline = getActiveBaseline(project);
  if (baseline === null) return spans;

  const { indexById, parentIndexes } = getOutline(tasks);
  const { activeFlags } = getGraph(project);
  const entrySpans = spans.slice();
  for (const entry of baseline.tasks) {
    const index = indexById.get(entry.taskId);
    if (index !== undefined) entrySpans[index] = getEntrySpan(entry);
  }
  for (let index = tasks.length - 1; index >= 0; index--) {
    const span = hasRolledUpDates(tasks[index])
      ? (spans[index] ?? entrySpans[index])
      : (entrySpans[index] ?? spans[index]);
    spans[index] = span;
    const parentIndex = parentIndexes[index];
    if (span === null || parentIndex === NO_PARENT || !activeFlags[index]) continue;
    spans[parentIndex] = mergeSpans(spans[parentIndex], span);
  }
  return spans;
});

/** Returns the dates of the whole active baseline, deleted tasks included; null when it has no tasks. */
export const getProjectBaselineSpan = memoizeByReference((project: Project): Extent | null => {
  const { tasks } = project;
  const { indexById } = getOutline(tasks);
  const { drivingFlags } = getGraph(project);
  const spans = getBaselineSpans(project);
  let span: Extent | null = null;
  for (const entry of getActiveBaseline(project)?.tasks ?? []) {
    const index = indexById.get(entry.taskId);
    if (index === undefined) span = mergeSpans(span, getEntrySpan(entry));
    // As in the schedule, a level of effort sets no project date.
    else if (drivingFlags[index]) span = mergeSpans(span, spans[index]!);
  }
  return span;
});

/** Returns the working days from the end of `fromDay` to the end of `toDay`; negative when `toDay` is earlier. */
export function getWorkingDayDifference(workingTime: WorkingTime, fromDay: EpochDay, toDay: EpochDay): number {
  return fromDay === toDay ? 0 : getWorkingDays(workingTime).countDays(fromDay + 1, toDay);
}

/** `getWorkingDayDifference`, or the calendar days when only days off lie between, so that no slip reads as 0. */
export function getSlipDays(workingTime: WorkingTime, fromDay: EpochDay, toDay: EpochDay): number {
  return getWorkingDayDifference(workingTime, fromDay, toDay) || toDay - fromDay;
}

/** Returns the working days by which a task finishes after its baseline; null when it has none or is inactive. */
export function getFinishVarianceDays(project: Project, taskIndex: number): number | null {
  const span = getBaselineSpans(project)[taskIndex];
  const { isActive, isSummary, timing, finishInstant, finishDay } = getSchedule(project).tasks[taskIndex];
  if (span === null || !isActive) return null;
  // A summary that ends with a start-of-day milestone shows the day before it, which is no variance.
  if (isSummary && finishInstant === span.finishInstant) return 0;
  return getSlipDays(timing.calendarTime, span.finishDay, finishDay);
}

export function getProjectFinishVarianceDays(project: Project): number | null {
  const span = getProjectBaselineSpan(project);
  if (span === null) return null;
  const { workingTime, finishDay } = getSchedule(project);
  return getSlipDays(workingTime, span.finishDay, finishDay);
}

/** Returns "2 days after baseline", "1 day before baseline" or "On baseline". */
export function describeFinishVariance(varianceDays: number): string {
  if (varianceDays === 0) return 'On baseline';
  return `${formatDays(Math.abs(varianceDays))} ${varianceDays > 0 ? 'after' : 'before'} baseline`;
}
