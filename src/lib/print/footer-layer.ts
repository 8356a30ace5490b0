import {
  buildBarPath,
  buildBaselinePath,
  buildDeadlinePath,
  buildPinPath,
  getSpanningMetrics,
} from '../gantt/bar-paths';
import { shortenMiddle } from '../gantt/fit-text';
import { SERIES_NAMES, type Shape } from '../gantt/shape-paints';
import { buildLinePath } from '../gantt/svg-path';
import { estimateTextWidth } from '../gantt/text-width';
import { getActiveBaseline } from '../model/records';
import type { TaskType } from '../model/types';
import { paintShape, STATUS_LINE_WIDTH } from './chart-layers';
import { getTextBaseline, type SceneLayer } from './page-scene';
import { COLOR_LEGEND_LINE_COUNT, LEGEND_LINE_HEIGHT, PAGE_MARGIN, ROW_HEIGHT, type PrintLayout } from './print-layout';

const FONT_SIZE = 7;
const SYMBOL_WIDTH = 14;
const LABEL_GAP = 5;
const ENTRY_GAP = 10;
const COLORS_PER_LINE = Math.ceil(SERIES_NAMES.length / COLOR_LEGEND_LINE_COUNT);
const MAX_SHAPE_LABEL_WIDTH = 80;

/** The legend draws its symbols with the chart's own functions, in a window of two days. */
const SYMBOL_WINDOW = { startDay: 0, endDay: 2, dayWidth: SYMBOL_WIDTH / 2 };
const SYMBOL_EXTENT = { left: 0, right: SYMBOL_WIDTH };

interface LegendSymbol extends Shape {
  label: string;
  shiftY?: number;
}

function listColorSymbols({ geometry: { metrics, barColors } }: PrintLayout): LegendSymbol[] {
  const path = buildBarPath('task', SYMBOL_EXTENT, SYMBOL_WINDOW, metrics);
  return (barColors?.legend ?? []).map((entry) => ({ ...entry, kind: 'task', path }));
}

function listShapeSymbols({ project, geometry: { metrics, barColors } }: PrintLayout): LegendSymbol[] {
  const buildBar = (type: TaskType): string => buildBarPath(type, SYMBOL_EXTENT, SYMBOL_WINDOW, metrics);
  const taskSymbols: LegendSymbol[] = [
    { label: 'Task', kind: 'task', path: buildBar('task') },
    { label: 'Critical', kind: 'criticalTask', path: buildBar('task') },
  ];
  const outlineSymbol: LegendSymbol = { label: 'Critical', kind: 'criticalOutline', path: buildBar('task') };
  const entries: LegendSymbol[] = [
    ...(barColors === null ? taskSymbols : [outlineSymbol]),
    { label: 'Done', kind: 'progress', path: buildBar('task'), series: barColors === null ? undefined : 'grey' },
    { label: 'Summary', kind: 'summary', path: buildBar('summary') },
    { label: 'Milestone', kind: 'milestone', path: buildBar('milestone') },
  ];
  const baseline = getActiveBaseline(project);
  if (baseline !== null) {
    const path = buildBaselinePath(SYMBOL_EXTENT, SYMBOL_WINDOW, metrics);
    entries.push({ label: baseline.name, kind: 'baseline', path, shiftY: -metrics.halfHeights.task * 1.3 });
  }
  if (project.tasks.some(({ pinnedDates }) => pinnedDates !== null)) {
    entries.push({ label: 'Pinned', kind: 'pin', path: buildPinPath(SYMBOL_EXTENT, SYMBOL_WINDOW, metrics) });
  }
  if (project.tasks.some(({ spanKind }) => spanKind !== null)) {
    const path = buildBarPath('task', SYMBOL_EXTENT, SYMBOL_WINDOW, getSpanningMetrics(metrics));
    entries.push({ label: 'Spans its links', kind: 'task', path });
  }
  if (project.tasks.some(({ isActive }) => !isActive)) {
    entries.push({ label: 'Inactive', kind: 'inactive', path: buildBar('task') });
  }
  if (project.tasks.some(({ deadline }) => deadline !== null)) {
    const path = buildDeadlinePath(0, SYMBOL_WINDOW, metrics);
    entries.push({ label: 'Deadline', kind: 'deadline', path, shiftY: metrics.halfHeights.task });
  }
  return entries;
}

/** Returns the legend and the page number. */
export function buildFooterLayer(layout: PrintLayout, pageIndex: number): SceneLayer {
  const { project, options, pageWidth, pageHeight, pageCount } = layout;
  const top = pageHeight - PAGE_MARGIN - ROW_HEIGHT / 2;
  const textStyle = {
    y: getTextBaseline(top + ROW_HEIGHT / 2, FONT_SIZE),
    fontSize: FONT_SIZE,
    color: 'textSecondary',
  } as const;
  const layer: SceneLayer = { paths: [], texts: [] };

  /** Returns the x after the last symbol. */
  function addSymbols(symbols: readonly LegendSymbol[], offsetY: number, maxLabelWidth: number): number {
    let symbolX = PAGE_MARGIN;
    for (const symbol of symbols) {
      const text = shortenMiddle(symbol.label, FONT_SIZE, maxLabelWidth);
      layer.paths.push(paintShape(symbol, { x: symbolX, y: top + offsetY + (symbol.shiftY ?? 0) }));
      layer.texts.push({ ...textStyle, text, x: symbolX + SYMBOL_WIDTH + LABEL_GAP, y: textStyle.y + offsetY });
      symbolX += SYMBOL_WIDTH + LABEL_GAP + estimateTextWidth(text, FONT_SIZE) + ENTRY_GAP;
    }
    return symbolX;
  }

  const colorSymbols = listColorSymbols(layout);
  const maxColorLabelWidth = (pageWidth - 2 * PAGE_MARGIN) / COLORS_PER_LINE - SYMBOL_WIDTH - LABEL_GAP - ENTRY_GAP;
  const colorLineCount = Math.ceil(colorSymbols.length / COLORS_PER_LINE);
  for (let line = 0; line < colorLineCount; line++) {
    const lineSymbols = colorSymbols.slice(line * COLORS_PER_LINE, (line + 1) * COLORS_PER_LINE);
    addSymbols(lineSymbols, (line - colorLineCount) * LEGEND_LINE_HEIGHT, maxColorLabelWidth);
  }
  const x = addSymbols(listShapeSymbols(layout), 0, MAX_SHAPE_LABEL_WIDTH);
  const statusLinePath = buildLinePath(x + LABEL_GAP, top + 3, x + LABEL_GAP, top + ROW_HEIGHT - 3);
  layer.paths.push({ path: statusLinePath, stroke: 'accent', strokeWidth: STATUS_LINE_WIDTH });
  layer.texts.push({ ...textStyle, text: project.statusDate === null ? 'Today' : 'Status date', x: x + 2 * LABEL_GAP });

  if (options.paper !== 'image') {
    layer.texts.push({
      ...textStyle,
      text: `Page ${pageIndex + 1} of ${pageCount}`,
      x: pageWidth - PAGE_MARGIN,
      anchor: 'end',
    });
  }
  return layer;
}
