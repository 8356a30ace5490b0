import { wrapText } from '../../gantt/fit-text';
import { BOLD_WIDTH_SCALE } from '../../gantt/text-width';
import { getTextBaseline, type PageColorName, type SceneText } from '../page-scene';
import type { DocumentBlock, DocumentFrame } from './paginate';

const LINE_SPACING = 1.35;
const BODY_FONT_SIZE = 9;
const MAX_TITLE_LINE_COUNT = 2;

export interface TextStyle {
  fontSize?: number;
  color?: PageColorName;
  isBold?: boolean;
}

/** Text that is broken into lines. */
export interface TextBox {
  height: number;
  buildTexts(x: number, top: number, anchor?: SceneText['anchor']): SceneText[];
}

function wrapStyledText(text: string, style: TextStyle, width: number, maxLineCount: number): string[] {
  const { fontSize = BODY_FONT_SIZE, isBold } = style;
  return wrapText(text, isBold ? fontSize * BOLD_WIDTH_SCALE : fontSize, width, maxLineCount);
}

function createLinesBox(lines: string[], { fontSize = BODY_FONT_SIZE, color = 'text', isBold }: TextStyle): TextBox {
  const lineHeight = fontSize * LINE_SPACING;
  return {
    height: lines.length * lineHeight,
    buildTexts: (x, top, anchor) =>
      lines.map((text, index) => {
        const y = getTextBaseline(top + (index + 0.5) * lineHeight, fontSize);
        return { text, x, y, fontSize, color, isBold, anchor };
      }),
  };
}

/** Wraps `text` to `width`, and shortens what does not fit in `maxLineCount` lines. */
export function createTextBox(text: string, style: TextStyle, width: number, maxLineCount: number): TextBox {
  return createLinesBox(wrapStyledText(text, style, width, maxLineCount), style);
}

function createBoxBlock({ left }: DocumentFrame, { height, buildTexts }: TextBox): DocumentBlock {
  return { height, buildLayer: (top) => ({ paths: [], texts: buildTexts(left, top) }) };
}

/** The top of a document: what `kind` of document it is, a large `title`, and a `caption` such as its dates. */
export function createTitleBlocks(
  frame: DocumentFrame,
  { kind, title, caption }: { kind: string; title: string; caption: string },
): DocumentBlock[] {
  return [
    createTextBox(kind, { color: 'accent', isBold: true, fontSize: 10 }, frame.width, 1),
    createTextBox(title, { isBold: true, fontSize: 19 }, frame.width, MAX_TITLE_LINE_COUNT),
    createTextBox(caption, { color: 'textSecondary' }, frame.width, MAX_TITLE_LINE_COUNT),
  ].map((box) => createBoxBlock(frame, box));
}

export function createHeadingBlock(frame: DocumentFrame, text: string): DocumentBlock {
  const box = createTextBox(text, { isBold: true, fontSize: 11.5 }, frame.width, 1);
  return { ...createBoxBlock(frame, box), height: box.height + 2, marginTop: 14, isKeptWithNext: true };
}

/** Returns one block for each line, so that a long text continues on the next page. It keeps its line breaks. */
export function createParagraphBlocks(frame: DocumentFrame, text: string, style: TextStyle = {}): DocumentBlock[] {
  return text
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapStyledText(paragraph, style, frame.width, Infinity))
    .map((line, index) => ({
      ...createBoxBlock(frame, createLinesBox([line], style)),
      marginTop: index === 0 ? 3 : 0,
    }));
}
