import type { GanttRow } from '../gantt/rows';
import { buildLinePath } from '../gantt/svg-path';
import { fitText } from './fit-text';
import { createHairlines, createRect, getTextBaseline, type SceneLayer, type SceneText } from './page-scene';
import {
  getRowTop,
  HEADER_TOP,
  PAGE_MARGIN,
  ROW_HEIGHT,
  ROWS_TOP,
  type PageContent,
  type PrintLayout,
} from './print-layout';
import {
  CELL_PADDING,
  getIndentWidth,
  getPrintedCellText,
  getRowName,
  TABLE_FONT_SIZE,
  type TableColumn,
} from './table-columns';

function createCell(column: TableColumn, text: string, centerY: number, indentWidth = 0): SceneText {
  const left = PAGE_MARGIN + column.x;
  return {
    text: column.isNumeric ? text : fitText(text, TABLE_FONT_SIZE, column.width - indentWidth - 2 * CELL_PADDING),
    x: column.isNumeric ? left + column.width - CELL_PADDING : left + indentWidth + CELL_PADDING,
    y: getTextBaseline(centerY, TABLE_FONT_SIZE),
    fontSize: TABLE_FONT_SIZE,
    color: column.key === 'name' ? 'text' : 'textSecondary',
    anchor: column.isNumeric ? 'end' : 'start',
  };
}

function buildRowTexts({ project, columns, options }: PrintLayout, row: GanttRow, centerY: number): SceneText[] {
  const isBold = row.kind === 'group' || row.node.isSummary;
  return columns.flatMap((column) => {
    if (column.key === 'name') return { ...createCell(column, getRowName(row), centerY, getIndentWidth(row)), isBold };
    if (row.kind === 'group') return [];
    return createCell(column, getPrintedCellText(project, row.node, column.key, options.format), centerY);
  });
}

/** Returns the task columns and the frame. Their opaque background hides what the chart overdraws at its sides. */
export function buildTableLayer(layout: PrintLayout, { rowIndexes, rowsBottom }: PageContent): SceneLayer {
  const { columns, chartLeft, pageWidth, geometry } = layout;
  const chartRight = pageWidth - PAGE_MARGIN;
  const headerCenterY = (HEADER_TOP + ROWS_TOP) / 2;
  return {
    paths: [
      createRect(0, HEADER_TOP, chartLeft, rowsBottom, 'surface'),
      createRect(chartRight, HEADER_TOP, pageWidth, rowsBottom, 'surface'),
      createRect(PAGE_MARGIN, HEADER_TOP, chartLeft, ROWS_TOP, 'surfaceMuted'),
      createHairlines([
        ...rowIndexes.map((_rowIndex, position) =>
          buildLinePath(PAGE_MARGIN, getRowTop(position), chartLeft, getRowTop(position)),
        ),
        ...[PAGE_MARGIN, chartLeft, chartRight].map((x) => buildLinePath(x, HEADER_TOP, x, rowsBottom)),
        ...[HEADER_TOP, rowsBottom].map((y) => buildLinePath(PAGE_MARGIN, y, chartRight, y)),
      ]),
    ],
    texts: [
      ...columns.map((column): SceneText => ({
        ...createCell(column, column.title, headerCenterY),
        color: 'text',
        isBold: true,
      })),
      ...rowIndexes.flatMap((rowIndex, position) =>
        buildRowTexts(layout, geometry.rows[rowIndex], getRowTop(position) + ROW_HEIGHT / 2),
      ),
    ],
  };
}
