import { estimateTextWidth } from '../gantt/text-width';

const ELLIPSIS = '…';

/** Returns `text` on one line, cut with an ellipsis where it would be wider than `maxWidth`. */
export function fitText(text: string, fontSize: number, maxWidth: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (estimateTextWidth(line, fontSize) <= maxWidth) return line;
  let fittedText = '';
  let width = estimateTextWidth(ELLIPSIS, fontSize);
  for (const character of line) {
    width += estimateTextWidth(character, fontSize);
    if (width > maxWidth) break;
    fittedText += character;
  }
  return fittedText.trimEnd() + ELLIPSIS;
}
