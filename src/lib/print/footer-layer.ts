import { buildBarPath, buildBaselinePath, buildDeadlinePath, buildProgressPath } from '../gantt/bar-paths';
import type { Shape } from '../gantt/chart-geometry';
import { buildLinePath } from '../gantt/svg-path';
import { estimateTextWidth } from '../gantt/text-width';
import type { TaskType } from '../model/types';
import { paintShape, STATUS_LINE_WIDTH } from './chart-layers';
import { getTextBaseline, type SceneLayer } from './page-scene';
import { PAGE_MARGIN, ROW_HEIGHT, type PrintLayout } from './print-layout';

const FONT_SIZE = 7;
const SYMBOL_WIDTH = 18;
const LABEL_GAP = 5;
const ENTRY_GAP = 10;

/** The legend draws its symbols with the chart's own functions, in a window of two days. */
const SYMBOL_WINDOW = { startDay: 0, endDay: 2, dayWidth: SYMBOL_WIDTH / 2 };
const SYMBOL_EXTENT = { left: 0, right: SYMBOL_WIDTH };

function listLegendEntries({
  project,
  geometry: { metrics },
}: PrintLayout): (Shape & { label: string; shiftY?: number })[] {
  const buildBar = (type: TaskType): string => buildBarPath(type, SYMBOL_EXTENT, SYMBOL_WINDOW, metrics);
  const entries: ReturnType<typeof listLegendEntries> = [
    { label: 'Task', kind: 'task', path: buildBar('task') },
    { label: 'Critical', kind: 'criticalTask', path: buildBar('task') },
    { label: 'Done', kind: 'progress', path: buildProgressPath(SYMBOL_EXTENT, 100, SYMBOL_WINDOW, metrics) },
    { label: 'Summary', kind: 'summary', path: buildBar('summary') },
    { label: 'Milestone', kind: 'milestone', path: buildBar('milestone') },
  ];
  const offCenterY = metrics.halfHeights.task * 1.5;
  if (project.activeBaselineId !== null) {
    const path = buildBaselinePath({ startDay: 0, finishDay: 1 }, SYMBOL_WINDOW, metrics);
    entries.push({ label: 'Baseline', kind: 'baseline', path, shiftY: -offCenterY });
  }
  if (project.tasks.some(({ deadline }) => deadline !== null)) {
    const path = buildDeadlinePath(0, SYMBOL_WINDOW, metrics);
    entries.push({ label: 'Deadline', kind: 'deadline', path, shiftY: offCenterY });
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

  let x = PAGE_MARGIN;
  for (const entry of listLegendEntries(layout)) {
    layer.paths.push(paintShape(entry, { x, y: top + (entry.shiftY ?? 0) }));
    layer.texts.push({ ...textStyle, text: entry.label, x: x + SYMBOL_WIDTH + LABEL_GAP });
    x += SYMBOL_WIDTH + LABEL_GAP + estimateTextWidth(entry.label, FONT_SIZE) + ENTRY_GAP;
  }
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
