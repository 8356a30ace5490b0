import { fitText } from '../../gantt/fit-text';
import type { PagedDocument, SceneLayer } from '../page-scene';
import { PAPER_SIZES, PAPER_SLACK, type PaperName } from '../print-layout';

const MARGIN = 40;
const FOOTER_HEIGHT = 20;
const FOOTER_FONT_SIZE = 7.5;
const PAGE_NUMBER_WIDTH = 80;

/** The paper and the column of content on it, in points. */
export interface DocumentFrame {
  paperSize: PagedDocument['paperSize'];
  left: number;
  right: number;
  width: number;
}

/** A strip across the frame that a page break never divides. */
export interface DocumentBlock {
  height: number;
  /** Omitted at the top of a page. */
  marginTop?: number;
  /** Moves the block to the next page together with the block after it. */
  isKeptWithNext?: boolean;
  /** Drawn above the block when it starts a page, as a table's header is. */
  repeatedHeader?: DocumentBlock;
  buildLayer(top: number): SceneLayer;
}

interface PositionedBlock {
  block: DocumentBlock;
  top: number;
}

export function createFrame(paper: PaperName, orientation: 'portrait' | 'landscape' = 'portrait'): DocumentFrame {
  const { width: longSide, height: shortSide } = PAPER_SIZES[paper];
  const paperSize =
    orientation === 'portrait' ? { width: shortSide, height: longSide } : { width: longSide, height: shortSide };
  return { paperSize, left: MARGIN, right: paperSize.width - MARGIN, width: paperSize.width - 2 * MARGIN };
}

/** Returns the height of the block at `firstIndex` and of those that are kept with it, margins included. */
function getGroupHeight(blocks: readonly DocumentBlock[], firstIndex: number): number {
  let height = 0;
  for (let index = firstIndex; index < blocks.length; index++) {
    height += (blocks[index].marginTop ?? 0) + blocks[index].height;
    if (!blocks[index].isKeptWithNext) break;
  }
  return height;
}

function positionBlocks(blocks: readonly DocumentBlock[], maxBottom: number): PositionedBlock[][] {
  const pages: PositionedBlock[][] = [[]];
  let bottom = MARGIN;

  function appendBlock(block: DocumentBlock): void {
    const page = pages[pages.length - 1];
    const top = page.length === 0 ? MARGIN : bottom + (block.marginTop ?? 0);
    page.push({ block, top });
    bottom = top + block.height;
  }

  blocks.forEach((block, index) => {
    const requiredHeight = blocks[index - 1]?.isKeptWithNext ? block.height : getGroupHeight(blocks, index);
    if (index > 0 && bottom + requiredHeight > maxBottom) {
      pages.push([]);
      if (block.repeatedHeader !== undefined) appendBlock(block.repeatedHeader);
    }
    appendBlock(block);
  });
  return pages;
}

function buildFooterLayer(frame: DocumentFrame, y: number, title: string, pageLabel: string): SceneLayer {
  const style = { y, fontSize: FOOTER_FONT_SIZE, color: 'textSecondary' } as const;
  return {
    paths: [],
    texts: [
      { ...style, x: frame.left, text: fitText(title, FOOTER_FONT_SIZE, frame.width - PAGE_NUMBER_WIDTH) },
      { ...style, x: frame.right, anchor: 'end', text: pageLabel },
    ],
  };
}

/** Flows `blocks` down as many pages as they need. Each page's footer has `title` and the page number. */
export function paginateBlocks(frame: DocumentFrame, title: string, blocks: readonly DocumentBlock[]): PagedDocument {
  const { paperSize } = frame;
  const height = paperSize.height - PAPER_SLACK;
  const footerY = height - MARGIN / 2;
  const pages = positionBlocks(blocks, footerY - FOOTER_HEIGHT);
  return {
    title,
    paperSize,
    pageCount: pages.length,
    buildPage: (pageIndex) => ({
      width: paperSize.width,
      height,
      layers: [
        ...pages[pageIndex].map(({ block, top }) => block.buildLayer(top)),
        buildFooterLayer(frame, footerY, title, `Page ${pageIndex + 1} of ${pages.length}`),
      ],
    }),
  };
}
