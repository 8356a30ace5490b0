import { estimateTextWidth } from './text-width';

const ELLIPSIS = '…';
/** The fraction of a shortened line that is kept for the end of the text. */
const TAIL_WIDTH_FRACTION = 0.4;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns how many of the leading `characters` fit in `maxWidth`. */
function countFittingCharacters(characters: readonly string[], fontSize: number, maxWidth: number): number {
  let width = 0;
  const overflowIndex = characters.findIndex((character) => {
    width += estimateTextWidth(character, fontSize);
    return width > maxWidth;
  });
  return overflowIndex === -1 ? characters.length : overflowIndex;
}

function getFittingPrefix(text: string, fontSize: number, maxWidth: number): string {
  const characters = [...text];
  return characters.slice(0, countFittingCharacters(characters, fontSize, maxWidth)).join('');
}

/** Returns `text` on one line, truncated with an ellipsis where it would be wider than `maxWidth`. */
export function fitText(text: string, fontSize: number, maxWidth: number): string {
  const line = collapseWhitespace(text);
  if (estimateTextWidth(line, fontSize) <= maxWidth) return line;
  return getFittingPrefix(line, fontSize, maxWidth - estimateTextWidth(ELLIPSIS, fontSize)).trimEnd() + ELLIPSIS;
}

/** Like `fitText`, but removes the middle, because similar names differ at the end. The end starts at a word. */
export function shortenMiddle(text: string, fontSize: number, maxWidth: number): string {
  const line = collapseWhitespace(text);
  if (estimateTextWidth(line, fontSize) <= maxWidth) return line;
  const characters = [...line];
  const tailCount = countFittingCharacters([...characters].reverse(), fontSize, maxWidth * TAIL_WIDTH_FRACTION);
  const fittingTail = characters.slice(characters.length - tailCount).join('');
  const tail = fittingTail.replace(/^\S* (?:[-–—:] )?/, ' ');
  const fittingHead = getFittingPrefix(line, fontSize, maxWidth - estimateTextWidth(ELLIPSIS + tail, fontSize));
  // A fragment of one or two letters is not informative.
  return fittingHead.replace(/ +\S{0,2}$/u, '') + ELLIPSIS + tail;
}

/** Breaks `text` into lines at spaces, or inside a word that is wider than a line. The last line is shortened. */
export function wrapText(text: string, fontSize: number, maxWidth: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  let remainder = collapseWhitespace(text);
  while (lines.length < maxLineCount - 1 && estimateTextWidth(remainder, fontSize) > maxWidth) {
    const prefix = getFittingPrefix(remainder, fontSize, maxWidth);
    const spaceIndex = remainder.lastIndexOf(' ', prefix.length);
    const line = spaceIndex > 0 ? remainder.slice(0, spaceIndex) : prefix;
    lines.push(line);
    remainder = remainder.slice(line.length).trimStart();
  }
  return [...lines, shortenMiddle(remainder, fontSize, maxWidth)];
}
