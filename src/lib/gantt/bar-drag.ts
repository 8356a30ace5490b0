import { getWorkingDayDifference } from '../analysis/baseline-variance';
import { MAX_DAY, MIN_DAY, toIsoDate, type EpochDay } from '../calendar/epoch-day';
import { ELAPSED_TIME, type WorkingTime } from '../calendar/working-time';
import { clamp } from '../clamp';
import { getTaskIndex } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';

export type DragKind = 'move' | 'resize';

/** A bar, or its end, held `dayDelta` calendar days from where it was. */
export interface BarDrag {
  taskId: string;
  kind: DragKind;
  dayDelta: number;
}

type DragTarget = { kind: 'move'; date: IsoDate } | { kind: 'resize'; durationDays: number };

/** Returns the working day nearest to `day`; on a tie, the one in the direction of `dayDelta`. */
function snapToWorkingDay(workingTime: WorkingTime, day: EpochDay, dayDelta: number): EpochDay {
  const nextDay = workingTime.roundDayUp(day);
  const previousDay = workingTime.roundDayDown(day);
  const distanceDifferenceDays = day - previousDay - (nextDay - day);
  return distanceDifferenceDays > 0 || (distanceDifferenceDays === 0 && dayDelta > 0) ? nextDay : previousDay;
}

/** Returns the start date or duration that releasing `drag` requests; null when it requests no change. */
export function getDragTarget(project: Project, { taskId, kind, dayDelta }: BarDrag): DragTarget | null {
  if (dayDelta === 0) return null;
  const { startDay, finishDay, task, timing } = getSchedule(project).tasks[getTaskIndex(project, taskId)];
  const workingTime = task.isElapsed ? ELAPSED_TIME : timing.workingTime;
  const snapDay = (day: EpochDay): EpochDay => snapToWorkingDay(workingTime, clamp(day, MIN_DAY, MAX_DAY), dayDelta);

  if (kind === 'move') {
    const targetDay = snapDay(startDay + dayDelta);
    return targetDay === startDay ? null : { kind, date: toIsoDate(targetDay) };
  }
  const addedDays = getWorkingDayDifference(workingTime, finishDay, snapDay(finishDay + dayDelta));
  const durationDays = Math.max(Math.min(1, task.durationDays), task.durationDays + addedDays);
  return durationDays === task.durationDays ? null : { kind, durationDays };
}
