import { getBaselineSpans } from '../analysis/baseline-variance';
import { isFinishAfter } from '../analysis/due-dates';
import { toEpochDay } from '../calendar/epoch-day';
import type { Instant } from '../calendar/instant';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { BarColors } from './bar-colors';
import { findPauseSpan, getDaysOff } from './bar-gaps';
import {
  buildBarPath,
  buildBaselinePath,
  buildDaysOffPath,
  buildDeadlinePath,
  buildPausePath,
  buildPinPath,
  buildProgressPath,
  getBarExtent,
  getSpanningMetrics,
  type Extent,
} from './bar-paths';
import { getBarSpan, getFillFraction, getTaskSpan } from './bar-spans';
import type { RowMetrics } from './row-metrics';
import type { Shape, ShapeKind } from './shape-paints';
import { getX, type TimeWindow } from './time-scale';

/** What the bars of one chart share. */
export interface BarContext {
  project: Project;
  metrics: RowMetrics;
  barColors: BarColors | null;
  cutoffInstant: Instant;
}

function getTaskExtent({ project, metrics }: BarContext, node: ScheduledTask, timeWindow: TimeWindow): Extent {
  return getBarExtent(node.task.type, getTaskSpan(getSchedule(project), node.index), timeWindow, metrics);
}

function getMilestoneKind({ isCritical, percentComplete }: ScheduledTask): ShapeKind {
  if (percentComplete === 100) return 'completedMilestone';
  return isCritical ? 'criticalMilestone' : 'milestone';
}

/** Returns the parts of a task's bar: one, or the two around a pause. */
function listSegments(context: BarContext, node: ScheduledTask, timeWindow: TimeWindow): Extent[] {
  const { left, right } = getTaskExtent(context, node, timeWindow);
  const pause = findPauseSpan(getSchedule(context.project).workingTime, node, context.cutoffInstant);
  if (pause === null) return [{ left, right }];
  const { minBarWidth } = context.metrics;
  const gapLeft = Math.max(getX(timeWindow, pause.startDay), left + minBarWidth);
  const gapRight = Math.min(getX(timeWindow, pause.endDay), right - minBarWidth);
  if (gapRight <= gapLeft) return [{ left, right }];
  return [
    { left, right: gapLeft },
    { left: gapRight, right },
  ];
}

/** Returns the bar of a task that has a duration, with its progress, pause and days off. */
function getWorkShapes(context: BarContext, node: ScheduledTask, timeWindow: TimeWindow): Shape[] {
  const metrics = node.task.spanKind === null ? context.metrics : getSpanningMetrics(context.metrics);
  const segments = listSegments(context, node, timeWindow);
  const [firstSegment, secondSegment] = segments;
  const path = segments.map((segment) => buildBarPath('task', segment, timeWindow, metrics)).join('');
  const projectTime = getSchedule(context.project).workingTime;
  // All the work that is done lies before a pause.
  const fillFraction = secondSegment !== undefined && node.percentComplete > 0 ? 1 : getFillFraction(projectTime, node);
  const series = context.barColors?.taskSeries[node.index];
  const isRed = node.isCritical && series === undefined;

  const { fullSpans, partialSpans } = getDaysOff(projectTime, node, timeWindow);
  const daysOffPaths = segments.flatMap((segment) => [
    ...fullSpans.map((span) => buildDaysOffPath(span, 'full', segment, timeWindow, metrics)),
    ...partialSpans.map((span) => buildDaysOffPath(span, 'partial', segment, timeWindow, metrics)),
  ]);
  const gap = secondSegment && { left: firstSegment.right, right: secondSegment.left };
  return [
    { kind: 'pause', path: gap === undefined ? '' : buildPausePath(gap, timeWindow, metrics) },
    { kind: isRed ? 'criticalTask' : 'task', path, series },
    {
      kind: isRed ? 'criticalProgress' : 'progress',
      path: buildProgressPath(firstSegment, fillFraction, timeWindow, metrics),
      series,
    },
    { kind: 'daysOff', path: daysOffPaths.join('') },
    { kind: 'criticalOutline', path: node.isCritical && !isRed ? path : '' },
  ];
}

function getBaselineShape({ project, metrics }: BarContext, node: ScheduledTask, timeWindow: TimeWindow): Shape {
  const { type } = node.task;
  const dates = type === 'summary' ? null : getBaselineSpans(project)[node.index];
  if (dates === null) return { kind: 'baseline', path: '' };
  const span = getBarSpan(getSchedule(project).workingTime, dates);
  // A milestone's baseline marks where its diamond was, also when its dates have no time and cover their day.
  const drawnSpan = type === 'milestone' ? { startDay: span.endDay, endDay: span.endDay } : span;
  const extent = getBarExtent(type, drawnSpan, timeWindow, metrics);
  return { kind: 'baseline', path: buildBaselinePath(extent, timeWindow, metrics) };
}

/** Returns all that a task draws, back to front. A shape with nothing to draw has an empty path. */
export function getTaskShapes(context: BarContext, node: ScheduledTask, timeWindow: TimeWindow): Shape[] {
  const { metrics } = context;
  const { type, deadline, pinnedDates } = node.task;
  const extent = getTaskExtent(context, node, timeWindow);
  const buildOutline = (): string => buildBarPath(type, extent, timeWindow, metrics);
  if (!node.isActive) return [{ kind: 'inactive', path: buildOutline() }];

  const barShapes: Shape[] =
    type === 'task'
      ? getWorkShapes(context, node, timeWindow)
      : [{ kind: type === 'summary' ? 'summary' : getMilestoneKind(node), path: buildOutline() }];
  return [
    getBaselineShape(context, node, timeWindow),
    ...barShapes,
    { kind: 'pin', path: pinnedDates === null ? '' : buildPinPath(extent, timeWindow, metrics) },
    {
      kind: deadline !== null && isFinishAfter(node, deadline) ? 'missedDeadline' : 'deadline',
      path: deadline === null ? '' : buildDeadlinePath(toEpochDay(deadline), timeWindow, metrics),
    },
  ];
}

/** Returns the bars of the children of `summary` for one row, merged into one shape for each kind and series. */
export function getOccurrenceShapes(context: BarContext, summary: ScheduledTask, timeWindow: TimeWindow): Shape[] {
  const layers = new Map<string, { zIndex: number; shape: Shape }>();
  for (const node of summary.children) {
    if (node.finishDay < timeWindow.startDay - 1 || node.startDay > timeWindow.endDay) continue;
    getTaskShapes(context, node, timeWindow).forEach((shape, zIndex) => {
      const key = `${shape.kind}:${shape.series}`;
      layers.set(key, { zIndex, shape: { ...shape, path: (layers.get(key)?.shape.path ?? '') + shape.path } });
    });
  }
  return [...layers.values()].sort((first, second) => first.zIndex - second.zIndex).map(({ shape }) => shape);
}

/** Returns the x range that a task's bar and its links occupy, and its deadline when a label would cover that. */
export function getOccupiedExtent(
  context: BarContext,
  node: ScheduledTask,
  timeWindow: TimeWindow,
  labelWidth: number,
): Extent {
  const { linkStubLength, arrowLength } = context.metrics;
  const { left, right } = getTaskExtent(context, node, timeWindow);
  const { deadline } = node.task;
  const deadlineX = deadline === null ? right : getX(timeWindow, toEpochDay(deadline) + 1);
  const isDeadlineNear = deadlineX > right && deadlineX < right + labelWidth + 3 * linkStubLength;
  return {
    left: left - 2 * linkStubLength - arrowLength,
    right: (isDeadlineNear ? deadlineX : right) + 2 * linkStubLength,
  };
}
