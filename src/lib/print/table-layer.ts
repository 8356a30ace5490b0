import { fitText } from '../gantt/fit-text';
import { buildLinePath } from '../gantt/svg-path';
import { createHairlines, createRect, getTextBaseline, type SceneLayer, type SceneText } from './page-scene';
import {
  HEADER_TOP,
  LINE_HEIGHT,
  PAGE_MARGIN,
  ROWS_TOP,
  type PageContent,
  type PageRow,
  type PrintLayout,
} from './print-layout';
import {
  CELL_PADDING,
  getCellLines,
  getIndentWidth,
  isBoldRow,
  TABLE_FONT_SIZE,
  type TableColumn,
} from './table-columns';

function createCell(column: TableColumn, text: string, centerY: number, indentWidth = 0): SceneText {
  const left = PAGE_MARGIN + column.x;
  return {
    text,
    x: column.isNumeric ? left + column.width - CELL_PADDING : left + indentWidth + CELL_PADDING,
    y: getTextBaseline(centerY, TABLE_FONT_SIZE),
    fontSize: TABLE_FONT_SIZE,
    color: column.key === 'name' ? 'text' : 'textSecondary',
    anchor: column.isNumeric ? 'end' : 'start',
  };
}

function buildRowTexts({ project, columns, options, geometry }: PrintLayout, pageRow: PageRow): SceneText[] {
  const row = geometry.rows[pageRow.rowIndex];
  return columns.flatMap((column) => {
    const isName = column.key === 'name';
    const lines = getCellLines(project, row, column, options.format);
    const firstCenterY = pageRow.top + (pageRow.height - (lines.length - 1) * LINE_HEIGHT) / 2;
    return lines.map((line, index) => ({
      ...createCell(column, line, firstCenterY + index * LINE_HEIGHT, isName ? getIndentWidth(row) : 0),
      isBold: isName && isBoldRow(row),
      isStruck: isName && row.kind === 'task' && !row.node.isActive,
    }));
  });
}

/** Returns the task columns and the frame. Their opaque background hides what the chart overdraws at its sides. */
export function buildTableLayer(layout: PrintLayout, { pageRows, rowsBottom }: PageContent): SceneLayer {
  const { columns, chartLeft, pageWidth } = layout;
  const chartRight = pageWidth - PAGE_MARGIN;
  const headerCenterY = (HEADER_TOP + ROWS_TOP) / 2;
  return {
    paths: [
      createRect(0, HEADER_TOP, chartLeft, rowsBottom, 'surface'),
      createRect(chartRight, HEADER_TOP, pageWidth, rowsBottom, 'surface'),
      createRect(PAGE_MARGIN, HEADER_TOP, chartLeft, ROWS_TOP, 'surfaceMuted'),
      createHairlines([
        ...pageRows.map(({ top }) => buildLinePath(PAGE_MARGIN, top, chartLeft, top)),
        ...[PAGE_MARGIN, chartLeft, chartRight].map((x) => buildLinePath(x, HEADER_TOP, x, rowsBottom)),
        ...[HEADER_TOP, rowsBottom].map((y) => buildLinePath(PAGE_MARGIN, y, chartRight, y)),
      ]),
    ],
    texts: [
      ...columns.map((column): SceneText => ({
        ...createCell(column, fitText(column.title, TABLE_FONT_SIZE, column.width - CELL_PADDING), headerCenterY),
        color: 'text',
        isBold: true,
      })),
      ...pageRows.flatMap((pageRow) => buildRowTexts(layout, pageRow)),
    ],
  };
}
