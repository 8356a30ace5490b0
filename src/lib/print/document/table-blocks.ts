import { buildLinePath } from '../../gantt/svg-path';
import { createHairlines, type SceneLayer } from '../page-scene';
import type { DocumentBlock, DocumentFrame } from './paginate';
import { createTextBox, type TextStyle } from './text-blocks';

const COLUMN_GAP = 8;
const ROW_PADDING = 2.5;
const MAX_CELL_LINE_COUNT = 3;
const HEADER_STYLE: TextStyle = { fontSize: 7.5, color: 'textSecondary', isBold: true };

export interface DocumentColumn {
  title: string;
  /** In points. The columns without one share the remaining width. */
  width?: number;
  isRightAligned?: boolean;
}

export type DocumentCell = string | (TextStyle & { text: string; maxLineCount?: number });

function listColumnWidths(frame: DocumentFrame, columns: readonly DocumentColumn[]): number[] {
  const usedWidth = columns.reduce((total, { width = 0 }) => total + width + COLUMN_GAP, -COLUMN_GAP);
  const flexibleWidth = (frame.width - usedWidth) / columns.filter(({ width }) => width === undefined).length;
  return columns.map(({ width = flexibleWidth }) => width);
}

/** Returns one row of wrapped `cells` over a hairline. */
export function createRowBlock(
  frame: DocumentFrame,
  columns: readonly DocumentColumn[],
  cells: readonly DocumentCell[],
): DocumentBlock {
  const widths = listColumnWidths(frame, columns);
  const boxes = cells.map((cell, index) =>
    typeof cell === 'string'
      ? createTextBox(cell, {}, widths[index], MAX_CELL_LINE_COUNT)
      : createTextBox(cell.text, cell, widths[index], cell.maxLineCount ?? MAX_CELL_LINE_COUNT),
  );
  const height = Math.max(...boxes.map((box) => box.height)) + 2 * ROW_PADDING;

  function buildLayer(top: number): SceneLayer {
    let nextLeft = frame.left;
    const texts = boxes.flatMap(({ buildTexts }, index) => {
      const left = nextLeft;
      nextLeft += widths[index] + COLUMN_GAP;
      return columns[index].isRightAligned
        ? buildTexts(left + widths[index], top + ROW_PADDING, 'end')
        : buildTexts(left, top + ROW_PADDING);
    });
    return { paths: [createHairlines([buildLinePath(frame.left, top + height, frame.right, top + height)])], texts };
  }

  return { height, buildLayer };
}

export function createHeaderBlock(frame: DocumentFrame, columns: readonly DocumentColumn[]): DocumentBlock {
  const cells = columns.map(({ title }) => ({ ...HEADER_STYLE, text: title }));
  return { ...createRowBlock(frame, columns, cells), isKeptWithNext: true };
}

/** Returns a header, which repeats on each page, and one block for each of `rows`. */
export function createTableBlocks(
  frame: DocumentFrame,
  columns: readonly DocumentColumn[],
  rows: readonly (readonly DocumentCell[])[],
): DocumentBlock[] {
  const header = createHeaderBlock(frame, columns);
  return [header, ...rows.map((cells) => ({ ...createRowBlock(frame, columns, cells), repeatedHeader: header }))];
}
