import { createCalendar } from '../../../model/records';
import type { Calendar } from '../../../model/types';
import type { ReaderWarnings } from '../reader-warnings';
import { fromClockCalendar, toClockCalendar, type ClockCalendar } from './clock-calendar';
import { createClock, type Clock } from './clock-time';

/** The calendar of a file, and the clock that its times are read with. */
export interface FileClock {
  calendar: Calendar;
  clock: Clock;
}

/** A week without working time becomes the default week, because no time can be converted on it. */
export function createFileClock(fileCalendar: ClockCalendar, hoursPerDay: number, warnings: ReaderWarnings): FileClock {
  let clockCalendar = fileCalendar;
  if (fileCalendar.weekdayIntervals.every((intervals) => intervals.length === 0)) {
    warnings.add('no-working-days');
    const { weekdayIntervals } = toClockCalendar(createCalendar({ hoursPerDay }));
    clockCalendar = { ...fileCalendar, weekdayIntervals };
  }
  const calendar = fromClockCalendar(clockCalendar, hoursPerDay);
  return { calendar, clock: createClock(calendar, clockCalendar) };
}
