import type { EpochDay } from '../calendar/epoch-day';
import { findDayWithBars, findTopRowIndexForDay } from './row-window';
import { findRowIndex, NO_ROW, type RowList } from './rows';
import type { DaySpan } from './time-scale';
import { getInitialScrollDay, getScrollDayForStart, getVisibleSpan, type Viewport } from './viewport';

export interface ChartPosition {
  scrollDay: number;
  topRowIndex: number;
}

interface OpeningOptions {
  planSpan: DaySpan;
  referenceDay: EpochDay;
  viewport: Viewport;
  visibleRowCount: number;
  /** The task that the chart is opened for. */
  taskIndex?: number;
}

/** The rows shown above the task that the chart is opened for. */
const LEADING_ROW_COUNT = 3;

/** Returns where the chart opens: on a task, else on the reference date's work, else at the top. Bars are in view. */
export function getOpeningPosition(rowList: RowList, options: OpeningOptions): ChartPosition {
  const { planSpan, referenceDay, viewport, visibleRowCount, taskIndex } = options;
  const { rows } = rowList;
  const scrollDay = getInitialScrollDay(planSpan, referenceDay, viewport);
  const visibleSpan = getVisibleSpan(scrollDay, viewport);
  const taskRowIndex = taskIndex === undefined ? NO_ROW : findRowIndex(rowList, taskIndex);

  let topRowIndex = 0;
  if (taskRowIndex !== NO_ROW) {
    topRowIndex = taskRowIndex < visibleRowCount / 2 ? 0 : Math.max(0, taskRowIndex - LEADING_ROW_COUNT);
  } else if (referenceDay > planSpan.startDay && referenceDay < planSpan.endDay) {
    topRowIndex = findTopRowIndexForDay(rows, referenceDay, visibleSpan, visibleRowCount);
  }
  const startDay = findDayWithBars(rows.slice(topRowIndex, topRowIndex + visibleRowCount), visibleSpan);
  return {
    topRowIndex,
    scrollDay: startDay === null ? scrollDay : getScrollDayForStart({ startDay }, viewport.dayWidth),
  };
}
