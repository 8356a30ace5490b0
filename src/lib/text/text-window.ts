/** The most characters that a text input is given at once. Its layout time grows with its text. */
export const WINDOW_LENGTH = 5000;

/** A part of a text, as the number of characters on each side, so that editing the part does not move it. */
export interface TextWindow {
  headLength: number;
  tailLength: number;
}

/** Returns `index` within `text`, moved back if it would split a surrogate pair. */
function toBoundary(text: string, index: number): number {
  const boundedIndex = Math.max(0, Math.min(index, text.length));
  return (text.codePointAt(boundedIndex - 1) ?? 0) > 0xffff ? boundedIndex - 1 : boundedIndex;
}

/** Returns the first `maxLength` code units of `text`, or one fewer where that would split a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, toBoundary(text, maxLength));
}

export function getWindowFrom(text: string, startIndex: number): TextWindow {
  return { headLength: startIndex, tailLength: text.length - toBoundary(text, startIndex + WINDOW_LENGTH) };
}

export function getWindowUntil(text: string, endIndex: number): TextWindow {
  return { headLength: toBoundary(text, endIndex - WINDOW_LENGTH), tailLength: text.length - endIndex };
}

/** Returns `window`, or a new one when a paste or an undo has made it too long for `text` or left it outside. */
export function fitWindow(text: string, window: TextWindow): TextWindow {
  const length = text.length - window.headLength - window.tailLength;
  if (length < 0) return getWindowFrom(text, 0);
  return length > 2 * WINDOW_LENGTH ? getWindowFrom(text, window.headLength) : window;
}

export function readWindow(text: string, { headLength, tailLength }: TextWindow): string {
  return text.slice(headLength, text.length - tailLength);
}

export function replaceWindow(text: string, { headLength, tailLength }: TextWindow, part: string): string {
  return text.slice(0, headLength) + part + text.slice(text.length - tailLength);
}

const EXCERPT_LENGTH = 160;
const EXCERPT_CONTEXT_LENGTH = 40;

/** Returns a short, single-line part of each text, from just before their first difference. */
export function getDifferenceExcerpts(first: string, second: string): string[] {
  let commonLength = 0;
  while (commonLength < first.length && first[commonLength] === second[commonLength]) commonLength++;
  const isShort = Math.max(first.length, second.length) <= EXCERPT_LENGTH;
  const startIndex = isShort ? 0 : toBoundary(first, commonLength - EXCERPT_CONTEXT_LENGTH);
  return [first, second].map((text) => {
    const endIndex = toBoundary(text, startIndex + EXCERPT_LENGTH);
    const excerpt = text.slice(startIndex, endIndex).replace(/\s+/g, ' ');
    return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
  });
}
