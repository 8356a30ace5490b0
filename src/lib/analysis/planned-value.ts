import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { getWorkingTime, type WorkingOffset } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import type { Project } from '../model/types';
import { getProjectBaselineSpan } from './baseline-variance';

/** The baseline cost of one task, and the working time over which it accrues. */
export interface Accrual {
  taskId: string;
  cost: number;
  startDay: EpochDay;
  finishDay: EpochDay;
  startOffset: WorkingOffset;
  finishOffset: WorkingOffset;
}

export interface CurvePoint {
  day: EpochDay;
  /** Through the end of `day`, in minor units. */
  plannedValue: number;
}

const MAX_CURVE_SEGMENT_COUNT = 120;

/** Returns the last day whose work is due: the status date or, when none is set, the day before `referenceDay`. */
export function getCutoffDay({ statusDate }: Project, referenceDay: EpochDay): EpochDay {
  return statusDate === null ? referenceDay - 1 : referenceDay;
}

/** Returns an accrual for each baseline entry that has a cost, deleted tasks included. */
export const getAccruals = memoizeByReference(({ baseline, calendar }: Project): Accrual[] => {
  const workingTime = getWorkingTime(calendar);
  const accruals: Accrual[] = [];
  for (const { taskId, cost, start, finish } of baseline?.tasks ?? []) {
    if (cost === 0) continue;
    const startDay = toEpochDay(start);
    const finishDay = toEpochDay(finish);
    const startOffset = workingTime.getDayStartOffset(startDay);
    accruals.push({
      taskId,
      cost,
      startDay,
      finishDay,
      startOffset,
      finishOffset: workingTime.getDayEndOffset(finishDay),
    });
  }
  return accruals;
});

/** Returns the unrounded cost that has accrued through the end of `day`, which is at `dayEndOffset`. */
export function getAccruedCost(accrual: Accrual, day: EpochDay, dayEndOffset: WorkingOffset): number {
  const { cost, finishDay, startOffset, finishOffset } = accrual;
  if (day >= finishDay) return cost;
  return dayEndOffset <= startOffset ? 0 : (cost * (dayEndOffset - startOffset)) / (finishOffset - startOffset);
}

/** Samples the cumulative planned value, from the day before the baseline starts to the day that it finishes. */
export const getPlannedValueCurve = memoizeByReference((project: Project): CurvePoint[] => {
  const span = getProjectBaselineSpan(project);
  if (span === null) return [];
  const firstDay = span.startDay - 1;
  const stepDays = Math.max(1, Math.ceil((span.finishDay - firstDay) / MAX_CURVE_SEGMENT_COUNT));
  const days: EpochDay[] = [];
  for (let day = firstDay; day < span.finishDay; day += stepDays) days.push(day);
  days.push(span.finishDay);
  const dayEndOffsets = days.map(getWorkingTime(project.calendar).getDayEndOffset);

  // Each accrual visits only the samples that it spans, and adds what accrues since the sample before.
  const increments = new Array<number>(days.length).fill(0);
  for (const accrual of getAccruals(project)) {
    let accruedCost = 0;
    let index = Math.floor((accrual.startDay - firstDay) / stepDays);
    for (; index < days.length && accruedCost < accrual.cost; index++) {
      const previousCost = accruedCost;
      accruedCost = getAccruedCost(accrual, days[index], dayEndOffsets[index]);
      increments[index] += accruedCost - previousCost;
    }
  }
  let total = 0;
  return days.map((day, index) => {
    total += increments[index];
    return { day, plannedValue: Math.round(total) };
  });
});
