import { fitText } from '../gantt/fit-text';
import { getBarLabel } from '../gantt/row-text';
import { getOccupiedExtent } from '../gantt/task-shapes';
import { estimateTextWidth } from '../gantt/text-width';
import { getWindowWidth, type TimeWindow } from '../gantt/time-scale';
import type { ScheduledTask } from '../schedule/types';
import { createRect, getTextBaseline, type SceneLayer, type SceneText } from './page-scene';
import type { PageContent, PrintLayout } from './print-layout';

const FONT_SIZE = 6.5;
const MAX_LABEL_WIDTH = 120;
const EDGE_PADDING = 4;

type Label = Pick<SceneText, 'text' | 'x' | 'color'>;

/** Returns the resources after the bar, else before it; or the date of overdue work whose bar is before the range. */
function findLabel(layout: PrintLayout, node: ScheduledTask, timeWindow: TimeWindow): Label | null {
  const { project, options, geometry, timeWindows, referenceDay } = layout;
  const isOverdue = node.isActive && node.percentComplete < 100 && node.finishDay < referenceDay;
  if (isOverdue && timeWindow === timeWindows[0] && node.finishDay < timeWindow.startDay) {
    const text = `‹ Overdue since ${options.format.formatDayWithYear(node.finishDay)}`;
    return { text, x: EDGE_PADDING, color: 'red' };
  }
  const text = fitText(getBarLabel(project, node), FONT_SIZE, MAX_LABEL_WIDTH);
  if (text === '' || node.finishDay < timeWindow.startDay || node.startDay >= timeWindow.endDay) return null;
  const width = estimateTextWidth(text, FONT_SIZE);
  const { left, right } = getOccupiedExtent(geometry, node, timeWindow, width);
  const x = [right, left - width].find((start) => start >= 0 && start + width <= getWindowWidth(timeWindow));
  return x === undefined ? null : { text, x, color: 'textSecondary' };
}

/** Returns the labels beside the bars, each on a background that hides the lines behind it. */
export function buildLabelLayer(layout: PrintLayout, { pageRows, timeWindow }: PageContent): SceneLayer {
  const layer: SceneLayer = { paths: [], texts: [] };
  for (const { rowIndex, top, height } of pageRows) {
    const row = layout.geometry.rows[rowIndex];
    const label = row.kind === 'task' ? findLabel(layout, row.node, timeWindow) : null;
    if (label === null) continue;
    const x = layout.chartLeft + label.x;
    const centerY = top + height / 2;
    const right = x + estimateTextWidth(label.text, FONT_SIZE);
    layer.paths.push(createRect(x - 1, centerY - FONT_SIZE * 0.6, right, centerY + FONT_SIZE * 0.6, 'surface'));
    layer.texts.push({ ...label, x, y: getTextBaseline(centerY, FONT_SIZE), fontSize: FONT_SIZE });
  }
  return layer;
}
