import { memoizeByReference } from '../memoize';
import { getWeekday, type EpochDay } from './epoch-day';
import { countAtMost } from './sorted-search';
import type { WorkingTime } from './working-time';

/** Numbers the working days of one calendar consecutively, whatever their hours. */
export interface WorkingDays {
  /** Returns the index of `day` or, for a non-working day, of the next working day. */
  getIndex(day: EpochDay): number;
  getDay(index: number): EpochDay;
  /** Counts the working days from `startDay` to `finishDay`, both included. */
  countDays(startDay: EpochDay, finishDay: EpochDay): number;
}

export const getWorkingDays = memoizeByReference(({ pattern: { week, dates } }: WorkingTime): WorkingDays => {
  const isWeeklyWorkingDay = (day: EpochDay): boolean => week[getWeekday(day)].length > 0;
  // Weeks start at epoch days that are multiples of 7.
  const weeklyDays = [0, 1, 2, 3, 4, 5, 6].filter(isWeeklyWorkingDay);
  const changedDays = [...dates.keys()]
    .filter((day) => dates.get(day)!.length > 0 !== isWeeklyWorkingDay(day))
    .sort((first, second) => first - second);
  const addedDays = changedDays.filter((day) => !isWeeklyWorkingDay(day));
  const removedDays = changedDays.filter(isWeeklyWorkingDay);

  function getIndex(day: EpochDay): number {
    const weekIndex = Math.floor(day / 7);
    const weeklyIndex = weekIndex * weeklyDays.length + countAtMost(weeklyDays, day - weekIndex * 7 - 1);
    return weeklyIndex + countAtMost(addedDays, day - 1) - countAtMost(removedDays, day - 1);
  }

  /** Searches for the last day whose index is at most `index`. */
  function getDay(index: number): EpochDay {
    let low = 7 * Math.floor((index - addedDays.length) / weeklyDays.length);
    let high = 7 * Math.ceil((index + 1 + removedDays.length) / weeklyDays.length);
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (getIndex(middle) <= index) low = middle;
      else high = middle;
    }
    return low;
  }

  return { getIndex, getDay, countDays: (startDay, finishDay) => getIndex(finishDay + 1) - getIndex(startDay) };
});
