import { getFinishDay } from '../../calendar/instant';
import { estimateTextWidth } from '../../gantt/text-width';
import { createFrame, paginateBlocks, type DocumentBlock, type DocumentFrame } from '../../print/document/paginate';
import { createHeaderBlock, createRowBlock, type DocumentColumn } from '../../print/document/table-blocks';
import { createTitleBlocks } from '../../print/document/text-blocks';
import type { PagedDocument, SceneLayer, ScenePath, SceneText } from '../../print/page-scene';
import type { PaperName } from '../../print/print-layout';
import type { ScheduledTask } from '../../schedule/types';
import { getDayOfMonth, type DisplayFormat } from '../../text/display-format';
import { createColumnLines, createLabel } from '../chart-shapes';
import { joinDetails } from '../plain-text';
import { buildCellPaths, LEGEND_ITEMS, type CellSize } from './day-cells';
import { describeLookAhead, describeRow, describeStatus, getLookAheadTitle } from './describe-look-ahead';
import { listDayKinds, type LookAhead } from './look-ahead';

const MAX_GRID_WIDTH = 315;
const MAX_CELL_WIDTH = 26;
const CELL_HEIGHT = 10;
const MAX_LINE_COUNT = 6;
const CELL_TOP = 3.5;
/** Holds the weeks and the day numbers, above the row of column titles. */
const WEEK_HEADER_HEIGHT = 14;
const DAY_FONT_SIZE = 5.5;
const LABEL_FONT_SIZE = 7.5;

interface Grid {
  frame: DocumentFrame;
  left: number;
  cellSize: CellSize;
  /** The last one is the space for the day cells. */
  columns: DocumentColumn[];
}

function createGrid(frame: DocumentFrame, { days, worker }: LookAhead): Grid {
  const cellWidth = Math.min(MAX_CELL_WIDTH, MAX_GRID_WIDTH / days.length);
  const width = cellWidth * days.length;
  return {
    frame,
    left: frame.right - width,
    cellSize: { width: cellWidth, height: CELL_HEIGHT },
    columns: [
      { title: 'Task' },
      { title: worker === null ? 'When and who' : 'When', width: 116 },
      { title: 'Status' },
      { title: '', width },
    ],
  };
}

function movePaths(paths: ScenePath[], x: number, y: number): ScenePath[] {
  return paths.map((path) => ({ ...path, origin: { x, y } }));
}

function buildWeekLines({ left, cellSize }: Grid, { days }: LookAhead, top: number, bottom: number): ScenePath {
  const lineXs = days.flatMap((_day, index) => (index % 7 === 0 ? left + index * cellSize.width : []));
  return createColumnLines(lineXs, top, bottom);
}

function createGridHeader(grid: Grid, lookAhead: LookAhead, format: DisplayFormat): DocumentBlock {
  const titles = createHeaderBlock(grid.frame, grid.columns);
  const height = WEEK_HEADER_HEIGHT + titles.height;

  function buildDayTexts(top: number): SceneText[] {
    return lookAhead.days.flatMap((day, index) => {
      const left = grid.left + index * grid.cellSize.width;
      const style = {
        x: left + grid.cellSize.width / 2,
        fontSize: DAY_FONT_SIZE,
        color: 'textSecondary',
        anchor: 'middle',
      } as const;
      const texts: SceneText[] = [
        { ...style, y: top + height - 10, text: format.formatNarrowWeekday(day) },
        { ...style, y: top + height - 3, text: String(getDayOfMonth(day)) },
      ];
      if (index % 7 > 0) return texts;
      const text = format.formatDayRangeWithoutYear(day, day);
      return [...texts, { text, x: left + 3, y: top + 8, fontSize: LABEL_FONT_SIZE, color: 'text', isBold: true }];
    });
  }

  function buildLayer(top: number): SceneLayer {
    const { paths, texts } = titles.buildLayer(top + WEEK_HEADER_HEIGHT);
    return {
      paths: [...paths, buildWeekLines(grid, lookAhead, top, top + height)],
      texts: [...texts, ...buildDayTexts(top)],
    };
  }

  return { height, marginTop: 6, isKeptWithNext: true, buildLayer };
}

function createTaskBlock(grid: Grid, lookAhead: LookAhead, node: ScheduledTask, format: DisplayFormat): DocumentBlock {
  const row = describeRow(lookAhead, node, format);
  const readinessColor = row.readiness.isReady ? 'green' : 'textSecondary';
  const { height, buildLayer } = createRowBlock(grid.frame, grid.columns, [
    { text: row.name, isBold: true, fontSize: 8.5, maxLineCount: MAX_LINE_COUNT },
    { text: joinDetails([row.dates, row.workers]), fontSize: 8, maxLineCount: MAX_LINE_COUNT },
    {
      text: describeStatus(row),
      color: row.isOverdue ? 'red' : readinessColor,
      fontSize: 8,
      maxLineCount: MAX_LINE_COUNT,
    },
  ]);
  return {
    height,
    buildLayer(top) {
      const { paths, texts } = buildLayer(top);
      const cellPaths = buildCellPaths(listDayKinds(lookAhead, node), node.isCritical, grid.cellSize);
      const weekLines = buildWeekLines(grid, lookAhead, top, top + height);
      return { paths: [...paths, weekLines, ...movePaths(cellPaths, grid.left, top + CELL_TOP)], texts };
    },
  };
}

function createLegendBlock(frame: DocumentFrame): DocumentBlock {
  const cellSize = { width: CELL_HEIGHT + 2, height: CELL_HEIGHT };

  function buildLayer(top: number): SceneLayer {
    const layer: SceneLayer = { paths: [], texts: [] };
    const y = top + CELL_HEIGHT / 2;
    let left = frame.left;
    for (const { label, kind, isCritical } of LEGEND_ITEMS) {
      const x = left + cellSize.width + 3;
      layer.paths.push(...movePaths(buildCellPaths([kind], isCritical, cellSize), left, top));
      layer.texts.push(createLabel(label, { x, y }, { fontSize: LABEL_FONT_SIZE, color: 'textSecondary' }));
      left = x + estimateTextWidth(label, LABEL_FONT_SIZE) + 10;
    }
    return layer;
  }

  return { height: CELL_HEIGHT, marginTop: 8, buildLayer };
}

function createBodyBlocks(frame: DocumentFrame, lookAhead: LookAhead, format: DisplayFormat): DocumentBlock[] {
  const grid = createGrid(frame, lookAhead);
  const header = createGridHeader(grid, lookAhead, format);
  const rows = lookAhead.nodes.map((node) => ({
    ...createTaskBlock(grid, lookAhead, node, format),
    repeatedHeader: header,
  }));
  return [createLegendBlock(frame), header, ...rows];
}

export function buildLookAheadDocument(lookAhead: LookAhead, paper: PaperName, format: DisplayFormat): PagedDocument {
  const { project, scope, name, cutoffInstant } = lookAhead;
  const frame = createFrame(paper, 'landscape');
  const titleBlocks = createTitleBlocks(frame, {
    kind: scope.kind === 'all' ? 'Look-ahead' : `Look-ahead · ${project.name}`,
    title: scope.kind === 'all' ? project.name : name,
    caption: `${describeLookAhead(lookAhead, format)} · progress to ${format.formatDayWithYear(getFinishDay(cutoffInstant))}`,
  });
  return paginateBlocks(frame, getLookAheadTitle(lookAhead), [
    ...titleBlocks,
    ...createBodyBlocks(frame, lookAhead, format),
  ]);
}
