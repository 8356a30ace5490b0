import type { EpochDay } from '../calendar/epoch-day';
import { clamp } from '../clamp';
import type { TaskType } from '../model/types';
import type { RowMetrics } from './row-metrics';
import { buildDiamondPath, buildPolygonPath, buildRoundedRectPath } from './svg-path';
import { getWindowWidth, getX, type DaySpan, type TimeWindow } from './time-scale';

/** A shape is clipped this far outside the window, so that its clipped end and outline do not show. */
const OVERDRAW = 16;

export interface Extent {
  left: number;
  right: number;
}

/** Returns the x range of a bar, which may lie outside the window. */
export function getBarExtent(type: TaskType, span: DaySpan, timeWindow: TimeWindow, metrics: RowMetrics): Extent {
  const left = getX(timeWindow, span.startDay);
  if (type !== 'milestone') return { left, right: Math.max(getX(timeWindow, span.endDay), left + metrics.minBarWidth) };
  return { left: left - metrics.halfHeights.milestone, right: left + metrics.halfHeights.milestone };
}

/** Clips `extent` to the window and its overdraw. The result is empty when `extent` is outside. */
export function clipExtent({ left, right }: Extent, timeWindow: TimeWindow): Extent {
  const maxX = getWindowWidth(timeWindow) + OVERDRAW;
  return { left: clamp(left, -OVERDRAW, maxX), right: clamp(right, -OVERDRAW, maxX) };
}

function buildBracketPath({ left, right }: Extent, { centerY, halfHeights }: RowMetrics): string {
  const top = centerY - halfHeights.summary;
  const bottom = centerY + halfHeights.summary * 0.7;
  const tipSize = halfHeights.summary * 2.6;
  const tipWidth = Math.min(tipSize, (right - left) / 2);
  return buildPolygonPath([
    [left, top],
    [right, top],
    [right, bottom + tipSize],
    [right - tipWidth, bottom],
    [left + tipWidth, bottom],
    [left, bottom + tipSize],
  ]);
}

function buildTaskPath(extent: Extent, { centerY, halfHeights, cornerRadius }: RowMetrics, endRadius: number): string {
  const rect = { ...extent, top: centerY - halfHeights.task, bottom: centerY + halfHeights.task };
  return buildRoundedRectPath(rect, cornerRadius, endRadius);
}

/** Returns a task's rounded bar, a summary's bracket or a milestone's diamond; empty outside the window. */
export function buildBarPath(type: TaskType, extent: Extent, timeWindow: TimeWindow, metrics: RowMetrics): string {
  const clipped = clipExtent(extent, timeWindow);
  if (clipped.left === clipped.right) return '';
  if (type === 'task') return buildTaskPath(clipped, metrics, metrics.cornerRadius);
  if (type === 'summary') return buildBracketPath(clipped, metrics);
  return buildDiamondPath((extent.left + extent.right) / 2, metrics.centerY, metrics.halfHeights.milestone);
}

/** Returns the completed part of a task's bar. */
export function buildProgressPath(
  { left, right }: Extent,
  fillFraction: number,
  timeWindow: TimeWindow,
  metrics: RowMetrics,
): string {
  const progressX = left + (right - left) * fillFraction;
  const clipped = clipExtent({ left, right: progressX }, timeWindow);
  if (clipped.left === clipped.right) return '';
  return buildTaskPath(clipped, metrics, Math.max(0, metrics.cornerRadius - (right - progressX)));
}

/** Returns the thin bar under a task's own. */
export function buildBaselinePath(extent: Extent, timeWindow: TimeWindow, metrics: RowMetrics): string {
  const clipped = clipExtent(extent, timeWindow);
  if (clipped.left === clipped.right) return '';
  const thickness = metrics.halfHeights.task / 3;
  const top = metrics.centerY + metrics.halfHeights.task + thickness / 2;
  return buildRoundedRectPath({ ...clipped, top, bottom: top + thickness }, thickness / 2);
}

/** Returns the metrics of the lower bar of a task that spans its links. */
export function getSpanningMetrics(metrics: RowMetrics): RowMetrics {
  return { ...metrics, halfHeights: { ...metrics.halfHeights, task: metrics.halfHeights.task * 0.4 } };
}

/** Returns a post at each end of a pinned bar. */
export function buildPinPath({ left, right }: Extent, timeWindow: TimeWindow, metrics: RowMetrics): string {
  const { centerY, halfHeights, barHeight } = metrics;
  const halfWidth = barHeight / 12;
  const [top, bottom] = [centerY - halfHeights.task - halfWidth, centerY + halfHeights.task + halfWidth];
  return [left, right]
    .filter((x) => x >= 0 && x <= getWindowWidth(timeWindow))
    .map((x) => buildRoundedRectPath({ left: x - halfWidth, right: x + halfWidth, top, bottom }, halfWidth))
    .join('');
}

/** Returns the thin line that joins the two parts of a paused bar. */
export function buildPausePath(gap: Extent, timeWindow: TimeWindow, { centerY, barHeight }: RowMetrics): string {
  const clipped = clipExtent(gap, timeWindow);
  const halfHeight = barHeight / 28;
  if (clipped.left === clipped.right) return '';
  return buildRoundedRectPath({ ...clipped, top: centerY - halfHeight, bottom: centerY + halfHeight }, 0);
}

/** Returns the hollow that `span` makes inside `bar`: all of its height, or for `partial` the upper half. */
export function buildDaysOffPath(
  span: DaySpan,
  coverage: 'full' | 'partial',
  bar: Extent,
  timeWindow: TimeWindow,
  { centerY, halfHeights, barHeight }: RowMetrics,
): string {
  const inset = barHeight / 16;
  const left = Math.max(getX(timeWindow, span.startDay), bar.left + inset);
  const right = Math.min(getX(timeWindow, span.endDay), bar.right - inset);
  const bottom = coverage === 'full' ? centerY + halfHeights.task - inset : centerY;
  return right <= left ? '' : buildRoundedRectPath({ left, right, top: centerY - halfHeights.task + inset, bottom }, 0);
}

/** Returns a marker that points down at the end of `deadlineDay`, from the top edge of the bar. */
export function buildDeadlinePath(deadlineDay: EpochDay, timeWindow: TimeWindow, metrics: RowMetrics): string {
  if (deadlineDay < timeWindow.startDay || deadlineDay >= timeWindow.endDay) return '';
  const x = getX(timeWindow, deadlineDay + 1);
  const size = metrics.halfHeights.task * 0.6;
  const tipY = metrics.centerY - metrics.halfHeights.task + size;
  return buildPolygonPath([
    [x - size, tipY - size * 1.5],
    [x + size, tipY - size * 1.5],
    [x, tipY],
  ]);
}
