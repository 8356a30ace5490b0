import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { getWorkingDays } from '../calendar/working-days';
import type { WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getOutline } from '../model/outline';
import { getActiveBaseline } from '../model/records';
import type { BaselineTask, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getGraph } from '../schedule/graph';
import { mergeSpans } from '../schedule/merge-spans';
import type { Extent } from '../schedule/types';
import { formatDays } from '../text/quantities';
import { getTaskIndexes, NO_TASK } from './task-indexes';

/** The entries of the active baseline, with the dates and the task index of each. */
interface BaselineEntries {
  entries: readonly BaselineTask[];
  spans: readonly Extent[];
  /** `NO_TASK` for a deleted task. */
  taskIndexes: readonly number[];
}

const NO_ENTRIES: readonly BaselineTask[] = [];

const getEntrySpans = memoizeByReference((entries: readonly BaselineTask[]) =>
  entries.map(({ start, finish }): Extent => ({
    startInstant: toStartInstant(start),
    finishInstant: toFinishInstant(finish),
    startDay: toEpochDay(start),
    finishDay: toEpochDay(finish),
  })),
);

export function getBaselineEntries(project: Project): BaselineEntries {
  const entries = getActiveBaseline(project)?.tasks ?? NO_ENTRIES;
  return { entries, spans: getEntrySpans(entries), taskIndexes: getTaskIndexes(project, entries) };
}

/** Returns the active baseline's dates by task index, rolled up for summaries; null for a task that has none. */
export const getBaselineSpans = memoizeByReference((project: Project): (Extent | null)[] => {
  const { tasks } = project;
  const spans = new Array<Extent | null>(tasks.length).fill(null);
  if (project.activeBaselineId === null) return spans;

  const { spans: entrySpans, taskIndexes } = getBaselineEntries(project);
  taskIndexes.forEach((taskIndex, entryIndex) => {
    if (taskIndex !== NO_TASK) spans[taskIndex] = entrySpans[entryIndex];
  });
  const { subtreeEndIndexes } = getOutline(tasks);
  const { activeFlags } = getGraph(project);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const { type, pinnedDates } = tasks[index];
    // A pinned summary has dates of its own.
    if (type !== 'summary' || (pinnedDates !== null && spans[index] !== null)) continue;
    const childSpans: Extent[] = [];
    for (let child = index + 1; child < subtreeEndIndexes[index]; child = subtreeEndIndexes[child]) {
      const span = spans[child];
      if (span !== null && activeFlags[child]) childSpans.push(span);
    }
    spans[index] = mergeSpans(childSpans) ?? spans[index];
  }
  return spans;
});

/** Returns the dates of the whole active baseline, deleted tasks included; null when it has no tasks. */
export const getProjectBaselineSpan = memoizeByReference((project: Project): Extent | null => {
  const { spans: entrySpans, taskIndexes } = getBaselineEntries(project);
  const { drivingFlags } = getGraph(project);
  const taskSpans = getBaselineSpans(project);
  const spans: Extent[] = [];
  taskIndexes.forEach((taskIndex, entryIndex) => {
    if (taskIndex === NO_TASK) spans.push(entrySpans[entryIndex]);
    // As in the schedule, a level of effort sets no project date.
    else if (drivingFlags[taskIndex]) spans.push(taskSpans[taskIndex]!);
  });
  return mergeSpans(spans);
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
