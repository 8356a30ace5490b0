import type { EpochDay } from '@/lib/calendar/epoch-day';

export const COLUMN_WIDTH = 48;
export const ROW_HEIGHT = 52;
export const DATE_HEADER_HEIGHT = 44;

/** One resource on one day. In the week view it represents that day's week. */
export interface CellAddress {
  resourceId: string;
  day: EpochDay;
}

/** The days of one column, both included. */
export interface DayRange {
  startDay: EpochDay;
  finishDay: EpochDay;
}

/** A drawn column. */
export interface Column extends DayRange {
  x: number;
}

const NAME_WIDTH_FRACTION = 0.33;
const MAX_NAME_WIDTH = 200;

/** Gives the names about a third of `gridWidth`, so that the rest holds a whole number of columns. */
export function getVisibleColumnCount(gridWidth: number): number {
  const nameWidth = Math.min(MAX_NAME_WIDTH, gridWidth * NAME_WIDTH_FRACTION);
  return Math.max(1, Math.floor((gridWidth - nameWidth) / COLUMN_WIDTH));
}

export function includesDay({ startDay, finishDay }: DayRange, day: EpochDay): boolean {
  return startDay <= day && day <= finishDay;
}
