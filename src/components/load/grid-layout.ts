import type { EpochDay } from '@/lib/calendar/epoch-day';

export const COLUMN_WIDTH = 50;
export const ROW_HEIGHT = 62;
export const DATE_HEADER_HEIGHT = 44;

/** One resource on one working day. */
export interface CellAddress {
  resourceId: string;
  day: EpochDay;
}

/** A drawn column. The grid has one for each working day. */
export interface Column {
  day: EpochDay;
  x: number;
}

const NAME_WIDTH_SHARE = 0.33;
const MAX_NAME_WIDTH = 200;

/** Gives the names about a third of `gridWidth`, and leaves room for a whole number of columns. */
export function getVisibleColumnCount(gridWidth: number): number {
  const nameWidth = Math.min(MAX_NAME_WIDTH, gridWidth * NAME_WIDTH_SHARE);
  return Math.max(1, Math.floor((gridWidth - nameWidth) / COLUMN_WIDTH));
}
