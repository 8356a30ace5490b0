import { toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { getWorkingTime, type WorkingOffset } from '../../../calendar/working-time';
import type { Calendar } from '../../../model/types';
import type { ScheduledTask } from '../../../schedule/types';
import type { DraftDate } from '../draft';
import {
  countWorkedMinutes,
  createDayIntervals,
  getDayIntervals,
  MINUTES_PER_DAY,
  toClockCalendar,
  type ClockCalendar,
} from './clock-calendar';

/** A wall-clock instant, as minutes since the start of 1970-01-01. */
export type ClockTime = number;

/** Converts between wall-clock times and the working offsets of one calendar. */
export interface Clock {
  clockCalendar: ClockCalendar;
  toDraftDate(time: ClockTime): DraftDate;
  /** As `toDraftDate`, but midnight is the end of the day before. */
  toDraftFinish(time: ClockTime): DraftDate;
  toOffset(time: ClockTime): WorkingOffset;
  /** Returns the time of a start at `offset`, clamped to `day`. In a break, that is when work resumes. */
  getStartTime(offset: WorkingOffset, day?: EpochDay): ClockTime;
  /** Returns the time of a finish at `offset`, clamped to `day`. In a break, that is when work stopped. */
  getFinishTime(offset: WorkingOffset, day?: EpochDay): ClockTime;
  /** Returns the scheduled times, on the days that the app shows. A milestone's two times are equal. */
  getTaskTimes(node: ScheduledTask): { start: ClockTime; finish: ClockTime };
}

/** 23:59, which stands for the end of a day that works until midnight. */
const LAST_MINUTE = MINUTES_PER_DAY - 1;

export function getClockDay(time: ClockTime): EpochDay {
  return Math.floor(time / MINUTES_PER_DAY);
}

/** Returns the zero-padded fields of `time`. */
export function splitClockTime(time: ClockTime): Record<'year' | 'month' | 'day' | 'hour' | 'minute', string> {
  const [year, month, day] = toIsoDate(getClockDay(time)).split('-');
  const minuteOfDay = time - getClockDay(time) * MINUTES_PER_DAY;
  const padField = (value: number) => String(value).padStart(2, '0');
  return { year, month, day, hour: padField(Math.floor(minuteOfDay / 60)), minute: padField(minuteOfDay % 60) };
}

/** A reader passes the file's own `clockCalendar`; a writer takes the default times of day for `calendar`. */
export function createClock(calendar: Calendar, clockCalendar = toClockCalendar(calendar)): Clock {
  const workingTime = getWorkingTime(calendar);
  const ordinaryIntervals = createDayIntervals(calendar.hoursPerDay);

  function getWorkedMinutes(time: ClockTime, day: EpochDay): number {
    const minuteOfDay = time - day * MINUTES_PER_DAY;
    return countWorkedMinutes(
      getDayIntervals(clockCalendar, day),
      minuteOfDay === LAST_MINUTE ? Infinity : minuteOfDay,
    );
  }

  function buildDraftDate(time: ClockTime, day: EpochDay): DraftDate {
    return { date: toIsoDate(day), workedMinutes: getWorkedMinutes(time, day) };
  }

  function getTime(offset: WorkingOffset, day: EpochDay, isFinish: boolean): ClockTime {
    const midnight = day * MINUTES_PER_DAY;
    const intervals = getDayIntervals(clockCalendar, day);
    // An actual date can be a non-working day.
    if (intervals.length === 0) {
      return midnight + (isFinish ? ordinaryIntervals[ordinaryIntervals.length - 1].end : ordinaryIntervals[0].start);
    }
    let remainingMinutes = Math.max(0, offset - workingTime.getDayStartOffset(day));
    for (const { start, end } of intervals) {
      const time = start + remainingMinutes;
      if (time < end || (time === end && isFinish)) return midnight + time;
      remainingMinutes = time - end;
    }
    return midnight + intervals[intervals.length - 1].end;
  }

  const getStartTime: Clock['getStartTime'] = (offset, day = workingTime.getStartDay(offset)) =>
    getTime(offset, day, false);
  const getFinishTime: Clock['getFinishTime'] = (offset, day = workingTime.getFinishDay(offset)) =>
    getTime(offset, day, true);

  return {
    clockCalendar,
    toDraftDate: (time) => buildDraftDate(time, getClockDay(time)),
    toDraftFinish: (time) => buildDraftDate(time, getClockDay(time - 1)),
    toOffset: (time) => workingTime.getDayStartOffset(getClockDay(time)) + getWorkedMinutes(time, getClockDay(time)),
    getStartTime,
    getFinishTime,
    getTaskTimes({ startOffset, finishOffset, startDay, finishDay, durationMinutes }) {
      const start = getStartTime(startOffset, startDay);
      const finish = getFinishTime(finishOffset, finishDay);
      if (durationMinutes > 0 || startDay < finishDay) return { start, finish };
      // Midnight at the end of a 24-hour day would date the milestone a day later.
      const time = Math.min(start, finish, startDay * MINUTES_PER_DAY + LAST_MINUTE);
      return { start: time, finish: time };
    },
  };
}
