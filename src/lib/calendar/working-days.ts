import { memoizeByReference } from '../memoize';
import type { Calendar } from '../model/types';
import type { EpochDay } from './epoch-day';
import { getWorkingTime } from './working-time';

/** Numbers the working days of one calendar consecutively, whatever their hours. */
export interface WorkingDays {
  /** Returns the index of `day` or, for a non-working day, of the next working day. */
  getIndex(day: EpochDay): number;
  getDay(index: number): EpochDay;
  /** Counts the working days from `startDay` to `finishDay`, both included. */
  countDays(startDay: EpochDay, finishDay: EpochDay): number;
}

const ONE_MINUTE_IN_HOURS = 1 / 60;

export const getWorkingDays = memoizeByReference((calendar: Calendar): WorkingDays => {
  // When every working day lasts one minute, a working offset is a working-day index.
  const { getDayStartOffset, getStartDay } = getWorkingTime({
    ...calendar,
    hoursPerDay: ONE_MINUTE_IN_HOURS,
    weekdayHours: [],
    exceptions: calendar.exceptions.map(({ date }) => ({ date, hours: ONE_MINUTE_IN_HOURS })),
  });
  return {
    getIndex: getDayStartOffset,
    getDay: getStartDay,
    countDays: (startDay, finishDay) => getDayStartOffset(finishDay + 1) - getDayStartOffset(startDay),
  };
});
