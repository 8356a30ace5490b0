import { getBaselineSpans } from '../../analysis/baseline-variance';
import type { WorkingTime } from '../../calendar/working-time';
import { getFillFraction } from '../../gantt/bar-spans';
import { fitText } from '../../gantt/fit-text';
import { getHeaderTicks, TICK_PADDING, type HeaderTick } from '../../gantt/header-ticks';
import { getX, type TimeWindow } from '../../gantt/time-scale';
import type { DocumentBlock, DocumentFrame } from '../../print/document/paginate';
import type { SceneLayer, ScenePath, SceneText } from '../../print/page-scene';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Extent, ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import {
  createBoxes,
  createColumnLines,
  createDiamonds,
  createLabel,
  createLine,
  createRowLines,
  type Box,
} from '../chart-shapes';
import type { WeeklyReport } from './weekly-report';

const NAME_WIDTH = 150;
const FIGURES_WIDTH = 92;
const PERCENT_WIDTH = 30;
const HEADER_HEIGHT = 22;
const ROW_HEIGHT = 16;
const BAR_HEIGHT = 7;
const BASELINE_HEIGHT = 2;
const BAR_RADIUS = 1.5;
const MIN_BAR_WIDTH = 1.5;
const FONT_SIZE = 8;
const TICK_FONT_SIZE = 6.5;
/** The fraction of the plan's length that is added at each end, so that a milestone there is not clipped. */
const PADDING_FRACTION = 0.02;

interface Chart {
  frame: DocumentFrame;
  left: number;
  timeWindow: TimeWindow;
  workingTime: WorkingTime;
  format: DisplayFormat;
}

function createTimeWindow(extents: readonly Extent[], width: number): TimeWindow {
  const firstDay = Math.min(...extents.map(({ startDay }) => startDay));
  const dayCount = Math.max(...extents.map(({ finishDay }) => finishDay)) + 1 - firstDay;
  const paddingDayCount = Math.ceil(dayCount * PADDING_FRACTION);
  return {
    startDay: firstDay - paddingDayCount,
    endDay: firstDay + dayCount + paddingDayCount,
    dayWidth: width / (dayCount + 2 * paddingDayCount),
  };
}

function getChartX({ left, timeWindow }: Chart, day: number): number {
  return left + getX(timeWindow, day);
}

function getBarBox(chart: Chart, { startDay, finishDay }: Extent, top: number, height: number): Box {
  const left = getChartX(chart, startDay);
  return { left, top, width: Math.max(MIN_BAR_WIDTH, getChartX(chart, finishDay + 1) - left), height };
}

function buildRowPaths(chart: Chart, node: ScheduledTask, baselineSpan: Extent | null, top: number): ScenePath[] {
  const barTop = top + (ROW_HEIGHT - BAR_HEIGHT) / 2 - 1;
  const paths: ScenePath[] = [];
  if (baselineSpan !== null) {
    const baselineBox = getBarBox(chart, baselineSpan, barTop + BAR_HEIGHT + 1, BASELINE_HEIGHT);
    paths.push(createBoxes([baselineBox], 'baseline', BAR_RADIUS));
  }
  if (node.task.type === 'milestone') {
    const center = { x: getChartX(chart, node.finishDay + 0.5), y: barTop + BAR_HEIGHT / 2 };
    return [...paths, createDiamonds([center], 'text', BAR_HEIGHT / 2 + 0.5)];
  }
  const box = getBarBox(chart, node, barTop, BAR_HEIGHT);
  const doneBox = { ...box, width: box.width * getFillFraction(chart.workingTime, node) };
  return [...paths, createBoxes([box], 'taskRemaining', BAR_RADIUS), createBoxes([doneBox], 'taskDone', BAR_RADIUS)];
}

function buildRowTexts(
  { frame, format }: Chart,
  { task, finishDay, percentComplete }: ScheduledTask,
  top: number,
): SceneText[] {
  const y = top + ROW_HEIGHT / 2;
  const style = { fontSize: FONT_SIZE, color: 'text' } as const;
  const figureStyle = { ...style, anchor: 'end' } as const;
  return [
    createLabel(fitText(task.name, FONT_SIZE, NAME_WIDTH - 4), { x: frame.left, y }, style),
    createLabel(format.formatShortDay(finishDay), { x: frame.right - PERCENT_WIDTH, y }, figureStyle),
    createLabel(`${percentComplete}%`, { x: frame.right, y }, figureStyle),
  ];
}

function buildAxisLayer(chart: Chart, top: number, bottom: number, weekStart: number): SceneLayer {
  const { frame, left, timeWindow, format } = chart;
  const { major, minor } = getHeaderTicks(timeWindow, { weekStart, format, fontSize: TICK_FONT_SIZE });
  const rowsTop = top + HEADER_HEIGHT;
  const style = { y: rowsTop - 4, fontSize: TICK_FONT_SIZE, color: 'textSecondary' } as const;
  const buildLabel = ({ x, label }: HeaderTick): SceneText => ({ ...style, x: left + x + TICK_PADDING, text: label });
  // The first period starts before `timeWindow`, so its left edge is not a period boundary.
  const tickXs = minor.filter(({ startDay }) => startDay >= timeWindow.startDay).map(({ x }) => left + x);
  return {
    paths: [createRowLines([rowsTop, bottom], frame.left, frame.right), createColumnLines(tickXs, rowsTop - 9, bottom)],
    texts: [
      ...major.map((tick) => ({ ...buildLabel(tick), y: rowsTop - 13, isBold: true })),
      ...minor.map(buildLabel),
      { ...style, x: frame.right - PERCENT_WIDTH, anchor: 'end', isBold: true, text: 'Finish' },
      { ...style, x: frame.right, anchor: 'end', isBold: true, text: 'Done' },
    ],
  };
}

/** Draws one bar for each of `nodes`, which must not be empty, over its baseline, and a line at the report's date. */
export function createPhaseChartBlock(
  frame: DocumentFrame,
  report: WeeklyReport,
  nodes: readonly ScheduledTask[],
  format: DisplayFormat,
): DocumentBlock {
  const baselineSpans = getBaselineSpans(report.project);
  const extents = [...nodes, ...nodes.flatMap(({ index }) => baselineSpans[index] ?? [])];
  const timeWindow = createTimeWindow(extents, frame.width - NAME_WIDTH - FIGURES_WIDTH);
  const { workingTime } = getSchedule(report.project);
  const chart: Chart = { frame, left: frame.left + NAME_WIDTH, timeWindow, workingTime, format };
  const height = HEADER_HEIGHT + nodes.length * ROW_HEIGHT;

  function buildLayer(top: number): SceneLayer {
    const { paths, texts } = buildAxisLayer(chart, top, top + height, report.options.weekStart);
    nodes.forEach((node, rowIndex) => {
      const rowTop = top + HEADER_HEIGHT + rowIndex * ROW_HEIGHT;
      paths.push(...buildRowPaths(chart, node, baselineSpans[node.index], rowTop));
      texts.push(...buildRowTexts(chart, node, rowTop));
    });
    const statusDay = report.period.lastDay + 1;
    if (statusDay >= timeWindow.startDay && statusDay <= timeWindow.endDay) {
      const x = getChartX(chart, statusDay);
      paths.push(
        createLine(
          [top + HEADER_HEIGHT, top + height].map((y) => ({ x, y })),
          'accent',
          1,
        ),
      );
    }
    return { paths, texts };
  }

  return { height, isKeptWithNext: true, buildLayer };
}
