import { createDerivedRules } from '../../model/calendars';
import type { CalendarRules, IsoDate, Resource } from '../../model/types';
import { getOwnDates, listDayRuns } from '../shared/day-runs';

/** A resource's days off, from `start` to `finish`, both included. */
export interface Vacation {
  start: IsoDate;
  finish: IsoDate;
}

export function listVacations({ calendar }: Resource): Vacation[] {
  return calendar === null ? [] : listDayRuns(getOwnDates(calendar)).filter(({ intervals }) => intervals.length === 0);
}

export function toDaysOffCalendar(vacations: Vacation[]): CalendarRules {
  return createDerivedRules({ exceptions: vacations.map((vacation) => ({ name: '', ...vacation, intervals: [] })) });
}

/** GanttProject moves no task for a day off, so a task from `start` to `finish` that covers one works through it. */
export function coversDayOff(vacations: Vacation[], start: IsoDate, finish: IsoDate): boolean {
  return vacations.some((vacation) => vacation.start <= finish && vacation.finish >= start);
}
