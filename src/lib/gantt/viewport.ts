import type { EpochDay } from '../calendar/epoch-day';
import { clamp } from '../clamp';
import { ZOOM_LEVELS, type ZoomLevel } from '../model/settings';
import type { Schedule } from '../schedule/types';
import { DAY_WIDTHS, type DaySpan, type TimeWindow } from './time-scale';

/** The visible part of the chart. Its position is a scroll day: the fractional epoch day at its left edge. */
export interface Viewport {
  width: number;
  dayWidth: number;
}

/** The space kept between a bar and the edge of the viewport. */
const EDGE_PADDING = 20;
/** Bounds the bitmap that Android allocates for each row. */
const MAX_WINDOW_MARGIN = 480;

/** Returns the points drawn beyond each side of the viewport, so that a pan reveals finished rows. */
export function getWindowMargin(screenWidth: number): number {
  return Math.min(screenWidth, MAX_WINDOW_MARGIN);
}

export function getTimeWindow(scrollDay: number, { width, dayWidth }: Viewport, margin: number): TimeWindow {
  const startDay = Math.floor(scrollDay - margin / dayWidth);
  return { startDay, endDay: startDay + Math.ceil((width + 2 * margin) / dayWidth) + 1, dayWidth };
}

export function getVisibleSpan(scrollDay: number, { width, dayWidth }: Viewport): DaySpan {
  return { startDay: scrollDay, endDay: scrollDay + width / dayWidth };
}

export function getScheduleSpan({ startDay, finishDay }: Schedule): DaySpan {
  return { startDay, endDay: finishDay + 1 };
}

/** Returns the range of scroll days: it covers the plan and the reference date. */
export function getScrollBounds(
  span: DaySpan,
  referenceDay: EpochDay,
  { width, dayWidth }: Viewport,
): [number, number] {
  const halfDayCount = Math.max(width / 2, EDGE_PADDING) / dayWidth;
  const firstDay = Math.min(span.startDay, referenceDay);
  return [firstDay - halfDayCount, Math.max(span.endDay, referenceDay + 1) - EDGE_PADDING / dayWidth];
}

/** Returns the scroll day that puts `day` a third of the way across, so that most of the viewport shows later dates. */
export function getScrollDayForDate(day: EpochDay, { width, dayWidth }: Viewport): number {
  return day + 0.5 - width / 3 / dayWidth;
}

export function getScrollDayForStart(span: Pick<DaySpan, 'startDay'>, dayWidth: number): number {
  return span.startDay - EDGE_PADDING / dayWidth;
}

/** Returns the scroll day on opening: at the reference date, or at the plan's start when that date is outside it. */
export function getInitialScrollDay(span: DaySpan, referenceDay: EpochDay, viewport: Viewport): number {
  const startScrollDay = getScrollDayForStart(span, viewport.dayWidth);
  const isInPlan = referenceDay >= span.startDay && referenceDay < span.endDay;
  const isNearStart = (referenceDay - startScrollDay) * viewport.dayWidth < viewport.width / 2;
  return isInPlan && !isNearStart ? getScrollDayForDate(referenceDay, viewport) : startScrollDay;
}

/** Returns the nearest scroll day that shows all of `span` or, when it is too long, fills the viewport with it. */
export function getScrollDayToReveal(span: DaySpan, scrollDay: number, { width, dayWidth }: Viewport): number {
  const startScrollDay = getScrollDayForStart(span, dayWidth);
  // The end of a selected bar has a handle, which needs a wider margin.
  const endScrollDay = span.endDay + (2 * EDGE_PADDING - width) / dayWidth;
  return clamp(scrollDay, Math.min(startScrollDay, endScrollDay), Math.max(startScrollDay, endScrollDay));
}

/**
 * Returns the x to zoom around when there is no focal point: that of the first of `days` in view, else a third across.
 */
export function getDefaultFocalX(days: readonly number[], scrollDay: number, { width, dayWidth }: Viewport): number {
  return days.map((day) => (day - scrollDay) * dayWidth).find((x) => x >= 0 && x <= width) ?? width / 3;
}

/** Returns the day width at which `span` fills `width`, up to that of day zoom. */
export function getFitDayWidth(span: DaySpan, width: number): number {
  return Math.min(DAY_WIDTHS.day, Math.max(width - 2 * EDGE_PADDING, EDGE_PADDING) / (span.endDay - span.startDay));
}

/** Returns the next zoom level with wider (`in`) or narrower (`out`) days than `dayWidth`; null at the limit. */
export function findNextZoom(dayWidth: number, direction: 'in' | 'out'): ZoomLevel | null {
  const zoom =
    direction === 'in'
      ? [...ZOOM_LEVELS].reverse().find((level) => DAY_WIDTHS[level] > dayWidth)
      : ZOOM_LEVELS.find((level) => DAY_WIDTHS[level] < dayWidth);
  return zoom ?? null;
}
